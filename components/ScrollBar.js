import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';

const WIDTH = 3;

/**
 * Shows that a page scrolls, and how much is left, since a phone hides its own bar at rest. It lies
 * in the page's margin and takes no touch. It has its own state, so a scroll redraws nothing else.
 */
export function ScrollBar({ ref, readSizes }) {
  const styles = useStyles();
  const [{ viewHeight, contentHeight, offset }, setSizes] = useState(readSizes);
  useImperativeHandle(ref, () => ({ update: () => setSizes(readSizes()) }));
  const below = contentHeight - viewHeight - offset;
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: Math.max(offset, 0) }} />
      <View style={[styles.thumb, { flexGrow: viewHeight }]} />
      {below > 1 && <View testID="more-below" style={{ flexGrow: below }} />}
    </View>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  track: {
    position: 'absolute',
    top: fit.margin,
    bottom: fit.margin,
    right: fit.isShort ? 1 : 2,
    width: WIDTH,
    borderRadius: WIDTH / 2,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  thumb: { minHeight: 24, borderRadius: WIDTH / 2, backgroundColor: colors.accent.fill },
}));
