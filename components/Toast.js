import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { useReducedMotion } from '../theme/useReducedMotion';
import { Announced } from './Announced';
import { Notice } from './Notice';

const SHOWN_MS = 4500;
const LOOKS = {
  success: { tone: 'correct', icon: 'checkmark-circle' },
  error: { tone: 'incorrect', icon: 'alert-circle' },
};

function Banner({ toast, slides, onDone }) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(slides ? -140 : 0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(offset, { toValue: 0, duration: 220, useNativeDriver }).start();
    const shown = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(shown);
  }, [offset, onDone, toast]);
  return (
    <Animated.View testID="toast" style={[styles.banner, { transform: [{ translateY: offset }] }]}>
      <Notice {...LOOKS[toast.tone]} message={toast.message} />
    </Animated.View>
  );
}

/** Slides in over the header and lets touches through. */
export function Toast({ toast, onDone }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const slides = !useReducedMotion();
  return (
    <Announced message={toast?.message} style={[styles.layer, { top: top + SPACE.tight }]}>
      {toast && <Banner toast={toast} slides={slides} onDone={onDone} />}
    </Announced>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: SPACE.tight, right: SPACE.tight, pointerEvents: 'none' },
  banner: {
    ...COLUMN,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px -6px ${colors.scrim}`,
  },
}));
