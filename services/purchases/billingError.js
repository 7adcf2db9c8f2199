/** A failure whose `reason` is known: 'restricted' by Screen Time, or a 'cancelled' sign-in. */
export class BillingError extends Error {
  constructor(reason) {
    super(`Billing was ${reason}`);
    this.reason = reason;
  }
}

export const reasonFor = (error) => (error instanceof BillingError ? error.reason : 'unavailable');
