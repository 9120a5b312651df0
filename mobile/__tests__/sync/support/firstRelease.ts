import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from '../../../../scripts/lib/run.js';

const COMMIT = 'cbe43f5';
const SOURCES = ['core/src', 'mobile/sync', 'mobile/storage', 'mobile/__tests__/sync/support'];

/** The test phone of the first release, with that release's own sync code and schemas, taken from git. */
export function firstReleasePhone() {
  const folder = mkdtempSync(join(tmpdir(), 'driver-health-'));
  try {
    const archive = join(folder, 'sources.tar');
    execFileSync('git', ['archive', '--output', archive, COMMIT, ...SOURCES], { cwd: ROOT });
    execFileSync('tar', ['-xf', archive], { cwd: folder });
    const outfile = join(folder, 'phone.cjs');
    buildSync({
      entryPoints: [join(folder, 'mobile/__tests__/sync/support/Phone.ts')],
      alias: { '@': join(folder, 'mobile'), '@driver-health/core': join(folder, 'core/src') },
      nodePaths: [join(ROOT, 'node_modules')],
      bundle: true,
      platform: 'node',
      outfile,
    });
    return createRequire(import.meta.url)(outfile).Phone;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
