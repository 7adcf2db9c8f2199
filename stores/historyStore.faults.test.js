import { Platform } from 'react-native';
import {
  attempts,
  mockMoves,
  pie,
  play,
  practise,
  quiz,
  relaunch,
  takeMock,
  toast,
  topic,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { readMockAnswers, readMocks, retryFailedSave, useHistoryStore } from './historyStore';
import { abandon, resume, startMock, startPractice } from './quizStore';
import { hideToast } from './toastStore';

const scores = async () => (await readMocks()).map(({ score }) => score);
const setAside = () =>
  [...disk.values].filter(([key]) => key.startsWith('corrupt:')).map(([, text]) => text);

async function relaunchHealthy() {
  disk.heal();
  await relaunch();
}

beforeEach(relaunch);

describe('a kill while finishing', () => {
  const CHANGES_IN_A_FINISH = 7;
  const steps = Array.from({ length: CHANGES_IN_A_FINISH }, (_, step) => step);

  test.each(steps)(
    'after %i writes, and at each step of the recovery, counts once',
    async (allowed) => {
      startMock();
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
      expect(attempts()).toBe(50);
      expect([...disk.values.keys()].sort()).toEqual(['answers', 'mocks', 'progress', 'sessions']);
      for (const list of ['answers', 'mocks', 'sessions'])
        expect(disk.json(list).records).toHaveLength(1);
      expect(await scores()).toEqual([30]);
    },
  );
});

describe('a failed read', () => {
  test.each(['progress', 'sessions', 'answers', 'mocks', 'activeSession'])(
    'of %s writes nothing to it, and keeps finished tests for later',
    async (key) => {
      await takeMock(10);
      disk.fail('read', key);
      await relaunch();
      disk.log = [];
      await takeMock(20);
      disk.heal();
      const wasForgotten = !disk.values.has(key);
      if (wasForgotten) await takeMock(30);
      expect(disk.changedKeys()).not.toContain(key);
      if (!wasForgotten) await takeMock(30);

      await relaunch();
      expect(attempts()).toBe(150);
      expect(await scores()).toEqual([10, 20, 30]);
    },
  );

  test('shows empty pies and a message, then counts new work on top', async () => {
    await practise('antonyms', 'rrrrr');
    disk.fail('read');
    await relaunch();
    expect(toast()).toBe('Some saved progress could not be read');
    expect(pie('antonyms').correct).toBe(0);
    await practise('synonyms', 'rr');
    expect(pie('synonyms').correct).toBe(2);
    await relaunchHealthy();
    expect([pie('antonyms').correct, pie('synonyms').correct]).toEqual([5, 2]);
  });

  test('of large progress costs nothing, even on iOS, which then forgets the key', async () => {
    await takeMock(40);
    const before = useHistoryStore.getState().progress;
    disk.fail('read', 'progress');
    await relaunch();
    expect(disk.values.has('progress')).toBe(Platform.OS === 'android');
    await relaunchHealthy();
    expect(useHistoryStore.getState().progress).toEqual(before);
  });

  test('of the mock list, however long, costs no score', async () => {
    const taken = Array.from({ length: 29 }, (_, score) => score);
    for (const score of taken) await takeMock(score);
    disk.fail('read');
    await scores();
    await relaunchHealthy();
    expect(await scores()).toEqual(taken);
  });

  test('while quitting does not stop the next test from being kept', async () => {
    startMock();
    await play('r'.repeat(20));
    disk.fail('read');
    abandon();
    await disk.idle();
    disk.heal();
    startMock();
    await play('rr');
    await relaunch();
    expect(quiz().session.answers).toHaveLength(2);
  });

  test('of a past mock says so', async () => {
    await takeMock(40);
    const [mock] = await readMocks();
    disk.fail('read');
    expect(await readMockAnswers(mock)).toBeNull();
    expect(toast()).toBe('The answers to this mock test could not be read');
  });

  test('is how a value from a newer release is treated', async () => {
    disk.values.set('progress', '{"v":2,"new":"shape"}');
    await relaunch();
    await practise('synonyms', 'rr');
    expect(disk.values.get('progress')).toBe('{"v":2,"new":"shape"}');
    expect(pie('synonyms').correct).toBe(2);
  });
});

describe('corrupt data', () => {
  const KEYS = ['progress', 'sessions', 'answers', 'mocks', 'activeSession', 'entitlement'];

  test.each(['{"v":1,"que', 'null', '[]', '7', '{"v":1}', '{"records":[]}'])(
    '%s is moved aside',
    async (text) => {
      KEYS.forEach((key) => disk.values.set(key, text));
      await relaunch();
      expect(attempts()).toBe(0);
      await takeMock(12);
      await relaunch();
      expect(await scores()).toEqual([12]);
      expect(setAside()).toEqual(KEYS.map(() => text));
    },
  );

  test('in progress does not stop a later loss of the key from being made good', async () => {
    disk.values.set('progress', 'rotten');
    await relaunch();
    await takeMock(12);
    disk.values.delete('progress');
    await relaunch();
    expect(attempts()).toBe(50);
  });

  test('in one record costs only that record', async () => {
    for (const score of [10, 20, 30]) await takeMock(score);
    const [mocks, progress] = [disk.json('mocks'), disk.json('progress')];
    const [spoiltId] = Object.keys(progress.questions);
    const expected = attempts() - progress.questions[spoiltId].attempts;
    mocks.records[2] = null;
    progress.questions[spoiltId] = { status: 'nearly' };
    disk.values.set('mocks', JSON.stringify(mocks)).set('progress', JSON.stringify(progress));

    await relaunch();
    expect(attempts()).toBe(expected);
    expect(useHistoryStore.getState().lastMock.score).toBe(20);
    await takeMock(40);
    expect(await scores()).toEqual([10, 20, 40]);
  });
});

describe('a failed write', () => {
  test('shows one error, the quiz goes on, and the next write saves what was missed', async () => {
    disk.fail('write');
    startMock();
    await disk.idle();
    expect(toast()).toMatch(/^Could not save/);
    hideToast();
    const finished = await play(mockMoves(44));
    expect(toast()).toBeUndefined();
    const [mock] = await readMocks();
    expect(mock.score).toBe(44);
    expect(await readMockAnswers(mock)).toEqual(finished.answers);

    disk.heal();
    startPractice(topic('synonyms'), 'all', 5);
    await play('r');
    expect(await readMockAnswers(mock)).toEqual(finished.answers);
    await relaunch();
    expect(await scores()).toEqual([44]);
    expect(quiz().session.answers).toHaveLength(1);
  });

  test('is tried again as the app leaves the screen', async () => {
    disk.fail('write');
    await practise('synonyms', 'rrr');
    disk.heal();
    retryFailedSave();
    await disk.idle();
    await relaunch();
    expect(pie('synonyms').correct).toBe(3);
  });
});
