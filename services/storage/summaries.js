// Loads and saves the summaries. A `kind` of summary is a format (see vault.js) that also has:
// - its `key`, and the `firstPage` and `lastPage` of the log that it covers;
// - `empty`, `add(summary, tests, page)` and `pack(summary)`;
// - `hasCounted(summary, test)`, for finding its place again when its bookmark is wrong;
// - `keepLost(rebuilt, old)`, which adds what another version knew and the log has since lost.
import { catchUp, rebuild } from './fold';
import { decode, moveAside, writeValue } from './vault';

/** Resolves to `{ summary, version }`. There is no summary if it is missing or corrupt. */
export async function readSummary(disk, kind) {
  const text = await disk.read(kind.key);
  if (text === null) return {};
  const { version, body } = decode(text, kind);
  // A full disk has no room for a copy of the corrupt text, but that must not stop the rebuild.
  if (!body) await moveAside(disk, kind.key, text).catch(() => {});
  return { summary: body, version };
}

async function bringUpToDate(disk, kind, { summary, version }) {
  // Format 1's `progress` has no bookmark, so it cannot catch up.
  if (!summary?.seen) return rebuild(disk, kind, summary);
  const caughtUp = await catchUp(disk, kind, summary);
  if (version === kind.version || !caughtUp.isWhole) return caughtUp;
  // Another version catches up first, so it can be shown until its rebuild is able to finish.
  return rebuild(disk, kind, caughtUp.summary).catch(() => ({ ...caughtUp, isWhole: false }));
}

/**
 * Returns the one routine that counts a finished test, recovers from a kill, mends damage and
 * upgrades. It resolves to `{ summary, isWhole, changedFrom }`. A summary is whole if no page failed
 * to read, and `changedFrom` is the first page of the log that may have held something new for it.
 */
export function openSummaries(disk) {
  // Summaries stay in memory, so each is parsed or rebuilt once a launch, even on a full disk.
  const held = new Map();

  return async function update(kind) {
    const before = held.get(kind.key) ?? (await readSummary(disk, kind));
    const { summary, isWhole } = await bringUpToDate(disk, kind, before);
    // A summary that skipped a page is not kept, so that it counts that page once it can be read.
    if (isWhole) held.set(kind.key, { summary, version: kind.version });
    if (summary === before.summary) return { summary, isWhole, changedFrom: Infinity };

    if (isWhole && summary.seen.page > 0) {
      const body = { ...kind.pack(summary), seen: summary.seen };
      // A failed write loses nothing: the next launch finds the same tests in the log.
      await writeValue(disk, kind.key, kind, body).catch(() => {});
    }
    const changedFrom = Math.min(before.summary?.seen?.page ?? 1, summary.seen.page);
    return { summary, isWhole, changedFrom };
  };
}
