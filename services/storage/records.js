// How a test is stored, both in the log and while it is under way.
import { STATUSES } from '../../rules/progress';
import { MOCK_LENGTH } from '../../rules/selection';
import { count, flag, moment, oneOf, orNull, packRow, text, unpackRow, upTo } from './rows';

const LAST_OPTION = 4;
export const option = orNull(upTo(LAST_OPTION));
export const mockScore = upTo(MOCK_LENGTH);

/** After the id, an answer's fields must be numbers or flags. */
export const ANSWER_COLUMNS = {
  questionId: text,
  chosenIndex: option,
  isCorrect: flag,
  timeMs: count,
};

/** A skip has no option, so it cannot be right. */
export const isPossibleAnswer = ({ chosenIndex, isCorrect }) => chosenIndex !== null || !isCorrect;

export const SESSION_COLUMNS = {
  id: text,
  kind: oneOf(['practice', 'mock']),
  topicId: orNull(text),
  filter: oneOf(['all', ...STATUSES]),
  startedAt: moment,
  finishedAt: orNull(moment),
};

export const TEST_COLUMNS = {
  ...SESSION_COLUMNS,
  // Null, except for a mock from format 1 whose answers were lost.
  score: orNull(mockScore),
  questions: unpackQuestions,
};

// A test's questions are one text, such as `qb4bp:2:1:4200 qbr8b`: an answer's fields, or just the id
// of a question not yet reached. That keeps a mock under way within 1,024 characters. iOS puts a
// longer value in a file of its own, and forgets it for good if that file once fails to read.
function packQuestions(questionIds, answers) {
  const answered = answers.map((answer) => packRow(ANSWER_COLUMNS, answer).join(':'));
  return [...answered, ...questionIds.slice(answers.length)].join(' ');
}

const numberAfterId = (field, position) => (position === 0 ? field : field ? Number(field) : null);

function unpackQuestions(packed) {
  if (typeof packed !== 'string') return undefined;
  const rows = (packed.match(/[^ ]+/g) ?? []).map((question) => question.split(':'));
  const questionIds = rows.map((row) => row[0]);
  const answers = rows
    .filter((row) => row.length > 1)
    .map((row) => unpackRow(ANSWER_COLUMNS, row.map(numberAfterId)));
  const areInOrder = answers.every((answer, turn) => answer?.questionId === questionIds[turn]);
  const areDistinct = new Set(questionIds).size === questionIds.length;
  return areInOrder && areDistinct ? { questionIds, answers } : undefined;
}

export const packTest = ({ questionIds, answers, ...details }) =>
  packRow(TEST_COLUMNS, { ...details, questions: packQuestions(questionIds, answers) });

const isPossibleTest = ({ kind, score, questionIds, answers }) =>
  (kind !== 'mock' || questionIds.length <= MOCK_LENGTH) &&
  (score === null || questionIds.length === 0) &&
  answers.every(isPossibleAnswer);

function unpackTest(row) {
  const { questions, ...details } = unpackRow(TEST_COLUMNS, row) ?? {};
  const test = { ...details, ...questions };
  return questions && isPossibleTest(test) ? test : undefined;
}

// These two return undefined if the row is damaged, so the caller can skip it and keep the others.

export function unpackFinished(row) {
  const test = unpackTest(row);
  return test?.finishedAt === null ? undefined : test;
}

export function unpackUnfinished(row) {
  const test = unpackTest(row);
  return test?.finishedAt === null && test.questionIds.length > 0 ? test : undefined;
}

/** A row's first column is its id. A damaged row is given one too, so it is reported only once. */
export const idOf = (row) => String(row?.[0]);
