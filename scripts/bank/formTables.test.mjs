import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FORMS } from '../../rules/forms.mjs';
import { findFaults } from './checkBank.mjs';
import { testFinds } from './faultTests.mjs';
import { LAYOUTS } from './layouts.mjs';
import { LEVEL_RULES } from './levels.mjs';
import { RIVALS } from './meanings.mjs';
import { OPTION_RULES } from './options.mjs';
import { bankChanging, bankOf, SAMPLE_BANK, SAMPLE_STANDARD } from './sampleBank.mjs';
import { EXAMPLES } from './sampleExamples.mjs';
import { SOLVERS } from './solvers.mjs';
import { TRICKS } from './tricks.mjs';

const NO_PROOF =
  'has no solver in scripts/bank/solvers.mjs, and no meaning check in scripts/bank/meanings.mjs';

for (const [table, form, cause] of [
  [LAYOUTS.synonyms, 'same', 'has no layout in scripts/bank/layouts.mjs'],
  [OPTION_RULES, 'same', 'has no option rules in scripts/bank/options.mjs'],
  [SOLVERS, 'join', NO_PROOF],
  [RIVALS, 'same', NO_PROOF],
  [TRICKS, 'same', 'has no list of tricks in scripts/bank/tricks.mjs'],
  [LEVEL_RULES, 'anagram', 'is a puzzle, but has no level rule in scripts/bank/levels.mjs'],
]) {
  test(`finds that "${form}" ${cause}`, (t) => {
    const row = table[form];
    delete table[form];
    t.after(() => (table[form] = row));
    assert.deepEqual(findFaults(SAMPLE_BANK, SAMPLE_STANDARD), [`form "${form}": ${cause}`]);
  });
}

test('finds a new form that is in every table but that of lessons', (t) => {
  for (const table of [FORMS, LAYOUTS.synonyms, OPTION_RULES, RIVALS, TRICKS]) {
    table.closest = table.same;
    t.after(() => delete table.closest);
  }
  const faults = findFaults(bankChanging('qsyn1', { form: 'closest' }), SAMPLE_STANDARD);
  assert.match(faults.join('\n'), /qsyn1: rules\/lesson.mjs has no working lesson for "closest"/);
});

testFinds(
  'a form that no question takes',
  bankOf(
    SAMPLE_BANK.questions,
    EXAMPLES.filter(({ form }) => form !== 'order-backwards'),
  ),
  'form "order-backwards": has no question, so its lesson cannot be tried',
);
