import { act } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions, useColorScheme } from 'react-native';
import { relaunch } from './child';
import { billing } from './fakeBilling';
import { newPhone, openApp, wait } from './phone';
import { app } from './unlockApp';

export const PHONE = { width: 390, height: 844 };
export const TURNED_PHONE = { width: 844, height: 390 };
export const TABLET = { width: 820, height: 1180 };

const backListeners = new Set();

export function setWindow(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

export async function pressSystemBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await wait();
}

/** Opens the app on a new device. `past` is what the child did earlier, through the stores. */
export async function openDevice({
  past,
  isPaid = false,
  size = PHONE,
  scheme = 'light',
  reducesMotion = false,
} = {}) {
  jest.clearAllMocks();
  newPhone();
  setWindow(size);
  useColorScheme.mockReturnValue(scheme);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reducesMotion);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  if (isPaid) {
    billing.own();
    await app.launch();
  }
  if (past) {
    await relaunch();
    await past();
  }
  await openApp();
}
