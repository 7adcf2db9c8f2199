import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { currentQuestion, indexFor, pie, quiz } from '../../testing/child';
import {
  button,
  newPhone,
  openApp,
  play,
  press,
  setAppState,
  startPractice,
  wait,
} from '../../testing/phone';

const times = () => quiz().session.answers.map(({ timeMs }) => timeMs);
const option = (index) => screen.getByTestId(`option-${index}`);

// The responder events that a finger makes, so that React Native's own press logic runs.
const touch = { persist() {}, nativeEvent: { touches: [] }, currentTarget: { measure() {} } };
const fingerDown = (target) => act(() => void target.props.onResponderGrant(touch));
const fingerUp = (target) => act(() => void target.props.onResponderRelease(touch));
function tap(target) {
  fingerDown(target);
  fingerUp(target);
}

let backListeners;

beforeEach(async () => {
  jest.clearAllMocks();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove() {} };
  });
  newPhone();
  await openApp();
  await startPractice('antonyms', 5);
});

test('a question shows its place, instructions, prompt and options in their stored order', () => {
  const { prompt, options } = currentQuestion();
  expect(screen.getByText('Question 1 of 5')).toBeVisible();
  expect(screen.getByText('OPPOSITE')).toHaveStyle({ fontWeight: '900' });
  expect(screen.getByRole('heading', { name: prompt })).toBeVisible();
  options.forEach((words, index) => expect(option(index)).toHaveTextContent(words));
  expect(useKeepAwake).toHaveBeenCalled();
});

test('nothing gives the answer away', async () => {
  const looks = [0, 1, 2, 3, 4].map((index) => {
    const { style, accessibilityLabel, accessibilityState, accessibilityHint } =
      option(index).props;
    return JSON.stringify([style, accessibilityLabel, accessibilityState, accessibilityHint]);
  });
  expect(new Set(looks).size).toBe(1);
  await play('rw');
  const { calls } = (Platform.OS === 'ios' ? selectionAsync : performAndroidHapticsAsync).mock;
  expect(calls).toEqual([calls[0], calls[0]]);
  expect(notificationAsync).not.toHaveBeenCalled();
  expect(screen.queryByText(/correct/i)).toBeNull();
});

test('iOS is told of each new question; Android has a live region', async () => {
  await play('r');
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  const words = expect.stringMatching(`^Question 2 of 5. .* ${currentQuestion().prompt}$`);
  expect(screen.UNSAFE_getAllByProps({ 'aria-live': 'polite', collapsable: false })).not.toEqual(
    [],
  );
  expect(spoken.slice(1)).toEqual(Platform.OS === 'ios' ? [words] : []);
});

describe('one tap, one answer', () => {
  test('a press counts from 400 ms, and ignored presses do not extend that', async () => {
    tap(button('Skip'));
    await wait(399);
    tap(option(0));
    expect(times()).toEqual([]);
    await wait(1);
    tap(option(0));
    expect(times()).toEqual([400]);
  });

  test('a double tap answers once', async () => {
    await wait(500);
    tap(option(1));
    await wait(120);
    tap(option(1));
    expect(times()).toEqual([500]);
  });

  test('a finger held from too early, or from the question before, answers nothing', async () => {
    fingerDown(option(2));
    await wait(450);
    fingerUp(option(2));
    fingerDown(option(3));
    await press('option-0');
    await wait(2000);
    fingerUp(option(3));
    expect(times()).toEqual([450]);
  });

  test("a screen reader's press is timed when it arrives, even after an ignored touch", async () => {
    tap(option(0));
    await press('option-0');
    expect(times()).toEqual([]);
    await wait(900);
    await press('option-0');
    expect(times()).toEqual([900]);
  });

  test('closing the Quit dialog does not fall through to an option', async () => {
    await wait(1000);
    await press('Quit');
    await press('Keep going');
    tap(option(0));
    expect(times()).toEqual([]);
  });

  test('the last answer does not fall through to Results', async () => {
    await play('rrrrs');
    for (const control of ['Done', 'Review all', 'Review mistakes', 'result-1'])
      await press(control);
    expect(screen.getByTestId('score')).toBeVisible();
  });
});

describe('the timer', () => {
  test.each(['background', 'inactive'])('pauses while the app is %s', async (state) => {
    await wait(2000);
    setAppState(state);
    await wait(60_000);
    setAppState('active');
    await play('r');
    expect(times()).toEqual([3000]);
  });

  test('pauses while the Quit dialog hides the question', async () => {
    await wait(2000);
    await press('Quit');
    expect(screen.getByTestId(/^question-/, { includeHiddenElements: true })).not.toBeVisible();
    setAppState('active');
    await wait(60_000);
    await press('Keep going');
    await play('s');
    expect(times()).toEqual([3000]);
  });

  test("ignores the device's clock, and stops at ten minutes", async () => {
    jest.setSystemTime(Date.now() - 3_600_000);
    await play('r');
    await wait(3_600_000);
    await play('r');
    expect(times()).toEqual([1000, 600_000]);
  });
});

test.each([
  ['the Quit icon', () => fireEvent.press(button('Quit'))],
  ["the system's Back", () => act(() => void backListeners.at(-1)())],
])('%s asks first, then returns to the topic with no progress', async (_, leave) => {
  await play('rr');
  leave();
  expect(screen.getByText('Quit this test?')).toBeVisible();
  await press('dialog-confirm');
  expect(button('Start')).toBeVisible();
  expect(pie('antonyms').correct).toBe(0);
  await openApp();
  expect(screen.queryByText('Resume or discard')).toBeNull();
});

test('Done and Back from Results lead to the topic, never into the quiz', async () => {
  await play('rrrrr');
  act(() => void backListeners.at(-1)());
  expect(button('Correct, 5, 12.5%')).toBeVisible();
  expect(screen.queryByText('Skip', { includeHiddenElements: true })).toBeNull();
});

test("Resume keeps earlier times, restarts this question's, and ends at the topic", async () => {
  await play('rs');
  const { id } = currentQuestion();
  await wait(9000);
  await openApp();
  await wait(9000);
  await press('Resume');
  expect(screen.getByTestId(`question-${id}`)).toBeVisible();
  await wait(500);
  await press(`option-${indexFor('r')}`);
  expect(times()).toEqual([1000, 1000, 500]);
  await play('rr');
  await wait(400);
  await press('Done');
  expect(button('Correct, 4, 10%')).toBeVisible();
});

test('Discard is the same as Quit', async () => {
  await play('rr');
  await openApp();
  await press('Discard');
  await openApp();
  expect(screen.queryByText('Resume or discard')).toBeNull();
  expect(button('Antonyms, 0/40 correct')).toBeVisible();
});
