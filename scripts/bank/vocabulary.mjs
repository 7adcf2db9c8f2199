import { answerOf, wordsIn } from '../../rules/forms.mjs';
import { eachQuestion, fault, percent } from './faults.mjs';
import { baseFormOf, isBritish, isCommon, isProfane } from './lexicon.mjs';

const distinctWordsOf = ({ questions }) => [...new Set(questions.flatMap(({ words }) => words))];

export const countBaseForms = (bank) => new Set(distinctWordsOf(bank).map(baseFormOf)).size;

export function commonShare(bank) {
  const vocabulary = distinctWordsOf(bank);
  return vocabulary.filter(isCommon).length / vocabulary.length;
}

export const checkDictionary = eachQuestion(({ words }) =>
  words
    .filter((word) => !isBritish(word))
    .map((word) => `"${word}" is not in the British dictionary`),
);

// A misspelling is shown but not listed in `words`, so both are searched.
export const checkProfanity = eachQuestion((question) =>
  [...new Set([...question.words, ...wordsIn(answerOf(question))])]
    .filter(isProfane)
    .map((word) => `"${word}" is on a profanity list`),
);

export function checkVocabularySize(bank, { baseFormsToExceed }) {
  const count = countBaseForms(bank);
  if (count > baseFormsToExceed) return [];
  return [
    fault('bank', `has ${count} distinct base forms and needs more than ${baseFormsToExceed}`),
  ];
}

export function checkCommonWords(bank, { minCommonShare }) {
  const share = commonShare(bank);
  if (share >= minCommonShare || bank.questions.length === 0) return [];
  const rareWords = bank.questions.flatMap(({ id, words }) =>
    words.filter((word) => !isCommon(word)).map((word) => `${word} (${id})`),
  );
  const shortfall = `${percent(share)} of words are common, under ${percent(minCommonShare)}`;
  return [fault('bank', `${shortfall}; the rare ones are ${rareWords.join(', ')}`)];
}
