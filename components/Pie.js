import Svg, { Path } from 'react-native-svg';
import { pieSlices, slicePath } from '../rules/pie';
import { useTheme } from '../theme/theme';

const RESTING_SHARE = 0.92;

/** With `chosen`, the pie leaves room for that status's slice to stand out from the others. */
export function Pie({ counts, size, chosen }) {
  const colors = useTheme();
  const radius = size / 2;
  const slices = pieSlices(counts);
  const isFaded = (status) => chosen && chosen !== 'all' && chosen !== status;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      {slices.map((slice) => (
        <Path
          key={slice.status}
          d={slicePath(slice, chosen && chosen !== slice.status ? radius * RESTING_SHARE : radius)}
          fill={colors[slice.status].fill}
          fillOpacity={isFaded(slice.status) ? 0.45 : 1}
          stroke={colors.card}
          strokeWidth={slices.length > 1 ? size / 70 : 0}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
