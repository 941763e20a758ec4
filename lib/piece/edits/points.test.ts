import fc from 'fast-check';

import {
  createCircle,
  getDistancesToPath,
  getFirstMarkPose,
  outlineArbitrary,
  parsePath,
  pointArbitrary,
} from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { deleteHandle } from './delete-handle';
import { appendOutlinePoint, insertPointAt, isCurveHandle, setPointCurve } from './points';

const SQUARE = parsePath('0,0 100,0 100,100 0,100');
const square = createDraftPiece({
  outline: SQUARE,
  marks: [createMark({ kind: 'notch', x: 80, y: 0, angleDeg: 90 })],
});

describe('insertPointAt', () => {
  test('a corner point is inserted on a straight edge', () => {
    const { shape, handle } = insertPointAt(square, { x: 50, y: 3 }, 5);
    expect(shape.outline).toEqual(parsePath('0,0 50,0 100,0 100,100 0,100'));
    expect(handle).toEqual({ kind: 'outline_point', index: 1 });
  });

  test('a point on the closing edge comes last', () => {
    expect(insertPointAt(square, { x: 1, y: 50 }, 5).shape.outline).toEqual([
      ...SQUARE,
      { x: 0, y: 50 },
    ]);
  });

  test('a curve point is inserted on a curved edge', () => {
    const { shape, handle } = insertPointAt(
      createDraftPiece({ outline: createCircle(100, 12) }),
      { x: 71, y: 71 },
      5,
    );
    expect(isCurveHandle(shape, handle)).toBe(true);
  });

  test('a notch beyond the new point stays where it is', () => {
    expect(getFirstMarkPose(insertPointAt(square, { x: 50, y: 0 }, 5).shape)).toEqual([80, 0, 90]);
  });

  test('a seam line that is nearer than the outline gets the point', () => {
    const lines = [createLine({ id: 'seam', points: parsePath('10,10 90,10') })];
    const { shape, handle } = insertPointAt({ ...square, lines }, { x: 50, y: 7 }, 20);
    expect(shape.lines[0].points).toEqual(parsePath('10,10 50,10 90,10'));
    expect(handle).toEqual({ kind: 'line_point', lineId: 'seam', index: 1 });
  });

  test('a grainline gets no point', () => {
    const shape = createDraftPiece({ lines: [createLine({ kind: 'grainline' })] });
    expect(insertPointAt(shape, { x: 0, y: 0 }, 5)).toBeNull();
  });

  test('an existing point is selected instead of doubled', () => {
    expect(insertPointAt(square, { x: 102, y: -2 }, 5)).toEqual({
      shape: square,
      handle: { kind: 'outline_point', index: 1 },
    });
  });

  test('an empty outline gets no point', () => {
    expect(insertPointAt(createDraftPiece({ outline: [] }), { x: 0, y: 0 }, 5)).toBeNull();
  });

  test('deleting the inserted point restores any outline', () => {
    fc.assert(
      fc.property(outlineArbitrary, pointArbitrary, (outline, point) => {
        const { shape, handle } = insertPointAt(createDraftPiece({ outline }), point, Infinity);
        fc.pre(shape.outline !== outline);
        expect(deleteHandle(shape, handle).outline).toEqual(outline);
      }),
    );
  });
});

describe('appendOutlinePoint', () => {
  test('an outline is built from nothing', () => {
    const points = parsePath('0,0 100,0~ 100,100 0,100');
    expect(points.reduce(appendOutlinePoint, createDraftPiece({ outline: [] })).outline).toEqual(
      points,
    );
  });

  test.each([0, 3])('a repeat of end point %d is ignored', (index) => {
    expect(appendOutlinePoint(square, SQUARE[index])).toBe(square);
  });
});

describe('setPointCurve', () => {
  const CORNER = { kind: 'outline_point', index: 1 };

  test('a corner becomes a curve point', () => {
    expect(isCurveHandle(setPointCurve(square, CORNER, true), CORNER)).toBe(true);
  });

  test('a curve point becomes a corner again', () => {
    expect(setPointCurve(setPointCurve(square, CORNER, true), CORNER, false).outline).toStrictEqual(
      SQUARE,
    );
  });

  test('a notch follows the edge that now curves', () => {
    const { marks, outline } = setPointCurve(square, CORNER, true);
    expect(getDistancesToPath(marks, outline)[0]).toBeCloseTo(0, 5);
  });

  test('a grainline has no curve points', () => {
    const shape = createDraftPiece({ lines: [createLine({ id: 'grain', kind: 'grainline' })] });
    expect(setPointCurve(shape, { kind: 'line_point', lineId: 'grain', index: 0 }, true)).toBe(
      shape,
    );
  });
});
