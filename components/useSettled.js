import { useEffect, useState } from 'react';
import { GUARD_MS } from '../rules/pressGuard';

/**
 * Turns true a moment after `isShown` does. A button that appears under a finger stays disabled
 * until then, so that the second half of a double tap cannot press it.
 */
export function useSettled(isShown, { atFirst = false } = {}) {
  const [isSettled, setSettled] = useState(atFirst);
  useEffect(() => {
    if (!isShown) return undefined;
    const wait = setTimeout(() => setSettled(true), GUARD_MS);
    return () => {
      clearTimeout(wait);
      setSettled(false);
    };
  }, [isShown]);
  return isSettled;
}
