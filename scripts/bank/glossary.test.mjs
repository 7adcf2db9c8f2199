import { testAccepts, testFinds } from './faultTests.mjs';
import {
  asRetired,
  bankChanging,
  bankSwapping,
  SAMPLE_BANK,
  sampleQuestion,
} from './sampleBank.mjs';

const { glossary } = SAMPLE_BANK;

const bankDefining = (word, changes) => ({
  ...SAMPLE_BANK,
  glossary: { ...glossary, [word]: { ...glossary[word], ...changes } },
});

for (const [id, word, replacement] of [
  ['qsyn1', 'beg', 'whistle'],
  ['qsyn1', 'beg', 'constructor'],
  ['example-same', 'proud', 'vain'],
]) {
  testFinds(
    `no entry for "${replacement}" in ${id}`,
    { ...bankSwapping(id, word, replacement), glossary },
    `${id}: the glossary lacks "${replacement}"`,
  );
}
testFinds(
  'an entry that nothing uses',
  bankDefining('whistle', glossary.begin),
  'glossary "whistle": no question uses it',
);

for (const [changes, cause] of [
  [{ partOfSpeech: 'verb, doing word' }, '"doing word" is not a part of speech'],
  [{ partOfSpeech: 'verb, noun' }, 'needs one sense for each of its 2 labels, but has 1'],
  [
    { partOfSpeech: 'verb, noun', meaning: 'to start; an opening; a source' },
    'needs one sense for each of its 2 labels, but has 3',
  ],
  [
    { partOfSpeech: 'noun, verb', meaning: 'to start; an opening' },
    '"to start" is a verb, but the label in its place is "noun"',
  ],
  [{ meaning: 'a'.repeat(71) }, 'the meaning has 71 characters, over 70'],
  [{ meaning: 'to start.' }, 'the meaning should have no capital first or full stop'],
  [{ meaning: 'to make a beginning' }, 'the meaning uses the word itself'],
  [{ meaning: 'to butt in' }, 'the meaning has "butt", which is on a profanity list'],
  [{ example: undefined }, 'a key word needs an example'],
  [{ example: 'Begin'.padEnd(76, '.') }, 'the example has 76 characters, over 75'],
  [{ example: 'Let us start.' }, 'the example does not use the word'],
]) {
  testFinds(
    `an entry where ${cause}`,
    bankDefining('begin', changes),
    `glossary "begin": ${cause}`,
  );
}

testAccepts(
  'two parts of speech in the order of their senses',
  bankDefining('start', { partOfSpeech: 'noun, verb', meaning: 'the first part; to begin' }),
);
testAccepts('two senses with one label', bankDefining('start', { meaning: 'an opening; a jump' }));
testAccepts('no example for an ordinary word', bankDefining('start', { example: undefined }));
testAccepts(
  'an example with another form of the word',
  bankDefining('begin', { example: 'The race began at noon.' }),
);

testAccepts("a question's own example", bankChanging('qsyn1', { keyWordExample: 'We began.' }));
for (const [keyWordExample, cause] of [
  ['Let us start.', 'the example does not use the word'],
  ['Begin'.padEnd(76, '.'), 'the example has 76 characters, over 75'],
]) {
  testFinds(
    `a question where ${cause}`,
    bankChanging('qsyn1', { keyWordExample }),
    `qsyn1: ${cause}`,
  );
}

const retired = { ...asRetired(sampleQuestion('qsyn1')), id: 'qold1' };

testAccepts('a retired question with its meaning', { ...SAMPLE_BANK, retired: [retired] });
testFinds(
  'a retired meaning that uses its word',
  { ...SAMPLE_BANK, retired: [{ ...retired, keyWordMeaning: 'to make a beginning' }] },
  'qold1: the meaning uses the word itself',
);
