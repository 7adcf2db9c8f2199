const MAX_QUESTION_MS = 10 * 60 * 1000;

export const NEW_TIMER = { bankedMs: 0, runningSince: null };

export function elapsedMs({ bankedMs, runningSince }, now) {
  const runningMs = runningSince === null ? 0 : now - runningSince;
  return Math.min(bankedMs + runningMs, MAX_QUESTION_MS);
}

export function setRunning(timer, isRunning, now) {
  return { bankedMs: elapsedMs(timer, now), runningSince: isRunning ? now : null };
}
