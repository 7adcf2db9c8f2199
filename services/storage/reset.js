import { ACTIVE, LOG } from './keys';
import { SET_ASIDE } from './vault';

const MARKER = 'resetting';
const ERASED = [LOG, 'progress', 'mocks', 'sessions', ACTIVE, 'finished', 'gate', SET_ASIDE];

const within = (families, keys) => keys.filter((key) => families.includes(key.split(':')[0]));

/** Erases all but the purchase, and survives a kill: a marker is written first and removed last. */
export function openReset(vault) {
  let isSettled = false;
  const isUnfinished = () => vault.keys().includes(MARKER);

  // A full disk has no room even for the marker, so a list that the log can rebuild goes first.
  async function makeRoomAndMark() {
    await vault.erase(within(['sessions'], vault.keys()));
    await vault.write(MARKER, {});
  }

  return {
    isUnfinished,

    async begin() {
      try {
        await vault.write(MARKER, {}).catch(makeRoomAndMark);
      } catch (error) {
        // iOS would go on listing the marker that it failed to write.
        await vault.erase([MARKER]);
        throw error;
      }
      isSettled = false;
    },

    /** Lists the keys, once a launch or reset, and finishes any reset that was begun. */
    async settle() {
      if (isSettled) return;
      await vault.listKeys();
      if (isUnfinished()) {
        await vault.erase(within(ERASED, vault.keys()));
        await vault.erase([MARKER]);
      }
      isSettled = true;
    },
  };
}
