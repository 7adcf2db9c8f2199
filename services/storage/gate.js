import { z } from 'zod/v3';
import { openVault } from './vault';

const KEY = 'gate';

const schema = z.object({ misses: z.number().int().nonnegative(), waitUntil: z.number() });
const open = () => openVault(1);

/** The adult gate's misses, and when its wait ends by the device's clock. Null if there are none. */
export const readMisses = () => open().read(KEY, schema);

export const saveMisses = (record) => (record ? open().write(KEY, record) : open().erase([KEY]));
