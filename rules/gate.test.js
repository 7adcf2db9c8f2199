import fc from 'fast-check';
import { seededRandom } from '../testing/seededRandom.cjs';
import { askNewSum, FRESH_GATE, tryAnswer } from './gate';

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
