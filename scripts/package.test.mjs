import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { ROOT } from './expo.mjs';

const folder = mkdtempSync(join(tmpdir(), 'vocabulary-quiz-study-'));
after(() => rmSync(folder, { recursive: true }));

const packArgs = ['pack', '--ignore-scripts', '--json', '--pack-destination', folder];
const [{ filename }] = JSON.parse(execFileSync('npm', packArgs, { cwd: ROOT }));
execFileSync('tar', ['-xzf', filename], { cwd: folder });
symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
const command = join(folder, 'package/bin/serve.mjs');

const run = (...args) => spawnSync(process.execPath, [command, ...args], { encoding: 'utf8' });

test('the packed command serves the release on loopback, and names a port in use', async (t) => {
  const server = spawn(process.execPath, [command, '--port', ' 00 '], { cwd: folder });
  t.after(() => server.kill());
  const [url, port] = String(await once(server.stdout, 'data')).match(
    /http:\/\/127\.0\.0\.1:(\d+)\//,
  );
  const [script] = (await (await fetch(url)).text()).match(/_expo\/[^"]+\.js/);
  assert.match(await (await fetch(url + script)).text(), /Review mistakes/);
  assert.match(run('--port', port).stderr, /address already in use/);
});

test('a bad port or option is refused with its cause', () => {
  assert.match(run('--port', '99999').stderr, /from 0 to 65535, not "99999"/);
  assert.equal(run('--colour').status, 1);
});
