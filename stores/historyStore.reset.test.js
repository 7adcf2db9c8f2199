import {
  attempts,
  indexFor,
  pie,
  practise,
  relaunch,
  takeMock,
  toast,
  topic,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { readMocks, resetHistory } from './historyStore';
import { answer, startPractice } from './quizStore';
import { buy, loadPrice, useUnlockStore } from './unlockStore';

const storedKeys = () => [...disk.values.keys()];

beforeEach(async () => {
  await relaunch();
  await loadPrice();
  await buy();
  await takeMock(25);
  disk.values.set('answers:2', '{"v":1,"records":[]}').set('corrupt:progress:1', 'text');
});

test('leaves only the purchase, and keys that are not ours', async () => {
  disk.values.set('another-app', 'kept');
  await resetHistory();
  expect(attempts()).toBe(0);
  await relaunch();
  expect(storedKeys()).toEqual(['entitlement', 'another-app']);
  expect(useUnlockStore.getState().fullUnlocked).toBe(true);
  expect(await readMocks()).toEqual([]);
});

test.each(['queued', 'failed'])('is not undone by a %s write', async (kind) => {
  if (kind === 'failed') disk.fail('write');
  startPractice(topic('synonyms'), 'all', 1);
  answer(indexFor('r'), 1);
  if (kind === 'failed') await disk.idle();
  disk.heal();
  await resetHistory();
  await practise('antonyms', 'w');
  await relaunch();
  expect(attempts()).toBe(1);
  expect(pie('antonyms').incorrect).toBe(1);
});

test.each([1, 2, 3, 4, 5, 6, 7])(
  'killed after %i changes, is completed at launch',
  async (allowed) => {
    disk.breakAfterChanges(allowed, 'kill');
    resetHistory();
    await disk.idle();
    expect(disk.wasKilled).toBe(true);
    await relaunch();
    expect(storedKeys()).toEqual(['entitlement']);
    expect(attempts()).toBe(0);
  },
);

test('frees a disk too full for its marker', async () => {
  const full = disk.size();
  disk.fault = ({ type }) => (type === 'write' && disk.size() >= full ? 'fail' : undefined);
  await resetHistory();
  expect(storedKeys()).toEqual(['entitlement']);
});

test('that cannot begin says so and keeps the progress', async () => {
  disk.fail('write');
  await resetHistory();
  expect(toast()).toMatch(/^The reset did not finish/);
  expect(attempts()).toBe(50);
  expect(disk.values.has('progress')).toBe(true);
});

test('that cannot finish says so, and finishing it later spares newer work', async () => {
  disk.fail('remove', 'progress');
  await resetHistory();
  expect(toast()).toMatch(/^The reset did not finish/);
  await relaunch();
  expect(toast()).toMatch(/^The reset did not finish/);
  expect(attempts()).toBe(0);

  disk.heal();
  await practise('synonyms', 'rr');
  await relaunch();
  expect(attempts()).toBe(2);
});
