import { disk } from '../../testing/fakeDisk';
import { openDisk } from './disk';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['write', ['anyKey', 'text'], 5000],
  ['erase', [['anyKey']], 5000],
  ['read', ['anyKey'], 15_000],
  ['listKeys', [], 15_000],
])('a call to %s that never answers fails', async (call, args, afterMs) => {
  disk.fault = () => 'hang';
  const onFailure = jest.fn();
  openDisk()
    [call](...args)
    .catch(onFailure);
  await jest.advanceTimersByTimeAsync(afterMs - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalled();
});
