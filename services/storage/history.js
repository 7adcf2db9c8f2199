import pLimit from 'p-limit';
import { append, readPage } from './log';
import { migrate, readOldActive } from './migration';
import { activeSchema, idOf, packTest, unpackFinished } from './records';
import { beginReset, finishReset, isResetting } from './reset';
import { catchUp } from './summaries';
import { mockPages, PROGRESS, sessionPages, unpackMock } from './summaryKinds';
import { openVault } from './vault';

const ACTIVE = 'activeSession';

/** What the disk holds of the child's tests. Each call belongs in a job given to `enqueue`. */
export function openHistory(onDamage) {
  const vault = openVault(2, onDamage);
  const inTurn = pLimit(1);
  let isOpen = false;
  let countedIds = [];
  // If the log has lost its last pages, a test added before a bookmark would never be counted.
  let furthestBookmark = 1;

  async function openThen(job) {
    if (!isOpen) await vault.listKeys().then(() => finishReset(vault));
    isOpen = true;
    return job();
  }

  async function update(kind) {
    const summary = await catchUp(vault, kind);
    furthestBookmark = Math.max(furthestBookmark, summary.seen.page);
    return summary;
  }

  async function updateLists(changedFrom) {
    for (const kind of [...mockPages(vault), ...sessionPages(vault)]) {
      if (kind.lastPage >= changedFrom || !vault.has(kind.key)) await update(kind);
    }
  }

  return {
    enqueue: (job) => inTurn(openThen, job),
    close: vault.close,
    isResetting: () => isResetting(vault),
    beginReset: () => beginReset(vault),
    append: (test) => append(vault, test, furthestBookmark),
    find: async ({ logPage, id }) =>
      unpackFinished((await readPage(vault, logPage)).find((record) => idOf(record) === id)),

    /** Resolves to `{ questions, lastMock, isWhole }`. */
    async updateSummaries() {
      await migrate(vault);
      const progress = await update(PROGRESS);
      countedIds = progress.seen.ids;
      // Home needs neither list, and a page that fails here catches up when it is used.
      if (progress.isWhole) await updateLists(progress.changedFrom).catch(() => {});
      return progress;
    },

    /** Reports them oldest first, as far as they can be read. Resolves to whether that is all. */
    async readMocks(onMock) {
      let isWhole = true;
      for (const kind of mockPages(vault)) {
        const page = await update(kind);
        page.records.map(unpackMock).forEach(onMock);
        isWhole &&= page.isWhole;
      }
      return isWhole;
    },

    async readActive() {
      const stored =
        (await readOldActive(vault, ACTIVE)) ?? (await vault.read(ACTIVE, activeSchema));
      // A kill can come between adding a test to the log and erasing it here.
      return stored && !countedIds.includes(stored.test.id) ? stored.test : null;
    },

    writeActive: (test) =>
      test ? vault.write(ACTIVE, { test: packTest(test) }) : vault.erase([ACTIVE]),
  };
}
