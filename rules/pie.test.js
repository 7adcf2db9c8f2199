import { pieSlices, slicePath, statusAt } from './pie';
import { STATUSES } from './progress';
import { formatPercent } from './wording';

const upTo = (last) => Array.from({ length: last + 1 }, (_, index) => index);
const SPLITS = upTo(40).flatMap((correct) =>
  upTo(40 - correct).map((incorrect) => ({
    correct,
    incorrect,
    unattempted: 40 - correct - incorrect,
  })),
);
const pointAt = (turn, distance) => ({
  x: distance * Math.sin(turn * 2 * Math.PI),
  y: -distance * Math.cos(turn * 2 * Math.PI),
});

const tapAt = (counts, fortieths) => statusAt(counts, pointAt(fortieths / 40, 60), 100);

test('in all 861 splits of 40, a tap finds what is drawn there or a thin slice just beside it', () => {
  expect(SPLITS).toHaveLength(861);
  for (const counts of SPLITS) {
    const drawn = STATUSES.flatMap((status) => Array(counts[status]).fill(status));
    const tapped = upTo(39).map((part) => tapAt(counts, part + 0.5));
    const strays = tapped.filter((status, part) => {
      const isBeside = [drawn.at(part - 1), drawn[(part + 1) % 40]].includes(status);
      return status !== drawn[part] && !(isBeside && counts[status] <= 3);
    });
    expect([counts, strays]).toEqual([counts, []]);
    for (const { status, middle } of pieSlices(counts))
      expect(tapAt(counts, middle * 40)).toBe(status);
  }
});

test("a slice of one takes taps from a fortieth either side, even across twelve o'clock", () => {
  const counts = { correct: 1, incorrect: 10, unattempted: 29 };
  expect([-1.5, -1, 2, 2.5].map((fortieths) => tapAt(counts, fortieths))).toEqual([
    'unattempted',
    'correct',
    'correct',
    'incorrect',
  ]);
});

test('in all 861, the outlines join up round the rim and each spans its share', () => {
  for (const counts of SPLITS) {
    let covered = 0;
    for (const slice of pieSlices(counts)) {
      const share = counts[slice.status];
      const points = slicePath(slice, 100)
        .replace(/M 0 0 L|A 100 100 0 0 1/g, '')
        .match(/-?[\d.]+/g)
        .map(Number);
      const expected = [0, 0.5, 1].flatMap((part) =>
        Object.values(pointAt((covered + share * part) / 40, 100)),
      );
      expect(points).toEqual(expected.map((value) => expect.closeTo(value, 1)));
      covered += share;
    }
    expect(covered).toBe(40);
  }
});

test('in all 861, the percentages add up to 100', () => {
  const totals = SPLITS.map((counts) =>
    STATUSES.reduce((sum, status) => sum + parseFloat(formatPercent(counts[status], 40)), 0),
  );
  expect(new Set(totals)).toEqual(new Set([100]));
});

test('a pie of one status is a full circle, with no line to its centre', () => {
  const [whole, ...others] = pieSlices({ correct: 0, incorrect: 0, unattempted: 40 });
  expect(others).toEqual([]);
  expect(slicePath(whole, 10)).toMatch(/^M 0 -10 A .* 0 10 A .* 0 -10 Z$/);
});

test('a tap outside the rim, or on a topic with no questions, finds nothing', () => {
  expect(statusAt(SPLITS[100], { x: 80, y: 80 }, 100)).toBeUndefined();
  expect(
    statusAt({ correct: 0, incorrect: 0, unattempted: 0 }, { x: 1, y: 1 }, 100),
  ).toBeUndefined();
});
