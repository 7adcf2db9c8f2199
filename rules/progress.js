import { outcomeOf } from './scoring';

export const STATUSES = ['correct', 'incorrect', 'unattempted'];

// Enough to recognise a session that a relaunch or a second browser tab hands in again.
const REMEMBERED_SESSIONS = 20;

export const NO_PROGRESS = { counted: [], questions: {} };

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

export function isMastered(counts) {
  return counts.correct > 0 && counts.correct === totalOf(counts);
}

/** Adds a finished session to the progress. Adding it again changes nothing. */
export function countSession(progress, { id, finishedAt, answers }) {
  if (progress.counted.includes(id)) return progress;
  const questions = { ...progress.questions };
  for (const answer of answers) {
    const status = outcomeOf(answer);
    if (status === 'skipped') continue;
    const attempts = (questions[answer.questionId]?.attempts ?? 0) + 1;
    questions[answer.questionId] = { status, lastAnsweredAt: finishedAt, attempts };
  }
  return { counted: [...progress.counted, id].slice(-REMEMBERED_SESSIONS), questions };
}
