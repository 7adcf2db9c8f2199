import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

/**
 * Has a screen reader say the children when they change. iOS cannot do that, so there `message` is
 * spoken instead. To have the same message spoken again, pass a new `occasion`.
 */
export function Announced({ message, occasion, style, children }) {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    // Unqueued, it would be cut off by whatever VoiceOver says next.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, occasion]);
  return (
    // Android removes a view that draws nothing unless told not to, and would then announce nothing.
    <View aria-live="polite" collapsable={false} style={[style, !children && styles.empty]}>
      {children}
    </View>
  );
}

// A live region is heard only if it was on the page before its message came. So an empty one stays,
// but is taken out of the layout, where it would leave a gap.
const styles = StyleSheet.create({ empty: { position: 'absolute' } });
