import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { MOBILE, sourceFiles } from '../lib/paths';

export const ICON_LIST = join(MOBILE, 'assets/trimmed/Ionicons.json');
const ICON_FAMILY = 'ionicons';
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

interface Font {
  family: string;
  data: Buffer;
}

async function trimFont(family: string, module: string, codes: number[]): Promise<Font> {
  const font = readFileSync(fromApp.resolve(module));
  return {
    family,
    data: await subsetFont(font, String.fromCodePoint(...codes), {
      targetFormat: 'woff2',
      noHinting: true,
      keepFeatures: ['kern', 'tnum'],
    }),
  };
}

/**
 * Gives small copies of the fonts, and writes the list of their icons for metro.config.js to swap in.
 * An icon is kept if its name stands in quotes anywhere in the source.
 */
export async function trimFonts(): Promise<Font[]> {
  const source = sourceFiles(['mobile', 'core/src'])
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  mkdirSync(dirname(ICON_LIST), { recursive: true });

  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const allIcons: Record<string, number> = fromApp(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const icons = Object.entries(allIcons).filter(
    ([name]) => quoted.has(name.replace(/-outline$/, '')) || quoted.has(name),
  );
  writeFileSync(ICON_LIST, JSON.stringify(Object.fromEntries(icons)));

  const weights = [...new Set(source.match(/(?<=@expo-google-fonts\/inter\/)\w+/g))];
  return Promise.all([
    trimFont(
      ICON_FAMILY,
      `${ICON_SETS}/Fonts/Ionicons.ttf`,
      icons.map(([, code]) => code),
    ),
    ...weights.map((weight) =>
      trimFont(`Inter_${weight}`, `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, TEXT_CODES),
    ),
  ]);
}

/** Writes a font under a name made from its content, and gives the tags that load it. Only articles have italics. */
export function writeFont(outDir: string, { family, data }: Font): string[] {
  const url = `/assets/${family}.${createHash('md5').update(data).digest('hex')}.woff2`;
  mkdirSync(join(outDir, 'assets'), { recursive: true });
  writeFileSync(join(outDir, url), data);
  const display = family === ICON_FAMILY ? 'block' : 'swap';
  return [
    `<style>@font-face{font-family:${family};src:url(${url});font-display:${display}}</style>`,
    ...(family.endsWith('Italic') ? [] : [`<link rel="preload" href="${url}" as="font" crossorigin />`]),
  ];
}
