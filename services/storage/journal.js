import { finishedSchema } from './format';

export const JOURNAL = 'finished';

const entryKey = new RegExp(`^${JOURNAL}:(\\d+):(.+)$`);

function entriesIn(keys) {
  const matches = keys.map((key) => entryKey.exec(key)).filter(Boolean);
  return matches
    .map(([key, turn, id]) => ({ key, turn: Number(turn), id }))
    .sort((a, b) => a.turn - b.turn);
}

/**
 * Finished sessions waiting to be filed, each under a new key of its own. That one write is the
 * moment a test counts: it needs no read first and cannot be half done.
 */
export function openJournal(vault) {
  const known = new Map();

  return {
    entriesIn,

    async add(keys, session) {
      const turn = (entriesIn(keys).at(-1)?.turn ?? 0) + 1;
      const key = `${JOURNAL}:${turn}:${session.id}`;
      await vault.write(key, session);
      known.set(key, session);
    },

    async read(key) {
      return known.get(key) ?? vault.read(key, finishedSchema);
    },

    async remove(key) {
      await vault.erase([key]);
      known.delete(key);
    },
  };
}
