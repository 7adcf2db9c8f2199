// A trick is a way to choose without knowing the answer: `rate` each option, and pick the highest.
import { distance } from 'fastest-levenshtein';
import { promptGroups, wordsIn } from '../../rules/forms.mjs';
import { promptWordsOf } from './questions.mjs';
import { POSITIONS } from './standard.mjs';
import { areAntonyms, areSynonyms } from './wordnet.mjs';

const likeness = (one, other) => 1 - distance(one, other) / Math.max(one.length, other.length);

const othersThan = (option, { options }) => options.filter((other) => other !== option);

const timesOffered = (words, { options }) =>
  options.flatMap(wordsIn).filter((word) => words.includes(word)).length;

const likenessToPrompt = (option, question) =>
  Math.max(0, ...promptWordsOf(question).map((word) => likeness(option, word)));

const hasPromptInitial = (option, question) =>
  promptWordsOf(question).some((word) => word[0] === option[0]);

function isOpposedToTwoThatAgree(option, question) {
  const others = othersThan(option, question);
  const agreesWithAnother = (one) =>
    others.some((other) => other !== one && areSynonyms(one, other));
  return others.some((other) => areAntonyms(option, other) && agreesWithAnother(other));
}

function hasWordWithSynonymInPrompt(option, question) {
  const [firstGroup, secondGroup] = promptGroups(question);
  const [first, second] = wordsIn(option);
  return (
    secondGroup.some((word) => areSynonyms(first, word)) ||
    firstGroup.some((word) => areSynonyms(word, second))
  );
}

/** If the longest option is never right, the shortest may be too often. So both ends are tried. */
const bothWays = (nameOfHighest, nameOfLowest, rate) => [
  { name: nameOfHighest, rate },
  { name: nameOfLowest, rate: (option, question) => -rate(option, question) },
];

const recurrence = (which, pick) =>
  bothWays(
    `the option whose ${which} most`,
    `the option whose ${which} least`,
    (option, question) => timesOffered(pick(wordsIn(option)), question),
  );

const ON_ANY_OPTIONS = [
  ...POSITIONS.map((position) => ({
    name: `position ${position + 1}`,
    rate: (option, { options }) => option === options[position],
  })),
  ...bothWays('the longest option', 'the shortest option', (option) => option.length),
  {
    name: 'one of the two options that look most alike',
    rate: (option, question) =>
      Math.max(...othersThan(option, question).map((other) => likeness(option, other))),
  },
];

const ON_WORDS = [
  ...ON_ANY_OPTIONS,
  {
    name: 'one of two options that are opposed',
    rate: (option, question) =>
      othersThan(option, question).some((other) => areAntonyms(option, other)),
  },
  { name: 'the option opposed to two that agree', rate: isOpposedToTwoThatAgree },
];

const ON_PAIRS = [
  ...ON_ANY_OPTIONS,
  ...recurrence('words recur', (words) => words),
  ...recurrence('first word recurs', (words) => words.slice(0, 1)),
  ...recurrence('second word recurs', (words) => words.slice(1)),
  ...bothWays(
    'the pair whose words look most alike',
    'the pair whose words look least alike',
    (option) => likeness(...wordsIn(option)),
  ),
];

const ON_PROMPT = [
  ...bothWays(
    'the option spelt most like the prompt',
    'the option spelt least like the prompt',
    likenessToPrompt,
  ),
  ...bothWays(
    "an option with the prompt's first letter",
    "an option without the prompt's first letter",
    hasPromptInitial,
  ),
];

const CROSSING_OUT_SYNONYMS = {
  name: 'what is left once synonyms are crossed out',
  rate: (option, question) => !hasWordWithSynonymInPrompt(option, question),
};

/** The tricks that a child could try on each form. */
export const TRICKS = {
  order: ON_WORDS,
  'order-reversed': ON_WORDS,
  'order-backwards': ON_WORDS,
  anagram: ON_PAIRS,
  'opposite-pair': [...ON_PAIRS, ...ON_PROMPT, CROSSING_OUT_SYNONYMS],
  opposite: [...ON_WORDS, ...ON_PROMPT],
  join: [...ON_PAIRS, ...ON_PROMPT],
  spelling: ON_WORDS,
  'same-set': [...ON_WORDS, ...ON_PROMPT],
  'two-senses': [...ON_WORDS, ...ON_PROMPT],
  same: [...ON_WORDS, ...ON_PROMPT],
  'odd-one-out': ON_WORDS,
};
