import { AppState, Platform } from 'react-native';
import { describeCheckout } from '../rules/checkout';
import { leaveCheckout, loadPrice, useCheckoutStore } from '../stores/checkoutStore';
import { useGateStore } from '../stores/gateStore';
import { useToastStore } from '../stores/toastStore';
import { loadUnlock, useUnlockStore, watchPurchases } from '../stores/unlockStore';
import { billing } from './fakeBilling';
import { disk } from './fakeDisk';

export const FINISH_CALL =
  Platform.OS === 'ios' ? 'finishTransaction' : 'acknowledgePurchaseAndroid';

const appStateListeners = new Set();

/** Runs the app's purchase code, without screens, on a fake phone with a fake clock. */
export const app = {
  /** Every toast so far, as 'tone: message'. */
  toasts: [],
  /** What a screen would show. */
  state() {
    const unlock = useUnlockStore.getState();
    const {
      fullUnlocked,
      billing: { note },
    } = unlock;
    return { fullUnlocked, note, ...describeCheckout(unlock, useCheckoutStore.getState()) };
  },

  install() {
    jest.useFakeTimers();
    AppState.addEventListener.mockImplementation((_, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    app.kill();
    disk.wipe();
    billing.install();
    app.toasts = [];
  },
  kill() {
    disk.kill();
    billing.kill();
    // Clearing Jest's timers also winds the date back. A real restart does not, so the date is restored.
    const date = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(date);
    appStateListeners.clear();
    leaveCheckout();
    useGateStore.setState(useGateStore.getInitialState());
  },
  /** Kills any earlier run, and resolves to the function that stops watching. */
  async launch() {
    app.kill();
    await loadUnlock();
    const stopWatching = watchPurchases();
    await app.wait();
    return stopWatching;
  },
  async launchToUnlockScreen() {
    await app.launch();
    await loadPrice();
  },
  setAppState: (state) => appStateListeners.forEach((listener) => listener(state)),
  async foreground() {
    ['background', 'active'].forEach(app.setAppState);
    await app.wait();
  },
  wait: (ms = 0) => jest.advanceTimersByTimeAsync(ms),
};

useToastStore.subscribe(({ toasts }, before) => {
  const added = toasts.filter((toast) => !before.toasts.includes(toast));
  app.toasts.push(...added.map(({ tone, message }) => `${tone}: ${message}`));
});
