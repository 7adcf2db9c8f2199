import { AppState } from 'react-native';
import { create } from 'zustand';
import { PRODUCT_ID } from '../services/purchases/product';
import { openPurchaseStore } from '../services/purchases/purchaseStore';
import { openEntitlement } from '../services/storage/entitlement';
import { announce, announceLoss } from './toastStore';

/** What this device owns. The disk and billing feed it; nothing else says what is unlocked. */
export const useUnlockStore = create(() => ({
  fullUnlocked: false,
  /** The rest of the entitlement: product, dates and who granted it. It outlasts a refund. */
  purchase: null,
  isSaved: true,
  /** Whether a purchase is waiting for a parent's approval or a slow payment. */
  isPending: false,
  billing: null,
  cache: null,
}));

const { getState, setState } = useUnlockStore;

// Every return to the app checks the purchase, which repeats whatever failed.
const retryOnReturn = () => null;

/** Reads the cached entitlement only: billing is not called on the way to the first screen. */
export async function loadUnlock() {
  const cache = openEntitlement(() =>
    announceLoss('The saved purchase was damaged. Use Restore purchase in Settings.'),
  );
  setState({ ...useUnlockStore.getInitialState(), billing: openPurchaseStore(), cache });
  await readCache();
}

/** Follows billing until the returned function is called. */
export function watchPurchases() {
  const unsubscribe = getState().billing.subscribe(PRODUCT_ID, recordStatus);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') checkPurchase();
  });
  checkPurchase();
  return () => {
    unsubscribe();
    appState.remove();
  };
}

/** Brings the device, its disk and billing into step, with no sign-in. Resolves to billing's word. */
export async function checkPurchase() {
  if (!getState().purchase) await readCache();
  if (!getState().isSaved) await saveAndFinish();

  const before = getState();
  const status = await before.billing.checkOwnership(PRODUCT_ID).catch(retryOnReturn);
  // If anything changed while billing was answering, such as a new purchase, the answer may be out
  // of date, and an old 'refunded' must not lock it again. Only 'purchased' is always safe.
  if (status === 'purchased' || getState() === before) await recordStatus(status);
  return status;
}

/** Acts on billing's word. Real owners get 'none' too, so only a named refund locks. */
export async function recordStatus(status) {
  const { fullUnlocked, billing } = getState();
  if (status === 'purchased') await unlock();
  else if (status === 'refunded' && fullUnlocked) await lockAfterRefund();
  else if (status === 'pending') setState({ isPending: true });
  else if (status === 'none' && billing.listsPending) setState({ isPending: false });
}

async function readCache() {
  const { cache, billing } = getState();
  const cached = await cache.read().catch(retryOnReturn);
  // A purchase that cost nothing counts only in a build with the test store.
  const isTrusted = cached && ['app-store', billing.name].includes(cached.grantedBy);
  if (!isTrusted || getState().purchase) return;
  const { fullUnlocked, ...purchase } = cached;
  setState({ fullUnlocked, purchase });
}

async function unlock() {
  const { fullUnlocked: wasUnlocked, purchase, billing } = getState();
  const now = new Date().toISOString();
  const newPurchase = { productId: PRODUCT_ID, purchasedAt: now, grantedBy: billing.name };
  setState({
    fullUnlocked: true,
    purchase: { ...(wasUnlocked ? purchase : newPurchase), lastVerifiedAt: now },
    isSaved: false,
    isPending: false,
  });
  if (!wasUnlocked) announce('success', 'All topics unlocked');
  const didSave = await saveAndFinish();
  if (!wasUnlocked && !didSave) announce('error', 'Could not save the unlock yet');
}

async function lockAfterRefund() {
  setState({ fullUnlocked: false, isSaved: false });
  announceLoss('The purchase was refunded, so its topics are locked again');
  await saveAndFinish();
}

/** Billing hears that an unlock was delivered only once a write of it has worked. */
async function saveAndFinish() {
  const { fullUnlocked, purchase, cache, billing } = getState();
  try {
    await cache.save({ fullUnlocked, ...purchase });
  } catch {
    return false;
  }
  // A purchase or refund that came during the write is not in it, so still has to be saved.
  const latest = getState();
  setState({ isSaved: latest.purchase === purchase && latest.fullUnlocked === fullUnlocked });
  if (fullUnlocked) billing.finish(PRODUCT_ID).catch(retryOnReturn);
  return true;
}
