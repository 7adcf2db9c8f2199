import Svg, { G, Path, Text } from 'react-native-svg';
import { pieSlices, pointAt, slicePath } from '../rules/pie';
import { BOLD } from '../theme/metrics';
import { useTheme } from '../theme/theme';

// The pie is drawn 100 units across, whatever its size on the screen.
const RADIUS = 50;
const STEP_OUT = 4;
const COUNT = { size: 11, distance: 29, smallestShare: 0.075 };

function Slice({ slice, radius }) {
  const theme = useTheme();
  return (
    <Path
      d={slicePath(slice, radius)}
      fill={theme[slice.status].fill}
      stroke={theme.card}
      strokeWidth={slice.share === 1 ? 0 : 1.2}
      strokeLinejoin="round"
    />
  );
}

function CountedSlice({ slice, count, isChosen }) {
  const theme = useTheme();
  const isWhole = slice.share === 1;
  const shift = pointAt(slice.middle, isChosen && !isWhole ? STEP_OUT : 0);
  const { x, y } = pointAt(slice.middle, isWhole ? 0 : COUNT.distance);
  return (
    <G transform={`translate(${shift.x} ${shift.y})`}>
      <Slice slice={slice} radius={RADIUS - STEP_OUT} />
      {slice.share >= COUNT.smallestShare && (
        <Text
          x={x}
          y={y + COUNT.size * 0.35}
          fill={theme[slice.status].onFill}
          fontFamily={BOLD.fontFamily}
          fontSize={COUNT.size}
          textAnchor="middle"
        >
          {count}
        </Text>
      )}
    </G>
  );
}

/** With `chosen` (a status, or 'all'), slices carry their counts and the chosen one moves out. */
export function Pie({ counts, size, chosen }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`-${RADIUS} -${RADIUS} 100 100`}>
      {pieSlices(counts).map((slice) =>
        chosen ? (
          <CountedSlice
            key={slice.status}
            slice={slice}
            count={counts[slice.status]}
            isChosen={slice.status === chosen}
          />
        ) : (
          <Slice key={slice.status} slice={slice} radius={RADIUS} />
        ),
      )}
    </Svg>
  );
}
