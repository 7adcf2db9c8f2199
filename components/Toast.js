import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { useReducedMotion } from '../theme/useReducedMotion';
import { Announced } from './Announced';
import { IsConfined } from './AppText';
import { Notice } from './Notice';

const SHOWN_MS = 4500;
const BELOW_HEADER = 76;
const LOOKS = {
  success: { tone: 'accent', icon: 'checkmark-circle' },
  error: { tone: 'unattempted', icon: 'alert-circle' },
};

function Banner({ toast, slides, onDone }) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(slides ? -SPACE.edge : 0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(offset, { toValue: 0, duration: 220, useNativeDriver }).start();
    const shown = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(shown);
  }, [offset, onDone, toast]);
  return (
    <Animated.View testID="toast" style={[styles.banner, { transform: [{ translateY: offset }] }]}>
      <IsConfined value>
        <Notice {...LOOKS[toast.tone]} message={toast.message} />
      </IsConfined>
    </Animated.View>
  );
}

/** Slides in below the header, so that Back stays in view, and lets touches through. */
export function Toast({ toast, onDone }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const slides = !useReducedMotion();
  return (
    <Announced
      message={toast?.message}
      occasion={toast}
      style={[styles.layer, { top: top + BELOW_HEADER }]}
    >
      {toast && <Banner toast={toast} slides={slides} onDone={onDone} />}
    </Announced>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: SPACE.tight, right: SPACE.tight, pointerEvents: 'none' },
  banner: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px -6px ${colors.scrim}`,
  },
}));
