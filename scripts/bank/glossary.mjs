import { causeIf, eachQuestion, fault, faultsAmong, quoted } from './faults.mjs';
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

/** Review shows the labels before the senses, so two or more labels must pair off with the senses. */
function labelCauses(partOfSpeech, meaning) {
  const labels = partOfSpeech.split(', ');
  const senses = meaning.split('; ');
  const strays = labels.filter((label) => !PARTS_OF_SPEECH.includes(label));
  if (strays.length) return strays.map((label) => `"${label}" is not a part of speech`);
  if (labels.length === 1) return [];
  if (labels.length !== senses.length) {
    return [`needs one sense for each of its ${labels.length} labels, but has ${senses.length}`];
  }
  return senses.flatMap((sense, index) =>
    causeIf(
      /^to (?!do with)/.test(sense) && labels[index] !== 'verb',
      `"${sense}" is a verb, but the label in its place is "${labels[index]}"`,
    ),
  );
}

const meaningCauses = (word, meaning) => [
  ...proseCauses('meaning', meaning),
  ...causeIf(/^[A-Z]|\.$/.test(meaning), 'the meaning should have no capital first or full stop'),
  ...causeIf(mentions(meaning, word), 'the meaning uses the word itself'),
];

const exampleCauses = (word, example = '') => [
  ...proseCauses('example', example),
  ...causeIf(example && !mentions(example, word), 'the example does not use the word'),
];

const entryCauses = (word, { partOfSpeech, meaning, example }) => [
  ...labelCauses(partOfSpeech, meaning),
  ...meaningCauses(word, meaning),
  ...exampleCauses(word, example),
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

/** A question's own example or meaning is shown in place of the glossary's, so has the same rules. */
export const checkOwnDefinitions = (bank) => [
  ...faultsAmong(questionsAndExamples(bank), ({ keyWord, keyWordExample }) =>
    exampleCauses(keyWord, keyWordExample),
  ),
  ...faultsAmong(bank.retired, ({ keyWord, keyWordMeaning }) =>
    meaningCauses(keyWord, keyWordMeaning),
  ),
];
