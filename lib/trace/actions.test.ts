import { parsePath } from '@/testing/outlines';
import { tapPoints } from '@/testing/traces';

import { closeShape, endLine, selectTool, undoPoint } from './actions';
import { EMPTY_TRACE } from './trace';

const RECTANGLE = '0,0 200,0 200,300 0,300';
const openTrace = tapPoints('outline', RECTANGLE);
const closedTrace = closeShape(openTrace);

describe('addTappedPoint', () => {
  test('taps add corner and curve points in order', () => {
    expect(tapPoints('outline', '0,0 50,10~ 100,0').outline).toEqual({
      points: parsePath('0,0 50,10~ 100,0'),
      closed: false,
    });
  });

  test.each(['outline', 'seam', 'notch', 'drill', 'grainline'])(
    'a %s tap under 2 mm from the previous one returns the same trace',
    (tool) => {
      const trace = tapPoints(tool, '0,0');
      expect(tapPoints(tool, '1.9,0', trace)).toBe(trace);
    },
  );

  test('a tap 2 mm from the previous one is added', () => {
    expect(tapPoints('outline', '0,0 2,0').outline.points).toHaveLength(2);
  });

  test('a tap near the first point closes the outline without adding a point', () => {
    expect(tapPoints('outline', '3,3', openTrace).outline).toEqual({
      points: parsePath(RECTANGLE),
      closed: true,
    });
  });

  test('a closed outline ignores taps', () => {
    expect(tapPoints('outline', '50,50', closedTrace)).toBe(closedTrace);
  });

  test('a third grainline tap starts a new grainline', () => {
    expect(tapPoints('grainline', '0,0 0,90 50,0 50,90').grainline.points).toEqual(
      parsePath('50,0 50,90'),
    );
  });

  test('a mark over 20 mm outside the closed outline is refused', () => {
    expect(() => tapPoints('drill', '221,50', closedTrace)).toThrow('within 20 mm');
  });

  test('a mark is accepted anywhere while the outline is open', () => {
    expect(tapPoints('drill', '-80,50', openTrace).marks).toHaveLength(1);
  });

  test('the outline continues after another tool was used', () => {
    const trace = tapPoints('notch', '100,0', tapPoints('outline', '0,0 200,0'));
    expect(tapPoints('outline', '200,300 0,300', trace).outline).toEqual(openTrace.outline);
  });
});

describe('closeShape and endLine', () => {
  test('two points cannot be closed', () => {
    const trace = tapPoints('outline', '0,0 100,0');
    expect(closeShape(trace)).toBe(trace);
  });

  test('closing a seam line finishes it', () => {
    expect(closeShape(tapPoints('seam', RECTANGLE))).toMatchObject({
      seam: { points: [] },
      finishedSeams: [{ points: parsePath(RECTANGLE), closed: true }],
    });
  });

  test('after a seam line is ended, the next tap starts another', () => {
    expect(tapPoints('seam', '0,50', endLine(tapPoints('seam', '0,0 90,0')))).toMatchObject({
      seam: { points: parsePath('0,50') },
      finishedSeams: [{ closed: false }],
    });
  });

  test('a seam line of one point cannot be ended', () => {
    const trace = tapPoints('seam', '0,0');
    expect(endLine(trace)).toBe(trace);
  });
});

describe('undoPoint', () => {
  test('the last point is removed', () => {
    expect(undoPoint(tapPoints('outline', '-50,150', openTrace))).toEqual(openTrace);
  });

  test('a closed outline is reopened with all of its points', () => {
    expect(undoPoint(closedTrace)).toEqual(openTrace);
  });

  test('a finished seam line becomes active again', () => {
    expect(undoPoint(endLine(tapPoints('seam', '0,0 90,0')))).toEqual(tapPoints('seam', '0,0'));
  });

  test('only the last mark of the selected tool is removed', () => {
    const trace = selectTool(tapPoints('drill', '50,50', tapPoints('notch', '10,0 20,0')), 'notch');
    expect(undoPoint(trace).marks).toMatchObject([{ x: 10 }, { kind: 'drill' }]);
  });

  test('an empty trace is returned as it is', () => {
    expect(undoPoint(EMPTY_TRACE)).toBe(EMPTY_TRACE);
  });
});
