import {
  formatDuration,
  formatList,
  formatPercent,
  formatPractice,
  formatRoughDuration,
  formatSample,
} from './wording';

test.each([
  [0, '0.0 s'],
  [4200, '4.2 s'],
  [59_949, '59.9 s'],
  [59_950, '1 min 00 s'],
  [119_600, '2 min 00 s'],
  [185_000, '3 min 05 s'],
])('%i ms reads "%s"', (ms, words) => expect(formatDuration(ms)).toBe(words));

test.each([
  [3, 40, '7.5%'],
  [36, 40, '90%'],
  [2, 3, '66.7%'],
  [0, 0, '0%'],
])('%i of %i is %s', (part, whole, words) => expect(formatPercent(part, whole)).toBe(words));

test.each([
  [300, '1 s'],
  [12_400, '12 s'],
  [59_600, '1 min 00 s'],
  [75_000, '1 min 15 s'],
])('%i ms is roughly "%s"', (ms, words) => expect(formatRoughDuration(ms)).toBe(words));

test('a list reads as a sentence would', () => {
  expect([['a'], ['a', 'b'], ['a', 'b', 'c']].map(formatList)).toEqual([
    'a',
    'a and b',
    'a, b and c',
  ]);
});

test('a sample counts what it leaves out', () => {
  expect(formatSample([...'abc'], 3)).toBe('a, b and c');
  expect(formatSample([...'abcde'], 3)).toBe('a, b, c and 2 more');
});

test.each([
  ['all', 10, 2, '10 questions'],
  ['unattempted', 1, 0, '1 new question'],
  ['unattempted', 10, 2, '10 unanswered questions'],
  ['unattempted', 10, 12, '10 questions you skipped'],
  ['incorrect', 1, 0, '1 question you got wrong'],
  ['correct', 5, 0, '5 questions you got right'],
])('a practice from 12 %s, of %i, with %i skipped, is "%s"', (filter, length, skipped, words) => {
  expect(formatPractice(filter, length, { poolSize: 12, skipped })).toBe(words);
});
