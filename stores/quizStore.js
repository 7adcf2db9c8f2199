import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { isPlayable, playableTopics } from '../rules/locks';
import { canDrawMock, drawMock, drawPractice, filterPool } from '../rules/selection';
import { addAnswer, currentQuestionId, isComplete, makeResumable } from '../rules/session';
import { feelTap } from '../services/haptics';
import { useBankStore } from './bankStore';
import { discard, keepActive, keepFinished, useHistoryStore } from './historyStore';
import { useUnlockStore } from './unlockStore';

/**
 * `phase` is 'running', 'interrupted' (waiting for "Resume or discard") or 'idle'. The last session
 * stays while idle, so that its page does not go blank as it slides away.
 */
export const useQuizStore = create(() => ({ phase: 'idle', session: null }));

const { getState, setState } = useQuizStore;

function topicsToPlay() {
  return playableTopics(useBankStore.getState().topics, useUnlockStore.getState().fullUnlocked);
}

function run(session) {
  setState({ phase: 'running', session });
  keepActive(session);
}

function start(details, questions) {
  if (getState().phase !== 'idle' || questions.length === 0) return false;
  const questionIds = questions.map(({ id }) => id);
  run({ id: randomUUID(), ...details, questionIds, startedAt: Date.now(), answers: [] });
  return true;
}

/** Returns whether a test began. */
export function startPractice(topic, filter, count) {
  if (!isPlayable(topic, useUnlockStore.getState().fullUnlocked)) return false;
  const pool = filterPool(topic.questions, useHistoryStore.getState().progress, filter);
  const details = { kind: 'practice', topicId: topic.id, filter };
  return start(details, drawPractice(pool, count, Math.random));
}

/** Returns whether a test began. */
export function startMock() {
  const topics = topicsToPlay();
  const details = { kind: 'mock', topicId: null, filter: 'all' };
  return canDrawMock(topics) && start(details, drawMock(topics, Math.random));
}

/** A `chosenIndex` of null is a skip. Returns the finished session after its last answer. */
export function answer(chosenIndex, timeMs) {
  const { phase, session: before } = getState();
  if (phase !== 'running') return null;
  const question = useBankStore.getState().questionsById.get(currentQuestionId(before));
  const session = addAnswer(before, question, chosenIndex, Math.round(timeMs));
  if (chosenIndex !== null) feelTap();
  if (!isComplete(session)) {
    run(session);
    return null;
  }
  const finished = { ...session, finishedAt: Date.now() };
  setState({ phase: 'idle' });
  keepFinished(finished);
  return finished;
}

/** Quit and Discard alike: the test leaves no trace. */
export function abandon() {
  setState({ phase: 'idle' });
  discard(getState().session);
}

export function offerResume(saved) {
  const questions = topicsToPlay().flatMap((topic) => topic.questions);
  const session = saved && makeResumable(saved, questions, Math.random);
  setState({ phase: session ? 'interrupted' : 'idle', session });
}

/** For when the screens have to start again under a running test. */
export function interrupt() {
  if (getState().phase === 'running') offerResume(getState().session);
}

export function resume() {
  run(getState().session);
}

export function titleOf({ kind, topicId }) {
  return kind === 'mock' ? 'Mock Test' : useBankStore.getState().topicsById.get(topicId).title;
}
