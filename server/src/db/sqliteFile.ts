import { join } from 'node:path';

/** Health data: only the server's own system user may read the files. */
export const OWNER_ONLY = { file: 0o600, folder: 0o700 };

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'driver-health.sqlite');
}
