import { randomUUID } from 'node:crypto';
import { bank, wrongIndex } from './driver.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_DAY = Date.UTC(2026, 0, 5, 17);
const BATCH = 200;

export const PAID = JSON.stringify({
  v: 1,
  fullUnlocked: true,
  productId: 'unlock_all_topics',
  purchasedAt: null,
  lastVerifiedAt: null,
  grantedBy: 'app-store',
});

/** A session of the given questions, before or after `answers` are added to it. */
export function sessionOf(questions, answers = [], day = 0) {
  const isMock = questions.some(({ topicId }) => topicId !== questions[0].topicId);
  return {
    v: 1,
    id: randomUUID(),
    kind: isMock ? 'mock' : 'practice',
    topicId: isMock ? null : questions[0].topicId,
    filter: 'all',
    questionIds: questions.map(({ id }) => id),
    startedAt: FIRST_DAY + day * DAY_MS,
    answers,
  };
}

/** `accuracy` is the chance that each answer is right. */
export function finishedSession({ topicId, length, accuracy, day }, random) {
  const questions = bank.questions
    .filter((question) => !topicId || question.topicId === topicId)
    .map((question) => [random(), question])
    .sort(([a], [b]) => a - b)
    .slice(0, length)
    .map(([, question]) => question);
  const answers = questions.map((question) => {
    const isCorrect = random() < accuracy;
    const miss = random() < 0.2 ? null : wrongIndex(question);
    const chosenIndex = isCorrect ? question.correctIndex : miss;
    return {
      questionId: question.id,
      chosenIndex,
      isCorrect,
      timeMs: Math.round(2000 + random() * 30_000),
    };
  });
  const session = sessionOf(questions, answers, day);
  return { ...session, finishedAt: session.startedAt + 600_000 };
}

/** Leaves the sessions in the journal, and lets the app file them with its own code. */
export async function fileSessions(page, sessions) {
  for (let first = 0; first < sessions.length; first += BATCH) {
    await page.evaluate(
      (batch) => {
        batch.forEach((each, index) =>
          localStorage.setItem(`finished:${index + 1}:${each.id}`, JSON.stringify(each)),
        );
      },
      sessions.slice(first, first + BATCH),
    );
    await page.reload();
    await page.waitForFunction(
      () => !Object.keys(localStorage).some((key) => key.startsWith('finished:')),
    );
  }
}
