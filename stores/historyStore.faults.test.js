import { Platform } from 'react-native';
import {
  attempts,
  history,
  mockMoves,
  pie,
  play,
  practise,
  progress,
  quiz,
  relaunch,
  scores,
  takeMock,
  toast,
  topic,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import formatOne from '../testing/storedFormats/1.json';
import { loadMocks, readMockAnswers, resetHistory, retryFailedSave } from './historyStore';
import { abandon, resume, retryFailedReads } from './quizStore';
import { startMock, startPractice } from './starts';
import { hideToast } from './toastStore';

const UNREAD_TEST = 'The test you had started could not be read just now';
const firstMock = async () => (await loadMocks()).mocks[0];

async function relaunchHealthy() {
  disk.heal();
  await relaunch();
}

beforeEach(relaunch);
afterEach(() => jest.useRealTimers());

describe('a kill while finishing', () => {
  const CHANGES_IN_A_FINISH = 5;
  const steps = Array.from({ length: CHANGES_IN_A_FINISH }, (_, step) => step);

  test.each(steps)(
    'after %i writes, and at each step of the recovery, counts once',
    async (allowed) => {
      await startMock();
      await play(mockMoves(30).slice(0, 49));
      disk.breakAfterChanges(allowed, 'kill');
      await play('w');
      expect(disk.wasKilled).toBe(true);
      for (const step of steps) {
        disk.breakAfterChanges(step, 'kill');
        await relaunch();
      }
      await relaunchHealthy();

      expect(quiz().phase).toBe(allowed === 0 ? 'interrupted' : 'idle');
      if (allowed === 0) {
        expect(attempts()).toBe(0);
        resume();
        await play('w');
      }
      expect([attempts(), await scores()]).toEqual([50, [30]]);
      for (const list of ['answers', 'mocks', 'sessions'])
        expect(disk.json(list).records).toHaveLength(1);
    },
  );

  test('and then a failed read offers the test again, but it still counts once', async () => {
    for (let turn = 0; turn < 9; turn += 1) await practise('synonyms', 'r');
    await startMock();
    await play('r'.repeat(49));
    disk.breakAfterChanges(1, 'kill');
    await play('r');
    disk.failOnce('read', 'progress');
    await relaunch();
    resume();
    await play('r');
    await relaunch();
    expect([attempts(), await scores()]).toEqual([59, [50]]);
  });
});

describe('a failed read', () => {
  test.each(['progress', 'sessions', 'mocks', 'activeSession'])(
    'of %s loses no test, old or new',
    async (key) => {
      await takeMock(10);
      disk.fail('read', key);
      await relaunch();
      await takeMock(20);
      disk.heal();
      await takeMock(30);
      await relaunch();
      expect([attempts(), await scores()]).toEqual([150, [10, 20, 30]]);
    },
  );

  test('of the log starts a new page, and leaves the old one alone', async () => {
    await takeMock(10);
    await takeMock(20);
    disk.fail('read', 'answers');
    await relaunch();
    expect([attempts(), history().isUnreadable]).toEqual([100, true]);
    disk.log = [];
    await takeMock(30);
    expect(disk.changedKeys()).not.toContain('answers');
    await relaunchHealthy();
    expect([attempts(), await scores()]).toEqual([150, [10, 20, 30]]);
    const review = await readMockAnswers(await firstMock());
    expect(review?.length).toBe(Platform.OS === 'ios' ? undefined : 50);
  });

  test('of the log, once, does not hide the next mock from the hub', async () => {
    await takeMock(10);
    await takeMock(20);
    disk.failOnce('read', 'answers');
    await relaunch();
    await takeMock(30);
    expect(await scores()).toEqual([10, 20, 30]);
    await retryFailedReads();
    expect([history().isUnreadable, attempts()]).toEqual([false, 150]);
  });

  test('of a page at every launch hides no later test, and skips none for good', async () => {
    await practise('synonyms', 'r');
    const behind = disk.values.get('progress');
    await practise('synonyms', 'rr');
    disk.values.set('progress', behind);
    disk.fail('read', 'answers');
    await relaunch();
    await takeMock(30);
    await relaunch();
    expect([attempts(), await scores(), history().isUnreadable]).toEqual([51, [30], true]);
    await relaunchHealthy();
    expect([attempts(), await scores()]).toEqual([53, [30]]);
  });

  describe.each(['progress', 'mocks'])('does not let iOS forget every page, when %s', (key) => {
    test.each([
      ['is rebuilt', () => disk.values.delete(key), 'answers:2'],
      ['is far behind', (early) => disk.values.set(key, early), 'answers:3'],
    ])('%s', async (_, damage, firstSpared) => {
      await takeMock(0);
      const early = disk.values.get(key);
      for (let turn = 1; turn < 45; turn += 1) await takeMock(turn);
      damage(early);
      disk.fault = (op) =>
        op.type === 'read' && /^answers(:[2-4])?$/.test(op.key) ? 'fail' : undefined;
      await relaunch();
      if (key === 'mocks') expect(await loadMocks()).toMatchObject({ isWhole: false });
      expect([...disk.values.keys()]).toEqual(expect.arrayContaining([firstSpared, 'answers:4']));
    });
  });

  test('shows empty pies and a message, then counts new work on top', async () => {
    await practise('antonyms', 'rrrrr');
    disk.fail('read');
    await relaunch();
    expect(toast()).toBe('Some saved progress could not be read');
    expect(pie('antonyms').correct).toBe(0);
    await practise('synonyms', 'rr');
    expect(pie('synonyms').correct).toBe(2);
    disk.heal();
    await retryFailedReads();
    expect([pie('antonyms').correct, pie('synonyms').correct]).toEqual([5, 2]);
    expect(history().isUnreadable).toBe(false);
  });

  test('of the mock list is told apart from having no mocks, and costs no score', async () => {
    const taken = Array.from({ length: 29 }, (_, score) => score);
    for (const score of taken) await takeMock(score);
    await relaunch();
    disk.fail('read', 'mocks');
    expect(await loadMocks()).toMatchObject({ mocks: [], isWhole: false });
    disk.heal();
    expect(await scores()).toEqual(taken);
  });

  test.each([
    ['practice', () => startPractice(topic('odd-word-out'), 'all', 10)],
    ['mock', startMock],
  ])('of the purchase leaves a paid %s as it was', async (_, start) => {
    disk.values.set('entitlement', formatOne.entitlement);
    await relaunch();
    await start();
    await play('rws');
    const { session } = quiz();
    disk.failOnce('read', 'entitlement');
    await relaunch();
    expect(quiz()).toMatchObject({ phase: 'interrupted', session });
  });

  test('of a saved mock has it offered in place of the next test', async () => {
    await startMock();
    await play('r'.repeat(30));
    const { session } = quiz();
    disk.failOnce('read', 'activeSession');
    await relaunch();
    expect([quiz().phase, toast()]).toEqual(['idle', UNREAD_TEST]);
    expect(await startPractice(topic('synonyms'), 'all', 5)).toBe(false);
    expect(quiz()).toMatchObject({ phase: 'interrupted', session });
    abandon();
    expect(await startPractice(topic('synonyms'), 'all', 5)).toBe(true);
  });

  test.each(['read', 'list'])(
    'of a saved mock, when a %s fails again at Start, says that it is replaced',
    async (type) => {
      await startMock();
      await play('r'.repeat(30));
      disk.fail(type);
      await relaunch();
      hideToast();
      expect(await startPractice(topic('synonyms'), 'all', 5)).toBe(true);
      await disk.idle();
      disk.heal();
      await play('rr');
      expect(toast()).toMatch(/started earlier could not be read, so a new one has replaced it/);
    },
  );

  test.each([
    ['is from a newer release', () => disk.edit('activeSession', (saved) => (saved.v += 1))],
    [
      'is corrupt on a full disk',
      () => {
        disk.values.set('activeSession', disk.values.get('activeSession').slice(0, -1));
        disk.capacity = disk.size();
      },
    ],
  ])('is how a saved mock is treated that %s', async (_, spoil) => {
    await startMock();
    await play('r'.repeat(30));
    spoil();
    await relaunch();
    expect(toast()).toBe(UNREAD_TEST);
    hideToast();
    await startPractice(topic('synonyms'), 'all', 5);
    await disk.idle();
    expect(toast()).toMatch(/a new one has replaced it/);
  });

  test('of `progress` alone leaves the hub its scores', async () => {
    await takeMock(10);
    disk.fail('read', 'progress');
    await relaunch();
    await takeMock(20);
    expect(await loadMocks()).toMatchObject({ isWhole: true, mocks: { length: 2 } });
  });

  test('at launch is caught up by the next finished test', async () => {
    await takeMock(10);
    disk.fail('list');
    await relaunch();
    await startMock();
    disk.heal();
    await play(mockMoves(20));
    expect([attempts(), history().isUnreadable]).toEqual([100, false]);
  });

  test('on a new device does not stop the first test from being kept', async () => {
    disk.fail('read');
    await relaunch();
    disk.heal();
    await takeMock(5);
    expect(history()).toMatchObject({ isUnsaved: false, isUnreadable: false });
    await relaunch();
    expect(await scores()).toEqual([5]);
  });

  test('of a past mock says so', async () => {
    await takeMock(40);
    // The last page of the log is read at launch, so the mock has to be on an earlier one.
    for (let turn = 0; turn < 10; turn += 1) await practise('synonyms', 'r');
    await relaunch();
    const mock = await firstMock();
    disk.fail('read');
    expect(await readMockAnswers(mock)).toBeNull();
    expect(toast()).toBe('The answers to this mock test could not be read');
  });

  test('is how a page of the log from a newer release is treated', async () => {
    disk.values.set('progress', '{"v":99,"new":"shape"}').set('answers', '{"v":99,"new":"shape"}');
    await relaunch();
    await practise('synonyms', 'rr');
    expect(disk.values.get('answers')).toBe('{"v":99,"new":"shape"}');
    expect(pie('synonyms').correct).toBe(2);
  });
});

describe('a failed write', () => {
  test('shows one error, the quiz goes on, and the next write saves what was missed', async () => {
    disk.fail('write');
    await startMock();
    await disk.idle();
    expect(toast()).toMatch(/^Could not save/);
    hideToast();
    const finished = await play(mockMoves(44));
    expect(toast()).toBeUndefined();
    const mock = await firstMock();
    expect(mock.score).toBe(44);

    disk.heal();
    await startPractice(topic('synonyms'), 'all', 5);
    await play('r');
    expect(await readMockAnswers(mock)).toEqual(finished.answers);
    await relaunch();
    expect(await scores()).toEqual([44]);
    expect(quiz().session.answers).toHaveLength(1);
  });

  test('on a full disk marks each result as unsaved, until there is room', async () => {
    disk.capacity = 0;
    await practise('synonyms', 'rrr');
    expect(history().isUnsaved).toBe(true);
    await takeMock(30);
    expect(history().isUnsaved).toBe(true);
    disk.capacity = Infinity;
    retryFailedSave();
    await disk.idle();
    expect(history().isUnsaved).toBe(false);
    await relaunch();
    expect([attempts(), await scores()]).toEqual([53, [30]]);
  });

  test('that never answers is not saved, and goes through when the disk recovers', async () => {
    jest.useFakeTimers();
    disk.fault = ({ type }) => (type === 'write' ? 'hang' : undefined);
    await takeMock(30);
    await jest.advanceTimersByTimeAsync(5000);
    expect([history().isUnsaved, toast()]).toEqual([
      true,
      expect.stringMatching(/^Could not save/),
    ]);
    disk.heal();
    retryFailedSave();
    // The answers given meanwhile queued one more write between them, not one each.
    await jest.advanceTimersByTimeAsync(5000);
    expect(history().isUnsaved).toBe(false);
    await relaunch();
    expect([attempts(), await scores()]).toEqual([50, [30]]);
  });

  test.each([
    ['counts once', async () => {}, [10, 20]],
    ['does not outlive a reset', resetHistory, []],
  ])('that lands after its deadline %s', async (_, then, expected) => {
    jest.useFakeTimers();
    await takeMock(10);
    await startMock();
    await play(mockMoves(20).slice(0, -1));
    disk.delayMs = 6000;
    await play('w');
    await jest.advanceTimersByTimeAsync(5000);
    expect(history().isUnsaved).toBe(true);
    // Both phones serve calls in order, so the next one ends after the late write has landed.
    disk.delayMs = 1500;
    then();
    retryFailedSave();
    await jest.advanceTimersByTimeAsync(30_000);
    expect([history().isUnsaved, attempts()]).toEqual([false, 50 * expected.length]);
    disk.delayMs = 0;
    await relaunch();
    expect([attempts(), await scores(), quiz().phase]).toEqual([
      50 * expected.length,
      expected,
      'idle',
    ]);
  });

  test('that waits behind a read that never answers is still made', async () => {
    jest.useFakeTimers();
    await takeMock(10);
    await relaunch();
    disk.fault = ({ key }) => (key === 'mocks' ? 'hang' : undefined);
    loadMocks();
    await practise('synonyms', 'rr');
    await jest.advanceTimersByTimeAsync(15_000);
    await relaunchHealthy();
    expect(attempts()).toBe(52);
  });

  test('of the log is made again, though iOS reads the failed value back', async () => {
    await takeMock(10);
    disk.failOnce('write', 'answers');
    const { answers } = await takeMock(20);
    expect(await scores()).toEqual([10, 20]);
    retryFailedSave();
    await disk.idle();
    await relaunch();
    expect(await readMockAnswers((await loadMocks()).mocks[1])).toEqual(answers);
  });

  test('of the log, the first since launch, does not make the hub unreadable', async () => {
    await takeMock(10);
    await relaunch();
    disk.fail('write');
    await takeMock(20);
    expect(await loadMocks()).toMatchObject({ isWhole: true, mocks: { length: 2 } });
  });

  test('of the log leaves the test wholly uncounted, to be resumed', async () => {
    disk.fail('write', 'answers');
    await takeMock(20);
    await loadMocks();
    await relaunchHealthy();
    expect([attempts(), await scores(), quiz().phase]).toEqual([0, [], 'interrupted']);
  });

  test.each(['progress', 'mocks', 'sessions'])('of %s costs nothing', async (key) => {
    await takeMock(10);
    disk.fail('write', key);
    await takeMock(20);
    const shown = progress();
    expect([toast(), history().isUnsaved]).toEqual([undefined, false]);
    await relaunchHealthy();
    expect([progress(), await scores()]).toEqual([shown, [10, 20]]);
  });
});
