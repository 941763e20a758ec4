import { subdividePolyline } from '@/lib/geometry/arc-length';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import { mapContourToPlane, type Partition } from './partition-image';
import type { Region } from './region-graph';
import { traceContour } from './trace-contour';

/** The most of an edge that a weight, a pen or a ruler covers. */
const MAX_OCCLUSION_LENGTH_MM = 120;

/** Returns the outline of `region` in plane millimetres, straight wherever another object covers it. */
export function tracePieceOutline(
  partition: Partition,
  region: Region,
  background: ReadonlySet<Region>,
): Point[] {
  const contour = traceContour(partition.graph, region);
  const startIndex = contour.findIndex(({ outside }) => background.has(outside));
  if (startIndex < 0) return mapContourToPlane(partition, contour);

  const outline: Point[] = [];
  let run: Point[] = [contour[startIndex]];
  for (let step = 1; step <= contour.length; step++) {
    const point = contour[(startIndex + step) % contour.length];
    run.push(point);
    if (!background.has(point.outside)) continue;
    const isOcclusion =
      getSignedArea(run) < 0 &&
      getDistance(run[0], point) * partition.mmPerPx < MAX_OCCLUSION_LENGTH_MM;
    outline.push(...(isOcclusion ? subdividePolyline([run[0], point], false, 1) : run).slice(1));
    run = [point];
  }
  return mapContourToPlane(partition, outline);
}
