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
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { readMockAnswers, readMocks, useHistoryStore } from './historyStore';
import { abandon, answer, startMock, startPractice } from './quizStore';

beforeEach(relaunch);

test('a launch with nothing to save writes nothing', () => {
  expect(disk.changedKeys()).toEqual([]);
});

test('answering writes only the active session, and quitting leaves nothing', async () => {
  startPractice(topic('synonyms'), 'all', 10);
  await disk.idle();
  await play('rwsr');
  expect(disk.changedKeys()).toEqual(Array(5).fill('activeSession'));
  abandon();
  await disk.idle();
  await relaunch();
  expect(pie('synonyms')).toEqual({ correct: 0, incorrect: 0, unattempted: 40 });
  expect(disk.values.size).toBe(0);
});

test("a finished test is there after a relaunch, under the app's own keys", async () => {
  await practise('synonyms', 'rrrws');
  await relaunch();
  expect(pie('synonyms')).toEqual({ correct: 3, incorrect: 1, unattempted: 36 });
  expect([...disk.values.keys()].sort()).toEqual(['answers', 'progress', 'sessions']);
});

test('320 mocks spill into small pages, and launch and finishing touch only the last', async () => {
  const scores = Array.from({ length: 320 }, (_, index) => index % 51);
  const sessions = [];
  for (const score of scores) {
    startMock();
    sessions.push([...mockMoves(score)].map((move) => answer(indexFor(move), 600_000)).at(-1));
    await disk.idle();
  }
  expect(Math.max(...[...disk.values.values()].map((text) => text.length))).toBeLessThan(40_000);
  // iOS can forget anything longer.
  expect(disk.values.get('mocks:21').length).toBeLessThanOrEqual(1024);

  disk.log = [];
  await relaunch();
  expect(disk.log.flatMap(({ key }) => key ?? []).sort()).toEqual([
    'activeSession',
    'entitlement',
    'mocks:22',
    'progress',
  ]);
  expect(useHistoryStore.getState().lastMock.score).toBe(scores.at(-1));
  expect(attempts()).toBe(320 * 50);

  const mocks = await readMocks();
  expect(mocks.map(({ score }) => score)).toEqual(scores);
  for (const index of [0, 24, 25, 319]) {
    expect(await readMockAnswers(mocks[index])).toEqual(sessions[index].answers);
  }

  disk.log = [];
  const { id } = await takeMock(7);
  expect(new Set(disk.changedKeys())).toEqual(
    new Set([
      'activeSession',
      `finished:1:${id}`,
      'progress',
      'sessions:4',
      'answers:13',
      'mocks:22',
    ]),
  );
});

test('records of a question that has left the bank are kept, and left out of the pies', async () => {
  const retired = { status: 'correct', lastAnsweredAt: 1, attempts: 3 };
  disk.values.set('progress', JSON.stringify({ v: 1, counted: [], questions: { retired } }));
  await relaunch();
  await practise('synonyms', 'r');
  expect(pie('synonyms')).toEqual({ correct: 1, incorrect: 0, unattempted: 39 });
  expect(disk.json('progress').questions.retired).toEqual(retired);
});

test("finishing keeps what another tab finished, and that tab's test under way", async () => {
  await takeMock(20);
  startPractice(topic('antonyms'), 'all', 5);
  await play('r');
  const otherTab = disk.values;

  disk.wipe();
  await relaunch();
  startMock();
  await play('r'.repeat(49));
  disk.values = otherTab;
  await play('r');

  expect((await readMocks()).map(({ score }) => score)).toEqual([20, 50]);
  expect(attempts()).toBe(100);
  expect(disk.json('progress').questions).toEqual(progress().questions);
  expect(disk.json('activeSession').topicId).toBe('antonyms');
});
