import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { busyWith, describeCheckout } from '../rules/checkout';
import { reasonFor } from '../services/purchases/billingError';
import { PRODUCT_ID } from '../services/purchases/product';
import { checkPurchase, recordStatus, useUnlockStore } from './unlockStore';

const PATIENCE_MS = 30_000;

/** The price, and the latest request that the open screen has made to billing. */
export const useCheckoutStore = create(() => ({
  price: null,
  /** `action` is 'price', 'buy' or 'restore'. `outcome` is null until billing answers. */
  request: null,
}));

const { getState, setState } = useCheckoutStore;
const billing = () => useUnlockStore.getState().billing;

/** What a screen with Buy or Restore shows. Leaving the screen forgets its price and its request. */
export function useCheckout() {
  useEffect(() => {
    checkPurchase();
    return leaveCheckout;
  }, []);
  return describeCheckout(useUnlockStore(), useCheckoutStore());
}

/**
 * Loads the price. If that fails, tries again on each return to the app, until the returned function
 * is called.
 */
export function watchPrice() {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && !getState().price) loadPrice();
  });
  loadPrice();
  return () => subscription.remove();
}

export function leaveCheckout() {
  setState(useCheckoutStore.getInitialState());
}

export function loadPrice() {
  return askBilling('price', async () => {
    await fetchPrice();
    return 'priced';
  });
}

export function buy() {
  return askBilling('buy', async (isLatest) => {
    if (!getState().price) await fetchPrice();
    // Billing may be slow to open its sheet. If the parent has left the screen by then, the child may
    // be holding the phone, so the sheet must not open.
    const isWanted = () => isLatest() && !useUnlockStore.getState().fullUnlocked;
    const wasPending = useUnlockStore.getState().isPending;
    const outcome = await billing().buy(PRODUCT_ID, isWanted);
    await recordStatus(outcome);
    return outcome === 'pending' && wasPending ? 'still-pending' : outcome;
  });
}

export function restore() {
  return askBilling('restore', async () => {
    const isListed = (await billing().restore()).includes(PRODUCT_ID);
    if (isListed) await recordStatus('purchased');
    // Restore lists only what is owned. The full check also learns of a refund, or of a payment that
    // is waiting or was declined.
    const isOwned = isListed || (await checkPurchase()) === 'purchased';
    return isOwned ? 'purchased' : 'nothing-found';
  });
}

async function fetchPrice() {
  setState({ price: await billing().getPrice(PRODUCT_ID) });
}

// When billing does not answer, the call may be lost, or the parent may be looking for a card. So
// the buttons come back after a while, and an answer still counts however late it is.
async function askBilling(action, call) {
  if (busyWith(getState().request)) return;
  const id = Symbol(action);
  const isLatest = () => getState().request?.id === id;
  const settle = (outcome) => isLatest() && setState({ request: { id, action, outcome } });

  setState({ request: { id, action, outcome: null } });
  const timer = setTimeout(() => settle('no-answer'), PATIENCE_MS);
  settle(await call(isLatest).catch(reasonFor));
  clearTimeout(timer);
}
