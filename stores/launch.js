import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { claimTab } from '../services/liveTab';
import { closeHistory, loadHistory, retryFailedSave } from './historyStore';
import { forgetSession, offerSavedSession, retryFailedReads } from './quizStore';
import { loadUnlock } from './unlockStore';

export { reloadTab } from '../services/liveTab';

const PATIENCE_MS = 6000;

/** Fills the stores with what the first screen needs. */
export async function launch() {
  forgetSession();
  await Promise.all([loadHistory(), loadUnlock()]);
  await offerSavedSession();
}

/**
 * Launches, and again whenever `attempt` changes. Gives 'loading', 'ready', 'failed', or
 * 'elsewhere' once another tab has taken over. A launch that is only slow is 'failed' until it ends.
 */
export function useLaunch(attempt) {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let isCurrent = true;
    const report = (status) => isCurrent && setOutcome({ attempt, status });
    let release;
    async function claimAndLaunch() {
      release = claimTab(() => {
        closeHistory();
        report('elsewhere');
        isCurrent = false;
      });
      await launch();
    }
    const patience = setTimeout(report, PATIENCE_MS, 'failed');
    claimAndLaunch()
      .then(
        () => 'ready',
        () => 'failed',
      )
      .then(report)
      .finally(() => clearTimeout(patience));
    return () => {
      isCurrent = false;
      clearTimeout(patience);
      release?.();
    };
  }, [attempt]);
  return outcome.attempt === attempt ? outcome.status : 'loading';
}

/** Until the returned function is called, leaving the app and returning repeat what has failed. */
export function watchStorage() {
  const subscription = AppState.addEventListener('change', (state) => {
    retryFailedSave();
    // Not on leaving: a locked iPhone may fail to read a value, and then forgets it.
    if (state === 'active') retryFailedReads();
  });
  return () => subscription.remove();
}
