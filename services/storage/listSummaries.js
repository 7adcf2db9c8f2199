// The two summaries that have a row for each test. They grow without limit, so are kept in pages.
import { z } from 'zod/v3';
import { mockResultOf } from '../../rules/scoring';
import { bookmarkSchema } from './fold';
import { keyOf, lastPageOf, LOG } from './log';
import { mockScore, SESSION_COLUMNS } from './records';
import { count, moment, packRow, rowsOf, text } from './rows';

const LOG_PAGES_PER_LIST_PAGE = 20;

export const MOCKS = {
  name: 'mocks',
  version: 2,
  columns: { id: text, takenAt: moment, score: mockScore, logPage: count },
  recordsFor: (test, logPage) => (test.kind === 'mock' ? [{ ...mockResultOf(test), logPage }] : []),
};

export const SESSIONS = {
  name: 'sessions',
  version: 2,
  columns: SESSION_COLUMNS,
  recordsFor: (test) => [
    Object.fromEntries(Object.keys(SESSION_COLUMNS).map((name) => [name, test[name]])),
  ],
};

/** Each page of a list covers a fixed run of the log's pages, so it can be rebuilt alone. */
export function pagesOf(disk, { name, version, older, columns, recordsFor }) {
  const shared = {
    version,
    older,
    schema: z.object({ seen: bookmarkSchema, records: rowsOf(columns) }),
    empty: { records: [] },
    add: ({ records }, tests, logPage) => ({
      records: [...records, ...tests.flatMap((test) => recordsFor(test, logPage))],
    }),
    pack: ({ records }) => ({ records: records.map((record) => packRow(columns, record)) }),
    hasCounted: ({ records }, test) => records.some(({ id }) => id === test.id),
    keepLost: (rebuilt, old) => ({
      records: [
        ...new Map([...old.records, ...rebuilt.records].map((each) => [each.id, each])).values(),
      ],
    }),
  };
  const needed = Math.ceil(lastPageOf(disk, LOG) / LOG_PAGES_PER_LIST_PAGE);
  return Array.from({ length: Math.max(needed, lastPageOf(disk, name)) }, (_, index) => ({
    ...shared,
    key: keyOf(name, index + 1),
    firstPage: index * LOG_PAGES_PER_LIST_PAGE + 1,
    lastPage: (index + 1) * LOG_PAGES_PER_LIST_PAGE,
  }));
}
