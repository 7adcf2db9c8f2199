import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { busyWith, describeCheckout } from '../rules/checkout';
import { reasonFor } from '../services/purchases/billingError';
import { PRODUCT_ID } from '../services/purchases/product';
import { checkPurchase, recordStatus, useUnlockStore } from './unlockStore';

const PATIENCE_MS = 30_000;

/** A parent's dealings with billing on the screen now open. */
export const useCheckoutStore = create(() => ({
  price: null,
  /** The latest request: `action` is 'price', 'buy' or 'restore', and `outcome` is null meanwhile. */
  request: null,
}));

const { getState, setState } = useCheckoutStore;
const billing = () => useUnlockStore.getState().billing;

/** What a screen that offers Buy or Restore shows. Leaving the screen ends the visit. */
export function useCheckout() {
  useEffect(() => {
    checkPurchase();
    return leaveCheckout;
  }, []);
  return describeCheckout(useUnlockStore(), useCheckoutStore());
}

/** Loads the price, and again on each return to the app while it is missing. Returns a stop. */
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
    // Before the payment sheet opens, the parent may have left and handed the phone back.
    const isWanted = () => isLatest() && !useUnlockStore.getState().fullUnlocked;
    const outcome = await billing().buy(PRODUCT_ID, isWanted);
    await recordStatus(outcome);
    return outcome;
  });
}

export function restore() {
  return askBilling('restore', async () => {
    const isListed = (await billing().restore()).includes(PRODUCT_ID);
    if (isListed) await recordStatus('purchased');
    // A list of what is owned leaves out a refund, and a payment that is waiting or was declined.
    const isOwned = isListed || (await checkPurchase()) === 'purchased';
    return isOwned ? 'purchased' : 'nothing-found';
  });
}

async function fetchPrice() {
  setState({ price: await billing().getPrice(PRODUCT_ID) });
}

// Silence may be a lost call or a parent finding their card. So the buttons come back after a
// while, and an answer still counts however late it is.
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
