import { z } from 'zod/v3';
import { openVault } from './vault';

const KEY = 'entitlement';
const VERSION = 1;

const timestamp = z.string().datetime().nullable().catch(null);
const schema = z.object({
  fullUnlocked: z.boolean(),
  productId: z.string(),
  purchasedAt: timestamp,
  lastVerifiedAt: timestamp,
  grantedBy: z.enum(['app-store', 'test-store']),
});

/**
 * The cached purchase. `read` resolves to null when there is none, and both calls reject on
 * failure. `onDamage` hears that a corrupt one was moved aside.
 */
export function openEntitlement(onDamage) {
  const vault = openVault({ version: VERSION });
  // A vault that has failed a read distrusts "empty" from then on, as iOS forgets large values.
  // This value is small and is often rightly empty, so each read starts afresh.
  const read = () => openVault({ version: VERSION, onDamage }).read(KEY, schema);

  return {
    read: () => vault.enqueue(read),
    save: (entitlement) =>
      vault.enqueue(async () => {
        await read(); // What cannot be read may be a purchase, so it is never written over.
        await vault.write(KEY, entitlement);
      }),
  };
}
