import { testFinds } from './faultTests.mjs';
import { bankChanging, bankSwapping, SAMPLE_BANK, sampleQuestion } from './sampleBank.mjs';

testFinds(
  'an unknown topic',
  bankChanging('qsyn1', { topicId: 'riddles' }),
  'qsyn1: "riddles" is not a topic in scripts/bank/layouts.mjs',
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
  'a headword in capitals',
  bankChanging('qsyn1', { prompt: 'BEGIN' }),
  'qsyn1: the prompt "BEGIN" should look like "<word>"',
);
testFinds(
  'a place past the fifth',
  bankSwapping('qalp1', 'second', 'sixth'),
  'qalp1: the prompt "Which word comes sixth?" should look like "Which word comes <place>?"',
);
testFinds(
  'groups without brackets',
  bankChanging('qapr1', { prompt: 'early, damp' }),
  'qapr1: the prompt "early, damp" should look like "(<word>, <word>, <word>) (<word>, <word>, <word>)"',
);
testFinds(
  'a hyphen in place of a dash',
  bankSwapping('qana1', 'bread – broad', 'bread - broad'),
  'qana1: the option "bread - broad" should look like "<word> – <word>"',
);
testFinds(
  'a phrase as an option',
  bankSwapping('qsyn1', 'finish', 'give up'),
  'qsyn1: the option "give up" should look like "<word>"',
);
testFinds(
  "another topic's form",
  bankChanging('qsyn1', { form: 'opposite' }),
  'qsyn1: "opposite" is not a form of synonyms',
);
testFinds(
  'a prompt that belongs to another form',
  bankChanging('qset1', { form: 'two-senses' }),
  'qset1: the prompt "mend, fix, restore" should look like "(<word>, <word>) (<word>, <word>)"',
);
testFinds(
  'a retired question that Review could not draw',
  { ...SAMPLE_BANK, retired: [{ ...sampleQuestion('qsyn1'), id: 'qold1', prompt: 'open, start' }] },
  'qold1: the prompt "open, start" should look like "<word>"',
);
