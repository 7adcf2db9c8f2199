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
 * The cached purchase. `read` resolves to null when there is none, and both calls reject on
 * failure. `onDamage` hears that a corrupt one was moved aside.
 */
export function openEntitlement(onDamage) {
  const vault = openVault({ version: 1, onDamage });
  return {
    read: () => vault.enqueue(() => vault.read(KEY, schema)),
    save: (entitlement) => vault.enqueue(() => vault.write(KEY, entitlement)),
  };
}
