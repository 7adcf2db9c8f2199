import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { NO_PROGRESS } from '../rules/progress';
import { openHistory } from '../services/storage/history';
import { announce } from './toastStore';

const PROBLEMS = {
  read: 'Some saved progress could not be read',
  write: 'Could not save just now. Keep going, and we will try again.',
  reset: 'The reset did not finish. Please try again.',
  answers: 'The answers to this mock test could not be read',
};

export const useHistoryStore = create(() => ({ progress: NO_PROGRESS, lastMock: null }));

let history;
let isSaveFailing;

// Every answer ends in a save, and must not make Home count its nine pies again.
function publish() {
  const overview = history.overview();
  if (!shallow(overview, useHistoryStore.getState())) useHistoryStore.setState(overview);
}

async function save() {
  try {
    await history.save();
    isSaveFailing = false;
  } catch {
    if (!isSaveFailing) announce('error', PROBLEMS.write);
    isSaveFailing = true;
  }
  publish();
}

/** Resolves to the session that a kill interrupted, if there is one. */
export async function loadHistory() {
  history = openHistory();
  isSaveFailing = false;
  const { interrupted, problem } = await history.load();
  publish();
  if (problem) announce('error', PROBLEMS[problem]);
  else save();
  return interrupted;
}

export function keepActive(session) {
  history.keepActive(session);
  save();
}

export function keepFinished(session) {
  history.finish(session);
  publish();
  save();
}

export function discard(session) {
  history.discard(session);
  save();
}

export function retryFailedSave() {
  if (isSaveFailing) save();
}

export async function readMocks() {
  const { mocks, isWhole } = await history.readMocks();
  if (!isWhole) announce('error', PROBLEMS.read);
  return mocks;
}

/** Resolves to null, with a toast, when they cannot be read. */
export async function readMockAnswers(mock) {
  const answers = await history.readMockAnswers(mock).catch(() => null);
  if (!answers) announce('error', PROBLEMS.answers);
  return answers ?? null;
}

export async function resetHistory() {
  try {
    await history.reset();
    announce('success', 'Progress reset');
  } catch {
    announce('error', PROBLEMS.reset);
  }
  publish();
}
