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

/** The cached purchase. `read` resolves to null when there is none; both calls reject on failure. */
export function openEntitlement() {
  const vault = openVault();
  return {
    read: () => vault.enqueue(() => vault.read(KEY, schema)),
    save: (entitlement) => vault.enqueue(() => vault.write(KEY, entitlement)),
  };
}
