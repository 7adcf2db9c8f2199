import { mockResultOf, outcomeOf } from './scoring';

export const STATUSES = ['correct', 'incorrect', 'unattempted'];

export const NO_PROGRESS = { questions: {}, lastMock: null };

const UNATTEMPTED = { status: 'unattempted', lastAnsweredAt: null, attempts: 0 };

export function statusOf(progress, questionId) {
  return progress.questions[questionId]?.status ?? 'unattempted';
}

export function countStatuses(questions, progress) {
  const counts = { correct: 0, incorrect: 0, unattempted: 0 };
  for (const { id } of questions) counts[statusOf(progress, id)] += 1;
  return counts;
}

export function totalOf({ correct, incorrect, unattempted }) {
  return correct + incorrect + unattempted;
}

export function isUntried(counts) {
  return counts.unattempted === totalOf(counts);
}

export function isMastered(counts) {
  return counts.correct > 0 && counts.correct === totalOf(counts);
}

/** Adds a finished session. A skip becomes a question's latest answer, and changes nothing else. */
export function countSession(progress, session) {
  const { kind, finishedAt, answers } = session;
  const questions = { ...progress.questions };
  for (const { questionId, ...answer } of answers) {
    const before = questions[questionId] ?? UNATTEMPTED;
    const status = outcomeOf(answer);
    const attempt = { status, lastAnsweredAt: finishedAt, attempts: before.attempts + 1 };
    const latest = { ...answer, at: finishedAt };
    questions[questionId] = { ...(status === 'skipped' ? before : attempt), latest };
  }
  return { questions, lastMock: kind === 'mock' ? mockResultOf(session) : progress.lastMock };
}
