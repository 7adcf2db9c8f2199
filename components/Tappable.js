import { useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { NO_TOUCH, pressCounts } from '../rules/pressGuard';

// Browsers allow only aria-pressed on a button, and phones know only aria-selected.
const SELECTED_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/**
 * Every button in the app. With `shownAtRef`, the time at which its content appeared, it ignores
 * a press that began too soon to be meant for that content.
 */
export function Tappable({ onPress, shownAtRef, selected, disabled, style, ...props }) {
  const touch = useRef(NO_TOUCH);
  const handlers = shownAtRef
    ? {
        delayPressIn: 0,
        onPressIn: () => (touch.current = { downAt: performance.now(), upAt: null }),
        onPressOut: () => (touch.current = { ...touch.current, upAt: performance.now() }),
        onPress: () =>
          pressCounts(touch.current, shownAtRef.current, performance.now()) && onPress(),
      }
    : { onPress: () => onPress() };

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...{ [SELECTED_PROP]: selected }}
      {...handlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});
