import { createRequire } from 'node:module';
import { join } from 'node:path';
import { MOBILE } from './paths';
import { ROOT, run } from './run.js';

/** The one way to Expo's CLI: no telemetry, no probing of the network, and offline unless `env` says otherwise. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): void {
  const preload = join(ROOT, 'scripts/lib/known-address.cjs');
  const cli = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
  run(process.execPath, ['--require', preload, cli, ...args], {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env, EXPO_NO_TELEMETRY: '1' },
  });
}
