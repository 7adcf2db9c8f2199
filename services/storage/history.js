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
  const reset = openReset(vault);
  let log = openLog(vault, onDamage);
  let summaries = openSummaries(vault, log);

  /** The migration converts `progress` last, so it is over once that is in format 2. */
  const needsMigration = async () =>
    !(await summaries.read(PROGRESS).catch(nullIfOtherFormat)) || hasJournal(vault);

  /** Stops quietly at a failure: Home needs neither list, and a page catches up when it is used. */
  async function updateLists(firstChangedLogPage) {
    const keys = vault.keys();
    for (const kind of [...mockPages(keys), ...sessionPages(keys)]) {
      const isBehind = kind.lastPage >= firstChangedLogPage || !keys.includes(kind.key);
      if (isBehind && !(await summaries.update(kind).catch(() => false))) return;
    }
  }

  return {
    /** A reset left unfinished goes first, or it would later erase what the job writes. */
    enqueue: (job) => vault.enqueue(() => reset.settle().then(job)),
    close: vault.close,
    isResetting: reset.isUnfinished,
    append: (test) => log.append(test),
    find: ({ logPage, id }) => log.find(logPage, id),
    /** `{ questions, lastMock }`, as of the last `updateSummaries`. */
    overview: () => summaries.known(PROGRESS),

    /** `onBegun` runs once the reset is sure to happen, even if erasing then fails. */
    async reset(onBegun) {
      await reset.begin();
      log = openLog(vault, onDamage);
      summaries = openSummaries(vault, log);
      onBegun();
      await reset.settle();
    },

    /** Resolves to whether the overview is whole. */
    async updateSummaries() {
      if (await needsMigration()) await migrate(vault, log);
      const before = await summaries.read(PROGRESS);
      if (!(await summaries.update(PROGRESS))) return false;
      const hasChanged = summaries.known(PROGRESS) !== before;
      await updateLists(hasChanged ? (before?.seen.page ?? 1) : Infinity);
      return true;
    },

    /** Reports them oldest first, as far as they are known. Resolves to whether that is all. */
    async readMocks(onMock) {
      let isWhole = true;
      for (const kind of mockPages(vault.keys())) {
        const report = () => summaries.known(kind).records.map(unpackMock).forEach(onMock);
        if (!(await summaries.update(kind).finally(report))) isWhole = false;
      }
      return isWhole;
    },

    async readActive() {
      const stored = await vault
        .read(ACTIVE, activeSchema)
        .catch((error) => nullIfOtherFormat(error) ?? vault.read(ACTIVE, oldActive, 1));
      // A kill can come between adding a test to the log and erasing it here.
      const isFinished = summaries.known(PROGRESS).seen.ids.includes(stored?.test.id);
      return stored && !isFinished ? stored.test : null;
    },

    writeActive: (test) =>
      test ? vault.write(ACTIVE, { test: packTest(test) }) : vault.erase([ACTIVE]),
  };
}
