import glossary from '../assets/glossary.json';
import bundledBank from '../assets/questionBank.json';
import retiredQuestions from '../assets/retiredQuestions.json';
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

// Metro evaluates an import when it is first used, so these two files cost nothing at launch.
export const findRetiredQuestion = (id) => retiredQuestions.find((question) => question.id === id);

export const lookUp = (word) => (Object.hasOwn(glossary, word) ? glossary[word] : undefined);
