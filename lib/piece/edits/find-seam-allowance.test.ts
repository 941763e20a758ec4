import fc from 'fast-check';

import { HALF_BODICE, outlineArbitrary, parsePath } from '@/testing/outlines';
import { createDraftPiece, createLine, createRectangle } from '@/testing/pieces';

import { findSeamAllowance } from './find-seam-allowance';
import { addInnerSeamLine, addSeamAllowance } from './seam-allowance';
import { listFoldEdges, unfoldShape } from './unfold';

const bodice = createDraftPiece({ outline: HALF_BODICE });

test('finds the allowance that was added to any outline, within 0.05 mm', () => {
  fc.assert(
    fc.property(outlineArbitrary, fc.integer({ min: 1, max: 50 }), (outline, widthMm) => {
      const shape = addSeamAllowance(createDraftPiece({ outline }), widthMm);
      expect(findSeamAllowance(shape)).toEqual({
        seamLineId: shape.lines[0].id,
        widthMm: expect.closeTo(widthMm, 1),
      });
    }),
    { numRuns: 30 },
  );
});

test('finds a seam line that was drawn inside the outline', () => {
  expect(findSeamAllowance(addInnerSeamLine(bodice, 10)).widthMm).toBeCloseTo(10, 1);
});

test('finds the allowance across a dart that has closed up', () => {
  const outline = parsePath('0,0 200,0 200,300 110,300 100,150 90,300 0,300');
  const shape = addSeamAllowance(createDraftPiece({ outline }), 15);
  expect(findSeamAllowance(shape).widthMm).toBeCloseTo(15, 1);
});

test('finds the allowance of an unfolded piece', () => {
  const half = addSeamAllowance(bodice, 15);
  expect(findSeamAllowance(unfoldShape(half, listFoldEdges(half)[0])).widthMm).toBeCloseTo(15, 1);
});

test('selects the outer of two seam lines', () => {
  const shape = addInnerSeamLine(addInnerSeamLine(bodice, 20), 10);
  expect(findSeamAllowance(shape).seamLineId).toBe(shape.lines[1].id);
});

test.each([
  ['an open seam line', { closed: false }],
  ['a mark line', { kind: 'mark_line' }],
  ['a pocket', { points: createRectangle(60, 60) }],
  ['a seam line outside the outline', { points: createRectangle(230, 330) }],
  ['a seam line with a deeper hem', { points: parsePath('-85,-135 85,-135 85,120 -85,120') }],
  ['a seam line without points', { points: [] }],
])('ignores %s', (_title, overrides) => {
  const lines = [createLine({ points: createRectangle(170, 270), closed: true, ...overrides })];
  expect(findSeamAllowance(createDraftPiece({ lines }))).toBeNull();
});
