import { STORE_TIMEOUT_MS } from '../services/purchases/withTimeout';
import { billing } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { app, FINISH_CALL } from '../testing/unlockApp';
import { buy, loadPrice, restore } from './unlockStore';

beforeEach(async () => {
  app.install();
  await app.launchToUnlockScreen();
});

function expectDelivered() {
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
    expectDelivered();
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
    expectDelivered();
  });

  test('an owner hears nothing when only the date of the last check fails to save', async () => {
    await buy();
    disk.fail('write');
    await app.foreground();
    expect(app.toasts).toHaveLength(1);
  });

  test('an entitlement that could not be read is read again, offline too', async () => {
    await buy();
    billing.faults.initConnection = 'fail';
    disk.fail('read');
    await app.launch();
    expect(app.state().fullUnlocked).toBe(false);

    disk.heal();
    await app.foreground();
    expectDelivered();
  });

  test('a failed read at launch does not stop a first purchase being saved', async () => {
    disk.fail('read');
    await app.launchToUnlockScreen();
    disk.heal();
    await buy();
    expectDelivered();
  });
});

describe('the store', () => {
  test.each(['fail', 'hang'])('an acknowledgement that meets a %s is retried', async (fault) => {
    billing.faults[FINISH_CALL] = fault;
    buy();
    await app.wait(STORE_TIMEOUT_MS);
    expect(app.state()).toMatchObject({ fullUnlocked: true, busy: null, notice: null });
    expect(billing.transactions).toMatchObject([{ isFinished: false }]);

    billing.faults = {};
    await app.foreground();
    expectDelivered();
  });

  test('a dropped connection is reopened by the next call', async () => {
    billing.dropConnection();
    await loadPrice();
    billing.dropConnection();
    await buy();
    expectDelivered();
  });

  test.each([
    ['purchases are restricted', { isRestricted: true }],
    ['the product is unknown', { price: null }],
    ['the price fetch fails', { faults: { fetchProducts: 'fail' } }],
  ])('when %s there is no price, no sale and one message', async (_, settings) => {
    Object.assign(billing, settings);
    await app.launchToUnlockScreen();
    expect(app.state()).toMatchObject({ price: null, priceStatus: 'unavailable', notice: null });

    await buy();
    expect(app.state()).toMatchObject({ busy: null, notice: 'unavailable' });
    expect(billing.count('requestPurchase')).toBe(0);
    expect(app.toasts).toEqual([]);
  });

  test('a price that never comes times out, and trying again works', async () => {
    billing.faults.fetchProducts = 'hang';
    loadPrice();
    await app.wait(STORE_TIMEOUT_MS);
    await buy();
    expect(app.state()).toMatchObject({ priceStatus: 'unavailable', notice: 'unavailable' });

    billing.faults = {};
    await loadPrice();
    expect(app.state()).toMatchObject({ priceStatus: 'ready', notice: null });
  });

  test('an old price request that times out leaves a newer price alone', async () => {
    billing.faults.fetchProducts = 'hang';
    loadPrice();
    await app.wait();
    billing.faults = {};
    await loadPrice();
    await app.wait(STORE_TIMEOUT_MS);
    expect(app.state().priceStatus).toBe('ready');
  });

  test.each([
    ['Buy cannot connect', buy, { initConnection: 'hang' }, 'unavailable'],
    ['Buy never answers', buy, { requestPurchase: 'hang' }, null],
    ['Restore never gets its list', restore, { getAvailableItems: 'hang' }, 'unavailable'],
  ])('the buttons come back when %s', async (_, tap, faults, notice) => {
    billing.faults = faults;
    tap();
    expect(app.state().busy).not.toBeNull();
    await app.wait(30_000);
    expect(app.state()).toMatchObject({ busy: null, notice });

    billing.faults = {};
    await buy();
    expectDelivered();
  });
});
