const MISSES_BEFORE_WAIT = 3;
const WAIT_MS = 30_000;

export const FRESH_GATE = { sum: null, misses: 0, waitUntil: 0 };

// Past the times tables that the children know.
const SUMS = [13, 14, 15, 16, 17, 18, 19].flatMap((left) =>
  [6, 7, 8, 9].map((right) => ({ left, right, answer: left * right })),
);

export function askNewSum(gate, random) {
  const others = SUMS.filter(({ answer }) => answer !== gate.sum?.answer);
  return { ...gate, sum: others[Math.floor(random() * others.length)] };
}

export function secondsToWait(gate, now) {
  return Math.max(0, Math.ceil((gate.waitUntil - now) / 1000));
}

/** The verdict is 'waiting', 'not-digits', 'pass' or 'miss'. */
export function tryAnswer(gate, typed, now, random) {
  if (secondsToWait(gate, now) > 0) return { verdict: 'waiting', gate };
  const digits = typed.replace(/\s/g, '');
  if (!/^\d+$/.test(digits)) return { verdict: 'not-digits', gate };
  if (Number(digits) === gate.sum.answer) return { verdict: 'pass', gate: { ...gate, misses: 0 } };
  const misses = (gate.misses + 1) % MISSES_BEFORE_WAIT;
  const waitUntil = misses === 0 ? now + WAIT_MS : 0;
  return { verdict: 'miss', gate: askNewSum({ ...gate, misses, waitUntil }, random) };
}

/*
 * While the app runs, the wait is timed on a steady clock that nobody can set. That clock starts
 * again with the app, so what is stored uses the device's. `clocks` is `{ steady, device }`.
 */

/** What must outlast a restart, or null if nothing must. */
export function missesToStore({ misses, waitUntil }, clocks) {
  const msLeft = waitUntil - clocks.steady;
  if (msLeft > 0) return { misses, waitUntil: clocks.device + msLeft };
  return misses > 0 ? { misses, waitUntil: 0 } : null;
}

/** The wait is capped, so a device clock that was put back cannot lengthen it. */
export function withStoredMisses(gate, { misses, waitUntil }, clocks) {
  const msLeft = Math.min(waitUntil - clocks.device, WAIT_MS);
  return { ...gate, misses, waitUntil: clocks.steady + msLeft };
}
