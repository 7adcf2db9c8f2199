import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentQuestion } from '../../testing/child';
import { billing } from '../../testing/fakeBilling';
import {
  button,
  newPhone,
  openApp,
  openUnlock,
  play,
  press,
  setAppState,
  startPractice,
  wait,
} from '../../testing/phone';

const BUY = 'Buy for £3.49';
const UNAVAILABLE = 'Store unavailable, try later';
const WAITING = 'Waiting for approval';
const isIos = Platform.OS === 'ios';

const locks = () => screen.queryAllByRole('button', { name: /, locked$/ }).length;
const shows = (text) => screen.queryByText(text) !== null;

async function returnToApp() {
  setAppState('active');
  await wait();
}

beforeEach(async () => {
  newPhone();
  await openApp();
});

test("the offer is counted from the bank, at the store's price, and a double tap buys once", async () => {
  expect(locks()).toBe(6);
  expect(shows(/£/)).toBe(false);
  await openUnlock();
  expect(screen.getByText('240 more questions, every one explained')).toBeVisible();
  expect(shows(/Test store/)).toBe(false);

  billing.sheetAnswer = null;
  await press(BUY);
  await press('Buying…');
  billing.answerSheet('pay');
  await wait();
  expect(billing.count('requestPurchase')).toBe(1);
  expect(screen.getByText('All topics unlocked')).toBeVisible();
  expect(screen.getByTestId('mock-card')).toBeVisible();
  expect(screen.queryByTestId('unlock-banner')).toBeNull();
  expect(locks()).toBe(0);
});

test('each locked topic opens its worked example, and comes back to the offer', async () => {
  await openUnlock();
  expect(screen.getAllByTestId(/^example-/)).toHaveLength(6);
  await press('example-antonym-pairs');
  await press('option-0');
  expect(screen.getByTestId('explanation')).toBeVisible();
  await press('Back');
  expect(button(BUY)).toBeEnabled();
});

describe('opened offline', () => {
  beforeEach(async () => {
    billing.faults.initConnection = 'fail';
    await openUnlock();
    expect(screen.getAllByText(UNAVAILABLE)).toHaveLength(1);
    billing.faults = {};
  });

  test('Buy, once online, loads the price and goes ahead', async () => {
    await press('Buy');
    expect(billing.transactions).toMatchObject([{ state: 'purchased', isFinished: true }]);
    expect(screen.getByText('All topics unlocked')).toBeVisible();
  });

  test.each([
    ['Try again', () => press('Try again')],
    ['a return to the app', returnToApp],
  ])('%s loads the price and buys nothing', async (_, retry) => {
    await retry();
    expect(button(BUY)).toBeEnabled();
    expect([shows(UNAVAILABLE), shows('Try again')]).toEqual([false, false]);
    expect(billing.count('requestPurchase')).toBe(0);
  });
});

test('a price that never comes can be left, and times out', async () => {
  billing.faults.fetchProducts = 'hang';
  await openUnlock();
  expect(button('Getting the price…')).toBeDisabled();
  await press('Back');
  await openUnlock();
  await wait(15_000);
  expect(screen.getByText(UNAVAILABLE)).toBeVisible();
  expect(button('Try again')).toBeEnabled();
});

test('a paid family with purchases turned off is told what to change, on iOS', async () => {
  billing.own();
  billing.isRestricted = true;
  await openApp();
  await openUnlock();
  expect([shows(/allow in-app purchases/), shows(UNAVAILABLE)]).toEqual([isIos, !isIos]);
  await press('Restore purchase');
  expect([shows(/allow in-app purchases/), shows(UNAVAILABLE)]).toEqual([isIos, !isIos]);

  billing.isRestricted = false;
  await press('Restore purchase');
  expect(screen.getByText('All topics unlocked')).toBeVisible();
});

describe('a purchase that is waiting for approval', () => {
  beforeEach(async () => {
    billing.sheetAnswer = 'ask';
    await openUnlock();
    await press(BUY);
  });

  test('is still waiting after Restore, and after a cancelled Buy', async () => {
    await press('Restore purchase');
    expect([shows(WAITING), shows('No purchase found')]).toEqual([true, false]);
    billing.sheetAnswer = 'cancel';
    await press(BUY);
    expect(billing.count('requestPurchase')).toBe(2);
    expect(shows(WAITING)).toBe(true);
  });

  test('hides no failure', async () => {
    billing.faults.initConnection = 'fail';
    await press(BUY);
    expect([shows(WAITING), shows(UNAVAILABLE)]).toEqual([true, true]);
  });

  test.each([
    ['a return to the app', returnToApp],
    ['Restore', () => press('Restore purchase')],
    ['opening Unlock again', () => press('Back').then(openUnlock)],
  ])('once declined, goes with %s on Android; iOS allows for a no', async (_, look) => {
    billing.decline();
    await look();
    expect([shows(WAITING), shows(/If it was declined/)]).toEqual([isIos, isIos]);
  });

  test('closes the gate to Unlock when it is approved', async () => {
    await press('Back');
    await press('unlock-banner');
    act(() => billing.approve());
    await wait();
    expect(screen.queryByTestId('gate-question')).toBeNull();
    expect(screen.getByTestId('mock-card')).toBeVisible();
    expect(locks()).toBe(0);
  });

  test('unlocks during a quiz without disturbing it, and is announced afterwards', async () => {
    await press('Back');
    await startPractice('synonyms', 5);
    const { id } = currentQuestion();

    act(() => billing.approve());
    await wait(10_000);
    expect(screen.getByTestId(`question-${id}`)).toBeVisible();
    expect(shows('All topics unlocked')).toBe(false);
    await play('rrrrr');
    expect(screen.getByText('All topics unlocked')).toBeVisible();
  });
});

test('a refund closes an open topic and says why on iOS, the only platform to report one', async () => {
  await openUnlock();
  await press(BUY);
  await press('topic-odd-word-out');
  billing.refund();
  await returnToApp();
  expect(screen.queryAllByTestId('pie')).toHaveLength(isIos ? 0 : 1);
  expect(locks()).toBe(isIos ? 6 : 0);
  expect(shows(/refunded, so its topics are locked again/)).toBe(isIos);

  await openApp();
  await press('Settings');
  expect(shows('The purchase was refunded')).toBe(isIos);
});
