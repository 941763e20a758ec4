import { least, median } from 'd3-array';

import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import { resampleRing } from '@/lib/geometry/ring';
import { memoizeByIdentity } from '@/lib/memoize';
import { flattenOutline, measureOutline, projectOntoOutline } from '@/lib/piece/measure';
import type { PathPoint } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

const OUTLINE_SAMPLE_COUNT = 64;

/** How much the width may vary between a seam line and an outline that were both traced. */
const MAX_WIDTH_VARIATION_MM = 2;

/** In allowance widths: how far the squared-off tip that `offsetPolygon` draws is from its corner. */
const MAX_MITER_DISTANCE = 3.2;

interface SeamAllowance {
  seamLineId: string;
  widthMm: number;
}

/** Returns the distance from `outline` in to `seamLine` if it is constant, mitres aside, or null. */
function measureUniformWidth(
  outline: readonly PathPoint[],
  seamLine: readonly PathPoint[],
): number | null {
  if (Math.min(outline.length, seamLine.length) < MIN_OUTLINE_POINT_COUNT) return null;
  const polygon = flattenOutline(outline);
  if (!isPointInPolygon(seamLine[0], polygon)) return null;

  const samples = resampleRing(polygon, measureOutline(outline).perimeterMm / OUTLINE_SAMPLE_COUNT);
  const projections = samples.map((sample) => projectOntoOutline(sample, seamLine));
  const distances = projections.map(({ distance }) => distance);
  const maxWidthMm = Math.min(...distances) + MAX_WIDTH_VARIATION_MM;
  const isUniform = projections.every(({ distance, fraction }) => {
    const isAtVertex = fraction === 0 || fraction === 1;
    return distance <= maxWidthMm * (isAtVertex ? MAX_MITER_DISTANCE : 1);
  });
  if (!isUniform) return null;
  return median(distances.filter((distance) => distance <= maxWidthMm)) ?? null;
}

const getUniformWidth = memoizeByIdentity((outline: readonly PathPoint[]) =>
  memoizeByIdentity((seamLine: readonly PathPoint[]) => measureUniformWidth(outline, seamLine)),
);

/**
 * Returns the outermost closed seam line that follows the whole outline at one distance inside it.
 * An allowance that varies, as with a deeper hem, gives null, because redrawing would flatten it.
 */
export function findSeamAllowance({ outline, lines }: PieceShape): SeamAllowance | null {
  const allowances = lines.flatMap(({ id, kind, points, closed }) => {
    const widthMm = kind === 'seam' && closed ? getUniformWidth(outline)(points) : null;
    return widthMm === null ? [] : [{ seamLineId: id, widthMm }];
  });
  return least(allowances, ({ widthMm }) => widthMm) ?? null;
}
