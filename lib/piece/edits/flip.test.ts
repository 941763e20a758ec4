import fc from 'fast-check';

import { getOutlineCentroid } from '@/lib/piece/measure';
import { getFirstMarkPose, matchPoint, outlineArbitrary, parsePath } from '@/testing/outlines';
import { createDraftPiece, createMark } from '@/testing/pieces';

import { flipShape } from './flip';

test('left and right swap', () => {
  const triangle = createDraftPiece({ outline: parsePath('0,0 90,0 0,60') });
  expect(flipShape(triangle).outline).toEqual([
    matchPoint(60, 0),
    matchPoint(-30, 0),
    matchPoint(60, 60),
  ]);
});

test('a notch still points inwards', () => {
  const shape = createDraftPiece({
    marks: [createMark({ kind: 'notch', x: 100, y: 20, angleDeg: 180 })],
  });
  expect(getFirstMarkPose(flipShape(shape))).toEqual([-100, 20, 0]);
});

test('the centroid of any outline stays where it is', () => {
  fc.assert(
    fc.property(outlineArbitrary, (outline) => {
      const { x, y } = getOutlineCentroid(outline);
      expect(getOutlineCentroid(flipShape(createDraftPiece({ outline })).outline)).toEqual(
        matchPoint(x, y),
      );
    }),
  );
});
