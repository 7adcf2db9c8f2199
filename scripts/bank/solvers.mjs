import { answerOf, optionsInOrder, ORDINALS, wordsIn } from '../../rules/forms.mjs';
import { eachQuestion, quoted } from './faults.mjs';
import { isAnyWord } from './lexicon.mjs';
import { pairingsOf } from './questions.mjs';

const sortedLetters = (word) => [...word].sort().join('');

function isAnagramPair(option) {
  const [first, second] = wordsIn(option);
  return first !== second && sortedLetters(first) === sortedLetters(second);
}

const ORDER_SOLVER = {
  seeks: 'word in that place',
  solve: (question) => [
    optionsInOrder(question)[ORDINALS.indexOf(wordsIn(question.prompt).at(-1))],
  ],
};

/** For each form that a program can work out. `solve` lists every right answer, without the key. */
export const SOLVERS = {
  order: ORDER_SOLVER,
  'order-reversed': ORDER_SOLVER,
  'order-backwards': ORDER_SOLVER,
  anagram: {
    seeks: 'pair of anagrams',
    solve: ({ options }) => options.filter(isAnagramPair),
  },
  join: {
    seeks: 'join that makes a word',
    solve: (question) =>
      pairingsOf(question)
        .filter((pairing) => isAnyWord(pairing.join('')))
        .map((pairing) => pairing.join(' + ')),
  },
  spelling: {
    seeks: 'option that is no word, variant or American spelling',
    solve: ({ options }) => options.filter((option) => !isAnyWord(option)),
  },
};

const isComputable = ({ form }) => form in SOLVERS;

function solverCauses(question) {
  if (!isComputable(question)) return [];
  const { form, prompt, options } = question;
  const { seeks, solve } = SOLVERS[form];
  const found = solve({ form, prompt, options });
  const key = answerOf(question);
  if (found.length === 0) return [`the key is "${key}", but there is no ${seeks}`];
  if (found.length > 1) return [`there is more than one ${seeks}: ${quoted(found)}`];
  return found[0] === key ? [] : [`the key is "${key}", but the ${seeks} is "${found[0]}"`];
}

export const checkSolutions = eachQuestion(solverCauses);

export function countSolved({ questions }) {
  const computable = questions.filter(isComputable);
  const solved = computable.filter((question) => solverCauses(question).length === 0);
  return { solved: solved.length, computable: computable.length };
}
