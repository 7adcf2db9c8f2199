import { Announced } from './Announced';
import { AppText } from './AppText';
import { Button } from './Button';

/** Starts a test, under a line that says what it `starts` or gives the `obstacle` that stops it. */
export function StartButton({ label, starts, obstacle, onPress }) {
  return (
    <>
      <Announced message={obstacle}>
        <AppText
          variant={obstacle ? 'tag' : 'caption'}
          tone={obstacle ? 'text' : 'secondary'}
          centred
        >
          {obstacle || `${starts}. Timed, and each tap is final.`}
        </AppText>
      </Announced>
      <Button label={label} disabled={Boolean(obstacle)} onPress={onPress} />
    </>
  );
}
