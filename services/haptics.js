import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the other calls run the raw vibrator and ignore the touch-feedback setting.
function feel(androidEffect, playElsewhere) {
  const playing =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(androidEffect) : playElsewhere();
  // A device that lacks the effect rejects, and there is nothing to tell the child about that.
  playing.catch(() => {});
}

export function feelTap() {
  feel(Haptics.AndroidHaptics.Virtual_Key, Haptics.selectionAsync);
}

export function feelResult(passed) {
  const { Confirm, Reject } = Haptics.AndroidHaptics;
  const { Success, Error } = Haptics.NotificationFeedbackType;
  feel(passed ? Confirm : Reject, () => Haptics.notificationAsync(passed ? Success : Error));
}
