import { ACTIVE, LOG } from './keys';
import { SET_ASIDE } from './vault';

const MARKER = 'resetting';
const ERASED = [LOG, 'progress', 'mocks', 'sessions', ACTIVE, 'finished', 'gate', SET_ASIDE];

const within = (families, keys) => keys.filter((key) => families.includes(key.split(':')[0]));

/**
 * Erases all but the purchase, and survives a kill: a marker is written first and removed last,
 * and whoever lists the keys and finds it finishes the job. `onErase` runs before each try.
 */
export function openReset(vault, onErase) {
  let state = 'unknown';

  async function listKeys() {
    const keys = await vault.keys();
    state = keys.includes(MARKER) ? 'unfinished' : 'none';
    if (state === 'none') return keys;
    onErase();
    await vault.erase(within(ERASED, keys));
    await vault.erase([MARKER]);
    return listKeys();
  }

  /** Must come before any write, or a reset left unfinished would later erase it. */
  const settle = () => state === 'none' || listKeys();

  // A full disk has no room even for the marker, so a list that the log can rebuild goes first.
  async function makeRoomAndMark() {
    await vault.erase(within(['sessions'], await vault.keys()));
    await vault.write(MARKER, {});
  }

  return {
    listKeys,
    settle,
    isUnfinished: () => state === 'unfinished',

    async begin() {
      await settle();
      try {
        await vault.write(MARKER, {}).catch(makeRoomAndMark);
      } catch (error) {
        // iOS would go on listing the marker that it failed to write.
        await vault.erase([MARKER]);
        throw error;
      }
      state = 'unfinished';
    },
  };
}
