import { z } from 'zod/v3';
import bundledBank from '../assets/questionBank.json';

const text = z.string().min(1);

const topicSchema = z.object({
  id: text,
  title: text,
  order: z.number().int().min(1).max(9),
  freeInLite: z.boolean(),
  instructions: text,
});

const questionSchema = z.object({
  id: text,
  topicId: text,
  prompt: text,
  options: z.array(text).min(2).max(5),
  correctIndex: z.number().int().min(0),
  explanation: text.nullable(),
  words: z.array(text),
});

function faultOf(question, { topicsById, questionsById }) {
  const [issue] = questionSchema.safeParse(question).error?.issues ?? [];
  if (issue) return `${issue.path.join('.')}: ${issue.message}`;
  if (question.correctIndex >= question.options.length) return 'correctIndex is past the options';
  if (!topicsById.has(question.topicId)) return `there is no topic "${question.topicId}"`;
  if (questionsById.has(question.id)) return 'its id is already taken';
  return null;
}

/** Topics in order, each with its questions. An invalid question is dropped and logged. */
export function readBank(source = bundledBank) {
  const topics = source.topics
    .map((topic) => ({ ...topicSchema.parse(topic), questions: [] }))
    .sort((a, b) => a.order - b.order);
  const topicsById = new Map(topics.map((topic) => [topic.id, topic]));
  const bank = { topics, topicsById, questionsById: new Map() };
  for (const question of source.questions) {
    const fault = faultOf(question, bank);
    if (fault) {
      console.warn(`Dropped question ${question?.id}: ${fault}`);
    } else {
      topicsById.get(question.topicId).questions.push(question);
      bank.questionsById.set(question.id, question);
    }
  }
  return bank;
}
