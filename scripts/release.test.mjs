import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { expo, ROOT } from './expo.mjs';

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
  assert.ok(web[0].bytes.length <= 1.7e6, `web JS is ${web[0].bytes.length} bytes`);
  for (const { path, bytes } of phones)
    assert.ok(bytes.length <= 3.3e6, `${path}: ${bytes.length}`);
});

test('there is one icon font', () => {
  assert.equal(filesIn('dist').filter((path) => path.endsWith('.ttf')).length, 1);
  const { fileMetadata } = JSON.parse(readFileSync(join(ROOT, 'dist-phones/metadata.json')));
  for (const { assets } of Object.values(fileMetadata)) {
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1);
  }
});

const config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' }));
const {
  manifest: { manifest },
  gradleProperties,
} = config._internal.modResults.android;

test('Android asks only for billing and haptics, with no backup and a larger database', () => {
  const asked = manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((each) => each['tools:node'] !== 'remove');
  assert.deepEqual(asked.map((each) => each['android:name']).sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.equal(
    gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value,
    '200',
  );
});

test('iOS declares no tracking, no data, and its use of file timestamps', () => {
  const privacy = config.ios.privacyManifests;
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  assert.deepEqual(privacy.NSPrivacyAccessedAPITypes[0].NSPrivacyAccessedAPITypeReasons, [
    'C617.1',
  ]);
});

test('the app has its ids, pictures and one version, and no hosted updates', () => {
  const {
    ios,
    android,
    icon,
    web: { favicon },
    version,
    updates,
    extra,
  } = config;
  assert.equal(ios.bundleIdentifier, android.package);
  assert.equal(version, JSON.parse(readFileSync(join(ROOT, 'package.json'))).version);
  for (const path of [icon, android.adaptiveIcon.foregroundImage, favicon]) {
    assert.equal(readFileSync(join(ROOT, path)).toString('latin1', 1, 4), 'PNG');
  }
  assert.equal(updates.enabled, false);
  assert.equal(extra?.eas, undefined);
});
