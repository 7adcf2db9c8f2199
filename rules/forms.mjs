const backwards = (word) => [...word].reverse().join('');

/**
 * Every form that a question can take. `groups` gives the sizes of the word groups in its prompt;
 * a form with none asks a fixed question about the options. The three that ask for an order say
 * how a word is `read` and which way the list runs. A child can solve one marked `isPuzzle` without
 * knowing its words, so a slip there is no gap in her vocabulary.
 */
export const FORMS = {
  order: { groups: [], isPuzzle: true, read: (word) => word, direction: 1 },
  'order-reversed': { groups: [], isPuzzle: true, read: (word) => word, direction: -1 },
  'order-backwards': { groups: [], isPuzzle: true, read: backwards, direction: 1 },
  anagram: { groups: [], isPuzzle: true },
  'opposite-pair': { groups: [3, 3] },
  opposite: { groups: [1] },
  join: { groups: [3, 3] },
  spelling: { groups: [] },
  'same-set': { groups: [3] },
  'two-senses': { groups: [2, 2] },
  same: { groups: [1] },
  'odd-one-out': { groups: [] },
};

export const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

export const answerOf = ({ options, correctIndex }) => options[correctIndex];

export const wordsIn = (text) => text.toLowerCase().match(/[a-z]+/g) ?? [];

/** The prompt's words, in the groups that its form gives them. */
export function promptGroups({ form, prompt }) {
  const words = wordsIn(prompt);
  return FORMS[form].groups.map((size) => words.splice(0, size));
}

/** The options of an order question, sorted as it asks. */
export function optionsInOrder({ form, options }) {
  const { read, direction } = FORMS[form];
  return [...options].sort((a, b) => (read(a) < read(b) ? -direction : direction));
}
