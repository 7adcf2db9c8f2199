import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const script = fileURLToPath(new URL('../check-bank.mjs', import.meta.url));

const runFromElsewhere = (...args) =>
  spawnSync(process.execPath, [script, ...args], { cwd: tmpdir(), encoding: 'utf8' });

test("the app's bank passes every check", () => {
  const { status, stdout, stderr } = runFromElsewhere();
  assert.equal(status, 0, stdout + stderr);
  assert.match(stdout, /Solved independently: 160 of 160/);
});

test('the script exits with 1 and no stack trace when it fails', () => {
  const { status, stdout, stderr } = runFromElsewhere('no-such-bank.json');
  assert.deepEqual({ status, stderr }, { status: 1, stderr: '' });
  assert.match(stdout, /no-such-bank.json cannot be read/);
});
