// Versioned JSON on the disk. A format is `{ version, schema, older }`, where `older` holds the
// schema of each earlier version that today's schema cannot read, giving today's shape.

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns `{ version, body }`. The body is undefined if the text is corrupt. */
export function decode(text, { schema, older }) {
  const value = parseJson(text);
  const version = Number.isInteger(value?.v) && value.v > 0 ? value.v : undefined;
  return { version, body: version && (older?.[version] ?? schema).safeParse(value).data };
}

/** Every value starts with its version, so this does not parse the rest. Zero if there is none. */
export async function versionOf(disk, key) {
  return Number((await disk.read(key))?.match(/^\{"v":(\d+)/)?.[1] ?? 0);
}

/** Keeps corrupt text under another key, where a later release might still make sense of it. */
export async function moveAside(disk, key, text) {
  await disk.write(`corrupt:${key}:${Date.now()}`, text);
  await disk.erase([key]);
  disk.onDamage(key);
}

/**
 * Resolves to null if the key is empty, or was corrupt and has been moved aside. Rejects if it
 * cannot be read or a newer release wrote it, so that the caller does not write over it.
 */
export async function readValue(disk, key, format) {
  const text = await disk.read(key);
  if (text === null) return null;
  const { version, body } = decode(text, format);
  if (version > format.version) throw new Error(`${key} is in format ${version}`);
  if (!body) await moveAside(disk, key, text);
  return body ?? null;
}

export const writeValue = (disk, key, { version }, body) =>
  disk.write(key, JSON.stringify({ v: version, ...body }));
