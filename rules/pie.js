import { STATUSES, totalOf } from './progress';

const FULL_TURN = 2 * Math.PI;

/** The slices that are not empty, clockwise from twelve o'clock, as fractions of a turn. */
export function pieSlices(counts) {
  const total = totalOf(counts);
  let before = 0;
  return STATUSES.filter((status) => counts[status] > 0).map((status) => {
    const from = before / total;
    before += counts[status];
    return { status, from, to: before / total };
  });
}

function rimPoint(turn, radius) {
  const angle = turn * FULL_TURN;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** An SVG path around the origin. It takes two arcs, since one cannot draw a full circle. */
export function slicePath({ from, to }, radius) {
  const arcTo = (turn) => `A ${radius} ${radius} 0 0 1 ${rimPoint(turn, radius)}`;
  const start = to - from === 1 ? 'M' : 'M 0 0 L';
  return `${start} ${rimPoint(from, radius)} ${arcTo((from + to) / 2)} ${arcTo(to)} Z`;
}

/** The status under a point measured from the pie's centre, or undefined outside the pie. */
export function statusAt(counts, { x, y }, radius) {
  if (Math.hypot(x, y) > radius) return undefined;
  const turn = (Math.atan2(x, -y) / FULL_TURN + 1) % 1;
  return pieSlices(counts).find(({ to }) => turn < to)?.status;
}
