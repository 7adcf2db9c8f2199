// A parent may buy again after a refund, so a live purchase counts before a revoked one.
const STRONGEST_FIRST = ['purchased', 'pending', 'revoked'];

const OUTCOME_BY_ERROR_CODE = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

// Apple gives a revocation date both for a refund and when Family Sharing ends.
const statusOf = (purchase) => (purchase.revocationDateIOS ? 'revoked' : purchase.purchaseState);

export const isPaid = (purchase) => statusOf(purchase) === 'purchased';

/** The product's status in a list of purchases: 'purchased', 'pending', 'revoked' or 'none'. */
export function productStatus(productId, purchases) {
  const statuses = purchases.filter((purchase) => purchase.productId === productId).map(statusOf);
  return STRONGEST_FIRST.find((status) => statuses.includes(status)) ?? 'none';
}

export const isBuyOutcome = (status) => status === 'purchased' || status === 'pending';

/** A cancelled or a pending purchase is reported as an error. Returns undefined for any other error. */
export const outcomeOfError = (error) => OUTCOME_BY_ERROR_CODE[error.code];

/**
 * When the parent cancels Apple's sign-in, expo-iap 5.8.1 loses the error's code. Only Apple's
 * message, "Request Canceled", is left to recognise it by.
 */
export const isCancelledSignIn = ({ code, message }) => /cancel/i.test(`${code} ${message}`);
