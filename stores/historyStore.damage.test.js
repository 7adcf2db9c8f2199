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
function spoilSecondRow(key) {
  const value = disk.json(key);
  (value.records ?? value.questions)[1] = null;
  disk.values.set(key, JSON.stringify(value));
}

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
  ])('%s is rebuilt from the log', async (_, damage) => {
    const shown = progress();
    damage();
    await relaunch();
    expect(progress()).toEqual(shown);
    expect(await scores()).toEqual(TAKEN);
    await practise('synonyms', 'r');
    expect(disk.json('sessions').records).toHaveLength(TAKEN.length + 1);
    expect(toast()).toBeUndefined();
  });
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
