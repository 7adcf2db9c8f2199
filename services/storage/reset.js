const RESETTING = 'resetting';

/**
 * Erases every key in the given families, surviving a kill: a marker is written first and removed
 * last, and whoever lists the keys and finds it finishes the job. `onErase` runs before each try.
 */
export function openReset(vault, families, onErase) {
  let state = 'unknown';

  async function listKeys() {
    const keys = await vault.keys();
    if (!keys.includes(RESETTING)) {
      state = 'none';
      return keys;
    }
    state = 'unfinished';
    onErase();
    await vault.erase(keys.filter((key) => families.includes(key.split(':')[0])));
    await vault.erase([RESETTING]);
    return listKeys();
  }

  return {
    listKeys,
    isUnfinished: () => state === 'unfinished',

    /** Must come before any write, or a reset left unfinished would later erase it. */
    async settle() {
      if (state !== 'none') await listKeys();
    },

    async begin() {
      state = 'unknown';
      await vault.write(RESETTING, {});
      state = 'unfinished';
    },
  };
}
