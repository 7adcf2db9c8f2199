import { optionsInOrder, wordsIn } from '../../rules/forms.mjs';
import { causeIf, eachQuestion, repeats } from './faults.mjs';
import { pairingsOf, promptWordsOf } from './questions.mjs';

const repeatedOptions = ({ options }) =>
  repeats(options, (option) => wordsIn(option).sort().join()).map(
    ([option]) => `the option "${option}" appears twice`,
  );

const optionsInPrompt = (question) =>
  question.options
    .filter((option) => promptWordsOf(question).includes(option))
    .map((option) => `the option "${option}" is also in the prompt`);

const alreadyInOrder = (question) =>
  causeIf(
    `${optionsInOrder(question)}` === `${question.options}`,
    'the options are already in the order asked for',
  );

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

/** What each form asks of its options, besides that none is repeated. */
export const OPTION_RULES = {
  order: [alreadyInOrder],
  'order-reversed': [alreadyInOrder],
  'order-backwards': [alreadyInOrder],
  anagram: [unequalPairs],
  'opposite-pair': [optionsOutsideGroups],
  opposite: [optionsInPrompt],
  join: [optionsOutsideGroups],
  spelling: [],
  'same-set': [optionsInPrompt],
  'two-senses': [optionsInPrompt],
  same: [optionsInPrompt],
  'odd-one-out': [],
};

export const checkOptions = eachQuestion((question) =>
  [repeatedOptions, ...OPTION_RULES[question.form]].flatMap((rule) => rule(question)),
);
