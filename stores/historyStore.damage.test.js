import {
  attempts,
  play,
  practise,
  progress,
  quiz,
  relaunch,
  scores,
  takeMock,
  toast,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { loadMocks, readMockAnswers } from './historyStore';
import { startMock } from './starts';

const LOST_TESTS = 'Some past answers were damaged and could not be read';
const TAKEN = Array.from({ length: 23 }, (_, index) => 2 * index);

const setAside = () =>
  [...disk.values].filter(([key]) => key.startsWith('corrupt:')).map(([, text]) => text);
const rewrite = (key, change) => disk.values.set(key, change(disk.values.get(key)));
const cutInHalf = (key) => rewrite(key, (text) => text.slice(0, text.length / 2));
const spoilSecondRow = (key) =>
  disk.edit(key, (value) => ((value.records ?? value.questions)[1] = null));

beforeEach(async () => {
  await relaunch();
  for (const score of TAKEN) await takeMock(score);
});

describe.each(['progress', 'mocks', 'sessions'])('%s', (key) => {
  test.each([
    ['without its last character', () => rewrite(key, (text) => text.slice(0, -1))],
    ['cut in half', () => cutInHalf(key)],
    ['with one bad row', () => spoilSecondRow(key)],
    ['deleted', () => disk.values.delete(key)],
    ['of an earlier version', () => disk.edit(key, (value) => (value.v -= 1))],
    ['of a later version', () => disk.edit(key, (value) => (value.v += 1))],
    ['with a bookmark of 1e9', () => disk.edit(key, ({ seen }) => (seen.page = 1e9))],
  ])('%s is mended from the log', async (_, damage) => {
    const shown = progress();
    damage();
    await relaunch();
    expect(progress()).toEqual(shown);
    expect(await scores()).toEqual(TAKEN);
    await practise('synonyms', 'r');
    await takeMock(7);
    expect(toast()).toBeUndefined();
    await relaunch();
    expect([attempts(), await scores()]).toEqual([24 * 50 + 1, [...TAKEN, 7]]);
    expect(disk.json('sessions').records).toHaveLength(TAKEN.length + 2);
  });

  test('that is corrupt on a full disk is rebuilt in memory, at every launch', async () => {
    const shown = progress();
    cutInHalf(key);
    disk.capacity = 0;
    for (let launch = 0; launch < 2; launch += 1) {
      await relaunch();
      expect([progress(), await scores(), toast()]).toEqual([shown, TAKEN, undefined]);
    }
  });
});

test.each([
  ['a last score of 999', 'progress', ({ lastMock }) => (lastMock.score = 999)],
  ['a score of 999', 'mocks', ({ records }) => (records[0][2] = 999)],
  ['a date that no clock can show', 'mocks', ({ records }) => (records[0][1] = 9e15)],
  ['option 9', 'progress', ({ questions }) => (questions[0][4] = 9)],
  ['a run longer than its attempts', 'progress', ({ questions }) => (questions[0][9] = 999)],
  [
    'a right answer with no option',
    'progress',
    ({ questions }) => (questions.find((row) => row[5])[4] = null),
  ],
  [
    'a star with no date',
    'progress',
    ({ questions }) => questions.find((row) => row[5]).splice(9, 2, 1, null),
  ],
  ['an answer with no time', 'progress', ({ questions }) => (questions[0][6] = null)],
  ['a bookmark of 0', 'progress', ({ seen }) => (seen.page = 0)],
])('a summary that holds %s is rebuilt', async (_, key, spoil) => {
  const shown = [progress(), await loadMocks()];
  disk.edit(key, spoil);
  await relaunch();
  expect([progress(), await loadMocks(), toast()]).toEqual([...shown, undefined]);
});

test('a record with option 9 is never reviewed, and a rebuild skips only it', async () => {
  rewrite('answers', (text) => text.replace(/:\d:/, ':9:'));
  await relaunch();
  const [spoiled, next] = (await loadMocks()).mocks;
  expect(await readMockAnswers(spoiled)).toBeNull();
  expect(await readMockAnswers(next)).toHaveLength(50);
  disk.values.delete('progress');
  await relaunch();
  expect([attempts(), toast()]).toEqual([22 * 50, LOST_TESTS]);
});

test('a record with a right answer and no option is skipped, and the rebuild lasts', async () => {
  rewrite('answers:3', (text) => text.replace(/ [^ ]+"\]\]/, ' new::1:900"]]'));
  disk.values.delete('progress');
  await relaunch();
  expect([attempts(), toast()]).toEqual([22 * 50, LOST_TESTS]);
  await relaunch();
  expect(setAside()).toEqual([]);
});

test.each([
  ['no questions', (test) => (test[7] = '')],
  ['a score already', (test) => (test[6] = 50)],
])('a mock under way with %s is damaged, and adds no score', async (_, spoil) => {
  await startMock();
  await play('w');
  disk.edit('activeSession', ({ test }) => spoil(test));
  await relaunch();
  expect([quiz().phase, await scores()]).toEqual(['idle', TAKEN]);
  expect(toast()).toMatch(/started was damaged/);
});

test('mocks of another version keep the scores that the log has lost', async () => {
  disk.values.delete('answers:2');
  disk.edit('mocks', (value) => (value.v += 1));
  await relaunch();
  expect([await scores(), toast()]).toEqual([TAKEN, undefined]);
});

test.each(
  [
    ['the last page is cut', () => cutInHalf('answers:3')],
    [
      'two pages are gone',
      () => ['answers:2', 'answers:3'].forEach((key) => disk.values.delete(key)),
    ],
    [
      'the log and progress are gone',
      () =>
        ['answers', 'answers:2', 'answers:3', 'progress'].forEach((key) => disk.values.delete(key)),
      0,
    ],
  ].map(([name, damage, kept = 23]) => [name, damage, kept]),
)('when %s, the scores stay and new tests count', async (_, damage, kept) => {
  damage();
  await relaunch();
  await takeMock(7);
  await relaunch();
  expect([attempts(), await scores()]).toEqual([50 * (kept + 1), [...TAKEN, 7]]);
  const { mocks } = await loadMocks();
  expect(await readMockAnswers(mocks.at(-1))).toHaveLength(50);
  expect(await readMockAnswers(mocks.at(-2))).toBeNull();
});

test('a damaged page of the log is moved aside, and told once', async () => {
  cutInHalf('answers:3');
  const damaged = disk.values.get('answers:3');
  await relaunch();
  expect([toast(), setAside()]).toEqual([LOST_TESTS, [damaged]]);
  await relaunch();
  expect(toast()).toBeUndefined();
});

test('one bad record in the log costs only that test, and is told once', async () => {
  spoilSecondRow('answers:3');
  ['progress', 'mocks'].forEach((key) => disk.values.delete(key));
  await relaunch();
  expect(toast()).toBe(LOST_TESTS);
  await relaunch();
  expect([attempts(), await scores()]).toEqual([22 * 50, TAKEN.filter((_, at) => at !== 21)]);
  expect(toast()).toBeUndefined();
});

test.each(['answers', 'answers:2'])('a rebuild that finds %s gone says so', async (key) => {
  [key, 'progress'].forEach((each) => disk.values.delete(each));
  await relaunch();
  expect([attempts(), toast(), await scores()]).toEqual([13 * 50, LOST_TESTS, TAKEN]);
});

test('a damaged test under way is told once', async () => {
  await startMock();
  await play('rr');
  cutInHalf('activeSession');
  await relaunch();
  expect([quiz().phase, toast()]).toEqual([
    'idle',
    'The test you had started was damaged and could not be read',
  ]);
  await relaunch();
  expect(toast()).toBeUndefined();
});

test.each(['{"v":2,"que', 'null', '[]', '7', '{"v":1}', '{"v":2}', '{"records":[]}'])(
  '%s in every key is moved aside, and the app starts afresh',
  async (text) => {
    const keys = ['progress', 'sessions', 'answers', 'mocks', 'activeSession'];
    disk.values = new Map(keys.map((key) => [key, text]));
    await relaunch();
    await takeMock(12);
    await relaunch();
    expect([attempts(), await scores()]).toEqual([50, [12]]);
    expect(setAside()).toEqual(keys.map(() => text));
  },
);
