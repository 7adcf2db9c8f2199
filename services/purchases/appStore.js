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
import { isBuyOutcome, isPaid, outcomeOfError, productStatus } from './purchaseStatus';
import { unavailableStore } from './unavailableStore';
import { withTimeout } from './withTimeout';

// The connection drops without a word, and opening an open one is free, so every call opens it.
async function connect() {
  if (!(await withTimeout(initConnection()))) throw new Error('Purchases are restricted');
}

async function ask(call) {
  await connect();
  return withTimeout(call());
}

async function getPrice(productId) {
  const products = await ask(() => fetchProducts({ skus: [productId], type: 'in-app' }));
  const price = products[0]?.displayPrice;
  if (!price) throw new Error(`The store does not sell ${productId}`);
  return price;
}

async function listPurchases() {
  const current = await ask(getAvailablePurchases);
  // Only Apple's full history can tell a refund from a list that is empty by mistake.
  return current.length === 0 && Platform.OS === 'ios' ? ask(getAllTransactionsIOS) : current;
}

// Not timed: the parent may be typing a password. Google Play has no such step.
async function syncWithAccount() {
  if (Platform.OS !== 'ios') return true;
  await connect();
  return syncIOS().catch(() => false);
}

/** The `PurchaseStore` on StoreKit and Play Billing. */
export function openAppStore() {
  if (!requireOptionalNativeModule('ExpoIap')) return unavailableStore;

  const unfinished = new Map();

  // Google's failed acknowledgement looks like success, so only a later listing proves it.
  function remember(purchases) {
    for (const purchase of purchases.filter(isPaid)) {
      if (purchase.isAcknowledgedAndroid) unfinished.delete(purchase.id);
      else unfinished.set(purchase.id, purchase);
    }
    return purchases;
  }

  async function checkOwnership(productId) {
    return productStatus(productId, remember(await listPurchases()));
  }

  function subscribe(productId, listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      const status = productStatus(productId, remember([purchase]));
      if (status !== 'none') listener(status);
    });
    return () => subscription.remove();
  }

  async function showPaymentSheet(productId) {
    const request = { apple: { sku: productId }, google: { skus: [productId] } };
    const outcome = await requestPurchase({ type: 'in-app', request }).then((result) => {
      const status = productStatus(productId, remember([result ?? []].flat()));
      return isBuyOutcome(status) ? status : undefined;
    }, outcomeOfError);
    if (outcome) return outcome;

    // "Already owned", an empty result and an error after the charge all end here.
    const status = await checkOwnership(productId);
    if (!isBuyOutcome(status)) throw new Error('The purchase did not go through');
    return status;
  }

  // The outcome comes as the call's result, as an event, or both; the first one counts.
  async function buy(productId) {
    await connect();
    let unsubscribe, errors;
    return new Promise((resolve, reject) => {
      unsubscribe = subscribe(productId, (status) => isBuyOutcome(status) && resolve(status));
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
    const synced = await syncWithAccount();
    const paid = remember(await listPurchases()).filter(isPaid);
    if (!synced && paid.length === 0) throw new Error('The account could not be checked');
    return [...new Set(paid.map((purchase) => purchase.productId))];
  }

  async function finish(productId) {
    for (const purchase of [...unfinished.values()]) {
      if (purchase.productId !== productId) continue;
      await ask(() => finishTransaction({ purchase, isConsumable: false }));
      unfinished.delete(purchase.id);
    }
  }

  return {
    name: 'app-store',
    note: null,
    getPrice,
    buy,
    restore,
    checkOwnership,
    subscribe,
    finish,
  };
}
