import { testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping } from './sampleBank.mjs';

testFinds(
  'an unknown topic',
  bankChanging('qsyn1', { topicId: 'riddles' }),
  'qsyn1: "riddles" is not a topic',
);
testFinds(
  'too few options',
  bankChanging('qant1', { options: ['cowardly', 'bold'] }),
  'qant1: has 2 options, not 5',
);
testFinds(
  'a key past the options',
  bankChanging('qcom1', { correctIndex: 5 }),
  'qcom1: correctIndex 5 points to no option',
);
testFinds(
  'a headword in lower case',
  bankChanging('qsyn1', { prompt: 'begin' }),
  'qsyn1: the prompt "begin" should have the form "<WORD>"',
);
testFinds(
  'a place past the fifth',
  bankSwapping('qalp1', 'second', 'sixth'),
  'qalp1: the prompt "Which word comes sixth?" should have the form "Which word comes <first to fifth>?"',
);
testFinds(
  'groups without brackets',
  bankChanging('qapr1', { prompt: 'early, damp' }),
  'qapr1: the prompt "early, damp" should have the form "(<word>, <word>, <word>) (<word>, <word>, <word>)"',
);
testFinds(
  'a hyphen in place of a dash',
  bankSwapping('qana1', 'bread – broad', 'bread - broad'),
  'qana1: the option "bread - broad" should have the form "<word> – <word>"',
);
testFinds(
  'a phrase as an option',
  bankSwapping('qsyn1', 'finish', 'give up'),
  'qsyn1: the option "give up" should have the form "<word>"',
);
testFinds(
  'options already in order',
  bankChanging('qalp1', { options: ['plain', 'planet', 'plank', 'plant', 'plate'] }),
  'qalp1: the options are already in alphabetical order',
);
testFinds(
  'a pair of unequal lengths',
  bankSwapping('qana1', 'broad', 'breadth'),
  'qana1: the words of "bread – breadth" differ in length',
);
testFinds(
  'an option that repeats the prompt',
  bankSwapping('qset1', 'lend', 'mend'),
  'qset1: the option "mend" is also in the prompt',
);
testFinds(
  'a pair from one group',
  bankSwapping('qapr1', 'damp – late', 'damp – noisy'),
  'qapr1: "damp – noisy" is not a word from the first group, then one from the second',
);
testFinds(
  'a join the wrong way round',
  bankChanging('qcom1', { prompt: '(pet, desk, frog) (car, jug, owl)' }),
  'qcom1: "car + pet" is not a word from the first group, then one from the second',
);
