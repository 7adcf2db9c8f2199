// The log holds every finished test, in order. The summaries are all worked out from it.
import { z } from 'zod/v3';
import { idOf, unpackFinished } from './records';
import { readValue, versionOf, writeValue } from './vault';

export const LOG = 'answers';
const TESTS_PER_PAGE = 10;

// A list without a cap is kept in pages: `name`, `name:2`, `name:3` and so on.
export const keyOf = (name, page) => (page === 1 ? name : `${name}:${page}`);
export const pageOf = (key) => Number(key.split(':')[1]) || 1;
export const keysOf = (disk, name) => disk.keys(new RegExp(`^${name}(:|$)`));
export const lastPageOf = (disk, name) => Math.max(0, ...keysOf(disk, name).map(pageOf));

export const LOG_FORMAT = {
  version: 2,
  // Each record is checked only when it is used, so that a damaged one does not spoil its page.
  schema: z.object({ records: z.custom(Array.isArray), isLost: z.boolean().optional() }),
};

const LOST_PAGE = { records: [], isLost: true };

export const writePage = (disk, page, body) => writeValue(disk, keyOf(LOG, page), LOG_FORMAT, body);

/** Resolves to `{ records, isLost }`. Rejects if the page cannot be read at the moment. */
export async function readPage(disk, page) {
  const key = keyOf(LOG, page);
  if (!disk.has(key)) return LOST_PAGE;
  if ((await versionOf(disk, key)) === 1) throw new Error(`${key} has yet to be migrated`);
  const body = await readValue(disk, key, LOG_FORMAT);
  // A marker takes the place of a lost page, so that a later rebuild knows that tests are missing.
  if (!body) await writePage(disk, page, LOST_PAGE).catch(() => {});
  return body ?? LOST_PAGE;
}

/** Resolves to undefined if the test is damaged, or is no longer on that page. */
export async function findTest(disk, page, id) {
  const { records } = await readPage(disk, page);
  return unpackFinished(records.find((record) => idOf(record) === id));
}

/** The one write at which a test counts. If the last page is lost or unreadable, it starts a new one. */
export async function append(disk, record) {
  const page = lastPageOf(disk, LOG);
  const { records, isLost } = await readPage(disk, page).catch(() => LOST_PAGE);
  if (records.some((each) => idOf(each) === idOf(record))) return;
  if (isLost || records.length >= TESTS_PER_PAGE) {
    await writePage(disk, page + 1, { records: [record] });
  } else {
    await writePage(disk, page, { records: [...records, record] });
  }
}
