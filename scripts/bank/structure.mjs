import { wordsIn } from '../../rules/forms.mjs';
import { causeIf, fault, faultsAmong, repeats } from './faults.mjs';
import { TOPIC_IDS } from './layouts.mjs';
import { promptWordsOf, questionsAndExamples } from './questions.mjs';
import { looseLetterCauses, proseCauses } from './prose.mjs';

const ID_FORM = /^q[0-9a-z]{4}$/;

function topicCauses({ id, instructions, summary, tip, examples }) {
  return [
    ...causeIf(!TOPIC_IDS.includes(id), 'is not a topic in scripts/bank/layouts.mjs'),
    ...proseCauses('instruction', instructions),
    ...proseCauses('summary', summary),
    ...proseCauses('tip', tip),
    ...looseLetterCauses('tip', tip),
    ...examples
      .filter((example) => example.id !== `example-${example.form}` || example.topicId !== id)
      .map(({ form }) => `an example should have the id "example-${form}" and the topicId "${id}"`),
  ];
}

export function checkTopics({ topics, questions }, { questionsPerTopic }) {
  const listedIds = topics.map(({ id }) => id);
  const sizeOf = (id) => questions.filter(({ topicId }) => topicId === id).length;
  return [
    ...faultsAmong(topics, topicCauses),
    ...TOPIC_IDS.filter((id) => !listedIds.includes(id)).map((id) =>
      fault(id, 'is missing from topics'),
    ),
    ...repeats(listedIds).map(([id]) => fault(id, 'is listed twice in topics')),
    ...TOPIC_IDS.filter((id) => sizeOf(id) !== questionsPerTopic).map((id) =>
      fault(id, `has ${sizeOf(id)} questions, not ${questionsPerTopic}`),
    ),
  ];
}

export function checkIds({ questions, retired }) {
  const ids = [...questions, ...retired].map(({ id }) => id);
  return [
    ...ids
      .filter((id) => !ID_FORM.test(id))
      .map((id) => fault(id, 'an id should be "q" and four lower-case letters or digits')),
    ...repeats(ids).map(([id]) => fault(id, 'this id is used by more than one question')),
  ];
}

/** Two questions are the same if their prompts' words are. With a fixed prompt, the options decide. */
function problemOf(question) {
  const promptWords = promptWordsOf(question);
  const words = promptWords.length ? promptWords : question.options.flatMap(wordsIn);
  return `${question.topicId} ${words.sort()}`;
}

export const checkDuplicates = (bank) =>
  repeats(questionsAndExamples(bank), problemOf).map(([question, earlier]) =>
    fault(question.id, `asks the same as ${earlier.id}`),
  );
