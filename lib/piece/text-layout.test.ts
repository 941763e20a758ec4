import { readFileSync } from 'node:fs';

import fontkit from '@pdf-lib/fontkit';

import { FONT_PATH } from '@/testing/exports/run-export';
import { createPiece, createRectangle } from '@/testing/pieces';

import { layOutLegibleName, layOutName } from './text-layout';

const font = fontkit.create(readFileSync(FONT_PATH));

test('limits the size of a short name on a large piece', () => {
  expect(layOutName('Front', createPiece()).fontSizeMm).toBe(14);
});

test.each([
  ['Collar', 0],
  ['Upper collar, cut 2 on the bias', 270],
])('sets “%s” on a collar at %d°, at full size', (name, angleDeg) => {
  const collar = createPiece({ outline: createRectangle(70, 440) });
  expect(layOutName(name, collar)).toMatchObject({ angleDeg, fontSizeMm: 14 });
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
  expect(layOutName('Front', createPiece(), rotationDeg).angleDeg).toBe(expectedAngleDeg);
});

describe('layOutLegibleName', () => {
  const layOutInRectangle = (name, width, height = width) =>
    layOutLegibleName(name, createPiece({ outline: createRectangle(width, height) }), {
      minFontSizeMm: 12,
      maxFontSizeMm: 22,
    });

  test('keeps a name that fits, up to the maximum size', () => {
    expect(layOutInRectangle('Front', 200)).toMatchObject({ text: 'Front', fontSizeMm: 22 });
  });

  test('truncates a long name at the minimum size', () => {
    expect(layOutInRectangle('Sleeve, view B', 60)).toMatchObject({
      text: 'Sleeve…',
      fontSizeMm: 12,
    });
  });

  test('keeps a whole name of fewer than four characters', () => {
    expect(layOutInRectangle('B2', 25).text).toBe('B2');
  });

  test('omits a name of which fewer than four characters fit', () => {
    expect(layOutInRectangle('Sleeve, view B', 35)).toBeNull();
  });

  test('omits a name that is higher than its piece', () => {
    expect(layOutInRectangle('Binding', 500, 8)).toBeNull();
  });
});
