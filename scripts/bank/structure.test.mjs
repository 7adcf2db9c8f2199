import { testAccepts, testFinds } from './faultTests.mjs';
import { bankChanging, bankOf, bankSwapping, SAMPLE_BANK, sampleQuestion } from './sampleBank.mjs';

const { topics, questions } = SAMPLE_BANK;

function bankWithCopyOf(id, changes) {
  return bankOf([...questions, { ...sampleQuestion(id), id: 'qcopy', ...changes }]);
}

testAccepts('the sound sample bank', SAMPLE_BANK);

testFinds(
  'a missing topic',
  { questions, topics: topics.slice(1) },
  'alphabetical-order: is missing from topics',
);
testFinds(
  'a tenth topic',
  { questions, topics: [...topics, { ...topics[0], id: 'riddles' }] },
  'riddles: is not one of the nine topics',
);
testFinds(
  'a topic listed twice',
  { questions, topics: [...topics, topics[0]] },
  'alphabetical-order: is listed twice in topics',
);
testFinds(
  'a short topic',
  bankOf(questions.slice(1)),
  'alphabetical-order: has 0 questions, not 1',
);
testFinds(
  'an id in the wrong form',
  bankChanging('qsyn1', { id: 'synonyms-1' }),
  'synonyms-1: an id should be "q" and four lower-case letters or digits',
);
testFinds(
  'an id used twice',
  bankChanging('qsyn1', { id: 'qant1' }),
  'qant1: this id is used by more than one question',
);
testFinds(
  'a prompt used twice with other options',
  bankWithCopyOf('qsyn1', { options: ['end', 'bend', 'wait', 'open', 'look'] }),
  'qcopy: asks the same as qsyn1',
);
testFinds(
  'a fixed prompt with the same options in another order',
  bankWithCopyOf('qodd1', { options: sampleQuestion('qodd1').options.toReversed() }),
  'qcopy: asks the same as qodd1',
);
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
