import { create, createStore } from 'zustand';
import { countSession, NO_PROGRESS } from '../rules/progress';
import { mockResultOf } from '../rules/scoring';
import { openHistory } from '../services/storage/history';
import { announce, announceLoss } from './toastStore';

const PROBLEMS = {
  read: 'Some saved progress could not be read',
  write: 'Could not save just now. Keep going, and we will try again.',
  reset: 'The reset did not finish. Please try again.',
  answers: 'The answers to this mock test could not be read',
  lostTests: 'Some past answers were damaged and could not be read',
  lostActive: 'The test you had started was damaged and could not be read',
};

/**
 * - `progress.questions[id]` is `{ status, lastAnsweredAt, attempts, latest }`, once met. `latest`
 *   is `{ chosenIndex, isCorrect, timeMs, at }`, or null if an earlier release lost that answer.
 * - `progress.lastMock` is `{ id, takenAt, score }` or null.
 * - `mockList` is `{ mocks, isWhole }`, oldest first, or null until `loadMocks` has been called.
 * - `isUnsaved`: something is held only in memory.
 * - `isUnreadable`: `progress` may leave out tests, because a read has failed.
 * - `hasLostTests`: damage was found since launch. While this or `isUnreadable` is set, a null
 *   `lastMock` does not mean that no mock was taken.
 */
export const useHistoryStore = create(() => ({
  progress: NO_PROGRESS,
  mockList: null,
  isUnsaved: false,
  isUnreadable: false,
  hasLostTests: false,
  storage: null,
}));
const { getState, setState, getInitialState } = useHistoryStore;

/**
 * What only memory holds so far. `active` is the session to keep for resume, null to erase it, and
 * undefined if the disk is up to date. It changes at every answer, so it is kept out of
 * `useHistoryStore`, whose screens would redraw each time.
 */
const outbox = createStore(() => ({ finished: [], active: undefined }));
const unsavedSessions = () => outbox.getState().finished;

/** Damage to a summary is mended from the log, so is not worth a word. */
function reportDamage(key) {
  if (key === 'activeSession') announceLoss(PROBLEMS.lostActive);
  if (/^(answers|finished)/.test(key) && !getState().hasLostTests) {
    setState({ hasLostTests: true });
    announceLoss(PROBLEMS.lostTests);
  }
}

/** A reset opens the history afresh, and so does trying a slow launch again. */
const isStale = (storage) => storage !== getState().storage;

/** Disk work runs one job at a time. */
function inTurn(job) {
  const { storage } = getState();
  return storage.enqueue(() => (isStale(storage) ? inTurn(job) : job(storage)));
}
const works = (job) =>
  inTurn(job).then(
    () => true,
    () => false,
  );

async function writeChanges(storage) {
  while (unsavedSessions().length > 0) {
    await storage.append(unsavedSessions()[0]);
    outbox.setState(({ finished }) => ({ finished: finished.slice(1) }));
  }
  const { active } = outbox.getState();
  if (active !== undefined) await storage.writeActive(active);
  if (active === outbox.getState().active) outbox.setState({ active: undefined });
}

async function save() {
  const isUnsaved = !(await works(writeChanges));
  if (isUnsaved === getState().isUnsaved) return;
  setState({ isUnsaved });
  if (isUnsaved) announce('error', PROBLEMS.write);
}

async function showStored(storage) {
  const { questions, lastMock, isWhole } = await storage.updateSummaries();
  const progress = unsavedSessions().reduce(countSession, { questions, lastMock });
  if (!isStale(storage)) setState({ progress, isUnreadable: !isWhole });
}

export async function loadHistory() {
  closeHistory();
  const storage = openHistory(reportDamage);
  setState({ ...getInitialState(), storage });
  outbox.setState(outbox.getInitialState());
  const isRead = await works(showStored);
  if (isStale(storage) || (isRead && !getState().isUnreadable)) return;
  // Behind an unfinished reset there is nothing to read.
  setState({ isUnreadable: !storage.isResetting() });
  announce('error', storage.isResetting() ? PROBLEMS.reset : PROBLEMS.read);
}

/** Nothing more is read or written until the next `loadHistory`. */
export const closeHistory = () => getState().storage?.close();

export async function retryFailedRead() {
  if (getState().isUnreadable) await works(showStored);
}

export function retryFailedSave() {
  if (getState().isUnsaved) save();
}

/** Resolves to the session that was left unfinished, or null. Rejects if it cannot be read. */
export const readActive = () => inTurn((storage) => storage.readActive());

/** A null session leaves nothing to resume. */
export function keepActive(session) {
  outbox.setState({ active: session });
  save();
}

export function keepFinished(session) {
  outbox.setState(({ finished }) => ({ finished: [...finished, session], active: null }));
  setState({ progress: countSession(getState().progress, session) });
  save();
  // Results is drawn first. A summary that falls behind catches up at the next launch.
  setTimeout(works, 0, (storage) => storage.updateSummaries());
}

export async function loadMocks() {
  const { mockList: known, progress } = getState();
  if (known?.isWhole && known.mocks.at(-1)?.id === progress.lastMock?.id) return known;
  const byId = new Map();
  const add = (mock) => byId.set(mock.id, mock);
  const isWhole = await inTurn((storage) => storage.readMocks(add)).catch(() => false);
  for (const session of unsavedSessions()) {
    if (session.kind === 'mock') add({ ...mockResultOf(session), session });
  }
  const mockList = { mocks: [...byId.values()], isWhole };
  setState({ mockList });
  return mockList;
}

/** Resolves to null, with a toast, when they cannot be read. */
export async function readMockAnswers(mock) {
  const session = mock.session ?? (await inTurn((storage) => storage.find(mock)).catch(() => null));
  if (session?.answers.length > 0) return session.answers;
  announce('error', PROBLEMS.answers);
  return null;
}

export async function resetHistory() {
  const isBegun = await works((storage) => storage.beginReset().then(loadHistory));
  // No job runs until the reset is finished, so an empty one tells whether it is.
  if (isBegun && (await works(() => {}))) announce('success', 'Progress reset');
  else announce('error', PROBLEMS.reset);
}
