import fc from 'fast-check';

import { doBoundsOverlap, expandBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { outlineArbitrary, pointArbitrary } from '@/testing/outlines';
import { createPiece, createRectangle } from '@/testing/pieces';

import { findFreePosition } from './free-position';
import { getLayoutBounds, getWorldBounds } from './placement';

function addPiece(pieces, outline) {
  const piece = createPiece({ outline });
  const { x, y } = findFreePosition(piece, pieces);
  return [...pieces, { ...piece, posX: x, posY: y }];
}

test('the first piece is at the origin', () => {
  expect(findFreePosition(createPiece(), [])).toEqual({ x: 0, y: 0 });
});

test('the second piece is 20 mm to the right, with its top aligned', () => {
  const [, second] = addPiece([createPiece()], createRectangle(100, 250));
  expect(getWorldBounds(second)).toMatchObject({ minX: 120, minY: -150 });
});

test('the gap that a deleted piece left is used again', () => {
  const pieces = [createPiece(), createPiece({ posX: 440 })];
  expect(findFreePosition(createPiece(), pieces)).toEqual({ x: 220, y: 0 });
});

describe('a layout of 140 mixed pieces', () => {
  const sizes = Array.from({ length: 140 }, (_, index) => [
    60 + ((index * 137) % 300),
    80 + ((index * 211) % 600),
  ]);
  const pieces = sizes.map((size) => createRectangle(...size)).reduce(addPiece, []);
  const { width, height } = getBoundsSize(getLayoutBounds(pieces));

  test('is a portrait block of about 3:4', () => {
    expect(Math.abs(width / height - 0.75)).toBeLessThan(0.1);
  });

  test('is more than half covered', () => {
    const coveredArea = sizes.reduce((sum, size) => sum + size[0] * size[1], 0);
    expect(coveredArea / (width * height)).toBeGreaterThan(0.5);
  });
});

test('a new piece is 20 mm clear of any arrangement', () => {
  const placedPiece = fc
    .tuple(outlineArbitrary, pointArbitrary, fc.nat(359))
    .map(([outline, { x, y }, rotationDeg]) =>
      createPiece({ outline, posX: x, posY: y, rotationDeg }),
    );
  fc.assert(
    fc.property(fc.array(placedPiece, { minLength: 1 }), outlineArbitrary, (pieces, outline) => {
      const clearance = expandBounds(getWorldBounds(addPiece(pieces, outline).at(-1)), 19.99);
      expect(pieces.filter((piece) => doBoundsOverlap(getWorldBounds(piece), clearance))).toEqual(
        [],
      );
    }),
  );
});
