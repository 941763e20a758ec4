import fc from 'fast-check';

import { formatPathData } from '@/lib/geometry/path-data';
import { pointArbitrary } from '@/testing/outlines';

import { addTappedPoint, closeShape, undoPoint } from './actions';
import { beginStroke, endStroke, extendStroke } from './stroke';
import { EMPTY_TRACE } from './trace';
import { getTracePathData } from './trace-path-data';

const ACTIONS = [
  (trace, point) => addTappedPoint(trace, point, true),
  (trace, point) => addTappedPoint(trace, point, false),
  (trace, point) => extendStroke(beginStroke(trace), point),
  endStroke,
  closeShape,
  undoPoint,
];

test('after any actions, the data equals that of the whole path formatted afresh', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), pointArbitrary), { minLength: 30 });
  fc.assert(
    fc.property(steps, (actions) => {
      let trace = EMPTY_TRACE;
      for (const [applyAction, point] of actions) {
        trace = applyAction(trace, point);
        const { points, closed } = trace.outline;
        expect(getTracePathData(trace.outline)).toBe(formatPathData(points, closed));
      }
    }),
  );
});
