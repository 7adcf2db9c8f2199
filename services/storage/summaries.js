import { keyOf, lastPageOf, LOG, readPage } from './log';
import { idOf, unpackFinished } from './records';

// A summary's `seen` is its bookmark in the log: a page, and the ids of the last tests it counted.
// Those reach back into the page before, as a test that is finished twice can be on both.
const EARLIER_IDS_KEPT = 10;

/** Adds the part of the log that a summary has not seen. Returns it as it is if there is none. */
export async function foldLog(vault, kind, summary, read = readPage) {
  const lastPage = lastPageOf(vault, LOG);
  for (let { page, ids } = summary.seen; page <= lastPage; page += 1) {
    if (page > summary.seen.page) summary = { ...summary, seen: { page, ids } };
    if (page > kind.lastPage) break;
    if (!vault.has(keyOf(LOG, page))) vault.onDamage(LOG);
    const records = await read(vault, page);
    for (const record of records) {
      if (ids.includes(idOf(record))) continue;
      const test = unpackFinished(record);
      if (!test) vault.onDamage(LOG);
      ids = [...ids, idOf(record)].slice(-records.length - EARLIER_IDS_KEPT);
      summary = { ...(test ? kind.add(summary, test, page) : summary), seen: { page, ids } };
    }
  }
  return summary;
}

/**
 * Finishes a test, recovers from a kill and mends damage. A summary that had to pass over a page is
 * not whole, and is not saved. `changedFrom` is the first page that may have had news for it.
 */
export async function catchUp(vault, kind) {
  const stored = await vault.read(kind.key, kind.schema);
  const start = stored ?? kind.empty;
  let isWhole = true;
  function passOver(error) {
    // A rebuild or a second failure stops it, or iOS could forget every page of the log in turn.
    if (!stored || !isWhole) throw error;
    isWhole = false;
    return [];
  }
  const summary = await foldLog(vault, kind, start, (...at) => readPage(...at).catch(passOver));
  // A failed write costs nothing: the same tests are folded in again next time.
  if (isWhole && summary !== start) await vault.write(kind.key, kind.pack(summary)).catch(() => {});
  return { ...summary, isWhole, changedFrom: summary === stored ? Infinity : start.seen.page };
}
