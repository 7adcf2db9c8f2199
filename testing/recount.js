// What a list of finished tests should add up to, worked out apart from the app's own rules.
const SIXTY_HOURS_MS = 60 * 3_600_000;

/** Her right answers since the last miss, thinned out to those that were days apart. */
function starsOf(answers) {
  const lastMiss = answers.findLastIndex(({ isCorrect }) => !isCorrect);
  const spaced = [];
  for (const { at } of answers.slice(lastMiss + 1)) {
    if (spaced.length === 0 || at >= spaced.at(-1) + SIXTY_HOURS_MS) spaced.push(at);
  }
  return {
    misses: answers.filter(({ isCorrect }) => !isCorrect).length,
    run: lastMiss < 0 ? spaced.length : Math.max(0, spaced.length - 1),
    since: spaced.at(-1) ?? null,
  };
}

function rowOf(answers) {
  const attempts = answers.filter(({ chosenIndex }) => chosenIndex !== null);
  const last = attempts.at(-1);
  return {
    status: last ? (last.isCorrect ? 'correct' : 'incorrect') : 'unattempted',
    lastAnsweredAt: last?.at ?? null,
    attempts: attempts.length,
    latest: answers.at(-1),
    ...starsOf(answers),
  };
}

/** The `progress.questions` that these tests should leave. */
export function recount(tests) {
  const answersById = {};
  for (const { answers, finishedAt: at } of tests) {
    for (const { questionId, ...answer } of answers) {
      (answersById[questionId] ??= []).push({ ...answer, at });
    }
  }
  return Object.fromEntries(Object.entries(answersById).map(([id, all]) => [id, rowOf(all)]));
}
