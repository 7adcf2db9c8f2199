import { eachQuestion } from './faults.mjs';
import { answerOf, asPair, pairingsOf, promptWordsOf, wrongOptionsOf } from './questions.mjs';
import { areAntonyms, areSynonyms } from './wordnet.mjs';

const SYNONYMS = { name: 'synonyms', holds: areSynonyms };
const ANTONYMS = { name: 'antonyms', holds: areAntonyms };

const withWrongOptions = (words, question) =>
  words.flatMap((word) => wrongOptionsOf(question).map((option) => [word, option]));

const promptWithWrongOptions = (question) => withWrongOptions(promptWordsOf(question), question);

const keyWithWrongOptions = (question) => withWrongOptions([answerOf(question)], question);

const pairingsOtherThanKey = (question) =>
  pairingsOf(question).filter((pairing) => asPair(pairing) !== answerOf(question));

/** The pairs of words that would cast doubt on the key if the relation held between them. */
const RIVALS = {
  'antonym-pairs': { relation: ANTONYMS, pairsOf: pairingsOtherThanKey },
  antonyms: { relation: ANTONYMS, pairsOf: promptWithWrongOptions },
  'synonym-sets': { relation: SYNONYMS, pairsOf: promptWithWrongOptions },
  synonyms: { relation: SYNONYMS, pairsOf: promptWithWrongOptions },
  'odd-word-out': { relation: SYNONYMS, pairsOf: keyWithWrongOptions },
};

/** WordNet misses many plain pairs, so this finds faults but does not prove a question fair. */
export const checkMeanings = eachQuestion((question) => {
  if (!(question.topicId in RIVALS)) return [];
  const { relation, pairsOf } = RIVALS[question.topicId];
  return pairsOf(question)
    .filter(([word, other]) => relation.holds(word, other))
    .map(([word, other]) => `WordNet lists "${word}" and "${other}" as ${relation.name}`);
});
