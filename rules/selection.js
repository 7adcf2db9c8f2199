import { isUntried, statusOf } from './progress';

export const MOCK_LENGTH = 50;
export const COUNT_CHOICES = [5, 10, 20, 'all'];
export const DEFAULT_COUNT = 10;
/** The most questions in a practice that the app chooses: Check, a second try or words to learn. */
export const SHORT_PRACTICE = 10;

export function shuffle(items, random) {
  const shuffled = [...items];
  for (let last = shuffled.length - 1; last > 0; last -= 1) {
    const picked = Math.floor(random() * (last + 1));
    [shuffled[last], shuffled[picked]] = [shuffled[picked], shuffled[last]];
  }
  return shuffled;
}

export function filterPool(questions, progress, filter) {
  return questions.filter(({ id }) => filter === 'all' || statusOf(progress, id) === filter);
}

/** The slice to offer first, so that Start meets every question and then clears the mistakes. */
export function mostUsefulFilter(counts) {
  if (isUntried(counts)) return 'all';
  return ['unattempted', 'incorrect'].find((status) => counts[status] > 0) ?? 'all';
}

export function countFits(count, poolSize) {
  return count === 'all' || count <= poolSize;
}

export function drawPractice(pool, count, random) {
  return shuffle(pool, random).slice(0, count === 'all' ? pool.length : count);
}

export function canDrawMock(topics) {
  return topics.reduce((sum, topic) => sum + topic.questions.length, 0) >= MOCK_LENGTH;
}

/** Deals one question from each topic in turn, so shares are as even as the topics' sizes allow. */
export function drawMock(topics, random) {
  const piles = shuffle(topics, random).map((topic) => shuffle(topic.questions, random));
  const dealt = [];
  for (let round = 0; round < MOCK_LENGTH; round += 1) {
    dealt.push(...piles.filter((pile) => round < pile.length).map((pile) => pile[round]));
  }
  return shuffle(dealt.slice(0, MOCK_LENGTH), random);
}
