import { history, practise, progress, relaunch, scores, toast } from '../testing/child';
import { disk } from '../testing/fakeDisk';
import { formatOneHistory } from '../testing/formatOne';
import { asFormatTwo } from '../testing/formatTwo.mjs';
import { recount } from '../testing/recount';
import { keepFinished } from './historyStore';
import { retryFailedReads } from './quizStore';

const DAY_MS = 86_400_000;
const pies = (questions) =>
  Object.entries(questions)
    .map(([id, { status }]) => [id, status])
    .sort();

function rewindToFormatTwo() {
  disk.values = new Map(Object.entries(asFormatTwo(Object.fromEntries(disk.values))));
  disk.log = [];
}

async function leaveFormatTwo(days) {
  const past = formatOneHistory(days);
  disk.values = past.values;
  await relaunch();
  rewindToFormatTwo();
  return past;
}

test('at 1,000 mocks the stars are worked out once, and only `progress` is written', async () => {
  const past = await leaveFormatTwo(1000);
  await relaunch();
  expect([disk.changedKeys(), toast()]).toEqual([['progress'], undefined]);
  expect(progress().questions).toEqual(recount(past.tests));
  expect(await scores()).toEqual(past.scores);

  disk.log = [];
  await relaunch();
  expect(disk.log.filter(({ key }) => key?.startsWith('answers'))).toHaveLength(1);
  expect(disk.changedKeys()).toEqual([]);
});

test('on a full disk the stars are still shown', async () => {
  const past = await leaveFormatTwo(10);
  disk.capacity = disk.size();
  await relaunch();
  expect([progress().questions, toast()]).toEqual([recount(past.tests), undefined]);
  expect(disk.json('progress').v).toBe(2);
});

test('until the rebuild can finish, the old pies are shown, with new tests added', async () => {
  const past = await leaveFormatTwo(10);
  // A page from a newer release cannot be read, and unlike a failed read iOS does not forget it.
  disk.edit('answers', (page) => (page.v += 1));
  await relaunch();
  const tests = [...past.tests, await practise('synonyms', 'rw')];
  await relaunch();
  expect(pies(progress().questions)).toEqual(pies(recount(tests)));
  expect([history().isUnreadable, disk.json('progress').v]).toEqual([true, 2]);

  disk.edit('answers', (page) => (page.v -= 1));
  await relaunch();
  expect([progress().questions, history().isUnreadable]).toEqual([recount(tests), false]);
});

test('if no page can be read the old pies are shown, and keep their rows', async () => {
  const past = await leaveFormatTwo(20);
  disk.fault = ({ type, key }) => (type === 'read' && /^answers/.test(key) ? 'fail' : undefined);
  await relaunch();
  expect(pies(progress().questions)).toEqual(pies(recount(past.tests)));
  disk.heal();
  await retryFailedReads();
  expect(pies(progress().questions)).toEqual(pies(recount(past.tests)));
  expect(disk.json('progress').v).toBe(3);
});

describe('when the log has lost a page', () => {
  const ANSWERS = { r: [0, true], w: [1, false], s: [null, false] };

  /** One question, met every three days. Each `|` starts a new page of the log. */
  async function upgradeAfter(moves, lostKey) {
    await relaunch();
    const turns = moves.split('|').flatMap((page) => [...page.padEnd(10, '.')]);
    turns.forEach((move, turn) => {
      const questionId = move === '.' ? 'another' : 'word';
      const [chosenIndex, isCorrect] = ANSWERS[move] ?? ANSWERS.r;
      const at = (turn + 1) * 3 * DAY_MS;
      keepFinished({
        ...{ id: `test${turn}`, kind: 'practice', topicId: null, filter: 'all' },
        ...{ startedAt: at, finishedAt: at, questionIds: [questionId] },
        answers: [{ questionId, chosenIndex, isCorrect, timeMs: 1000 }],
      });
    });
    await disk.idle();
    await relaunch();
    rewindToFormatTwo();
    disk.values.delete(lostKey);
    await relaunch();
    await relaunch();
    return progress().questions.word;
  }

  test.each([
    ['a green is kept, with no star', 'r|.', 'answers', ['correct', 1, 0, 0]],
    ['a red is kept, with one miss', 'ww|.', 'answers', ['incorrect', 2, 1, 0]],
    ['a lost miss still takes the star', 'r|w', 'answers:2', ['incorrect', 2, 1, 0]],
    ['a lost skip still takes the star', 'r|s', 'answers:2', ['correct', 1, 1, 0]],
    ['a red outlasts a later skip', 'w|s', 'answers', ['incorrect', 1, 1, 0]],
    ['a mended word is not taken for a first try', 'w|r', 'answers', ['correct', 2, 0, 0]],
    ['a star that the rest of the log proves is given', 'w|rr', 'answers', ['correct', 3, 0, 1]],
  ])('%s', async (_, moves, lostKey, expected) => {
    const { status, attempts, misses, run } = await upgradeAfter(moves, lostKey);
    expect([status, attempts, misses, run]).toEqual(expected);
  });
});
