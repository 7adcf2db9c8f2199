import { z } from 'zod/v3';
import bundledBank from '../assets/questionBank.json';
import { questionShape, topicShape } from '../rules/bankShape.mjs';

// Examples are checked one by one, so that a bad one does not cost its topic.
const topicApartFromExamples = topicShape.extend({ examples: z.array(z.unknown()) });

const byId = (items) => new Map(items.map((item) => [item.id, item]));

function shapeFault(shape, item) {
  const [issue] = shape.safeParse(item).error?.issues ?? [];
  return issue && `${issue.path.join('.')}: ${issue.message}`;
}

function questionFault(question, topicIds) {
  const fault = shapeFault(questionShape, question);
  if (fault) return fault;
  if (question.correctIndex >= question.options.length) return 'correctIndex is past the options';
  return topicIds.includes(question.topicId) ? null : `there is no topic "${question.topicId}"`;
}

/** Returns the items that have no fault, and logs each of the others as a dropped `noun`. */
function keepValid(noun, items, faultOf) {
  const takenIds = new Set();
  return items.filter((item) => {
    const fault = faultOf(item) || (takenIds.has(item.id) && 'its id is already taken');
    if (fault) console.warn(`Dropped ${noun} ${item?.id}: ${fault}`);
    else takenIds.add(item.id);
    return !fault;
  });
}

/** Topics in order, each with its questions. Whatever is invalid is dropped and logged. */
export function loadBank(source = bundledBank) {
  const listed = keepValid('topic', source.topics, (topic) =>
    shapeFault(topicApartFromExamples, topic),
  );
  const topicIds = listed.map(({ id }) => id);
  const faultOf = (question) => questionFault(question, topicIds);
  const questions = keepValid('question', source.questions, faultOf);
  const filled = listed.map((topic) => ({
    ...topic,
    examples: keepValid('example', topic.examples, faultOf),
    questions: questions.filter(({ topicId }) => topicId === topic.id),
  }));
  const topics = keepValid(
    'topic',
    filled,
    (topic) => topic.questions.length === 0 && 'it has no valid question',
  ).sort((a, b) => a.order - b.order);
  return { topics, topicsById: byId(topics), questionsById: byId(questions) };
}

// The next two files are large, so each is required when first needed and not at launch.
export const loadGlossary = () => require('../assets/glossary.json');

let retiredById;
export function findRetiredQuestion(id) {
  retiredById ??= byId(require('../assets/retiredQuestions.json'));
  return retiredById.get(id);
}

export function lookUp(word) {
  const glossary = loadGlossary();
  return Object.hasOwn(glossary, word) ? glossary[word] : undefined;
}
