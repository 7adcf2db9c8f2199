// Keeps the summaries up to date with the log. A kind of summary is a format (see vault.js) with:
// - `key`, and the `firstPage` and `lastPage` of the log that it covers;
// - `empty`, `add(summary, tests, page)` and `pack(summary)`;
// - `hasCounted(summary, test)`, for finding its place again when its bookmark is wrong;
// - `keepLost(rebuilt, old)`, which adds what an older version knew and the log has since lost.
import { z } from 'zod/v3';
import { lastPageOf, LOG, readPage } from './log';
import { idOf, unpackFinished } from './records';
import { decode, moveAside, writeValue } from './vault';

/**
 * A summary's `seen` is its bookmark: the `page` of the log that it has reached, the `ids` of the
 * last tests that it counted, and how many `gaps` (lost pages and damaged records) it had to skip.
 */
export const bookmarkSchema = z.object({
  page: z.number().int().min(1),
  ids: z.array(z.string()),
  gaps: z.number().int().min(0).default(0),
});

// A test that is finished again after a kill can be on two pages, so `ids` reaches into the one before.
const EARLIER_IDS_KEPT = 10;

/** The lists are only ever made from the log, so if one exists, the log once had a first page. */
const endOfLog = (disk) =>
  Math.max(lastPageOf(disk, LOG), Number(disk.has('sessions') || disk.has('mocks')));

/** Adds the tests on one page that the summary has not seen. Returns it unchanged if there are none. */
function addPage(kind, summary, page, { records, isLost }) {
  const { seen } = summary;
  const unseen = records.filter((record) => !seen.ids.includes(idOf(record)));
  if (page === seen.page && unseen.length === 0) return summary;
  const tests = unseen.map(unpackFinished).filter(Boolean);
  const ids = [...seen.ids, ...unseen.map(idOf)].slice(-records.length - EARLIER_IDS_KEPT);
  const gaps = seen.gaps + unseen.length - tests.length + (isLost ? 1 : 0);
  return { ...kind.add(summary, tests, page), seen: { page, ids, gaps } };
}

async function addUnseen(disk, kind, summary, read = readPage) {
  const lastPage = Math.min(endOfLog(disk), kind.lastPage);
  for (let page = Math.max(summary.seen.page, kind.firstPage); page <= lastPage; page += 1) {
    summary = addPage(kind, summary, page, await read(disk, page));
  }
  // Once the log has gone past a summary's last page, that page need never be read for it again.
  const isComplete = endOfLog(disk) > kind.lastPage && summary.seen.page <= kind.lastPage;
  return isComplete ? { ...summary, seen: { ...summary.seen, page: kind.lastPage + 1 } } : summary;
}

/** New tests would go in front of a bookmark that is past the log's end, and never be counted. */
async function moveBookmarkBack(disk, kind, summary) {
  const page = Math.max(endOfLog(disk), kind.firstPage);
  if (summary.seen.page <= page) return summary;
  const tests = (await readPage(disk, page)).records.map(unpackFinished);
  const counted = tests.filter((test) => test && kind.hasCounted(summary, test));
  const ids = [...new Set([...summary.seen.ids, ...counted.map(({ id }) => id)])];
  return { ...summary, seen: { ...summary.seen, page, ids } };
}

/** Resolves to `{ body, isCurrent }`. There is no body if the summary is missing or corrupt. */
export async function readSummary(disk, kind) {
  const text = await disk.read(kind.key);
  if (text === null) return {};
  const { version, body } = decode(text, kind);
  // A full disk has no room for the corrupt text, but that must not stop the rebuild.
  if (!body) await moveAside(disk, kind.key, text).catch(() => {});
  return { body, isCurrent: Boolean(body) && version === kind.version };
}

/** Stops at the first page that fails to read, because iOS may forget each one that does. */
async function rebuild(disk, kind, old) {
  const empty = { ...kind.empty, seen: { page: 0, ids: [], gaps: 0 } };
  const rebuilt = await addUnseen(disk, kind, empty);
  if (!old) {
    if (rebuilt.seen.gaps > 0) disk.onDamage(LOG);
    return rebuilt;
  }
  const page = Math.max(rebuilt.seen.page, kind.firstPage);
  const seen = { ...rebuilt.seen, page, gaps: old.seen?.gaps ?? 0 };
  return { ...kind.keepLost(rebuilt, old), seen };
}

/** Carries on past one page that fails to read. A second stops it, because iOS may forget each. */
async function catchUp(disk, kind, start) {
  let isWhole = true;
  function skipUnreadablePage(error) {
    if (!isWhole) throw error;
    isWhole = false;
    return { records: [] };
  }
  const read = (...page) => readPage(...page).catch(skipUnreadablePage);
  const summary = await addUnseen(disk, kind, await moveBookmarkBack(disk, kind, start), read);
  if (summary.seen.gaps > start.seen.gaps) disk.onDamage(LOG);
  return { summary, isWhole };
}

/**
 * Returns the one routine that counts a finished test, recovers from a kill, mends damage and
 * upgrades. It resolves to `{ summary, isWhole, changedFrom }`: a summary is whole if every page could
 * be read, and `changedFrom` is the first page of the log that may have held news for it.
 */
export function openSummaries(disk) {
  // Whole summaries stay in memory, so each is parsed or rebuilt once a launch, even on a full disk.
  const held = new Map();
  const saved = new WeakSet();

  async function advance(kind) {
    if (held.has(kind.key)) return catchUp(disk, kind, held.get(kind.key));
    const { body, isCurrent } = await readSummary(disk, kind);
    if (isCurrent) {
      saved.add(body);
      held.set(kind.key, body);
      return { ...(await catchUp(disk, kind, body)), start: body };
    }
    try {
      return { summary: await rebuild(disk, kind, body), isWhole: true };
    } catch (error) {
      // Until an upgrade's rebuild can finish, the old summary stands in for it.
      if (!body?.seen) throw error;
      return { ...(await catchUp(disk, kind, body)), isWhole: false };
    }
  }

  return async function update(kind) {
    const before = held.get(kind.key);
    const { summary, isWhole, start = before } = await advance(kind);
    const changedFrom =
      summary === start ? Infinity : Math.min(start?.seen.page ?? 1, summary.seen.page);
    // A summary that skipped a page is not kept, so that it counts that page once it can be read.
    if (isWhole) held.set(kind.key, summary);
    if (isWhole && summary.seen.page > 0 && !(saved.has(summary) && disk.has(kind.key))) {
      // If this write fails, the next launch finds the same tests in the log and counts them again.
      const body = { ...kind.pack(summary), seen: summary.seen };
      await writeValue(disk, kind.key, kind, body).then(
        () => saved.add(summary),
        () => {},
      );
    }
    return { summary, isWhole, changedFrom };
  };
}
