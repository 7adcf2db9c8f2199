import { BILLING_TIMEOUT_MS } from '../services/purchases/withTimeout';
import { billing } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { app, FINISH_CALL } from '../testing/unlockApp';
import { buy, leaveCheckout, loadPrice, restore } from './checkoutStore';
import { loadUnlock } from './unlockStore';

beforeEach(async () => {
  app.install();
  await app.launchToUnlockScreen();
});

async function expectDelivered() {
  await app.wait();
  expect(app.state().fullUnlocked).toBe(true);
  expect(disk.json('entitlement').fullUnlocked).toBe(true);
  expect(billing.transactions).toMatchObject([{ isFinished: true }]);
}

describe('the phone', () => {
  test('killed between paying and saving, it unlocks at launch', async () => {
    disk.fault = ({ type }) => (type === 'write' ? 'kill' : undefined);
    buy();
    await app.wait();
    expect(disk.values.size).toBe(0);
    expect(billing.transactions).toMatchObject([{ state: 'purchased', isFinished: false }]);

    disk.heal();
    await app.launch();
    await expectDelivered();
  });

  test('a failed save unlocks now, says so once, and is saved and finished later', async () => {
    disk.fail('write');
    await buy();
    await app.foreground();
    expect(app.state().fullUnlocked).toBe(true);
    expect(billing.count(FINISH_CALL)).toBe(0);
    expect(app.toasts).toEqual([
      'success: All topics unlocked',
      'error: Could not save the unlock yet',
    ]);

    disk.heal();
    billing.faults.getAvailableItems = 'fail';
    await app.foreground();
    await expectDelivered();
  });

  test('an owner hears nothing when only the date of the last check fails to save', async () => {
    await buy();
    disk.fail('write');
    await app.foreground();
    expect(app.toasts).toHaveLength(1);
  });

  test('an entitlement that could not be read is reported once and read again, offline too', async () => {
    await buy();
    await expectDelivered();
    billing.faults.initConnection = 'fail';
    disk.fail('read');
    app.toasts = [];
    await app.launch();
    await app.foreground();
    expect(app.state().fullUnlocked).toBe(false);
    expect(app.toasts).toEqual([
      expect.stringMatching(/^error: Could not read the saved purchase/),
    ]);

    disk.heal();
    await app.foreground();
    await expectDelivered();
  });

  test('a damaged entitlement is reported once, with the way to get it back', async () => {
    await buy();
    disk.values.set('entitlement', disk.values.get('entitlement').slice(0, -1));
    billing.faults.initConnection = 'fail';
    app.toasts = [];
    await app.launch();
    await app.foreground();
    await app.launch();
    expect(app.state().fullUnlocked).toBe(false);
    expect(app.toasts).toEqual([
      'error: The saved purchase was damaged. Use Restore purchase in Settings.',
    ]);

    billing.faults = {};
    await restore();
    await expectDelivered();
    expect(app.toasts.at(-1)).toBe('success: All topics unlocked');
  });

  test('a device that never paid hears nothing of a purchase when its reads fail', async () => {
    disk.fail('read');
    await app.launch();
    expect(app.toasts).toEqual([]);
  });

  test('a read that fails only once is not reported', async () => {
    await buy();
    await expectDelivered();
    app.toasts = [];
    billing.faults.initConnection = 'fail';
    disk.failOnce('read', 'entitlement');
    await app.launch();
    expect([app.state().fullUnlocked, app.toasts]).toEqual([true, []]);
  });

  test('a failed save is not taken as done because it reads back', async () => {
    disk.fail('write');
    await buy();
    await loadUnlock();
    await app.foreground();
    expect(billing.count(FINISH_CALL)).toBe(0);

    disk.heal();
    await app.foreground();
    await expectDelivered();
  });

  test('a failed read at launch does not stop a first purchase being saved', async () => {
    disk.fail('read');
    await app.launchToUnlockScreen();
    disk.heal();
    await buy();
    await expectDelivered();
  });
});

describe('billing', () => {
  test.each(['fail', 'hang'])('an acknowledgement that meets a %s is retried', async (fault) => {
    billing.faults[FINISH_CALL] = fault;
    buy();
    await app.wait(BILLING_TIMEOUT_MS);
    expect(app.state()).toMatchObject({ fullUnlocked: true, busy: null, notices: ['unlocked'] });
    expect(billing.transactions).toMatchObject([{ isFinished: false }]);

    billing.faults = {};
    await app.foreground();
    await expectDelivered();
  });

  test('a dropped connection is reopened by the next call', async () => {
    billing.dropConnection();
    await loadPrice();
    billing.dropConnection();
    await buy();
    await expectDelivered();
  });

  test.each([
    ['the product is unknown', { price: null }],
    ['the price fetch fails', { faults: { fetchProducts: 'fail' } }],
  ])('when %s there is no price, no sale and one message', async (_, settings) => {
    Object.assign(billing, settings);
    await app.launchToUnlockScreen();
    expect(app.state()).toMatchObject({ price: null, notices: ['unavailable'] });

    await buy();
    expect(app.state()).toMatchObject({ busy: null, notices: ['unavailable'] });
    expect(billing.count('requestPurchase')).toBe(0);
    expect(app.toasts).toEqual([]);
  });

  test('a price that never comes times out, and trying again works', async () => {
    leaveCheckout();
    billing.faults.fetchProducts = 'hang';
    loadPrice();
    await app.wait(BILLING_TIMEOUT_MS);
    expect(app.state()).toMatchObject({ price: null, notices: ['unavailable'] });

    billing.faults = {};
    await loadPrice();
    expect(app.state()).toMatchObject({ price: '£3.49', notices: [] });
  });

  test('an old price request that times out leaves a newer price alone', async () => {
    billing.faults.fetchProducts = 'hang';
    loadPrice();
    await app.wait();
    billing.faults = {};
    await loadPrice();
    await app.wait(BILLING_TIMEOUT_MS);
    expect(app.state()).toMatchObject({ price: '£3.49', notices: [] });
  });

  test.each([
    ['Buy cannot connect', buy, { initConnection: 'hang' }, ['unavailable']],
    ['Buy never answers', buy, { requestPurchase: 'hang' }, []],
    ['Restore never gets its list', restore, { getAvailableItems: 'hang' }, ['unavailable']],
  ])('the buttons come back when %s', async (_, tap, faults, notices) => {
    billing.faults = faults;
    tap();
    expect(app.state().busy).not.toBeNull();
    await app.wait(30_000);
    expect(app.state()).toMatchObject({ busy: null, notices });

    billing.faults = {};
    await buy();
    await expectDelivered();
  });
});
