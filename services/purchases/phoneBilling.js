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

// The connection drops without a word, and opening an open one is free, so every call opens it.
async function connect() {
  const mayPurchase = await withTimeout(initConnection());
  if (!mayPurchase) throw new BillingError('restricted');
}

async function whenConnected(call) {
  await connect();
  return withTimeout(call());
}

async function getPrice(productId) {
  const products = await whenConnected(() => fetchProducts({ skus: [productId], type: 'in-app' }));
  const price = products[0]?.displayPrice;
  if (!price) throw new Error(`${productId} is not for sale`);
  return price;
}

async function listPurchases() {
  const current = await whenConnected(getAvailablePurchases);
  // Only Apple's full history can tell a refund from a list that is empty by mistake.
  return current.length === 0 && Platform.OS === 'ios'
    ? whenConnected(getAllTransactionsIOS)
    : current;
}

/** Resolves to whether it worked. Not timed, since the parent may be typing a password. */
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

  // Google's failed acknowledgement looks like success, so only a later listing proves it.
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
      // A refund is left to `checkOwnership`, which also sees any purchase made since.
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

    // "Already owned", an empty result and an error after the charge all end here.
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
      // Other calls' failures are broadcast here too, so an event never fails a purchase.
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
    const isUpToDate = Platform.OS !== 'ios' || (await syncAppleAccount());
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
    note: null,
    listsPending: Platform.OS === 'android',
    getPrice,
    buy,
    restore,
    checkOwnership,
    subscribe,
    finish,
  };
}
