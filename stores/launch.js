import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { claimTab } from '../services/liveTab';
import { closeHistory, loadHistory, retryFailedSave, useHistoryStore } from './historyStore';
import { forgetSession, offerSavedSession, retryFailedReads } from './quizStore';
import { loadUnlock, retryUnreadPurchase } from './unlockStore';

export { reloadTab } from '../services/liveTab';

const SLOW_MS = 1500;
const STUCK_MS = 6000;

/** Fills the stores with what the first screen needs. Calls `onStep()` whenever the disk answers. */
export async function launch(onStep) {
  forgetSession();
  await Promise.all([loadHistory(onStep), loadUnlock()]);
  await offerSavedSession();
}

/**
 * Launches, and again whenever `attempt` changes. The status is one of:
 * - 'loading', and then 'slow' if that takes a while, as upgrading a long history does;
 * - 'ready';
 * - 'failed', after a throw or while the disk has stopped answering;
 * - 'elsewhere', once another tab has taken over.
 */
export function useLaunch(attempt) {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let isWaiting = true;
    let release;
    const show = (status) => setOutcome({ attempt, status });
    const slow = setTimeout(show, SLOW_MS, 'slow');
    let stuck = setTimeout(show, STUCK_MS, 'failed');

    function noteStep() {
      if (!isWaiting) return;
      clearTimeout(stuck);
      stuck = setTimeout(show, STUCK_MS, 'failed');
    }
    function stopWaiting() {
      isWaiting = false;
      clearTimeout(slow);
      clearTimeout(stuck);
    }
    function end(status) {
      if (isWaiting) show(status);
      stopWaiting();
    }
    async function claimAndLaunch() {
      release = claimTab(() => {
        closeHistory();
        stopWaiting();
        show('elsewhere');
      });
      await launch(noteStep);
    }

    claimAndLaunch().then(
      () => end('ready'),
      () => end('failed'),
    );
    return () => {
      stopWaiting();
      release?.();
    };
  }, [attempt]);
  return outcome.attempt === attempt ? outcome.status : 'loading';
}

/** Tries failed reads and saves again at each likely moment, until the returned function is called. */
export function watchStorage() {
  const appState = AppState.addEventListener('change', (state) => {
    retryFailedSave();
    // Reads wait for her return, because a locked iPhone may fail to read a value and then forget it.
    if (state === 'active') retryFailedReads();
  });
  // When her progress can be read again, so probably can a saved test or a purchase that was missed.
  const unsubscribe = useHistoryStore.subscribe(({ isUnreadable }, before) => {
    if (!before.isUnreadable || isUnreadable) return;
    offerSavedSession();
    retryUnreadPurchase();
  });
  return () => {
    appState.remove();
    unsubscribe();
  };
}
