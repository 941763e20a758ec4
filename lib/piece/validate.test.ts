import { HALF_BODICE, parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createMark } from '@/testing/pieces';

import { findShapeViolation } from './validate';

const findViolation = (overrides) => findShapeViolation(createDraftPiece(overrides));

test('a bodice is valid', () => {
  expect(findViolation({ outline: HALF_BODICE })).toBeNull();
});

test.each([
  ['0,0 100,0', 'An outline needs at least 3 points'],
  ['0,0 50,0 100,0', 'The outline’s points are all in one line'],
  ['0,0 100,100 100,0 0,100', 'Outline crosses itself'],
])('the outline %s is reported as "%s"', (text, message) => {
  expect(findViolation({ outline: parsePath(text) }).message).toBe(message);
});

test('a crossing that only the curve between points makes is found', () => {
  const outline = parsePath('0,0 300,0 300,100 200,2~ 100,2~ 0,100');
  expect(findViolation({ outline }).message).toBe('Outline crosses itself');
});

test('a line needs two points', () => {
  expect(findViolation({ lines: [createLine({ points: parsePath('1,2') })] })).toEqual({
    message: 'A line needs at least 2 points',
    point: { x: 1, y: 2 },
  });
});

test.each([0, 100, 120])('a mark at x = %d is inside or within 20 mm', (x) => {
  expect(findViolation({ marks: [createMark({ x })] })).toBeNull();
});

test('a mark further outside is highlighted', () => {
  expect(findViolation({ marks: [createMark({ x: 120.1 })] }).point).toEqual({ x: 120.1, y: 0 });
});
