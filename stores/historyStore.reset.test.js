import {
  attempts,
  history,
  indexFor,
  pie,
  practise,
  progress,
  relaunch,
  scores,
  takeMock,
  toast,
  topic,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import formatOne from '../testing/storedFormats/1.json';
import {
  dismissReplacements,
  loadMocks,
  resetHistory,
  retryFailedSave,
  useHistoryStore,
} from './historyStore';
import { answer } from './quizStore';
import { startPractice } from './starts';
import { useUnlockStore } from './unlockStore';

const storedKeys = () => [...disk.values.keys()];
const storedValues = () => new Map(storedKeys().map((key) => [key, disk.json(key)]));

beforeEach(async () => {
  disk.values.set('entitlement', formatOne.entitlement);
  await relaunch();
  await takeMock(25);
  disk.values.set('answers:2', '{"v":2,"records":[]}').set('corrupt:progress:1', '[]');
  disk.values.set('gate', '{"v":1,"misses":1,"waitUntil":0}');
});

test('leaves only the purchase, and keys that are not ours', async () => {
  disk.values.set('another-app', 'kept');
  await resetHistory();
  expect([attempts(), progress().lastMock, await scores()]).toEqual([0, null, []]);
  await relaunch();
  expect(storedKeys()).toEqual(['entitlement', 'another-app']);
  expect(useUnlockStore.getState().fullUnlocked).toBe(true);
});

test('forgets a dismissed notice, which a relaunch does not', async () => {
  expect(history().dismissedReplacements).toBe(0);
  dismissReplacements(12);
  expect(history().dismissedReplacements).toBe(12);
  await disk.idle();
  await relaunch();
  expect(history().dismissedReplacements).toBe(12);
  await resetHistory();
  expect([history().dismissedReplacements, storedKeys()]).toEqual([0, ['entitlement']]);
});

test.each(['queued', 'failed'])('is not undone by a %s write', async (kind) => {
  if (kind === 'failed') disk.fail('write');
  await startPractice(topic('synonyms'), 'all', 1);
  answer(indexFor('r'), 1);
  if (kind === 'failed') await disk.idle();
  disk.heal();
  await resetHistory();
  expect(history().isUnsaved).toBe(false);
  await practise('antonyms', 'w');
  await relaunch();
  expect(attempts()).toBe(1);
  expect(pie('antonyms').incorrect).toBe(1);
});

test('leaves no "not saved" from a retry that was queued behind it', async () => {
  disk.fail('write');
  await practise('synonyms', 'r');
  disk.heal();
  const reset = resetHistory();
  retryFailedSave();
  await reset;
  await disk.idle();
  expect([history().isUnsaved, toast(), storedKeys()]).toEqual([
    false,
    'Progress reset',
    ['entitlement'],
  ]);
});

test('is seen by a hub that opens while it runs, and nothing looks unreadable', async () => {
  const onUnreadable = jest.fn();
  const unsubscribe = useHistoryStore.subscribe((state) => state.isUnreadable && onUnreadable());
  const [, mockList] = await Promise.all([resetHistory(), loadMocks()]);
  unsubscribe();
  expect(mockList).toEqual({ mocks: [], isWhole: true, isLost: false });
  expect(onUnreadable).not.toHaveBeenCalled();
});

test('that erased everything says so, though reads fail', async () => {
  disk.fail('read');
  await resetHistory();
  expect([storedKeys(), toast()]).toEqual([['entitlement'], 'Progress reset']);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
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
  disk.capacity = disk.size();
  await resetHistory();
  expect(storedKeys()).toEqual(['entitlement']);
});

test('that cannot begin says so, and has deleted nothing that is not rebuilt', async () => {
  await relaunch();
  const before = storedValues();
  disk.fail('write');
  await resetHistory();
  expect(toast()).toMatch(/^The reset did not finish/);
  disk.heal();
  expect([attempts(), await scores()]).toEqual([50, [25]]);
  await relaunch();
  expect(storedValues()).toEqual(before);
});

test('that cannot begin is not carried out by the next write that works', async () => {
  disk.fail('write');
  await resetHistory();
  disk.heal();
  await practise('synonyms', 'r');
  await relaunch();
  expect([attempts(), await scores()]).toEqual([51, [25]]);
});

test('that cannot finish says so, and finishing it later spares newer work', async () => {
  disk.fail('remove', 'progress');
  await resetHistory();
  expect(toast()).toMatch(/^The reset did not finish/);
  await relaunch();
  expect(toast()).toMatch(/^The reset did not finish/);
  expect([attempts(), history().isUnreadable]).toEqual([0, false]);

  disk.heal();
  await practise('synonyms', 'rr');
  await relaunch();
  expect(attempts()).toBe(2);
});

test('that cannot finish is not called off by a second one that fails', async () => {
  disk.fail('remove', 'answers');
  await resetHistory();
  disk.fail('write');
  await resetHistory();
  disk.heal();
  await relaunch();
  expect(storedKeys()).toEqual(['entitlement']);
});

test('that is finished by a later save does not bring the old tests back', async () => {
  await practise('synonyms', 'r');
  disk.fail('list');
  await resetHistory();
  await practise('antonyms', 'ww');
  disk.heal();
  retryFailedSave();
  await disk.idle();
  await relaunch();
  expect([attempts(), await scores()]).toEqual([2, []]);
});
