import AsyncStorage from '@react-native-async-storage/async-storage';

export const SET_ASIDE = 'corrupt';

/** The value is in an older or newer format than was asked for, and has been left alone. */
class OtherFormatError extends Error {}

export function nullIfOtherFormat(error) {
  if (error instanceof OtherFormatError) return null;
  throw error;
}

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
  const failedWrites = new Set();
  let keys = new Set();
  let queue = Promise.resolve();
  let storage = AsyncStorage;

  async function store(key, text) {
    failedWrites.add(key);
    await storage.setItem(key, text);
    failedWrites.delete(key);
    keys.add(key);
  }

  /** Deletes whatever the keys hold, readable or not. */
  async function erase(doomed) {
    if (doomed.length > 0) await storage.multiRemove(doomed);
    for (const key of doomed) [keys, unreadable].forEach((record) => record.delete(key));
  }

  async function decode(key, text, schema, format) {
    const value = parseJson(text);
    if (value?.v > 0 && value.v !== format)
      throw new OtherFormatError(`${key} is format ${value.v}`);
    const body = value?.v === format && schema.safeParse(value).data;
    if (body) return body;
    await storage.setItem(`${SET_ASIDE}:${key}:${Date.now()}`, text);
    await erase([key]);
    onDamage(key);
    return null;
  }

  /** Resolves to null for an empty key, and for corrupt text once that is moved aside. */
  async function read(key, schema, format = version) {
    // Asking for an older format fails on a value already converted, which must stay writable.
    if (format === version) unreadable.set(key, schema);
    const text = await storage.getItem(key).catch((cause) => {
      throw new Error(`Could not read ${key}`, { cause });
    });
    // iOS reads back a write that failed, so the text is not known to be on the disk.
    if (text !== null && failedWrites.has(key)) await store(key, text);
    const body = text === null ? null : await decode(key, text, schema, format);
    unreadable.delete(key);
    return body;
  }

  return {
    read,
    erase,
    /** The keys as of the last `listKeys`, with what this vault has written and erased since. */
    keys: () => [...keys],

    async listKeys() {
      keys = new Set(await storage.getAllKeys());
    },

    async write(key, body) {
      if (unreadable.has(key)) await read(key, unreadable.get(key));
      await store(key, JSON.stringify({ v: version, ...body }));
    },

    /** Runs jobs one at a time, in order. A failed job does not stop the next. */
    enqueue(job) {
      const result = queue.then(job);
      queue = result.catch(() => {});
      return result;
    },

    /** Makes every later call throw, those of a job under way too. */
    close() {
      storage = null;
    },
  };
}
