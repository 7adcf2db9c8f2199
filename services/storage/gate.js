import { z } from 'zod/v3';
import { openDisk } from './disk';
import { readValue, writeValue } from './vault';

const KEY = 'gate';

const schema = z.object({
  /** The two numbers to multiply. Releases up to 1.1.1 did not store them. */
  sum: z.array(z.number()).optional(),
  misses: z.number().int().nonnegative(),
  /** When the wait after three misses ends, by the device's clock. */
  waitUntil: z.number(),
});
const FORMAT = { version: 1, schema };

/** Resolves to null if the adult gate has not been opened since it was last passed. */
export const readGate = () => readValue(openDisk(), KEY, FORMAT);

export const saveGate = (record) => writeValue(openDisk(), KEY, FORMAT, record);

export const eraseGate = () => openDisk().erase([KEY]);
