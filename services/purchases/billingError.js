/** A failure with a known cause: 'restricted' by Screen Time, or a sign-in that was 'cancelled'. */
export class BillingError extends Error {
  constructor(reason) {
    super(`Billing was ${reason}`);
    this.reason = reason;
  }
}

export const reasonFor = (error) => (error instanceof BillingError ? error.reason : 'unavailable');
