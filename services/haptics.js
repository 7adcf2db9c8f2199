import * as Haptics from 'expo-haptics';

// A device that cannot vibrate rejects, and there is nothing to tell the child about that.
const ignore = () => {};

export function feelTap() {
  Haptics.selectionAsync().catch(ignore);
}

export function feelResult(passed) {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(passed ? Success : Error).catch(ignore);
}
