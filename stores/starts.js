// The ways to start a test. Each resolves to whether one began.
import { isPlayable, playableTopics } from '../rules/locks';
import {
  canDrawMock,
  drawMock,
  drawPractice,
  filterPool,
  SHORT_PRACTICE,
  shuffle,
} from '../rules/selection';
import { originOf } from '../rules/session';
import { useBankStore } from './bankStore';
import { useHistoryStore } from './historyStore';
import { start, useQuizStore } from './quizStore';
import { useUnlockStore } from './unlockStore';

const bank = useBankStore.getState;
const isUnlocked = () => useUnlockStore.getState().fullUnlocked;
const canAsk = ({ topicId }) => isPlayable(bank().topicsById.get(topicId), isUnlocked());

export async function startPractice(topic, filter, count) {
  const pool = filterPool(topic.questions, useHistoryStore.getState().progress, filter);
  const details = { kind: 'practice', topicId: topic.id, filter };
  return isPlayable(topic, isUnlocked()) && start(details, drawPractice(pool, count, Math.random));
}

export async function startMock() {
  const topics = playableTopics(bank().topics, isUnlocked());
  const details = { kind: 'mock', topicId: null, filter: 'all' };
  return canDrawMock(topics) && start(details, drawMock(topics, Math.random));
}

function startChosen(questions, filter, origin) {
  const details = { kind: 'practice', topicId: null, filter, origin };
  return start(details, shuffle(questions.filter(canAsk), Math.random));
}

// For these two, `topicId` is given when Words to learn is showing only that topic.

export const startWordsPractice = (questions, topicId = null) =>
  startChosen(questions, 'all', { place: 'words', topicId });

export const startCheck = (questions, topicId = null) =>
  startChosen(questions, 'correct', { place: 'words', topicId });

/** The first few of a test's `mistakes` that are playable and still in the bank. */
export const secondTryQuestions = (mistakes) =>
  mistakes
    .flatMap(({ questionId }) => bank().questionsById.get(questionId) ?? [])
    .filter(canAsk)
    .slice(0, SHORT_PRACTICE);

/** For the mistakes of the test that has just finished. It ends where that test would have. */
export const startSecondTry = (mistakes) =>
  startChosen(secondTryQuestions(mistakes), 'incorrect', originOf(useQuizStore.getState().session));
