import { eachQuestion, quoted } from './faults.mjs';
import { pairingsOf, promptWordsOf, wordsIn } from './questions.mjs';
import { OPTIONS_PER_QUESTION } from './standard.mjs';

export const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** The template is both the rule and what a fault shows to the writer. */
function form(template) {
  const source = template
    .replace(/[()+?]/g, '\\$&')
    .replaceAll('<word>', '[a-z]+')
    .replaceAll('<WORD>', '[A-Z]+')
    .replaceAll('<first to fifth>', `(${ORDINALS.join('|')})`);
  return { template, pattern: new RegExp(`^${source}$`) };
}

const WORD = form('<word>');
const HEADWORD = form('<WORD>');
const PAIR = form('<word> – <word>');
const GROUPS = form('(<word>, <word>, <word>) (<word>, <word>, <word>)');

const isInOrder = (words) => words.join() === words.toSorted().join();

const alreadyInOrder = ({ options }) =>
  isInOrder(options) ? ['the options are already in alphabetical order'] : [];

const unequalPairs = ({ options }) =>
  options
    .filter((option) => new Set(wordsIn(option).map((word) => word.length)).size > 1)
    .map((option) => `the words of "${option}" differ in length`);

function optionsOutsideGroups(question) {
  const pairings = pairingsOf(question).map(String);
  return question.options
    .filter((option) => !pairings.includes(String(wordsIn(option))))
    .map((option) => `"${option}" is not a word from the first group, then one from the second`);
}

const optionsInPrompt = (question) =>
  question.options
    .filter((option) => promptWordsOf(question).includes(option))
    .map((option) => `the option "${option}" is also in the prompt`);

const FORMS = new Map(
  Object.entries({
    'alphabetical-order': {
      prompt: form('Which word comes <first to fifth>?'),
      option: WORD,
      rule: alreadyInOrder,
    },
    'anagram-pairs': {
      prompt: form('Which pair uses exactly the same letters?'),
      option: PAIR,
      rule: unequalPairs,
    },
    'antonym-pairs': { prompt: GROUPS, option: PAIR, rule: optionsOutsideGroups },
    antonyms: { prompt: HEADWORD, option: WORD, rule: optionsInPrompt },
    'combined-words': {
      prompt: GROUPS,
      option: form('<word> + <word>'),
      rule: optionsOutsideGroups,
    },
    'spelling-errors': { prompt: form('Which word is spelt wrongly?'), option: WORD },
    'synonym-sets': { prompt: form('<word>, <word>, <word>'), option: WORD, rule: optionsInPrompt },
    synonyms: { prompt: HEADWORD, option: WORD, rule: optionsInPrompt },
    'odd-word-out': { prompt: form('Which word is the odd one out?'), option: WORD },
  }),
);

export const TOPIC_IDS = [...FORMS.keys()];

function mismatches(part, texts, { template, pattern }) {
  const strays = texts.filter((text) => !pattern.test(text));
  return strays.length ? [`the ${part} ${quoted(strays)} should have the form "${template}"`] : [];
}

function layoutCauses({ topicId, prompt, options, correctIndex }) {
  const forms = FORMS.get(topicId);
  if (!forms) return [`"${topicId}" is not a topic`];
  if (options.length !== OPTIONS_PER_QUESTION) {
    return [`has ${options.length} options, not ${OPTIONS_PER_QUESTION}`];
  }
  if (!(correctIndex in options)) return [`correctIndex ${correctIndex} points to no option`];
  return [
    ...mismatches('prompt', [prompt], forms.prompt),
    ...mismatches('option', options, forms.option),
  ];
}

/** Only a question that passes this can be taken apart by the other checks. */
export const isWellFormed = (question) => layoutCauses(question).length === 0;

export const checkForms = eachQuestion((question) =>
  isWellFormed(question)
    ? (FORMS.get(question.topicId).rule?.(question) ?? [])
    : layoutCauses(question),
);
