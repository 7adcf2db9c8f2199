import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { secondsToWait } from '../rules/gate';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

const COMPLAINTS = {
  'not-digits': 'Type the answer in digits',
  miss: 'Not quite. Here is a new question.',
};
const WAITING = 'That was three tries. Please wait.';

function useSecondsToWait(gate) {
  const [now, setNow] = useState(() => performance.now());
  const seconds = secondsToWait(gate, now);
  useEffect(() => {
    if (seconds === 0) return undefined;
    const tick = setInterval(() => setNow(performance.now()), 250);
    return () => clearInterval(tick);
  }, [seconds]);
  return [seconds, () => setNow(performance.now())];
}

/**
 * The sum, then any `confirmation`. Both use the one dialog, since iOS will not present a second
 * modal while the first is closing.
 */
export function AdultGate({ gate, confirmation, onAnswer, onConfirm, onCancel }) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [verdict, setVerdict] = useState(null);
  const [wait, checkClock] = useSecondsToWait(gate);
  const cancel = { label: 'Cancel', onPress: onCancel };

  if (confirmation) {
    const { label, ...words } = confirmation;
    const confirm = { label, kind: 'danger', onPress: onConfirm };
    return <Dialog {...words} cancel={cancel} confirm={confirm} />;
  }

  function submit() {
    const result = onAnswer(typed);
    checkClock();
    setVerdict(result);
    if (result === 'miss') setTyped('');
  }

  const question = `Type ${gate.sum.left} × ${gate.sum.right}`;
  const complaint = wait > 0 ? WAITING : COMPLAINTS[verdict];
  return (
    <Dialog
      title="Ask a parent"
      message="This part is for grown-ups."
      cancel={cancel}
      confirm={{
        label: wait > 0 ? `Wait ${wait} s` : 'Continue',
        disabled: wait > 0,
        onPress: submit,
      }}
    >
      <AppText testID="gate-question" variant="display">
        {question}
      </AppText>
      <TextInput
        testID="gate-input"
        aria-label={question}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        style={styles.input}
      />
      <Announced message={complaint}>
        {complaint && (
          <AppText variant="label" tone="incorrect">
            {complaint}
          </AppText>
        )}
      </Announced>
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    fontFamily: TYPE.prompt.fontFamily,
    fontSize: TYPE.prompt.fontSize,
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: SPACE.edge,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent.fill,
    backgroundColor: colors.accent.tint,
    color: colors.text,
  },
}));
