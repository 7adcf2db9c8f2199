// Follows each recipe under "Changing the format" in docs/storage.md, on a released format's data.
import { z } from 'zod/v3';
import { keepFinished, loadMocks, readMockAnswers } from '../../stores/historyStore';
import { abandon, start } from '../../stores/quizStore';
import { history, play, progress, quiz, relaunch, scores, toast, topic } from '../../testing/child';
import { disk } from '../../testing/fakeDisk';
import fixture from '../../testing/storedFormats/3.json';
import { ACTIVE_FORMAT } from './activeSession';
import { MOCKS, SESSIONS } from './listSummaries';
import { LOG_FORMAT } from './log';
import { PROGRESS, QUESTION_COLUMNS } from './progressSummary';
import { ANSWER_COLUMNS, TEST_COLUMNS } from './records';
import { count, orNull } from './rows';

const PRACTICE = { kind: 'practice', topicId: 'synonyms', filter: 'all' };
const startWith = (details) =>
  start({ ...PRACTICE, ...details }, topic('synonyms').questions.slice(0, 2));
const raiseVersion = (format) => jest.replaceProperty(format, 'version', format.version + 1);

async function shown() {
  const { mocks } = await loadMocks();
  const answers = await readMockAnswers(mocks[0]);
  return { progress: progress(), mocks, answers, session: quiz().session, toast: toast() };
}

let before;
beforeEach(async () => {
  disk.values = new Map(Object.entries(fixture));
  await relaunch();
  before = await shown();
  disk.log = [];
});
afterEach(() => {
  jest.restoreAllMocks();
  for (const columns of [TEST_COLUMNS, ANSWER_COLUMNS, QUESTION_COLUMNS, MOCKS.columns]) {
    delete columns.hints;
  }
});

test('a field with no column is refused, by name', async () => {
  abandon();
  await expect(startWith({ hints: 2 })).rejects.toThrow('"hints" has no column');
});

test('a new field of a test is stored, and is null in older ones', async () => {
  TEST_COLUMNS.hints = orNull(count);
  await relaunch();
  expect(await shown()).toEqual({ ...before, session: { ...before.session, hints: null } });
  abandon();
  await startWith({ hints: 2 });
  await play('r');
  await relaunch();
  expect(quiz().session.hints).toBe(2);
});

test('a new field of an answer is stored in the log and in `progress`', async () => {
  ANSWER_COLUMNS.hints = orNull(count);
  QUESTION_COLUMNS.hints = orNull(count);
  await relaunch();
  const answer = { ...before.answers[0], hints: 2 };
  const times = { startedAt: 1, finishedAt: 2 };
  keepFinished({
    id: 'new',
    ...PRACTICE,
    ...times,
    questionIds: [answer.questionId],
    answers: [answer],
  });
  await disk.idle();
  // The first launch counts the test from the log, and the second reads the saved summary.
  await relaunch();
  await relaunch();
  expect(progress().questions[answer.questionId].latest.hints).toBe(2);
  expect((await shown()).answers[0]).toEqual({ ...answer, hints: null });
});

test('a new field of `progress` is worked out from the log, and no other key changes', async () => {
  const { add } = PROGRESS;
  QUESTION_COLUMNS.hints = orNull(count);
  jest.spyOn(PROGRESS, 'add').mockImplementation((summary, tests) => {
    const counted = add(summary, tests);
    for (const { questionId } of tests.flatMap(({ answers }) => answers)) {
      counted.questions[questionId].hints = 1;
    }
    return counted;
  });
  raiseVersion(PROGRESS);
  await relaunch();
  await relaunch();
  expect(disk.changedKeys()).toEqual(['progress']);
  expect(await shown()).toMatchObject(before);
  expect(new Set(Object.values(progress().questions).map(({ hints }) => hints))).toEqual(
    new Set([1]),
  );
});

test('a new field of `mocks` is worked out from the log, and no other key changes', async () => {
  const { recordsFor } = MOCKS;
  MOCKS.columns.hints = orNull(count);
  jest
    .spyOn(MOCKS, 'recordsFor')
    .mockImplementation((...test) => recordsFor(...test).map((mock) => ({ ...mock, hints: 1 })));
  raiseVersion(MOCKS);
  await relaunch();
  const mocks = before.mocks.map((mock) => ({ ...mock, hints: 1 }));
  expect([await shown(), disk.changedKeys()]).toEqual([{ ...before, mocks }, ['mocks']]);
});

test('a change of meaning reads older values through `older`', async () => {
  const markAsOld = (test) => test.with(3, 'unattempted');
  const { schema } = ACTIVE_FORMAT;
  const convert = z.any().transform((old) => ({ ...old, test: markAsOld(old.test) }));
  jest.replaceProperty(ACTIVE_FORMAT, 'older', { ...ACTIVE_FORMAT.older, 2: convert.pipe(schema) });
  raiseVersion(ACTIVE_FORMAT);
  await relaunch();
  expect(quiz().session).toEqual({ ...before.session, filter: 'unattempted' });
});

test('every version can be raised at once, and tests still count', async () => {
  [LOG_FORMAT, ACTIVE_FORMAT, PROGRESS, MOCKS, SESSIONS].forEach(raiseVersion);
  await relaunch();
  expect(await shown()).toEqual(before);
  abandon();
  await startWith({});
  await play('rw');
  const after = progress();
  await relaunch();
  expect([progress(), await scores(), history().isUnreadable]).toEqual([after, [31, 42], false]);
  expect(disk.json('sessions').v).toBe(SESSIONS.version);
});
