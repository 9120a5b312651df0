import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { routeNames } from '../lib/paths';
import { ROOT } from '../lib/run.js';

/** The app's own addresses, from its route files. Any other address is the server's to answer. */
function screenPaths(): string[] {
  return routeNames()
    .filter((name) => /^[a-z]/.test(name))
    .map((name) => (name === 'index' ? '/' : `/${name}`));
}

/** Writes the service worker that keeps the files now in `outDir` for offline use. */
export async function writeWorker(outDir: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outDir,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{map,gz,br}', 'sw.js'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const files = JSON.stringify(manifestEntries);
  await build({
    entryPoints: [join(ROOT, 'scripts/worker/sw.ts')],
    outdir: outDir,
    bundle: true,
    minify: true,
    define: {
      FILES: files,
      SCREENS: JSON.stringify(screenPaths()),
      RELEASE: JSON.stringify(createHash('sha256').update(files).digest('hex').slice(0, 16)),
    },
  });
}
