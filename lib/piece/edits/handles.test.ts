import { parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { findHandleAt, getHandlePosition, listHandles } from './handles';

const shape = createDraftPiece({
  lines: [createLine({ id: 'seam', points: parsePath('0,-50 0,50') })],
  marks: [createMark({ id: 'drill', x: 6, y: 20 })],
});

test.each([
  [{ kind: 'outline_point', index: 1 }, 100, -150],
  [{ kind: 'line_point', lineId: 'seam', index: 1 }, 0, 50],
  [{ kind: 'line', lineId: 'seam' }, 0, 0],
  [{ kind: 'mark', markId: 'drill' }, 6, 20],
])('%j is found near its position', (handle, x, y) => {
  expect(getHandlePosition(shape, handle)).toEqual({ x, y });
  expect(findHandleAt(shape, { x: x + 3, y: y - 3 }, 10)).toEqual(handle);
});

test.each([
  { kind: 'outline_point', index: 4 },
  { kind: 'line_point', lineId: 'seam', index: 2 },
  { kind: 'line', lineId: 'deleted' },
  { kind: 'mark', markId: 'deleted' },
])('the stale handle %j has no position', (handle) => {
  expect(getHandlePosition(shape, handle)).toBeNull();
});

test('the nearest of several handles in range is selected', () => {
  expect(findHandleAt(shape, { x: 3, y: 40 }, 50).kind).toBe('line_point');
});

test('a mark in range takes priority over a nearer line', () => {
  expect(findHandleAt(shape, { x: 0, y: 20 }, 10).kind).toBe('mark');
});

test('a notch on a corner takes priority over the corner', () => {
  const notched = createDraftPiece({ marks: [createMark({ kind: 'notch', x: 100, y: 150 })] });
  expect(findHandleAt(notched, { x: 101, y: 151 }, 10).kind).toBe('mark');
});

test('nothing is selected beyond the radius', () => {
  expect(findHandleAt(shape, { x: -11, y: 0 }, 10)).toBeNull();
});

test('each listed handle is paired with its position', () => {
  const { handles, positions } = listHandles(shape, { kind: 'line', lineId: 'seam' });
  expect(handles).toHaveLength(8);
  expect(positions).toMatchObject(handles.map((handle) => getHandlePosition(shape, handle)));
});

test('a line that is not selected cannot be dragged as a whole', () => {
  expect(listHandles(shape, null).handles.map(({ kind }) => kind)).not.toContain('line');
});
