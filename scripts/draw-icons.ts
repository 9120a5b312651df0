// Draws the app's icons into mobile/assets: a steering wheel with a heart for its hub.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import app from '../mobile/app.json';
import { MOBILE } from './lib/paths';
import { squarePng } from './lib/png';

const GROUND = `<rect width="100" height="100" fill="${app.expo.android.adaptiveIcon.backgroundColor}"/>`;

const mark = (scale: number): string => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke="#fff" stroke-linecap="round">
    <circle r="44" stroke-width="11"/>
    <path d="M-43 -5H-17M43 -5H17M0 43V16" stroke-width="7"/>
    <path fill="#fff" transform="scale(1.15)" stroke-width="3" stroke-linejoin="round"
      d="M0 19C-7 13-19 5-19-6A10.4 10.4 0 0 1 0-11A10.4 10.4 0 0 1 19-6C19 5 7 13 0 19Z"/>
  </g>`;

// Android crops an adaptive icon to its middle 61 %, and a browser crops to 80 %.
const ICONS = {
  'icon.png': squarePng(GROUND + mark(0.66), 1024),
  'adaptive-icon.png': squarePng(mark(0.46), 1024),
  'notification-icon.png': squarePng(mark(0.92), 96),
};

for (const [name, png] of Object.entries(ICONS)) writeFileSync(join(MOBILE, 'assets', name), png);
