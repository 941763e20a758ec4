// Renders the app icon, the Android adaptive icon and the splash image from assets/logo.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const SIDE_PX = 1024;

const ICONS = [
  { path: 'assets/icon.png', logoFraction: 1, background: '#1C1C1E' },
  // Android masks all but the central 61% of an adaptive icon.
  { path: 'assets/adaptive-icon.png', logoFraction: 0.64 },
  { path: 'assets/splash-icon.png', logoFraction: 0.9 },
];

const logo = readFileSync('assets/logo.svg', 'utf8');

for (const { path, logoFraction, background } of ICONS) {
  const side = SIDE_PX / logoFraction;
  const origin = (SIDE_PX - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}">${logo}</svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: SIDE_PX } }).render();
  writeFileSync(path, image.asPng());
}
