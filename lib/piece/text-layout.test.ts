import { readFileSync } from 'node:fs';

import fontkit from '@pdf-lib/fontkit';

import { FONT_PATH } from '@/testing/exports/run-export';
import { createPiece, createRectangle } from '@/testing/pieces';

import { layOutName } from './text-layout';

const font = fontkit.create(readFileSync(FONT_PATH));

test('limits the size of a short name on a large piece', () => {
  expect(layOutName('Front', createPiece()).fontSizeMm).toBe(14);
});

test('obeys a maximum size that is below the minimum', () => {
  expect(layOutName('Front', createPiece(), 0.5).fontSizeMm).toBe(0.5);
});

test.each([
  'Upper collar, cut 2 on the bias',
  'WAISTBAND FACING',
  'Верхний воротник',
  'Rękaw ⅝ długości',
])('sizes “%s” to most of the width of a small piece', (name) => {
  const { fontSizeMm } = layOutName(name, createPiece({ outline: createRectangle(80, 80) }));
  const widthMm = (font.layout(name).advanceWidth / font.unitsPerEm) * fontSizeMm;
  expect(widthMm).toBeLessThan(80);
  expect(widthMm).toBeGreaterThan(50);
});

test.each([
  [45, 0],
  [180, 180],
  [270, 0],
])('keeps a name readable on a piece turned by %d°', (rotationDeg, expectedAngleDeg) => {
  expect(layOutName('Front', createPiece(), 14, rotationDeg).angleDeg).toBe(expectedAngleDeg);
});
