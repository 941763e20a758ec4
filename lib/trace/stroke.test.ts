import fc from 'fast-check';

import { subdividePolyline } from '@/lib/geometry/arc-length';
import { flattenPath } from '@/lib/geometry/path';
import { measureOutline } from '@/lib/piece/measure';
import {
  createCircle,
  getPathDistance,
  HALF_BODICE,
  matchPoint,
  parsePath,
} from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';
import { tapPoints } from '@/testing/traces';

import { closeShape, selectTool } from './actions';
import { beginStroke, endStroke, extendStroke } from './stroke';
import { EMPTY_TRACE } from './trace';

const samplePath = (path, closed = false) =>
  subdividePolyline(flattenPath(path, closed), closed, 1);
const holdStroke = (positions, trace = EMPTY_TRACE) =>
  positions.reduce(extendStroke, beginStroke(trace));
const drawStroke = (path) => endStroke(holdStroke(samplePath(path)), path.at(-1)).outline.points;

/** Traces all the way round `outline` and about 12 mm further, then closes it. */
function traceOutline(outline, addTremor = (position) => position) {
  const positions = samplePath(outline, true);
  return closeShape(holdStroke([...positions, ...positions.slice(0, 12)].map(addTremor))).outline
    .points;
}

test('a held stroke records every 5 mm', () => {
  const positions = parsePath('0,0 2,0 4.9,0 5,0 9,0 10,0');
  expect(holdStroke(positions).outline.points).toEqual(parsePath('0,0 5,0 10,0'));
});

test('a position that is not recorded returns the same trace', () => {
  const trace = holdStroke(parsePath('0,0'));
  expect(extendStroke(trace, { x: 4, y: 0 })).toBe(trace);
});

test('nothing is recorded after release', () => {
  const trace = endStroke(holdStroke(parsePath('0,0')));
  expect(extendStroke(trace, { x: 50, y: 0 })).toBe(trace);
});

test.each(['notch', 'drill', 'grainline'])('the %s tool has no strokes', (tool) => {
  const trace = selectTool(EMPTY_TRACE, tool);
  expect(endStroke(holdStroke(parsePath('0,0 10,0'), trace))).toBe(trace);
});

test('a straight stroke is one segment that ends where it was released', () => {
  expect(drawStroke(parsePath('0,0 104,0'))).toEqual([matchPoint(0, 0), matchPoint(104, 0)]);
});

test('a corner between two samples is restored', () => {
  expect(drawStroke(parsePath('0,0 102,0 102,100'))).toEqual([
    matchPoint(0, 0),
    matchPoint(102, 0),
    matchPoint(102, 100),
  ]);
});

test('a bow of 2 mm is not mistaken for tremor', () => {
  const bow = parsePath('0,0 150,2~ 300,0');
  expect(getPathDistance(drawStroke(bow), bow, false)).toBeLessThan(0.3);
});

test('points tapped before a stroke are not smoothed', () => {
  const trace = holdStroke(
    samplePath(parsePath('30,0 90,0')),
    tapPoints('outline', '0,0 10,1 20,0'),
  );
  expect(endStroke(trace).outline.points.slice(0, 3)).toEqual(parsePath('0,0 10,1 20,0'));
});

test('selecting another tool ends the stroke', () => {
  const trace = holdStroke(samplePath(parsePath('0,0 100,0')));
  expect(selectTool(trace, 'seam')).toEqual({ ...endStroke(trace), tool: 'seam' });
});

test.each([25, 100, 400])('smoothing does not shrink a circle of radius %d mm', (radius) => {
  const { areaMm2 } = measureOutline(traceOutline(createCircle(radius, 72)));
  expect(Math.abs(Math.sqrt(areaMm2 / Math.PI) - radius)).toBeLessThan(0.2);
});

test('a bodice keeps exactly its six corners', () => {
  expect(traceOutline(HALF_BODICE).filter((point) => !point.isCurve)).toHaveLength(6);
});

test('a bodice keeps its shape within 1 mm', () => {
  expect(getPathDistance(traceOutline(HALF_BODICE), HALF_BODICE)).toBeLessThan(1);
});

test('a rectangle traced with ±1 mm of tremor keeps its size within 2 mm', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const offsets = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), {
        seed,
        numRuns: 2100,
      });
      const addTremor = ({ x, y }) => ({ x: x + offsets.pop() / 100, y: y + offsets.pop() / 100 });
      const { widthMm, heightMm } = measureOutline(
        traceOutline(createRectangle(200, 300), addTremor),
      );
      expect(Math.max(Math.abs(widthMm - 200), Math.abs(heightMm - 300))).toBeLessThan(2);
    }),
    { numRuns: 40 },
  );
});
