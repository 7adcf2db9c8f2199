import { startTransition, useEffect, useState } from 'react';
import { useHistoryStore } from './historyStore';

/**
 * The child's progress, for a screen that lies under the quiz. Its redraw after a test waits until
 * Results is on screen, where the store's own hook would redraw it first.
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
