import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { DIST, sourceFiles } from '../lib/paths';

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of sourceFiles(sources)) hash.update(relative(DIST, file)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Calls `build` unless it last finished on these very sources. */
export async function whenStale(name: string, sources: string[], build: () => Promise<void>): Promise<void> {
  const stamp = join(DIST, `${name}.stamp`);
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, current);
}
