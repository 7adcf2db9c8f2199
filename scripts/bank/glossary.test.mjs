import { testAccepts, testFinds } from './faultTests.mjs';
import { bankSwapping, SAMPLE_BANK } from './sampleBank.mjs';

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

testAccepts('two parts of speech', bankDefining('start', { partOfSpeech: 'noun, verb' }));
testAccepts('no example for an ordinary word', bankDefining('start', { example: undefined }));
testAccepts(
  'an example with another form of the word',
  bankDefining('begin', { example: 'The race began at noon.' }),
);
