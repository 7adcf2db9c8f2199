import { useLayoutEffect, useRef } from 'react';
import { NO_TOUCH, pressCounts } from '../rules/pressGuard';

// The app shows one thing at a time, so one moment serves every control.
let viewChangedAt = -Infinity;

/** Call when a screen, question, Review page or dialog appears or is uncovered. */
export function noteViewChange() {
  viewChangedAt = performance.now();
}

/** For a part that changes the view when it comes, when it goes, and whenever `content` changes. */
export function useViewChange(content) {
  useLayoutEffect(() => {
    noteViewChange();
    return noteViewChange;
  }, [content]);
}

/** A control's handlers. They ignore a press that began too soon to be meant for what is in view. */
export function useGuardedPress(action) {
  const touch = useRef(NO_TOUCH);
  return {
    onPressIn: () => (touch.current = { downAt: performance.now(), upAt: null }),
    onPressOut: () => (touch.current = { ...touch.current, upAt: performance.now() }),
    onPress(event) {
      if (pressCounts(touch.current, viewChangedAt, performance.now())) action(event);
    },
  };
}
