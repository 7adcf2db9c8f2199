import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { RADIUS, ROW, SPACE, TOUCH_TARGET, WIDEST_COLUMN } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, IsConfined } from './AppText';
import { Icon } from './Icon';

const SHOWN_MS = 4500;
const ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

/** Slides in from the nearer edge of the screen, and calls `onDone` when it has had its time. */
export function ToastBanner({ toast, isCompact, slides, onDone }) {
  const styles = useStyles();
  const start = isCompact ? -SPACE.edge : SPACE.edge;
  const [offset] = useState(() => new Animated.Value(slides ? start : 0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(offset, { toValue: 0, duration: 220, useNativeDriver }).start();
    const shown = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(shown);
  }, [offset, onDone, toast]);
  const look = [styles.banner, styles[toast.tone], isCompact ? styles.compact : styles.roomy];
  return (
    <Animated.View testID="toast" style={[look, { transform: [{ translateY: offset }] }]}>
      {!isCompact && <Icon name={ICONS[toast.tone]} tone="onFill" />}
      <IsConfined value>
        <AppText variant={isCompact ? 'tag' : 'label'} tone="onFill">
          {toast.message}
        </AppText>
      </IsConfined>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  banner: { ...ROW, borderRadius: RADIUS.control },
  roomy: {
    width: '100%',
    maxWidth: WIDEST_COLUMN - 2 * fit.gutter,
    alignSelf: 'center',
    marginVertical: fit.spacing,
    paddingVertical: fit.spacing + 2,
    paddingHorizontal: SPACE.gap,
  },
  compact: { minHeight: (TOUCH_TARGET + 2) * fit.scale, paddingHorizontal: SPACE.tight },
  success: { backgroundColor: colors.accent.fill },
  error: { backgroundColor: colors.danger },
}));
