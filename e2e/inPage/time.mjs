let readClock = performance.now.bind(performance);
let skippedMs = 0;
performance.now = () => readClock() + skippedMs;

/** Moves on the clock that the tap guard and the question timer read. */
export function skipTime(ms) {
  skippedMs += ms;
}

/** Lets the last tap finish changing the view, then skips. */
export async function settleAndSkip(ms) {
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  skipTime(ms);
}

/** From now on time passes only when skipped, however slow the machine is. */
export function stopClock() {
  const stoppedAt = readClock();
  readClock = () => stoppedAt;
}
