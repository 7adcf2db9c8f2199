import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { runCommand } from './command.mjs';
import { bankChanging, bankSwapping, SAMPLE_BANK, SAMPLE_STANDARD } from './sampleBank.mjs';

const folder = mkdtempSync(join(tmpdir(), 'question-bank-'));
const appBankFile = join(folder, 'questionBank.json');
const releasedFile = join(folder, 'released.json');
const draftFile = join(folder, 'draft.json');

const save = (file, data) => writeFileSync(file, JSON.stringify(data));
const released = () => JSON.parse(readFileSync(releasedFile, 'utf8'));
const run = (...args) => runCommand(args, { appBankFile, releasedFile, standard: SAMPLE_STANDARD });

function assertFails({ passed, lines }, message) {
  assert.equal(passed, false);
  assert.match(lines.join('\n'), message);
}

beforeEach(() => {
  save(appBankFile, SAMPLE_BANK);
  save(releasedFile, {});
});
after(() => rmSync(folder, { recursive: true }));

test('prints the figures of a sound draft, whose ids need no record', () => {
  save(draftFile, SAMPLE_BANK);
  const { passed, lines } = run(draftFile);
  assert.equal(passed, true);
  assert.deepEqual(lines.slice(0, 6), [
    'Questions: 9',
    'Distinct base forms: 58',
    'Common words: 100%',
    'Solved independently: 4 of 4',
    'Best guessing strategy:',
    '  alphabetical-order: 100% (position 5)',
  ]);
});

test('fails an unrecorded id, says how to record it, and passes once it is recorded', () => {
  assertFails(run(), /qsyn1: is not recorded yet: run "npm run check:bank -- --record"/);
  assert.equal(run('--record').lines.at(-1), 'New ids recorded: 9');
  assert.equal(run().passed, true);
});

for (const [name, bank] of Object.entries({
  option: bankSwapping('qsyn1', 'listen', 'whistle'),
  answer: bankChanging('qsyn1', { correctIndex: 0 }),
  order: bankChanging('qsyn1', { options: ['beg', 'finish', 'wander', 'start', 'listen'] }),
})) {
  test(`fails a changed ${name} under a recorded id, even with --record`, () => {
    run('--record');
    const before = released();
    save(appBankFile, bank);
    assertFails(run(), /qsyn1: its options or answer changed/);
    assertFails(run('--record'), /qsyn1: its options or answer changed/);
    assert.deepEqual(released(), before);
  });
}

test('lets an explanation change under a recorded id', () => {
  run('--record');
  save(appBankFile, bankChanging('qsyn1', { explanation: 'To begin is to start.' }));
  assert.equal(run().passed, true);
});

test('keeps the record of a question that was replaced', () => {
  run('--record');
  const before = released();
  save(appBankFile, bankChanging('qsyn1', { id: 'qsyn2' }));
  assert.equal(run('--record').lines.at(-1), 'New ids recorded: 1');
  assert.deepEqual(released(), { ...before, qsyn2: before.qsyn1 });
});

test('records nothing from a faulty bank or a draft', () => {
  save(appBankFile, bankChanging('qsyn1', { explanation: null }));
  assertFails(run('--record'), /qsyn1: has no explanation\nFaults: 1. Nothing was recorded/);
  save(draftFile, SAMPLE_BANK);
  assertFails(run('--record', draftFile), /--record applies only to/);
  assert.deepEqual(released(), {});
});

test('explains a file that is missing, is not JSON or is not a bank', () => {
  assertFails(run(join(folder, 'absent.json')), /absent.json cannot be read/);
  writeFileSync(draftFile, '{"topics": [');
  assertFails(run(draftFile), /draft.json is not valid JSON/);
  save(draftFile, null);
  assertFails(run(draftFile), /is not a question bank:\n {2}top level: Expected object/);
  save(draftFile, bankChanging('qsyn1', { options: 'start' }));
  assertFails(run(draftFile), /qsyn1 options: Expected array/);
  save(releasedFile, []);
  assertFails(run(), /released.json should be an object/);
});

test('reports an empty bank as faults', () => {
  save(draftFile, { topics: [], questions: [] });
  assertFails(run(draftFile), /synonyms: has 0 questions, not 1/);
});

test('shows the usage for an unknown flag or a second file', () => {
  assertFails(run('--recrod'), /^Usage:/);
  assertFails(run(draftFile, appBankFile), /^Usage:/);
});
