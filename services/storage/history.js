import { countSession, NO_PROGRESS } from '../../rules/progress';
import { mockResultOf } from '../../rules/scoring';
import { ACTIVE, openActiveSession } from './activeSession';
import { ARCHIVE_KEYS, openArchive } from './archive';
import { JOURNAL, openJournal } from './journal';
import { openReset } from './reset';
import { openVault, ReadError, SET_ASIDE } from './vault';

const mockResultsOf = (sessions) =>
  sessions.filter(({ kind }) => kind === 'mock').map(mockResultOf);

/** Gives a fallback for each read that fails, and notes that one did. */
function forgivingReads() {
  const reads = {
    isWhole: true,
    attempt: (read, fallback) =>
      read.catch(() => {
        reads.isWhole = false;
        return fallback;
      }),
  };
  return reads;
}

/** Everything that the child has done. docs/storage.md gives the order of writes and why. */
export function openHistory() {
  const vault = openVault();
  const archive = openArchive(vault);
  const journal = openJournal(vault);
  const activeSession = openActiveSession(vault);
  const reset = openReset(vault, [...ARCHIVE_KEYS, ACTIVE, JOURNAL, SET_ASIDE], forgetDisk);

  // What the disk is known to hold, and what only memory holds so far.
  let stored;
  let unsaved;
  forgetDisk();
  forgetUnsaved();

  function forgetDisk() {
    stored = { progress: NO_PROGRESS, lastMock: null, journal: [] };
  }

  function forgetUnsaved() {
    unsaved = { finished: [], active: null, discardedIds: new Set() };
  }

  const unfiled = () => [...stored.journal, ...unsaved.finished];

  async function writeUnsaved() {
    await reset.settle();
    while (unsaved.finished.length > 0) {
      await journal.add(await reset.listKeys(), unsaved.finished[0]);
      stored.journal.push(unsaved.finished.shift());
    }
    for (const id of unsaved.discardedIds) {
      await activeSession.clear(id);
      unsaved.discardedIds.delete(id);
    }
    const { active } = unsaved;
    if (active) await activeSession.write(active);
    if (unsaved.active === active) unsaved.active = null;
  }

  async function fileJournal() {
    const keys = await reset.listKeys();
    const [entry] = journal.entriesIn(keys);
    if (!entry) {
      stored.journal = [];
      return;
    }
    const session = await journal.read(entry.key);
    if (session) {
      stored.progress = await archive.file(keys, session);
      stored.lastMock = mockResultsOf([session])[0] ?? stored.lastMock;
      await activeSession.clear(session.id);
      await journal.remove(entry.key);
      stored.journal = stored.journal.filter(({ id }) => id !== session.id);
    }
    await fileJournal();
  }

  async function save() {
    await writeUnsaved();
    if (stored.journal.length === 0) return;
    await fileJournal().catch((error) => {
      // The sessions are safe in the journal until the archive can be read again.
      if (!(error instanceof ReadError)) throw error;
    });
  }

  async function load() {
    const reads = forgivingReads();
    const keys = await reads.attempt(reset.listKeys(), []);
    if (reset.isUnfinished()) return { interrupted: null, problem: 'reset' };
    const entries = journal.entriesIn(keys);
    const [progress, lastMock, active, ...waiting] = await Promise.all([
      reads.attempt(archive.readProgress(keys), NO_PROGRESS),
      reads.attempt(archive.readLastMock(keys), null),
      reads.attempt(activeSession.read(), null),
      ...entries.map(({ key }) => reads.attempt(journal.read(key), null)),
    ]);
    stored = { progress, lastMock, journal: waiting.filter(Boolean) };
    const finishedIds = [...progress.counted, ...stored.journal.map(({ id }) => id)];
    const interrupted = finishedIds.includes(active?.id) ? null : active;
    return { interrupted, problem: reads.isWhole ? null : 'read' };
  }

  async function readMocks() {
    const reads = forgivingReads();
    const keys = await reads.attempt(reset.listKeys(), []);
    const pages = await Promise.all(
      archive.mockPagesIn(keys).map((page) => reads.attempt(archive.readMockPage(page), [])),
    );
    const byId = new Map(
      [...pages.flat(), ...mockResultsOf(unfiled())].map((mock) => [mock.id, mock]),
    );
    return { mocks: [...byId.values()], isWhole: reads.isWhole };
  }

  return {
    load: () => vault.enqueue(load),
    readMocks: () => vault.enqueue(readMocks),
    readMockAnswers: (mock) =>
      vault.enqueue(async () => {
        const session = unfiled().find(({ id }) => id === mock.id);
        return (session ?? (await archive.findMockSession(await reset.listKeys(), mock)))?.answers;
      }),

    /** Includes what is not saved yet, so it is right the moment a session is finished. */
    overview: () => ({
      progress: unfiled().reduce(countSession, stored.progress),
      lastMock: mockResultsOf(unfiled()).at(-1) ?? stored.lastMock,
    }),

    keepActive(session) {
      unsaved.active = session;
    },
    finish(session) {
      unsaved.active = null;
      unsaved.finished.push(session);
    },
    discard(session) {
      unsaved.active = null;
      unsaved.discardedIds.add(session.id);
    },
    /** Writes every change made since the last save that worked. */
    save: () => vault.enqueue(save),

    reset: () =>
      vault.enqueue(async () => {
        // A full disk has no room even for the marker, so what no screen shows goes first.
        await reset.begin().catch(async () => {
          await archive.eraseSessions(await vault.keys());
          await reset.begin();
        });
        forgetUnsaved();
        forgetDisk();
        await reset.settle();
      }),
  };
}
