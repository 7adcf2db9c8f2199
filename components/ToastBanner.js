import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { IsConfined } from './AppText';
import { Notice } from './Notice';

const SHOWN_MS = 4500;
const LOOKS = {
  success: { tone: 'accent', icon: 'checkmark-circle' },
  error: { tone: 'unattempted', icon: 'alert-circle' },
};

/** In a file of its own, so that the animation library loads with the first toast, not at launch. */
export function ToastBanner({ toast, slides, onDone }) {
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

const useStyles = themedStyles((colors) => ({
  banner: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px -6px ${colors.scrim}`,
  },
}));
