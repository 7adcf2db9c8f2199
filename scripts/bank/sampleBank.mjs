// A sound bank of one question a topic, which the tests spoil in one way at a time.
import { EXAMPLES } from './sampleExamples.mjs';
import { QUESTIONS } from './sampleQuestions.mjs';
import { STANDARD } from './standard.mjs';

/** The sample is tiny, so its limits are loose. With one question, some trick always scores 100%. */
export const SAMPLE_STANDARD = {
  ...STANDARD,
  questionsPerTopic: 1,
  minWarmUps: 0,
  baseFormsToExceed: 50,
  maxGuessingScore: 1,
};

const topicOf = (id, index, examples) => ({
  id,
  title: id,
  order: index + 1,
  freeInLite: false,
  instructions: 'Choose one answer.',
  summary: 'Five to choose from',
  tip: 'Read all five before you choose.',
  guideSeconds: 30,
  examples: examples.filter(({ topicId }) => topicId === id),
});

const entryOf = (word) => [
  word,
  { partOfSpeech: 'noun', meaning: 'a sample', example: `Say ${word}.` },
];

/** The glossary is made from the questions, so a test can change a word without defining it. */
export const bankOf = (questions, examples = EXAMPLES) => ({
  topics: QUESTIONS.map(({ topicId }, index) => topicOf(topicId, index, examples)),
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
