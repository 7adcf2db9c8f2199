import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { announce } from '../stores/toastStore';
import { openDevice } from '../testing/device';
import { control } from '../testing/finger';
import { play, press, startPractice, wait } from '../testing/phone';
import { Toast } from './Toast';

const show = (tone) => act(async () => announce(tone, 'Some news'));

const placeOfToast = () =>
  StyleSheet.flatten(screen.UNSAFE_getByType(Toast).findByType(View).props.style);

test('a toast takes room of its own, except in a test, where it lies over the header', async () => {
  await openDevice();
  await show('error');
  expect(placeOfToast().position).toBeUndefined();
  await startPractice('synonyms', 5);
  await show('error');
  expect(placeOfToast()).toMatchObject({ position: 'absolute', top: 0, pointerEvents: 'none' });
});

test('a toast waits for a dialog to close, and then has all of its time', async () => {
  await openDevice();
  await show('error');
  await press('unlock-banner');
  expect(screen.queryByTestId('toast', { includeHiddenElements: true })).toBeNull();
  await wait(10_000);
  await press('dialog-cancel');
  await wait(4000);
  expect(control('toast')).toHaveTextContent(/Some news/);
});

test.each([
  [false, 16],
  [true, 0],
])('with reduced motion %s, it slides from %i', async (reducesMotion, translateY) => {
  await openDevice({ reducesMotion });
  await show('error');
  expect(control('toast')).toHaveStyle({ transform: [{ translateY }] });
});

test('a repeated toast is spoken again on iOS, and goes by itself', async () => {
  await openDevice();
  await show('error');
  await wait(4000);
  await show('error');
  await wait(4000);
  expect(control('toast')).toHaveTextContent(/Some news/);
  await wait(1000);
  expect(screen.queryByTestId('toast')).toBeNull();
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions;
  expect(spoken).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
});

test('in a test, bad news shows at once and good news waits for the end', async () => {
  await openDevice();
  await startPractice('synonyms', 5);
  await show('error');
  expect(control('toast')).toBeVisible();
  await show('success');
  await play('rrrr');
  expect(screen.queryByTestId('toast')).toBeNull();
  await play('r');
  expect(control('toast')).toBeVisible();
});
