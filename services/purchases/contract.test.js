import { billing } from '../../testing/fakeBilling';
import { openAppStore } from './appStore';
import { PRODUCT_ID } from './product';
import { createTestStore } from './testStore';

function standIn() {
  const store = createTestStore();
  const set = (outcomes) => () => Object.assign(store.outcomes, outcomes);
  return {
    store,
    price: '£2.99',
    willCancel: set({ buy: 'cancelled' }),
    willAskForApproval: set({ buy: 'pending' }),
    boughtElsewhere: set({ restore: 'owned' }),
    goDown: set({ getPrice: 'error', buy: 'error', restore: 'error', checkOwnership: 'error' }),
    approve: store.approve,
  };
}

function realAdapter() {
  billing.install();
  const set = (settings) => () => Object.assign(billing, settings);
  return {
    store: openAppStore(),
    price: billing.price,
    willCancel: set({ sheetAnswer: 'cancel' }),
    willAskForApproval: set({ sheetAnswer: 'ask' }),
    boughtElsewhere: billing.own,
    goDown: set({ faults: { initConnection: 'fail' } }),
    approve: billing.approve,
  };
}

describe.each([
  ['the stand-in', standIn],
  ['the real adapter', realAdapter],
])('%s', (_, setUp) => {
  let world, store;
  beforeEach(() => {
    world = setUp();
    store = world.store;
  });

  test('gives the price', async () => {
    expect(await store.getPrice(PRODUCT_ID)).toBe(world.price);
  });

  test('starts with nothing owned', async () => {
    expect(await store.checkOwnership(PRODUCT_ID)).toBe('none');
    expect(await store.restore()).toEqual([]);
  });

  test('a purchase is owned, before and after it is finished', async () => {
    expect(await store.buy(PRODUCT_ID)).toBe('purchased');
    expect(await store.checkOwnership(PRODUCT_ID)).toBe('purchased');
    await store.finish(PRODUCT_ID);
    await store.finish(PRODUCT_ID);
    expect(await store.restore()).toEqual([PRODUCT_ID]);
    expect(await store.checkOwnership('another_product')).toBe('none');
  });

  test('buying what is owned counts as purchased', async () => {
    await store.buy(PRODUCT_ID);
    expect(await store.buy(PRODUCT_ID)).toBe('purchased');
  });

  test('cancelling changes nothing', async () => {
    world.willCancel();
    expect(await store.buy(PRODUCT_ID)).toBe('cancelled');
    expect(await store.checkOwnership(PRODUCT_ID)).toBe('none');
  });

  test('a pending purchase is not owned until an update reports it', async () => {
    world.willAskForApproval();
    expect(await store.buy(PRODUCT_ID)).toBe('pending');
    expect(await store.checkOwnership(PRODUCT_ID)).not.toBe('purchased');
    expect(await store.restore()).toEqual([]);

    const listener = jest.fn();
    store.subscribe(PRODUCT_ID, listener);
    world.approve();
    expect(listener.mock.calls).toEqual([['purchased']]);
    expect(await store.checkOwnership(PRODUCT_ID)).toBe('purchased');
  });

  test('updates reach neither a stopped listener nor one for another product', async () => {
    world.willAskForApproval();
    await store.buy(PRODUCT_ID);
    const listener = jest.fn();
    store.subscribe('another_product', listener);
    store.subscribe(PRODUCT_ID, listener)();
    world.approve();
    expect(listener).not.toHaveBeenCalled();
  });

  test('restores a purchase made elsewhere', async () => {
    world.boughtElsewhere();
    expect(await store.restore()).toEqual([PRODUCT_ID]);
  });

  test.each(['getPrice', 'buy', 'restore', 'checkOwnership'])(
    '%s rejects when the store is down',
    async (call) => {
      world.goDown();
      await expect(store[call](PRODUCT_ID)).rejects.toThrow();
    },
  );
});
