import { randomUUID } from 'node:crypto';
import { bank, wrongIndex } from './driver.mjs';

export { asFormatTwo } from '../testing/formatTwo.mjs';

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

// Sessions are written in format 1, which never changes. The app converts them to today's format.

/** An unfinished session of the given questions, with any `answers` given so far. */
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

/** Puts the sessions in format 1's journal and relaunches, so that the app adds them to its log. */
export async function fileSessions(page, sessions) {
  for (let first = 0; first < sessions.length; first += BATCH) {
    const entries = sessions
      .slice(first, first + BATCH)
      .map((each, index) => [`finished:${index + 1}:${each.id}`, JSON.stringify(each)]);
    await page.evaluate(
      (values) => Object.assign(localStorage, values),
      Object.fromEntries(entries),
    );
    await page.reload();
    await page.getByTestId('mock-card').waitFor();
  }
}
