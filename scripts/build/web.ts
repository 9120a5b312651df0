import { runExpo } from '../lib/expo';

interface WebOptions {
  /** Leaves out the service worker and the compressed copies. */
  quick?: boolean;
  sourceMaps?: boolean;
}

export async function buildWeb(outDir: string, { sourceMaps }: WebOptions = {}): Promise<void> {
  runExpo(['export', '--platform', 'web', '--output-dir', outDir, ...(sourceMaps ? ['--source-maps'] : [])]);
}
