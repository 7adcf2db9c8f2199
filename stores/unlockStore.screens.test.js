import { screen } from '@testing-library/react-native';
import { openDevice } from '../testing/device';
import { billing } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { openApp, press, setAppState, wait } from '../testing/phone';
import { app } from '../testing/unlockApp';

const isLocked = () => screen.queryByTestId('unlock-banner') !== null;

const damage = () => disk.values.set('entitlement', '{"v":1,"fullUnl');
const makeUnreadable = () => disk.fail('read', 'entitlement');

beforeEach(async () => {
  await openDevice({ isPaid: true });
  app.toasts = [];
});

test.each([
  ['damaged', damage],
  ['unreadable', makeUnreadable],
])('when billing brings back a purchase that is %s at launch, nothing is said', async (_, harm) => {
  harm();
  await openApp();
  await wait(60_000);
  expect([isLocked(), app.toasts]).toEqual([false, []]);
});

test.each([
  ['a return to the app', () => setAppState('active')],
  ['opening a screen', () => press('mock-card').then(() => press('Back'))],
  ['a tap on a lock', () => press('unlock-banner')],
])('offline, an unreadable purchase is told, and comes back with %s', async (_, moveOn) => {
  billing.faults.initConnection = 'fail';
  makeUnreadable();
  await openApp();
  expect(isLocked()).toBe(true);
  expect(screen.getByText(/^Could not read the saved purchase/)).toBeVisible();

  disk.heal();
  await moveOn();
  await wait();
  expect([isLocked(), screen.queryByTestId('gate-question')]).toEqual([false, null]);
  expect(app.toasts).toHaveLength(1);
});
