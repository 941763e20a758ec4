import { parsePath, createCircle } from '@/testing/outlines';
import { createPiece, createRectangle } from '@/testing/pieces';

import { findOverlappingPieces } from './find-overlapping-pieces';

test('returns only the pieces whose outlines cross', () => {
  const pieces = [0, 900, 199].map((posX) => createPiece({ posX }));
  expect(findOverlappingPieces(pieces)).toEqual([pieces[0], pieces[2]]);
});

test.each([
  ['lies wholly inside another', { outline: createRectangle(20, 20).reverse() }],
  ['coincides with another', {}],
  ['reaches another only when rotated', { posX: 230, rotationDeg: 90 }],
])('finds a piece that %s', (_title, overrides) => {
  expect(findOverlappingPieces([createPiece(), createPiece(overrides)])).toHaveLength(2);
});

test('ignores pieces that only share an edge', () => {
  expect(findOverlappingPieces([createPiece(), createPiece({ posX: 200 })])).toEqual([]);
});

test('ignores a piece that is nested in the hollow of another', () => {
  const outline = parsePath('-200,-200 200,-200 200,-160 -110,-160 -110,200 -200,200');
  expect(findOverlappingPieces([createPiece({ outline }), createPiece()])).toEqual([]);
});

test.each([
  ['clockwise', createCircle(100, 300)],
  ['anticlockwise', createCircle(100, 300).reverse()],
])('%s curves that overlap by 0.3 mm are found at any rotation', (_direction, outline) => {
  const overlapCounts = [0, 3, 7, 11, 15].map(
    (rotationDeg) =>
      findOverlappingPieces([0, 199.7].map((posX) => createPiece({ outline, posX, rotationDeg })))
        .length,
  );
  expect(overlapCounts).toEqual([2, 2, 2, 2, 2]);
});
