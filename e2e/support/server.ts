import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/lib/run.js';

export const FROM_BUILD = [join(ROOT, 'dist/cli.js')];
const FROM_SOURCE = ['--import', 'tsx', join(ROOT, 'server/src/cli.ts')];

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server in a process of its own, on a free port and a throwaway database. */
export async function startServer({ settings = {}, program = FROM_SOURCE, cwd = ROOT } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'driver-health-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // The developer's own database and mail server must never be reached from a test.
  const env = {
    ...process.env,
    DATABASE_URL: '',
    SMTP_URL: '',
    HOST: '127.0.0.1',
    PORT: String(port),
    DATA_DIR: dataDir,
    WEB_DIR: resolve(ROOT, process.env.WEB_DIR ?? 'dist/web'),
    REQUESTS_PER_MINUTE: '1000000',
    ...settings,
  };
  let child: ChildProcess;
  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const isAnswering = () =>
    fetch(`${url}/health`).then(
      (answer) => answer.ok,
      () => false,
    );

  async function start() {
    if (isRunning()) return;
    child = spawn(process.execPath, [...program, 'serve'], {
      cwd,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    while (!(await isAnswering())) {
      if (!isRunning()) throw new Error('The server ended while starting.');
      await pause(100);
    }
  }

  async function stop() {
    if (!isRunning()) return;
    child.kill();
    await once(child, 'exit');
  }

  await start();
  return {
    url,
    dataDir,
    start,
    stop,
    restart: () => stop().then(start),
    /** Runs a `driver-health` command on this server's database, and gives what it printed. */
    async cli(...args: string[]) {
      const { stdout } = await promisify(execFile)(process.execPath, [...program, ...args], {
        cwd,
        env,
      });
      return stdout.trim();
    },
    async close() {
      await stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
