import { z } from 'zod/v3';
import { openVault } from './vault';

const KEY = 'gate';

const schema = z.object({
  /** The two numbers to multiply. Releases up to 1.1.1 did not store them. */
  sum: z.array(z.number()).optional(),
  misses: z.number().int().nonnegative(),
  /** When the wait after three misses ends, by the device's clock. */
  waitUntil: z.number(),
});
const open = () => openVault(1);

/** Resolves to null if the adult gate has not been opened since it was last passed. */
export const readGate = () => open().read(KEY, schema);

export const saveGate = (record) => open().write(KEY, record);

export const eraseGate = () => open().erase([KEY]);
