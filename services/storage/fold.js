// Adds the log to a summary, a page at a time. See summaries.js for what a `kind` of summary is.
import { z } from 'zod/v3';
import { letPageDraw } from './letPageDraw';
import { keyOf, lastPageOf, LOG, readPage } from './log';
import { idOf, unpackFinished } from './records';

/**
 * A summary's `seen` is its bookmark: the `page` of the log that it has reached, the `ids` of the
 * last tests that it counted, and how many `gaps` (lost pages and damaged records) it had to skip.
 */
export const bookmarkSchema = z.object({
  page: z.number().int().min(1),
  ids: z.array(z.string()),
  gaps: z.number().int().min(0).default(0),
});

// A test that is finished again after a kill can be on two pages of the log. To count it once, `ids`
// also keeps some from the page before.
const EARLIER_IDS_KEPT = 10;

/** If the log has vanished but a list made from it remains, the log counts as one lost page. */
const endOfLog = (disk) =>
  Math.max(lastPageOf(disk, LOG), Number(disk.has('sessions') || disk.has('mocks')));

const withBookmark = (summary, change) => ({ ...summary, seen: { ...summary.seen, ...change } });

/** Returns the same summary if the page holds nothing new for it. */
function addPage(kind, summary, page, { records, isLost }) {
  const { seen } = summary;
  const unseen = records.filter((record) => !seen.ids.includes(idOf(record)));
  if (page === seen.page && unseen.length === 0) return summary;
  const tests = unseen.map(unpackFinished).filter(Boolean);
  const ids = [...seen.ids, ...unseen.map(idOf)].slice(-records.length - EARLIER_IDS_KEPT);
  const gaps = seen.gaps + unseen.length - tests.length + (isLost ? 1 : 0);
  return { ...kind.add(summary, tests, page), seen: { page, ids, gaps } };
}

async function addPagesUpTo(end, kind, summary, read) {
  for (let page = Math.max(summary.seen.page, kind.firstPage); page <= end; page += 1) {
    // The log has moved on from this summary's pages, so none of them need be read for it again.
    if (page > kind.lastPage) {
      return page === summary.seen.page ? summary : withBookmark(summary, { page });
    }
    summary = addPage(kind, summary, page, await read(page));
  }
  return summary;
}

/**
 * If a bookmark were left past the log's end, new tests would go before it and never be counted. So
 * it goes back to the last test in its `ids`. If the log has lost all of those, the summary is asked
 * which tests on the last page it has counted.
 */
async function moveBookmarkBack(disk, kind, summary, end) {
  const { ids } = summary.seen;
  const moveTo = (page, counted) =>
    withBookmark(summary, { page, ids: [...new Set([...counted, ...ids])] });

  for (let page = end; page >= kind.firstPage; page -= 1) {
    const logged = (await readPage(disk, page)).records.map(idOf);
    const last = logged.findLastIndex((id) => ids.includes(id));
    if (last >= 0) return moveTo(page, logged.slice(0, last));
  }
  const tests = (await readPage(disk, end)).records.map(unpackFinished).filter(Boolean);
  const counted = tests.filter((test) => kind.hasCounted(summary, test)).map(({ id }) => id);
  return moveTo(end, counted);
}

/**
 * Adds the tests that the summary has not seen. It skips one page that fails to read, and is then not
 * whole. It rejects at a second, because iOS may forget every page that fails.
 */
export async function catchUp(disk, kind, from) {
  // Most pages of a long list are complete, and finding the log's end for each would slow the hub.
  const isComplete = from.seen.page > kind.lastPage && disk.has(keyOf(LOG, from.seen.page));
  if (isComplete) return { summary: from, isWhole: true };

  let isWhole = true;
  function skipUnreadablePage(error) {
    if (!isWhole) throw error;
    isWhole = false;
    return { records: [] };
  }
  const read = (page) => readPage(disk, page).catch(skipUnreadablePage);
  const end = endOfLog(disk);
  const furthest = Math.max(end, kind.firstPage);
  const start =
    from.seen.page > furthest ? await moveBookmarkBack(disk, kind, from, furthest) : from;
  const summary = await addPagesUpTo(end, kind, start, read);
  if (summary.seen.gaps > from.seen.gaps) disk.onDamage(LOG);
  return { summary, isWhole };
}

/**
 * Works the summary out from nothing, and rejects at the first page that fails to read. `old` is the
 * same summary in another version, if there is one. With no log and no `old`, the bookmark stays at
 * page 0, which tells the caller that there is nothing to save.
 */
export async function rebuild(disk, kind, old) {
  const empty = { ...kind.empty, seen: { page: 0, ids: [], gaps: 0 } };
  const read = (page) => readPage(disk, page).finally(letPageDraw);
  const rebuilt = await addPagesUpTo(endOfLog(disk), kind, empty, read);
  if (!old) {
    if (rebuilt.seen.gaps > 0) disk.onDamage(LOG);
    return { summary: rebuilt, isWhole: true };
  }
  // `old` counted those tests before the log lost them. Its rows are kept, so the rebuilt summary is
  // missing only what `old` was already missing.
  const page = Math.max(rebuilt.seen.page, kind.firstPage);
  const seen = { ...rebuilt.seen, page, gaps: old.seen?.gaps ?? 0 };
  return { summary: { ...kind.keepLost(rebuilt, old), seen }, isWhole: true };
}
