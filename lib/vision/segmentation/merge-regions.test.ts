import fc from 'fast-check';

import { getSignedArea } from '@/lib/geometry/polygon';
import { createGrayImage, getRoundedBox } from '@/testing/table-drawings';

import { createRegionGraph } from './create-region-graph';
import { mergeFragments, mergeWeakBoundaries } from './merge-regions';
import { findRegionAt } from './region-graph';
import { traceContour } from './trace-contour';

function createMergedGraph(getGray) {
  const image = createGrayImage(80, 60, getGray);
  const graph = createRegionGraph(image, 0.07);
  mergeWeakBoundaries(graph, 0.07);
  return graph;
}

const getSquareGray = (x, y) => (x >= 21 && x < 52 && y >= 13 && y < 40 ? 220 : 60);

test('a step keeps two regions apart', () => {
  expect(createMergedGraph((x) => (x < 37 ? 150 : 180)).regions.size).toBe(2);
});

test('a ramp of a far greater height does not', () => {
  expect(createMergedGraph((x) => 80 + 2 * x).regions.size).toBe(1);
});

test('a contour follows the step to the pixel', () => {
  const graph = createMergedGraph(getSquareGray);

  expect(getRoundedBox(traceContour(graph, findRegionAt(graph, { x: 30, y: 20 })), 1)).toEqual([
    21, 13, 31, 27,
  ]);
});

test('a contour is clockwise', () => {
  const graph = createMergedGraph(getSquareGray);

  expect(getSignedArea(traceContour(graph, findRegionAt(graph, { x: 30, y: 20 })))).toBeGreaterThan(
    0,
  );
});

test('a fragment joins the neighbour of the nearer colour', () => {
  const graph = createMergedGraph((x) => [40, 40, 40, 40, 70, 220, 220, 220][Math.floor(x / 10)]);

  mergeFragments(graph, ({ areaPx }) => (areaPx < 1000 ? Infinity : 0));

  expect(findRegionAt(graph, { x: 45, y: 30 })).toBe(findRegionAt(graph, { x: 10, y: 30 }));
});

test('each region knows its own area, whatever the image', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 48, maxLength: 48 }), (levels) => {
      const { regions, labels, regionsByLabel } = createMergedGraph(
        (x, y) => levels[Math.floor(y / 10) * 8 + Math.floor(x / 10)],
      );

      for (const region of regions) {
        expect(labels.filter((label) => regionsByLabel[label] === region)).toHaveLength(
          region.areaPx,
        );
      }
    }),
    { numRuns: 15 },
  );
});
