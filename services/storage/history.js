import pLimit from 'p-limit';
import { countSessions } from '../../rules/progress';
import { mockResultOf } from '../../rules/scoring';
import { openActive } from './activeSession';
import { readDismissed, writeDismissed } from './bankNotice';
import { openDisk } from './disk';
import { openReader } from './historyReader';
import { findTest } from './log';
import { openOutbox } from './outbox';
import { beginReset, finishReset, isResetting } from './reset';

const NO_MOCKS_READ = { mocks: [], isWhole: false };

/**
 * Her tests, both on the disk and waiting to get there. Work on the disk is done one job at a time.
 * `listeners` has `onSave(didWork)`, and those that `openDisk` and `openActive` take.
 */
export function openHistory(listeners) {
  const oneAtATime = pLimit(1);
  let disk, active, reader, outbox, isPrepared;
  let isSaveQueued = false;

  function startAfresh() {
    disk = openDisk(listeners);
    active = openActive(disk, listeners.onUnreadReplaced);
    reader = openReader(disk);
    outbox = openOutbox(disk, active.write);
    isPrepared = false;
  }
  startAfresh();

  /** Nothing is read or written until the keys are known and any reset under way is complete. */
  async function prepare() {
    if (isPrepared) return;
    await disk.listKeys();
    await finishReset(disk);
    isPrepared = true;
  }

  const enqueue = (job) => oneAtATime(() => prepare().then(job));

  /** Writes whatever is in the outbox. A save that is still queued will take new work with it. */
  function save() {
    if (isSaveQueued || outbox.isEmpty()) return;
    isSaveQueued = true;
    oneAtATime(async () => {
      isSaveQueued = false;
      await prepare();
      await outbox.flush();
    }).then(
      () => listeners.onSave(true),
      () => listeners.onSave(false),
    );
  }

  return {
    save,
    close: () => disk.close(),
    isResetting: () => isResetting(disk),
    hasUnreadActive: () => active.isUnread(),

    keepActive(session) {
      outbox.putActive(session);
      save();
    },

    keepFinished(session) {
      outbox.putFinished(session);
      save();
    },

    /** Brings the summaries up to date. The progress also counts tests that are not saved yet. */
    readProgress: () =>
      enqueue(async () => {
        const stored = await reader.readProgress();
        return { ...stored, progress: countSessions(stored.progress, outbox.finishedSessions()) };
      }),

    /** A mock that is not saved yet carries its `session`, because the log cannot supply it. */
    readMocks: () =>
      oneAtATime(async () => {
        const { mocks, isWhole } = await prepare().then(reader.readMocks, () => NO_MOCKS_READ);
        const unsaved = outbox
          .finishedSessions()
          .filter(({ kind }) => kind === 'mock')
          .map((session) => ({ ...mockResultOf(session), session }));
        const byId = new Map([...mocks, ...unsaved].map((mock) => [mock.id, mock]));
        return { mocks: [...byId.values()], isWhole };
      }),

    readUnfinished: () =>
      enqueue(async () => {
        const session = await active.read();
        // A kill can come after a test is added to the log and before it is erased from here.
        return session && !reader.wasJustCounted(session.id) ? session : null;
      }),

    readLastSavedProgress: () => enqueue(() => reader.readLastSavedProgress()),
    readTest: async ({ session, logPage, id }) =>
      session ?? enqueue(() => findTest(disk, logPage, id)),
    readDismissed: () => enqueue(() => readDismissed(disk)),
    writeDismissed: (count) => enqueue(() => writeDismissed(disk, count)),

    /** Calls `onCertain()` once the reset cannot be undone. Rejects if it did not begin or finish. */
    reset: (onCertain) =>
      enqueue(async () => {
        await beginReset(disk);
        startAfresh();
        onCertain();
        await prepare();
      }),
  };
}
