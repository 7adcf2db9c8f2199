import { testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping } from './sampleBank.mjs';

testFinds(
  'a repeated option',
  bankSwapping('qsyn1', 'beg', 'finish'),
  'qsyn1: the option "finish" appears twice',
);
testFinds(
  'a pair repeated the other way round',
  bankSwapping('qana1', 'table – cable', 'broad – bread'),
  'qana1: the option "broad – bread" appears twice',
);
testFinds(
  'options already in order',
  bankChanging('qalp1', { options: ['plain', 'planet', 'plank', 'plant', 'plate'] }),
  'qalp1: the options are already in the order asked for',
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
testFinds(
  'options already in reverse order',
  bankChanging('example-order-reversed', {
    options: ['plum', 'pear', 'grape', 'fig', 'apple'],
  }),
  'example-order-reversed: the options are already in the order asked for',
);
