import { questionsToCheck, sizeOfCheck } from './check';

const HOUR_MS = 60 * 60 * 1000;
const NOW = Date.UTC(2027, 0, 6);

const answered = (hoursAgo, { misses = 0, run = 1, isCorrect = true } = {}) => ({
  misses,
  run,
  latest: { isCorrect, at: NOW - hoursAgo * HOUR_MS },
});

function checked(records) {
  const questions = [...Object.keys(records), 'unmet'].map((id) => ({ id }));
  const asked = questionsToCheck(questions, { questions: records }, NOW);
  expect(sizeOfCheck(questions, { questions: records }, NOW)).toBe(asked.length);
  return asked.map(({ id }) => id);
}

test('a question is checked once its latest answer is right and 60 hours old', () => {
  expect(
    checked({
      fresh: answered(0),
      at59: answered(59),
      at60: answered(60),
      missed: answered(900, { isCorrect: false }),
      lost: { misses: 0, run: 0, latest: null },
    }),
  ).toEqual(['at60']);
});

test('the order is by days × (1 + misses)² ÷ 3^run, highest first', () => {
  expect(
    checked({
      '9 days, run 2: 1': answered(9 * 24, { run: 2 }),
      '3 days, 1 miss, run 0: 12': answered(3 * 24, { misses: 1, run: 0 }),
      '33 days, run 1: 11': answered(33 * 24),
      '39 days, run 1: 13': answered(39 * 24),
      '5 days, 2 misses, run 1: 15': answered(5 * 24, { misses: 2 }),
      '14 days, 2 misses, run 2: 14': answered(14 * 24, { misses: 2, run: 2 }),
    }).map((id) => Number(id.split(': ')[1])),
  ).toEqual([15, 14, 13, 12, 11, 1]);
});

test('a date in the future counts as 60 hours old', () => {
  const records = {
    at60: answered(60),
    future: answered(-9000),
    at61: answered(61),
    also60: answered(60),
  };
  expect(checked(records)).toEqual(['at61', 'at60', 'future', 'also60']);
});

test('a holiday leaves no backlog: only the ten likeliest to be forgotten are asked', () => {
  const days = Array.from({ length: 300 }, (_, index) => 300 - index);
  const records = Object.fromEntries(days.map((day) => [`day ${day}`, answered(day * 24)]));
  expect(checked(records)).toEqual(days.slice(0, 10).map((day) => `day ${day}`));
});
