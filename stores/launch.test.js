import { act, screen } from '@testing-library/react-native';
import { noteViewChange } from '../components/tapGuard';
import * as liveTab from '../services/liveTab';
import * as purchaseStore from '../services/purchases/purchaseStore';
import { attempts, play as playUnseen, relaunch, takeMock } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import {
  button,
  newPhone,
  openApp,
  play,
  press,
  setAppState,
  startPractice,
  wait,
} from '../testing/phone';
import { startMock } from './starts';
import { announce } from './toastStore';
import * as unlockStore from './unlockStore';

const ERROR_PAGE = 'That was our mistake, not yours.';

async function changeAppState(state) {
  await setAppState(state);
  await wait();
}

beforeEach(async () => {
  newPhone();
  // The tap guard still holds a time from the last test's clock.
  noteViewChange();
  await relaunch();
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['openPurchaseStore', 'Try again', purchaseStore],
  ['claimTab', 'Try again', liveTab],
  ['watchPurchases', 'Go Home', unlockStore],
])('a throw from %s shows the error page, and %s opens the app', async (call, wayOn, module) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(module, call).mockImplementationOnce(() => {
    throw new Error('A native module failed');
  });
  await openApp();
  expect(screen.getByText(ERROR_PAGE)).toBeVisible();
  await press(wayOn);
  expect(screen.getByTestId('mock-card')).toBeVisible();
});

test('storage that never answers shows the error page, until a try works', async () => {
  await takeMock(33);
  disk.fault = () => 'hang';
  await openApp();
  await wait(6000);
  await press('Try again');
  expect(button('Trying again…')).toBeDisabled();
  await wait(6000);
  disk.heal();
  await press('Try again');
  expect(screen.getByText('Last score 33/50')).toBeVisible();
});

test('Results and Home say that a test is not saved, until leaving the app saves it', async () => {
  await openApp();
  disk.capacity = 0;
  await startPractice('synonyms', 5);
  await play('rrrrr');
  expect(screen.getByTestId('not-saved')).toHaveTextContent(/may need more free space/);
  await press('Done');
  await press('Back');
  expect(screen.getByTestId('not-saved')).toBeVisible();

  disk.capacity = Infinity;
  await changeAppState('background');
  expect(screen.queryByTestId('not-saved')).toBeNull();
  await openApp();
  expect(attempts()).toBe(5);
});

test('progress that could not be read says so, and is back on returning to the app', async () => {
  await takeMock(50);
  disk.failOnce('read', 'progress');
  await openApp();
  expect(screen.getByTestId('mock-card')).toHaveTextContent(/could not be read/);
  expect(screen.getByTestId('topic-synonyms')).toHaveTextContent(/\D0\/\d+ correct/);
  await changeAppState('background');
  await changeAppState('active');
  expect(screen.getByTestId('mock-card')).toHaveTextContent(/Last score 50\/50/);
  expect(screen.getByTestId('topic-synonyms')).toHaveTextContent(/1[67]\/\d+ correct/);
});

test('a history that is wholly damaged is not called empty', async () => {
  await takeMock(50);
  for (const key of disk.values.keys()) disk.values.set(key, '{"v":2,');
  await openApp();
  expect(screen.getByTestId('mock-card')).toHaveTextContent(/could not be read/);
  await press('mock-card');
  expect(screen.getByText('Your mock scores could not be read')).toBeVisible();
});

test('each thing that is found damaged at launch has its turn on the screen', async () => {
  await takeMock(50);
  for (const key of ['answers', 'activeSession', 'entitlement']) disk.values.set(key, '{"v":');
  await openApp();
  act(() => announce('error', 'Later news'));
  for (const words of [/saved purchase/, /past answers/, /test you had started/, /Later news/]) {
    expect(screen.getByTestId('toast')).toHaveTextContent(words);
    await wait(4500);
  }
  expect(screen.queryByTestId('toast')).toBeNull();
});

describe('a saved mock that could not be read at launch', () => {
  beforeEach(async () => {
    await startMock();
    await playUnseen('r'.repeat(30));
    disk.failOnce('read', 'activeSession');
    await openApp();
    expect(screen.queryByText('Resume or discard')).toBeNull();
  });

  test.each([
    ['at the next Start', () => startPractice('synonyms', 5)],
    ['on returning to the app', () => changeAppState('active')],
  ])('is offered %s, and Quit then leads to the hub', async (_, cause) => {
    await cause();
    await press('Resume');
    expect(screen.getByText('Question 31 of 50')).toBeVisible();
    await press('Quit');
    await press('dialog-confirm');
    expect(button('Start Mock')).toBeVisible();
  });
});

test('a tab that another has taken over from writes nothing, and can reload', async () => {
  const claimTab = jest.spyOn(liveTab, 'claimTab');
  const reloadTab = jest.spyOn(liveTab, 'reloadTab');
  await openApp();
  await startPractice('synonyms', 5);
  disk.fail('write');
  await play('r');
  disk.heal();
  disk.log = [];

  const [onLost] = claimTab.mock.lastCall;
  await act(onLost);
  await changeAppState('background');
  expect(screen.getByText('Open in another tab')).toBeVisible();
  await press('Use this tab');
  expect([disk.log, reloadTab.mock.calls.length]).toEqual([[], 1]);
});

test('good news that was showing when a test began does not come back on Results', async () => {
  await openApp();
  act(() => announce('success', 'Progress reset'));
  await startPractice('synonyms', 5);
  await play('rrrrr');
  expect(button('Done')).toBeVisible();
  expect(screen.queryByTestId('toast')).toBeNull();
});
