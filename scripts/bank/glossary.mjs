import { causeIf, eachQuestion, fault, quoted } from './faults.mjs';
import { mentions } from './lexicon.mjs';
import { proseCauses } from './prose.mjs';
import { questionsAndExamples } from './questions.mjs';

const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'preposition',
  'conjunction',
  'pronoun',
  'determiner',
];

const entryCauses = (word, { partOfSpeech, meaning, example = '' }) => [
  ...partOfSpeech
    .split(', ')
    .filter((part) => !PARTS_OF_SPEECH.includes(part))
    .map((part) => `"${part}" is not a part of speech`),
  ...proseCauses('meaning', meaning),
  ...causeIf(/^[A-Z]|\.$/.test(meaning), 'the meaning should have no capital first or full stop'),
  ...causeIf(mentions(meaning, word), 'the meaning uses the word itself'),
  ...proseCauses('example', example),
  ...causeIf(example && !mentions(example, word), 'the example does not use the word'),
];

export function checkGlossaryEntries(bank) {
  const questions = questionsAndExamples(bank);
  const wordsInUse = new Set(questions.flatMap(({ words }) => words));
  const keyWords = new Set(questions.map(({ keyWord }) => keyWord));
  return Object.entries(bank.glossary).flatMap(([word, entry]) =>
    [
      ...entryCauses(word, entry),
      ...causeIf(!wordsInUse.has(word), 'no question uses it'),
      ...causeIf(keyWords.has(word) && !entry.example, 'a key word needs an example'),
    ].map((cause) => fault(`glossary "${word}"`, cause)),
  );
}

export const checkWordsAreDefined = (bank) =>
  eachQuestion(({ words }) => {
    const missing = words.filter((word) => !Object.hasOwn(bank.glossary, word));
    return causeIf(missing.length, `the glossary lacks ${quoted(missing)}`);
  })(bank);
