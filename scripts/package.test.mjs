import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, renameSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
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

async function serve(t) {
  const server = spawn(process.execPath, [command, '--port', ' 00 '], { cwd: folder });
  t.after(() => server.kill());
  const [url, port] = String(await once(server.stdout, 'data')).match(
    /http:\/\/127\.0\.0\.1:(\d+)\//,
  );
  return { url, port };
}

test('the packed command serves the release on loopback', async (t) => {
  const { url } = await serve(t);
  const [script] = (await (await fetch(url)).text()).match(/_expo\/[^"]+\.js/);
  assert.match(await (await fetch(url + script)).text(), /Review mistakes/);
});

test('run twice, it gives the address of the first and offers no other port', async (t) => {
  const { url, port } = await serve(t);
  const { stderr, status } = run('--port', port);
  assert.ok(stderr.includes(`may already be running: open ${url}`), stderr);
  assert.doesNotMatch(stderr, /EADDRINUSE|--port/);
  assert.equal(status, 1);
});

test('a build replaced under the running server is what a browser gets next', async (t) => {
  const { url } = await serve(t);
  const { headers } = await fetch(url);
  assert.equal(headers.get('cache-control'), 'no-cache');
  writeFileSync(join(folder, 'package/dist/index.html'), '<script src="new.js"></script>');
  writeFileSync(join(folder, 'package/dist/new.js'), 'newBuild();');
  const page = await fetch(url, { headers: { 'if-none-match': headers.get('etag') } });
  assert.match(await page.text(), /new\.js/);
  assert.equal(await (await fetch(`${url}new.js`)).text(), 'newBuild();');
});

test('any range, sensible or not, is answered with the whole file', async (t) => {
  const { url } = await serve(t);
  const whole = await (await fetch(url)).text();
  const ranges = [
    '10-5',
    '0-0',
    '-5',
    '5--9',
    '1e9-',
    '99999999999999999999-',
    '0-1,4-2',
    'a-b',
    '',
  ];
  for (const range of ranges) {
    const response = await fetch(url, { headers: { range: `bytes=${range}` } });
    assert.deepEqual([response.status, await response.text()], [200, whole], range);
  }
});

test('a malformed address does not stop the server', async (t) => {
  const { url } = await serve(t);
  for (const path of ['%', '%00', '%E0%A4%A', 'index.html/x', 'x'.repeat(5000)]) {
    await (await fetch(url + path)).arrayBuffer();
  }
  assert.equal((await fetch(url)).status, 200);
});

test('with no build, it says how to make one and gives no address', (t) => {
  const [dist, hidden] = ['dist', 'hidden'].map((name) => join(folder, 'package', name));
  renameSync(dist, hidden);
  t.after(() => renameSync(hidden, dist));
  const { stdout, stderr, status } = run('--port', '0');
  assert.match(stderr, /^There is no build in .*\n.*npm run build:web/);
  assert.deepEqual([stdout, status], ['', 1]);
});

test('a bad port or option is refused with its cause', () => {
  assert.match(run('--port', '99999').stderr, /from 0 to 65535, not "99999"/);
  assert.equal(run('--colour').status, 1);
});
