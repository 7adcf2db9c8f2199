import { keyOf, LOG, pageSchema, pagesIn } from './keys';
import { idOf, packTest, unpackFinished } from './records';

const TESTS_PER_PAGE = 10;

/** Every finished test, in order: the one truth that the summaries are made from. */
export function openLog(vault, onDamage) {
  /** The page being added to, as last saved. */
  let tail = null;
  let lowestTail = 1;

  const pages = () => pagesIn(vault.keys(), LOG);
  const reportLoss = () => onDamage(LOG);
  const appendNoEarlierThan = (page) => (lowestTail = Math.max(lowestTail, page));

  async function read(page) {
    if (page === tail?.page) return tail.records;
    if (!pages().includes(page)) return [];
    const stored = await vault.read(keyOf(LOG, page), pageSchema).catch((error) => {
      appendNoEarlierThan(page + 1);
      throw error;
    });
    // The page was there at launch: iOS forgets a value that once failed to read.
    if (!stored) reportLoss();
    return stored?.records ?? [];
  }

  async function write(page, records) {
    await vault.write(keyOf(LOG, page), { records });
    tail = { page, records };
  }

  return {
    pages,
    read,
    write,
    reportLoss,
    appendNoEarlierThan,
    find: async (page, id) => unpackFinished((await read(page)).find((each) => idOf(each) === id)),

    /** The one write at which a test counts. After a failure it can simply be called again. */
    async append(test) {
      const page = Math.max(lowestTail, ...pages());
      const records = await read(page).catch(() => null);
      // Kept in case the write fails, as iOS would then read back the page that it did not save.
      if (records) tail = { page, records };
      if (records?.some((record) => idOf(record) === test.id)) return;
      if (records?.length < TESTS_PER_PAGE) await write(page, [...records, packTest(test)]);
      else await write(page + 1, [packTest(test)]);
    },
  };
}
