import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { MOBILE, sourceFiles } from '../lib/paths';

const OUT_DIR = join(MOBILE, 'assets/trimmed');
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Latin, Greek and Cyrillic letters, and common signs. The browser finds a font for anything else. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x384, 0x3ce],
  [0x400, 0x45f],
  [0x2009, 0x203a],
  [0x20ac, 0x20ac],
  [0x2150, 0x215e],
  [0x2190, 0x2193],
  [0x2212, 0x2265],
] as const;

const TEXT_CODES = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);

const fromApp = createRequire(join(MOBILE, 'package.json'));

async function trimFont(module: string, codes: number[]): Promise<void> {
  const font = readFileSync(fromApp.resolve(module));
  const trimmed = await subsetFont(font, String.fromCodePoint(...codes), { targetFormat: 'woff2' });
  writeFileSync(join(OUT_DIR, `${basename(module, '.ttf')}.woff2`), trimmed);
}

/**
 * Writes small copies of the fonts, and of the list of icons, for metro.config.js to swap in on the web.
 * An icon is kept if its name stands in quotes anywhere in the source. Gives the folder.
 */
export async function trimFonts(): Promise<string> {
  const source = sourceFiles(['mobile', 'core/src'])
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  mkdirSync(OUT_DIR, { recursive: true });

  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const allIcons: Record<string, number> = fromApp(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const icons = Object.entries(allIcons).filter(
    ([name]) => quoted.has(name.replace(/-outline$/, '')) || quoted.has(name),
  );
  writeFileSync(join(OUT_DIR, 'Ionicons.json'), JSON.stringify(Object.fromEntries(icons)));
  await trimFont(
    `${ICON_SETS}/Fonts/Ionicons.ttf`,
    icons.map(([, code]) => code),
  );

  for (const weight of new Set(source.match(/(?<=@expo-google-fonts\/inter\/)\w+/g))) {
    await trimFont(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, TEXT_CODES);
  }
  return OUT_DIR;
}
