import { openAppStore } from './appStore';
import { unavailableStore } from './unavailableStore';

/**
 * Opens this build's `PurchaseStore`. Its async calls reject when the store can't be reached.
 *
 * - `name`: 'app-store' or 'test-store', recorded in the entitlements that it grants
 * - `note`: a sentence to show beside Buy, or null
 * - `getPrice(productId)`: the localised price
 * - `buy(productId)`: 'purchased', 'cancelled' or 'pending', however long the parent takes
 * - `restore()`: the owned product ids; may ask for a sign-in
 * - `checkOwnership(productId)`: 'purchased', 'pending', 'refunded' or 'none'; always silent
 * - `subscribe(productId, listener)`: reports later changes in the same words; returns a stop
 * - `finish(productId)`: tells the store that the purchase has been delivered
 */
export function openPurchaseStore() {
  const appStore = openAppStore();
  // Metro drops the require from a release only while it can work out this condition in place.
  if (process.env.EXPO_PUBLIC_TEST_STORE === '1' || (__DEV__ && appStore === unavailableStore)) {
    return require('./testStore').openTestStore();
  }
  return appStore;
}
