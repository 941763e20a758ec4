import { median, range } from 'd3-array';

import { toRadians } from '@/lib/geometry/angle';
import { getLineThrough } from '@/lib/geometry/line';
import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import type { PlaneImage } from '@/lib/vision/edges/plane-image';
import { containsPoint, createScanlinePolygon } from '@/lib/vision/edges/scanline-polygon';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { Point } from '@/types/geometry';

import { findHoughLines } from './hough-lines';
import type { StrokeSample } from './scan-interior';
import { sampleInk, SECTION_STEP_MM, type Stroke, traceStroke } from './trace-stroke';

/** These bound the time on a piece that is covered in print. */
const MAX_SAMPLE_COUNT = 1000;
const MAX_LINE_COUNT = 14;

const MIN_LENGTH_MM = 25;

/** A dart or a fold bracket can look like an arrow with one head, so such an arrow must be long. */
const MIN_SINGLE_HEAD_LENGTH_MM = 80;

/** The two sides of a shaft are compared at these fractions of it, in units of its contrast. */
const SIDE_PROBE_POSITIONS = [0.3, 0.4, 0.5, 0.6, 0.7];
const SIDE_PROBE_DISTANCE_MM = 6;
const MAX_SIDE_DIFFERENCE = 0.5;

const MAX_HEAD_LENGTH_MM = 16;
const MAX_HEAD_HALF_WIDTH_MM = 9;

/** The traced end can be this far short of the tip, because a filled head is no thin stroke. */
const MAX_TIP_OVERHANG_MM = 6;
const HEAD_SECTION_SPACING_MM = 0.75;
const MIN_HEAD_INK = 0.45;

/** A head widens by this much, equally on both sides, over at least this many sections. */
const MIN_HEAD_WIDENING_MM = 1.1;
const MIN_HEAD_SECTION_COUNT = 4;
const MAX_WIDENING_PER_SECTION_MM = 1.1;
const MAX_ASYMMETRY_SHARE = 0.45;

/** An arrow in another direction, as for stretch, leaves the grain in doubt unless it is much shorter. */
const MAX_CONFLICTING_LENGTH_SHARE = 0.7;
const MAX_PARALLEL_ANGLE_DEG = 2;

/** Returns the half width of the ink in a section, or null if it is missing or lopsided. */
function getSymmetricHalfWidth(ink: readonly number[]): number | null {
  const center = ink.length >> 1;
  const isInk = ink.map((level) => level >= MIN_HEAD_INK);
  const left = center - isInk.indexOf(true);
  const right = isInk.lastIndexOf(true) - center;
  const halfWidth = (left + right) / 2;
  const isSymmetric = Math.abs(left - right) <= 2 + MAX_ASYMMETRY_SHARE * halfWidth;
  return isSymmetric && halfWidth < center ? halfWidth * SECTION_STEP_MM : null;
}

/** Looks for ink that widens steadily from `tip` towards `tail`: an open or a filled arrowhead. */
function hasArrowhead(view: PlaneImage, tip: Point, tail: Point, contrast: number): boolean {
  const shaft = getLineThrough(tip, tail);
  let halfWidthsMm: number[] = [];
  for (const position of range(-MAX_TIP_OVERHANG_MM, MAX_HEAD_LENGTH_MM, HEAD_SECTION_SPACING_MM)) {
    const halfWidthMm = getSymmetricHalfWidth(
      sampleInk(view, shaft, position, MAX_HEAD_HALF_WIDTH_MM, contrast),
    );
    const wideningMm = (halfWidthMm ?? Infinity) - (halfWidthsMm.at(-1) ?? 0);
    if (wideningMm < 0 || wideningMm > MAX_WIDENING_PER_SECTION_MM) halfWidthsMm = [];
    if (halfWidthMm === null) continue;
    halfWidthsMm.push(halfWidthMm);
    if (
      new Set(halfWidthsMm).size >= MIN_HEAD_SECTION_COUNT &&
      halfWidthMm - halfWidthsMm[0] >= MIN_HEAD_WIDENING_MM
    ) {
      return true;
    }
  }
  return false;
}

function getStrokeLength({ start, end }: Stroke): number {
  return getDistance(start, end);
}

/** A drawn line has the same material on both sides. The dark rim of a ruler or a pen does not. */
function isObjectEdge(view: PlaneImage, stroke: Stroke): boolean {
  const shaft = getLineThrough(stroke.start, stroke.end);
  const sideDifference = median(SIDE_PROBE_POSITIONS, (fraction) => {
    const ink = sampleInk(
      view,
      shaft,
      fraction * getStrokeLength(stroke),
      SIDE_PROBE_DISTANCE_MM,
      stroke.contrast,
    );
    const sideCount = ink.length >> 1;
    return Math.abs((median(ink.slice(0, sideCount)) ?? 0) - (median(ink.slice(-sideCount)) ?? 0));
  });
  return (sideDifference ?? 0) > MAX_SIDE_DIFFERENCE;
}

function isArrow(view: PlaneImage, stroke: Stroke): boolean {
  const { start, end, contrast } = stroke;
  const lengthMm = getDistance(start, end);
  if (lengthMm < MIN_LENGTH_MM || isObjectEdge(view, stroke)) return false;
  const hasStartHead = hasArrowhead(view, start, end, contrast);
  return lengthMm >= MIN_SINGLE_HEAD_LENGTH_MM
    ? hasStartHead || hasArrowhead(view, end, start, contrast)
    : hasStartHead && hasArrowhead(view, end, start, contrast);
}

function isConflicting(arrow: Stroke, longest: Stroke): boolean {
  const angleDeg =
    getDirectionDeg(arrow.start, arrow.end) - getDirectionDeg(longest.start, longest.end);
  return (
    getStrokeLength(arrow) > MAX_CONFLICTING_LENGTH_SHARE * getStrokeLength(longest) &&
    Math.abs(Math.sin(toRadians(angleDeg))) > Math.sin(toRadians(MAX_PARALLEL_ANGLE_DEG))
  );
}

/** Returns the longest arrow that is drawn on the piece, or null if there is none or it is in doubt. */
export function findGrainline(
  { view, ring }: TracedEdge,
  strokeSamples: readonly StrokeSample[],
): [Point, Point] | null {
  const polygon = createScanlinePolygon(ring);
  // Light ink is tried last: on tissue, the light lines are the mat's.
  for (const polarity of [-1, 1]) {
    const samples = strokeSamples
      .filter(({ contrast }) => polarity * contrast > 0)
      .sort((first, second) => polarity * (second.contrast - first.contrast))
      .slice(0, MAX_SAMPLE_COUNT);
    const arrows = findHoughLines(samples, MAX_LINE_COUNT)
      .flatMap((line) => traceStroke(view, samples, line) ?? [])
      .filter(({ start, end }) => containsPoint(polygon, start) && containsPoint(polygon, end))
      .filter((stroke) => isArrow(view, stroke))
      .sort((first, second) => getStrokeLength(second) - getStrokeLength(first));
    if (arrows.length === 0) continue;
    return arrows.some((arrow) => isConflicting(arrow, arrows[0]))
      ? null
      : [arrows[0].start, arrows[0].end];
  }
  return null;
}
