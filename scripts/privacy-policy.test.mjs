import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from './expo.mjs';

function printPolicy(publisher) {
  const cwd = mkdtempSync(join(tmpdir(), 'policy-'));
  writeFileSync(
    join(cwd, 'app.json'),
    JSON.stringify({ expo: { name: 'Quiz', extra: { publisher } } }),
  );
  const script = join(ROOT, 'scripts/privacy-policy.mjs');
  const result = spawnSync(process.execPath, [script], { cwd, encoding: 'utf8' });
  rmSync(cwd, { recursive: true });
  return result;
}

test('the printed policy names the publisher', () => {
  const { status, stdout } = printPolicy({
    name: 'Example Ltd',
    contact: 'privacy@example.com',
    policyUrl: 'https://example.com/privacy',
  });
  assert.equal(status, 0);
  assert.match(stdout, /collects nothing.*published by Example Ltd.*privacy@example\.com/s);
});

test('a policy that a store would refuse is not printed, and what it lacks is named', () => {
  const { status, stdout, stderr } = printPolicy({
    name: 'Example Ltd',
    contact: '',
    policyUrl: '',
  });
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /app\.json: contact, policyUrl/);
});
