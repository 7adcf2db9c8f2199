import { Platform } from 'react-native';
import { PRODUCT_ID } from '../services/purchases/product';

const isIos = Platform.OS === 'ios';
export const SLOW_ANSWER_MS = 5000;

const never = () => new Promise(() => {});

let appRun = 0;
// Never reused, because expo-iap remembers the ids it has delivered for as long as it is loaded.
let lastTransactionId = 1000;
let listeners = [];
let isConnected = false;
let openSheet = null;
// Error events that reach JavaScript only after their call's own result.
let lateErrors = [];

/** Stands in for expo-iap's native module: a store account, its payment sheet and its faults. */
export const billing = {
  /** Gives the app a billing module with an empty account. Call it before `loadUnlock`. */
  install() {
    billing.kill();
    Object.assign(billing, {
      /** Null for a product that the store does not know. */
      price: '£3.49',
      /** 'pay', 'ask' (for approval), 'cancel', an error code, or null to leave the sheet open. */
      sheetAnswer: 'pay',
      /** Apple's sign-in during Restore: 'sign-in', 'cancel', or null to leave it open. */
      signInAnswer: 'sign-in',
      /** By native call: 'fail', 'hang', 'slow' (a late, stale answer), or 'empty' for a listing. */
      faults: {},
      /** Screen Time's ban on purchases. Android has none, so there it only stops a new connection. */
      isRestricted: false,
      /** As `{ id, productId, state: 'pending' | 'purchased' | 'revoked', isFinished }`. */
      transactions: [],
      /** The name of every native call so far. */
      calls: [],
      onFinish: () => {},
    });
    globalThis.expo.modules.ExpoIap = nativeBilling;
  },
  uninstall() {
    delete globalThis.expo.modules.ExpoIap;
  },
  /** The app dies: calls under way never answer and events go unheard. The account stays. */
  kill() {
    appRun += 1;
    listeners = [];
    isConnected = false;
    openSheet = null;
    lateErrors = [];
  },
  dropConnection() {
    isConnected = false;
  },
  answerSheet(answer) {
    openSheet?.(answer);
    openSheet = null;
  },
  /** Bought earlier or on another device, so no event is sent. */
  own(productId = PRODUCT_ID) {
    addTransaction('purchased', productId).isFinished = true;
  },
  approve: () => move('pending', 'purchased').forEach(billing.announce),
  decline() {
    billing.transactions = billing.transactions.filter(({ state }) => state !== 'pending');
  },
  refund: () => void move('purchased', 'revoked'),
  /** Bought by a relative. Apple's Family Sharing lists it as owned; Google never shares it. */
  shareFromFamily: () => isIos && billing.own(),
  /** Apple reports this just as it does a refund. */
  endFamilySharing: () => billing.refund(),
  announce: (transaction) => billing.emit('purchase-updated', toPurchase(transaction)),
  emit(event, payload) {
    if (!isConnected) return;
    listeners.filter((each) => each.event === event).forEach((each) => each.listener(payload));
  },
  count: (call) => billing.calls.filter((name) => name === call).length,
};

const inState = (...states) => billing.transactions.filter(({ state }) => states.includes(state));

const move = (from, state) => inState(from).map((each) => Object.assign(each, { state }));

function addTransaction(state, productId) {
  lastTransactionId += 1;
  const transaction = { id: String(lastTransactionId), productId, state, isFinished: false };
  billing.transactions.push(transaction);
  return transaction;
}

function toPurchase({ id, productId, state, isFinished }) {
  const shared = { id, productId, transactionDate: 1.8e12, quantity: 1, isAutoRenewing: false };
  const purchaseState = state === 'pending' ? 'pending' : 'purchased';
  const revocationDateIOS = state === 'revoked' ? 1.9e12 : undefined;
  const own = isIos
    ? { store: 'apple', transactionId: id, revocationDateIOS }
    : { store: 'google', purchaseToken: `token-${id}`, isAcknowledgedAndroid: isFinished };
  return { ...shared, purchaseState, ...own };
}

function failure(code, { broadcast }) {
  const details = { code, message: code, platform: Platform.OS };
  if (broadcast) billing.emit('purchase-error', details);
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(details)}`), { code });
}

// expo-iap keeps an iOS error's code only for the price and the payment sheet.
const failureWithNoCode = (message) =>
  Object.assign(new Error(`UnexpectedException: ${message}`), { code: 'ERR_UNEXPECTED' });

function refuseForScreenTime(call) {
  const code = 'iap-not-available';
  lateErrors.push({ code });
  const keepsCode = call === 'fetchProducts' || call === 'requestPurchase';
  throw keepsCode ? failure(code, { broadcast: false }) : failureWithNoCode('Not available');
}

function cancelOnAndroid() {
  lateErrors.push({ code: 'user-cancelled' });
  return [];
}

function sell(productId, answer) {
  const refuse = (code) => Promise.reject(failure(code, { broadcast: true }));
  if (answer === 'cancel') return isIos ? refuse('user-cancelled') : cancelOnAndroid();
  if (answer !== 'pay' && answer !== 'ask') return refuse(answer);
  if (inState('purchased').some((each) => each.productId === productId)) {
    return refuse('already-owned');
  }
  billing.decline();
  const transaction = addTransaction(answer === 'pay' ? 'purchased' : 'pending', productId);
  if (isIos && answer === 'ask') return refuse('deferred-payment');
  billing.announce(transaction);
  return isIos ? toPurchase(transaction) : [toPurchase(transaction)];
}

const showSheet = () => new Promise((resolve) => (openSheet = resolve));

async function requestPurchase(args) {
  const productId = isIos ? args.request.apple.sku : args.skus[0];
  return sell(productId, billing.sheetAnswer ?? (await showSheet()));
}

async function syncIOS() {
  if ((billing.signInAnswer ?? (await showSheet())) === 'sign-in') return true;
  throw failureWithNoCode('Request Canceled');
}

function listProducts(skus) {
  const product = (id, displayPrice) => ({ id, platform: Platform.OS, displayPrice });
  return skus.flatMap((id) => {
    if (id === PRODUCT_ID && billing.price) return [product(id, billing.price)];
    return isIos ? [] : [product(id, '')];
  });
}

function finish(id) {
  billing.onFinish();
  billing.transactions.find((transaction) => transaction.id === id).isFinished = true;
  return true;
}

const sharedCalls = {
  initConnection() {
    // An open connection is not checked again, so it does not notice Screen Time.
    isConnected ||= !billing.isRestricted;
    if (isConnected || isIos) return isConnected;
    throw failure('init-connection', { broadcast: false });
  },
  requestPurchase,
};
const iosCalls = {
  fetchProducts: ({ skus }) => listProducts(skus),
  getAvailableItems: () => inState('purchased').map(toPurchase),
  getAllTransactionsIOS: () => inState('purchased', 'revoked').map(toPurchase),
  syncIOS,
  finishTransaction: ({ id }) => finish(id),
};
const androidCalls = {
  fetchProducts: (type, skus) => listProducts(skus),
  getAvailableItems: () => inState('purchased', 'pending').map(toPurchase),
  acknowledgePurchaseAndroid: (token) => finish(token.replace('token-', '')),
};

function perform(name, call, args) {
  lateErrors.splice(0).forEach((error) => billing.emit('purchase-error', error));
  const fault = billing.faults[name];
  if (fault === 'hang') return never();
  if (name !== 'initConnection' && !isConnected) throw failure('not-prepared', {});
  if (name !== 'initConnection' && isIos && billing.isRestricted) refuseForScreenTime(name);
  if (fault === 'empty') return [];
  if (fault === 'slow')
    return new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS, call(...args)));
  if (fault !== 'fail') return call(...args);
  // expo-iap reports success here even when Google Play refused.
  if (name === 'acknowledgePurchaseAndroid') return { responseCode: 0 };
  throw failure('network-error', { broadcast: isIos || name === 'requestPurchase' });
}

function acrossTheBridge([name, call]) {
  async function nativeCall(...args) {
    const caller = appRun;
    const ifAlive = (step) => (caller === appRun ? step() : never());
    billing.calls.push(name);
    const answer = Promise.resolve().then(() => ifAlive(() => perform(name, call, args)));
    await answer.catch(() => {});
    return ifAlive(() => answer);
  }
  return [name, nativeCall];
}

const calls = { ...sharedCalls, ...(isIos ? iosCalls : androidCalls) };
const nativeBilling = {
  ...Object.fromEntries(Object.entries(calls).map(acrossTheBridge)),
  addListener(event, listener) {
    const entry = { event, listener };
    listeners.push(entry);
    return { remove: () => (listeners = listeners.filter((each) => each !== entry)) };
  },
};
