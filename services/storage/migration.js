// Converts format 1's log, which needs the details that format 1 kept under other keys.
import { z } from 'zod/v3';
import { MOCK_LENGTH } from '../../rules/selection';
import { letPageDraw } from './letPageDraw';
import { append, keyOf, keysOf, LOG, pageOf, readPage, writePage } from './log';
import { idOf, packTest, unpackFinished } from './records';
import { count, moment, orNull, text, unpackRow, upTo } from './rows';
import { readValue, versionOf } from './vault';

// More than format 1 had room for. A higher page is damage, and walking up to it would hang the launch.
const MOST_OLD_PAGES = 1000;

// Format 1's columns. They are loose, because each converted test is checked as a format 2 one.
const anything = (value) => value ?? null;
const list = (value) => (Array.isArray(value) ? value : undefined);
const OLD_ANSWER = {
  questionId: text,
  chosenIndex: anything,
  isCorrect: anything,
  timeMs: anything,
};
const OLD_TEST = { id: text, finishedAt: moment, rows: list };
const OLD_MOCK = {
  id: text,
  finishedAt: moment,
  score: count,
  logPage: (page) => upTo(MOST_OLD_PAGES)(page) || undefined,
};
const OLD_SESSION = {
  id: text,
  kind: text,
  topicId: orNull(text),
  filter: text,
  startedAt: moment,
  finishedAt: moment,
};
const OLD_PAGE = { version: 1, schema: z.object({ records: z.custom(Array.isArray) }) };

const fieldsOf = (columns) =>
  Object.fromEntries(Object.keys(columns).map((name) => [name, z.any()]));

/** A test as format 1 kept it while it was under way, or in the journal of tests yet to be filed. */
export const formatOneTest = z.object({
  ...fieldsOf(OLD_SESSION),
  questionIds: z.array(z.string()),
  answers: z.array(z.object(fieldsOf(OLD_ANSWER))),
});

const keysInOrder = (disk, name) => keysOf(disk, name).sort((a, b) => pageOf(a) - pageOf(b));
const readOldPage = async (disk, key) =>
  (await versionOf(disk, key)) === 1 ? readValue(disk, key, OLD_PAGE) : null;

/** The keys of a list that are still in format 1, and their undamaged records. */
async function readOldList(disk, name, columns) {
  const keys = [];
  const records = [];
  for (const key of keysInOrder(disk, name)) {
    const old = await readOldPage(disk, key);
    if (!old) continue;
    keys.push(key);
    records.push(...old.records.flatMap((row) => unpackRow(columns, row) ?? []));
  }
  return { keys, records };
}

async function convertLog(disk) {
  const sessions = await readOldList(disk, 'sessions', OLD_SESSION);
  const mocks = await readOldList(disk, 'mocks', OLD_MOCK);
  const detailsById = new Map(sessions.records.map((details) => [details.id, details]));

  function toRecord({ id, finishedAt, score = null }, answers) {
    const kind = score !== null || answers.length === MOCK_LENGTH ? 'mock' : 'practice';
    const guessed = { id, kind, filter: 'all', startedAt: finishedAt, finishedAt };
    return packTest({ ...(detailsById.get(id) ?? guessed), score, questionIds: [], answers });
  }
  function convert(row) {
    const test = unpackRow(OLD_TEST, row);
    const answers = test?.rows.map((fields) => unpackRow(OLD_ANSWER, fields));
    return answers?.every(Boolean) ? toRecord(test, answers) : null;
  }
  const byFinish = (a, b) => unpackFinished(a).finishedAt - unpackFinished(b).finishedAt;

  const mockPages = mocks.records.map(({ logPage }) => logPage);
  for (const page of new Set([...keysInOrder(disk, LOG).map(pageOf), ...mockPages])) {
    await letPageDraw();
    const old = await readOldPage(disk, keyOf(LOG, page));
    if (!old && !mockPages.includes(page)) continue;
    const all = old ? old.records.map(convert) : (await readPage(disk, page)).records;
    const records = all.filter(unpackFinished);
    if (records.length < all.length) disk.onDamage(LOG);
    // A mock whose answers are lost or damaged enters the log with its score alone.
    const scores = mocks.records
      .filter(({ id, logPage }) => logPage === page && !records.some((each) => idOf(each) === id))
      .map((mock) => toRecord(mock, []))
      .filter(unpackFinished);
    if (scores.length > 0)
      await writePage(disk, page, { records: [...records, ...scores].sort(byFinish) });
    else if (old) await writePage(disk, page, { records });
  }
  await disk.erase([...sessions.keys, ...mocks.keys]);
}

/**
 * Works in place and skips what is already done, so it can be killed at any write. `progress` is
 * upgraded only after this has finished, so a later version there means that there is nothing to do.
 */
export async function migrate(disk) {
  const journal = keysInOrder(disk, 'finished');
  if ((await versionOf(disk, 'progress')) > 1 && journal.length === 0) return;
  await convertLog(disk);
  for (const key of journal) {
    const test = await readValue(disk, key, { version: 1, schema: formatOneTest });
    if (test) await append(disk, packTest(test));
    await disk.erase([key]);
  }
}
