import fc from 'fast-check';

import { applyAffine } from '@/lib/geometry/affine';
import { matchPoint, outlineArbitrary, parsePath, pointArbitrary } from '@/testing/outlines';
import { createPiece, createRectangle } from '@/testing/pieces';

import { getLayoutBounds, getPieceToWorld, recenterPiece } from './placement';

test('a piece is rotated clockwise and then translated', () => {
  const pieceToWorld = getPieceToWorld({ posX: 100, posY: 0, rotationDeg: 90 });
  expect(applyAffine(pieceToWorld, { x: 10, y: 0 })).toEqual(matchPoint(100, 10));
});

test('the layout bounds enclose rotated pieces', () => {
  const pieces = [createPiece(), createPiece({ posX: 500, rotationDeg: 90 })];
  expect(getLayoutBounds(pieces)).toEqual({ minX: -100, minY: -150, maxX: 650, maxY: 150 });
});

test('the bounds follow one outline through each rotation and move', () => {
  const piece = createPiece();
  const rightEdges = [{ rotationDeg: 90 }, { rotationDeg: 180 }, { rotationDeg: 90, posX: 7 }].map(
    (placement) => Math.round(getLayoutBounds([{ ...piece, ...placement }]).maxX),
  );
  expect(rightEdges).toEqual([150, 100, 157]);
});

test('recentring puts the local origin on the centroid', () => {
  const piece = createPiece({ outline: parsePath('0,0 200,0 200,300 0,300') });
  expect(recenterPiece(piece).outline).toEqual(createRectangle(200, 300));
});

test('recentring moves no piece in the world', () => {
  const getWorldStart = (piece) => applyAffine(getPieceToWorld(piece), piece.outline[0]);
  fc.assert(
    fc.property(outlineArbitrary, pointArbitrary, fc.nat(359), (outline, position, rotationDeg) => {
      const piece = createPiece({ outline, posX: position.x, posY: position.y, rotationDeg });
      const { x, y } = getWorldStart(piece);
      expect(getWorldStart(recenterPiece(piece))).toEqual(matchPoint(x, y));
    }),
  );
});
