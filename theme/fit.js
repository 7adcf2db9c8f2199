import { LARGEST_SCALE } from './metrics';
import { questionFit } from './questionFit';

const TABLET_SIDE = 600;
const TURNED_PHONE_WIDTH = 560;
const ROOMY_HEIGHT = 700;

/**
 * What a window of this size has room for, when the status and home bars take `systemBars` of its
 * height. `scale` enlarges type and pictures on a tablet. A page has a `gutter` at each side, a
 * `margin` above and below, and `spacing` between its parts.
 */
export function fitFor({ width, height, fontScale }, systemBars = 0) {
  const isTablet = Math.min(width, height) >= TABLET_SIDE;
  const isTurned = width > height && width >= TURNED_PHONE_WIDTH;
  const isShort = !isTablet && height - systemBars < ROOMY_HEIGHT;
  const gutter = (isTablet && 20) || (isShort && 10) || 16;
  const room = { width: width - 2 * gutter, height: height - systemBars, fontScale };
  return {
    isTablet,
    isTurned,
    isTurnedPhone: isTurned && !isTablet,
    isShort,
    hasLargeText: fontScale > LARGEST_SCALE.confined,
    isWide: isTablet || isTurned,
    scale: isTablet ? 1.3 : 1,
    gutter,
    margin: (isTablet && 16) || (isShort && 6) || 12,
    spacing: (isTablet && 14) || (isShort && 6) || 8,
    question: questionFit(room, { isTablet, isTurned, isShort }),
  };
}
