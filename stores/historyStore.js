import { create } from 'zustand';
import { countSession, NO_PROGRESS } from '../rules/progress';
import { openHistory } from '../services/storage/history';
import { announce, announceLoss } from './toastStore';

const PROBLEMS = {
  read: 'Some saved progress could not be read',
  write: 'Could not save just now. Keep going, and we will try again.',
  reset: 'The reset did not finish. Please try again.',
  answers: 'The answers to this mock test could not be read',
  lostTests: 'Some past answers were damaged and could not be read',
  lostActive: 'The test you had started was damaged and could not be read',
  unreadActive: 'The test you had started could not be read just now',
  replacedActive:
    'The test you had started earlier could not be read, so a new one has replaced it',
};

/**
 * - `progress.questions[id]` is `{ status, lastAnsweredAt, attempts, latest, misses, run, since }`,
 *   once she has met it. `latest` is `{ chosenIndex, isCorrect, timeMs, at }`, or null if an earlier
 *   release lost that answer.
 * - `progress.lastMock` is `{ id, takenAt, score }` or null.
 * - `mockList` is `{ mocks, isWhole, isLost }`, or null until `loadMocks` has been called. `mocks` are
 *   oldest first. It is not whole if a read failed, and is lost if damage has left it empty.
 * - `dismissedReplacements`: the count that Home's notice of replaced questions had when dismissed.
 * - `isUnsaved`: something is held only in memory.
 * - `isUnreadable`: `progress` may leave out tests, because a read has failed.
 * - `mayHaveLostScores`: damage has destroyed tests, and nothing is left to say if any was a mock.
 */
export const useHistoryStore = create(() => ({
  progress: NO_PROGRESS,
  mockList: null,
  dismissedReplacements: 0,
  isUnsaved: false,
  isUnreadable: false,
  mayHaveLostScores: false,
  history: null,
}));
const { getState, setState, getInitialState } = useHistoryStore;
const history = () => getState().history;

// Several steps can come upon the same loss, but she is told of it once.
const toldLosses = new Set();
function tellOnce(loss) {
  if (!toldLosses.has(loss)) announceLoss(loss);
  toldLosses.add(loss);
}

const listeners = {
  onUnreadReplaced: () => tellOnce(PROBLEMS.replacedActive),
  // A damaged summary is rebuilt from the log, so she has lost nothing and is not told.
  onDamage(key) {
    if (key === 'activeSession') tellOnce(PROBLEMS.lostActive);
    if (/^(answers|finished)/.test(key)) tellOnce(PROBLEMS.lostTests);
  },
  onSave(didWork) {
    if (getState().isUnsaved === !didWork) return;
    setState({ isUnsaved: !didWork });
    if (!didWork) announce('error', PROBLEMS.write);
  },
};

function showNothing(opened = history()) {
  toldLosses.clear();
  setState({ ...getInitialState(), history: opened });
}

/** Rejects, and leaves what is shown alone, if the progress cannot be worked out. */
async function showProgress() {
  // If this cannot be read, the worst that follows is that a notice shows again.
  const dismissed = await history()
    .readDismissed()
    .catch(() => 0);
  const { isWhole, ...stored } = await history().readProgress();
  const dismissedReplacements = Math.max(dismissed, getState().dismissedReplacements);
  setState({ ...stored, dismissedReplacements, isUnreadable: !isWhole });
}

async function showLastSavedProgress() {
  const progress = await history()
    .readLastSavedProgress()
    .catch(() => NO_PROGRESS);
  // While a reset is unfinished there is no progress to read, so none is missing.
  setState({ progress, isUnreadable: !history().isResetting() });
}

async function showMocks() {
  const { mocks, isWhole } = await history().readMocks();
  const { progress, mayHaveLostScores } = getState();
  const isLost = isWhole && mocks.length === 0 && (mayHaveLostScores || progress.lastMock !== null);
  setState({ mockList: { mocks, isWhole, isLost } });
}

/** `onStep()` is called each time that the disk answers, which shows that a long launch is moving. */
export async function loadHistory(onStep) {
  closeHistory();
  showNothing(openHistory({ ...listeners, onStep }));
  await showProgress().catch(showLastSavedProgress);
  if (history().isResetting()) announce('error', PROBLEMS.reset);
  else if (getState().isUnreadable) announce('error', PROBLEMS.read);
}

/** Nothing more is read or written until the next `loadHistory`. */
export const closeHistory = () => history()?.close();

async function catchUpProgress() {
  if (getState().isUnreadable) await showProgress().catch(() => {});
}

/** Reads again whatever is on show and could not be read before. */
export async function catchUpHistory() {
  await catchUpProgress();
  if (getState().mockList?.isWhole === false) await showMocks();
}

export const retryFailedSave = () => history().save();

/** Resolves to the session that was left unfinished, null if there is none, or undefined if unknown. */
export const readActive = () =>
  history()
    .readUnfinished()
    .catch(() => {
      if (history().hasUnreadActive()) tellOnce(PROBLEMS.unreadActive);
    });

/** A null session leaves nothing to resume. */
export const keepActive = (session) => history().keepActive(session);

/** Saves the summaries, which a read does on its way. The screens already have the result. */
const updateSummaries = () =>
  history()
    .readProgress()
    .catch(() => {});

export function keepFinished(session) {
  history().keepFinished(session);
  setState({ progress: countSession(getState().progress, session) });
  // The summaries wait for Results to be drawn. If they are never written, a launch catches them up.
  setTimeout(() => (getState().isUnreadable ? catchUpHistory() : updateSummaries()));
}

export async function loadMocks() {
  await catchUpProgress();
  const { mockList, progress } = getState();
  const isUpToDate = mockList?.isWhole && mockList.mocks.at(-1)?.id === progress.lastMock?.id;
  if (!isUpToDate) await showMocks();
  return getState().mockList;
}

/** Resolves to null, with a toast, when they cannot be read. */
export async function readMockAnswers(mock) {
  const session = await history()
    .readTest(mock)
    .catch(() => null);
  if (session?.answers.length > 0) return session.answers;
  announce('error', PROBLEMS.answers);
  return null;
}

/** If this cannot be saved, the notice shows again at the next launch. */
export function dismissReplacements(count) {
  setState({ dismissedReplacements: count });
  history()
    .writeDismissed(count)
    .catch(() => {});
}

export const resetHistory = () =>
  history()
    .reset(showNothing)
    .then(
      () => announce('success', 'Progress reset'),
      () => announce('error', PROBLEMS.reset),
    );
