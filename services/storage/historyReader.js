import { MOCKS, pagesOf, SESSIONS } from './listSummaries';
import { migrate } from './migration';
import { PROGRESS } from './progressSummary';
import { openSummaries, readSummary } from './summaries';
import { versionOf } from './vault';

/**
 * Her latest mock, when `progress` may have missed some. The list's last is used, unless `progress`
 * has a `lastMock` that the list lacks, which shows that the list has lost more.
 */
function lastMockOf(mocks, lastMock) {
  if (mocks.length === 0 || (lastMock && !mocks.some(({ id }) => id === lastMock.id)))
    return lastMock;
  const { id, takenAt, score } = mocks.at(-1);
  return { id, takenAt, score };
}

/** Reads the summaries of her tests, bringing them up to date on the way. */
export function openReader(disk) {
  const update = openSummaries(disk);
  let isMigrated = false;
  let lastCountedIds = [];

  async function migrateOnce() {
    if (!isMigrated) await migrate(disk);
    isMigrated = true;
  }

  async function updateLists(changedFrom) {
    for (const kind of [...pagesOf(disk, MOCKS), ...pagesOf(disk, SESSIONS)]) {
      if (kind.lastPage >= changedFrom || !disk.has(kind.key)) await update(kind);
    }
  }

  /** Resolves to the mocks that can be read, oldest first, and whether any may be left out. */
  async function readMocks() {
    const list = { mocks: [], isWhole: true, hasGaps: false };
    try {
      for (const kind of pagesOf(disk, MOCKS)) {
        // Only a page in format 1 waits for the migration. That step reads `progress`, and the hub
        // should still show its scores when `progress` cannot be read.
        if ((await versionOf(disk, kind.key)) === 1) await migrateOnce();
        const { summary, isWhole } = await update(kind);
        list.mocks.push(...summary.records);
        list.isWhole &&= isWhole;
        list.hasGaps ||= summary.seen.gaps > 0;
      }
      return list;
    } catch {
      return { ...list, isWhole: false };
    }
  }

  /** Resolves to `{ progress, isWhole, mayHaveLostScores }`. */
  async function readProgress() {
    await migrateOnce();
    const { summary, isWhole, changedFrom } = await update(PROGRESS);
    const { seen, ...progress } = summary;
    lastCountedIds = seen.ids;
    // Home needs neither list, and a page that fails here will catch up when it is next used.
    if (isWhole) await updateLists(changedFrom).catch(() => {});
    if (seen.gaps === 0) return { progress, isWhole, mayHaveLostScores: false };

    // Tests were lost before `progress` could count them, but the list of mocks may still have them.
    const list = await readMocks();
    return {
      progress: { ...progress, lastMock: lastMockOf(list.mocks, progress.lastMock) },
      isWhole: isWhole && list.isWhole,
      mayHaveLostScores: list.hasGaps,
    };
  }

  return {
    readMocks,
    readProgress,
    wasJustCounted: (id) => lastCountedIds.includes(id),

    /** The progress as it was last saved, by any release, for when the log cannot be read. */
    async readLastSavedProgress() {
      const { seen, ...progress } = (await readSummary(disk, PROGRESS)).summary ?? PROGRESS.empty;
      return progress;
    },
  };
}
