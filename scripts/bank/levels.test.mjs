import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testFinds } from './faultTests.mjs';
import { checkLevelCounts, LEVEL_RULES } from './levels.mjs';
import { bankChanging, bankOf, SAMPLE_BANK, sampleQuestion } from './sampleBank.mjs';
import { EXAMPLES } from './sampleExamples.mjs';
import { STANDARD } from './standard.mjs';

// The answer is the first option.
for (const [form, options, level] of [
  ['order', 'plaster, plank, planet', 1],
  ['order', 'plank, plant, plaster', 2],
  ['order', 'plan, plant, plaster', 2],
  ['order', 'transcript, transcribe, transfer', 2],
  ['order', 'respectable, respectably, respond', 3],
  ['order', 'counterpart, counterpane, count', 3],
  ['order-reversed', 'pear, fig, apple', 2],
  ['order-reversed', 'counterpart, counterpane, count', 3],
  ['order-backwards', 'pear, fig, apple', 3],
  ['anagram', 'forest – foster, pebble – people', 1],
  ['anagram', 'forest – foster, hamlet – mallet', 2],
  ['anagram', 'kitchen – thicken, pebble – people', 2],
  ['anagram', 'integral – triangle, hamlet – mallet', 2],
  ['anagram', 'carthorse – orchestra, pebble – people', 3],
]) {
  test(`gives level ${level} to ${form}: ${options}`, () => {
    assert.equal(LEVEL_RULES[form]({ options: options.split(', '), correctIndex: 0 }), level);
  });
}

testFinds(
  'a level that the letters do not bear out',
  bankChanging('qalp1', { level: 1 }),
  'qalp1: has level 1, but its letters make it level 2',
);

function topicOfLevels(...counts) {
  const questionsOf = (count, index) =>
    Array(count).fill({ ...sampleQuestion('qsyn1'), level: index + 1 });
  return bankOf(counts.flatMap(questionsOf));
}

test('accepts a topic of 12 warm-ups and 13 stretch questions', () => {
  assert.deepEqual(checkLevelCounts(topicOfLevels(12, 15, 13), STANDARD), []);
});

testFinds(
  'too few warm-ups',
  topicOfLevels(11, 16, 13),
  'synonyms: has 11 warm-ups, under 12',
  STANDARD,
);
testFinds(
  'too many stretch questions',
  topicOfLevels(12, 14, 14),
  'synonyms: has 14 stretch questions, over 13',
  STANDARD,
);
testFinds(
  'a worked example that is too easy',
  bankChanging('example-same', { level: 1 }),
  'synonyms: needs a worked example of level 2 for the form "same"',
);
testFinds(
  'a form with no worked example, in a topic that has another',
  bankOf(
    SAMPLE_BANK.questions,
    EXAMPLES.filter(({ form }) => form !== 'same-set'),
  ),
  'synonym-sets: needs a worked example of level 2 for the form "same-set"',
);
