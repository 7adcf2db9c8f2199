import { requireOptionalNativeModule } from 'expo';
import {
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
} from 'expo-iap';
import { Platform } from 'react-native';
import { BillingError } from './billingError';
import { noBilling } from './noBilling';
import {
  isBuyOutcome,
  isCancelledSignIn,
  isPaid,
  outcomeOfError,
  productStatus,
} from './purchaseStatus';
import { withTimeout } from './withTimeout';

const IS_IOS = Platform.OS === 'ios';

const ONE_GOOGLE_ACCOUNT =
  'Buy on the account that your child uses: Google does not share purchases.';

// The connection can drop without notice, so every call opens it first. That is free if it is open.
async function connect() {
  const mayPurchase = await withTimeout(initConnection());
  if (!mayPurchase) throw new BillingError('restricted');
}

/**
 * Connects, then makes the call. If Screen Time forbids purchases after the app has connected,
 * connecting still works and the call fails. Most calls then give the cause only in an event.
 */
async function whenConnected(call) {
  await connect();
  let isRestricted = false;
  const errors = purchaseErrorListener(({ code }) => {
    isRestricted ||= IS_IOS && code === 'iap-not-available';
  });
  try {
    return await withTimeout(call());
  } catch (error) {
    // The event may be just behind the failure. One more trip to the native side lets it arrive.
    await connect();
    throw isRestricted ? new BillingError('restricted') : error;
  } finally {
    errors.remove();
  }
}

async function getPrice(productId) {
  const products = await whenConnected(() => fetchProducts({ skus: [productId], type: 'in-app' }));
  const price = products[0]?.displayPrice;
  if (!price) throw new Error(`${productId} is not for sale`);
  return price;
}

async function listPurchases() {
  const current = await whenConnected(getAvailablePurchases);
  // An empty list may mean a refund, or may be billing's mistake. Apple's full history says which.
  return current.length === 0 && IS_IOS ? whenConnected(getAllTransactionsIOS) : current;
}

/** Resolves to whether the sync worked. It has no timeout: the parent may be typing a password. */
async function syncAppleAccount() {
  await connect();
  return syncIOS().catch((error) => {
    if (isCancelledSignIn(error)) throw new BillingError('cancelled');
    return false;
  });
}

/** The `PurchaseStore` on StoreKit and Play Billing. */
export function openPhoneBilling() {
  if (!requireOptionalNativeModule('ExpoIap')) return noBilling;

  const unfinished = new Map();

  // Finishing can fail on Android and still report success. So a purchase is finished again each
  // time that Google lists it as not yet acknowledged.
  function noteUnfinished(purchases) {
    for (const purchase of purchases.filter(isPaid)) {
      if (purchase.isAcknowledgedAndroid) unfinished.delete(purchase.id);
      else unfinished.set(purchase.id, purchase);
    }
    return purchases;
  }

  async function checkOwnership(productId) {
    return productStatus(productId, noteUnfinished(await listPurchases()));
  }

  function subscribe(productId, listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      const status = productStatus(productId, noteUnfinished([purchase]));
      // A revoked purchase is ignored here, as the parent may have bought again since.
      // `checkOwnership` sees both purchases, so it decides.
      if (isBuyOutcome(status)) listener(status);
    });
    return () => subscription.remove();
  }

  async function showPaymentSheet(productId) {
    const request = { apple: { sku: productId }, google: { skus: [productId] } };
    const outcome = await requestPurchase({ type: 'in-app', request }).then((result) => {
      const status = productStatus(productId, noteUnfinished([result ?? []].flat()));
      return isBuyOutcome(status) ? status : undefined;
    }, outcomeOfError);
    if (outcome) return outcome;

    // The sheet gave no clear outcome: "already owned", an empty result, or an error that may have
    // come after the charge. So ask what the account owns.
    const status = await checkOwnership(productId);
    if (!isBuyOutcome(status)) throw new Error('The purchase did not go through');
    return status;
  }

  // The outcome comes as the call's result, as an event, or both; the first one counts.
  async function buy(productId, isWanted = () => true) {
    await connect();
    if (!isWanted()) return 'cancelled';
    let unsubscribe, errors;
    return new Promise((resolve, reject) => {
      unsubscribe = subscribe(productId, resolve);
      // This listener also hears the failures of other calls, such as a price fetch. So it takes only
      // 'cancelled' and 'pending' from an event.
      errors = purchaseErrorListener((error) => {
        const outcome = outcomeOfError(error);
        if (outcome) resolve(outcome);
      });
      showPaymentSheet(productId).then(resolve, reject);
    }).finally(() => {
      unsubscribe();
      errors.remove();
    });
  }

  async function restore() {
    const isUpToDate = !IS_IOS || (await syncAppleAccount());
    const paid = noteUnfinished(await listPurchases()).filter(isPaid);
    if (!isUpToDate && paid.length === 0) throw new Error('The account could not be checked');
    return [...new Set(paid.map((purchase) => purchase.productId))];
  }

  async function finish(productId) {
    for (const purchase of [...unfinished.values()]) {
      if (purchase.productId !== productId) continue;
      await whenConnected(() => finishTransaction({ purchase, isConsumable: false }));
      unfinished.delete(purchase.id);
    }
  }

  return {
    name: 'app-store',
    note: IS_IOS ? null : ONE_GOOGLE_ACCOUNT,
    canSell: true,
    listsPending: !IS_IOS,
    getPrice,
    buy,
    restore,
    checkOwnership,
    subscribe,
    finish,
  };
}
