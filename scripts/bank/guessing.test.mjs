import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testFinds } from './faultTests.mjs';
import { bestStrategies, checkGuessing } from './guessing.mjs';
import { bankChanging, bankOf, bankSwapping, SAMPLE_BANK, sampleQuestion } from './sampleBank.mjs';
import { STANDARD } from './standard.mjs';

const limit = { maxGuessingScore: STANDARD.maxGuessingScore };

/** Options of one length with no recurring word, so that only position tells them apart. */
const bankAnswering = (positions) =>
  bankOf(positions.map((correctIndex) => ({ ...sampleQuestion('qana1'), correctIndex })));

test('accepts a topic in which no strategy beats chance', () => {
  const bank = bankAnswering([3, 0, 4, 1, 2]);
  assert.deepEqual(checkGuessing(bank, STANDARD), []);
  assert.equal(bestStrategies(bank)[0].score, 0.2);
});

test('accepts a score of exactly 35%', () => {
  const bank = bankAnswering([...'00000001112223334444'].map(Number));
  assert.deepEqual(checkGuessing(bank, STANDARD), []);
  assert.deepEqual(bestStrategies(bank), [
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
  'answers that are longest',
  SAMPLE_BANK,
  'antonyms: always picking the longest option scores 100%, over 35%',
  limit,
);
testFinds(
  'answers that tie for shortest, sharing the mark',
  bankSwapping('qsyn1', 'beg', 'climb'),
  'synonyms: always picking the shortest option scores 50%, over 35%',
  limit,
);
testFinds(
  'answers whose words recur most',
  bankChanging('qcom1', {
    options: ['jug + pet', 'owl + pet', 'car + frog', 'car + pet', 'car + desk'],
  }),
  'combined-words: always picking the option whose words recur most scores 100%, over 35%',
  limit,
);
