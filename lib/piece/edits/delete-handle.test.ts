import { getFirstMarkPose, parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { deleteHandle } from './delete-handle';

const SQUARE = parsePath('0,0 100,0 100,100 0,100');
const FIRST_POINT = { kind: 'outline_point', index: 0 };
const FIRST_LINE_POINT = { kind: 'line_point', lineId: 'seam', index: 0 };

test('an outline point is removed', () => {
  expect(deleteHandle(createDraftPiece({ outline: SQUARE }), FIRST_POINT).outline).toEqual(
    SQUARE.slice(1),
  );
});

test('a triangle keeps its points', () => {
  const triangle = createDraftPiece({ outline: SQUARE.slice(1) });
  expect(() => deleteHandle(triangle, FIRST_POINT)).toThrow('An outline needs at least 3 points');
});

test.each([
  [{ x: 60, y: 0 }, [80, 20, 45]],
  [{ x: 0, y: 60 }, [20, 80, 45]],
])('a notch at %j moves to the edge that replaces its own', (position, expected) => {
  const shape = createDraftPiece({
    outline: SQUARE,
    marks: [createMark({ kind: 'notch', ...position })],
  });
  expect(getFirstMarkPose(deleteHandle(shape, FIRST_POINT))).toEqual(expected);
});

test.each([FIRST_LINE_POINT, { kind: 'line', lineId: 'seam' }])(
  '%j removes a two-point line',
  (handle) => {
    const shape = createDraftPiece({ lines: [createLine({ id: 'seam' }), createLine()] });
    expect(deleteHandle(shape, handle).lines).toEqual([shape.lines[1]]);
  },
);

test('a closed line that is left with two points opens', () => {
  const shape = createDraftPiece({
    lines: [createLine({ id: 'seam', points: SQUARE.slice(1), closed: true })],
  });
  expect(deleteHandle(shape, FIRST_LINE_POINT).lines).toMatchObject([
    { points: SQUARE.slice(2), closed: false },
  ]);
});

test('only the selected mark is removed', () => {
  const shape = createDraftPiece({ marks: [createMark({ id: 'drill' }), createMark()] });
  expect(deleteHandle(shape, { kind: 'mark', markId: 'drill' }).marks).toEqual([shape.marks[1]]);
});

test('a stale handle changes nothing', () => {
  const shape = createDraftPiece();
  expect(deleteHandle(shape, FIRST_LINE_POINT)).toBe(shape);
});
