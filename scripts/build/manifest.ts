import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import app from '../../mobile/app.json';
import { MOBILE } from '../lib/paths';
import { squarePng } from '../lib/png';

const INSTALL_SIZES = [192, 512];
const TAB_SIZE = 48;
const APPLE_SIZE = 180;

const iconPath = (size: number): string => `/icons/${size}.png`;

/** Makes the web app installable under the name and icon in app.json. Gives the tags for the page's head. */
export function writeManifest(outDir: string): string[] {
  const { name, description, icon, backgroundColor } = app.expo;
  const picture = readFileSync(join(MOBILE, icon)).toString('base64');
  const drawing = `<image width="100" height="100" href="data:image/png;base64,${picture}"/>`;
  mkdirSync(join(outDir, 'icons'));
  for (const size of [TAB_SIZE, APPLE_SIZE, ...INSTALL_SIZES]) {
    writeFileSync(join(outDir, iconPath(size)), squarePng(drawing, size));
  }

  const manifest = {
    id: '/',
    name,
    short_name: name,
    description,
    start_url: '/',
    display: 'standalone',
    background_color: backgroundColor,
    theme_color: backgroundColor,
    icons: INSTALL_SIZES.flatMap((size) =>
      ['any', 'maskable'].map((purpose) => ({
        src: iconPath(size),
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      })),
    ),
  };
  writeFileSync(join(outDir, 'manifest.webmanifest'), JSON.stringify(manifest));

  return [
    '<link rel="manifest" href="/manifest.webmanifest" />',
    `<link rel="icon" href="${iconPath(TAB_SIZE)}" />`,
    `<link rel="apple-touch-icon" href="${iconPath(APPLE_SIZE)}" />`,
  ];
}
