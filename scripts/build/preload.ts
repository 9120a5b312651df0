// React holds back a screen whose chunk it had to wait for by 300 ms, so chunks are loaded ahead.
import { readdirSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesUnder, routeNames } from '../lib/paths';

const CHUNKS = '/_expo/static/js/web';
/** Today, and Add food, which is often tapped within a second of it. */
const FIRST_SCREEN = ['_layout', 'index', 'add-food'];

/** A route above this carries a library of its own, and loads when it is opened. */
const SMALL_CHUNK_BYTES = 100_000;

/** The tags that load Today's chunks and the fonts with the page, and the other screens' once it is idle. */
export function preloadTags(outDir: string): string[] {
  const chunksOf = (routes: string[]): string[] =>
    readdirSync(join(outDir, CHUNKS))
      .filter((file) => routes.includes(file.replace(/-[0-9a-f]{32}\.js$/, '')))
      .map((file) => `${CHUNKS}/${file}`);
  const later = chunksOf(routeNames().filter((name) => !FIRST_SCREEN.includes(name))).filter(
    (chunk) => statSync(join(outDir, chunk)).size < SMALL_CHUNK_BYTES,
  );
  const fonts = filesUnder(outDir).filter((file) => file.endsWith('.woff2'));
  return [
    ...fonts.map(
      (font) =>
        `<link rel="preload" href="/${relative(outDir, font).replaceAll('\\', '/')}" as="font" crossorigin />`,
    ),
    ...chunksOf(FIRST_SCREEN).map((chunk) => `<script src="${chunk}" defer></script>`),
    `<script src="/load-screens.js" data-chunks="${later.join(' ')}" defer></script>`,
  ];
}
