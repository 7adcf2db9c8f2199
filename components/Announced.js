import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

/**
 * Tells a screen reader when its content changes. iOS has no live regions and gets `message`, which
 * is said again whenever `occasion` changes.
 */
export function Announced({ message, occasion, style, children }) {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    // Unqueued, it would be cut off by whatever VoiceOver says next.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, occasion]);
  return (
    // Android drops a view that only lays out, and its live region with it.
    <View aria-live="polite" collapsable={false} style={[style, !children && styles.empty]}>
      {children}
    </View>
  );
}

// It must be on the page before its first message, but should leave no gap there.
const styles = StyleSheet.create({ empty: { position: 'absolute' } });
