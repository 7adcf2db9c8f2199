import {
  attempts,
  indexFor,
  mockMoves,
  pie,
  play,
  practise,
  progress,
  relaunch,
  takeMock,
  topic,
  summariesWritten,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { loadMocks, readMockAnswers, useHistoryStore } from './historyStore';
import { abandon, answer } from './quizStore';
import { startMock, startPractice } from './starts';

const LONGEST_ANSWER_MS = 600_000;
const keysRead = () => disk.log.filter(({ type }) => type === 'read').map(({ key }) => key);

beforeEach(relaunch);

test('a launch with nothing to save writes nothing', async () => {
  expect(disk.changedKeys()).toEqual([]);
  await takeMock(20);
  disk.log = [];
  await relaunch();
  expect(disk.changedKeys()).toEqual([]);
});

test('the keys are listed at launch, and not again for a test or the hub', async () => {
  await takeMock(20);
  disk.log = [];
  await relaunch();
  await takeMock(30);
  await loadMocks();
  expect(disk.log.filter(({ type }) => type === 'list')).toHaveLength(1);
});

test('an answer is one write that no screen hears of, and quitting leaves nothing', async () => {
  const onChange = jest.fn();
  const unsubscribe = useHistoryStore.subscribe(onChange);
  disk.log = [];
  await startPractice(topic('synonyms'), 'all', 10);
  await disk.idle();
  await play('rwsr');
  unsubscribe();
  expect(disk.log).toEqual(Array(5).fill({ type: 'write', key: 'activeSession' }));
  expect(onChange).not.toHaveBeenCalled();
  abandon();
  await disk.idle();
  expect(disk.values.size).toBe(0);
});

test('the longest mock under way is too short for iOS to forget', async () => {
  await startMock();
  for (const move of 'r'.repeat(49)) answer(indexFor(move), LONGEST_ANSWER_MS);
  await disk.idle();
  expect(disk.values.get('activeSession').length).toBeLessThanOrEqual(1024);
});

test("a finished test is there after a relaunch, under the spec's keys", async () => {
  const { questionIds, finishedAt } = await practise('synonyms', 'rrrws');
  const shown = progress();
  await relaunch();
  expect(progress()).toEqual(shown);
  expect(pie('synonyms')).toMatchObject({ correct: 3, incorrect: 1 });
  expect(progress().questions[questionIds[4]]).toEqual({
    status: 'unattempted',
    lastAnsweredAt: null,
    attempts: 0,
    latest: { chosenIndex: null, isCorrect: false, timeMs: 5000, at: finishedAt },
    misses: 1,
    run: 0,
    since: null,
  });
  expect([...disk.values.keys()].sort()).toEqual(['answers', 'mocks', 'progress', 'sessions']);
});

test('`sessions` holds the details of each finished test', async () => {
  const practice = await practise('synonyms', 'rw');
  const mock = await takeMock(20);
  expect(disk.json('sessions').records).toEqual([
    [practice.id, 'practice', 'synonyms', 'all', practice.startedAt, practice.finishedAt],
    [mock.id, 'mock', null, 'all', mock.startedAt, mock.finishedAt],
  ]);
});

test('`progress` is parsed once at launch, and not again when a test is finished', async () => {
  await takeMock(20);
  const parse = jest.spyOn(JSON, 'parse');
  await relaunch();
  await takeMock(30);
  expect(parse.mock.calls.filter(([text]) => text.includes('lastMock'))).toHaveLength(1);
  parse.mockRestore();
});

test('425 mocks spill into small pages, which stay in order and are seldom touched', async () => {
  const scores = Array.from({ length: 425 }, (_, index) => index % 51);
  const sessions = [];
  for (const score of scores) {
    await startMock();
    const steps = [...mockMoves(score)].map((move) => answer(indexFor(move), LONGEST_ANSWER_MS));
    sessions.push(steps.at(-1).session);
    await summariesWritten();
  }
  const shown = progress();
  expect(Math.max(...[...disk.values.values()].map((text) => text.length))).toBeLessThan(40_000);

  disk.log = [];
  await relaunch();
  expect(
    keysRead()
      .filter((key) => key !== 'gate')
      .sort(),
  ).toEqual(['answers:43', 'entitlement', 'progress']);
  expect(progress().lastMock.score).toBe(scores.at(-1));
  expect(attempts()).toBe(425 * 50);

  disk.log = [];
  const { mocks } = await loadMocks();
  expect(keysRead()).toEqual(['mocks', 'mocks:2', 'mocks:3']);
  expect(mocks.map(({ score }) => score)).toEqual(scores);
  for (const index of [0, 9, 10, 200, 424]) {
    expect(await readMockAnswers(mocks[index])).toEqual(sessions[index].answers);
  }

  const whole = new Map(disk.values);
  for (const key of ['progress', 'mocks', 'mocks:3', 'sessions:2']) disk.values.delete(key);
  await relaunch();
  expect(progress()).toEqual(shown);
  expect(
    [...whole].filter(
      ([key, text]) =>
        JSON.stringify(disk.json(key).records) !== JSON.stringify(JSON.parse(text).records),
    ),
  ).toEqual([]);

  await relaunch();
  disk.log = [];
  await takeMock(7);
  expect([...new Set(disk.changedKeys())]).toEqual([
    'activeSession',
    'answers:43',
    'progress',
    'mocks:3',
    'sessions:3',
  ]);
});
