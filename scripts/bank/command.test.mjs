import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { runCommand } from './command.mjs';
import {
  asRetired,
  bankChanging,
  bankSwapping,
  SAMPLE_BANK,
  SAMPLE_STANDARD,
  sampleQuestion,
} from './sampleBank.mjs';

const folder = mkdtempSync(join(tmpdir(), 'question-bank-'));
const files = Object.fromEntries(
  ['bank', 'glossary', 'retired', 'released'].map((name) => [name, join(folder, `${name}.json`)]),
);
const draftFile = join(folder, 'draft.json');

const save = (file, data) => writeFileSync(file, JSON.stringify(data));
const released = () => JSON.parse(readFileSync(files.released, 'utf8'));
const run = (...args) => runCommand(args, { files, standard: SAMPLE_STANDARD });

function saveAsAppBank({ glossary, retired, ...bank }) {
  save(files.bank, bank);
  save(files.glossary, glossary);
  save(files.retired, retired);
}

function assertFails({ passed, lines }, message) {
  assert.equal(passed, false);
  assert.match(lines.join('\n'), message);
}

beforeEach(() => {
  saveAsAppBank(SAMPLE_BANK);
  save(files.released, {});
});
after(() => rmSync(folder, { recursive: true }));

test('prints the figures of a sound draft, whose ids need no record', () => {
  save(draftFile, SAMPLE_BANK);
  const { passed, lines } = run(draftFile);
  assert.equal(passed, true);
  assert.deepEqual(lines.slice(0, 8), [
    'Questions: 9',
    'Retired questions: 0',
    `Glossary entries: ${Object.keys(SAMPLE_BANK.glossary).length}`,
    'Distinct base forms: 58',
    'Common words: 100%',
    'Solved independently: 4 of 4',
    'Best trick:',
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
    saveAsAppBank(bank);
    assertFails(run(), /qsyn1: its options or answer changed/);
    assertFails(run('--record'), /qsyn1: its options or answer changed/);
    assert.deepEqual(released(), before);
  });
}

test('lets an explanation change under a recorded id', () => {
  run('--record');
  saveAsAppBank(bankChanging('qsyn1', { explanation: 'To begin is to start.' }));
  assert.equal(run().passed, true);
});

test('lets a question be replaced only if it is retired unchanged', () => {
  run('--record');
  const before = released();
  const old = asRetired(sampleQuestion('qsyn1'));
  const replaced = bankChanging('qsyn1', { id: 'qsyn2' });
  saveAsAppBank(replaced);
  assertFails(run('--record'), /qsyn1: was released, so it must be in the bank or retired/);
  saveAsAppBank({ ...replaced, retired: [{ ...old, correctIndex: 0 }] });
  assertFails(run('--record'), /qsyn1: its options or answer changed/);
  saveAsAppBank({ ...replaced, retired: [old] });
  assert.equal(run('--record').lines.at(-1), 'New ids recorded: 1');
  assert.deepEqual(released(), { ...before, qsyn2: before.qsyn1 });
});

test('records nothing from a faulty bank or a draft', () => {
  saveAsAppBank(bankChanging('qsyn1', { explanation: null }));
  assertFails(run('--record'), /qsyn1: has no explanation\nFaults: 1. Nothing was recorded/);
  save(draftFile, SAMPLE_BANK);
  assertFails(run('--record', draftFile), /--record applies only to/);
  assert.deepEqual(released(), {});
});

test('accepts a file saved with a byte-order mark', () => {
  writeFileSync(draftFile, `\uFEFF${JSON.stringify(SAMPLE_BANK)}`);
  assert.equal(run(draftFile).passed, true);
});

test('gives the line of a missing comma, a spare comma and a curly quote', () => {
  for (const slip of ['{\n"a": 1\n"b": 2}', '{\n"a": [1,\n]}', '{\n"a":\n“b”}']) {
    writeFileSync(draftFile, slip);
    assertFails(run(draftFile), /draft.json cannot be read: .*\(3:1\)/);
  }
});

test('explains a file that is missing or has the wrong shape', () => {
  assertFails(run(join(folder, 'absent.json')), /absent.json cannot be read/);
  save(draftFile, null);
  assertFails(run(draftFile), /draft.json has the wrong shape:\n {2}top level: Expected object/);
  save(draftFile, bankChanging('qsyn1', { options: 'start' }));
  assertFails(run(draftFile), /questions.qsyn1.options: Expected a list of 2 to 5 texts/);
  save(files.released, []);
  assertFails(run(), /released.json has the wrong shape/);
  save(files.glossary, { begin: { partOfSpeech: 'verb' } });
  assertFails(run(), /glossary.json has the wrong shape:\n {2}begin.meaning: Required/);
});

test('fails a question with no level, and a retired one with no meaning', () => {
  saveAsAppBank(bankChanging('qsyn1', { level: undefined }));
  assertFails(run(), /questions.qsyn1.level: Required/);
  saveAsAppBank(bankChanging('qsyn1', { level: 4 }));
  assertFails(run(), /questions.qsyn1.level: Number must be less than or equal to 3/);
  saveAsAppBank({ ...SAMPLE_BANK, retired: [{ ...sampleQuestion('qsyn1'), id: 'qold1' }] });
  assertFails(run(), /retired.json has the wrong shape:\n {2}qold1.keyWordMeaning: Required/);
});

test('reports an empty bank as faults', () => {
  save(draftFile, { topics: [], questions: [] });
  assertFails(run(draftFile), /synonyms: has 0 questions, not 1/);
});

test('shows the usage for an unknown flag or a second file', () => {
  assertFails(run('--recrod'), /^Usage:/);
  assertFails(run(draftFile, files.bank), /^Usage:/);
});
