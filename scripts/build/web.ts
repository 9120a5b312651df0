import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { runExpo } from '../lib/expo';
import { filesUnder } from '../lib/paths';
import { ICON_LIST, trimFonts, writeFont } from './fonts';
import { writeManifest } from './manifest';
import { writeWorker } from './worker';

interface WebOptions {
  /** Leaves out the service worker and the compressed copies. */
  quick?: boolean;
  sourceMaps?: boolean;
}

function addTags(outDir: string, tags: string[]): void {
  const page = join(outDir, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags.join('\n')}\n$&`));
}

/** The server sends these copies as they are, so it never compresses a file itself. */
async function precompress(outDir: string): Promise<void> {
  const texts = filesUnder(outDir).filter((file) => /\.(js|html|webmanifest)$/.test(file));
  await Promise.all(
    texts.map(async (file) => {
      const text = readFileSync(file);
      writeFileSync(`${file}.gz`, await promisify(gzip)(text, { level: 9 }));
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(text));
    }),
  );
}

export async function buildWeb(outDir: string, { quick, sourceMaps }: WebOptions = {}): Promise<void> {
  const fonts = await trimFonts();
  runExpo(['export', '--platform', 'web', '--output-dir', outDir, ...(sourceMaps ? ['--source-maps'] : [])], {
    ICON_LIST,
  });
  rmSync(join(outDir, 'metadata.json'));
  addTags(outDir, writeManifest(outDir));
  addTags(
    outDir,
    fonts.flatMap((font) => writeFont(outDir, font)),
  );
  if (quick) return;
  addTags(outDir, ['<script src="/register-worker.js" defer></script>']);
  await writeWorker(outDir);
  await precompress(outDir);
}
