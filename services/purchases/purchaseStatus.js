// A live purchase outranks a refunded one: a parent may buy again after a refund.
const STRONGEST_FIRST = ['purchased', 'pending', 'refunded'];

const OUTCOME_BY_ERROR_CODE = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

const statusOf = (purchase) => (purchase.revocationDateIOS ? 'refunded' : purchase.purchaseState);

export const isPaid = (purchase) => statusOf(purchase) === 'purchased';

/** What a list of purchases says about one product. */
export function productStatus(productId, purchases) {
  const statuses = purchases.filter((purchase) => purchase.productId === productId).map(statusOf);
  return STRONGEST_FIRST.find((status) => statuses.includes(status)) ?? 'none';
}

export const isBuyOutcome = (status) => status === 'purchased' || status === 'pending';

/** Apple and Google report two ordinary outcomes as errors. Undefined for a real failure. */
export const outcomeOfError = (error) => OUTCOME_BY_ERROR_CODE[error.code];

/**
 * expo-iap 5.8.1 lets this error lose its code on the way from Swift, which leaves only Apple's
 * words: "Request Canceled".
 */
export const isCancelledSignIn = ({ code, message }) => /cancel/i.test(`${code} ${message}`);
