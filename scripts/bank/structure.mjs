import { eachQuestion, fault } from './faults.mjs';
import { TOPIC_IDS } from './forms.mjs';
import { promptWordsOf, wordsIn } from './questions.mjs';

const ID_FORM = /^q[0-9a-z]{4}$/;

/** Each item whose key was seen before, as [item, the earlier item]. */
function repeats(items, keyOf) {
  const keys = items.map(keyOf);
  return items.flatMap((item, index) => {
    const firstIndex = keys.indexOf(keys[index]);
    return firstIndex < index ? [[item, items[firstIndex]]] : [];
  });
}

export function checkTopics({ topics, questions }, { questionsPerTopic }) {
  const listedIds = topics.map(({ id }) => id);
  const sizeOf = (id) => questions.filter(({ topicId }) => topicId === id).length;
  return [
    ...TOPIC_IDS.filter((id) => !listedIds.includes(id)).map((id) =>
      fault(id, 'is missing from topics'),
    ),
    ...listedIds
      .filter((id) => !TOPIC_IDS.includes(id))
      .map((id) => fault(id, 'is not one of the nine topics')),
    ...repeats(listedIds, String).map(([id]) => fault(id, 'is listed twice in topics')),
    ...TOPIC_IDS.filter((id) => sizeOf(id) !== questionsPerTopic).map((id) =>
      fault(id, `has ${sizeOf(id)} questions, not ${questionsPerTopic}`),
    ),
  ];
}

export function checkIds({ questions }) {
  const ids = questions.map(({ id }) => id);
  return [
    ...ids
      .filter((id) => !ID_FORM.test(id))
      .map((id) => fault(id, 'an id should be "q" and four lower-case letters or digits')),
    ...repeats(ids, String).map(([id]) => fault(id, 'this id is used by more than one question')),
  ];
}

const inAnyOrder = (option) => wordsIn(option).sort().join();

/** The words that set the problem: those of the prompt or, if it is fixed, of the options. */
function problemOf(question) {
  const promptWords = promptWordsOf(question);
  const words = promptWords.length ? promptWords : question.options.flatMap(wordsIn);
  return `${question.topicId} ${words.sort()}`;
}

const checkRepeatedOptions = eachQuestion(({ options }) =>
  repeats(options, inAnyOrder).map(([option]) => `the option "${option}" appears twice`),
);

export const checkDuplicates = (bank) => [
  ...repeats(bank.questions, problemOf).map(([question, earlier]) =>
    fault(question.id, `asks the same as ${earlier.id}`),
  ),
  ...checkRepeatedOptions(bank),
];
