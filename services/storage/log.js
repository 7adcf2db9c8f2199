import { keyOf, LOG, pageSchema, pagesIn } from './keys';
import { idOf, packTest, unpackFinished } from './records';

const TESTS_PER_PAGE = 10;

/** Every finished test, in order: the one truth that the summaries are made from. */
export function openLog(vault, onDamage) {
  const unreadable = new Set();
  /** The page being added to, as last saved. */
  let tail = null;
  let lowestTail = 1;

  async function read(page) {
    if (page === tail?.page) return tail.records;
    const key = keyOf(LOG, page);
    const failedBefore = unreadable.has(key);
    unreadable.add(key);
    const stored = await vault.read(key, pageSchema);
    // iOS forgets a key whose file failed to read, and from then on calls it empty.
    if (!stored && failedBefore) throw new Error(`${key} is still unreadable`);
    unreadable.delete(key);
    return stored?.records ?? [];
  }

  const pages = (keys) => pagesIn([...new Set([...keys, ...unreadable])], LOG);

  return {
    read,
    pages,
    find: async (page, id) => unpackFinished((await read(page)).find((each) => idOf(each) === id)),
    reportLoss: () => onDamage(LOG),

    /** Keeps new tests ahead of a summary that has outlived the last pages. */
    appendNoEarlierThan(page) {
      lowestTail = Math.max(lowestTail, page);
    },

    /** The one write at which a test counts. After a failure it can simply be called again. */
    async append(keys, test) {
      if (!tail || tail.page < lowestTail) {
        const page = Math.max(lowestTail, ...pages(keys));
        const records = await read(page).catch(() => null);
        tail = records ? { page, records } : { page: page + 1, records: [] };
      }
      if (tail.records.some((record) => idOf(record) === test.id)) return;
      if (tail.records.length >= TESTS_PER_PAGE) tail = { page: tail.page + 1, records: [] };
      const records = [...tail.records, packTest(test)];
      await vault.write(keyOf(LOG, tail.page), { records });
      tail.records = records;
    },
  };
}
