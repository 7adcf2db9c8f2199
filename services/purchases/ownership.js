import { openEntitlement } from '../storage/entitlement';
import { PRODUCT_ID } from './product';

const unlocks = (entitlement) => entitlement?.fullUnlocked === true;
const retryLater = () => {};

/**
 * Keeps the entitlement in memory, on the disk and at the store in step. Nothing here rejects:
 * what fails is tried again by the next `secure`. `onChange` hears each lock and unlock.
 */
export function openOwnership(store, onChange) {
  let storage = null;
  let current = null;
  let saved = null;

  function become(entitlement) {
    const changed = unlocks(entitlement) !== unlocks(current);
    current = entitlement;
    if (changed) onChange(unlocks(current));
  }

  const isTrusted = ({ grantedBy }) => grantedBy === 'app-store' || grantedBy === store.name;

  async function read() {
    if (storage) return;
    // Opened for each try: once a read has failed, storage takes "empty" for another failure
    // and would refuse to save a first purchase.
    const opened = openEntitlement();
    const cached = await opened.read();
    if (storage) return;
    storage = opened;
    saved = cached && isTrusted(cached) ? cached : null;
    if (!current) become(saved);
  }

  async function save() {
    await read();
    const entitlement = current;
    if (entitlement === saved) return;
    await storage.save(entitlement);
    saved = entitlement;
  }

  return {
    readCache: () => read().catch(retryLater),

    grant() {
      const now = new Date().toISOString();
      const first = { productId: PRODUCT_ID, purchasedAt: now, grantedBy: store.name };
      become({ ...(unlocks(current) ? current : first), fullUnlocked: true, lastVerifiedAt: now });
    },

    /** Resolves to the store's word on the product. Only a named refund locks. */
    async check() {
      const before = current;
      const status = await store.checkOwnership(PRODUCT_ID).catch(() => 'none');
      // A purchase made while the store was answering is newer than the refund.
      if (status === 'refunded' && unlocks(current) && current === before) {
        become({ ...current, fullUnlocked: false });
      }
      return status;
    },

    /** Saves, and only then finishes the transaction. Resolves to false if the unlock is unsaved. */
    async secure() {
      try {
        await save();
      } catch {
        if (unlocks(current) && !unlocks(saved)) return false;
      }
      if (unlocks(saved)) await store.finish(PRODUCT_ID).catch(retryLater);
      return true;
    },
  };
}
