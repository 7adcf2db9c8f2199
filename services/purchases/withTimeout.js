export const BILLING_TIMEOUT_MS = 15_000;

/** For billing calls that wait on no person, since any of them may never answer. */
export function withTimeout(call) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('Billing did not answer')), BILLING_TIMEOUT_MS);
  });
  return Promise.race([call, timeout]).finally(() => clearTimeout(timer));
}
