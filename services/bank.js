import bundledBank from '../assets/questionBank.json';
import { questionShape, topicShape } from '../rules/bankShape.mjs';

const byId = (items) => new Map(items.map((item) => [item?.id, item]));

/** Topics in order, each with its questions. Nothing is checked. */
export function indexBank({ topics, questions } = bundledBank) {
  const ordered = topics
    .map((topic) => ({
      ...topic,
      questions: questions.filter((each) => each?.topicId === topic.id),
    }))
    .sort((a, b) => a.order - b.order);
  return { topics: ordered, topicsById: byId(ordered), questionsById: byId(questions) };
}

function faultOf(question, topicIds, takenIds) {
  const [issue] = questionShape.safeParse(question).error?.issues ?? [];
  if (issue) return `${issue.path.join('.')}: ${issue.message}`;
  if (question.correctIndex >= question.options.length) return 'correctIndex is past the options';
  if (!topicIds.includes(question.topicId)) return `there is no topic "${question.topicId}"`;
  if (takenIds.has(question.id)) return 'its id is already taken';
  return null;
}

/** Logs each invalid question, and returns the bank indexed without them. Null if there is none. */
export function withoutInvalidQuestions({ topics, questions } = bundledBank) {
  const topicIds = topics.map((topic) => topicShape.parse(topic).id);
  const takenIds = new Set();
  const valid = questions.filter((question) => {
    const fault = faultOf(question, topicIds, takenIds);
    if (fault) console.warn(`Dropped question ${question?.id}: ${fault}`);
    else takenIds.add(question.id);
    return !fault;
  });
  return valid.length < questions.length ? indexBank({ topics, questions: valid }) : null;
}

// These two files are required when first needed. Metro would evaluate a default import at launch.
export const findRetiredQuestion = (id) =>
  require('../assets/retiredQuestions.json').find((question) => question.id === id);

export function lookUp(word) {
  const glossary = require('../assets/glossary.json');
  return Object.hasOwn(glossary, word) ? glossary[word] : undefined;
}
