import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { openDevice } from '../testing/device';
import { play, press, startPractice } from '../testing/phone';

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
