import { FIXED_COLORS } from '@/constants/theme';
import { formatPathData } from '@/lib/geometry/path-data';
import { getGrainlineArrowheads } from '@/lib/piece/symbols';
import { findTraceViolation, getActivePath } from '@/lib/trace/selectors';
import type { Trace } from '@/lib/trace/trace';
import { getTracePathData } from '@/lib/trace/trace-path-data';
import { formatGridData } from '@/lib/viewport/grid-data';
import type { Point } from '@/types/geometry';

import type { PlaneFigure } from './components/plane-overlay';

const { white, highlight, alert, backdrop } = FIXED_COLORS;

export const SURFACE_GRID_FIGURES: readonly PlaneFigure[] = [
  {
    geometry: formatGridData({ minX: -1000, minY: -1000, maxX: 1000, maxY: 1000 }, 50),
    color: 'rgba(255, 255, 255, 0.7)',
    width: 1.2,
  },
];

/** A dark edge keeps a light figure visible on white paper. */
function addDarkEdge(figure: PlaneFigure): PlaneFigure[] {
  return [{ ...figure, color: backdrop, width: figure.width + 2 }, figure];
}

export function getContourFigures(outlines: readonly Point[][]): PlaneFigure[] {
  return addDarkEdge({
    geometry: outlines.map((outline) => formatPathData(outline, true)).join(''),
    color: white,
    width: 3,
  });
}

export function getTraceFigures(trace: Trace): PlaneFigure[] {
  const { outline, seam, finishedSeams, grainline, marks, strokeStartIndex } = trace;
  const arrowheadData = getGrainlineArrowheads(grainline.points).map((points) =>
    formatPathData(points, false),
  );
  // The samples of a stroke in progress are too close together to show as dots.
  const vertices = getActivePath(trace)?.points.slice(0, strokeStartIndex ?? undefined) ?? [];
  const crossing = findTraceViolation(trace)?.point;
  return [
    {
      geometry: [...finishedSeams, seam].map(getTracePathData).join(''),
      color: highlight,
      width: 2,
    },
    { geometry: getTracePathData(grainline) + arrowheadData.join(''), color: white, width: 2 },
    { geometry: getTracePathData(outline), color: white, width: 3 },
    { geometry: vertices, color: white, width: 10 },
    { geometry: marks.map(({ x, y }) => ({ x, y })), color: highlight, width: 12 },
    { geometry: crossing ? [crossing] : [], color: alert, width: 18 },
  ].flatMap(addDarkEdge);
}
