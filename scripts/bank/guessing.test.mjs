import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testFinds } from './faultTests.mjs';
import { bestTricks, checkGuessing } from './guessing.mjs';
import { bankChanging, bankOf, bankSwapping, sampleQuestion } from './sampleBank.mjs';
import { STANDARD } from './standard.mjs';

const limit = { maxGuessingScore: STANDARD.maxGuessingScore };

/** Options that differ only in their letters, so that position is all a trick can go on. */
const PLAIN_OPTIONS = ['ab – cd', 'ef – gh', 'ij – kl', 'mn – op', 'qr – st'];

const bankAnswering = (positions) =>
  bankOf(
    positions.map((correctIndex) => ({
      ...sampleQuestion('qana1'),
      options: PLAIN_OPTIONS,
      correctIndex,
    })),
  );

test('accepts a topic in which no trick beats chance', () => {
  const bank = bankAnswering([3, 0, 4, 1, 2]);
  assert.deepEqual(checkGuessing(bank, STANDARD), []);
  assert.equal(bestTricks(bank)[0].score, 0.2);
});

test('accepts a score of exactly 35%', () => {
  const bank = bankAnswering([...'00000001112223334444'].map(Number));
  assert.deepEqual(checkGuessing(bank, STANDARD), []);
  assert.deepEqual(bestTricks(bank), [
    { topicId: 'anagram-pairs', name: 'position 1', score: 0.35 },
  ]);
});

testFinds(
  'a position that pays',
  bankAnswering([3, 0, 3, 1, 2]),
  'anagram-pairs: always picking position 4 scores 40%, over 35%',
  limit,
);
testFinds(
  'answers that tie for shortest, sharing the mark',
  bankSwapping('qsyn1', 'beg', 'climb'),
  'synonyms: always picking the shortest option scores 50%, over 35%',
  limit,
);

// In each of these, the trick singles out the first option.
for (const [trick, id, options, prompt = sampleQuestion(id).prompt] of [
  ['the longest option', 'qsyn1', 'commence, finish, beg, wander, listen'],
  [
    'the option whose words recur most',
    'qcom1',
    'car + pet, jug + pet, owl + pet, car + frog, car + desk',
  ],
  [
    'the option whose words recur least',
    'qcom1',
    'car + pet, jug + desk, jug + frog, owl + desk, owl + frog',
  ],
  [
    'the option whose first word recurs least',
    'qcom1',
    'car + pet, jug + pet, jug + frog, owl + pet, owl + desk',
  ],
  [
    'the option whose second word recurs least',
    'qcom1',
    'car + pet, car + desk, car + frog, owl + desk, owl + frog',
  ],
  ['the option spelt most like the prompt', 'qant1', 'craven, polite, quick, tidy, humble'],
  ['the option spelt least like the prompt', 'qant1', 'timid, grave, brief, brash, naive'],
  ["an option with the prompt's first letter", 'qant1', 'bashful, polite, quick, tidy, humble'],
  ["an option without the prompt's first letter", 'qant1', 'timid, bold, brief, brash, bright'],
  [
    'the pair whose words look most alike',
    'qana1',
    'trial – trail, bread – dance, stone – night, chair – reach, table – bleak',
  ],
  [
    'the pair whose words look least alike',
    'qana1',
    'brush – shrub, bread – broad, stone – store, chair – chain, table – cable',
  ],
  [
    'the option opposed to two that agree',
    'qant1',
    'cowardly, courageous, brave, tidy, round',
    'heroic',
  ],
  [
    'what is left once synonyms are crossed out',
    'qapr1',
    'early – late, damp – moist, big – large, damp – late, early – large',
    '(early, damp, big) (moist, late, large)',
  ],
]) {
  const { topicId } = sampleQuestion(id);
  const bank = bankChanging(id, { prompt, options: options.split(', '), correctIndex: 0 });
  testFinds(
    `a topic that gives in to ${trick}`,
    bank,
    `${topicId}: always picking ${trick} scores 100%, over 35%`,
    limit,
  );
}

testFinds(
  'answers with a look-alike beside them',
  bankSwapping('qsyn1', 'beg', 'stare'),
  'synonyms: always picking one of the two options that look most alike scores 50%, over 35%',
  limit,
);
testFinds(
  'answers with their opposite beside them',
  bankSwapping('qsyn1', 'finish', 'stop'),
  'synonyms: always picking one of two options that are opposed scores 50%, over 35%',
  limit,
);
