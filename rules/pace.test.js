import { isSlow, usualTimeMs } from './pace';

test('a question is slow once it passes the guide of 30 s', () => {
  expect([30_000, 30_100].map(isSlow)).toEqual([false, true]);
});

test("the usual time is the median of the topic's latest answers, leaving out skips", () => {
  const answered = (timeMs, chosenIndex = 0) => ({ latest: { chosenIndex, timeMs } });
  const questions = {
    a: answered(9000),
    b: answered(600_000),
    c: answered(10_000),
    skipped: answered(500, null),
    lost: { latest: null },
  };
  const usual = (...ids) =>
    usualTimeMs(
      ids.map((id) => ({ id })),
      { questions },
    );
  expect(usual('a', 'b', 'c', 'skipped', 'unmet')).toBe(10_000);
  expect(usual('a', 'c')).toBe(9500);
  expect(usual('skipped', 'lost', 'unmet')).toBeNull();
});
