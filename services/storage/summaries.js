import { idOf, unpackFinished } from './records';

// A summary's `seen` is its bookmark in the log: a page, and the ids of the last tests it counted.
// Those reach back into the page before, as a test that is finished twice can be on both.
const EARLIER_IDS_KEPT = 10;

const hasBegun = (seen, page) => page === seen.page && seen.ids.length > 0;
const skipsPages = (seen, page) => page !== seen.page && !hasBegun(seen, page - 1);

function foldPage(log, kind, summary, page, records) {
  for (const record of records) {
    if (summary.seen.ids.includes(idOf(record))) continue;
    const test = unpackFinished(record);
    if (!test) log.reportLoss();
    const ids = [...summary.seen.ids, idOf(record)].slice(-records.length - EARLIER_IDS_KEPT);
    summary = { ...(test ? kind.add(summary, test, page) : summary), seen: { page, ids } };
  }
  return summary;
}

/** Adds the part of the log that a summary has not seen. Returns it as it is if there is none. */
export async function foldLog(log, kind, summary, readPage = log.read) {
  if (summary.seen.page > kind.lastPage) return summary;
  for (const page of log.pages().filter((each) => each >= summary.seen.page)) {
    if (skipsPages(summary.seen, page)) log.reportLoss();
    if (page > kind.lastPage) return { ...summary, seen: { page: kind.lastPage + 1, ids: [] } };
    summary = foldPage(log, kind, summary, page, await readPage(page));
  }
  return summary;
}

/** Finishing a test, recovering from a kill and mending damage are all one `update`. */
export function openSummaries(vault, log) {
  const whole = new Map();
  const partial = new Map();

  /** Resolves to the last whole summary, or to null if there is none. */
  async function read({ key, schema }) {
    const summary = whole.get(key) ?? (await vault.read(key, schema));
    if (!summary) return null;
    whole.set(key, summary);
    // If the log has lost its last pages, a test added before the bookmark would never be counted.
    log.appendNoEarlierThan(summary.seen.page);
    return summary;
  }

  return {
    read,
    known: ({ key, empty }) => partial.get(key) ?? whole.get(key) ?? empty,

    /**
     * Resolves to whether the summary is whole. If the bookmark's page cannot be read, later tests
     * are still shown, but the bookmark stays, as that page may hold a test not yet counted.
     */
    async update(kind) {
      const before = (await read(kind)) ?? kind.empty;
      let isWhole = true;
      const summary = await foldLog(log, kind, before, (page) =>
        log.read(page).catch((error) => {
          if (!hasBegun(before.seen, page)) throw error;
          isWhole = false;
          return [];
        }),
      );
      partial.delete(kind.key);
      (isWhole ? whole : partial).set(kind.key, summary);
      if (!isWhole || summary === before) return isWhole;
      // A failed write costs nothing: the next launch folds the same tests in again.
      await vault.write(kind.key, kind.pack(summary)).catch(() => {});
      return true;
    },
  };
}
