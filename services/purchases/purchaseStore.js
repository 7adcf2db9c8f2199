import { noBilling } from './noBilling';
import { openPhoneBilling } from './phoneBilling';

/**
 * Opens this build's billing, as a `PurchaseStore`. Its async calls reject when billing can't be
 * reached, with a `BillingError` if the cause is known.
 *
 * - `name`: recorded in the entitlements that it grants
 * - `note`: a sentence to show beside Buy, or null
 * - `listsPending`: whether `checkOwnership` reports a purchase that is waiting for approval
 * - `getPrice(productId)`: the localised price, or null in a build that sells nothing
 * - `buy(productId, isWanted)`: 'purchased', 'cancelled' or 'pending', however long the parent
 *   takes; cancels if `isWanted()` is false when the payment sheet is about to open
 * - `restore()`: the owned product ids; may ask for a sign-in
 * - `checkOwnership(productId)`: 'purchased', 'pending', 'refunded' or 'none'; asks for no sign-in
 * - `subscribe(productId, listener)`: reports a later 'purchased' or 'pending'; returns a stop
 * - `finish(productId)`: tells Apple or Google that the purchase has been delivered
 */
export function openPurchaseStore() {
  const billing = openPhoneBilling();
  // Metro drops the require from a release only while it can work out this condition in place.
  if (process.env.EXPO_PUBLIC_TEST_STORE === '1' || (__DEV__ && billing === noBilling)) {
    return require('./testBilling').openTestBilling();
  }
  return billing;
}
