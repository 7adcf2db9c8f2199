// A sound bank of one question a topic, which the tests spoil in one way at a time.
import { STANDARD } from './standard.mjs';

/** With one question a topic, some strategy always scores full marks. */
export const SAMPLE_STANDARD = {
  ...STANDARD,
  questionsPerTopic: 1,
  baseFormsToExceed: 50,
  maxGuessingScore: 1,
};

const QUESTIONS = [
  {
    id: 'qalp1',
    topicId: 'alphabetical-order',
    prompt: 'Which word comes second?',
    options: ['plant', 'plank', 'plate', 'plain', 'planet'],
    correctIndex: 4,
    explanation: 'The fourth and fifth letters give plain, planet, plank, plant, plate.',
    words: 'plant plank plate plain planet',
  },
  {
    id: 'qana1',
    topicId: 'anagram-pairs',
    prompt: 'Which pair uses exactly the same letters?',
    options: ['bread – broad', 'lemon – melon', 'stone – store', 'chair – chain', 'table – cable'],
    correctIndex: 1,
    explanation: 'Swap the l and the m of lemon to make melon.',
    words: 'bread broad lemon melon stone store chair chain table cable',
  },
  {
    id: 'qapr1',
    topicId: 'antonym-pairs',
    prompt: '(early, damp, noisy) (moist, late, loud)',
    options: ['damp – moist', 'noisy – loud', 'early – late', 'damp – late', 'early – loud'],
    correctIndex: 2,
    explanation: 'Early is before the right time and late is after it.',
    words: 'early damp noisy moist late loud',
  },
  {
    id: 'qant1',
    topicId: 'antonyms',
    prompt: 'BRAVE',
    options: ['cowardly', 'bold', 'brief', 'polite', 'clever'],
    correctIndex: 0,
    explanation: 'A brave person faces danger, but a cowardly one runs from it.',
    words: 'brave cowardly bold brief polite clever',
  },
  {
    id: 'qcom1',
    topicId: 'combined-words',
    prompt: '(car, jug, owl) (pet, desk, frog)',
    options: ['jug + pet', 'owl + desk', 'car + frog', 'car + pet', 'jug + desk'],
    correctIndex: 3,
    explanation: 'Car and pet make carpet, which covers a floor.',
    words: 'car jug owl pet desk frog carpet',
  },
  {
    id: 'qspe1',
    topicId: 'spelling-errors',
    prompt: 'Which word is spelt wrongly?',
    options: ['colour', 'freind', 'island', 'answer', 'castle'],
    correctIndex: 1,
    explanation: 'It is spelt friend, with end at the end.',
    words: 'colour friend island answer castle',
  },
  {
    id: 'qset1',
    topicId: 'synonym-sets',
    prompt: 'mend, fix, restore',
    options: ['repeat', 'borrow', 'repair', 'paint', 'lend'],
    correctIndex: 2,
    explanation: 'To repair a thing is to make it work again.',
    words: 'mend fix restore repeat borrow repair paint lend',
  },
  {
    id: 'qsyn1',
    topicId: 'synonyms',
    prompt: 'BEGIN',
    options: ['finish', 'beg', 'wander', 'start', 'listen'],
    correctIndex: 3,
    explanation: 'A race begins when it starts. Finish is the opposite.',
    words: 'begin finish beg wander start listen',
  },
  {
    id: 'qodd1',
    topicId: 'odd-word-out',
    prompt: 'Which word is the odd one out?',
    options: ['shout', 'whisper', 'yell', 'bellow', 'roar'],
    correctIndex: 1,
    explanation: 'Four are ways to use a loud voice, but a whisper is soft.',
    words: 'shout whisper yell bellow roar',
  },
].map((question) => ({ ...question, words: question.words.split(' ') }));

const TOPICS = QUESTIONS.map(({ topicId }, index) => ({
  id: topicId,
  title: topicId,
  order: index + 1,
  freeInLite: false,
  instructions: 'Choose one answer.',
}));

export const SAMPLE_BANK = { topics: TOPICS, questions: QUESTIONS };

export const sampleQuestion = (id) => QUESTIONS.find((question) => question.id === id);

export const bankOf = (questions) => ({ topics: TOPICS, questions });

export const bankChanging = (id, changes) =>
  bankOf(
    QUESTIONS.map((question) => (question.id === id ? { ...question, ...changes } : question)),
  );

/** The sample bank with one word replaced throughout a question. */
export function bankSwapping(id, word, replacement) {
  const swapped = JSON.stringify(sampleQuestion(id)).replace(
    new RegExp(`\\b${word}\\b`, 'g'),
    replacement,
  );
  return bankChanging(id, JSON.parse(swapped));
}
