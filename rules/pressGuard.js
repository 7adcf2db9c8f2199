const GUARD_MS = 400;

// A press event can come just after the finger lifts. One that comes later than this had no touch.
const RELEASE_TO_PRESS_MS = 200;

export const NO_TOUCH = { downAt: -Infinity, upAt: -Infinity };

/**
 * Whether a press began late enough to be meant for what is now on screen. It is timed from when the
 * finger went down. A screen reader's press has no finger, so it is timed from `now`.
 */
export function pressCounts({ downAt, upAt }, shownAt, now) {
  const hasTouch = upAt === null || now - upAt <= RELEASE_TO_PRESS_MS;
  return (hasTouch ? downAt : now) - shownAt >= GUARD_MS;
}
