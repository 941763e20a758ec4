import fc from 'fast-check';

import { createRotation } from '@/lib/geometry/affine';
import { subdividePolyline } from '@/lib/geometry/arc-length';
import { matchPoint, outlineArbitrary, parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createRectangle } from '@/testing/pieces';

import { getOutlineCentroid, measureOutline } from './measure';
import { transformShape } from './transform';
import { orientUpright } from './upright';

const orientRotated = (outline, angleDeg) =>
  orientUpright(transformShape(createDraftPiece({ outline }), createRotation(angleDeg))).outline;

test('a 200 × 300 rectangle reads 200 × 300 however it lay', () => {
  fc.assert(
    fc.property(fc.nat(3599), (tenths) => {
      expect(measureOutline(orientRotated(createRectangle(300, 200), tenths / 10))).toMatchObject({
        widthMm: expect.closeTo(200),
        heightMm: expect.closeTo(300),
      });
    }),
  );
});

test.each([-80, 80])('a piece that lay at %d° is not turned upside down', (angleDeg) => {
  expect(orientRotated(createRectangle(200, 300), angleDeg)[0]).toEqual(matchPoint(-100, -150));
});

test.each([-30, 30])('a near square that lay at %d° takes the smaller turn', (angleDeg) => {
  expect(orientRotated(createRectangle(100.4, 100), angleDeg)[0]).toEqual(matchPoint(-50.2, -50));
});

test('a grainline takes priority over the long side', () => {
  const lines = [createLine({ kind: 'grainline', points: parsePath('0,0 30,-40') })];
  expect(orientUpright(createDraftPiece({ lines })).lines[0].points[1]).toEqual(matchPoint(0, -50));
});

test('the centroid of any outline moves to the origin', () => {
  fc.assert(
    fc.property(outlineArbitrary, (outline) => {
      expect(getOutlineCentroid(orientRotated(outline, 0))).toEqual(matchPoint(0, 0));
    }),
  );
});

test.each([0, 1, 2, 3])(
  'an unfinished outline of %d collinear points stays finite',
  (pointCount) => {
    const outline = orientRotated(parsePath('0,0 10,0 20,0').slice(0, pointCount), 0);
    expect(outline.filter(({ x, y }) => Number.isFinite(x + y))).toHaveLength(pointCount);
  },
);

test('a rectangle of 2,000 points reads 800 × 1200 within half a millimetre', () => {
  const outline = subdividePolyline(createRectangle(1200, 800), true, 2);
  expect(measureOutline(orientRotated(outline, 37))).toMatchObject({
    widthMm: expect.closeTo(800, 0),
    heightMm: expect.closeTo(1200, 0),
  });
});
