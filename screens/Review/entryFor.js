import { isRetired, lookUp, useBankStore } from '../../stores/bankStore';

// A worked example is not among the live questions, so `isRetired` alone would count it as retired.
const isExample = ({ id, topicId }) =>
  useBankStore
    .getState()
    .topicsById.get(topicId)
    .examples.some((example) => example.id === id);

/**
 * What a question's page says about one of its words: a `meaning`, any `partOfSpeech` and, for the
 * key word, an `example`. The glossary gives the senses that live questions use, which may be wrong
 * for a retired one, so a retired question has only the meaning that it stores for its key word.
 */
export function entryFor(question, word) {
  const isKeyWord = word === question.keyWord;
  if (isRetired(question) && !isExample(question))
    return isKeyWord ? { meaning: question.keyWordMeaning } : {};
  const { example, ...entry } = lookUp(word) ?? {};
  return isKeyWord ? { ...entry, example: question.keyWordExample ?? example } : entry;
}
