// The summary that Home is drawn from: a row for each question that she has met, and the last mock.
import { z } from 'zod/v3';
import { countSessions, NO_PROGRESS, STATUSES } from '../../rules/progress';
import { bookmarkSchema } from './fold';
import { ANSWER_COLUMNS, isPossibleAnswer, mockScore, option } from './records';
import { count, flag, moment, oneOf, orNull, packRow, rowsOf, text } from './rows';

const FORMAT_2_COLUMNS = {
  id: text,
  status: oneOf(STATUSES),
  lastAnsweredAt: orNull(moment),
  attempts: count,
  // The latest answer. These are null if format 1 had lost it.
  chosenIndex: option,
  isCorrect: orNull(flag),
  timeMs: orNull(count),
  at: orNull(moment),
};

export const QUESTION_COLUMNS = {
  ...FORMAT_2_COLUMNS,
  misses: count,
  run: count,
  since: orNull(moment),
};

const packQuestion = ([id, { latest, ...question }]) =>
  packRow(QUESTION_COLUMNS, { id, ...question, ...latest });

/** A row is flat, so this gathers the latest answer's fields under `latest` again. */
function unpackQuestion({ id, at, ...row }) {
  const question = {};
  const answer = { at };
  for (const name in row) (name in ANSWER_COLUMNS ? answer : question)[name] = row[name];
  question.latest = at === null ? null : answer;
  return [id, question];
}

const byId = (rows) => Object.fromEntries(rows.map(unpackQuestion));

const isPossible = ({ status, attempts, run, since, at, chosenIndex, isCorrect, timeMs }) =>
  (status === 'unattempted') === (attempts === 0) &&
  (run === 0 || (status === 'correct' && since !== null)) &&
  run <= attempts &&
  (at === null || (timeMs !== null && isPossibleAnswer({ chosenIndex, isCorrect })));

/** Formats 1 and 2 kept no stars. These values last only for a row whose answers the log has lost. */
function withoutStar(row) {
  const isMissed = row.status !== 'correct' || (row.at !== null && !row.isCorrect);
  return { ...row, misses: isMissed ? 1 : 0, run: 0, since: isMissed ? null : row.lastAnsweredAt };
}

const isA = (column) => z.custom((value) => column(value) !== undefined);

const schemaOf = (rows) =>
  z.object({
    seen: bookmarkSchema,
    questions: rows.pipe(z.custom((list) => list.every(isPossible))).transform(byId),
    lastMock: z.object({ id: isA(text), takenAt: isA(moment), score: isA(mockScore) }).nullable(),
  });

const formatOneQuestion = z.object({
  status: z.enum(['correct', 'incorrect']),
  lastAnsweredAt: isA(moment),
  attempts: z.number().int().min(1),
});
const formatOne = z
  .object({ questions: z.record(formatOneQuestion.nullable().catch(null)) })
  .transform(({ questions }) => {
    const rows = Object.entries(questions).flatMap(([id, row]) =>
      row ? { id, at: null, ...row } : [],
    );
    return { questions: byId(rows.map(withoutStar)), lastMock: null };
  });

/** The old summary has caught up, so its latest answer is the true one. Format 1 kept only a date. */
const isLatestLost = (logged, old) =>
  old.latest ? old.latest.at !== logged.latest.at : old.lastAnsweredAt > logged.latest.at;

/** One question's row after an upgrade, from what the log holds of it and what the old summary did. */
function keepLostAnswers(logged, old) {
  if (!logged) return old;
  if (logged.attempts > old.attempts) return logged;
  if (isLatestLost(logged, old)) return old;
  if (logged.attempts === old.attempts) return logged;
  // Only earlier answers are lost. They may have been misses, so the first in the log earns no star.
  const run = logged.misses === 0 ? logged.run - 1 : logged.run;
  // A skip leaves the status alone. So if her latest answer is a skip, the status came from an
  // earlier answer, which may be lost, and the old summary's status is the one to trust.
  const { status, lastAnsweredAt } = logged.latest.chosenIndex === null ? old : logged;
  return { ...logged, status, lastAnsweredAt, attempts: old.attempts, run };
}

export const PROGRESS = {
  key: 'progress',
  version: 3,
  schema: schemaOf(rowsOf(QUESTION_COLUMNS)),
  older: {
    1: formatOne,
    2: schemaOf(rowsOf(FORMAT_2_COLUMNS).transform((rows) => rows.map(withoutStar))),
  },
  firstPage: 1,
  lastPage: Infinity,
  empty: NO_PROGRESS,
  add: countSessions,
  pack: (summary) => ({
    ...summary,
    questions: Object.entries(summary.questions).map(packQuestion),
  }),
  hasCounted: ({ questions }, { finishedAt }) =>
    Object.values(questions).some(({ latest }) => latest?.at >= finishedAt),
  keepLost(rebuilt, old) {
    const questions = { ...rebuilt.questions };
    for (const id in old.questions)
      questions[id] = keepLostAnswers(questions[id], old.questions[id]);
    return { questions, lastMock: old.lastMock ?? rebuilt.lastMock };
  },
};
