import { z } from 'zod/v3';
import { idOf, packTest } from './records';

/** Every finished test, in order: the one truth that the summaries are made from. */
export const LOG = 'answers';
const TESTS_PER_PAGE = 10;

// A list without a cap is kept in pages: `name`, `name:2`, `name:3` and so on.
export const keyOf = (name, page) => (page === 1 ? name : `${name}:${page}`);
export const pageOf = (key) => Number(key.split(':')[1]) || 1;
export const keysOf = (vault, name) => vault.keys(new RegExp(`^${name}(:|$)`));
export const lastPageOf = (vault, name) => Math.max(0, ...keysOf(vault, name).map(pageOf));

/** The records are checked one by one, when they are used. */
export const pageSchema = z.object({ records: z.custom(Array.isArray) });

export async function readPage(vault, page) {
  const key = keyOf(LOG, page);
  return (vault.has(key) && (await vault.read(key, pageSchema))?.records) || [];
}

export const writePage = (vault, page, records) => vault.write(keyOf(LOG, page), { records });

/** The one write at which a test counts. A page that cannot be read is left alone. */
export async function append(vault, test, earliestPage = 1) {
  const page = Math.max(earliestPage, lastPageOf(vault, LOG));
  const records = await readPage(vault, page).catch(() => null);
  if (records?.some((record) => idOf(record) === test.id)) return;
  if (records?.length < TESTS_PER_PAGE) await writePage(vault, page, [...records, packTest(test)]);
  else await writePage(vault, page + 1, [packTest(test)]);
}
