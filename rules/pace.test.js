import { isSlow, paceOf, topicPace } from './pace';

const answers = (length, seconds, changes) =>
  Array(length).fill({
    chosenIndex: 0,
    isCorrect: true,
    timeMs: seconds * 1000,
    guideSeconds: 30,
    ...changes,
  });
const SKIP = { chosenIndex: null, isCorrect: false };
const WRONG = { isCorrect: false };

test('an answer is slow once the time shown passes its guide, and a skip never is', () => {
  const samples = [answers(1, 30.04), answers(1, 30.1), answers(1, 99, SKIP)].flat();
  expect(samples.map(isSlow)).toEqual([false, true, false]);
});

test.each([
  ['30 at 45 s and 20 skips', [answers(30, 45), answers(20, 1, SKIP)], 45, 'too-slow'],
  ['49 at 20 s, and called away once', [answers(49, 20), answers(1, 600)], 20, 'in-time'],
  ['sorting words at 38 s', [answers(10, 38, { guideSeconds: 45 })], 38, 'in-time'],
  ['20% at a second each', [answers(2, 1), answers(8, 1, WRONG)], 1, 'too-quick'],
  ['half right at a second each', [answers(5, 1), answers(5, 1, WRONG)], 1, 'in-time'],
  ['all wrong at 2 s each', [answers(5, 2, WRONG)], 2, 'in-time'],
  ['exactly half slow', [answers(1, 10), answers(1, 90)], 50, 'borderline'],
  [
    'each against its own guide',
    [answers(2, 50, { guideSeconds: 60 }), answers(1, 50)],
    50,
    'in-time',
  ],
])('%s', (_, groups, seconds, verdict) => {
  expect(paceOf(groups.flat())).toMatchObject({ medianMs: seconds * 1000, verdict });
});

test('skips alone have no pace', () => {
  expect(paceOf(answers(5, 40, SKIP))).toBeNull();
});

test("a topic's pace is that of the latest answer to each of its questions", () => {
  const latest = (timeMs, chosenIndex = 0) => ({ latest: { chosenIndex, timeMs } });
  const records = {
    a: latest(9000),
    b: latest(600_000),
    c: latest(10_000),
    skipped: latest(500, null),
    lost: { latest: null },
  };
  const questions = [...Object.keys(records), 'unmet'].map((id) => ({ id }));
  expect(topicPace({ questions, guideSeconds: 45 }, { questions: records })).toMatchObject({
    answered: 3,
    slow: 1,
    medianMs: 10_000,
  });
});
