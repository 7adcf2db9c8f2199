import { testAccepts, testFinds } from './faultTests.mjs';
import { asRetired, bankChanging, bankOf, SAMPLE_BANK, sampleQuestion } from './sampleBank.mjs';

const { topics, questions } = SAMPLE_BANK;

function bankWithCopyOf(id, changes) {
  return bankOf([...questions, { ...sampleQuestion(id), id: 'qcopy', ...changes }]);
}

const bankWithFirstTopic = (changes) => ({
  ...SAMPLE_BANK,
  topics: topics.with(0, { ...topics[0], ...changes }),
});

testAccepts('the sound sample bank', SAMPLE_BANK);

testFinds(
  'a missing topic',
  { ...SAMPLE_BANK, topics: topics.slice(1) },
  'alphabetical-order: is missing from topics',
);
testFinds(
  'a topic with no layouts',
  { ...SAMPLE_BANK, topics: [...topics, { ...topics[0], id: 'riddles' }] },
  'riddles: is not a topic in scripts/bank/layouts.mjs',
);
testFinds(
  'a topic listed twice',
  { ...SAMPLE_BANK, topics: [...topics, topics[0]] },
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
  'an id that is both live and retired',
  { ...SAMPLE_BANK, retired: [asRetired(sampleQuestion('qsyn1'))] },
  'qsyn1: this id is used by more than one question',
);
testFinds(
  'a worked example that is among the questions',
  bankChanging('example-same', { prompt: 'begin' }),
  'example-same: asks the same as qsyn1',
);
testFinds(
  "another topic's worked example",
  bankWithFirstTopic({ examples: topics[1].examples }),
  'alphabetical-order: an example should have the id "example-anagram" and the topicId "alphabetical-order"',
);

testAccepts(
  'the longest summary and tip',
  bankWithFirstTopic({ summary: 'a'.repeat(24), tip: 'a'.repeat(170) }),
);
testFinds(
  'a long summary',
  bankWithFirstTopic({ summary: 'a'.repeat(25) }),
  'alphabetical-order: the summary has 25 characters, over 24',
);
testFinds(
  'long instructions',
  bankWithFirstTopic({ instructions: 'a'.repeat(111) }),
  'alphabetical-order: the instruction has 111 characters, over 110',
);
testFinds(
  'a long tip',
  bankWithFirstTopic({ tip: 'a'.repeat(171) }),
  'alphabetical-order: the tip has 171 characters, over 170',
);
testFinds(
  'an unmarked letter in a tip',
  bankWithFirstTopic({ tip: 'Start at z.' }),
  'alphabetical-order: the tip has a stray "z": write loose letters as [c] or [ance]',
);
