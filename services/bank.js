import bundledBank from '../assets/questionBank.json';
import { questionShape, topicShape } from '../rules/bankShape.mjs';

function faultOf(question, { topicsById, questionsById }) {
  const [issue] = questionShape.safeParse(question).error?.issues ?? [];
  if (issue) return `${issue.path.join('.')}: ${issue.message}`;
  if (question.correctIndex >= question.options.length) return 'correctIndex is past the options';
  if (!topicsById.has(question.topicId)) return `there is no topic "${question.topicId}"`;
  if (questionsById.has(question.id)) return 'its id is already taken';
  return null;
}

/** Topics in order, each with its questions. An invalid question is dropped and logged. */
export function readBank(source = bundledBank) {
  const topics = source.topics
    .map((topic) => ({ ...topicShape.parse(topic), questions: [] }))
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

// These two files are required when first needed. Metro would evaluate a default import at launch.
export const findRetiredQuestion = (id) =>
  require('../assets/retiredQuestions.json').find((question) => question.id === id);

export function lookUp(word) {
  const glossary = require('../assets/glossary.json');
  return Object.hasOwn(glossary, word) ? glossary[word] : undefined;
}
