import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET } from '../theme/metrics';
import { themedStyles, useTheme } from '../theme/theme';
import { useReducedMotion } from '../theme/useReducedMotion';
import { Announced } from './Announced';
import { ToastBanner } from './ToastBanner';
import { useWindowControlsInset } from './useWindowControlsInset';

/**
 * Takes a strip of its own under the page, so it covers nothing. During a test that would move the
 * options under her finger, so with `isInHeader` it lies over the header's title, short of Quit.
 */
export function Toast({ toast, isInHeader, onDone }) {
  const styles = useStyles();
  const { gutter } = useTheme().fit;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const windowControls = useWindowControlsInset();
  const slides = !useReducedMotion();
  const place = isInHeader
    ? [styles.inHeader, { top, left: left + windowControls, right }]
    : // The page above has already left room for the home bar, which the strip takes over.
      [
        styles.strip,
        { marginTop: -bottom, paddingBottom: bottom },
        { paddingLeft: left + gutter, paddingRight: right + gutter },
      ];
  return (
    <Announced message={toast?.message} occasion={toast} style={toast && place}>
      {toast && <ToastBanner {...{ toast, slides, onDone }} isCompact={isInHeader} />}
    </Announced>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  strip: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  inHeader: {
    position: 'absolute',
    marginTop: fit.isShort ? 1 : 6,
    marginLeft: fit.gutter - 4,
    marginRight: fit.gutter + TOUCH_TARGET * fit.scale - 4,
    pointerEvents: 'none',
  },
}));
