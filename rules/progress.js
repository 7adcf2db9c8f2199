import { mockResultOf, outcomeOf } from './scoring';
import { NEVER_MET, remember } from './stars';

export const STATUSES = ['correct', 'incorrect', 'unattempted'];

export const NO_PROGRESS = { questions: {}, lastMock: null };

const UNATTEMPTED = { status: 'unattempted', lastAnsweredAt: null, attempts: 0, ...NEVER_MET };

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

/** A skip counts as a miss and becomes the latest answer, but leaves the status and attempts alone. */
function countAnswer(before, latest) {
  const { misses, run, since } = remember(before, latest.isCorrect, latest.at);
  const outcome = outcomeOf(latest);
  const { status, lastAnsweredAt, attempts } =
    outcome === 'skipped'
      ? before
      : { status: outcome, lastAnsweredAt: latest.at, attempts: before.attempts + 1 };
  return { status, lastAnsweredAt, attempts, misses, run, since, latest };
}

/** Adds finished sessions, oldest first. */
export function countSessions(progress, sessions) {
  const questions = { ...progress.questions };
  for (const { answers, finishedAt } of sessions) {
    for (const { questionId, ...latest } of answers) {
      latest.at = finishedAt;
      questions[questionId] = countAnswer(questions[questionId] ?? UNATTEMPTED, latest);
    }
  }
  const mock = sessions.filter(({ kind }) => kind === 'mock').at(-1);
  return { questions, lastMock: mock ? mockResultOf(mock) : progress.lastMock };
}

export const countSession = (progress, session) => countSessions(progress, [session]);
