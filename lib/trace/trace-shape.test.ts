import fc from 'fast-check';

import { getFirstMarkPose, parsePath } from '@/testing/outlines';
import { tapPoints } from '@/testing/traces';

import { addTappedPoint, closeShape, endLine, selectTool, undoPoint } from './actions';
import { beginStroke, endStroke, extendStroke } from './stroke';
import { EMPTY_TRACE } from './trace';
import { getTraceShape } from './trace-shape';

const rectangle = tapPoints('outline', '0,0 200,0 200,300 0,300');

test('an empty trace is an empty shape', () => {
  expect(getTraceShape(EMPTY_TRACE)).toEqual({ outline: [], lines: [], marks: [], image: null });
});

test('the overshoot of an open outline is trimmed', () => {
  expect(getTraceShape(tapPoints('outline', '0,-10', rectangle)).outline).toEqual(
    rectangle.outline.points,
  );
});

test('finished and unfinished seam lines and the grainline become lines', () => {
  const seams = tapPoints('seam', '0,50 90,50', endLine(tapPoints('seam', '0,10 90,10')));
  expect(getTraceShape(tapPoints('grainline', '50,0 50,90', seams)).lines).toMatchObject([
    { kind: 'seam', points: parsePath('0,10 90,10') },
    { kind: 'seam', points: parsePath('0,50 90,50') },
    { kind: 'grainline', points: parsePath('50,0 50,90') },
  ]);
});

test.each(['seam', 'grainline'])('a %s of one point is left out', (tool) => {
  expect(getTraceShape(tapPoints(tool, '5,5')).lines).toEqual([]);
});

test('a notch is projected onto the outline', () => {
  expect(getFirstMarkPose(getTraceShape(tapPoints('notch', '80,-3', rectangle)))).toEqual([
    80, 0, 90,
  ]);
});

test('a notch far from what has been traced stays where it was tapped', () => {
  expect(getTraceShape(tapPoints('notch', '-90,150', rectangle)).marks).toMatchObject([
    { x: -90, y: 150 },
  ]);
});

test('any sequence of actions gives a shape with finite coordinates', () => {
  const points = fc.record({ x: fc.nat(40), y: fc.nat(40) });
  const actions = fc.oneof(
    fc.constantFrom(closeShape, endLine, undoPoint, endStroke),
    fc
      .constantFrom('outline', 'seam', 'notch', 'drill', 'grainline')
      .map((tool) => (trace) => selectTool(trace, tool)),
    points.map(
      (point) => (trace) =>
        trace.outline.closed ? trace : addTappedPoint(trace, point, point.x > 20),
    ),
    fc
      .array(points, { maxLength: 30, size: 'max' })
      .map((positions) => (trace) => positions.reduce(extendStroke, beginStroke(trace))),
  );
  fc.assert(
    fc.property(fc.array(actions, { maxLength: 25, size: 'max' }), (sequence) => {
      const { outline, lines, marks } = getTraceShape(
        sequence.reduce((trace, applyAction) => applyAction(trace), EMPTY_TRACE),
      );
      const positions = [...outline, ...marks, ...lines.flatMap((line) => line.points)];
      expect(positions.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
