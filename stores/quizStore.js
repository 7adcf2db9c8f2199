import { create } from 'zustand';
import { addAnswer, isComplete, skipUnshowable } from '../rules/session';
import { feelTap } from '../services/haptics';
import { randomId } from '../services/randomId';
import { findQuestion, useBankStore } from './bankStore';
import {
  catchUpHistory,
  keepActive,
  keepFinished,
  readActive,
  useHistoryStore,
} from './historyStore';
import { dropGoodNews } from './toastStore';

/**
 * - `phase` is 'running', 'interrupted' (waiting for "Resume or discard") or 'idle'.
 * - `session` stays at its last question after a test, so the page does not go blank as it slides away.
 * - `hasUnreadSession`: the disk may hold a saved test that she has not been offered.
 * - `refusedStarts` counts presses of Start while a session is interrupted. She can press it then
 *   only if iOS failed to show "Resume or discard", so each press shows that dialog again.
 */
export const useQuizStore = create(() => ({
  phase: 'idle',
  session: null,
  hasUnreadSession: false,
  refusedStarts: 0,
}));

const { getState, setState, getInitialState } = useQuizStore;

/** The first question not yet answered. */
export const shownPosition = ({ session }) => session.answers.length;

export const shownQuestion = (state) =>
  findQuestion(state.session.questionIds[shownPosition(state)]);

// Check, a second try and Words to learn can each mix topics, so they are stored without one. Check
// is told apart by its filter of 'correct', and a second try by 'incorrect'.
const TITLES_BY_FILTER = { correct: 'Check', incorrect: 'Second try' };

export function titleOf({ kind, topicId, filter }) {
  if (kind === 'mock') return 'Mock Test';
  const topic = useBankStore.getState().topicsById.get(topicId);
  return topic?.title ?? TITLES_BY_FILTER[filter] ?? 'Words to learn';
}

function run(session) {
  setState({ phase: 'running', session, hasUnreadSession: false });
  keepActive(session);
}

function begin(session) {
  // A success message is hidden during a test. If it were kept, it would come back on Results.
  dropGoodNews();
  run(session);
}

/** Resolves to whether the test began. `details` are its kind, topicId, filter and any origin. */
export async function start(details, questions) {
  if (getState().hasUnreadSession) await retryFailedReads();
  const { phase, refusedStarts } = getState();
  if (phase === 'interrupted') setState({ refusedStarts: refusedStarts + 1 });
  if (phase !== 'idle' || questions.length === 0) return false;
  const questionIds = questions.map(({ id }) => id);
  begin({ id: randomId(), ...details, questionIds, startedAt: Date.now(), answers: [] });
  return true;
}

function finish(complete) {
  const session = { ...complete, finishedAt: Date.now() };
  const progressBefore = useHistoryStore.getState().progress;
  setState({ phase: 'idle' });
  keepFinished(session);
  return { session, progressBefore };
}

/** A `chosenIndex` of null is a skip. After the last answer, returns `{ session, progressBefore }`. */
export function answer(chosenIndex, timeMs) {
  const state = getState();
  if (state.phase !== 'running') return null;
  const answered = addAnswer(state.session, shownQuestion(state), chosenIndex, Math.round(timeMs));
  if (chosenIndex !== null) feelTap();
  const session = skipUnshowable(answered, findQuestion);
  if (isComplete(session)) return finish(session);
  run(session);
  return null;
}

/** For both Quit and Discard. Nothing of the test is kept. */
export function abandon() {
  setState({ phase: 'idle' });
  keepActive(null);
}

export function resume() {
  begin(getState().session);
}

/** If none of its remaining questions can be shown, the answers so far count as a finished test. */
function offer(saved) {
  const session = skipUnshowable(saved, findQuestion);
  if (isComplete(session)) finish(session);
  else setState({ phase: 'interrupted', session });
}

export const forgetSession = () => setState({ ...getInitialState(), hasUnreadSession: true });

export async function offerSavedSession() {
  if (!getState().hasUnreadSession) return;
  const saved = await readActive();
  if (saved === undefined || !getState().hasUnreadSession) return;
  setState({ hasUnreadSession: false });
  if (saved) offer(saved);
}

/** The history is read first, because it shows whether the saved test was in fact finished. */
export async function retryFailedReads() {
  await catchUpHistory();
  await offerSavedSession();
}

/** After an error the screens start again from Home, so a running test is offered for resume. */
export function interrupt() {
  if (getState().phase === 'running') setState({ phase: 'interrupted' });
}
