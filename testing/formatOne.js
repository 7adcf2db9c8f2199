import { seededRandom } from './seededRandom.cjs';

const PER_PAGE = { sessions: 100, answers: 25, mocks: 15 };
const QUESTION_COUNT = 360;

function dayOfTests(day, random) {
  return [10, 10, 10, 50].map((length, turn) => {
    const first = Math.floor(random() * QUESTION_COUNT);
    const answers = Array.from({ length }, (_, index) => {
      const chosenIndex = random() < 0.1 ? null : Math.floor(random() * 5);
      return {
        questionId: `q${String((first + 7 * index) % QUESTION_COUNT).padStart(4, '0')}`,
        chosenIndex,
        isCorrect: chosenIndex !== null && chosenIndex < 3,
        timeMs: Math.round(2000 + random() * 30_000),
      };
    });
    const startedAt = Date.UTC(2026, 0, 1 + day, turn);
    return {
      id: `00000000-0000-4000-8000-${String(4 * day + turn).padStart(12, '0')}`,
      ...(length === 50
        ? { kind: 'mock', topicId: null }
        : { kind: 'practice', topicId: 'synonyms' }),
      filter: 'all',
      startedAt,
      finishedAt: startedAt + 600_000,
      answers,
    };
  });
}

/** A history of three practices and a mock each day. `values` is how format 1 stored it. */
export function formatOneHistory(days) {
  const random = seededRandom(days);
  const tests = Array.from({ length: days }, (_, day) => dayOfTests(day, random)).flat();
  const lists = { sessions: [], answers: [], mocks: [] };
  const questions = {};
  tests.forEach(({ id, kind, topicId, filter, startedAt, finishedAt, answers }, index) => {
    const rows = answers.map((each) => [
      each.questionId,
      each.chosenIndex,
      Number(each.isCorrect),
      each.timeMs,
    ]);
    const score = answers.filter(({ isCorrect }) => isCorrect).length;
    lists.sessions.push([id, kind, topicId, filter, startedAt, finishedAt]);
    lists.answers.push([id, finishedAt, rows]);
    if (kind === 'mock')
      lists.mocks.push([id, finishedAt, score, Math.floor(index / PER_PAGE.answers) + 1]);
    for (const { questionId, isCorrect } of answers.filter((each) => each.chosenIndex !== null)) {
      const attempts = (questions[questionId]?.attempts ?? 0) + 1;
      questions[questionId] = {
        status: isCorrect ? 'correct' : 'incorrect',
        lastAnsweredAt: finishedAt,
        attempts,
      };
    }
  });

  const counted = tests.slice(-20).map(({ id }) => id);
  const values = new Map([['progress', JSON.stringify({ v: 1, counted, questions })]]);
  for (const [name, all] of Object.entries(lists)) {
    for (let page = 0; page * PER_PAGE[name] < all.length; page += 1) {
      const records = all.slice(page * PER_PAGE[name], (page + 1) * PER_PAGE[name]);
      values.set(page === 0 ? name : `${name}:${page + 1}`, JSON.stringify({ v: 1, records }));
    }
  }
  return { values, tests, questions, scores: lists.mocks.map(([, , score]) => score) };
}
