import { noBilling } from './noBilling';
import { openPhoneBilling } from './phoneBilling';

/**
 * Opens this build's billing, as a `PurchaseStore`. Its async calls reject when billing can't be
 * reached, with a `BillingError` if the cause is known.
 *
 * - `name`: saved with an unlock, to record which billing granted it
 * - `note`: what a parent should read before Buy or Restore, or null
 * - `canSell`: false in a build with no billing, where Buy and Restore are off
 * - `listsPending`: whether `checkOwnership` reports a purchase that is waiting for approval
 * - `getPrice(productId)`: the localised price, or null in a build that sells nothing
 * - `buy(productId, isWanted)`: 'purchased', 'cancelled' or 'pending', however long the parent
 *   takes; cancels if `isWanted()` is false when the payment sheet is about to open
 * - `restore()`: the owned product ids; may ask for a sign-in
 * - `checkOwnership(productId)`: 'purchased', 'pending', 'revoked' or 'none'; asks for no sign-in.
 *   'revoked' means refunded, or no longer shared by Family Sharing
 * - `subscribe(productId, listener)`: reports a later 'purchased' or 'pending'; returns a
 *   function that unsubscribes
 * - `finish(productId)`: tells Apple or Google that the purchase has been delivered
 */
export function openPurchaseStore() {
  const billing = openPhoneBilling();
  // Keep this condition inline. Metro can then see that it is false in a release, and leaves the
  // test store out of the bundle.
  if (process.env.EXPO_PUBLIC_TEST_STORE === '1' || (__DEV__ && billing === noBilling)) {
    return require('./testBilling').openTestBilling();
  }
  return billing;
}
