import assert from 'node:assert/strict';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { expo, ROOT } from './expo.mjs';

// The native projects are written beside a copy of the config, so a developer's own are left alone.
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
after(() => rmSync(project, { recursive: true }));
for (const file of ['app.json', 'package.json']) {
  copyFileSync(join(ROOT, file), join(project, file));
}
for (const folder of ['assets', 'plugins', 'node_modules']) {
  symlinkSync(join(ROOT, folder), join(project, folder), 'junction');
}
expo(['prebuild', project, '--no-install'], { stdio: ['ignore', 'ignore', 'inherit'] });

const read = (path) => readFileSync(join(project, path), 'utf8');
const config = JSON.parse(read('app.json')).expo;
const IOS = 'ios/VocabularyQuizStudy';
const ANDROID = 'android/app/src/main';
const TEXT_FONTS = ['Nunito_500Medium.ttf', 'Nunito_800ExtraBold.ttf'];

test('iOS uses the scene life cycle, without which a build for iOS 27 crashes at launch', () => {
  assert.match(read(`${IOS}/Info.plist`), /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
  assert.match(read(`${IOS}/AppDelegate.swift`), /ExpoReactNativeFactoryProvider/);
});

test('iOS asks for no permission, and declares no tracking or data', () => {
  assert.doesNotMatch(read(`${IOS}/Info.plist`), /UsageDescription/);
  const privacy = read(`${IOS}/PrivacyInfo.xcprivacy`);
  assert.match(privacy, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(privacy, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.match(privacy, /FileTimestamp.*C617\.1/s);
});

test('iOS embeds the fonts', () => {
  const fonts = read(`${IOS}/Info.plist`).match(/\w+\.ttf/g);
  assert.deepEqual(fonts, [...TEXT_FONTS, 'Ionicons.ttf']);
  for (const font of fonts) assert.ok(read(`${IOS}.xcodeproj/project.pbxproj`).includes(font));
});

test('Android embeds the fonts, under the names that styles use', () => {
  for (const font of TEXT_FONTS) {
    assert.ok(existsSync(join(project, ANDROID, 'assets/fonts', font)), font);
  }
  const packagePath = config.android.package.replaceAll('.', '/');
  assert.match(read(`${ANDROID}/java/${packagePath}/MainApplication.kt`), /Font\(this, "ionicons"/);
});

test('Android asks only for billing, with no backup and a larger database', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  const asked = manifest.match(/(?<=<uses-permission android:name=")[^"]+(?="\/>)/g);
  assert.deepEqual(asked, ['android.permission.INTERNET', 'com.android.vending.BILLING']);
  assert.match(manifest, /permission\.AD_ID" tools:node="remove"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

test("Android's launch mode lets a payment come back from a bank's app", () => {
  const modes = read(`${ANDROID}/AndroidManifest.xml`).match(/launchMode="\w+"/g);
  assert.deepEqual(modes, ['launchMode="singleTop"']);
});

test('both phones are left to right from the first launch, whatever their language', () => {
  assert.match(read(`${ANDROID}/AndroidManifest.xml`), /android:supportsRtl="false"/);
  assert.match(
    read(`${IOS}/AppDelegate.swift`),
    /didFinishLaunchingWithOptions.*allowRTL\(false\).*ExpoReactNativeFactory\(/s,
  );
});

test('the app has its ids, pictures and one version, and no hosted updates', () => {
  const { ios, android, icon, web, version, updates, extra } = config;
  assert.equal(ios.bundleIdentifier, android.package);
  assert.equal(version, JSON.parse(read('package.json')).version);
  for (const path of [icon, android.adaptiveIcon.foregroundImage, web.favicon]) {
    assert.equal(read(path).slice(1, 4), 'PNG');
  }
  assert.equal(updates.enabled, false);
  assert.equal(extra.eas, undefined);
});
