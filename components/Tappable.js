import { Platform, Pressable, StyleSheet } from 'react-native';
import { useGuardedPress } from './tapGuard';

// Browsers allow only aria-pressed on a button, and phones know only aria-selected.
const SELECTED_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Every button in the app. */
export function Tappable({ onPress, selected, disabled, style, ...props }) {
  const handlers = useGuardedPress(() => onPress());
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      // A browser would otherwise report the touch's start 50 ms late, or not at all.
      delayPressIn={0}
      {...handlers}
      {...{ [SELECTED_PROP]: selected }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
