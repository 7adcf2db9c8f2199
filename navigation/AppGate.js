import { useEffect } from 'react';
import { AdultGate } from '../components/AdultGate';
import {
  allowRequest,
  answerGate,
  closeGate,
  loadGate,
  useGateStore,
  watchForLeaving,
} from '../stores/gateStore';
import { retryUnreadPurchase, useUnlockStore } from '../stores/unlockStore';

function OpenGate({ gate, request, hasPassed }) {
  const hasNothingToSell = useUnlockStore((state) => state.fullUnlocked);
  useEffect(() => watchForLeaving(), []);
  useEffect(() => retryUnreadPurchase(), []);
  // A purchase can be approved, or read at last, while the gate is open. Nothing is then left to buy.
  useEffect(() => {
    if (request.purpose === 'unlock' && hasNothingToSell) closeGate();
  }, [request, hasNothingToSell]);

  return (
    <AdultGate
      gate={gate}
      purpose={request.purpose}
      confirmation={hasPassed && request.confirmation}
      onAnswer={answerGate}
      onConfirm={allowRequest}
      onCancel={closeGate}
    />
  );
}

/** The app's one adult gate, shown over any screen that calls `askAdult`. */
export function AppGate() {
  const state = useGateStore();
  useEffect(() => void loadGate(), []);
  return state.request && <OpenGate {...state} />;
}
