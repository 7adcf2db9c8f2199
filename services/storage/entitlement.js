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
 * The cached purchase. `read` resolves to null when there is none, and both calls reject on
 * failure. `onDamage` hears that a corrupt one was moved aside.
 */
export function openEntitlement(onDamage) {
  const vault = openVault(1, onDamage);
  const inTurn = pLimit(1);
  const read = () => vault.read(KEY, schema);
  return {
    read: () => inTurn(read),
    // A purchase that cannot be read is never written over.
    save: (entitlement) => inTurn(() => read().then(() => vault.write(KEY, entitlement))),
  };
}
