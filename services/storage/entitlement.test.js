import { disk } from '../../testing/fakeDisk';
import { openEntitlement } from './entitlement';

const paid = {
  fullUnlocked: true,
  productId: 'unlock',
  purchasedAt: '2027-01-06T10:00:00.000Z',
  lastVerifiedAt: '2027-01-07T10:00:00.000Z',
  grantedBy: 'app-store',
};

test('a saved purchase is there at the next launch', async () => {
  expect(await openEntitlement().read()).toBeNull();
  await openEntitlement().save(paid);
  expect(await openEntitlement().read()).toEqual(paid);
});

test('a damaged date does not cost the purchase', async () => {
  await openEntitlement().save({ ...paid, purchasedAt: 'last Tuesday' });
  expect(await openEntitlement().read()).toEqual({ ...paid, purchasedAt: null });
});

test('a purchase that could not be read is not written over', async () => {
  await openEntitlement().save(paid);
  disk.fail('read');
  const entitlement = openEntitlement();
  await expect(entitlement.read()).rejects.toThrow('Could not read entitlement');
  await expect(entitlement.save({ ...paid, fullUnlocked: false })).rejects.toThrow();
  expect(disk.json('entitlement')).toMatchObject(paid);
});

test('a read ends in failure if neither the purchase nor the list of keys answers', async () => {
  jest.useFakeTimers();
  disk.fault = () => 'hang';
  const onFailure = jest.fn();
  openEntitlement().read().catch(onFailure);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onFailure).toHaveBeenCalled();
});
