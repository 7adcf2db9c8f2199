import { ACTIVE } from './keys';
import { activeSchema, packTest } from './records';
import { openLog } from './log';
import { hasJournal, migrate, oldActive } from './migration';
import { openReset } from './reset';
import { openSummaries } from './summaries';
import { mockPages, PROGRESS, sessionPages, unpackMock } from './summaryKinds';
import { nullIfOtherFormat, openVault } from './vault';

/** What the disk holds of the child's tests. Each call belongs in a job given to `enqueue`. */
export function openHistory(onDamage) {
  const vault = openVault({ version: 2, onDamage });
  const reset = openReset(vault, forgetDisk);
  let log, summaries;
  forgetDisk();

  function forgetDisk() {
    log = openLog(vault, onDamage);
    summaries = openSummaries(vault, log);
  }

  return {
    enqueue: vault.enqueue,
    close: vault.close,
    reset,
    append: async (test) => log.append(await reset.listKeys(), test),
    find: ({ logPage, id }) => log.find(logPage, id),
    /** `{ questions, lastMock }`, as of the last `updateSummaries`. */
    overview: () => summaries.known(PROGRESS),

    async updateSummaries() {
      let keys = await reset.listKeys();
      if (!(await summaries.read(PROGRESS).catch(nullIfOtherFormat)) || hasJournal(keys)) {
        await migrate(vault, log, keys);
        keys = await vault.keys();
      }
      const before = await summaries.read(PROGRESS);
      const hasChanged = (await summaries.update(keys, PROGRESS)) !== before;
      const firstChange = hasChanged ? (before?.seen.page ?? 1) : Infinity;
      for (const kind of [...mockPages(keys), ...sessionPages(keys)]) {
        const isBehind = kind.lastPage >= firstChange || !keys.includes(kind.key);
        // Home needs neither list, and a page of one catches up when it is next used.
        if (isBehind && !(await summaries.update(keys, kind).catch(() => null))) return;
      }
    },

    /** Reports them oldest first, with what is known of a page that fails to catch up. */
    async readMocks(onMock) {
      const keys = await reset.listKeys();
      for (const kind of mockPages(keys)) {
        const report = () => summaries.known(kind).records.map(unpackMock).forEach(onMock);
        await summaries.update(keys, kind).finally(report);
      }
    },

    async readActive() {
      await reset.settle();
      const stored = await vault
        .read(ACTIVE, activeSchema)
        .catch((error) => nullIfOtherFormat(error) ?? vault.read(ACTIVE, oldActive, 1));
      // A kill can come between adding a test to the log and erasing it here.
      return stored && !summaries.known(PROGRESS).seen.ids.includes(stored.test.id)
        ? stored.test
        : null;
    },

    async writeActive(test) {
      await reset.settle();
      await (test ? vault.write(ACTIVE, { test: packTest(test) }) : vault.erase([ACTIVE]));
    },
  };
}
