export const BILLING_TIMEOUT_MS = 15_000;

/** Rejects if billing does not answer in time. Not for a call that waits for the parent to act. */
export function withTimeout(call) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('Billing did not answer')), BILLING_TIMEOUT_MS);
  });
  return Promise.race([call, timeout]).finally(() => clearTimeout(timer));
}
