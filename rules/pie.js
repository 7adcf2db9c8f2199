import { STATUSES, totalOf } from './progress';

const FULL_TURN = 2 * Math.PI;

// A slice thinner than this share of the pie takes taps as if it were this wide.
const NARROWEST_TARGET = 1 / 12;

/** The slices that are not empty, clockwise from twelve o'clock, as fractions of a turn. */
export function pieSlices(counts) {
  const total = totalOf(counts);
  let before = 0;
  return STATUSES.filter((status) => counts[status] > 0).map((status) => {
    const from = before / total;
    before += counts[status];
    const to = before / total;
    return { status, from, to, middle: (from + to) / 2, share: counts[status] / total };
  });
}

/** The point that lies `distance` from the centre, at a fraction of a turn. */
export function pointAt(turn, distance) {
  const angle = turn * FULL_TURN;
  const rounded = (value) => Number(value.toFixed(2));
  return { x: rounded(distance * Math.sin(angle)), y: rounded(-distance * Math.cos(angle)) };
}

/** An SVG path around the origin. It takes two arcs, since one cannot draw a full circle. */
export function slicePath({ from, middle, to, share }, radius) {
  const rim = (turn) => Object.values(pointAt(turn, radius)).join(' ');
  const arcTo = (turn) => `A ${radius} ${radius} 0 0 1 ${rim(turn)}`;
  return `${share === 1 ? 'M' : 'M 0 0 L'} ${rim(from)} ${arcTo(middle)} ${arcTo(to)} Z`;
}

/** The status under a point measured from the pie's centre, or undefined outside the pie. */
export function statusAt(counts, { x, y }, radius) {
  if (Math.hypot(x, y) > radius) return undefined;
  const turn = (Math.atan2(x, -y) / FULL_TURN + 1) % 1;
  const distanceTo = ({ middle }) => 0.5 - Math.abs(Math.abs(turn - middle) - 0.5);
  const slices = pieSlices(counts);
  const [nearestThin] = slices
    .filter((slice) => slice.share < NARROWEST_TARGET && distanceTo(slice) <= NARROWEST_TARGET / 2)
    .sort((a, b) => distanceTo(a) - distanceTo(b));
  return (nearestThin ?? slices.find(({ to }) => turn < to))?.status;
}
