import AsyncStorage from '@react-native-async-storage/async-storage';

export const SET_ASIDE = 'corrupt';

export class ReadError extends Error {}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Versioned JSON over AsyncStorage that never writes over a value it could not read.
 * `onDamage(key)` hears of each corrupt text that is moved aside.
 */
export function openVault({ version = 1, onDamage = () => {} } = {}) {
  /** The schema of each key whose last read failed. */
  const unreadable = new Map();
  let queue = Promise.resolve();

  async function read(key, schema) {
    const failedBefore = unreadable.has(key);
    unreadable.set(key, schema);
    const text = await AsyncStorage.getItem(key).catch((cause) => {
      throw new ReadError(`Could not read ${key}`, { cause });
    });
    // iOS forgets a key whose file failed to read, and from then on calls it empty.
    if (text === null && failedBefore) throw new ReadError(`${key} is still unreadable`);
    const body = text === null ? null : await decode(key, text, schema);
    unreadable.delete(key);
    return body;
  }

  async function decode(key, text, schema) {
    const value = parseJson(text);
    if (value?.v > version) throw new ReadError(`${key} is from a newer release`);
    const body = value?.v === version && schema.safeParse(value).data;
    if (body) return body;
    await AsyncStorage.setItem(`${SET_ASIDE}:${key}:${Date.now()}`, text);
    await AsyncStorage.removeItem(key);
    onDamage(key);
    return null;
  }

  return {
    /** Runs jobs one at a time, in order. A failed job does not stop the next. */
    enqueue(job) {
      const result = queue.then(job);
      queue = result.catch(() => {});
      return result;
    },

    /** Resolves to null for an empty key, and for corrupt text once that is moved aside. */
    read,

    async write(key, body) {
      if (unreadable.has(key)) await read(key, unreadable.get(key));
      await AsyncStorage.setItem(key, JSON.stringify({ v: version, ...body }));
    },

    /** Deletes whatever the keys hold, readable or not. */
    async erase(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
      keys.forEach((key) => unreadable.delete(key));
    },

    async keys() {
      const listed = await AsyncStorage.getAllKeys().catch((cause) => {
        throw new ReadError('Could not list the stored keys', { cause });
      });
      return [...new Set([...listed, ...unreadable.keys()])];
    },
  };
}
