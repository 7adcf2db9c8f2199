import { act, screen } from '@testing-library/react-native';
import { noteViewChange } from '../components/tapGuard';
import * as liveTab from '../services/liveTab';
import * as purchaseStore from '../services/purchases/purchaseStore';
import { attempts, play as playUnseen, practise, relaunch, takeMock } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { formatOneHistory } from '../testing/formatOne';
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

const HUB_LOST = 'Your mock scores could not be read';
const NO_MOCKS = 'No mock tests yet';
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

test('a long upgrade says that it is working, and never shows the error page', async () => {
  const old = formatOneHistory(100);
  disk.values = old.values;
  disk.delayMs = 200;
  await openApp();
  await wait(2000);
  for (let second = 2; second < 9; second += 1) {
    expect(screen.getByText('Opening your saved work')).toBeVisible();
    await wait(1000);
  }
  await wait(10_000);
  expect(screen.getByText(`Last score ${old.scores.at(-1)}/50`)).toBeVisible();
});

test('a write that never answers puts "not saved" on Results', async () => {
  await openApp();
  await startPractice('synonyms', 5);
  await play('rrrr');
  disk.fault = ({ type }) => (type === 'write' ? 'hang' : undefined);
  await play('r');
  await wait(5000);
  expect(screen.getByTestId('not-saved')).toBeVisible();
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
  disk.fail('read', 'progress');
  await openApp();
  disk.heal();
  expect(screen.getByTestId('mock-card')).toHaveTextContent(/could not be read/);
  expect(screen.getByTestId('topic-synonyms')).toHaveTextContent(/0\/\d+ correct/);
  await changeAppState('background');
  await changeAppState('active');
  expect(screen.getByTestId('mock-card')).toHaveTextContent(/Last score 50\/50/);
  expect(screen.getByTestId('topic-synonyms')).toHaveTextContent(/1[67]\/\d+ correct/);
});

test('once reads work, opening the hub catches Home up and offers the saved test', async () => {
  await takeMock(50);
  await startMock();
  await playUnseen('r');
  disk.fail('list');
  await openApp();
  disk.heal();
  await press('mock-card');
  await press('Discard');
  expect(screen.getByTestId('mock-row-1')).toHaveTextContent(/50\/50/);
  await press('Back');
  expect(screen.getByTestId('mock-card')).toHaveTextContent(/Last score 50\/50/);
  expect(screen.getByTestId('topic-synonyms')).toHaveTextContent(/1[67]\/\d+ correct/);
});

test('a hub that could not read the scores catches up on returning to the app', async () => {
  await takeMock(50);
  await openApp();
  disk.failOnce('read', 'mocks');
  await press('mock-card');
  expect(screen.getByText(HUB_LOST)).toBeVisible();
  await changeAppState('active');
  expect(screen.getByTestId('mock-bar-1')).toBeVisible();
});

test.each([
  ['answers mocks', 'a mock', 'Last score 50/50', HUB_LOST],
  ['answers progress', 'a mock', 'Last score 50/50', 'Mock 1'],
  ['answers progress mocks sessions', 'a mock', 'Scores could not be read', HUB_LOST],
  ['answers', 'no mock', NO_MOCKS, NO_MOCKS],
  ['answers mocks', 'no mock', NO_MOCKS, NO_MOCKS],
  ['answers progress', 'no mock', NO_MOCKS, NO_MOCKS],
])(
  'with damage to %s, after %s, Home says "%s" and the hub "%s"',
  async (keys, past, home, hub) => {
    await (past === 'a mock' ? takeMock(50) : practise('synonyms', 'r'));
    for (const key of keys.split(' ')) disk.values.set(key, '{"v":2,');
    for (const isFirstLaunch of [true, false]) {
      await openApp();
      expect(screen.queryAllByText(/past answers/)).toHaveLength(isFirstLaunch ? 1 : 0);
      expect(screen.getByTestId('mock-card')).toHaveTextContent(home, { exact: false });
      await press('mock-card');
      expect(screen.getByText(hub)).toBeVisible();
    }
  },
);

test('each thing that is found damaged at launch has its turn on the screen', async () => {
  await takeMock(50);
  for (const key of ['answers', 'activeSession', 'entitlement']) disk.values.set(key, '{"v":');
  await openApp();
  act(() => announce('error', 'Later news'));
  for (const words of [/past answers/, /test you had started/, /saved purchase/, /Later news/]) {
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
