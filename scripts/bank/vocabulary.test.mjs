import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testAccepts, testFinds } from './faultTests.mjs';
import { bankSwapping, SAMPLE_BANK } from './sampleBank.mjs';
import { countBaseForms } from './vocabulary.mjs';

test('counts the forms of a word once, across questions', () => {
  const questions = [
    { words: ['mouse', 'walk', 'happy'] },
    { words: ['mice', 'walked', 'happier', 'walk'] },
  ];
  assert.equal(countBaseForms({ questions }), 3);
});

testAccepts('one base form more than the figure to exceed', SAMPLE_BANK, { baseFormsToExceed: 57 });
testFinds(
  'a vocabulary that only equals the figure to exceed',
  SAMPLE_BANK,
  'bank: has 58 distinct base forms and needs more than 58',
  { baseFormsToExceed: 58 },
);
testFinds(
  'an American spelling',
  bankSwapping('qspe1', 'colour', 'color'),
  'qspe1: "color" is not in the British dictionary',
);
testFinds(
  'a word in naughty-words',
  bankSwapping('qsyn1', 'beg', 'suck'),
  'qsyn1: "suck" is on a profanity list',
);
testFinds(
  'a word that cuss rates',
  bankSwapping('qsyn1', 'beg', 'idiot'),
  'qsyn1: "idiot" is on a profanity list',
);
testAccepts('a word that cuss rates 0', bankSwapping('qsyn1', 'beg', 'burn'));

const bankWithRareWord = bankSwapping('qant1', 'polite', 'crepuscular');

testAccepts('an occasional rare word', bankWithRareWord);
testFinds(
  'too many rare words',
  bankWithRareWord,
  'bank: 98.3% of words are common, under 99%; the rare ones are crepuscular (qant1)',
  { minCommonShare: 0.99 },
);
