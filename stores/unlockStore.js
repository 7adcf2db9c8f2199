import { AppState } from 'react-native';
import { create } from 'zustand';
import { PRODUCT_ID } from '../services/purchases/product';
import { openPurchaseStore } from '../services/purchases/purchaseStore';
import { openEntitlement } from '../services/storage/entitlement';
import { announce, announceLoss } from './toastStore';

const CACHE_FAULT_MESSAGES = {
  damaged: 'The saved purchase was damaged. Use Restore purchase in Settings.',
  unreadable:
    'Could not read the saved purchase. If you have paid, use Restore purchase in Settings.',
};

/** What this device owns, from its disk and from billing. Only `fullUnlocked` opens the topics. */
export const useUnlockStore = create(() => ({
  fullUnlocked: false,
  /** The rest of the entitlement: product, dates and who granted it. It is kept after a refund. */
  purchase: null,
  isSaved: true,
  /** Whether a purchase is waiting for a parent's approval or a slow payment. */
  isPending: false,
  /** 'damaged' or 'unreadable' if the saved purchase could not be loaded, and otherwise null. */
  cacheFault: null,
  isCacheFaultTold: false,
  billing: null,
  cache: null,
}));

const { getState, setState } = useUnlockStore;

// A billing call that fails in the background needs no message: the next check makes it again.
const leaveForNextCheck = () => null;

/** Reads the saved purchase. It does not call billing, so that launch never waits for the network. */
export async function loadUnlock() {
  const cache = openEntitlement(() => noteCacheFault('damaged'));
  setState({ ...useUnlockStore.getInitialState(), billing: openPurchaseStore(), cache });
  await readCache();
}

/** Checks the purchase now, on each return to the app and on news from billing. Returns a stop function. */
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

/**
 * Repeats any read or save that failed, then asks billing what is owned, with no sign-in. Resolves to
 * the status that billing gave, or to null if it gave none.
 */
export async function checkPurchase() {
  if (!getState().purchase) await readCache();
  if (!getState().isSaved) await saveAndFinish();

  const before = getState();
  const status = await before.billing.checkOwnership(PRODUCT_ID).catch(leaveForNextCheck);
  // If anything changed while billing was answering, such as a new purchase, the answer may be out
  // of date, and an old 'revoked' must not lock it again. Only 'purchased' is always safe.
  if (status === 'purchased' || getState() === before) await recordStatus(status);
  tellOfCacheFault();
  return status;
}

/** Reads the saved purchase again if the last read failed, and otherwise does nothing. */
export function retryUnreadPurchase() {
  if (getState().cacheFault === 'unreadable') readCache();
}

/**
 * Unlocks, locks or marks the purchase as pending, to match a status from billing. Billing sometimes
 * says 'none' to a real owner, so only 'revoked' locks the topics again.
 */
export async function recordStatus(status) {
  const { fullUnlocked, billing } = getState();
  if (status === 'purchased') await unlock();
  else if (status === 'revoked' && fullUnlocked) await lockAgain();
  else if (status === 'pending') setState({ isPending: true });
  else if (status === 'none' && billing.listsPending) setState({ isPending: false });
}

async function readCache() {
  const { cache, billing } = getState();
  let cached;
  try {
    cached = await cache.read();
  } catch {
    noteCacheFault('unreadable');
    return;
  }
  if (getState().cacheFault === 'unreadable') setState({ cacheFault: null });
  // The test store charges nothing, so its purchases count only in a build that uses it.
  const isTrusted = cached && ['app-store', billing.name].includes(cached.grantedBy);
  if (!isTrusted || getState().purchase) return;
  const { fullUnlocked, ...purchase } = cached;
  setState({ fullUnlocked, purchase });
}

function noteCacheFault(fault) {
  const { purchase, cacheFault } = getState();
  if (!purchase && fault !== cacheFault) setState({ cacheFault: fault, isCacheFaultTold: false });
}

const hasUntoldCacheFault = ({ cacheFault, isCacheFaultTold }) =>
  cacheFault !== null && !isCacheFaultTold;

// This runs only after billing has been asked, since billing often brings the purchase back at once.
function tellOfCacheFault() {
  if (!hasUntoldCacheFault(getState())) return;
  setState({ isCacheFaultTold: true });
  announceLoss(CACHE_FAULT_MESSAGES[getState().cacheFault]);
}

async function unlock() {
  const { fullUnlocked: wasUnlocked, purchase, billing } = getState();
  // If billing replaces a lost record before anyone was told of the loss, there is nothing to say.
  const isNews = !wasUnlocked && !hasUntoldCacheFault(getState());
  const now = new Date().toISOString();
  const newPurchase = { productId: PRODUCT_ID, purchasedAt: now, grantedBy: billing.name };
  setState({
    fullUnlocked: true,
    purchase: { ...(wasUnlocked ? purchase : newPurchase), lastVerifiedAt: now },
    isSaved: false,
    isPending: false,
    cacheFault: null,
  });
  if (isNews) announce('success', 'All topics unlocked');
  const didSave = await saveAndFinish();
  if (isNews && !didSave) announce('error', 'Could not save the unlock yet');
}

async function lockAgain() {
  setState({ fullUnlocked: false, isSaved: false });
  announceLoss('Purchase refunded or no longer shared, so its topics are locked again');
  await saveAndFinish();
}

/** Saves the purchase, and only then tells billing that it was delivered. Resolves to whether it saved. */
async function saveAndFinish() {
  const { fullUnlocked, purchase, cache, billing } = getState();
  try {
    await cache.save({ fullUnlocked, ...purchase });
  } catch {
    return false;
  }
  // If a purchase or a refund arrived during the write, the disk is already out of date again.
  const latest = getState();
  setState({ isSaved: latest.purchase === purchase && latest.fullUnlocked === fullUnlocked });
  if (fullUnlocked) billing.finish(PRODUCT_ID).catch(leaveForNextCheck);
  return true;
}
