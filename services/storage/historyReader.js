import { readActive } from './activeSession';
import { MOCKS, pagesOf, SESSIONS } from './listSummaries';
import { readPage } from './log';
import { migrate } from './migration';
import { laterMock, PROGRESS } from './progressSummary';
import { idOf, unpackFinished } from './records';
import { openSummaries, readSummary } from './summaries';

/** Reads what the disk holds of her tests, bringing the summaries up to date on the way. */
export function openReader(disk) {
  const updateSummary = openSummaries(disk);
  let isMigrated = false;
  let lastCountedIds = [];

  async function update(kind) {
    if (!isMigrated) await migrate(disk);
    isMigrated = true;
    return updateSummary(kind);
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
    const { summary, isWhole, changedFrom } = await update(PROGRESS);
    const { seen, ...progress } = summary;
    lastCountedIds = seen.ids;
    // Home needs neither list, and a page that fails here will catch up when it is next used.
    if (isWhole) await updateLists(changedFrom).catch(() => {});
    if (seen.gaps === 0) return { progress, isWhole, mayHaveLostScores: false };

    // Tests were lost before `progress` could count them, but the list of mocks may still have them.
    const list = await readMocks();
    const { logPage, ...listed } = list.mocks.at(-1) ?? {};
    const lastMock = laterMock(progress.lastMock, listed.id ? listed : null);
    return {
      progress: { ...progress, lastMock },
      isWhole: isWhole && list.isWhole,
      mayHaveLostScores: list.hasGaps,
    };
  }

  return {
    readMocks,
    readProgress,

    /** The progress as it was last saved, by any release, for when the log cannot be read. */
    async readLastSavedProgress() {
      const { seen, ...progress } = (await readSummary(disk, PROGRESS)).body ?? PROGRESS.empty;
      return progress;
    },

    async readTest({ id, logPage }) {
      const { records } = await readPage(disk, logPage);
      return unpackFinished(records.find((record) => idOf(record) === id));
    },

    async readUnfinished() {
      const session = await readActive(disk);
      // A kill can come after a test is added to the log and before it is erased from here.
      return session && !lastCountedIds.includes(session.id) ? session : null;
    },
  };
}
