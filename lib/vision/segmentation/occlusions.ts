import { subdividePolyline } from '@/lib/geometry/arc-length';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import type { ClassifiedRegions } from './classify-regions';
import { getMeanWidthPx } from './merge-regions';
import type { Partition } from './partition-image';
import { getColorDistance } from './region-color';
import { getNeighbors, type Region } from './region-graph';
import { type ContourPoint, traceContour } from './trace-contour';

/** The most of an edge that a weight, a pen or a ruler covers. */
const MAX_OCCLUSION_LENGTH_MM = 120;

/** An edge passes under an object with less of a turn than this; a dart or a corner turns more. */
const MAX_TURN_DEG = 35;
const TANGENT_POINT_COUNT = 10;

/** A pen or a ruler that lies right across a piece divides it into two regions of one colour. */
const MAX_DIVIDER_WIDTH_MM = 40;
const MAX_DIVIDED_COLOR_DISTANCE = 0.3;

/** Chord length for each contour point, which is 0.71 on a straight diagonal and less around a slot. */
const MIN_STRAIGHT_RUN_RATIO = 0.6;

type Run = ContourPoint[];

/** Splits a closed contour wherever the result of `classify` for the region outside it changes. */
function splitIntoRuns(
  contour: readonly ContourPoint[],
  classify: (outside: Region) => unknown = (outside) => outside,
): Run[] {
  const firstClass = classify(contour[0].outside);
  const startIndex = Math.max(
    0,
    contour.findIndex(({ outside }) => classify(outside) !== firstClass),
  );
  const runs: Run[] = [];
  let runClass: unknown;
  for (const point of contour.slice(startIndex).concat(contour.slice(0, startIndex))) {
    const pointClass = classify(point.outside);
    if (pointClass !== runClass) runs.push([]);
    runClass = pointClass;
    runs[runs.length - 1].push(point);
  }
  return runs;
}

function getChordLength(run: Run): number {
  return getDistance(run[0], run[run.length - 1]);
}

function isStraightRun(run: Run): boolean {
  return (
    run.length >= TANGENT_POINT_COUNT && getChordLength(run) >= MIN_STRAIGHT_RUN_RATIO * run.length
  );
}

/** If `run` is against a pen or a ruler, returns the rest of `region` on the other side of it. */
function findContinuation(
  { graph, mmPerPx }: Partition,
  region: Region,
  run: Run,
  background: ReadonlySet<Region>,
): { part: Region; runs: Run[] } | null {
  const divider = run[0].outside;
  const isDivider =
    !background.has(divider) && getMeanWidthPx(divider) * mmPerPx < MAX_DIVIDER_WIDTH_MM;
  if (!isDivider || !isStraightRun(run)) return null;
  for (const part of getNeighbors(divider)) {
    if (
      part === region ||
      background.has(part) ||
      getColorDistance(part, region) > MAX_DIVIDED_COLOR_DISTANCE
    )
      continue;
    const runs = splitIntoRuns(traceContour(graph, part));
    const index = runs.findIndex((other) => other[0].outside === divider && isStraightRun(other));
    if (index >= 0) return { part, runs: [...runs.slice(index + 1), ...runs.slice(0, index)] };
  }
  return null;
}

/** Replaces each run that an object takes out of an otherwise continuous edge by its chord. */
function bridgeOcclusions(
  contour: readonly ContourPoint[],
  { partition, background, shadows }: ClassifiedRegions,
): Point[] {
  // An object's shadow is background, but hides the edge just as the object does.
  const isSurface = (outside: Region): boolean => background.has(outside) && !shadows.has(outside);
  const runs = splitIntoRuns(contour, isSurface);
  const points = runs.flat();
  const getPoint = (index: number): Point =>
    points[Math.abs(index + points.length) % points.length];
  let endIndex = -1;
  return runs.flatMap((run) => {
    const previous = getPoint(endIndex - TANGENT_POINT_COUNT);
    endIndex += run.length;
    const [start, end] = [run[0], points[endIndex]];
    const isOcclusion =
      run.filter(({ outside }) => !background.has(outside)).length > run.length / 2 &&
      getSignedArea(run) < 0 &&
      getChordLength(run) * partition.mmPerPx < MAX_OCCLUSION_LENGTH_MM &&
      Math.abs(getTurnDeg(previous, start, end)) < MAX_TURN_DEG &&
      Math.abs(getTurnDeg(start, end, getPoint(endIndex + TANGENT_POINT_COUNT))) < MAX_TURN_DEG;
    return isOcclusion ? [start, end] : run;
  });
}

/**
 * Returns the contour that `region` would have without the objects that lie across its edge, and the
 * regions that it encloses.
 */
export function traceUnoccludedContour(
  regions: ClassifiedRegions,
  region: Region,
): { contour: Point[]; parts: Region[] } {
  const { partition, background } = regions;
  const parts = [region];
  const runs = splitIntoRuns(traceContour(partition.graph, region)).flatMap((run) => {
    const continuation = findContinuation(partition, region, run, background);
    if (!continuation || parts.includes(continuation.part)) return [run];
    parts.push(continuation.part);
    return continuation.runs;
  });
  return {
    contour: subdividePolyline(bridgeOcclusions(runs.flat(), regions), true, 1),
    parts,
  };
}
