import { parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine } from '@/testing/pieces';

import { addLine } from './lines';

const shape = createDraftPiece({ lines: [createLine({ kind: 'grainline' }), createLine()] });
const points = parsePath('0,0 10,20~ 30,0');

test('a seam line is added after the existing lines', () => {
  expect(addLine(shape, 'seam', points, true).lines).toMatchObject([
    ...shape.lines,
    { kind: 'seam', points, closed: true },
  ]);
});

test('a new grainline replaces the old one', () => {
  const ends = parsePath('5,0 5,90');
  expect(addLine(shape, 'grainline', ends, false).lines).toMatchObject([
    shape.lines[1],
    { kind: 'grainline', points: ends },
  ]);
});

test('a grainline is straight', () => {
  expect(addLine(shape, 'grainline', points, true).lines.at(-1)).toMatchObject({
    points: parsePath('0,0 30,0'),
    closed: false,
  });
});

test('a line of two points cannot be closed', () => {
  expect(addLine(shape, 'seam', points.slice(1), true).lines.at(-1).closed).toBe(false);
});

test.each(['5,5', '5,5 5,5'])('the line %s has no length and is refused', (text) => {
  expect(() => addLine(shape, 'seam', parsePath(text), false)).toThrow('at least 2 points');
});
