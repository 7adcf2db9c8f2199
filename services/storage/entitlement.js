import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { openDisk } from './disk';
import { readValue, writeValue } from './vault';

const KEY = 'entitlement';

const timestamp = z.string().datetime().nullable().catch(null);
const schema = z.object({
  fullUnlocked: z.boolean(),
  productId: z.string(),
  purchasedAt: timestamp,
  lastVerifiedAt: timestamp,
  grantedBy: z.enum(['app-store', 'test-store']),
});
const FORMAT = { version: 1, schema };

/**
 * The purchase as saved on this device. `read` resolves to null if there is none. Both calls reject
 * if the disk fails. A corrupt record is moved aside, and `onDamage` is called.
 */
export function openEntitlement(onDamage) {
  const disk = openDisk({ onDamage });
  const oneAtATime = pLimit(1);

  async function read() {
    try {
      return await readValue(disk, KEY, FORMAT);
    } catch (error) {
      // If the key is not even listed, nothing was bought, and the failed read has hidden nothing.
      await disk.listKeys();
      if (disk.has(KEY)) throw error;
      return null;
    }
  }

  async function save(entitlement) {
    // Reading first makes the save fail, rather than write over a purchase that cannot be read.
    await read();
    await writeValue(disk, KEY, FORMAT, entitlement);
  }

  return {
    read: () => oneAtATime(read),
    save: (entitlement) => oneAtATime(save, entitlement),
  };
}
