import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { interrupt } from '../stores/quizStore';
import { startPractice as startUnseen } from '../stores/starts';
import { topic } from '../testing/child';
import { openDevice, pressSystemBack } from '../testing/device';
import { play, press, pressAtOnce, startPractice, wait } from '../testing/phone';

const holdsAtImport = SplashScreen.preventAutoHideAsync.mock.calls.length;

/** What the native stack is told about the screen on top. */
const topScreen = () => screen.UNSAFE_root.findAllByType('RNSScreen').at(-1).props;

test('the splash is held from the start, until Home is drawn', async () => {
  const wasHomeDrawn = [];
  SplashScreen.hide.mockImplementationOnce(() => {
    wasHomeDrawn.push(screen.queryByTestId('words-card') !== null);
  });
  await openDevice();
  expect(holdsAtImport).toBe(1);
  expect(wasHomeDrawn).toEqual([true]);
});

test("iOS's swipe back is off in the quiz, and works only from the edge elsewhere", async () => {
  // Android's own Back gesture needs nothing from the stack.
  const fromTheEdge = { gestureEnabled: Platform.OS === 'ios', fullScreenSwipeEnabled: 'false' };
  await openDevice();
  await startPractice('synonyms', 5);
  expect(topScreen().gestureEnabled).toBe(false);
  await play('rrrrr');
  for (const name of ['Review all', 'Back', 'Done']) {
    await press(name);
    expect(topScreen()).toMatchObject(fromTheEdge);
  }
});

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, the slide between screens is "%s"', async (reducesMotion, slide) => {
  await openDevice({ reducesMotion });
  await press('topic-synonyms');
  expect(topScreen().stackAnimation).toBe(slide);
});

describe('going back', () => {
  const isOnHome = () => screen.queryByTestId('mock-card') !== null;

  /** The native stack reports a swipe only once the screen has slid away. */
  async function swipeBack() {
    const top = screen.UNSAFE_root.findAllByType('RNSScreen').at(-1);
    fireEvent(top, 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await wait();
  }

  beforeEach(() => openDevice());

  test('a tap counts straight after a swipe, and the screen that it opens is guarded', async () => {
    await startPractice('synonyms', 5);
    await play('rrrrr');
    await press('Review all');
    await swipeBack();
    await pressAtOnce('Done');
    await pressAtOnce('Back');
    expect(screen.getByTestId('pie')).toBeVisible();
  });

  test("a tap straight after Android's Back is ignored", async () => {
    await press('Settings');
    await pressSystemBack();
    await pressAtOnce('topic-synonyms');
    expect(isOnHome()).toBe(true);
  });

  test('closes a gate that the screen had opened', async () => {
    await press('Settings');
    await press('Reset progress');
    await swipeBack();
    expect(isOnHome()).toBe(true);
    expect(screen.queryByTestId('gate-question')).toBeNull();
  });
});

test('Resume waits for the gate to close, since iOS shows one dialog at a time', async () => {
  await openDevice();
  await press('unlock-banner');
  await act(async () => {
    await startUnseen(topic('synonyms'), 'all', 5);
    interrupt();
  });
  expect(screen.queryByText('Resume or discard', { includeHiddenElements: true })).toBeNull();
  await press('Cancel');
  expect(screen.getByText('Resume or discard')).toBeVisible();
});
