import { z } from 'zod/v3';
import { MOCK_LENGTH } from '../../rules/selection';
import { append, keyOf, keysOf, LOG, pageOf, pageSchema, readPage, writePage } from './log';
import { activeSchema, count, id, moment, packRows, packTest, unpackFinished } from './records';
import { foldLog } from './summaries';
import { PROGRESS } from './summaryKinds';

// Format 1. These check only what converting needs: format 2's schemas check the result.
const oldTest = z.object({ questionIds: z.array(id), answers: z.array(z.any()) }).passthrough();
const oldActive = oldTest.transform((test) => ({ test: packTest(test) })).pipe(activeSchema);
const oldAnswers = z.tuple([id, moment, z.array(z.array(z.any()))]);
const oldMock = z.tuple([id, moment, count, count.min(1)]);
const oldSession = z.tuple([id, id, id.nullable(), id, moment, moment]);
const status = z.enum(['correct', 'incorrect']);
const oldQuestion = z.object({ status, lastAnsweredAt: moment, attempts: count });
const oldProgress = z.object({ questions: z.record(oldQuestion.nullable().catch(null)) });

const keysInOrder = (vault, name) => keysOf(vault, name).sort((a, b) => pageOf(a) - pageOf(b));
const readOld = async (vault, key, schema) =>
  (await vault.isCurrent(key)) ? null : vault.read(key, schema, 1);

/** A test under way is converted as it is read. Resuming it writes it as format 2. */
export const readOldActive = (vault, key) => readOld(vault, key, oldActive);

/** The keys of a list that are still in format 1, and their good rows. */
async function readOldList(vault, name, schema) {
  const list = { keys: [], rows: [] };
  for (const key of keysInOrder(vault, name)) {
    const old = await readOld(vault, key, pageSchema);
    if (old) list.keys.push(key);
    if (old) list.rows.push(...old.records.filter((row) => schema.safeParse(row).success));
  }
  return list;
}

async function convertLog(vault) {
  const sessions = await readOldList(vault, 'sessions', oldSession);
  const mocks = await readOldList(vault, 'mocks', oldMock);
  const details = new Map(sessions.rows.map((row) => [row[0], row]));
  function join([id, at, rows], score = null) {
    const kind = score !== null || rows.length === MOCK_LENGTH ? 'mock' : 'practice';
    return [...(details.get(id) ?? [id, kind, null, 'all', at, at]), score, packRows(rows)];
  }
  const convert = (row) => oldAnswers.safeParse(row).success && join(row);
  const byFinish = (a, b) => unpackFinished(a).finishedAt - unpackFinished(b).finishedAt;

  const pages = new Set([
    ...keysInOrder(vault, LOG).map(pageOf),
    ...mocks.rows.map((row) => row[3]),
  ]);
  for (const page of pages) {
    const old = await readOld(vault, keyOf(LOG, page), pageSchema);
    if (!old && mocks.rows.length === 0) continue;
    const records = old ? old.records.map(convert) : await readPage(vault, page);
    const good = records.filter(unpackFinished);
    if (good.length < records.length) vault.onDamage(LOG);
    // A mock whose answers are lost or bad enters the log with its score alone.
    const scores = mocks.rows
      .filter(([id, , , logPage]) => logPage === page && !good.some((record) => record[0] === id))
      .map(([id, takenAt, score]) => join([id, takenAt, []], score))
      .filter(unpackFinished);
    if (scores.length > 0) await writePage(vault, page, [...good, ...scores].sort(byFinish));
    else if (old) await writePage(vault, page, good);
  }
  await vault.erase([...sessions.keys, ...mocks.keys]);
}

/** The old progress may have outlived a page of answers, and so know more than the log. */
function mergeQuestion(logged, old) {
  const attempts = Math.max(old.attempts, logged?.attempts ?? 0);
  if (logged?.lastAnsweredAt >= old.lastAnsweredAt) return { ...logged, attempts };
  const isLatestKnown = logged?.latest.at > old.lastAnsweredAt;
  return { ...old, attempts, latest: isLatestKnown ? logged.latest : null };
}

/** Converts format 1 in place. Each step skips what is done, and `progress` goes last. */
export async function migrate(vault) {
  const journal = keysInOrder(vault, 'finished');
  if ((await vault.isCurrent(PROGRESS.key)) && journal.length === 0) return;
  await convertLog(vault);
  for (const key of journal) {
    const test = await readOld(vault, key, oldTest);
    if (test) await append(vault, test);
    await vault.erase([key]);
  }
  const progress = await readOld(vault, PROGRESS.key, oldProgress);
  if (!progress) return;
  const summary = await foldLog(vault, PROGRESS, PROGRESS.empty);
  const questions = { ...summary.questions };
  for (const [id, old] of Object.entries(progress.questions)) {
    if (old) questions[id] = mergeQuestion(questions[id], old);
  }
  await vault.write(PROGRESS.key, PROGRESS.pack({ ...summary, questions }));
}
