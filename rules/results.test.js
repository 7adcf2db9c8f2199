import { headingFor, pieChange, topicScores } from './results';

test.each([
  [[50], 'Full marks!'],
  [[49, 40], 'Great work!'],
  [[39, 30], 'Good work!'],
  [[29, 20], 'Getting there'],
  [[19, 0], 'Some words to learn'],
])('%j out of 50 is headed "%s"', (scores, heading) => {
  for (const correct of scores) expect(headingFor({ correct, total: 50 })).toBe(heading);
});

const pie = ([correct, incorrect]) => ({
  correct,
  incorrect,
  unattempted: 40 - correct - incorrect,
});

test.each([
  [[0, 0], [3, 1], '3 more are green', false],
  [[3, 2], [4, 1], '1 more is green', false],
  [[0, 0], [5, 0], '5 more are green', false],
  [[3, 0], [3, 2], '2 more to practise', false],
  [[40, 0], [39, 1], '1 more to practise', false],
  [[3, 1], [3, 1], 'The pie is unchanged', false],
  [[3, 1], [4, 0], 'The red slice is gone!', true],
  [[39, 1], [40, 0], 'All 40 are green!', true],
  [[40, 0], [40, 0], 'All 40 are green!', false],
])('green and red going from %j to %j reads "%s"; milestone: %s', (before, after, ...expected) => {
  const { words, isMilestone = false } = pieChange(pie(before), pie(after));
  expect([words, isMilestone]).toEqual(expected);
});

test('topics are ranked by their share right, weakest first, and a skip is not right', () => {
  const moves = { long: 'rrrwww', short: 'rr', skipped: 'rss', unasked: '' };
  const topics = Object.keys(moves).map((id) => ({ id }));
  const answers = topics.flatMap(({ id }) =>
    [...moves[id]].map((move) => ({
      id,
      chosenIndex: move === 's' ? null : 0,
      isCorrect: move === 'r',
      timeMs: 1,
    })),
  );
  const scores = topicScores(answers, topics, ({ id }) => id);
  expect(scores.map(({ topic, correct, total }) => `${topic.id} ${correct}/${total}`)).toEqual([
    'skipped 1/3',
    'long 3/6',
    'short 2/2',
  ]);
});
