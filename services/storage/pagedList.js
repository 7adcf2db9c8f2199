import { z } from 'zod/v3';

// Records are checked one by one when they are used, so a bad one costs only itself.
const pageSchema = z.object({ records: z.custom(Array.isArray) });

/**
 * A list without a cap, kept under `name`, `name:2`, `name:3` and so on. A record is an array that
 * starts with its session's id; `recordSchema` checks and unpacks it.
 */
export function pagedList(vault, { name, perPage, recordSchema }) {
  const keyOf = (page) => (page === 1 ? name : `${name}:${page}`);
  const pageKey = new RegExp(`^${name}(?::(\\d+))?$`);

  const readPacked = async (page) => (await vault.read(keyOf(page), pageSchema))?.records ?? [];
  const unpack = (records) =>
    records.flatMap((record) => recordSchema.safeParse(record).data ?? []);
  const hasId = (id) => (record) => record?.[0] === id;

  function pagesIn(keys) {
    const matches = keys.map((key) => pageKey.exec(key)).filter(Boolean);
    return matches.map(([, page = 1]) => Number(page)).sort((a, b) => a - b);
  }

  return {
    pagesIn,
    readPage: async (page) => unpack(await readPacked(page)),
    find: async (page, id) => unpack((await readPacked(page)).filter(hasId(id)))[0],

    erase: (keys) => vault.erase(pagesIn(keys).map(keyOf)),

    async last(keys) {
      for (const page of pagesIn(keys).reverse()) {
        for (const record of (await readPacked(page)).reverse()) {
          const [unpacked] = unpack([record]);
          if (unpacked) return unpacked;
        }
      }
      return null;
    },

    /** Adds the record unless the last page has it already, and resolves to its page. */
    async append(keys, record) {
      let page = pagesIn(keys).at(-1) ?? 1;
      let records = await readPacked(page);
      if (records.some(hasId(record[0]))) return page;
      while (records.length >= perPage) {
        page += 1;
        records = await readPacked(page);
      }
      await vault.write(keyOf(page), { records: [...records, record] });
      return page;
    },
  };
}
