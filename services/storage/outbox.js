import { packActive } from './activeSession';
import { append } from './log';
import { packTest } from './records';

/**
 * Holds what has yet to reach the disk, until a write of it works. Sessions are packed as they come
 * in, so a field that cannot be stored throws at its source and is not mistaken for a full disk.
 */
export function openOutbox(disk, writeActive) {
  const finished = [];
  // What `activeSession` should hold: null to erase it, or undefined if it is up to date.
  let active;

  return {
    isEmpty: () => finished.length === 0 && active === undefined,
    finishedSessions: () => finished.map(({ session }) => session),

    putActive(session) {
      active = session && packActive(session);
    },

    putFinished(session) {
      // The origin says where Done leads, which no longer matters to a test in the log.
      const { origin, ...test } = session;
      finished.push({ session, record: packTest(test) });
      active = null;
    },

    async flush() {
      while (finished.length > 0) {
        await append(disk, finished[0].record);
        finished.shift();
      }
      const written = active;
      if (written === undefined) return;
      await writeActive(written);
      // An answer given during the write has still to be written.
      if (active === written) active = undefined;
    },
  };
}
