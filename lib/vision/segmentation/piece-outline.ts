import { subdividePolyline } from '@/lib/geometry/arc-length';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import { mapContourToPlane, type Partition } from './partition-image';
import type { Region } from './region-graph';
import { MIN_PIECE_AREA_MM2 } from './shape-tests';
import { splitTouchingPieces } from './split-contacts';
import { type ContourPoint, getTurnDeg, traceContour } from './trace-contour';

/** The most of an edge that a weight, a pen or a ruler covers. */
const MAX_OCCLUSION_LENGTH_MM = 120;

/** A neck narrower than either of these joins two pieces, since one piece would tear there. */
const MAX_CONTACT_WIDTH_MM = 4;
const MAX_CONTACT_WIDTH_PX = 1.5;

/** An edge passes under an object with less of a turn than this; a dart or a corner turns more. */
const MAX_TURN_DEG = 35;
const TANGENT_POINT_COUNT = 10;

function isStraight(previous: Point, point: Point, next: Point): boolean {
  return Math.abs(getTurnDeg(previous, point, next)) < MAX_TURN_DEG;
}

/** Returns the contour of `region`, straight wherever another object covers it. */
function bridgeOcclusions(
  partition: Partition,
  region: Region,
  background: ReadonlySet<Region>,
): Point[] {
  const contour = traceContour(partition.graph, region);
  const startIndex = contour.findIndex(({ outside }) => background.has(outside));
  if (startIndex < 0) return contour;

  const getPoint = (step: number): ContourPoint =>
    contour[Math.abs(startIndex + step + contour.length) % contour.length];
  const outline: Point[] = [];
  let run: Point[] = [contour[startIndex]];
  for (let step = 1; step <= contour.length; step++) {
    const point = getPoint(step);
    run.push(point);
    if (!background.has(point.outside)) continue;
    const isOcclusion =
      run.length > 2 &&
      getSignedArea(run) < 0 &&
      getDistance(run[0], point) * partition.mmPerPx < MAX_OCCLUSION_LENGTH_MM &&
      isStraight(getPoint(step - run.length - TANGENT_POINT_COUNT), run[0], point) &&
      isStraight(run[0], point, getPoint(step + TANGENT_POINT_COUNT));
    outline.push(...(isOcclusion ? subdividePolyline([run[0], point], false, 1) : run).slice(1));
    run = [point];
  }
  return outline;
}

/** Returns the outline in plane millimetres of each piece in `region`: one, unless pieces touch. */
export function tracePieceOutlines(
  partition: Partition,
  region: Region,
  background: ReadonlySet<Region>,
): Point[][] {
  const { mmPerPx } = partition;
  return splitTouchingPieces(
    bridgeOcclusions(partition, region, background),
    Math.max(MAX_CONTACT_WIDTH_MM / mmPerPx, MAX_CONTACT_WIDTH_PX),
    MIN_PIECE_AREA_MM2 / mmPerPx ** 2,
  ).map((contour) => mapContourToPlane(partition, contour));
}
