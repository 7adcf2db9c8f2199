/** How long a word must stay known to count as remembered. In hours, so midnight plays no part. */
export const DAYS_LATER_MS = 60 * 60 * 60 * 1000;

/**
 * How well a question is remembered: its `misses`, its `run` of right answers that were days apart,
 * and the time `since` which the wait for the next is counted (null until it is answered right).
 */
export const NEVER_MET = { misses: 0, run: 0, since: null };

/** The same three after one more answer, in a test that finished `at`. A skip is a miss. */
export function remember({ misses, run, since }, isCorrect, at) {
  if (!isCorrect) return { misses: misses + 1, run: 0, since: null };
  // After a miss she may just have read the answer, so only her first ever earns a star at once.
  if (since === null) return { misses, run: misses === 0 ? 1 : 0, since: at };
  // A sooner answer leaves `since` alone, so that daily practice does not put the star off.
  return at - since >= DAYS_LATER_MS ? { misses, run: run + 1, since: at } : { misses, run, since };
}

export const hasStar = (progress, questionId) => progress.questions[questionId]?.run >= 1;

export const countStars = (questions, progress) =>
  questions.filter(({ id }) => hasStar(progress, id)).length;

export const hasTrophy = (questions, progress) =>
  questions.every(({ id }) => hasStar(progress, id));
