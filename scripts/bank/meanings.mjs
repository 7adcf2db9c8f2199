import { answerOf, promptGroups, wordsIn } from '../../rules/forms.mjs';
import { eachQuestion } from './faults.mjs';
import { pairings, pairingsOf, promptWordsOf, wrongOptionsOf } from './questions.mjs';
import { areAntonyms, areSynonyms } from './wordnet.mjs';

const SYNONYMS = { name: 'synonyms', holds: areSynonyms };
const ANTONYMS = { name: 'antonyms', holds: areAntonyms };

const promptWithWrongOptions = (question) =>
  pairings(promptWordsOf(question), wrongOptionsOf(question));

/** A wrong option that fits one group is a fair trap. Only one that fits both groups is a fault. */
function promptWithOptionsFittingBoth(question) {
  const fitsBoth = (option) =>
    promptGroups(question).every((group) => group.some((word) => areSynonyms(word, option)));
  return pairings(promptWordsOf(question), wrongOptionsOf(question).filter(fitsBoth));
}

const keyWithWrongOptions = (question) => pairings([answerOf(question)], wrongOptionsOf(question));

const pairingsOtherThanKey = (question) =>
  pairingsOf(question).filter((pairing) => `${pairing}` !== `${wordsIn(answerOf(question))}`);

/** For each meaning form: if the `relation` holds for one of these pairs, the key is in doubt. */
export const RIVALS = {
  'opposite-pair': { relation: ANTONYMS, pairsOf: pairingsOtherThanKey },
  opposite: { relation: ANTONYMS, pairsOf: promptWithWrongOptions },
  'same-set': { relation: SYNONYMS, pairsOf: promptWithWrongOptions },
  'two-senses': { relation: SYNONYMS, pairsOf: promptWithOptionsFittingBoth },
  same: { relation: SYNONYMS, pairsOf: promptWithWrongOptions },
  'odd-one-out': { relation: SYNONYMS, pairsOf: keyWithWrongOptions },
};

/** WordNet misses many plain pairs, so this finds faults but does not prove a question fair. */
export const checkMeanings = eachQuestion((question) => {
  if (!(question.form in RIVALS)) return [];
  const { relation, pairsOf } = RIVALS[question.form];
  return pairsOf(question)
    .filter(([word, other]) => relation.holds(word, other))
    .map(([word, other]) => `WordNet lists "${word}" and "${other}" as ${relation.name}`);
});
