import type { Units } from '@/types/project';

import { fromMillimeters, toMillimeters } from './convert';

/** Closer grid lines merge into a tint. */
const MIN_GRID_SPACING_POINTS = 10;

/** Consecutive bar lengths differ by at most 2.5 times, so the bar stays within 100 points. */
const MIN_SCALE_BAR_POINTS = 40;

interface GridSteps {
  minorMm: number;
  /** A whole multiple of `minorMm`. */
  majorMm: number;
}

interface ScaleBar {
  lengthMm: number;
  label: string;
}

function createGridSteps(minorAndMajorSteps: [number, number][], units: Units): GridSteps[] {
  return minorAndMajorSteps.map(([minor, major]) => ({
    minorMm: toMillimeters(minor, units),
    majorMm: toMillimeters(major, units),
  }));
}

// prettier-ignore
const METRIC_GRID_STEPS = createGridSteps(
  [[1, 10], [5, 50], [10, 50], [20, 100], [50, 500], [100, 500], [200, 1000], [1000, 5000]],
  'mm',
);

// prettier-ignore
const INCH_GRID_STEPS = createGridSteps(
  [[1 / 16, 1], [1 / 8, 1], [1 / 4, 1], [1 / 2, 2], [1, 6], [3, 12], [6, 36], [12, 36], [36, 180]],
  'in',
);

const METRIC_BAR_LENGTHS_MM = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const INCH_BAR_LENGTHS = [1 / 16, 1 / 8, 1 / 4, 1 / 2, 1, 2, 3, 6, 12, 24, 36, 72, 180];
const INCH_FRACTION_LABELS = new Map([
  [1 / 16, '1/16'],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 2, '½'],
]);

function listScaleBars(units: Units): ScaleBar[] {
  if (units === 'in') {
    return INCH_BAR_LENGTHS.map((length) => ({
      lengthMm: toMillimeters(length, units),
      label: `${INCH_FRACTION_LABELS.get(length) ?? length} ${units}`,
    }));
  }
  return METRIC_BAR_LENGTHS_MM.map((lengthMm) => ({
    lengthMm,
    label: `${fromMillimeters(lengthMm, units)} ${units}`,
  }));
}

/** Returns the finest grid that is legible at the zoom `pointsPerMm`. */
export function getGridSteps(pointsPerMm: number, units: Units): GridSteps {
  const candidates = units === 'in' ? INCH_GRID_STEPS : METRIC_GRID_STEPS;
  return (
    candidates.find(({ minorMm }) => minorMm * pointsPerMm >= MIN_GRID_SPACING_POINTS) ??
    candidates[candidates.length - 1]
  );
}

export function getScaleBar(pointsPerMm: number, units: Units): ScaleBar {
  const candidates = listScaleBars(units);
  return (
    candidates.find(({ lengthMm }) => lengthMm * pointsPerMm >= MIN_SCALE_BAR_POINTS) ??
    candidates[candidates.length - 1]
  );
}
