import { z } from 'zod/v3';
import { STATUSES } from '../../rules/progress';
import { mockResultOf } from '../../rules/scoring';
import { MOCK_LENGTH } from '../../rules/selection';

const id = z.string().min(1);
const count = z.number().int().min(0);
const LATEST_DATE_MS = 8.64e15;
const moment = z.number().min(0).max(LATEST_DATE_MS);

const questionProgress = z.object({
  status: z.enum(['correct', 'incorrect']),
  lastAnsweredAt: moment,
  attempts: count,
});

export const progressSchema = z.object({
  counted: z.array(id).catch([]),
  questions: z.record(questionProgress.optional().catch(undefined)),
});

const answer = z.object({
  questionId: id,
  chosenIndex: count.nullable(),
  isCorrect: z.boolean(),
  timeMs: count,
});

const session = z.object({
  id,
  kind: z.enum(['practice', 'mock']),
  topicId: id.nullable(),
  filter: z.enum(['all', ...STATUSES]),
  questionIds: z.array(id).min(1),
  startedAt: moment,
  answers: z.array(answer),
});

function isCoherent({ kind, questionIds, answers }) {
  return (
    new Set(questionIds).size === questionIds.length &&
    (kind !== 'mock' || questionIds.length <= MOCK_LENGTH) &&
    answers.every(({ questionId }, position) => questionId === questionIds[position])
  );
}

export const activeSchema = session.refine(isCoherent);
export const finishedSchema = session.extend({ finishedAt: moment }).refine(isCoherent);

export const SESSIONS = {
  name: 'sessions',
  perPage: 100,
  pack: ({ id, kind, topicId, filter, startedAt, finishedAt }) => [
    id,
    kind,
    topicId,
    filter,
    startedAt,
    finishedAt,
  ],
};

const packedAnswer = z
  .tuple([id, count.nullable(), count.max(1), count])
  .transform(([questionId, chosenIndex, correct, timeMs]) => ({
    questionId,
    chosenIndex,
    isCorrect: correct === 1,
    timeMs,
  }));

export const ANSWERS = {
  name: 'answers',
  perPage: 25,
  pack: ({ id, finishedAt, answers }) => [
    id,
    finishedAt,
    answers.map((each) => [each.questionId, each.chosenIndex, Number(each.isCorrect), each.timeMs]),
  ],
  recordSchema: z
    .tuple([id, moment, z.array(packedAnswer).min(1)])
    .transform(([id, finishedAt, answers]) => ({ id, finishedAt, answers })),
};

export const MOCKS = {
  name: 'mocks',
  // Keeps a page within the 1,024 characters that iOS holds inline and so can never forget.
  perPage: 15,
  pack(session, answersPage) {
    const { id, takenAt, score } = mockResultOf(session);
    return [id, takenAt, score, answersPage];
  },
  recordSchema: z
    .tuple([id, moment, count.max(MOCK_LENGTH), count])
    .transform(([id, takenAt, score, answersPage]) => ({ id, takenAt, score, answersPage })),
};
