import { parsePath } from '@/testing/outlines';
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
