import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** Gives its children one springy pop as they appear, unless the system asks for less motion. */
export function Flourish({ children }) {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const pop = Animated.sequence([
      Animated.timing(scale, { toValue: 1.25, delay: 250, duration: 160, useNativeDriver }),
      Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver }),
    ]);
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced || pop.start());
    return () => pop.stop();
  }, [scale]);
  return (
    <Animated.View testID="flourish" style={{ transform: [{ scale }] }}>
      {children}
    </Animated.View>
  );
}
