import Svg, { Path, Text } from 'react-native-svg';
import { pieSlices, pointAt, slicePath } from '../rules/pie';
import { BOLD } from '../theme/metrics';
import { useTheme } from '../theme/theme';

// The pie is drawn 100 units across, whatever its size on the screen.
const RADIUS = { whole: 50, chosen: 48.5, other: 42 };
const COUNT = { size: 11, distance: 28, smallestShare: 0.075 };

function Slice({ slice, radius, isChosen }) {
  const theme = useTheme();
  const gap = slice.share === 1 ? 0 : 1.2;
  return (
    <Path
      d={slicePath(slice, isChosen ? RADIUS.chosen : radius)}
      fill={theme[slice.status].fill}
      stroke={isChosen ? theme.accent.text : theme.card}
      strokeWidth={isChosen ? 2.5 : gap}
      strokeLinejoin="round"
    />
  );
}

function Count({ slice, count }) {
  const { x, y } = pointAt(slice.middle, slice.share === 1 ? 0 : COUNT.distance);
  return (
    <Text
      x={x}
      y={y + COUNT.size * 0.35}
      fill={useTheme()[slice.status].onFill}
      fontFamily={BOLD.fontFamily}
      fontSize={COUNT.size}
      textAnchor="middle"
    >
      {count}
    </Text>
  );
}

/**
 * With `chosen` (a status, or 'all'), slices carry their counts, and the chosen one is larger and
 * outlined. Moving it out would not do: when it is most of the pie, the others would seem to move.
 */
export function Pie({ counts, size, chosen }) {
  const slices = pieSlices(counts);
  const chosenSlice = slices.find(({ status }) => status === chosen);
  const radius = (chosenSlice && RADIUS.other) || (chosen ? RADIUS.chosen : RADIUS.whole);
  const counted = chosen ? slices.filter(({ share }) => share >= COUNT.smallestShare) : [];
  // The chosen slice goes first, so that its outline cannot hide a thin neighbour.
  const others = slices.filter((slice) => slice !== chosenSlice);
  const inDrawingOrder = chosenSlice ? [chosenSlice, ...others] : others;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {inDrawingOrder.map((slice) => (
        <Slice key={slice.status} slice={slice} radius={radius} isChosen={slice === chosenSlice} />
      ))}
      {counted.map((slice) => (
        <Count key={`${slice.status} count`} slice={slice} count={counts[slice.status]} />
      ))}
    </Svg>
  );
}
