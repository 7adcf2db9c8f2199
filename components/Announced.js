import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

/** Tells a screen reader when its content changes. iOS has no live regions and gets `message`. */
export function Announced({ message, style, children }) {
  useEffect(() => {
    if (Platform.OS === 'ios' && message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    // Android drops a view that only lays out, and its live region with it.
    <View aria-live="polite" collapsable={false} style={[style, !children && styles.empty]}>
      {children}
    </View>
  );
}

// It must be on the page before its first message, but should leave no gap there.
const styles = StyleSheet.create({ empty: { position: 'absolute' } });
