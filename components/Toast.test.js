import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { announce } from '../stores/toastStore';
import { openDevice, PHONE, TABLET, TURNED_PHONE } from '../testing/device';
import { control } from '../testing/finger';
import { play, press, startPractice, wait } from '../testing/phone';

const show = (tone) => act(async () => announce(tone, 'Some news'));

/** Adds up a style's value over an element and everything that holds it. */
function inherited(element, name) {
  if (!element) return 0;
  const own = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[name];
  return (own || 0) + inherited(element.parent, name);
}

test.each([PHONE, TURNED_PHONE, TABLET])('at %j a toast lies below Back', async (size) => {
  await openDevice({ size });
  await press('topic-synonyms');
  await show('error');
  const back = control('Back');
  const backBottom = inherited(back, 'paddingVertical') + inherited(back, 'height');
  expect(backBottom).toBeGreaterThanOrEqual(48);
  expect(inherited(control('toast'), 'top')).toBeGreaterThanOrEqual(backBottom);
});

test.each([
  [false, -16],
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
