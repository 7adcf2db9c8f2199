import { z } from 'zod/v3';
import { MOCK_LENGTH } from '../../rules/selection';
import { keyOf, LOG, pageSchema, pagesIn } from './keys';
import {
  activeSchema,
  count,
  id,
  moment,
  packQuestions,
  packTest,
  unpackFinished,
} from './records';
import { foldLog } from './summaries';
import { PROGRESS } from './summaryKinds';
import { nullIfOtherFormat } from './vault';

// Format 1. These check only what converting needs: format 2's schemas check the result.
const oldTest = z.object({ questionIds: z.array(id), answers: z.array(z.any()) }).passthrough();
const oldAnswers = z.tuple([id, moment, z.array(z.array(z.any()))]);
const oldMock = z.tuple([id, moment, count, count.min(1)]);
const oldSession = z.tuple([id, id, id.nullable(), id, moment, moment]);
const status = z.enum(['correct', 'incorrect']);
const oldQuestion = z.object({ status, lastAnsweredAt: moment, attempts: count });
const oldProgress = z.object({ questions: z.record(oldQuestion.nullable().catch(null)) });

/** A test under way is converted as it is read. Resuming it writes it as format 2. */
export const oldActive = oldTest.transform((test) => ({ test: packTest(test) })).pipe(activeSchema);

const journalKeys = (vault) => vault.keys().filter((key) => key.startsWith('finished:'));
export const hasJournal = (vault) => journalKeys(vault).length > 0;
const turnOf = (key) => Number(key.split(':')[1]);
const byFinish = (a, b) => unpackFinished(a).finishedAt - unpackFinished(b).finishedAt;

const readOld = async (vault, key, schema) =>
  vault.keys().includes(key) ? vault.read(key, schema, 1).catch(nullIfOtherFormat) : null;

/** The keys of a list that are still in format 1, and their good rows. */
async function readOldList(vault, name, schema) {
  const list = { keys: [], rows: [] };
  for (const key of pagesIn(vault.keys(), name).map((page) => keyOf(name, page))) {
    const old = await readOld(vault, key, pageSchema);
    if (!old) continue;
    list.keys.push(key);
    list.rows.push(...old.records.filter((row) => schema.safeParse(row).success));
  }
  return list;
}

function joinTest([id, finishedAt, rows, score = null], details) {
  const kindByLength = score !== null || rows.length === MOCK_LENGTH ? 'mock' : 'practice';
  const sessionRow = details.get(id) ?? [id, kindByLength, null, 'all', finishedAt, finishedAt];
  return [...sessionRow, score, packQuestions(rows)];
}

/** The old progress may have outlived a page of answers, and so know more than the log. */
function mergeQuestion(logged, old) {
  const attempts = Math.max(old.attempts, logged?.attempts ?? 0);
  if (logged?.lastAnsweredAt >= old.lastAnsweredAt) return { ...logged, attempts };
  const isLatestKnown = logged?.latest.at > old.lastAnsweredAt;
  return { ...old, attempts, latest: isLatestKnown ? logged.latest : null };
}

/** A mock whose answers are lost or bad enters the log with its score alone. */
async function convertPage(vault, log, page, mocks, details) {
  const old = await readOld(vault, keyOf(LOG, page), pageSchema);
  const convert = (row) => oldAnswers.safeParse(row).success && joinTest(row, details);
  const ownMocks = mocks.filter(([, , , logPage]) => logPage === page);
  if (!old && ownMocks.length === 0) return;
  const records = old ? old.records.map(convert) : await log.read(page);
  const good = records.filter(unpackFinished);
  if (good.length < records.length) log.reportLoss();
  const scoresAlone = ownMocks
    .filter(([id]) => !good.some((record) => record[0] === id))
    .map(([id, takenAt, score]) => joinTest([id, takenAt, [], score], details))
    .filter(unpackFinished);
  if (scoresAlone.length > 0) await log.write(page, [...good, ...scoresAlone].sort(byFinish));
  else if (old) await log.write(page, good);
}

async function convertLists(vault, log) {
  const sessions = await readOldList(vault, 'sessions', oldSession);
  const mocks = await readOldList(vault, 'mocks', oldMock);
  const details = new Map(sessions.rows.map((row) => [row[0], row]));
  const pages = new Set([...log.pages(), ...mocks.rows.map(([, , , logPage]) => logPage)]);
  for (const page of pages) await convertPage(vault, log, page, mocks.rows, details);
  await vault.erase([...sessions.keys, ...mocks.keys]);
}

async function emptyJournal(vault, log) {
  for (const key of journalKeys(vault).sort((a, b) => turnOf(a) - turnOf(b))) {
    const test = await readOld(vault, key, oldTest);
    if (test) await log.append(test);
    await vault.erase([key]);
  }
}

async function convertProgress(vault, log) {
  const progress = await readOld(vault, PROGRESS.key, oldProgress);
  if (!progress) return;
  const summary = await foldLog(log, PROGRESS, PROGRESS.empty);
  const questions = { ...summary.questions };
  for (const [id, old] of Object.entries(progress.questions)) {
    if (old) questions[id] = mergeQuestion(questions[id], old);
  }
  await vault.write(PROGRESS.key, PROGRESS.pack({ ...summary, questions }));
}

/**
 * Turns format 1 into format 2 in place, a key at a time. Each step skips what is already done,
 * and `progress` goes last, so a migration that is cut short is simply run again.
 */
export async function migrate(vault, log) {
  await convertLists(vault, log);
  await emptyJournal(vault, log);
  await convertProgress(vault, log);
}
