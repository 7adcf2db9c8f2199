import { Button } from '../../components/Button';
import { secondTryQuestions, startSecondTry } from '../../stores/starts';

function labelFor(count, mistakeCount) {
  if (count < mistakeCount) return `Try these again (${count} of them)`;
  return count === 1 ? 'Try this one again' : `Try these ${count} again`;
}

/** Starts a practice of the `mistakes` that can be asked again. Hidden if there are none. */
export function TryAgainButton({ mistakes, navigation }) {
  const count = secondTryQuestions(mistakes).length;
  if (count === 0) return null;

  async function tryAgain() {
    if (!(await startSecondTry(mistakes))) return;
    // The quiz replaces both Results and Review, so Done and Quit return to where the test began.
    const underResults = navigation.getState().routes.slice(0, -2);
    navigation.reset({ routes: [...underResults, { name: 'Quiz' }] });
  }

  return <Button testID="try-again" label={labelFor(count, mistakes.length)} onPress={tryAgain} />;
}
