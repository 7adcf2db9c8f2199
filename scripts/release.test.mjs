import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from './expo.mjs';

const filesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .map((name) => join(ROOT, folder, name))
    .filter((path) => statSync(path).isFile());
const bundlesIn = (folder) =>
  filesIn(join(folder, '_expo')).map((path) => ({ path, bytes: readFileSync(path) }));
// Hermes may keep a string as UTF-16.
const holds = ({ bytes }, text) => bytes.includes(text) || bytes.includes(text, 0, 'utf16le');

const [demo] = bundlesIn('dist-demo');
const web = bundlesIn('dist');
const phones = bundlesIn('dist-phones');

test('the test store is in the demo, and in no release built after it', () => {
  assert.equal(phones.length, 2);
  for (const text of ['Test store: no money is charged', 'test-store-approve']) {
    assert.ok(holds(demo, text));
    for (const bundle of [...web, ...phones]) assert.ok(!holds(bundle, text), bundle.path);
  }
});

test('the billing library is in the phone bundles only', () => {
  assert.deepEqual(
    [...web, ...phones].map((bundle) => holds(bundle, 'ExpoIap')),
    [false, true, true],
  );
});

test('the bundles stay within their budgets, so hold no word lists', () => {
  assert.ok(web[0].bytes.length <= 1.9e6, `web JS is ${web[0].bytes.length} bytes`);
  for (const { path, bytes } of phones)
    assert.ok(bytes.length <= 3.6e6, `${path}: ${bytes.length}`);
});

test('each build ships the two text fonts and one icon font', () => {
  assert.equal(filesIn('dist').filter((path) => path.endsWith('.ttf')).length, 3);
  const { fileMetadata } = JSON.parse(readFileSync(join(ROOT, 'dist-phones/metadata.json')));
  for (const { assets } of Object.values(fileMetadata)) {
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 3);
  }
});
