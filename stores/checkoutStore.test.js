import { PRODUCT_ID } from '../services/purchases/product';
import { billing, SLOW_ANSWER_MS } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { app, FINISH_CALL } from '../testing/unlockApp';
import { buy, leaveCheckout, loadPrice, restore } from './checkoutStore';

const UNLOCKED = 'success: All topics unlocked';
const lockedQuietly = { fullUnlocked: false, busy: null, notices: [] };

beforeEach(async () => {
  app.install();
  await app.launchToUnlockScreen();
});

async function openPaymentSheet() {
  billing.sheetAnswer = null;
  buy();
  await app.wait();
}

test('a purchase unlocks, and is on the disk before it is finished', async () => {
  jest.setSystemTime(new Date('2027-01-06T10:00:00Z'));
  const savedWhenFinished = [];
  billing.onFinish = () => savedWhenFinished.push(disk.json('entitlement'));
  expect(app.state().price).toBe('£3.49');

  await buy();
  await app.wait();
  expect(app.state()).toMatchObject({ fullUnlocked: true, busy: null, notices: ['unlocked'] });
  expect(savedWhenFinished[0]).toMatchObject({
    fullUnlocked: true,
    productId: PRODUCT_ID,
    purchasedAt: '2027-01-06T10:00:00.000Z',
    lastVerifiedAt: '2027-01-06T10:00:00.000Z',
    grantedBy: 'app-store',
  });
  expect(billing.transactions).toMatchObject([{ isFinished: true }]);
});

test('success that arrives twice gives one toast', async () => {
  await buy();
  billing.announce(billing.transactions[0]);
  await app.foreground();
  expect(app.toasts).toEqual([UNLOCKED]);
});

test('double-tapping Buy buys once', async () => {
  await Promise.all([buy(), buy()]);
  await buy();
  expect(billing.count('requestPurchase')).toBe(1);
});

// Android's payment sheet ends with an empty result, but expo-iap may turn that into a rejection.
test.each(['cancel', 'user-cancelled'])('"%s" changes nothing and says nothing', async (answer) => {
  billing.sheetAnswer = answer;
  await buy();
  expect(app.state()).toMatchObject(lockedQuietly);
  expect(app.toasts).toEqual([]);
  expect(disk.values.size).toBe(0);
});

test('a cancellation that comes only as an event ends the purchase', async () => {
  await openPaymentSheet();
  billing.emit('purchase-error', { code: 'user-cancelled' });
  await app.wait();
  expect(app.state()).toMatchObject(lockedQuietly);
});

test('a pending purchase that comes only as an event frees the buttons', async () => {
  await openPaymentSheet();
  billing.announce({ id: 'waiting', productId: PRODUCT_ID, state: 'pending' });
  await app.wait();
  expect(app.state()).toMatchObject({ ...lockedQuietly, notices: ['pending'] });
});

test.each(['already-owned', 'duplicate-purchase', 'network-error'])(
  'an owner whose Buy ends in %s is unlocked',
  async (code) => {
    billing.own();
    billing.sheetAnswer = code;
    await buy();
    expect(app.state().fullUnlocked).toBe(true);
    expect(app.toasts).toEqual([UNLOCKED]);
  },
);

test.each([
  ['a failure', { faults: { requestPurchase: 'fail' } }],
  ['an empty result', { faults: { requestPurchase: 'empty' } }],
  ['a false "already owned"', { sheetAnswer: 'already-owned' }],
])('%s says that the store is unavailable', async (_, settings) => {
  Object.assign(billing, settings);
  await buy();
  expect(app.state()).toMatchObject({ ...lockedQuietly, notices: ['unavailable'] });
  leaveCheckout();
  expect(app.state().notices).toEqual([]);
});

test("another call's broadcast error does not end a purchase under way", async () => {
  await openPaymentSheet();
  billing.emit('purchase-error', { code: 'network-error' });
  await loadPrice();
  expect(app.state()).toMatchObject({ busy: 'buy', notices: [] });
});

test('the payment sheet does not open once the parent has left the screen', async () => {
  leaveCheckout();
  const buyingWithNoPrice = buy();
  leaveCheckout();
  await buyingWithNoPrice;
  expect(billing.count('requestPurchase')).toBe(0);
});

test('the payment sheet does not open if the parent leaves while billing connects', async () => {
  billing.faults.initConnection = 'slow';
  buy();
  await app.wait();
  leaveCheckout();
  await app.wait(SLOW_ANSWER_MS);
  expect(billing.count('requestPurchase')).toBe(0);
});

test('a purchase that only the check after Restore finds is called restored', async () => {
  billing.faults.getAvailableItems = 'slow';
  billing.faults.getAllTransactionsIOS = 'empty';
  restore();
  await app.wait();
  billing.own();
  await app.wait(2 * SLOW_ANSWER_MS);
  expect(app.state()).toMatchObject({ fullUnlocked: true, notices: ['restored'] });
});

test('a payment counts though the parent has left the screen', async () => {
  await openPaymentSheet();
  leaveCheckout();
  billing.answerSheet('pay');
  await app.wait();
  expect(app.state().fullUnlocked).toBe(true);
});

test('the toast comes even when the foreground check sees the purchase first', async () => {
  await openPaymentSheet();
  billing.own();
  await app.foreground();
  billing.answerSheet('network-error');
  await app.wait();
  expect(app.state()).toMatchObject({ fullUnlocked: true, busy: null, notices: ['unlocked'] });
  expect(app.toasts).toEqual([UNLOCKED]);
});

test('a parent who is slow in the payment sheet is never told that it failed', async () => {
  await openPaymentSheet();
  await app.wait(10 * 60_000);
  expect(app.state()).toMatchObject(lockedQuietly);
  billing.answerSheet('pay');
  await app.wait();
  expect(app.toasts).toEqual([UNLOCKED]);
});

describe('a purchase that needs approval', () => {
  beforeEach(async () => {
    billing.sheetAnswer = 'ask';
    await buy();
  });

  test('stays locked and unfinished, though it comes through the success listener', async () => {
    billing.announce(billing.transactions[0]);
    await app.foreground();
    leaveCheckout();
    expect(app.state()).toMatchObject({ ...lockedQuietly, notices: ['pending'] });
    expect(billing.count(FINISH_CALL)).toBe(0);
    expect(app.toasts).toEqual([]);
  });

  test.each([
    ['an event', () => {}],
    ['the next foreground', billing.dropConnection],
  ])('unlocks with one toast when %s brings the approval', async (_, beforeApproval) => {
    beforeApproval();
    billing.approve();
    await app.foreground();
    expect(app.state()).toMatchObject({ fullUnlocked: true, notices: ['unlocked'] });
    expect(app.toasts).toEqual([UNLOCKED]);
  });

  test('can be bought again after it is declined with no event', async () => {
    billing.decline();
    billing.sheetAnswer = 'pay';
    await buy();
    expect(app.state()).toMatchObject({ fullUnlocked: true, notices: ['unlocked'] });
  });

  test('unlocks and is acknowledged when approved while the app is closed', async () => {
    app.kill();
    billing.approve();
    await app.launch();
    expect(app.state().fullUnlocked).toBe(true);
    expect(billing.transactions).toMatchObject([{ isFinished: true }]);
    expect(app.toasts).toEqual([UNLOCKED]);
  });
});
