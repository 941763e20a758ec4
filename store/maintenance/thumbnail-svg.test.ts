import { Resvg } from '@resvg/resvg-js';

import { createCircle } from '@/testing/outlines';
import { createPiece } from '@/testing/pieces';

import { createThumbnailSvg } from './thumbnail-svg';

async function renderThumbnail(pieces) {
  return new Resvg(await createThumbnailSvg(pieces), { font: { loadSystemFonts: false } }).render();
}

function getColor({ width, height, pixels }, fractionX, fractionY) {
  const offset = 4 * (Math.floor(height * fractionY) * width + Math.floor(width * fractionX));
  return pixels.toString('hex', offset, offset + 4);
}

test('the image has the proportions of the rotated layout', async () => {
  const { width, height } = await renderThumbnail([createPiece({ rotationDeg: 90, posX: -900 })]);
  expect(width / height).toBeCloseTo(300 / 200, 1);
});

test('pieces are filled where they lie, on a transparent background', async () => {
  const image = await renderThumbnail([createPiece(), createPiece({ posX: 400, posY: 400 })]);
  expect(getColor(image, 0.2, 0.2)).toBe('f4e7cbff');
  expect(getColor(image, 0.8, 0.8)).toBe('f4e7cbff');
  expect(getColor(image, 0.8, 0.2)).toBe('00000000');
});

test('a 3,000-point outline makes a small file', async () => {
  const outline = createCircle(200, 3000);
  const svg = await createThumbnailSvg([createPiece({ outline })]);
  expect(svg.length).toBeLessThan(2000);
});
