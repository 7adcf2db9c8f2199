import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { attempts, practise, relaunch } from '../testing/child';
import {
  button,
  gateAnswer,
  newPhone,
  openApp,
  openUnlock,
  press,
  typeAtGate,
  wait,
} from '../testing/phone';

const isAtUnlock = () => screen.queryByText('Unlock all topics') !== null;

beforeEach(async () => {
  jest.clearAllMocks();
  newPhone();
  await relaunch();
  await practise('synonyms', 'rr');
  await openApp();
});

test.each(['topic-odd-word-out', 'unlock-banner'])(
  '%s reaches Unlock only by the gate',
  async (way) => {
    await press(way);
    const first = gateAnswer();
    await typeAtGate(first + 1);
    expect(isAtUnlock()).toBe(false);
    expect(gateAnswer()).not.toBe(first);
    await typeAtGate(` 0${gateAnswer()} `);
    expect(isAtUnlock()).toBe(true);
    expect(button('Buy')).toBeDisabled();
    expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);
  },
);

test('words are not a miss, and keep the question and what was typed', async () => {
  await press('unlock-banner');
  const answer = gateAnswer();
  for (const typed of ['', 'ninety', 'ninety']) await typeAtGate(typed);
  expect(screen.getByText('Type the answer in digits')).toBeVisible();
  expect(screen.getByTestId('gate-input')).toHaveDisplayValue('ninety');
  await typeAtGate(answer);
  expect(isAtUnlock()).toBe(true);
});

test('three misses bring a 30-second wait that closing the gate does not clear', async () => {
  await press('unlock-banner');
  await wait(5000);
  for (const typed of [1, 2, 3]) await typeAtGate(typed);
  expect(button('Wait 30 s')).toBeDisabled();
  await press('Cancel');
  await wait(29_000);
  await openUnlock();
  expect(isAtUnlock()).toBe(false);
  await wait(600);
  await typeAtGate(gateAnswer());
  expect(isAtUnlock()).toBe(true);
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
    await press('Reset progress');
    await typeAtGate(gateAnswer());
    await press('dialog-confirm');
    expect(
      screen.getByText(
        /deletes the progress in every topic, all past tests and answers, and all mock scores/,
      ),
    ).toBeVisible();
    await wait(400);
    await press(choice);
    expect(attempts()).toBe(left);
  }
});
