import pLimit from 'p-limit';
import { countSessions } from '../../rules/progress';
import { mockResultOf } from '../../rules/scoring';
import { ACTIVE } from './activeSession';
import { readDismissed, writeDismissed } from './bankNotice';
import { openDisk } from './disk';
import { openReader } from './historyReader';
import { openOutbox } from './outbox';
import { beginReset, finishReset, isResetting } from './reset';

const NO_MOCKS_READ = { mocks: [], isWhole: false };

/**
 * Her tests, both on the disk and waiting to get there. Work on the disk is done one job at a time.
 * `listeners` has `onSave(didWork)`, and those that `openDisk` and `openOutbox` take.
 */
export function openHistory(listeners) {
  const oneAtATime = pLimit(1);
  let disk, reader, outbox, isPrepared;
  let isSaveQueued = false;

  function startAfresh() {
    disk = openDisk(listeners);
    reader = openReader(disk);
    outbox = openOutbox(listeners.onUnreadReplaced);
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
      await outbox.flush(disk);
    }).then(
      () => listeners.onSave(true),
      () => listeners.onSave(false),
    );
  }

  const withUnsaved = (progress) => countSessions(progress, outbox.finishedSessions());

  return {
    save,
    close: () => disk.close(),
    isResetting: () => isResetting(disk),
    hasUnreadActive: () => disk.isUnread(ACTIVE),

    keepActive(session) {
      outbox.putActive(session);
      save();
    },

    keepFinished(session) {
      outbox.putFinished(session);
      save();
    },

    updateSummaries: () => enqueue(() => reader.readProgress()),

    readProgress: () =>
      enqueue(async () => {
        const stored = await reader.readProgress();
        return { ...stored, progress: withUnsaved(stored.progress) };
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

    readLastSavedProgress: () => enqueue(() => reader.readLastSavedProgress()),
    readTest: async (mock) => mock.session ?? enqueue(() => reader.readTest(mock)),
    readUnfinished: () => enqueue(() => reader.readUnfinished()),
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
