import fc from 'fast-check';

import { offsetPoint } from '@/lib/geometry/point';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import { outlineArbitrary, parsePath, pointArbitrary } from '@/testing/outlines';
import { createMark } from '@/testing/pieces';

import { flattenOutline } from './measure';
import { snapNotch } from './notch';

test.each(['0,0 100,0 0,100', '0,0 0,100 100,0', '0,0 0,0 100,0 0,100'])(
  'a notch on the first corner of %s bisects it',
  (text) => {
    expect(snapNotch(createMark({ x: -3, y: -1 }), parsePath(text))).toMatchObject({
      x: 0,
      y: 0,
      angleDeg: 45,
    });
  },
);

test('a notch points into any outline', () => {
  fc.assert(
    fc.property(outlineArbitrary, pointArbitrary, (outline, position) => {
      const notch = snapNotch(createMark(position), outline);
      expect(
        isPointInPolygon(offsetPoint(notch, notch.angleDeg, 0.01), flattenOutline(outline)),
      ).toBe(true);
    }),
  );
});
