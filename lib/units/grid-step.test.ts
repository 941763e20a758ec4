import fc from 'fast-check';

import { getGridSteps, getScaleBar } from './grid-step';
import { parseLength } from './parse-length';

function assertAtEveryZoom(check) {
  const zooms = fc.noBias(fc.integer({ min: -190, max: 150 })).map((step) => 10 ** (step / 100));
  fc.assert(fc.property(zooms, fc.constantFrom('mm', 'cm', 'in'), check), { numRuns: 500 });
}

test('a metric grid has centimetre squares at one point per millimetre', () => {
  expect(getGridSteps(1, 'cm')).toEqual({ minorMm: 10, majorMm: 50 });
});

test('an inch grid has inch squares at half a point per millimetre', () => {
  expect(getGridSteps(0.5, 'in').minorMm).toBe(25.4);
});

test('grid lines are 10 to 50 points apart', () => {
  assertAtEveryZoom((pointsPerMm, units) => {
    const spacing = getGridSteps(pointsPerMm, units).minorMm * pointsPerMm;
    expect(spacing).toBeGreaterThanOrEqual(10);
    expect(spacing).toBeLessThan(51);
  });
});

test('every major line is on a minor line', () => {
  assertAtEveryZoom((pointsPerMm, units) => {
    const { minorMm, majorMm } = getGridSteps(pointsPerMm, units);
    expect(majorMm / minorMm).toBeCloseTo(Math.round(majorMm / minorMm), 9);
  });
});

test('the scale bar is 40 to 100 points long', () => {
  assertAtEveryZoom((pointsPerMm, units) => {
    const length = getScaleBar(pointsPerMm, units).lengthMm * pointsPerMm;
    expect(length).toBeGreaterThanOrEqual(40);
    expect(length).toBeLessThanOrEqual(100);
  });
});

test('the label of the scale bar states its length', () => {
  assertAtEveryZoom((pointsPerMm, units) => {
    const { lengthMm, label } = getScaleBar(pointsPerMm, units);
    expect(parseLength(label, 'mm')).toBeCloseTo(lengthMm, 9);
  });
});

test.each([
  ['mm', '10 mm'],
  ['cm', '1 cm'],
  ['in', '½ in'],
])('the scale bar is labelled in %s', (units, expected) => {
  expect(getScaleBar(4, units).label).toBe(expected);
});

test('a zoom of zero gives the longest bar', () => {
  expect(getScaleBar(0, 'cm').label).toBe('500 cm');
});
