const MISSES_BEFORE_WAIT = 3;
const WAIT_MS = 30_000;

export const FRESH_GATE = { sum: null, misses: 0, waitUntil: 0 };

// The children know their tables up to 12 × 12, so the sums start at 13.
const SUMS = [13, 14, 15, 16, 17, 18, 19].flatMap((left) =>
  [6, 7, 8, 9].map((right) => ({ left, right, answer: left * right })),
);

/** The new sum never has the old one's answer, which a child may just have seen. */
export function askNewSum(gate, random) {
  const others = SUMS.filter(({ answer }) => answer !== gate.sum?.answer);
  return { ...gate, sum: others[Math.floor(random() * others.length)] };
}

export function secondsToWait(gate, now) {
  return Math.max(0, Math.ceil((gate.waitUntil - now) / 1000));
}

/** The verdict is 'waiting', 'not-digits', 'pass' or 'miss'. Only a pass or a miss changes the sum. */
export function tryAnswer(gate, typed, now, random) {
  if (secondsToWait(gate, now) > 0) return { verdict: 'waiting', gate };
  const digits = typed.replace(/\s/g, '');
  if (!/^\d+$/.test(digits)) return { verdict: 'not-digits', gate };
  if (Number(digits) === gate.sum.answer) {
    return { verdict: 'pass', gate: askNewSum({ ...gate, misses: 0 }, random) };
  }
  const misses = (gate.misses + 1) % MISSES_BEFORE_WAIT;
  const waitUntil = misses === 0 ? now + WAIT_MS : 0;
  return { verdict: 'miss', gate: askNewSum({ ...gate, misses, waitUntil }, random) };
}

/*
 * While the app runs, the wait is timed on a steady clock that nobody can set. That clock restarts
 * with the app, so the stored wait uses the device's clock instead. `clocks` is `{ steady, device }`.
 */

export function toStoredGate({ sum, misses, waitUntil }, clocks) {
  const msLeft = waitUntil - clocks.steady;
  return { sum: [sum.left, sum.right], misses, waitUntil: msLeft > 0 ? clocks.device + msLeft : 0 };
}

/** Returns `gate` as it was before a restart. It keeps its own sum if none was stored. */
export function withStoredGate(gate, { sum = [], misses, waitUntil }, clocks) {
  // The wait is capped, so a device clock that was put back cannot lengthen it.
  const msLeft = Math.min(waitUntil - clocks.device, WAIT_MS);
  return {
    sum: SUMS.find(({ left, right }) => left === sum[0] && right === sum[1]) ?? gate.sum,
    misses,
    waitUntil: clocks.steady + msLeft,
  };
}
