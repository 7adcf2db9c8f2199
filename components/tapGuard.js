import { useLayoutEffect, useRef } from 'react';
import { NO_TOUCH, pressCounts } from '../rules/pressGuard';

// The app shows one thing at a time, so all controls share the time of the last change of view.
let viewChangedAt = -Infinity;

/** Call when a screen, question, Review page or dialog appears or is uncovered. */
export function noteViewChange() {
  viewChangedAt = performance.now();
}

/** Call when the app learns of a change of view that the child has already watched happen. */
export function endGuard() {
  viewChangedAt = -Infinity;
}

/** Notes a change of view when the component mounts or unmounts, and when `content` changes. */
export function useViewChange(content) {
  useLayoutEffect(() => {
    noteViewChange();
    return noteViewChange;
  }, [content]);
}

/** Press handlers that call `action`, unless the press began just after the view changed. */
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
