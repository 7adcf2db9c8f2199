import { join } from 'node:path';
import { expo, ROOT } from './expo.mjs';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const BUILDS = {
  web: { folder: 'dist', args: ['-p', 'web'] },
  demo: { folder: 'dist-demo', args: ['-p', 'web'], testStore: '1' },
  phones: { folder: 'dist-phones', args: ['-p', 'ios', '-p', 'android', ...bytecode] },
  floor: { folder: 'dist-floor', args: ['-p', 'web'], entry: 'scripts/bench/floor.js' },
};

for (const name of process.argv.slice(2)) {
  const { folder, args, testStore = '0', entry = '' } = BUILDS[name];
  // Without --clear, Metro's cache would carry the test store from a demo into a release.
  expo(['export', ...args, '--clear', '--output-dir', join(ROOT, folder)], {
    env: { EXPO_PUBLIC_TEST_STORE: testStore, APP_IN_PLACE: entry },
  });
}
