import { useIsFocused } from '@react-navigation/native';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Button } from './Button';
import { useSettled } from './useSettled';

/** Starts a test, under a line that gives the rules or the `obstacle` that stops it. */
export function StartButton({ label, obstacle, onPress }) {
  // Done, on Results, lies over this button.
  const isSettled = useSettled(useIsFocused(), { atFirst: true });
  return (
    <>
      <Announced message={obstacle}>
        <AppText
          variant={obstacle ? 'label' : 'caption'}
          tone={obstacle ? 'text' : 'secondary'}
          centred
        >
          {obstacle || "Answers can't be changed and are shown at the end."}
        </AppText>
      </Announced>
      <Button label={label} disabled={Boolean(obstacle) || !isSettled} onPress={onPress} />
    </>
  );
}
