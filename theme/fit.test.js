import { fitFor } from './fit';

test.each([
  [320, 568, ['isShort']],
  [390, 844, []],
  [568, 320, ['isTurned', 'isTurnedPhone', 'isShort', 'isWide']],
  [844, 390, ['isTurned', 'isTurnedPhone', 'isShort', 'isWide']],
  [820, 1180, ['isTablet', 'isWide']],
  [1024, 600, ['isTablet', 'isTurned', 'isWide']],
  [400, 380, ['isShort']],
])('a window of %i by %i is %j', (width, height, traits) => {
  const fit = fitFor({ width, height });
  expect(Object.keys(fit).filter((name) => fit[name] === true)).toEqual(traits);
});

test.each([
  [{ width: 320, height: 568 }, 72, 'groups'],
  [{ width: 320, height: 568 }, 0, 'none'],
  [{ width: 568, height: 320 }, 48, 'all'],
  [{ width: 640, height: 360, fontScale: 1.15 }, 48, 'all'],
  [{ width: 568, height: 320, fontScale: 1.3 }, 48, 'none'],
  [{ width: 960, height: 600 }, 48, 'none'],
])(
  'in %j with %i px of bars, the questions with options in pairs are: %s',
  (window, bars, pairs) => {
    expect(fitFor(window, bars).question.pairs).toBe(pairs);
  },
);

test('the word is twice as large on an upright tablet as on a phone', () => {
  const wordSize = (width, height) => fitFor({ width, height }).question.wordSize;
  expect(wordSize(820, 1180)).toBeGreaterThanOrEqual(2 * wordSize(390, 844));
});

test("the system's bars count against a phone's height", () => {
  const window = { width: 360, height: 740 };
  expect([0, 72].map((systemBars) => fitFor(window, systemBars).isShort)).toEqual([false, true]);
});
