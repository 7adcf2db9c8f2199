import { testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping } from './sampleBank.mjs';

const bankTeaching = (id, keyWord) => bankChanging(id, { keyWord });

testFinds(
  'a wrong option as the key word',
  bankTeaching('qsyn1', 'finish'),
  'qsyn1: the key word "finish" is not among the words that it teaches: "begin", "start"',
);
testFinds(
  'a key word from outside the right pair',
  bankTeaching('qapr1', 'damp'),
  'qapr1: the key word "damp" is not among the words that it teaches: "early", "late"',
);
testFinds(
  'half of a joined word',
  bankTeaching('qcom1', 'car'),
  'qcom1: the key word "car" is not among the words that it teaches: "carpet"',
);
testFinds(
  'an unrelated word in place of the right spelling',
  bankSwapping('qspe1', 'friend', 'window'),
  'qspe1: the key word "window" is not the right spelling of "freind"',
);
testFinds(
  'a key word used twice',
  bankSwapping('qsyn1', 'begin', 'repair'),
  'qsyn1: the key word "repair" is also that of qset1',
);
