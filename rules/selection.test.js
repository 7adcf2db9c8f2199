import fc from 'fast-check';
import { seededRandom } from '../testing/seededRandom.cjs';
import { playableTopics } from './locks';
import { STATUSES } from './progress';
import {
  canDrawMock,
  COUNT_CHOICES,
  drawMock,
  drawPractice,
  filterPool,
  mostUsefulFilter,
  shuffle,
} from './selection';

const anyRandom = fc.nat().map(seededRandom);

const topicOf = (size, id, freeInLite = true) => ({
  id,
  freeInLite,
  questions: Array.from({ length: size }, (_, index) => ({ id: `${id}-${index}`, topicId: id })),
});
const sharesOf = (topics, drawn) =>
  topics.map(({ id }) => drawn.filter(({ topicId }) => topicId === id).length);

test('a practice takes the number asked for, from the chosen slice, with no repeats', () => {
  const statuses = fc.array(fc.constantFrom(...STATUSES), { maxLength: 40, size: 'max' });
  const filters = fc.constantFrom('all', ...STATUSES);
  fc.assert(
    fc.property(
      statuses,
      filters,
      fc.constantFrom(...COUNT_CHOICES),
      anyRandom,
      (states, filter, count, random) => {
        const questions = states.map((status, id) => ({ id, status }));
        const tried = questions.filter(({ status }) => status !== 'unattempted');
        const progress = { questions: Object.fromEntries(tried.map((each) => [each.id, each])) };
        const slice = questions.filter(({ status }) => [status, 'all'].includes(filter));

        const drawn = drawPractice(filterPool(questions, progress, filter), count, random);

        expect(drawn).toHaveLength(count === 'all' ? slice.length : Math.min(count, slice.length));
        expect(new Set(drawn).size).toBe(drawn.length);
        expect(slice).toEqual(expect.arrayContaining(drawn));
      },
    ),
  );
});

test.each([
  [0, 0, 40, 'all'],
  [3, 1, 36, 'unattempted'],
  [0, 39, 1, 'unattempted'],
  [39, 1, 0, 'incorrect'],
  [40, 0, 0, 'all'],
])('%i green, %i red and %i grey opens on %s', (correct, incorrect, unattempted, filter) => {
  expect(mostUsefulFilter({ correct, incorrect, unattempted })).toBe(filter);
});

test('every order of four is equally likely', () => {
  const random = seededRandom(3);
  const tally = {};
  for (let turn = 0; turn < 24_000; turn += 1) {
    const order = shuffle([...'abcd'], random).join('');
    tally[order] = (tally[order] ?? 0) + 1;
  }
  const chiSquared = Object.values(tally).reduce((sum, seen) => sum + (seen - 1000) ** 2 / 1000, 0);
  expect(Object.keys(tally)).toHaveLength(24);
  // The 99.9th percentile for 23 degrees of freedom.
  expect(chiSquared).toBeLessThan(49.7);
});

test('a mock is 50 different playable questions, shared as evenly as the sizes allow', () => {
  const shapes = fc.array(fc.tuple(fc.nat(60), fc.boolean()), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(shapes, fc.boolean(), anyRandom, (sizes, isPaid, random) => {
      const all = sizes.map(([size, isFree], id) => topicOf(size, id, isFree));
      const topics = playableTopics(all, isPaid);
      const open = sizes.filter(([, isFree]) => isFree || isPaid);
      expect(canDrawMock(topics)).toBe(open.reduce((sum, [size]) => sum + size, 0) >= 50);
      if (!canDrawMock(topics)) return;

      const drawn = drawMock(topics, random);
      const shares = sharesOf(topics, drawn);
      const withSpares = shares.filter((share, index) => share < topics[index].questions.length);

      expect(drawn).toHaveLength(50);
      expect(new Set(drawn).size).toBe(50);
      expect(drawn.filter(({ topicId }) => !isPaid && !all[topicId].freeInLite)).toEqual([]);
      expect(Math.max(...shares) - Math.min(...withSpares)).toBeLessThanOrEqual(1);
    }),
    { numRuns: 300 },
  );
});

test('the extra slots of a mock go to random topics, and the topics are mixed', () => {
  const topics = Array.from({ length: 9 }, (_, id) => topicOf(40, id));
  const random = seededRandom(5);
  const mocks = Array.from({ length: 900 }, () => drawMock(topics, random));
  const shares = mocks.map((mock) => sharesOf(topics, mock));

  expect(new Set(shares.map((each) => [...each].sort().join('')))).toEqual(new Set(['555566666']));
  for (const { id } of topics) {
    expect(Math.abs(shares.filter((each) => each[id] === 6).length - 500)).toBeLessThan(60);
  }
  const stillInDealtOrder = mocks.filter((mock) => mock[0].topicId === mock[9].topicId);
  expect(stillInDealtOrder.length).toBeLessThan(150);
});
