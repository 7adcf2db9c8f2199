import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { feelResult, feelTap } from './haptics';

test("Android uses the system's touch feedback and never the raw vibrator", () => {
  feelTap();
  feelResult(true);
  feelResult(false);
  const calls = [performAndroidHapticsAsync, selectionAsync, notificationAsync].map(
    ({ mock }) => mock.calls,
  );
  expect(calls).toEqual(
    Platform.select({
      android: [[['virtual-key'], ['confirm'], ['reject']], [], []],
      ios: [[], [[]], [['success'], ['error']]],
    }),
  );
});
