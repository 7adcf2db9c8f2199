import { testAccepts, testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping } from './sampleBank.mjs';

testFinds(
  'a second synonym',
  bankSwapping('qsyn1', 'listen', 'commence'),
  'qsyn1: WordNet lists "begin" and "commence" as synonyms',
);
testFinds(
  'a second synonym with an ending',
  bankSwapping('qsyn1', 'listen', 'commences'),
  'qsyn1: WordNet lists "begin" and "commences" as synonyms',
);
testFinds(
  'a synonym of one word of a set',
  bankSwapping('qset1', 'paint', 'reinstate'),
  'qset1: WordNet lists "restore" and "reinstate" as synonyms',
);
testFinds(
  'a second antonym, listed through a similar word',
  bankSwapping('qant1', 'polite', 'craven'),
  'qant1: WordNet lists "brave" and "craven" as antonyms',
);
testFinds(
  'opposites in a pairing that is not among the options',
  bankSwapping('qapr1', 'moist', 'quiet'),
  'qapr1: WordNet lists "noisy" and "quiet" as antonyms',
);
testFinds(
  'an odd word that means the same as another',
  bankSwapping('qodd1', 'whisper', 'scream'),
  'qodd1: WordNet lists "scream" and "shout" as synonyms',
);

testAccepts('a synonym as the trap among antonyms', bankSwapping('qant1', 'bold', 'courageous'));
testAccepts('an antonym as the trap among synonyms', bankSwapping('qsyn1', 'finish', 'end'));

testFinds(
  'a second option that fits both senses',
  bankChanging('example-two-senses', { correctIndex: 2 }),
  'example-two-senses: WordNet lists "ignite" and "light" as synonyms',
);
testAccepts(
  'an option that fits one sense of two',
  bankSwapping('example-two-senses', 'inflame', 'arouse'),
);
