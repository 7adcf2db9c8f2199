import {
  attempts,
  history,
  practise,
  progress,
  quiz,
  relaunch,
  scores,
  takeMock,
  toast,
} from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { formatOneHistory } from '../testing/formatOne';
import { recount } from '../testing/recount';
import formatOne from '../testing/storedFormats/1.json';
import formatTwo from '../testing/storedFormats/2.json';
import { loadMocks, readMockAnswers } from './historyStore';
import { retryFailedReads } from './quizStore';

const BROWSER_CAPACITY = 5_000_000;
const LOST_TESTS = 'Some past answers were damaged and could not be read';

async function open(values) {
  disk.values = new Map(values);
  await relaunch();
}

/** What the child can see, and what the disk holds. */
async function outcome() {
  const { mocks } = await loadMocks();
  const { questionIds, ...session } = quiz().session ?? {};
  return { progress: progress(), mocks, session, values: new Map(disk.values) };
}

test.each([
  [1000, 20],
  [50, 1],
])('%i mocks migrate within 5 MB, though killed after every %i writes', async (days, writes) => {
  const old = formatOneHistory(days);
  disk.values = old.values;
  disk.capacity = BROWSER_CAPACITY;
  let kills = -1;
  do {
    disk.breakAfterChanges(writes, 'kill');
    await relaunch();
    kills += 1;
  } while (disk.wasKilled && kills < 100);

  expect(kills).toBeGreaterThan(10);
  expect([disk.wasKilled, toast()]).toEqual([false, undefined]);
  expect(Math.max(...[...disk.values.values()].map((text) => text.length))).toBeLessThan(256_000);
  disk.heal();
  expect(progress().questions).toMatchObject(old.questions);
  expect(progress().questions).toEqual(recount(old.tests));
  expect(await scores()).toEqual(old.scores);
  const { mocks } = await loadMocks();
  for (const day of [0, 6, days - 1]) {
    expect(await readMockAnswers(mocks[day])).toEqual(old.tests[4 * day + 3].answers);
  }
});

test.each([
  ['kill', 1, formatOne],
  ['fail', 1, formatOne],
  ['kill', 2, formatTwo],
  ['fail', 2, formatTwo],
])('a %s at any write of the upgrade from format %i changes nothing', async (fault, _, stored) => {
  await open(Object.entries(stored));
  const writes = disk.changedKeys().length;
  const unbroken = await outcome();
  expect(writes).toBeGreaterThan(0);
  for (let allowed = 0; allowed < writes; allowed += 1) {
    disk.breakAfterChanges(allowed, fault);
    await open(Object.entries(stored));
    disk.heal();
    // On iOS this reads back the write that failed, as if it had worked.
    if (fault === 'fail') await retryFailedReads();
    await relaunch();
    expect(await outcome()).toEqual(unbroken);
  }
});

test('a test that was filed but is still in the journal and saved for resume counts once', async () => {
  const { values, tests, questions, scores: taken } = formatOneHistory(3);
  const last = tests.at(-1);
  const entry = { v: 1, ...last, questionIds: last.answers.map((each) => each.questionId) };
  const { finishedAt, ...active } = { ...entry, answers: last.answers.slice(0, -1) };
  values
    .set(`finished:1:${last.id}`, JSON.stringify(entry))
    .set('activeSession', JSON.stringify(active));
  await open(values);
  expect(progress().questions).toMatchObject(questions);
  expect([await scores(), quiz().phase]).toEqual([taken, 'idle']);
});

test('mocks waiting in the journal are filed in the order they were taken', async () => {
  const { tests, scores: taken } = formatOneHistory(12);
  const entries = tests.map((test, turn) => [
    `finished:${turn + 1}:${test.id}`,
    JSON.stringify({ v: 1, ...test, questionIds: test.answers.map((each) => each.questionId) }),
  ]);
  await open(entries);
  expect(await scores()).toEqual(taken);
});

test('a mock said to be on page 1e9 of the log is found where it really is', async () => {
  const old = formatOneHistory(2);
  const list = JSON.parse(old.values.get('mocks'));
  list.records[0][3] = 1e9;
  await open(old.values.set('mocks', JSON.stringify(list)));
  expect([await scores(), toast()]).toEqual([old.scores, undefined]);
});

test('a reset under way is completed', async () => {
  await open(new Map(Object.entries(formatOne)).set('resetting', '{"v":1}'));
  expect([...disk.values.keys()]).toEqual(['entitlement']);
  expect([attempts(), quiz().phase]).toEqual([0, 'idle']);
});

test.each(['answers', 'answers:2', 'progress', 'mocks', 'sessions'])(
  'format 1 that had lost %s keeps every status and score',
  async (key) => {
    const old = formatOneHistory(10);
    old.values.delete(key);
    await open(old.values);
    await relaunch();
    expect(progress().questions).toMatchObject(old.questions);
    expect([progress().lastMock.score, await scores()]).toEqual([old.scores.at(-1), old.scores]);
  },
);

test('on a full disk, format 1 shows its old pies until it can be converted', async () => {
  const old = formatOneHistory(10);
  disk.capacity = 0;
  await open(old.values);
  expect(progress().questions).toMatchObject(old.questions);
  disk.capacity = Infinity;
  await retryFailedReads();
  expect(progress().questions).toEqual(recount(old.tests));
});

test('tests taken while format 1 cannot be read are added to it later', async () => {
  const old = formatOneHistory(10);
  disk.fail('read', 'mocks');
  await open(old.values);
  expect(history().isUnreadable).toBe(true);
  await practise('synonyms', 'rr');
  await takeMock(9);
  disk.heal();
  await retryFailedReads();
  const oldAttempts = Object.values(old.questions).reduce((sum, each) => sum + each.attempts, 0);
  expect([attempts(), await scores()]).toEqual([oldAttempts + 52, [...old.scores, 9]]);
});

test('a page that fails to read once keeps its mock scores, though a new test comes first', async () => {
  const old = formatOneHistory(10);
  disk.failOnce('read', 'answers:2');
  await open(old.values);
  await takeMock(9);
  await practise('synonyms', 'rr');
  await relaunch();
  expect(await scores()).toEqual([...old.scores, 9]);
});

test.each([
  ['an answer with no time', (records) => (records[3][2][0][3] = null)],
  ['a malformed row', (records) => (records[3] = null)],
])('a mock with %s keeps its score, and the loss is told', async (_, spoil) => {
  const old = formatOneHistory(2);
  const page = JSON.parse(old.values.get('answers'));
  spoil(page.records);
  await open(old.values.set('answers', JSON.stringify(page)));
  expect([toast(), await scores()]).toEqual([LOST_TESTS, old.scores]);
});
