import { z } from 'zod/v3';
import { STATUSES } from '../../rules/progress';
import { MOCK_LENGTH } from '../../rules/selection';

export const LATEST_DATE_MS = 8.64e15;
export const id = z.string().min(1);
export const count = z.number().int().min(0);
export const moment = count.max(LATEST_DATE_MS);

// A test's questions are one text: each is `id`, or `id:option:0 or 1:milliseconds` once answered.
// That keeps a mock under way within 1,024 characters. iOS puts a longer value in a file of its
// own, and forgets it for good if that file once fails to read.
const questionsText = z.string().regex(/^([^ :]+:\d?:[01]:\d+( |$))*([^ :]+( |$))*$/);

export const packRows = (rows) => rows.map((fields) => fields.join(':')).join(' ');

export function packTest({ id, kind, topicId, filter, startedAt, finishedAt, ...test }) {
  const rows = test.questionIds.map((questionId, position) => {
    const answer = test.answers[position];
    if (!answer) return [questionId];
    return [questionId, answer.chosenIndex, Number(answer.isCorrect), answer.timeMs];
  });
  return [id, kind, topicId, filter, startedAt, finishedAt ?? null, null, packRows(rows)];
}

function unpackTest([id, kind, topicId, filter, startedAt, finishedAt, score, text]) {
  const questions = (text.match(/[^ ]+/g) ?? []).map((question) => question.split(':'));
  const questionIds = questions.map(([questionId]) => questionId);
  const answers = questions
    .filter((fields) => fields.length > 1)
    .map(([questionId, option, isCorrect, timeMs]) => ({
      questionId,
      chosenIndex: option === '' ? null : Number(option),
      isCorrect: isCorrect === '1',
      timeMs: Number(timeMs),
    }));
  return { id, kind, topicId, filter, startedAt, finishedAt, score, questionIds, answers };
}

const kind = z.enum(['practice', 'mock']);
const filter = z.enum(['all', ...STATUSES]);
// Stored only by the migration, for a mock whose answers are lost.
const score = count.max(MOCK_LENGTH).nullable();
const testSchema = (finishedAt) =>
  z
    .tuple([id, kind, id.nullable(), filter, moment, finishedAt, score, questionsText])
    .transform(unpackTest)
    .refine(({ questionIds }) => new Set(questionIds).size === questionIds.length)
    .refine(({ kind, questionIds }) => kind !== 'mock' || questionIds.length <= MOCK_LENGTH);

export const activeSchema = z.object({ test: testSchema(z.null()) });

const finishedSchema = testSchema(moment);
export const idOf = (record) => String(record?.[0]);
/** Undefined for a bad record, which so costs only itself. */
export const unpackFinished = (record) => finishedSchema.safeParse(record).data;
