import { create } from 'zustand';
import { isPlayable, playableTopics } from '../rules/locks';
import { canDrawMock, drawMock, drawPractice, filterPool } from '../rules/selection';
import { addAnswer, isComplete, makeResumable } from '../rules/session';
import { feelTap } from '../services/haptics';
import { randomId } from '../services/randomId';
import { dropInvalidQuestions, useBankStore } from './bankStore';
import {
  keepActive,
  keepFinished,
  readActive,
  retryFailedRead,
  useHistoryStore,
} from './historyStore';
import { dropGoodNews } from './toastStore';
import { useUnlockStore } from './unlockStore';

/**
 * `phase` is 'running', 'interrupted' (waiting for "Resume or discard") or 'idle'. The last session
 * stays while idle, so that its page does not go blank as it slides away. `hasUnreadSession` is
 * set while the disk may hold a session that has not been offered. `refusedStarts` goes up each
 * time Start is pressed while a session is interrupted, which means that iOS failed to show
 * "Resume or discard" and has to be asked again.
 */
export const useQuizStore = create(() => ({
  phase: 'idle',
  session: null,
  hasUnreadSession: false,
  refusedStarts: 0,
}));

const { getState, setState, getInitialState } = useQuizStore;
const bank = useBankStore.getState;
const isUnlocked = () => useUnlockStore.getState().fullUnlocked;

/** The first question not yet answered, or the last one once they all are. */
export const shownPosition = ({ session }) =>
  Math.min(session.answers.length, session.questionIds.length - 1);

export const shownQuestion = (state) =>
  bank().questionsById.get(state.session.questionIds[shownPosition(state)]);

export function titleOf({ kind, topicId }) {
  if (kind === 'mock') return 'Mock Test';
  return topicId ? bank().topicsById.get(topicId).title : 'Words to learn';
}

export function newSession(details, questions) {
  const questionIds = questions.map(({ id }) => id);
  return { id: randomId(), ...details, questionIds, startedAt: Date.now(), answers: [] };
}

function run(session) {
  setState({ phase: 'running', session, hasUnreadSession: false });
  keepActive(session);
}

function begin(session) {
  // Good news is hidden during a test, so what is showing as one begins would return after it.
  dropGoodNews();
  run(session);
}

async function start(details, questions) {
  if (getState().hasUnreadSession) await retryFailedReads();
  const { phase, refusedStarts } = getState();
  if (phase === 'interrupted') setState({ refusedStarts: refusedStarts + 1 });
  if (phase !== 'idle' || questions.length === 0) return false;
  begin(newSession(details, questions));
  return true;
}

// Each of the three resolves to whether a test began.

export async function startPractice(topic, filter, count) {
  const pool = filterPool(topic.questions, useHistoryStore.getState().progress, filter);
  const details = { kind: 'practice', topicId: topic.id, filter };
  return isPlayable(topic, isUnlocked()) && start(details, drawPractice(pool, count, Math.random));
}

export async function startWordsPractice(questions) {
  const topics = bank().topics.filter(({ id }) => questions.some(({ topicId }) => topicId === id));
  if (!topics.every((topic) => isPlayable(topic, isUnlocked()))) return false;
  const details = { kind: 'practice', topicId: null, filter: 'all' };
  return start(details, drawPractice(questions, 'all', Math.random));
}

export async function startMock() {
  const topics = playableTopics(bank().topics, isUnlocked());
  const details = { kind: 'mock', topicId: null, filter: 'all' };
  return canDrawMock(topics) && start(details, drawMock(topics, Math.random));
}

/** A `chosenIndex` of null is a skip. After the last answer, returns `{ session, progressBefore }`. */
export function answer(chosenIndex, timeMs) {
  const state = getState();
  if (state.phase !== 'running') return null;
  const answered = addAnswer(state.session, shownQuestion(state), chosenIndex, Math.round(timeMs));
  if (chosenIndex !== null) feelTap();
  if (!isComplete(answered)) {
    run(answered);
    return null;
  }
  const session = { ...answered, finishedAt: Date.now() };
  const progressBefore = useHistoryStore.getState().progress;
  setState({ phase: 'idle', session });
  keepFinished(session);
  return { session, progressBefore };
}

/** Quit and Discard alike: the test leaves no trace. */
export function abandon() {
  setState({ phase: 'idle' });
  keepActive(null);
}

export function resume() {
  begin(getState().session);
}

function offer(saved) {
  dropInvalidQuestions();
  const { topics, topicsById, questionsById } = bank();
  const sources = saved.topicId
    ? [topicsById.get(saved.topicId)]
    : playableTopics(topics, isUnlocked());
  if (sources.includes(undefined)) return;
  const spareIds = sources.flatMap((topic) => topic.questions.map(({ id }) => id));
  const session = makeResumable(saved, (id) => questionsById.has(id), spareIds, Math.random);
  if (session) setState({ phase: 'interrupted', session });
}

export const forgetSession = () => setState({ ...getInitialState(), hasUnreadSession: true });

export async function offerSavedSession() {
  if (!getState().hasUnreadSession) return;
  const saved = await readActive().catch(() => undefined);
  if (saved === undefined || !getState().hasUnreadSession) return;
  setState({ hasUnreadSession: false });
  if (saved) offer(saved);
}

/** History goes first: it knows whether the saved session was in fact finished. */
export async function retryFailedReads() {
  await retryFailedRead();
  await offerSavedSession();
}

/** For when the screens have to start again under a running test. */
export function interrupt() {
  if (getState().phase === 'running') setState({ phase: 'interrupted' });
}
