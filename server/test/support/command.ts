import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { buildServer } from '../../../scripts/build/server';
import { ROOT } from '../../../scripts/lib/run.js';
import { clientOn, overHttp } from './client';

type Env = Record<string, string | undefined>;

/** Builds the `driver-health` command as it is shipped, to run it in processes of its own. */
export async function commandForFile() {
  // Inside node_modules, where the bundle finds its dependencies.
  const folder = join(ROOT, 'node_modules/.cache', `driver-health-${randomUUID()}`);
  await buildServer(folder);
  afterAll(() => rmSync(folder, { recursive: true }));

  function start(env: Env, args: string[]) {
    // Nothing is inherited, so the developer's own database and mail server are out of reach.
    const child = spawn(process.execPath, [join(folder, 'cli.js'), ...args], { env: { PORT: '0', ...env } });
    const printed = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (printed.stdout += chunk));
    child.stderr.on('data', (chunk) => (printed.stderr += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
    onTestFinished(async () => void (child.kill('SIGKILL'), await ended));
    return { child, printed, ended };
  }

  return {
    run: (env: Env, ...args: string[]) => start(env, args).ended,
    async serve(env: Env) {
      const { child, printed, ended } = start(env, ['serve']);
      const origin = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const address = /running at (\S+)\n/.exec(printed.stdout);
          if (address) resolve(address[1]!);
        });
        void ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
      });
      const transport = overHttp(origin);
      return {
        origin,
        transport,
        as: (token?: string) => clientOn(transport, token),
        stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended),
      };
    },
  };
}

export const lastLine = (text: string) => text.trimEnd().split('\n').at(-1)!;
