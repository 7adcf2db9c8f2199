// A summary finds its place in the log again, whatever the device's clock did meanwhile.
import fc from 'fast-check';
import { history, progress, relaunch, scores, summariesWritten, toast } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { asFormatTwo } from '../testing/formatTwo.mjs';
import { recount } from '../testing/recount';
import { keepFinished } from './historyStore';

const DAY_MS = 86_400_000;
const OPTIONS = { r: 0, w: 1, s: null };
const SUMMARIES = ['progress', 'mocks', 'sessions'];

let tests;
beforeEach(async () => {
  jest.useFakeTimers();
  tests = [];
  await relaunch();
});

/** A mock of one question for each move (r is right, w wrong, s a skip), three days apart from `day`. */
async function take(moves, day, questionId = 'word') {
  for (const [turn, move] of [...moves].entries()) {
    const isCorrect = move === 'r';
    const at = (day + 3 * turn) * DAY_MS;
    tests.push({
      ...{ id: `test${tests.length}`, kind: 'mock', topicId: null, filter: 'all' },
      ...{ startedAt: at, finishedAt: at, questionIds: [questionId] },
      answers: [{ questionId, chosenIndex: OPTIONS[move], isCorrect, timeMs: 1000 }],
    });
    keepFinished(tests.at(-1));
  }
  await summariesWritten();
}

/** The log takes these tests, but the summaries are left as they were. */
async function takeUncounted(...taken) {
  disk.fault = ({ type, key }) =>
    type === 'write' && SUMMARIES.includes(key) ? 'fail' : undefined;
  await take(...taken);
  disk.heal();
}

function rewindToFormatTwo() {
  disk.values = new Map(Object.entries(asFormatTwo(Object.fromEntries(disk.values))));
}

async function expectEachCountedOnce() {
  await relaunch();
  expect(progress().questions).toEqual(recount(tests));
  expect(await scores()).toEqual(tests.map(({ answers }) => Number(answers[0].isCorrect)));
  expect([progress().lastMock.id, toast()]).toEqual([tests.at(-1).id, undefined]);
}

describe.each([
  ['a steady clock', 500],
  ['a clock put back', 1],
])('with %s', (_, laterDay) => {
  test.each([2, 25])('a bookmark of 1e9 skips none of %i uncounted tests', async (count) => {
    await take('rrr', 400);
    await takeUncounted('w'.repeat(count), laterDay);
    for (const key of SUMMARIES) disk.edit(key, ({ seen }) => (seen.page = 1e9));
    await expectEachCountedOnce();
  });

  test('the loss of the last two pages counts no test again', async () => {
    await take('r'.repeat(9), 400);
    await take('r', 430, 'another');
    await take('r', 433, 'another');
    await take('w'.repeat(11), laterDay);
    ['answers:2', 'answers:3'].forEach((key) => disk.values.delete(key));
    await expectEachCountedOnce();
  });

  test('an upgrade shows the mock that was taken last', async () => {
    await take('r', 400);
    await takeUncounted('w', laterDay);
    rewindToFormatTwo();
    await expectEachCountedOnce();
  });

  test('an upgrade keeps a red whose answer is lost', async () => {
    await take('r'.repeat(10), 400);
    await take('w', laterDay);
    await take('r'.repeat(10), 600, 'another');
    rewindToFormatTwo();
    disk.values.delete('answers:2');
    await relaunch();
    expect(progress().questions.word).toMatchObject({ status: 'incorrect', run: 0, misses: 1 });
  });

  test('Home takes the last mock from the list, if the log and `progress` have lost it', async () => {
    await take('r'.repeat(10), 400);
    await take('w', laterDay);
    for (const key of ['answers:2', 'progress']) disk.values.set(key, '{"v":');
    await relaunch();
    expect(progress().lastMock).toMatchObject({ id: 'test10', score: 0 });
  });
});

test('tests taken after the last pages are lost count, though no summary could be saved', async () => {
  await take('r'.repeat(21), 1);
  ['answers:2', 'answers:3'].forEach((key) => disk.values.delete(key));
  disk.fail('write');
  await relaunch();
  await takeUncounted('ww', 100);
  await expectEachCountedOnce();
});

test('a word mended while an upgrade waits earns no star, though its miss is lost', async () => {
  await take('w', 1);
  await take('r'.repeat(10), 4, 'another');
  rewindToFormatTwo();
  disk.failOnce('read', 'answers');
  await relaunch();
  expect(history().isUnreadable).toBe(true);
  disk.values.delete('answers');
  await take('r', 100);
  await relaunch();
  expect(progress().questions.word).toMatchObject({ status: 'correct', attempts: 2, run: 0 });
});

test('whichever pages are lost, an upgrade keeps every status and latest answer', async () => {
  const anyTest = fc.tuple(
    fc.constantFrom(...'rrws'),
    fc.integer({ min: 1, max: 60 }),
    fc.constantFrom(...'abcdefgh'),
  );
  const anyPast = fc.array(anyTest, { minLength: 31, maxLength: 40 });
  const anyLoss = fc.subarray(['answers', 'answers:2', 'answers:4']);
  await fc.assert(
    fc.asyncProperty(anyPast, anyLoss, async (past, lostKeys) => {
      disk.wipe();
      tests = [];
      await relaunch();
      // Each test has a time of its own, in no order, as if the clock were moved between them.
      for (const [move, day, id] of past) await take(move, day + tests.length / 64, id);
      rewindToFormatTwo();
      lostKeys.forEach((key) => disk.values.delete(key));
      await relaunch();
      await relaunch();
      for (const [id, { status, attempts, latest }] of Object.entries(recount(tests))) {
        expect(progress().questions[id]).toMatchObject({ status, attempts, latest });
      }
      expect(progress().lastMock.id).toBe(tests.at(-1).id);
    }),
    { numRuns: 25 },
  );
});
