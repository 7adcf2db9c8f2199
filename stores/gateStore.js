import { AppState } from 'react-native';
import { create } from 'zustand';
import { askNewSum, FRESH_GATE, missesToStore, tryAnswer, withStoredMisses } from '../rules/gate';
import { feelResult } from '../services/haptics';
import { readMisses, saveMisses } from '../services/storage/gate';

/** The gate is open while it holds a request. Misses and the wait outlast it, and a restart. */
export const useGateStore = create(() => ({ gate: FRESH_GATE, request: null, hasPassed: false }));

const { getState, setState } = useGateStore;

const clocks = () => ({ steady: performance.now(), device: Date.now() });

// Without the disk the gate still counts misses until the app closes, and needs no message.
const carryOn = () => null;

/**
 * Calls `onAllowed` once an adult has done the sum, and has agreed to `confirmation` if there is
 * one. `purpose` is 'unlock', 'reset' or 'link'.
 */
export function askAdult(purpose, onAllowed, confirmation) {
  const isFirstOpening = getState().gate === FRESH_GATE;
  setState({ request: { purpose, onAllowed, confirmation } });
  askAgain();
  if (isFirstOpening) recallMisses();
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

/** Returns the verdict. */
export function answerGate(typed) {
  const { gate: before, request } = getState();
  if (!request) return null;
  const { verdict, gate } = tryAnswer(before, typed, performance.now(), Math.random);
  if (verdict !== 'pass' && verdict !== 'miss') return verdict;
  keepGate(gate);
  setState({ hasPassed: verdict === 'pass' });
  feelResult(verdict === 'pass');
  if (!request.confirmation) allowRequest();
  return verdict;
}

/** Until the returned function is called, leaving the app takes back a pass that is not yet used. */
export function watchForLeaving() {
  const subscription = AppState.addEventListener('change', () => {
    if (getState().hasPassed) askAgain();
  });
  return () => subscription.remove();
}

function askAgain() {
  setState({ gate: askNewSum(getState().gate, Math.random), hasPassed: false });
}

function keepGate(gate) {
  setState({ gate });
  saveMisses(missesToStore(gate, clocks())).catch(carryOn);
}

async function recallMisses() {
  const stored = await readMisses().catch(carryOn);
  if (stored) keepGate(withStoredMisses(getState().gate, stored, clocks()));
}
