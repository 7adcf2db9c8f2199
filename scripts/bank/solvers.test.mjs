import { testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping } from './sampleBank.mjs';

const MISSPELLING = 'option that is no word, variant or American spelling';

testFinds(
  'a wrong key in alphabetical order',
  bankChanging('qalp1', { correctIndex: 1 }),
  'qalp1: the key is "plank", but the word in that place is "planet"',
);
testFinds(
  'a second pair of anagrams',
  bankSwapping('qana1', 'broad', 'beard'),
  'qana1: there is more than one pair of anagrams: "bread – beard", "lemon – melon"',
);
testFinds(
  'a pair with the same letters in different numbers',
  bankSwapping('qana1', 'lemon – melon', 'sleep – spell'),
  'qana1: the key is "sleep – spell", but there is no pair of anagrams',
);
testFinds(
  'a word paired with itself',
  bankSwapping('qana1', 'melon', 'lemon'),
  'qana1: the key is "lemon – lemon", but there is no pair of anagrams',
);
testFinds(
  'a second join that is not among the options',
  bankSwapping('qcom1', 'owl', 'bull'),
  'qcom1: there is more than one join that makes a word: "car + pet", "bull + frog"',
);
testFinds(
  'a join that needs a change of spelling',
  bankSwapping('qcom1', 'pet', 'pit'),
  'qcom1: the key is "car + pit", but there is no join that makes a word',
);
testFinds(
  'a second misspelling',
  bankSwapping('qspe1', 'castle', 'cassle'),
  `qspe1: there is more than one ${MISSPELLING}: "freind", "cassle"`,
);
testFinds(
  'an American spelling as the error',
  bankSwapping('qspe1', 'freind', 'neighbor'),
  `qspe1: the key is "neighbor", but there is no ${MISSPELLING}`,
);
testFinds(
  'a rare word as the error',
  bankSwapping('qspe1', 'freind', 'calender'),
  `qspe1: the key is "calender", but there is no ${MISSPELLING}`,
);
testFinds(
  'a key that ignores "in reverse order"',
  bankChanging('example-order-reversed', { correctIndex: 1 }),
  'example-order-reversed: the key is "fig", but the word in that place is "pear"',
);
testFinds(
  'a key that ignores "spelt backwards"',
  bankChanging('qalp1', {
    form: 'order-backwards',
    prompt: 'If each were spelt backwards, which would come second?',
  }),
  'qalp1: the key is "planet", but the word in that place is "plank"',
);
