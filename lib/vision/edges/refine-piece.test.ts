import { range } from 'd3-array';
import fc from 'fast-check';

import { flattenPath } from '@/lib/geometry/path';
import { offsetPoint } from '@/lib/geometry/point';
import { findSelfIntersection } from '@/lib/geometry/self-intersection';
import {
  drawGrid,
  getOutlineError,
  PANEL,
  refineRenderedPiece,
  toPoints,
} from '@/testing/render-piece';

/** Returns `PANEL` with `points` inserted into its top edge. */
const insertIntoTopEdge = (points) => [PANEL[0], ...points, ...PANEL.slice(1)];

const createArc = (center, radius, startDeg, endDeg) =>
  range(13).map((step) =>
    offsetPoint(center, startDeg + ((endDeg - startDeg) * step) / 12, radius),
  );

test.each([
  ['on a plain table', {}],
  ['from an anticlockwise coarse outline', { coarseOutline: [...PANEL].reverse() }],
  ['where grid lines of its colour meet the edge', { under: drawGrid('#eee6d0', 40) }],
  ['where grid lines of its colour run into the edge', { under: drawGrid('#eee6d0', 6) }],
  [
    'that lies along grid lines of another hue',
    { material: '#c09058', under: drawGrid('#e8f0e8', 0) },
  ],
  ['of translucent tissue', { opacity: 0.55, under: drawGrid('#e6e070', 20) }],
  ['of dark fabric', { material: '#1c2030', background: '#b89868' }],
  ['under the shadow of a hand', { over: '<circle cx="150" cy="75" r="40" opacity="0.5"/>' }],
  [
    'with a line printed near the edge',
    { print: '<path d="M22 22H158V128H22Z" fill="none" stroke="black" stroke-width="0.5"/>' },
  ],
  ['with a loose thread', { over: '<path d="M80 21l3 -9" stroke="#eee6d0" stroke-width="0.6"/>' }],
  ['in a low-resolution frame', { mmPerPixel: 1 }],
  [
    'whose coarse outline takes in a patch of the table',
    { coarseOutline: insertIntoTopEdge(toPoints([70, 20], [70, 6], [95, 6], [95, 20])) },
  ],
])('measures a rectangle as four corners %s', (_, scene) => {
  const { outline } = refineRenderedPiece(scene);
  expect(outline).toHaveLength(4);
  expect(getOutlineError(outline)).toBeLessThan(0.35);
});

test.each([
  ['takes in', 360],
  ['leaves out', 0],
])('continues the edge under a weight that the coarse outline %s', (_, endDeg) => {
  const { outline } = refineRenderedPiece({
    over: '<circle cx="90" cy="20" r="15" fill="#a02828"/>',
    coarseOutline: insertIntoTopEdge(createArc({ x: 90, y: 20 }, 15, 180, endDeg)),
  });
  expect(getOutlineError(outline)).toBeLessThan(0.5);
});

test('follows a narrow dart to the apex that the coarse outline cuts short', () => {
  const expected = insertIntoTopEdge(toPoints([85, 20], [90, 110], [95, 20]));
  const coarseOutline = insertIntoTopEdge(toPoints([85, 20], [88, 75], [92, 75], [95, 20]));
  const { outline } = refineRenderedPiece({ outline: expected, coarseOutline });
  expect(getOutlineError(outline, expected)).toBeLessThan(1.5);
});

test('stops at the square end of a dart', () => {
  const expected = insertIntoTopEdge(toPoints([85, 20], [89, 90], [91, 90], [95, 20]));
  const { outline } = refineRenderedPiece({ outline: expected });
  expect(getOutlineError(outline, expected)).toBeLessThan(0.7);
});

test('restores a sharp tip that the coarse outline cuts short', () => {
  const expected = toPoints([20, 50], [165, 75], [20, 100]);
  const coarseOutline = toPoints([20, 50], [150, 72], [150, 78], [20, 100]);
  const { outline } = refineRenderedPiece({ outline: expected, coarseOutline });
  expect(getOutlineError(outline, expected)).toBeLessThan(0.7);
});

test('keeps rounded corners round', () => {
  const expected = PANEL.flatMap((center, index) =>
    createArc(center, 6, 180 + 90 * index, 270 + 90 * index),
  );
  const { outline } = refineRenderedPiece({ outline: expected });
  expect(getOutlineError(outline, expected)).toBeLessThan(0.45);
});

test('returns a valid outline whatever the coarse outline encloses', () => {
  const radii = fc.array(fc.integer({ min: 8, max: 110 }), { minLength: 3, maxLength: 12 });
  fc.assert(
    fc.property(radii, (radiiMm) => {
      const coarseOutline = radiiMm.map((radiusMm, index) =>
        offsetPoint({ x: 90, y: 75 }, (360 * index) / radiiMm.length, radiusMm),
      );
      const { outline } = refineRenderedPiece({
        coarseOutline,
        under: drawGrid('white', 10),
        mmPerPixel: 1,
      });
      expect(outline.length).toBeGreaterThanOrEqual(3);
      expect(outline.every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
      expect(findSelfIntersection(flattenPath(outline, true))).toBeNull();
    }),
    { numRuns: 15 },
  );
});
