import { z } from 'zod/v3';
import { countSession, NO_PROGRESS, STATUSES } from '../../rules/progress';
import { mockResultOf } from '../../rules/scoring';
import { keyOf, lastPageOf, LOG } from './log';
import { count, id, LATEST_DATE_MS, moment } from './records';

const LOG_PAGES_PER_LIST_PAGE = 20;

const seen = z.object({ page: count.min(1), ids: z.array(z.string()) });

// A zod tuple for each of a thousand rows would slow the launch and the Mock hub.
const isText = (value) => typeof value === 'string';
const isStatus = (value) => STATUSES.includes(value);
const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= LATEST_DATE_MS;
const isCountOrNull = (value) => value === null || isCount(value);
function rowsOf(...columns) {
  const isRow = (row) => Array.isArray(row) && columns.every((isValid, at) => isValid(row[at]));
  return z.custom((rows) => Array.isArray(rows) && rows.every(isRow));
}

function packQuestion([id, { status, lastAnsweredAt, attempts, latest }]) {
  const { chosenIndex, isCorrect, timeMs, at } = latest ?? {};
  return [id, status, lastAnsweredAt, attempts, chosenIndex, isCorrect ? 1 : 0, timeMs, at];
}

function unpackQuestion([id, status, lastAnsweredAt, attempts, chosenIndex, correct, timeMs, at]) {
  const latest = at === null ? null : { chosenIndex, isCorrect: correct === 1, timeMs, at };
  return [id, { status, lastAnsweredAt, attempts, latest }];
}

const questionRows = rowsOf(isText, isStatus, ...Array(6).fill(isCountOrNull));

/** All that Home shows. */
export const PROGRESS = {
  key: 'progress',
  lastPage: Infinity,
  empty: { seen: { page: 1, ids: [] }, ...NO_PROGRESS },
  add: countSession,
  pack: (summary) => ({
    ...summary,
    questions: Object.entries(summary.questions).map(packQuestion),
  }),
  schema: z.object({
    seen,
    questions: questionRows.transform((rows) => Object.fromEntries(rows.map(unpackQuestion))),
    lastMock: z.object({ id, takenAt: moment, score: count }).nullable(),
  }),
};

/** Each page of a list sums up a fixed run of the log's pages, so it can be rebuilt alone. */
function list(name, records, rowsFor) {
  const schema = z.object({ seen, records });
  const listPage = (page) => ({
    key: keyOf(name, page),
    lastPage: page * LOG_PAGES_PER_LIST_PAGE,
    empty: { seen: { page: (page - 1) * LOG_PAGES_PER_LIST_PAGE + 1, ids: [] }, records: [] },
    add: (summary, test, logPage) => ({ records: [...summary.records, ...rowsFor(test, logPage)] }),
    pack: (summary) => summary,
    schema,
  });
  return (vault) => {
    const needed = Math.ceil(lastPageOf(vault, LOG) / LOG_PAGES_PER_LIST_PAGE);
    const length = Math.max(needed, lastPageOf(vault, name));
    return Array.from({ length }, (_, index) => listPage(index + 1));
  };
}

export const sessionPages = list('sessions', rowsOf(isText), (test) => [
  [test.id, test.kind, test.topicId, test.filter, test.startedAt, test.finishedAt],
]);

export const mockPages = list('mocks', rowsOf(isText, isCount, isCount, isCount), (test, page) =>
  test.kind === 'mock' ? [[test.id, test.finishedAt, mockResultOf(test).score, page]] : [],
);

export const unpackMock = ([id, takenAt, score, logPage]) => ({ id, takenAt, score, logPage });
