import { lookUp } from './bankStore';

/**
 * What a question's page says about one of its words: a `meaning`, any `partOfSpeech` and, for the
 * key word, an `example`. The glossary gives the senses that live questions use, which may be wrong
 * for a retired one. So a retired question stores a `keyWordMeaning`, and shows only that.
 */
export function entryFor({ keyWord, keyWordMeaning, keyWordExample }, word) {
  if (keyWordMeaning) return word === keyWord ? { meaning: keyWordMeaning } : {};
  const { example, ...entry } = lookUp(word) ?? {};
  return word === keyWord ? { ...entry, example: keyWordExample ?? example } : entry;
}
