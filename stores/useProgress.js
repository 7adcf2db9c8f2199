import { startTransition, useEffect, useState } from 'react';
import { useHistoryStore } from './historyStore';

/**
 * The child's progress, for a screen that stays mounted under the quiz. When a test ends, such a
 * screen is redrawn at low priority, so that Results appears first.
 */
export function useProgress() {
  const [progress, setProgress] = useState(useHistoryStore.getState().progress);
  useEffect(() => {
    const follow = (state) => startTransition(() => setProgress(state.progress));
    follow(useHistoryStore.getState());
    return useHistoryStore.subscribe(follow);
  }, []);
  return progress;
}
