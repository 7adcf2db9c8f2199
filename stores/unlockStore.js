import { AppState } from 'react-native';
import { create } from 'zustand';
import { openOwnership } from '../services/purchases/ownership';
import { PRODUCT_ID } from '../services/purchases/product';
import { openPurchaseStore } from '../services/purchases/purchaseStore';
import { announce } from './toastStore';

const BUSY_LIMIT_MS = 30_000;

export const useUnlockStore = create(() => ({
  fullUnlocked: false,
  price: null,
  priceStatus: 'loading',
  busy: null,
  notice: null,
  storeNote: null,
}));
const { getState, setState } = useUnlockStore;

let store;
let ownership;
let priceRequest;
/** The Buy or Restore whose answer the parent is waiting for. */
let awaitedRequest;
let hasReportedFailedSave;

/** Reads the cached entitlement only: the store is not called on the way to the first screen. */
export async function loadUnlock() {
  store = openPurchaseStore();
  ownership = openOwnership(store, showLock);
  priceRequest = null;
  awaitedRequest = null;
  hasReportedFailedSave = false;
  setState({ ...useUnlockStore.getInitialState(), storeNote: store.note });
  await ownership.readCache();
}

/** Follows the store until the returned function is called. */
export function watchPurchases() {
  const unsubscribe = store.subscribe(PRODUCT_ID, (status) => accept(status, { isNews: true }));
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') checkSilently();
  });
  checkSilently();
  return () => {
    unsubscribe();
    appState.remove();
  };
}

export async function loadPrice() {
  setState({ price: null, priceStatus: 'loading' });
  clearNotice();
  const request = store.getPrice(PRODUCT_ID).catch(() => null);
  priceRequest = request;
  const price = await request;
  if (priceRequest === request) setState({ price, priceStatus: price ? 'ready' : 'unavailable' });
}

export async function buy() {
  const { busy, fullUnlocked, priceStatus } = getState();
  if (busy || fullUnlocked) return;
  if (priceStatus !== 'ready') return setState({ notice: 'unavailable' });
  await accept(await awaitStore('buying', store.buy(PRODUCT_ID)), { isNews: true });
}

export async function restore() {
  const { busy, fullUnlocked } = getState();
  if (busy) return;
  const request = store
    .restore()
    .then((owned) => (owned.includes(PRODUCT_ID) ? 'purchased' : 'nothing-found'));
  const outcome = await awaitStore('restoring', request);
  if (outcome === 'purchased' && fullUnlocked) announce('success', 'Purchase restored');
  await accept(outcome, { isNews: true });
}

export function clearNotice() {
  if (getState().notice !== 'pending') setState({ notice: null });
}

// Silence may be a lost call or a parent finding their card. So the buttons come back after a
// while with no message, and an answer still counts however late it is.
async function awaitStore(busy, request) {
  awaitedRequest = request;
  setState({ busy, notice: null });
  const isAwaited = () => awaitedRequest === request;
  const timer = setTimeout(() => isAwaited() && setState({ busy: null }), BUSY_LIMIT_MS);
  const outcome = await request.catch(() => 'unavailable');
  clearTimeout(timer);
  if (isAwaited()) {
    awaitedRequest = null;
    const isSetback = outcome === 'unavailable' || outcome === 'nothing-found';
    setState(isSetback ? { busy: null, notice: outcome } : { busy: null });
  }
  return outcome;
}

async function checkSilently() {
  await ownership.readCache();
  const status = await ownership.check();
  // Closing the payment sheet foregrounds the app, so this check can beat the answer awaited.
  await accept(status, { isNews: awaitedRequest !== null || getState().notice === 'pending' });
}

async function accept(status, { isNews }) {
  const isLocked = !getState().fullUnlocked;
  if (status === 'pending' && isLocked) setState({ notice: 'pending' });
  if (status === 'purchased') {
    ownership.grant();
    if (isLocked && isNews) announce('success', 'All topics unlocked');
  }
  const failed = !(await ownership.secure());
  if (failed && !hasReportedFailedSave) announce('error', 'Could not save the unlock yet');
  hasReportedFailedSave ||= failed;
}

function showLock(fullUnlocked) {
  awaitedRequest = null;
  setState({ fullUnlocked, busy: null, notice: null });
}
