import fc from 'fast-check';
import { seededRandom } from '../testing/seededRandom.cjs';
import {
  askNewSum,
  FRESH_GATE,
  secondsToWait,
  toStoredGate,
  tryAnswer,
  withStoredGate,
} from './gate';

const gate = { ...FRESH_GATE, sum: { left: 17, right: 8, answer: 136 } };

test('a sum is 13 to 19 times 6 to 9, and never has the answer of the one before', () => {
  fc.assert(
    fc.property(fc.nat().map(seededRandom), (random) => {
      const first = askNewSum(FRESH_GATE, random);
      const { left, right, answer } = askNewSum(first, random).sum;
      expect(`${left} ${right}`).toMatch(/^1[3-9] [6-9]$/);
      expect(answer).toBe(left * right);
      expect(answer).not.toBe(first.sum.answer);
    }),
  );
});

test.each(['136', ' 136 ', '0136', '1 36'])('"%s" passes', (typed) => {
  expect(tryAnswer(gate, typed, 0, Math.random).verdict).toBe('pass');
});

test.each(['', '  ', 'abc', '136x', '-136', '136.0', '0x88', '1.36e2'])(
  '"%s" is not a miss',
  (typed) => {
    expect(tryAnswer(gate, typed, 0, Math.random)).toEqual({ verdict: 'not-digits', gate });
  },
);

test('only misses in a row lead to the wait', () => {
  const passed = tryAnswer({ ...gate, misses: 2 }, '136', 0, Math.random).gate;
  expect(tryAnswer(passed, '1', 0, Math.random).gate).toMatchObject({ misses: 1, waitUntil: 0 });
});

test.each([
  ['runs on', 8000, 12],
  ['was put back a day', -86_400_000, 30],
  ['was put forward', 86_400_000, 0],
])('after a restart with a clock that %s, the wait is bounded', (_, change, seconds) => {
  const device = Date.UTC(2027, 0, 6);
  const stored = toStoredGate({ ...gate, waitUntil: 70_000 }, { steady: 50_000, device });
  const restarted = withStoredGate(gate, stored, { steady: 900, device: device + change });
  expect(secondsToWait(restarted, 900)).toBe(seconds);
});

test.each([
  ['no sum, as release 1.1.1 left it', undefined],
  ['a sum that the gate never asks', [1, 1]],
])('a stored gate with %s keeps its misses and takes a fresh sum', (_, sum) => {
  const stored = { sum, misses: 2, waitUntil: 0 };
  const restarted = withStoredGate(gate, stored, { steady: 0, device: 1 });
  expect(restarted).toMatchObject({ sum: gate.sum, misses: 2 });
});
