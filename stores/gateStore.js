import { AppState } from 'react-native';
import { create } from 'zustand';
import { askNewSum, FRESH_GATE, toStoredGate, tryAnswer, withStoredGate } from '../rules/gate';
import { feelResult } from '../services/haptics';
import { eraseGate, readGate, saveGate } from '../services/storage/gate';

/**
 * The gate is open while there is a `request`. Closing it, or the app, keeps its sum, misses and
 * wait: otherwise a child could reopen it until it asked a sum that she had seen answered.
 */
export const useGateStore = create(() => ({ gate: FRESH_GATE, request: null, hasPassed: false }));

const { getState, setState } = useGateStore;

const clocks = () => ({ steady: performance.now(), device: Date.now() });

// If the disk fails, the gate still works from memory until the app closes, so nobody is told.
const ignoreDiskFailure = () => null;

/** Picks up the sum, misses and wait that the last run of the app left. */
export async function loadGate() {
  if (getState().gate !== FRESH_GATE) return;
  setState({ gate: askNewSum(FRESH_GATE, Math.random) });
  const stored = await readGate().catch(ignoreDiskFailure);
  if (stored) setState({ gate: withStoredGate(getState().gate, stored, clocks()) });
}

/**
 * Calls `onAllowed` once an adult has done the sum, and has agreed to `confirmation` if there is
 * one. `purpose` is 'unlock', 'reset' or 'link'.
 */
export function askAdult(purpose, onAllowed, confirmation) {
  setState({ request: { purpose, onAllowed, confirmation } });
  showSum();
}

export function closeGate() {
  setState({ request: null, hasPassed: false });
}

export function allowRequest() {
  const { request, hasPassed } = getState();
  if (!hasPassed) return;
  closeGate();
  request.onAllowed();
}

/** Returns the verdict of `tryAnswer`, or null if the gate is closed. */
export function answerGate(typed) {
  const { gate: before, request } = getState();
  if (!request) return null;
  const { verdict, gate } = tryAnswer(before, typed, performance.now(), Math.random);
  if (verdict !== 'pass' && verdict !== 'miss') return verdict;
  const hasPassed = verdict === 'pass';
  setState({ gate, hasPassed });
  feelResult(hasPassed);
  if (hasPassed) eraseGate().catch(ignoreDiskFailure);
  else showSum();
  if (!request.confirmation) allowRequest();
  return verdict;
}

/** If the app is left between a pass and its confirmation, asks a sum again. Returns a stop function. */
export function watchForLeaving() {
  const subscription = AppState.addEventListener('change', () => {
    if (getState().hasPassed) showSum();
  });
  return () => subscription.remove();
}

function showSum() {
  setState({ hasPassed: false });
  saveGate(toStoredGate(getState().gate, clocks())).catch(ignoreDiskFailure);
}
