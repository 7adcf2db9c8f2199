import AsyncStorage from '@react-native-async-storage/async-storage';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Versioned JSON over AsyncStorage. `onDamage(key)` hears of each value that is corrupt or gone. */
export function openVault(version, onDamage = () => {}) {
  // Each key's text as last read or saved: null if it is empty, undefined if it is only listed.
  // No key is read twice, because iOS would read back a write that failed.
  const texts = new Map();
  const has = (key) => texts.has(key) && texts.get(key) !== null;
  let storage = AsyncStorage;

  async function textOf(key) {
    if (texts.get(key) !== undefined) return texts.get(key);
    const text = await storage.getItem(key);
    // Listed but empty: iOS forgets a value that once failed to read.
    if (text === null && has(key)) onDamage(key);
    texts.set(key, text);
    return text;
  }

  async function store(key, text) {
    await storage.setItem(key, text);
    texts.set(key, text);
  }

  async function erase(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) texts.set(key, null);
  }

  /** Resolves to null for an empty key, and for corrupt text once that is moved aside. */
  async function read(key, schema, format = version) {
    const text = await textOf(key);
    const value = parseJson(text);
    if (value?.v > 0 && value.v !== format) throw new Error(`${key} is in format ${value.v}`);
    const body = value?.v === format ? schema.safeParse(value).data : null;
    if (body || text === null) return body;
    await store(`corrupt:${key}:${Date.now()}`, text);
    await erase([key]);
    onDamage(key);
    return null;
  }

  return {
    has,
    read,
    erase,
    onDamage,
    write: (key, body) => store(key, JSON.stringify({ v: version, ...body })),
    isCurrent: async (key) => parseJson(await textOf(key))?.v === version,
    listKeys: async () => (await storage.getAllKeys()).forEach((key) => texts.set(key, undefined)),
    keys: (pattern) => [...texts.keys()].filter((key) => pattern.test(key) && has(key)),
    /** Makes every later use of the disk throw, in a job under way too. */
    close: () => (storage = null),
  };
}
