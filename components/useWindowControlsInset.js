import { Dimensions, Platform, useWindowDimensions } from 'react-native';

const FIRST_IPADOS_WITH_CONTROLS = 26;
const CONTROLS_WIDTH = 72;

const areaOf = ({ width, height }) => width * height;

/**
 * How much of the top left corner an iPad's window controls cover. They lie over any window that is
 * smaller than the screen, and the safe area does not allow for them.
 */
export function useWindowControlsInset() {
  const isInWindow = areaOf(useWindowDimensions()) < areaOf(Dimensions.get('screen'));
  const hasControls = Platform.isPad && parseFloat(Platform.Version) >= FIRST_IPADOS_WITH_CONTROLS;
  return hasControls && isInWindow ? CONTROLS_WIDTH : 0;
}
