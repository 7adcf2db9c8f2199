import { testFinds } from './faultTests.mjs';
import { bankChanging, sampleQuestion } from './sampleBank.mjs';

const bankListing = (id, word) => bankChanging(id, { words: [...sampleQuestion(id).words, word] });

const bankOmitting = (id, omitted) =>
  bankChanging(id, { words: sampleQuestion(id).words.filter((word) => word !== omitted) });

testFinds('a prompt word left out', bankOmitting('qsyn1', 'begin'), 'qsyn1: words lacks "begin"');
testFinds(
  'a combined word left out',
  bankOmitting('qcom1', 'carpet'),
  'qcom1: words lacks "carpet"',
);
testFinds(
  'a word of a fixed prompt',
  bankListing('qodd1', 'odd'),
  'qodd1: words should not have "odd"',
);
testFinds('a word listed twice', bankListing('qodd1', 'yell'), 'qodd1: words repeats "yell"');
testFinds(
  'a misspelling listed',
  bankListing('qspe1', 'freind'),
  'qspe1: words should not have "freind"',
);
testFinds('a correction left out', bankOmitting('qspe1', 'friend'), 'qspe1: words lacks "friend"');
