import { fitFor } from './fit';

test.each([
  [320, 568, ['isShort']],
  [390, 844, []],
  [568, 320, ['isTurned', 'isShort', 'isWide']],
  [844, 390, ['isTurned', 'isShort', 'isWide']],
  [820, 1180, ['isTablet', 'isWide']],
  [1024, 600, ['isTablet', 'isTurned', 'isWide']],
  [400, 380, ['isShort']],
])('a window of %i by %i is %j', (width, height, traits) => {
  const fit = fitFor({ width, height });
  expect(Object.keys(fit).filter((name) => fit[name] === true)).toEqual(traits);
});

test("the system's bars count against a phone's height", () => {
  const window = { width: 360, height: 740 };
  expect([0, 72].map((systemBars) => fitFor(window, systemBars).isShort)).toEqual([false, true]);
});
