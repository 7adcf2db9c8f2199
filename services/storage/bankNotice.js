// How many replaced questions Home's notice had counted when she last dismissed it.
import { z } from 'zod/v3';
import { readValue, writeValue } from './vault';

const KEY = 'bankNotice';
const FORMAT = { version: 1, schema: z.object({ dismissed: z.number().int().min(0) }) };

export const readDismissed = async (disk) => (await readValue(disk, KEY, FORMAT))?.dismissed ?? 0;

export const writeDismissed = (disk, dismissed) => writeValue(disk, KEY, FORMAT, { dismissed });
