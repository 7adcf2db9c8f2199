import { disk } from '../../testing/fakeDisk';
import { openVault } from './vault';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['write', (vault) => vault.write('anyKey', {}), 5000],
  ['erase', (vault) => vault.erase(['anyKey']), 5000],
  ['read', (vault) => vault.read('anyKey'), 15_000],
])('a call to %s that never answers fails', async (_, call, afterMs) => {
  disk.fault = () => 'hang';
  const onFailure = jest.fn();
  call(openVault(1)).catch(onFailure);
  await jest.advanceTimersByTimeAsync(afterMs - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalled();
});
