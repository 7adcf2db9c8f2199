import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from '../theme/useReducedMotion';

// Long enough for the page to settle, and for the system to say whether it wants less motion.
const DELAY_MS = 250;

/** Gives its children one springy pop as they appear, unless the system asks for less motion. */
export function Flourish({ children }) {
  const [scale] = useState(() => new Animated.Value(1));
  const isReduced = useReducedMotion();
  useEffect(() => {
    if (isReduced) return undefined;
    const useNativeDriver = Platform.OS !== 'web';
    const pop = Animated.sequence([
      Animated.timing(scale, { toValue: 1.25, duration: 160, useNativeDriver }),
      Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver }),
    ]);
    const delay = setTimeout(() => pop.start(), DELAY_MS);
    return () => {
      clearTimeout(delay);
      pop.stop();
    };
  }, [isReduced, scale]);
  return (
    <Animated.View testID="flourish" style={{ transform: [{ scale }] }}>
      {children}
    </Animated.View>
  );
}
