import { chmodSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../lib/run.js';

/** Bundles core/ into the server. Split into chunks, so that a command loads only what it uses. */
export async function buildServer(outDir: string): Promise<void> {
  mkdirSync(outDir, { recursive: true });
  for (const name of readdirSync(outDir)) if (name.endsWith('.js')) rmSync(join(outDir, name));
  await build({
    entryPoints: [join(ROOT, 'server/src/cli.ts')],
    outdir: outDir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  chmodSync(join(outDir, 'cli.js'), 0o755);
}
