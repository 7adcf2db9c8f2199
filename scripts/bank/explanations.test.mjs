import { testAccepts, testFinds } from './faultTests.mjs';
import { bankChanging } from './sampleBank.mjs';

const bankExplaining = (id, explanation) => bankChanging(id, { explanation });

for (const missing of [null, ' ']) {
  testFinds(
    `an explanation that is ${JSON.stringify(missing)}`,
    bankExplaining('qsyn1', missing),
    'qsyn1: has no explanation',
  );
}

testAccepts('180 characters', bankExplaining('qsyn1', 'Start'.padEnd(180, '.')));
testFinds(
  '181 characters',
  bankExplaining('qsyn1', 'Start'.padEnd(181, '.')),
  'qsyn1: the explanation has 181 characters, over 180',
);

testFinds(
  'an answer named only inside another word',
  bankExplaining('qsyn1', 'Do not let it startle you.'),
  'qsyn1: the explanation does not name "start"',
);
testFinds(
  'half of a pair unnamed',
  bankExplaining('qana1', 'Move the letters of lemon.'),
  'qana1: the explanation does not name "melon"',
);
testFinds(
  'a combined word unnamed',
  bankExplaining('qcom1', 'Join car and pet.'),
  'qcom1: the explanation does not name "carpet"',
);
testFinds(
  'a correct spelling not given',
  bankExplaining('qspe1', 'Freind is wrong.'),
  'qspe1: the explanation does not name "friend"',
);

for (const reference of [
  'option B',
  'Option 2',
  'option two',
  'second option',
  'last pair',
  'answer is D',
  '(D)',
]) {
  testFinds(
    `a reference to "${reference}"`,
    bankExplaining('qsyn1', `Start is right: ${reference}.`),
    `qsyn1: the explanation refers to an option by position or letter: "${reference}"`,
  );
}
testAccepts(
  'places in the alphabet, and "a" after "answer"',
  bankExplaining(
    'qalp1',
    'Planet is the second word. Its fifth letter helps you answer a hard question.',
  ),
);

testFinds(
  'profanity',
  bankExplaining('qsyn1', 'Start to talk, but do not butt in.'),
  'qsyn1: the explanation has "butt", which is on a profanity list',
);
testAccepts('a listed word inside a harmless one', bankExplaining('qsyn1', 'Start with butter.'));

testAccepts('an answer named with an ending', bankExplaining('qsyn1', 'Think of a starting line.'));
testFinds(
  'a misspelling shown again',
  bankExplaining('qspe1', 'Write friend, not freind.'),
  'qspe1: the explanation repeats the misspelling',
);

testAccepts(
  'marked letters and apostrophes',
  bankExplaining('qspe1', "Don't forget a friend's [i]."),
);
for (const [stray, explanation] of [
  ['e', 'Friend has an e.'],
  ['[', 'Friend ends in [end.'],
]) {
  testFinds(
    `a stray "${stray}"`,
    bankExplaining('qspe1', explanation),
    `qspe1: the explanation has a stray "${stray}": write loose letters as [c] or [ance]`,
  );
}
