import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { AccessibilityInfo, Modal, Platform, TextInput } from 'react-native';
import { attempts, practise, relaunch } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import {
  button,
  gateAnswer,
  newPhone,
  openApp,
  openUnlock,
  press,
  pressAtOnce,
  setAppState,
  typeAtGate,
  wait,
} from '../testing/phone';

const isAtUnlock = () => screen.queryByText('Unlock all topics') !== null;

async function miss(times) {
  for (let count = 0; count < times; count += 1) await typeAtGate(1);
}

async function restartToGate() {
  await openApp();
  await press('unlock-banner');
}

async function passForReset() {
  await press('Reset progress');
  expect(screen.getByText(/lets a grown-up delete all progress/)).toBeVisible();
  await typeAtGate(gateAnswer());
}

beforeEach(async () => {
  jest.clearAllMocks();
  newPhone();
  await relaunch();
  await practise('synonyms', 'rr');
  await openApp();
});

test.each(['topic-odd-word-out', 'unlock-banner'])(
  '%s reaches Unlock only by the gate, which says what it opens',
  async (way) => {
    await press(way);
    expect(screen.getByText(/opens the page for buying topics/)).toBeVisible();
    const first = gateAnswer();
    await typeAtGate(first + 1);
    expect(isAtUnlock()).toBe(false);
    expect(gateAnswer()).not.toBe(first);
    await typeAtGate(` 0${gateAnswer()} `);
    expect(isAtUnlock()).toBe(true);
    const felt = [notificationAsync, performAndroidHapticsAsync].flatMap(({ mock }) => mock.calls);
    expect(felt.flat().slice(-2)).toEqual(
      Platform.select({ ios: ['error', 'success'], android: ['reject', 'confirm'] }),
    );
  },
);

test('the sum stays the same until it is answered, however the gate is closed', async () => {
  await press('unlock-banner');
  const watched = gateAnswer();
  await typeAtGate(watched);
  await press('Back');
  await press('unlock-banner');
  const asked = gateAnswer();
  expect(asked).not.toBe(watched);
  for (const close of [() => press('Cancel'), openApp, () => press('Cancel'), openApp]) {
    await close();
    await press('unlock-banner');
    expect(gateAnswer()).toBe(asked);
  }
});

test.each([
  ['Continue', () => pressAtOnce('dialog-confirm')],
  ['Enter', () => fireEvent(screen.getByTestId('gate-input'), 'submitEditing')],
])('a wrong answer and a double press of %s says "Not quite"', async (_, submit) => {
  await press('unlock-banner');
  await wait(1000);
  fireEvent.changeText(screen.getByTestId('gate-input'), '1');
  await submit();
  await wait(130);
  await submit();
  expect(screen.getByText(/^Not quite/)).toBeVisible();
  await wait(400);
  await submit();
  expect(screen.getByText('Type the answer in digits')).toBeVisible();
});

test("VoiceOver's escape gesture closes the gate", async () => {
  await press('unlock-banner');
  const listener = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.onAccessibilityEscape,
  );
  expect(listener.props.collapsable).toBe(false);
  fireEvent(screen.getByTestId('gate-question'), 'accessibilityEscape');
  expect(screen.queryByTestId('gate-question')).toBeNull();
});

test('words are not a miss, and keep the question and what was typed', async () => {
  await press('unlock-banner');
  const answer = gateAnswer();
  for (const typed of ['', 'ninety', 'ninety']) await typeAtGate(typed);
  expect(screen.getByText('Type the answer in digits')).toBeVisible();
  expect(screen.getByTestId('gate-input')).toHaveDisplayValue('ninety');
  await typeAtGate(answer);
  expect(isAtUnlock()).toBe(true);
});

test('the keyboard opens once the gate is shown, a moment later on Android, and never fills the screen', async () => {
  await press('unlock-banner');
  const { instance, props } = screen.UNSAFE_getByType(TextInput);
  expect(instance.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await wait();
  expect(instance.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  await wait(150);
  expect(instance.focus).toHaveBeenCalledTimes(1);
  expect(props.disableFullscreenUI).toBe(true);
});

test('a screen reader hears each new sum, and a repeated complaint', async () => {
  await press('unlock-banner');
  await miss(1);
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  calls.length = 0;
  await miss(1);
  const news = [
    screen.getByTestId('gate-question').props.children,
    'Not quite. Here is a new question.',
  ];
  expect(calls.map(([message]) => message)).toEqual(Platform.OS === 'ios' ? news : []);
  const liveRegions = screen.UNSAFE_getAllByProps({ 'aria-live': 'polite' });
  expect(liveRegions.some((each) => each.findAllByProps({ testID: 'gate-question' }).length)).toBe(
    true,
  );
});

describe('three misses', () => {
  beforeEach(() => press('unlock-banner'));

  test('bring a 30-second wait that closing the gate does not clear', async () => {
    await miss(3);
    expect(button('Wait 30 s')).toBeDisabled();
    await press('Cancel');
    await wait(27_000);
    await openUnlock();
    expect(isAtUnlock()).toBe(false);
    await wait(1500);
    await typeAtGate(gateAnswer());
    expect(isAtUnlock()).toBe(true);
    expect(disk.values.has('gate')).toBe(false);
  });

  test('are counted across a restart, and so is their wait', async () => {
    await miss(2);
    await restartToGate();
    await miss(1);
    await wait(10_000);
    await restartToGate();
    expect(button('Wait 20 s')).toBeDisabled();
  });

  test('cost one wait and no more when the clock is put back', async () => {
    await miss(3);
    jest.setSystemTime(Date.now() - 86_400_000);
    await restartToGate();
    expect(button('Wait 30 s')).toBeDisabled();
    await wait(30_000);
    await restartToGate();
    expect(button('Continue')).toBeEnabled();
  });

  test('still bring the wait when the disk is full', async () => {
    disk.fail('write');
    await miss(3);
    await press('Cancel');
    await press('unlock-banner');
    expect(button(/^Wait/)).toBeDisabled();
  });
});

test('a pass is never remembered', async () => {
  await openUnlock();
  await press('Back');
  await press('unlock-banner');
  expect(screen.getByTestId('gate-question')).toBeVisible();
  expect(isAtUnlock()).toBe(false);
});

test('Reset needs the gate, then a confirmation that a double tap cannot give', async () => {
  await press('Settings');
  for (const [choice, left] of [
    ['Cancel', 2],
    ['Reset', 0],
  ]) {
    await passForReset();
    await pressAtOnce('dialog-confirm');
    expect(screen.getByText(/progress in every topic, all stars, Words to learn/)).toBeVisible();
    await press(choice);
    expect(attempts()).toBe(left);
  }
});

test('a pass for Reset lapses when the app is left', async () => {
  await press('Settings');
  await passForReset();
  setAppState('background');
  setAppState('active');
  expect(screen.getByTestId('gate-input')).toHaveDisplayValue('');
  await press('dialog-confirm');
  expect(attempts()).toBe(2);
  await typeAtGate(gateAnswer());
  await press('Reset');
  expect(attempts()).toBe(0);
});
