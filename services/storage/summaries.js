// Loads and saves the summaries. A `kind` of summary is a format (see vault.js) that also has:
// - its `key`, and the `firstPage` and `lastPage` of the log that it covers;
// - `empty`, `add(summary, tests, page)` and `pack(summary)`;
// - `hasCounted(summary, test)`, for finding its place again when its bookmark is wrong;
// - `keepLost(rebuilt, old)`, which adds what another version knew and the log has since lost.
import { catchUp, rebuild } from './fold';
import { decode, moveAside, writeValue } from './vault';

/** Resolves to `{ body, isCurrent }`. There is no body if the summary is missing or corrupt. */
export async function readSummary(disk, kind) {
  const text = await disk.read(kind.key);
  if (text === null) return {};
  const { version, body } = decode(text, kind);
  // A full disk has no room for a copy of the corrupt text, but that must not stop the rebuild.
  if (!body) await moveAside(disk, kind.key, text).catch(() => {});
  return { body, isCurrent: Boolean(body) && version === kind.version };
}

async function rebuildOrUseOld(disk, kind, old) {
  try {
    return { summary: await rebuild(disk, kind, old), isWhole: true };
  } catch (error) {
    // Until an upgrade's rebuild can finish, the old summary is shown, with any newer tests added.
    if (!old?.seen) throw error;
    return { ...(await catchUp(disk, kind, old)), isWhole: false };
  }
}

/**
 * Returns the one routine that counts a finished test, recovers from a kill, mends damage and
 * upgrades. It resolves to `{ summary, isWhole, changedFrom }`. A summary is whole if no page failed
 * to read, and `changedFrom` is the first page of the log that may have held something new for it.
 */
export function openSummaries(disk) {
  // Summaries stay in memory, so each is parsed or rebuilt once a launch, even on a full disk.
  const held = new Map();
  const saved = new WeakSet();

  async function load(kind) {
    if (held.has(kind.key)) return { start: held.get(kind.key) };
    const { body, isCurrent } = await readSummary(disk, kind);
    if (!isCurrent) return { old: body };
    saved.add(body);
    held.set(kind.key, body);
    return { start: body };
  }

  async function keep(kind, summary) {
    held.set(kind.key, summary);
    const isBlank = summary.seen.page === 0;
    if (isBlank || (saved.has(summary) && disk.has(kind.key))) return;
    // A failed write loses nothing: the next launch finds the same tests in the log.
    await writeValue(disk, kind.key, kind, { ...kind.pack(summary), seen: summary.seen }).then(
      () => saved.add(summary),
      () => {},
    );
  }

  return async function update(kind) {
    const { start, old } = await load(kind);
    const { summary, isWhole } = await (start
      ? catchUp(disk, kind, start)
      : rebuildOrUseOld(disk, kind, old));
    // A summary that skipped a page is not kept, so that it counts that page once it can be read.
    if (isWhole) await keep(kind, summary);
    const firstRead = Math.min(start?.seen.page ?? 1, summary.seen.page);
    return { summary, isWhole, changedFrom: summary === start ? Infinity : firstRead };
  };
}
