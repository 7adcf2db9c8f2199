import fc from 'fast-check';
import { countSession, NO_PROGRESS } from './progress';
import { resultsOf } from './results';
import {
  headingFor,
  milestoneLine,
  missLine,
  paceLines,
  pieLine,
  scoresHeading,
  starsLine,
  starsToComeLine,
} from './resultsWording';

const DAY_MS = 24 * 60 * 60 * 1000;
const topicOf = (id, size, guideSeconds = 30) => ({
  id,
  guideSeconds,
  questions: Array.from({ length: size }, (_, index) => ({ id: `${id}${index}` })),
});

const answerOf = (topic, index, move, timeMs = 5000) => ({
  questionId: topic.questions[index].id,
  topicId: topic.id,
  guideSeconds: topic.guideSeconds,
  chosenIndex: move === 's' ? null : 0,
  isCorrect: move === 'r',
  timeMs,
});

/** One letter for each of the topic's questions: r is right, w wrong, s a skip and - not asked. */
const answersOf = (topic, moves, timeMs) =>
  [...moves].flatMap((move, index) => (move === '-' ? [] : answerOf(topic, index, move, timeMs)));

/** The results of the last of `tests`, which are taken `daysApart`. */
function lastOf(tests, topics, daysApart = 0) {
  let [before, after] = [null, NO_PROGRESS];
  tests.forEach((answers, turn) => {
    before = after;
    after = countSession(before, { finishedAt: turn * daysApart * DAY_MS, answers });
  });
  return { before, after, results: resultsOf(tests.at(-1), topics, { before, after }) };
}

const TOPIC = topicOf('a', 40);
const resultsAfter = (moves, { timeMs, daysApart } = {}) =>
  lastOf(
    moves.map((each) => answersOf(TOPIC, each, timeMs)),
    [TOPIC],
    daysApart,
  ).results;
const [r, w, s] = [...'rws'].map((move) => (times) => move.repeat(times));

test.each([
  [[40], 'Full marks!'],
  [[39, 32], 'Great work!'],
  [[31, 24], 'Good work!'],
  [[23, 16], 'Getting there'],
  [[15, 0], 'Some to learn'],
])('%j out of 40 is headed "%s"', (scores, heading) => {
  for (const score of scores)
    expect(headingFor(resultsAfter([r(score) + w(40 - score)]))).toBe(heading);
});

test.each([
  [['rrrws'], '3 turned green, 1 red', undefined],
  [['rrw', '-w-'], '1 turned red', undefined],
  [['rrw', 'rsw'], 'The pie is unchanged', undefined],
  [[r(8) + w(1), w(8) + r(9) + w(23)], '9 turned green, 31 red', undefined],
  [['rrw', '--r'], '1 turned green', 'The red slice is gone!'],
  [['rrw', 'ssr'], '1 turned green', undefined],
  [[r(39) + w(1), r(40)], '1 turned green', 'All 40 are green!'],
  [[r(40), s(5)], 'The pie is unchanged', undefined],
  [[r(40), r(5)], 'The pie is unchanged', undefined],
  [[r(40)], '40 turned green', 'All 40 are green!'],
])('the pie after %j reads "%s", then %s', (moves, line, milestone) => {
  const { pie } = resultsAfter(moves);
  expect([pieLine(pie), milestoneLine(pie)]).toEqual([line, milestone]);
});

test.each([
  [['rrw'], 0, '2 stars won', null],
  [
    ['rrw', 'rsr'],
    0,
    '1 star kept, 1 lost',
    'Get 1 of these right again days later to win its star.',
  ],
  [['ww', 'rr', 'rr'], 2, '', 'Get 2 of these right again days later to win their stars.'],
  [['w', 'r', 'r'], 3, '1 star won', null],
  [['w', 'w'], 3, '', null],
])('the stars after %j, %i days apart, read "%s"', (moves, daysApart, ...lines) => {
  const { stars } = resultsAfter(moves, { daysApart });
  expect([starsLine(stars), starsToComeLine(stars)]).toEqual(lines);
});

test('a retired question in a resumed test changes no pie and wins no star', () => {
  const answers = [{ ...answerOf(TOPIC, 0, 'r'), questionId: 'old', isRetired: true }];
  const { pie, stars } = lastOf([answers], [TOPIC]).results;
  expect([pieLine(pie), starsLine(stars)]).toEqual(['The pie is unchanged', '']);
});

test('20% at a second a question is told kindly that it was too quick', () => {
  const results = resultsAfter([r(8) + w(32)], { timeMs: 1000 });
  expect(headingFor(results)).toBe('Take your time');
  expect(paceLines(results)).toEqual({
    title: '1.0 s a question: too quick to read',
    detail: 'There is time to read every choice before you tap.\n40.0 s in all.',
  });
});

test('with no answers, pace gives only the total time', () => {
  expect(paceLines(resultsAfter([s(5)]))).toEqual({
    title: '25.0 s in all',
    detail: 'Every question was skipped.',
  });
});

test.each([
  [
    { long: 'rrrwww', short: 'rr', skips: 'rss', unasked: '' },
    'By topic, weakest first',
    'skips long short',
  ],
  [{ six: r(6), five: r(5) }, 'By topic', 'six five'],
  [{ two: 'rw', four: 'rrws' }, 'By topic', 'two four'],
])('topics scored %j are listed "%s"', (moves, heading, order) => {
  const topics = Object.keys(moves).map((id) => topicOf(id, 6));
  const { scores } = resultsOf(
    topics.flatMap((topic) => answersOf(topic, moves[topic.id])),
    topics,
  );
  expect([scoresHeading(scores), scores.map(({ topic }) => topic.id).join(' ')]).toEqual([
    heading,
    order,
  ]);
});

test.each([
  ['r', 3, null],
  ['w', 2, 'You chose impulsive'],
  ['w', 3, 'You chose impulsive · a stretch question'],
  ['s', 1, 'Skipped'],
  ['s', 3, 'Skipped · a stretch question'],
])('move %s at level %i adds %j to its row', (move, level, line) => {
  expect(missLine(answerOf(TOPIC, 0, move), { options: ['impulsive', 'imperative'], level })).toBe(
    line,
  );
});

describe('over random tests and pies', () => {
  // Small topics, so that full pies and trophies come up often.
  const topics = [topicOf('a', 4), topicOf('b', 3, 45)];
  const places = topics.flatMap((topic) => topic.questions.map((_, index) => [topic, index]));
  const anyTime = fc.oneof(
    ...[2500, 60_000, 600_000].map((max) => fc.nat(max)),
    fc.integer({ min: 29_900, max: 30_100 }),
  );
  const anyTest = fc
    .tuple(
      fc.oneof(
        fc.subarray(places.slice(0, 4), { minLength: 1 }),
        fc.subarray(places, { minLength: 1 }),
      ),
      fc.array(fc.tuple(fc.constantFrom(...'rrrws'), anyTime), { minLength: 7, maxLength: 7 }),
    )
    .map(([asked, moves]) => asked.map((place, turn) => answerOf(...place, ...moves[turn])));
  const forAnyTest = (holds) =>
    fc.assert(
      fc.property(fc.array(anyTest, { minLength: 1, maxLength: 5 }), fc.nat(4), (tests, days) => {
        const answers = tests.at(-1);
        const share = answers.filter(({ isCorrect }) => isCorrect).length / answers.length;
        holds({ ...lastOf(tests, topics, days), answers, share });
      }),
      { numRuns: 1000 },
    );
  const figure = (line, pattern) => Number(line.match(pattern)?.[1] ?? 0);

  test('no heading or milestone praises a bad test, or claims what is not so', () => {
    forAnyTest(({ results, after, share }) => {
      const milestone = (results.pie && milestoneLine(results.pie)) ?? '';
      const records = results.topic?.questions.map(({ id }) => after.questions[id]);
      expect(headingFor(results) === 'Full marks!').toBe(share === 1);
      if (share < 0.6) expect(headingFor(results) + milestone).not.toContain('!');
      if (/green/.test(milestone))
        expect(records.every((each) => each?.status === 'correct')).toBe(true);
      if (/red/.test(milestone))
        expect(records.some((each) => each?.status === 'incorrect')).toBe(false);
      if (share < 0.6) expect(results.trophies).toEqual([]);
      for (const { id } of results.trophies.flatMap(({ questions }) => questions)) {
        expect(after.questions[id].run).toBeGreaterThan(0);
      }
    });
  });

  test('the pie and star lines account for every change, good and bad', () => {
    forAnyTest(({ results, before, after, answers }) => {
      const starsIn = ({ questions }) =>
        Object.values(questions).filter(({ run }) => run > 0).length;
      const stars = starsLine(results.stars);
      expect(figure(stars, /(\d+) (?:stars? )?won/) - figure(stars, /(\d+) (?:stars? )?lost/)).toBe(
        starsIn(after) - starsIn(before),
      );
      if (!results.pie) return;
      const turned = (isRight, status) =>
        answers.filter(
          ({ questionId, chosenIndex, isCorrect }) =>
            chosenIndex !== null &&
            isCorrect === isRight &&
            before.questions[questionId]?.status !== status,
        ).length;
      const line = pieLine(results.pie);
      expect(figure(line, /(\d+) turned green/)).toBe(turned(true, 'correct'));
      expect(figure(line, /(\d+) (?:turned )?red/)).toBe(turned(false, 'incorrect'));
    });
  });

  test('the verdict on pace agrees with the time and the guide beside it', () => {
    forAnyTest(({ results, answers }) => {
      const { title, detail } = paceLines(results);
      const given = answers.filter(({ chosenIndex }) => chosenIndex !== null);
      const slow = given.filter(({ timeMs, guideSeconds }) => timeMs >= guideSeconds * 1000 + 50);
      const seconds = figure(title, /(\d+) min/) * 60 + figure(title, /([\d.]+) s/);
      const guide = figure(detail, /the (\d+) s guide/);
      expect(`${title} ${detail}`).toContain(' in all');
      expect(/too slow/.test(title)).toBe(slow.length > given.length / 2);
      if (/too slow/.test(title) && guide) expect(seconds).toBeGreaterThan(guide);
      if (/fast enough/.test(title) && guide) expect(seconds).toBeLessThanOrEqual(guide);
      if (/too quick/.test(title)) expect(seconds).toBeLessThan(2);
      if (/inside/.test(detail)) expect(slow).toEqual([]);
      if (/went over/.test(detail)) expect(detail).toMatch(`${slow.length} of ${given.length} `);
    });
  });
});
