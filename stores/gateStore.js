import { create } from 'zustand';
import { askNewSum, FRESH_GATE, tryAnswer } from '../rules/gate';
import { feelResult } from '../services/haptics';

/** The gate is open while it holds a request. Misses and the wait outlast closing it. */
export const useGateStore = create(() => ({ gate: FRESH_GATE, request: null, hasPassed: false }));

const { getState, setState } = useGateStore;

/** Calls `onAllowed` once an adult has done the sum, and agreed to `confirmation` if given. */
export function askAdult(onAllowed, confirmation) {
  const gate = askNewSum(getState().gate, Math.random);
  setState({ gate, request: { onAllowed, confirmation }, hasPassed: false });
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
  const hasPassed = verdict === 'pass';
  setState({ gate, hasPassed });
  if (hasPassed || verdict === 'miss') feelResult(hasPassed);
  if (!request.confirmation) allowRequest();
  return verdict;
}
