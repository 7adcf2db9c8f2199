import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with no account, telemetry or network, and exits if it fails. */
export function expo(args, { env, stdio = 'inherit' } = {}) {
  const { status, stdout } = spawnSync(process.execPath, [cli, ...args], {
    cwd: ROOT,
    stdio,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}
