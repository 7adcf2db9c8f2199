import { z } from 'zod/v3';

export const ACTIVE = 'activeSession';
export const LOG = 'answers';

// A list without a cap is kept in pages: `name`, `name:2`, `name:3` and so on.
export const keyOf = (name, page) => (page === 1 ? name : `${name}:${page}`);
export const pagesIn = (keys, name) =>
  keys
    .filter((key) => key === name || key.startsWith(`${name}:`))
    .map((key) => (key === name ? 1 : Number(key.slice(name.length + 1))))
    .filter((page) => page >= 1)
    .sort((a, b) => a - b);

/** The records are checked one by one, when they are used. */
export const pageSchema = z.object({ records: z.custom(Array.isArray) });
