import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testFinds } from './faultTests.mjs';
import { checkPositions } from './positions.mjs';
import { bankOf, sampleQuestion } from './sampleBank.mjs';

/** One topic, whose answers are in the positions that the digits give. */
const bankAnswering = (digits) =>
  bankOf(
    [...digits].map((digit, index) => ({
      ...sampleQuestion('qsyn1'),
      id: `q${1000 + index}`,
      correctIndex: Number(digit),
    })),
  );

test('accepts even positions in no pattern, with a run of three', () => {
  assert.deepEqual(checkPositions(bankAnswering('3011142034240232140330421014332041203421')), []);
});

testFinds(
  'a favoured position',
  bankAnswering('0102030412'),
  'synonyms: correctIndex is 0 in 4 questions, not 2',
);
testFinds(
  'a neglected position',
  bankAnswering('0102030412'),
  'synonyms: correctIndex is 4 in 1 questions, not 2',
);
testFinds(
  'a run of four',
  bankAnswering('0122223'),
  'q1002: starts a run of over 3 answers in the same position',
);
testFinds(
  'a short cycle',
  bankAnswering('44031420314203142'),
  'q1002: starts answer positions that repeat every 5 questions',
);
testFinds(
  'a second half that copies the first',
  bankAnswering('30114203423011420342'),
  'q1000: starts answer positions that repeat every 10 questions',
);
