import { idOf, unpackFinished } from './records';

// Ids are remembered from before a summary's page too, so a test handed in twice counts once.
const EARLIER_IDS_KEPT = 10;

/** Adds the part of the log that a summary has not seen. Returns it as it is if there is none. */
export async function foldLog(log, keys, { add, lastPage }, summary) {
  if (summary.seen.page > lastPage) return summary;
  for (const page of log.pages(keys).filter((each) => each >= summary.seen.page)) {
    const { seen } = summary;
    const isNext = page <= seen.page + (seen.ids.length > 0 ? 1 : 0);
    if (!isNext) log.reportLoss();
    if (page > lastPage) return { ...summary, seen: { page: lastPage + 1, ids: [] } };
    const records = await log.read(page);
    for (const record of records) {
      if (summary.seen.ids.includes(idOf(record))) continue;
      const test = unpackFinished(record);
      if (!test) log.reportLoss();
      const ids = [...summary.seen.ids, idOf(record)].slice(-records.length - EARLIER_IDS_KEPT);
      summary = { ...(test ? add(summary, test, page) : summary), seen: { page, ids } };
    }
  }
  return summary;
}

/** Finishing a test, recovering from a kill and mending damage are all one `update`. */
export function openSummaries(vault, log) {
  const known = new Map();

  /** Resolves to the summary as last known, or to null if there is none. */
  async function read({ key, schema }) {
    const summary = known.get(key) ?? (await vault.read(key, schema));
    if (summary) known.set(key, summary);
    if (summary) log.appendNoEarlierThan(summary.seen.page);
    return summary;
  }

  return {
    read,
    known: (kind) => known.get(kind.key) ?? kind.empty,

    async update(keys, kind) {
      const before = (await read(kind)) ?? kind.empty;
      const summary = await foldLog(log, keys, kind, before);
      known.set(kind.key, summary);
      // A failed write costs nothing: the next launch folds the same tests in again.
      if (summary !== before) await vault.write(kind.key, kind.pack(summary)).catch(() => {});
      return summary;
    },
  };
}
