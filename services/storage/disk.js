import AsyncStorage from '@react-native-async-storage/async-storage';

// A call that never answered would hold up every later save, so after this long it counts as failed.
// A read is given longer, so that a launch stuck on one shows its error page first.
const WRITE_PATIENCE_MS = 5000;
const READ_PATIENCE_MS = 15_000;

/**
 * Texts in AsyncStorage. `onDamage(key)` is called when a key's text turns out to be lost, and
 * `onStep()` each time that a call to AsyncStorage ends.
 */
export function openDisk({ onDamage = () => {}, onStep = () => {} } = {}) {
  // Each key's text as last read or saved, or undefined if the key has only been listed. A key is
  // never read twice, because iOS would return the text of a write that had failed.
  const texts = new Map();
  const has = (key) => texts.has(key) && texts.get(key) !== null;
  const deadlines = new Set();
  let isListed = false;
  let isClosed = false;

  function call(ask, patienceMs) {
    return new Promise((resolve, reject) => {
      if (isClosed) return;
      const end = (settle) => (outcome) => {
        clearTimeout(deadline);
        if (!deadlines.delete(deadline)) return;
        onStep();
        settle(outcome);
      };
      const deadline = setTimeout(() => end(reject)(new Error('Storage is silent')), patienceMs);
      deadlines.add(deadline);
      ask().then(end(resolve), end(reject));
    });
  }

  return {
    has,
    onDamage,
    keys: (pattern) => [...texts.keys()].filter((key) => pattern.test(key) && has(key)),

    async listKeys() {
      const keys = await call(() => AsyncStorage.getAllKeys(), READ_PATIENCE_MS);
      for (const key of keys) texts.set(key, undefined);
      isListed = true;
    },

    /** Resolves to null if the key is empty. */
    async read(key) {
      if (isListed && !has(key)) return null;
      if (texts.get(key) !== undefined) return texts.get(key);
      const text = await call(() => AsyncStorage.getItem(key), READ_PATIENCE_MS);
      // iOS forgets a long value that has once failed to read, so a listed key can come back empty.
      if (text === null && has(key)) onDamage(key);
      texts.set(key, text);
      return text;
    },

    async write(key, text) {
      await call(() => AsyncStorage.setItem(key, text), WRITE_PATIENCE_MS);
      texts.set(key, text);
    },

    async erase(keys) {
      if (keys.length > 0) await call(() => AsyncStorage.multiRemove(keys), WRITE_PATIENCE_MS);
      for (const key of keys) texts.set(key, null);
    },

    /** From now on no call ends, so work that is under way stops as if the app had been closed. */
    close() {
      isClosed = true;
      deadlines.forEach((deadline) => clearTimeout(deadline));
      deadlines.clear();
    },
  };
}
