import { createCanvas } from '@napi-rs/canvas';

import { HALF_BODICE, parsePath } from '../outlines';
import { createLine, createMark, createPiece } from '../pieces';

export const MIXED_SCRIPT_NAME = 'Rękaw ⅝ <&> Спинка';

/** An asymmetric 240 × 440 mm piece with every kind of line and mark, and two notches. */
export function createBodice(overrides = {}) {
  return createPiece({
    outline: HALF_BODICE,
    lines: [
      createLine({ kind: 'grainline', points: parsePath('40,140 40,380') }),
      createLine({ kind: 'seam', points: parsePath('10,425 110,421~ 205,405') }),
      createLine({ kind: 'mark_line', points: parsePath('100,400 120,290 140,400') }),
    ],
    marks: [
      createMark({ kind: 'notch', x: 230, y: 320, angleDeg: 186 }),
      createMark({ kind: 'notch', x: 0, y: 200, angleDeg: 0 }),
      createMark({ kind: 'drill', x: 120, y: 280 }),
      createMark({ kind: 'label', x: 20, y: 300, angleDeg: 90, text: 'Cut on fold' }),
    ],
    ...overrides,
  });
}

/** A triangle whose image, which `readPhotoBytes` returns, has a magenta dot at (30, 15). */
export function createPhotographedPiece(overrides = {}) {
  const image = {
    path: 'photo.jpg',
    previewPath: 'preview.jpg',
    widthPx: 640,
    heightPx: 400,
    imageToPiece: [0.25, 0, 0, 0.25, -20, -10],
    clipPolygon: null,
  };
  return createPiece({ outline: parsePath('0,0 120,0 0,80'), name: 'I', image, ...overrides });
}

/** Returns a cyan JPEG with one magenta dot. */
export function readPhotoBytes() {
  const canvas = createCanvas(640, 400);
  const context = canvas.getContext('2d');
  context.fillStyle = 'cyan';
  context.fillRect(0, 0, 640, 400);
  context.fillStyle = 'magenta';
  context.fillRect(190, 90, 20, 20);
  return canvas.encode('jpeg');
}
