import { causeIf } from './faults.mjs';
import { naughtyPhrasesIn } from './lexicon.mjs';
import { MAX_LENGTH } from './standard.mjs';

const MARKED_LETTERS = /\[[a-z]+\]/gi;
// "a" is a word, and a letter beside an apostrophe or a hyphen is part of one.
const LOOSE_LETTER_OR_BRACKET = /(?<![\w'’-])[b-z](?![\w'’-])|[[\]]/;

/** The rules for any text that a child reads. `name` is its key in MAX_LENGTH. */
export const proseCauses = (name, text) => [
  ...causeIf(
    text.length > MAX_LENGTH[name],
    `the ${name} has ${text.length} characters, over ${MAX_LENGTH[name]}`,
  ),
  ...naughtyPhrasesIn(text).map(
    (phrase) => `the ${name} has "${phrase}", which is on a profanity list`,
  ),
];

/** The app sets letters in square brackets apart from the words around them. */
export function looseLetterCauses(name, text) {
  const [stray] = text.replace(MARKED_LETTERS, ' ').match(LOOSE_LETTER_OR_BRACKET) ?? [];
  return causeIf(stray, `the ${name} has a stray "${stray}": write loose letters as [c] or [ance]`);
}
