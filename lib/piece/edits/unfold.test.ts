import fc from 'fast-check';

import { createRotation } from '@/lib/geometry/affine';
import { flattenPath } from '@/lib/geometry/path';
import { getImageClip } from '@/lib/piece/image-clip';
import { getOutlineBounds, measureOutline } from '@/lib/piece/measure';
import { transformPath } from '@/lib/piece/transform';
import { UserFacingError } from '@/lib/user-facing-error';
import {
  createCircle,
  getDistancesToPath,
  getFirstMarkPose,
  getPathDistance,
  HALF_BODICE,
  matchPoint,
  parsePath,
} from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { addInnerSeamLine, addSeamAllowance } from './seam-allowance';
import { listFoldEdges, unfoldShape } from './unfold';

const bodice = createDraftPiece({ outline: HALF_BODICE });
const listEdges = (text) => listFoldEdges(createDraftPiece({ outline: parsePath(text) }));
const unfoldFirstEdge = (shape) => unfoldShape(shape, listFoldEdges(shape)[0]);
const unfoldMark = (mark) => unfoldFirstEdge({ ...bodice, marks: [createMark(mark)] });
const matchPath = (text) => parsePath(text).map(({ x, y }) => matchPoint(x, y));

function unfoldLine(text, overrides = {}) {
  return unfoldFirstEdge({
    ...bodice,
    lines: [createLine({ points: parsePath(text), ...overrides })],
  }).lines;
}

describe('listFoldEdges', () => {
  test('the longest straight edge comes first', () => {
    expect(listFoldEdges(bodice)[0]).toEqual({
      start: matchPoint(0, 440),
      end: matchPoint(0, 80),
      source: 'outline',
    });
  });

  test('a wobbly edge of several points is one edge', () => {
    expect(listEdges('0,0 200,0 200,300 0,300 1,220 -1.5,130~ 0.8,60')).toHaveLength(4);
  });

  test('a sharp wobble does not split an edge', () => {
    expect(listEdges('0,0 200,0 200,300 0,300 -2,160 2,150 -2,140')).toHaveLength(4);
  });

  test('worn corners do not move the fold inwards', () => {
    const [edge] = listEdges('2,0 100,50 100,250 2,300 0,290 0,10');
    expect(edge).toMatchObject({ start: matchPoint(0, 300), end: matchPoint(0, 0) });
  });

  test('a gently curved edge is not a fold', () => {
    expect(listEdges('0,0 200,0 200,300 0,300 -6,150~')).toHaveLength(3);
  });

  test('the inner edges of an L shape are not folds', () => {
    expect(listEdges('0,0 100,0 100,200 200,200 200,300 0,300')).toHaveLength(4);
  });

  test('the ends of a U shape are not folds, since they would enclose a hole', () => {
    expect(listEdges('0,0 50,0 50,100 150,100 150,0 200,0 200,200 0,200')).toHaveLength(3);
  });

  test.each([
    ['a circle', createCircle(500, 100)],
    ['an empty outline', []],
    ['a figure eight', parsePath('0,0 100,100 100,0 0,100')],
  ])('%s has no fold', (_name, outline) => {
    expect(listFoldEdges(createDraftPiece({ outline }))).toEqual([]);
  });
});

describe('the unfolded outline', () => {
  test('the original half keeps its shape within 0.25 mm', () => {
    const distances = getDistancesToPath(
      flattenPath(HALF_BODICE, false),
      unfoldFirstEdge(bodice).outline,
    );
    expect(Math.max(...distances)).toBeLessThan(0.25);
  });

  test('a round neckline has no corner on the fold', () => {
    expect(unfoldFirstEdge(bodice).outline).toContainEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(80),
      isCurve: true,
    });
  });

  test('a V neckline keeps its corner', () => {
    const outline = parsePath('0,150 45,80~ 70,0 200,40 200,440 0,440');
    expect(unfoldFirstEdge({ ...bodice, outline }).outline).toContainEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(150),
    });
  });

  test('a half circle becomes a circle', () => {
    const outline = createCircle(100, 24)
      .slice(0, 13)
      .map((point, index) => ({ ...point, isCurve: index % 12 > 0 }));
    expect(
      getPathDistance(unfoldFirstEdge({ ...bodice, outline }).outline, createCircle(100, 360)),
    ).toBeLessThan(0.25);
  });

  test('an edge that is not listed is refused', () => {
    const edge = { start: { x: 50, y: 440 }, end: { x: 50, y: 80 }, source: 'outline' };
    expect(() => unfoldShape(bodice, edge)).toThrow(UserFacingError);
  });

  test('the area doubles across any edge, at any rotation, start point and direction', () => {
    fc.assert(
      fc.property(
        fc.nat(359),
        fc.nat(11),
        fc.boolean(),
        fc.nat(2),
        (angleDeg, startIndex, isReversed, edgeIndex) => {
          const points = [...HALF_BODICE.slice(startIndex), ...HALF_BODICE.slice(0, startIndex)];
          const outline = transformPath(
            isReversed ? points.reverse() : points,
            createRotation(angleDeg),
          );
          const shape = { ...bodice, outline };
          const unfolded = unfoldShape(shape, listFoldEdges(shape)[edgeIndex]);
          expect(
            measureOutline(unfolded.outline).areaMm2 / measureOutline(outline).areaMm2,
          ).toBeCloseTo(2, 2);
        },
      ),
    );
  });
});

describe('a piece with a seam allowance', () => {
  test('unfolding on the seam line equals adding the allowance afterwards', () => {
    const actual = unfoldFirstEdge(addSeamAllowance(bodice, 15));
    const expected = addSeamAllowance(unfoldFirstEdge(bodice), 15);
    expect(getPathDistance(actual.outline, expected.outline)).toBeLessThan(0.5);
    expect(getPathDistance(actual.lines[0].points, expected.lines[0].points)).toBeLessThan(0.01);
  });

  test('unfolding on the cut edge continues the seam line across the fold', () => {
    const shape = addInnerSeamLine(createDraftPiece(), 15);
    const edge = listFoldEdges(shape).find(({ start, end }) => start.x > 99 && end.x > 99);
    const seamBounds = unfoldShape(shape, edge).lines.map(({ points }) => getOutlineBounds(points));
    expect(seamBounds).toEqual([
      {
        minX: expect.closeTo(-85),
        maxX: expect.closeTo(285),
        minY: expect.closeTo(-135),
        maxY: expect.closeTo(135),
      },
    ]);
  });
});

describe('lines', () => {
  test('a line away from the fold is mirrored', () => {
    expect(unfoldLine('50,200 90,300').map(({ points }) => points)).toEqual([
      matchPath('50,200 90,300'),
      matchPath('-50,200 -90,300'),
    ]);
  });

  test.each(['1,300 90,310', '90,310 1,300'])('the line %s joins its mirror image', (text) => {
    expect(unfoldLine(text).map(({ points }) => points)).toEqual([
      matchPath('90,310 0,300 -90,310'),
    ]);
  });

  test('a line that overshoots the fold is cut there', () => {
    expect(unfoldLine('-10,290 90,390')[0].points).toEqual(matchPath('90,390 0,300 -90,390'));
  });

  test.each([false, true])('a seam from fold to fold (closed: %s) becomes one loop', (closed) => {
    const lines = unfoldLine('0,100 150,250 0,400', { closed });
    expect(lines).toMatchObject([{ closed: true }]);
    expect(getPathDistance(lines[0].points, parsePath('0,100 150,250 0,400 -150,250'))).toBeCloseTo(
      0,
    );
  });

  test('a pocket outline parallel to the fold is mirrored, not joined', () => {
    expect(unfoldLine('40,250 140,250 140,350 40,350', { closed: true })).toHaveLength(2);
  });

  test('a centre line is not doubled', () => {
    expect(unfoldLine('0,100 1,400', { kind: 'mark_line' })).toHaveLength(1);
  });

  test('the grainline is not doubled', () => {
    expect(unfoldLine('50,150 50,350', { kind: 'grainline' })).toHaveLength(1);
  });
});

describe('marks and the image', () => {
  test('a notch is mirrored with its direction and a new id', () => {
    const [original, mirrored] = unfoldMark({ kind: 'notch', x: 230, y: 320, angleDeg: 186 }).marks;
    expect(getFirstMarkPose({ marks: [mirrored] })).toEqual([-230, 320, 354]);
    expect(mirrored.id).not.toBe(original.id);
  });

  test('a notch at the end of the fold becomes one centre notch', () => {
    expect(unfoldMark({ kind: 'notch', x: 0, y: 80, angleDeg: 45 }).marks).toMatchObject([
      { y: expect.closeTo(80), angleDeg: 90 },
    ]);
  });

  test('a drill hole on the fold is not doubled', () => {
    expect(unfoldMark({ x: 1, y: 200 }).marks).toEqual([matchPoint(0, 200)]);
  });

  test('a label is not doubled', () => {
    expect(unfoldMark({ kind: 'label', x: 100, y: 200, text: 'Front' }).marks).toHaveLength(1);
  });

  const image = { imageToPiece: [0.2, 0, 0, 0.2, 0, 0], clipPolygon: null };
  const getUnfoldedClip = (shape) => getImageClip(unfoldFirstEdge(shape).image);

  test('the image stays on its half', () => {
    expect(getPathDistance(getUnfoldedClip({ ...bodice, image }), HALF_BODICE)).toBeLessThan(0.2);
  });

  test('the image stays out of an allowance that was added before', () => {
    const clip = getUnfoldedClip(addSeamAllowance({ ...bodice, image }, 15));
    expect(getPathDistance(clip, HALF_BODICE)).toBeLessThan(0.2);
  });

  test.each([
    ['an unclipped', null],
    ['a clipped', parsePath('0,0 1200,0 1200,2200 0,2200')],
  ])('%s image ends at a fold on a seam line', (_title, clipPolygon) => {
    const shape = addInnerSeamLine({ ...bodice, image: { ...image, clipPolygon } }, 15);
    expect(getOutlineBounds(getUnfoldedClip(shape))).toMatchObject({
      minX: expect.closeTo(15),
      maxX: expect.closeTo(240),
    });
  });
});
