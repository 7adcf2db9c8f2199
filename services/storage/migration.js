import { z } from 'zod/v3';
import { MOCK_LENGTH } from '../../rules/selection';
import { keyOf, LOG, pageSchema, pagesIn } from './keys';
import { activeSchema, count, id, moment, packQuestions, packTest } from './records';
import { foldLog } from './summaries';
import { PROGRESS } from './summaryKinds';
import { nullIfOtherFormat } from './vault';

// Format 1. These check only what converting needs: format 2 checks the rest when it is read.
const oldTest = z.object({ questionIds: z.array(id), answers: z.array(z.any()) }).passthrough();
const oldAnswers = z.tuple([id, moment, z.array(z.array(z.any()))]);
const oldMock = z.tuple([id, moment, count, count.min(1)]);
const oldSession = z.tuple([id, id, id.nullable(), id, moment, moment]);
const status = z.enum(['correct', 'incorrect']);
const oldQuestion = z.object({ status, lastAnsweredAt: moment, attempts: count });
const oldProgress = z.object({ questions: z.record(oldQuestion.nullable().catch(null)) });

/** A test under way is converted as it is read. Resuming it writes it as format 2. */
export const oldActive = oldTest.transform((test) => ({ test: packTest(test) })).pipe(activeSchema);

const journalIn = (keys) => keys.filter((key) => key.startsWith('finished:'));
export const hasJournal = (keys) => journalIn(keys).length > 0;
const turnOf = (key) => Number(key.split(':')[1]);
const byFinish = (a, b) => a[1] - b[1];
const allOf = (pages) => [...pages.values()].flat();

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

/**
 * Turns format 1 into format 2 in place, a key at a time. Each step skips what is already done,
 * and `progress` goes last, so a migration that is cut short is simply run again.
 */
export async function migrate(vault, log, keys) {
  const readOld = (key, schema) =>
    keys.includes(key) ? vault.read(key, schema, 1).catch(nullIfOtherFormat) : null;
  async function readOldPages(name, schema) {
    const pages = new Map();
    for (const page of pagesIn(keys, name)) {
      const old = await readOld(keyOf(name, page), pageSchema);
      const rows = old?.records.filter((row) => schema.safeParse(row).success);
      if (rows) pages.set(page, rows);
    }
    return pages;
  }

  const sessions = await readOldPages('sessions', oldSession);
  const mocks = await readOldPages('mocks', oldMock);
  const answers = await readOldPages(LOG, oldAnswers);
  const converted = pagesIn(await vault.keys(), LOG).filter((page) => !answers.has(page));
  // A mock whose answers were lost enters the log with its score alone.
  for (const [id, takenAt, score, page] of allOf(mocks)) {
    const tests = answers.get(page) ?? [];
    if (converted.includes(page) || tests.some((test) => test[0] === id)) continue;
    answers.set(page, [...tests, [id, takenAt, [], score]].sort(byFinish));
  }
  const details = new Map(allOf(sessions).map((row) => [row[0], row]));
  for (const [page, tests] of answers) {
    await vault.write(keyOf(LOG, page), { records: tests.map((test) => joinTest(test, details)) });
  }
  await vault.erase([...sessions.keys()].map((page) => keyOf('sessions', page)));
  await vault.erase([...mocks.keys()].map((page) => keyOf('mocks', page)));

  for (const key of journalIn(keys).sort((a, b) => turnOf(a) - turnOf(b))) {
    const test = await readOld(key, oldTest);
    if (test) await log.append(await vault.keys(), test);
    await vault.erase([key]);
  }

  const progress = await readOld(PROGRESS.key, oldProgress);
  if (!progress) return;
  const summary = await foldLog(log, await vault.keys(), PROGRESS, PROGRESS.empty);
  const questions = { ...summary.questions };
  for (const [id, old] of Object.entries(progress.questions)) {
    if (old) questions[id] = mergeQuestion(questions[id], old);
  }
  await vault.write(PROGRESS.key, PROGRESS.pack({ ...summary, questions }));
}
