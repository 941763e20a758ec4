import fc from 'fast-check';

import { snapNotch } from '@/lib/piece/notch';
import { UserFacingError } from '@/lib/user-facing-error';
import {
  getDistancesToPath,
  getFirstMarkPose,
  HALF_BODICE,
  outlineArbitrary,
  parsePath,
  pointArbitrary,
} from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { moveHandle } from './move-handle';

const MARK = { kind: 'mark', markId: 'mark' };
const TOP_RIGHT_CORNER = { kind: 'outline_point', index: 1 };
const createMarkedPiece = (mark) =>
  createDraftPiece({ marks: [createMark({ id: 'mark', ...mark })] });
const createNotchedPiece = (x) => createMarkedPiece({ kind: 'notch', x, y: -150, angleDeg: 90 });

test('a moved curve point stays a curve point', () => {
  const moved = moveHandle(
    createDraftPiece({ outline: HALF_BODICE }),
    { kind: 'outline_point', index: 1 },
    { x: 1, y: 2 },
  );
  expect(moved.outline[1]).toEqual({ x: 36, y: 74, isCurve: true });
});

test.each([
  [{ kind: 'line', lineId: 'seam' }, '5,-49 5,51'],
  [{ kind: 'line_point', lineId: 'seam', index: 1 }, '0,-50 5,51'],
])('%j moves only its own points', (handle, expected) => {
  const shape = createDraftPiece({ lines: [createLine({ id: 'seam' }), createLine()] });
  expect(moveHandle(shape, handle, { x: 5, y: 1 }).lines).toEqual([
    { ...shape.lines[0], points: parsePath(expected) },
    shape.lines[1],
  ]);
});

test('a notch slides along its edge', () => {
  expect(getFirstMarkPose(moveHandle(createNotchedPiece(0), MARK, { x: 30, y: -80 }))).toEqual([
    30, -150, 90,
  ]);
});

test('a notch dragged round a corner keeps pointing inwards', () => {
  expect(getFirstMarkPose(moveHandle(createNotchedPiece(0), MARK, { x: 105, y: 150 }))).toEqual([
    100, 0, 180,
  ]);
});

test('a drill hole can move to 20 mm outside the outline', () => {
  expect(moveHandle(createMarkedPiece({}), MARK, { x: 120, y: 0 }).marks[0].x).toBe(120);
});

test('a drill hole cannot move further outside', () => {
  expect(() => moveHandle(createMarkedPiece({}), MARK, { x: 121, y: 0 })).toThrow(UserFacingError);
});

test('a notch follows its edge and turns with it', () => {
  const moved = moveHandle(createNotchedPiece(0), TOP_RIGHT_CORNER, { x: 0, y: -200 });
  expect(getFirstMarkPose(moved)).toEqual([-50, -200, 45]);
});

test('a notch follows its own edge although another is now nearer', () => {
  const moved = moveHandle(createNotchedPiece(90), TOP_RIGHT_CORNER, { x: 0, y: -200 });
  expect(getFirstMarkPose(moved)).toEqual([-5, -245, 45]);
});

test('a detected notch on an edge that did not move is unchanged', () => {
  const shape = createMarkedPiece({ kind: 'notch', x: 0, y: 150.2, angleDeg: 265 });
  expect(moveHandle(shape, TOP_RIGHT_CORNER, { x: 10, y: -10 }).marks[0]).toBe(shape.marks[0]);
});

test('a stale outline handle changes nothing', () => {
  const shape = createDraftPiece();
  expect(moveHandle(shape, { kind: 'outline_point', index: 9 }, { x: 1, y: 1 })).toBe(shape);
});

test('the original shape is not mutated', () => {
  const shape = createNotchedPiece(0);
  const serialized = JSON.stringify(shape);
  moveHandle(shape, TOP_RIGHT_CORNER, { x: 5, y: 5 });
  expect(JSON.stringify(shape)).toBe(serialized);
});

test('a notch is on the outline after any point has moved', () => {
  fc.assert(
    fc.property(
      outlineArbitrary,
      pointArbitrary,
      fc.nat(),
      pointArbitrary,
      (outline, position, index, offset) => {
        const marks = [snapNotch(createMark({ kind: 'notch', ...position }), outline)];
        const handle = { kind: 'outline_point', index: index % outline.length };
        const moved = moveHandle(createDraftPiece({ outline, marks }), handle, offset);
        expect(getDistancesToPath(moved.marks, moved.outline)[0]).toBeCloseTo(0, 5);
      },
    ),
  );
});
