import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { quiz } from '../../testing/child';
import { openDevice, PHONE, setWindow, TURNED_PHONE } from '../../testing/device';
import { openApp, play, press, startPractice, wait } from '../../testing/phone';

const times = () => quiz().session.answers.map(({ timeMs }) => timeMs);

function send(event, appState) {
  const listening = AppState.addEventListener.mock.calls.filter(([name]) => name === event);
  act(() => listening.forEach(([, listener]) => listener(appState)));
}

// Two seconds pass here, and one more before each move that is played.
beforeEach(async () => {
  await openDevice();
  await startPractice('antonyms', 5);
  await wait(2000);
});

test.each(['background', 'inactive'])('the timer pauses while the app is %s', async (appState) => {
  send('change', appState);
  await wait(60_000);
  send('change', 'active');
  await play('rr');
  expect(times()).toEqual([3000, 1000]);
});

test("it pauses under Android's notification shade", async () => {
  send('blur');
  await wait(60_000);
  send('focus');
  await play('r');
  expect(times()).toEqual([Platform.OS === 'android' ? 3000 : 63_000]);
});

test('it pauses while the Quit dialog hides the question, even if the app comes and goes', async () => {
  await press('Quit');
  expect(screen.getByTestId(/^question-/, { includeHiddenElements: true })).not.toBeVisible();
  send('change', 'background');
  send('change', 'active');
  await wait(60_000);
  await press('Keep going');
  await play('s');
  expect(times()).toEqual([3400]);
});

test('it runs on through a turn of the phone', async () => {
  setWindow(TURNED_PHONE);
  await wait(2000);
  setWindow(PHONE);
  await play('rr');
  expect(times()).toEqual([5000, 1000]);
});

test("it ignores the device's clock, and stops at ten minutes", async () => {
  jest.setSystemTime(Date.now() - 3_600_000);
  await play('r');
  await wait(3_600_000);
  await play('r');
  expect(times()).toEqual([3000, 600_000]);
});

test("Resume keeps the earlier times and starts this question's again", async () => {
  await play('rs');
  await wait(9000);
  await openApp();
  await wait(9000);
  await press('Resume');
  await play('r');
  expect(times()).toEqual([3000, 1000, 1000]);
});
