// A sound bank of one question a topic, which the tests spoil in one way at a time.
import { EXAMPLES } from './sampleExamples.mjs';
import { QUESTIONS } from './sampleQuestions.mjs';
import { STANDARD } from './standard.mjs';

/** With one question a topic, some trick always scores full marks. */
export const SAMPLE_STANDARD = {
  ...STANDARD,
  questionsPerTopic: 1,
  baseFormsToExceed: 50,
  maxGuessingScore: 1,
};

const topicOf = (example, index) => ({
  id: example.topicId,
  title: example.topicId,
  order: index + 1,
  freeInLite: false,
  instructions: 'Choose one answer.',
  summary: 'Five to choose from',
  tip: 'Read all five before you choose.',
  guideSeconds: 30,
  examples: [example],
});

const entryOf = (word) => [
  word,
  { partOfSpeech: 'noun', meaning: 'a sample', example: `Say ${word}.` },
];

/** Its glossary follows its questions, so that changing a word brings no glossary fault. */
export const bankOf = (questions, examples = EXAMPLES) => ({
  topics: examples.map(topicOf),
  questions,
  glossary: Object.fromEntries(
    [...questions, ...examples].flatMap(({ words }) => words.map(entryOf)),
  ),
  retired: [],
});

export const SAMPLE_BANK = bankOf(QUESTIONS);

export const sampleQuestion = (id) =>
  [...QUESTIONS, ...EXAMPLES].find((question) => question.id === id);

export const asRetired = (question) => ({ ...question, keyWordMeaning: 'a sample' });

/** The sample bank with one question or worked example changed. */
export function bankChanging(id, changes) {
  const change = (question) => (question.id === id ? { ...question, ...changes } : question);
  return bankOf(QUESTIONS.map(change), EXAMPLES.map(change));
}

/** The sample bank with one word replaced throughout a question. */
export function bankSwapping(id, word, replacement) {
  const swapped = JSON.stringify(sampleQuestion(id)).replace(
    new RegExp(`\\b${word}\\b`, 'g'),
    replacement,
  );
  return bankChanging(id, JSON.parse(swapped));
}
