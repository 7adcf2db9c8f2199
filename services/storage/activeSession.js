import { activeSchema } from './format';

export const ACTIVE = 'activeSession';

/** The test under way, kept for resume. */
export function openActiveSession(vault) {
  let lastWrittenId = null;
  const read = () => vault.read(ACTIVE, activeSchema);

  return {
    read,

    async write(session) {
      await vault.write(ACTIVE, session);
      lastWrittenId = session.id;
    },

    /** Leaves it alone if another browser tab has begun a session of its own since. */
    async clear(id) {
      const held = await read().catch((error) => {
        // What this run wrote is known without reading it back.
        if (id !== lastWrittenId) throw error;
        return { id };
      });
      if (held?.id === id) await vault.erase([ACTIVE]);
    },
  };
}
