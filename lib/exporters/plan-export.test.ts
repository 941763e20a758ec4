import { areaPathsD, FillRule, intersectD } from 'clipper2-ts';
import fc from 'fast-check';

import { expandBounds, getBoundsCorners, getBoundsSize } from '@/lib/geometry/bounds';
import { flattenPath } from '@/lib/geometry/path';
import { getArea } from '@/lib/geometry/polygon';
import { createOptions, runExport } from '@/testing/exports/run-export';
import { outlineArbitrary, parsePath } from '@/testing/outlines';
import { createMark, createPiece, createRectangle } from '@/testing/pieces';

import { planExport } from './plan-export';

function planPdf(outline, pageSize = 'a4') {
  return planExport([createPiece({ outline })], createOptions({ pageSize })).pdf;
}

function getAreaInBounds(polygon, bounds) {
  return Math.abs(
    areaPathsD(intersectD([polygon], [getBoundsCorners(bounds)], FillRule.NonZero, 4)),
  );
}

test('measures the drawing, including marks outside the outline', () => {
  const piece = createPiece({ posX: 1000, marks: [createMark({ kind: 'drill', x: 110 })] });
  expect(planExport([piece], createOptions({ format: 'svg' }))).toEqual({
    bounds: { minX: 900, minY: -150, maxX: 1112, maxY: 150 },
    sizeMm: { width: 212, height: 300 },
    pdf: null,
    limitMessage: null,
  });
});

test.each([
  ['a4', 190, 277],
  ['letter', 195.9, 259.4],
  ['a0', 821, 1169],
])('a %s tile shows %d × %d mm', (pageSize, width, height) => {
  const [tile] = planPdf(createRectangle(width - 20, height - 20), pageSize).tiles;
  expect(getBoundsSize(tile.bounds)).toEqual({
    width: expect.closeTo(width),
    height: expect.closeTo(height),
  });
});

test.each([
  [811, 1099, { width: 841, height: 1189 }],
  [1159, 751, { width: 1189, height: 841 }],
])('a drawing of %d × %d mm takes one A0 sheet and no cover', (width, height, pageSizeMm) => {
  expect(planPdf(createRectangle(width, height), 'a0')).toMatchObject({
    hasCover: false,
    pageCount: 1,
    pageSizeMm,
  });
});

test('a drawing that leaves an A0 sheet no room for the test squares keeps the cover', () => {
  expect(planPdf(createRectangle(811, 1100), 'a0')).toMatchObject({ hasCover: true, pageCount: 2 });
});

test('neighbouring tiles overlap by 10 mm', () => {
  const [first, right, below] = planPdf(createRectangle(350, 500)).tiles;
  expect(first.bounds.maxX - right.bounds.minX).toBeCloseTo(10);
  expect(first.bounds.maxY - below.bounds.minY).toBeCloseTo(10);
});

test('adds no page for a drawing that fits exactly', () => {
  expect(planPdf(createRectangle(360, 534))).toMatchObject({ hasCover: true, pageCount: 5 });
});

test('turns the paper when that saves pages', () => {
  expect(planPdf(createRectangle(260, 170))).toMatchObject({
    pageSizeMm: { width: 297, height: 210 },
    pageCount: 2,
  });
});

test('shifts the grid when that saves pages', () => {
  const outline = createRectangle(100, 250);
  const pieces = [0, 330].map((posX) => createPiece({ outline, posX }));
  // A grid that started at the first piece's edge would cut the second piece in two.
  expect(planExport(pieces, createOptions()).pdf.pageCount).toBe(3);
});

test('skips the empty tiles in the hollow of a piece', () => {
  const { tiles } = planPdf(parsePath('0,0 100,0 100,700 440,700 440,0 540,0 540,800 0,800'));
  expect(tiles.filter(({ isPrinted }) => !isPrinted).map(({ label }) => label)).toEqual([
    'A2',
    'B2',
  ]);
});

test('prints exactly the tiles that contain part of a piece', () => {
  fc.assert(
    fc.property(outlineArbitrary, fc.integer({ min: 1, max: 4 }), (points, scale) => {
      const outline = points.map((point) => ({ ...point, x: point.x * scale, y: point.y * scale }));
      const polygon = flattenPath(outline, true);
      const areas = planPdf(outline)
        .tiles.filter(({ isPrinted }) => isPrinted)
        .map(({ bounds }) => getAreaInBounds(polygon, expandBounds(bounds, -5)));
      expect(Math.min(...areas)).toBeGreaterThan(0);
      expect(areas.reduce((sum, area) => sum + area) / getArea(polygon)).toBeCloseTo(1, 4);
    }),
  );
});

test('labels the rows after Z with two letters', () => {
  const labels = planPdf(createRectangle(100, 28 * 267)).tiles.map(({ label }) => label);
  expect(labels.slice(-3)).toEqual(['Z1', 'AA1', 'AB1']);
});

test.each([
  [5040, 1],
  [5041, 2],
])('a single sheet for a drawing %d mm wide has %d page(s)', (width, pageCount) => {
  expect(planPdf(createRectangle(width, 300), 'single_sheet')).toMatchObject({
    hasCover: false,
    pageCount,
  });
});

test.each([
  ['page', [createPiece({ outline: createRectangle(12_000, 12_000) })], /up to 2000/],
  ['size', [createPiece(), createPiece({ posX: 1e9 })], /up to 100 m/],
])('announces the refusal of a PDF past the %s limit', async (_title, pieces, message) => {
  expect(planExport(pieces, createOptions()).limitMessage).toMatch(message);
  await expect(runExport(pieces)).rejects.toThrow(message);
});
