import { billing as fake } from '../../testing/fakeBilling';
import { openPhoneBilling } from './phoneBilling';
import { PRODUCT_ID } from './product';
import { createTestBilling } from './testBilling';

function standIn() {
  const billing = createTestBilling();
  const set = (outcomes) => () => Object.assign(billing.outcomes, outcomes);
  return {
    billing,
    price: '£2.99',
    willCancel: set({ buy: 'cancelled' }),
    willAskForApproval: set({ buy: 'pending' }),
    boughtElsewhere: set({ restore: 'owned' }),
    goDown: set({ getPrice: 'error', buy: 'error', restore: 'error', checkOwnership: 'error' }),
    approve: billing.approve,
  };
}

function realAdapter() {
  fake.install();
  const set = (settings) => () => Object.assign(fake, settings);
  return {
    billing: openPhoneBilling(),
    price: fake.price,
    willCancel: set({ sheetAnswer: 'cancel' }),
    willAskForApproval: set({ sheetAnswer: 'ask' }),
    boughtElsewhere: fake.own,
    goDown: set({ faults: { initConnection: 'fail' } }),
    approve: fake.approve,
  };
}

describe.each([
  ['the stand-in', standIn],
  ['the real adapter', realAdapter],
])('%s', (_, setUp) => {
  let world, billing;
  beforeEach(() => {
    world = setUp();
    billing = world.billing;
  });

  test('gives the price', async () => {
    expect(await billing.getPrice(PRODUCT_ID)).toBe(world.price);
  });

  test('starts with nothing owned', async () => {
    expect(await billing.checkOwnership(PRODUCT_ID)).toBe('none');
    expect(await billing.restore()).toEqual([]);
  });

  test('a purchase is owned, before and after it is finished', async () => {
    expect(await billing.buy(PRODUCT_ID)).toBe('purchased');
    expect(await billing.checkOwnership(PRODUCT_ID)).toBe('purchased');
    await billing.finish(PRODUCT_ID);
    await billing.finish(PRODUCT_ID);
    expect(await billing.restore()).toEqual([PRODUCT_ID]);
    expect(await billing.checkOwnership('another_product')).toBe('none');
  });

  test('buying what is owned counts as purchased', async () => {
    await billing.buy(PRODUCT_ID);
    expect(await billing.buy(PRODUCT_ID)).toBe('purchased');
  });

  test('cancelling changes nothing', async () => {
    world.willCancel();
    expect(await billing.buy(PRODUCT_ID)).toBe('cancelled');
    expect(await billing.checkOwnership(PRODUCT_ID)).toBe('none');
  });

  test('a purchase that is no longer wanted is not made', async () => {
    expect(await billing.buy(PRODUCT_ID, () => false)).toBe('cancelled');
    expect(await billing.checkOwnership(PRODUCT_ID)).toBe('none');
  });

  test('a pending purchase is not owned until an update reports it', async () => {
    world.willAskForApproval();
    expect(await billing.buy(PRODUCT_ID)).toBe('pending');
    expect(await billing.checkOwnership(PRODUCT_ID)).toBe(
      billing.listsPending ? 'pending' : 'none',
    );
    expect(await billing.restore()).toEqual([]);

    const listener = jest.fn();
    billing.subscribe(PRODUCT_ID, listener);
    world.approve();
    expect(listener.mock.calls).toEqual([['purchased']]);
    expect(await billing.checkOwnership(PRODUCT_ID)).toBe('purchased');
  });

  test('updates reach neither a stopped listener nor one for another product', async () => {
    world.willAskForApproval();
    await billing.buy(PRODUCT_ID);
    const listener = jest.fn();
    billing.subscribe('another_product', listener);
    billing.subscribe(PRODUCT_ID, listener)();
    world.approve();
    expect(listener).not.toHaveBeenCalled();
  });

  test('restores a purchase made elsewhere', async () => {
    world.boughtElsewhere();
    expect(await billing.restore()).toEqual([PRODUCT_ID]);
  });

  test.each(['getPrice', 'buy', 'restore', 'checkOwnership'])(
    '%s rejects when billing is down',
    async (call) => {
      world.goDown();
      await expect(billing[call](PRODUCT_ID)).rejects.toThrow();
    },
  );
});
