import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import { noBilling } from '../../services/purchases/noBilling';
import * as purchaseStore from '../../services/purchases/purchaseStore';
import { useBankStore } from '../../stores/bankStore';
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
const SCROLLED_DOWN = {
  nativeEvent: {
    contentOffset: { y: 300 },
    contentSize: { height: 900 },
    layoutMeasurement: { height: 500 },
  },
};
const isIos = Platform.OS === 'ios';

const FOR_SALE = useBankStore.getState().topics.filter((topic) => !topic.freeInLite);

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

afterEach(() => act(() => useBankStore.setState(useBankStore.getInitialState())));

test('the offer is counted from the questions for sale', async () => {
  const [free] = useBankStore.getState().topics.filter((topic) => topic.freeInLite);
  const [paid] = FOR_SALE;
  const questions = [
    { level: 1, words: ['brisk', 'meek'] },
    { level: 3, words: ['meek', 'frugal'] },
    { level: 1, words: ['candid'] },
  ].map((fields, index) => ({ ...paid.questions[index], ...fields }));
  act(() => useBankStore.setState({ topics: [free, { ...paid, questions }] }));
  await openUnlock();
  expect(screen.getByText('3 more questions, every one explained')).toBeVisible();
  expect(shows(/2 warm-up and 1 stretch\.\s+They explain 4 words\..*all 2 topics/s)).toBe(true);
});

test('the offer leads to the privacy policy, and back', async () => {
  await openUnlock();
  await press('Privacy policy');
  expect(screen.getByText(/collects nothing and shares nothing/)).toBeVisible();
  await press('Back');
  expect(button(BUY)).toBeEnabled();
});

test("Android says to buy on the child's account, since only Apple shares a purchase", async () => {
  await openUnlock();
  expect(shows(/Buy on the account that your child uses/)).toBe(!isIos);
  billing.shareFromFamily();
  await press('Restore purchase');
  expect([shows('All topics unlocked'), shows('No purchase found')]).toEqual([isIos, !isIos]);
});

test('a build with no billing says why, with Buy and Restore off', async () => {
  jest.spyOn(purchaseStore, 'openPurchaseStore').mockReturnValueOnce(noBilling);
  await openApp();
  await openUnlock();
  expect(screen.getByText('Buying needs the phone app')).toBeVisible();
  expect(button('Buy')).toBeDisabled();
  expect(button('Restore purchase')).toBeDisabled();
  expect(shows(UNAVAILABLE)).toBe(false);
});

test("the price is the store's, and a double tap buys once", async () => {
  expect(locks()).toBe(FOR_SALE.length);
  expect(shows(/£/)).toBe(false);
  await openUnlock();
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
  expect(screen.getAllByTestId(/^example-/)).toHaveLength(FOR_SALE.length);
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

test.each([
  ['the price', () => press('Back').then(openUnlock)],
  ['Buy', () => press(BUY)],
  ['Restore', () => press('Restore purchase')],
])('with Screen Time turned on while the app runs, %s gives the advice, on iOS', async (_, ask) => {
  await openUnlock();
  billing.isRestricted = true;
  await ask();
  expect([shows(/allow in-app purchases/), shows(UNAVAILABLE)]).toEqual([isIos, false]);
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

  test.each([
    ['Restore', 'Restore purchase', 'ask'],
    // Google refuses a second order while the first is waiting.
    ['a second Buy', BUY, isIos ? 'ask' : 'already-owned'],
  ])('answers %s, and scrolls up to the answer', async (_, name, sheetAnswer) => {
    expect(shows('Still waiting')).toBe(false);
    const scrollers = screen.UNSAFE_getAllByType(ScrollView).slice(-2);
    for (const each of scrollers) fireEvent.scroll(each, SCROLLED_DOWN);
    const { scrollTo } = scrollers.at(-1).instance;
    scrollTo.mockClear();
    billing.sheetAnswer = sheetAnswer;
    await press(name);
    expect([shows('Still waiting'), shows(WAITING)]).toEqual([true, true]);
    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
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

test.each([
  ['a refund', billing.refund],
  ['the end of Family Sharing', billing.endFamilySharing],
])('%s closes an open topic and says why on iOS, which alone reports it', async (_, revoke) => {
  await openUnlock();
  await press(BUY);
  await press('topic-odd-word-out');
  revoke();
  await returnToApp();
  expect(screen.queryAllByTestId('pie')).toHaveLength(isIos ? 0 : 1);
  expect(locks()).toBe(isIos ? FOR_SALE.length : 0);
  expect(shows(/refunded or no longer shared, so its topics are locked again/)).toBe(isIos);

  await openApp();
  await press('Settings');
  expect(shows('Purchase refunded or no longer shared')).toBe(isIos);
});
