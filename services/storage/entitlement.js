import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { openVault } from './vault';

const KEY = 'entitlement';

const timestamp = z.string().datetime().nullable().catch(null);
const schema = z.object({
  fullUnlocked: z.boolean(),
  productId: z.string(),
  purchasedAt: timestamp,
  lastVerifiedAt: timestamp,
  grantedBy: z.enum(['app-store', 'test-store']),
});

/**
 * The purchase as saved on this device. `read` resolves to null if there is none. Both calls reject
 * if the disk fails. A corrupt record is moved aside, and `onDamage` is called.
 */
export function openEntitlement(onDamage) {
  const vault = openVault(1, onDamage);
  const oneAtATime = pLimit(1);

  async function read() {
    try {
      return await vault.read(KEY, schema);
    } catch (error) {
      // If the key is not even listed, nothing was bought, and the failed read has hidden nothing.
      if ((await AsyncStorage.getAllKeys()).includes(KEY)) throw error;
      return null;
    }
  }

  async function save(entitlement) {
    // Reading first makes the save fail, rather than write over a purchase that cannot be read.
    await read();
    await vault.write(KEY, entitlement);
  }

  return {
    read: () => oneAtATime(read),
    save: (entitlement) => oneAtATime(save, entitlement),
  };
}
