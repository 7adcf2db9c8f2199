import { Platform } from 'react-native';
import { billing, SLOW_ANSWER_MS } from '../testing/fakeBilling';
import { disk } from '../testing/fakeDisk';
import { app, FINISH_CALL } from '../testing/unlockApp';
import { buy, restore } from './checkoutStore';
import { loadUnlock } from './unlockStore';

beforeEach(async () => {
  app.install();
  await app.launchToUnlockScreen();
});

describe('the silent check', () => {
  test('is off the launch path, where the cache alone unlocks', async () => {
    await buy();
    await app.wait();
    app.kill();
    billing.calls = [];
    await loadUnlock();
    expect(app.state().fullUnlocked).toBe(true);
    expect(billing.calls).toEqual([]);
  });

  test.each(['launch', 'foreground'])('unlocks on %s with no sign-in', async (moment) => {
    billing.own();
    await app[moment]();
    expect(app.state().fullUnlocked).toBe(true);
    expect(app.toasts).toEqual(['success: All topics unlocked']);
    expect(billing.count('syncIOS')).toBe(0);
  });

  test('moves the date of the last check but not of the purchase', async () => {
    await buy();
    const { purchasedAt } = disk.json('entitlement');
    await app.wait(60_000);
    await app.foreground();
    const lastVerifiedAt = new Date().toISOString();
    expect(disk.json('entitlement')).toMatchObject({ purchasedAt, lastVerifiedAt });
  });

  test.each(['empty', 'fail', 'hang'])('leaves an owner unlocked on "%s"', async (fault) => {
    await buy();
    billing.faults = { getAvailableItems: fault, getAllTransactionsIOS: fault };
    await app.launch();
    await app.wait(60_000);
    expect(app.state()).toMatchObject({ fullUnlocked: true, notices: ['unlocked'] });
    expect(disk.json('entitlement').fullUnlocked).toBe(true);
  });

  test('takes no notice of another product', async () => {
    billing.own('another_product');
    billing.announce(billing.transactions[0]);
    await app.foreground();
    expect(app.state().fullUnlocked).toBe(false);
  });

  test('ends, with the updates, when watching is stopped', async () => {
    const stopWatching = await app.launch();
    stopWatching();
    billing.own();
    billing.announce(billing.transactions[0]);
    await app.foreground();
    expect(app.state().fullUnlocked).toBe(false);
  });
});

describe('Restore', () => {
  test('unlocks an owner, with one toast however often it is tapped', async () => {
    billing.own();
    await restore();
    await restore();
    expect(app.state()).toMatchObject({ fullUnlocked: true, busy: null, notices: ['restored'] });
    expect(app.toasts).toEqual(['success: All topics unlocked']);
  });

  test('tells finding nothing from failing', async () => {
    await restore();
    expect(app.state().notices).toEqual(['nothing-found']);
    billing.faults.getAvailableItems = 'fail';
    await restore();
    expect(app.state().notices).toEqual(['unavailable']);
  });
});

if (Platform.OS === 'ios') {
  test('a refund locks again and keeps progress', async () => {
    disk.values.set('progress', 'as it was');
    await buy();
    billing.refund();
    await app.foreground();
    expect(app.state().fullUnlocked).toBe(false);
    expect(disk.values.get('progress')).toBe('as it was');

    billing.faults.initConnection = 'fail';
    await app.launch();
    expect(app.state()).toMatchObject({ fullUnlocked: false, notices: ['revoked'] });
  });

  test('news of a refund that was overtaken by a new purchase does not lock', async () => {
    await buy();
    billing.refund();
    await app.foreground();
    billing.faults.getAllTransactionsIOS = 'slow';
    await app.foreground();
    await buy();
    await app.wait(SLOW_ANSWER_MS);
    expect(app.state().fullUnlocked).toBe(true);
  });

  test('an old refund does not lock a second purchase, even on an empty list', async () => {
    await buy();
    billing.refund();
    await app.foreground();
    await buy();
    billing.faults.getAvailableItems = 'empty';
    await app.foreground();
    expect(app.state().fullUnlocked).toBe(true);
  });

  test('a failed sign-in is not "nothing found", and does not hide a purchase', async () => {
    billing.faults.syncIOS = 'fail';
    await restore();
    expect(app.state().notices).toEqual(['unavailable']);
    billing.own();
    await restore();
    expect(app.state().fullUnlocked).toBe(true);
  });

  test('a sign-in that outlasts the wait still restores', async () => {
    billing.own();
    billing.signInAnswer = null;
    restore();
    await app.wait(10 * 60_000);
    expect(app.state()).toMatchObject({ busy: null, notices: ['unavailable'] });
    billing.answerSheet('sign-in');
    await app.wait();
    expect(app.state()).toMatchObject({ fullUnlocked: true, notices: ['restored'] });
  });
} else {
  test('a refund looks like an empty list, so it stays unlocked', async () => {
    await buy();
    billing.refund();
    await app.launch();
    expect(app.state().fullUnlocked).toBe(true);
  });

  test('an acknowledged purchase is not acknowledged again', async () => {
    billing.own();
    await app.launch();
    expect(billing.count(FINISH_CALL)).toBe(0);
  });

  test('a listing older than a pending purchase, or a failed one, leaves it waiting', async () => {
    billing.faults.getAvailableItems = 'slow';
    await app.foreground();
    billing.sheetAnswer = 'ask';
    await buy();
    await app.wait(SLOW_ANSWER_MS);
    billing.faults.getAvailableItems = 'fail';
    await app.foreground();
    expect(app.state().notices).toEqual(['pending']);
  });

  test('a purchase still pending at launch is shown as waiting', async () => {
    billing.sheetAnswer = 'ask';
    await buy();
    await app.launch();
    expect(app.state().notices).toEqual(['pending']);
  });
}
