import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

export const MOBILE = join(ROOT, 'mobile');

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', LAN_ADDRESS: '127.0.0.1' };

/** The one way to Expo's CLI: no telemetry, no probing of the network, and offline unless `env` is given. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = OFFLINE): void {
  const preload = join(ROOT, 'scripts/lib/known-address.cjs');
  const cli = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
  run(process.execPath, ['--require', preload, cli, ...args], {
    cwd: MOBILE,
    env: { ...env, EXPO_NO_TELEMETRY: '1' },
  });
}
