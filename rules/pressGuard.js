const GUARD_MS = 400;

// A press belongs to a touch that is still down, or that was released no longer ago than this.
const RELEASE_TO_PRESS_MS = 200;

export const NO_TOUCH = { downAt: -Infinity, upAt: -Infinity };

/**
 * Whether a press began late enough to be meant for what is now on screen. A press with no touch
 * behind it, such as a screen reader's, begins when it arrives.
 */
export function pressCounts({ downAt, upAt }, shownAt, now) {
  const hasTouch = upAt === null || now - upAt <= RELEASE_TO_PRESS_MS;
  return (hasTouch ? downAt : now) - shownAt >= GUARD_MS;
}
