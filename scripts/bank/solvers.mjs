import { eachQuestion, quoted } from './faults.mjs';
import { ORDINALS } from './forms.mjs';
import { isAnyWord } from './lexicon.mjs';
import { answerOf, asJoin, pairingsOf, wordsIn } from './questions.mjs';

const sortedLetters = (word) => [...word].sort().join('');

function isAnagramPair(option) {
  const [first, second] = wordsIn(option);
  return first !== second && sortedLetters(first) === sortedLetters(second);
}

/** `solve` lists every right answer, and is never given the key. */
const SOLVERS = {
  'alphabetical-order': {
    seeks: 'word in that place',
    solve: ({ prompt, options }) => [options.toSorted()[ORDINALS.indexOf(wordsIn(prompt).at(-1))]],
  },
  'anagram-pairs': {
    seeks: 'pair of anagrams',
    solve: ({ options }) => options.filter(isAnagramPair),
  },
  'combined-words': {
    seeks: 'join that makes a word',
    solve: (question) =>
      pairingsOf(question)
        .filter((pairing) => isAnyWord(pairing.join('')))
        .map(asJoin),
  },
  'spelling-errors': {
    seeks: 'option that is no word, variant or American spelling',
    solve: ({ options }) => options.filter((option) => !isAnyWord(option)),
  },
};

const isComputable = ({ topicId }) => topicId in SOLVERS;

function solverCauses(question) {
  if (!isComputable(question)) return [];
  const { seeks, solve } = SOLVERS[question.topicId];
  const found = solve({ prompt: question.prompt, options: question.options });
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
