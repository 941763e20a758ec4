import { median, sum } from 'd3-array';

import { normalizeDegrees } from '@/lib/geometry/angle';
import { getLinePoint } from '@/lib/geometry/line';
import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import { findRingRuns, getRingItem } from '@/lib/geometry/ring';
import { clamp } from '@/lib/geometry/scalar';
import { sampleCoverage } from '@/lib/vision/edges/color-model';
import { createStations, type Station } from '@/lib/vision/edges/stations';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { DetectedNotch } from '@/types/vision';

/** Below fraying and blur, and above the end of the shallowest notch. */
const PROBE_DEPTH_MM = 1.5;
const COLOR_MARGIN_MM = 1.5;
const MAX_CANDIDATE_COVERAGE = 0.7;

/** A grid line that is seen through a notch splits it into parts at most this far apart. */
const MAX_SPLIT_MM = 3;

const MAX_WIDTH_MM = 12;
const MIN_DEPTH_MM = 2.4;
const MAX_DEPTH_MM = 13;
const MIN_CORNER_DISTANCE_MM = 3;
const MIN_SEPARATION_MM = 3;

const ROW_STEP_MM = 0.5;
const COLUMN_STEP_MM = 0.25;

/** A notch has plain material over this width on each side. */
const FLANK_WIDTH_MM = 2;
const MIN_FLANK_COVERAGE = 0.6;

/** A row of the notch is open where its coverage falls to this share of its flanks'. */
const MAX_OPEN_COVERAGE = 0.6;

/** A notch has ended after this many closed rows: more than a crossing grid line closes. */
const MAX_CLOSED_ROW_COUNT = 3;

interface Opening {
  /** Along the edge, from the station. */
  centerMm: number;
  widthMm: number;
}

/** Measures the cut within `halfWidthMm` of `station`, on the row at `depthMm`. */
function measureOpening(
  { view }: TracedEdge,
  station: Station,
  halfWidthMm: number,
  depthMm: number,
): Opening | null {
  const radius = Math.ceil((halfWidthMm + FLANK_WIDTH_MM) / COLUMN_STEP_MM);
  const start = getLinePoint(station, -radius * COLUMN_STEP_MM, depthMm);
  const end = getLinePoint(station, radius * COLUMN_STEP_MM, depthMm);
  const row = sampleCoverage(view, { start, end, count: 2 * radius + 1 }, station.colors);

  const flankSize = FLANK_WIDTH_MM / COLUMN_STEP_MM;
  const flankCoverage = Math.min(
    1,
    Math.max(...row.slice(0, flankSize)),
    Math.max(...row.slice(-flankSize)),
  );
  if (flankCoverage < MIN_FLANK_COVERAGE) return null;
  const weights = row.map((coverage) => clamp(MAX_OPEN_COVERAGE - coverage / flankCoverage, 0, 1));
  const totalWeight = sum(weights);
  if (totalWeight === 0) return null;
  return {
    centerMm:
      (COLUMN_STEP_MM * sum(weights, (weight, index) => weight * (index - radius))) / totalWeight,
    widthMm: COLUMN_STEP_MM * weights.filter((weight) => weight > 0).length,
  };
}

/** Follows a candidate into the piece. A notch ends at a plausible depth, unlike a printed line. */
function measureNotch(
  edge: TracedEdge,
  station: Station,
  halfWidthMm: number,
): DetectedNotch | null {
  const openings: Opening[] = [];
  let endDepthMm = PROBE_DEPTH_MM;
  for (
    let depthMm = PROBE_DEPTH_MM - ROW_STEP_MM;
    depthMm <= endDepthMm + (MAX_CLOSED_ROW_COUNT + 1) * ROW_STEP_MM;
    depthMm += ROW_STEP_MM
  ) {
    const opening = measureOpening(edge, station, halfWidthMm, depthMm);
    if (!opening) continue;
    if (depthMm > MAX_DEPTH_MM) return null;
    openings.push(opening);
    endDepthMm = depthMm;
  }
  if (endDepthMm < MIN_DEPTH_MM || openings.length < 3) return null;

  const centerMm = median(openings, (opening) => opening.centerMm) ?? 0;
  const mouth = getLinePoint(station, centerMm);
  const angleDeg = normalizeDegrees(getDirectionDeg(mouth, getLinePoint(station, centerMm, 1)));
  return { ...mouth, angleDeg };
}

/** Finds the V and slit notches: short cuts where the background shows inside the uncut edge. */
export function findNotches(edge: TracedEdge): DetectedNotch[] {
  const stations = createStations(edge.view, edge.ring, 1, COLOR_MARGIN_MM);
  const isCandidate = (station: Station): boolean => {
    const start = getLinePoint(station, -0.25, PROBE_DEPTH_MM);
    const end = getLinePoint(station, 0.25, 2 * PROBE_DEPTH_MM);
    const coverages = sampleCoverage(edge.view, { start, end, count: 2 }, station.colors);
    return Math.min(coverages[0], coverages[1]) <= MAX_CANDIDATE_COVERAGE;
  };

  const notches: DetectedNotch[] = [];
  for (const { startIndex, endIndex } of findRingRuns(stations, isCandidate, MAX_SPLIT_MM)) {
    const widthMm = endIndex - startIndex + 1;
    if (widthMm > MAX_WIDTH_MM) continue;
    const station = getRingItem(stations, Math.round((startIndex + endIndex) / 2));
    const notch = measureNotch(edge, station, widthMm / 2);
    if (
      notch &&
      edge.cornerIndices.every(
        (index) => getDistance(edge.ring[index], notch) >= MIN_CORNER_DISTANCE_MM,
      ) &&
      notches.every((other) => getDistance(other, notch) >= MIN_SEPARATION_MM)
    ) {
      notches.push(notch);
    }
  }
  return notches;
}
