import { getLinePoint } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { findRingRuns, getRingItem } from '@/lib/geometry/ring';
import { getLineColor } from '@/lib/vision/edges/background-lines';
import { sampleCoverage } from '@/lib/vision/edges/coverage';
import { getRingTurnDeg } from '@/lib/vision/edges/edge-point';
import type { PlaneImage } from '@/lib/vision/edges/plane-image';
import { createStations, type Station } from '@/lib/vision/edges/stations';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { DetectedNotch } from '@/types/vision';

import { measureNotch } from './measure-notch';

const STATION_SEARCH = { spacingMm: 1, rangeMm: 2 };

/** Below fraying and blur, and above the end of the shallowest notch. */
const MIN_PROBE_DEPTH_MM = 1.5;
const MAX_PROBE_DEPTH_MM = 3;
const MAX_CANDIDATE_COVERAGE = 0.65;

/** Candidates are compared with the same depth this many stations away, to ignore a printed line. */
const REFERENCE_OFFSETS = [-9, -5, 5, 9];

/** A grid line that is seen through a notch splits it into parts at most this many stations apart. */
const MAX_SPLIT_STEP = 2;

const MAX_WIDTH_MM = 12;
const MIN_SEPARATION_MM = 2.5;

/** A gap at a corner this sharp is an error of the outline, such as the unreached end of a dart. */
const MIN_SHARP_TURN_DEG = 45;

/** No pattern piece has more. Such a count comes from a print or a ruling that runs into the edge. */
const MAX_NOTCH_COUNT = 20;

/** Marks the stations below which the piece is missing. */
function findCandidates(view: PlaneImage, stations: readonly Station[]): boolean[] {
  const probes = stations.map((station) => {
    const start = getLinePoint(station, -0.25, MIN_PROBE_DEPTH_MM);
    const end = getLinePoint(station, 0.25, MAX_PROBE_DEPTH_MM);
    return sampleCoverage(view, { start, end, count: 2 }, station.colors);
  });
  return probes.map((coverages, index) =>
    coverages.some((coverage, depthIndex) => {
      if (coverage > MAX_CANDIDATE_COVERAGE) return false;
      const reference = Math.max(
        ...REFERENCE_OFFSETS.map((offset) => getRingItem(probes, index + offset)[depthIndex]),
      );
      return reference - coverage >= 1 - MAX_CANDIDATE_COVERAGE;
    }),
  );
}

/** Finds the V and slit notches: short cuts where the background shows inside the uncut edge. */
export function findNotches({
  view,
  ring,
  cornerIndices,
  backgroundLines,
}: TracedEdge): DetectedNotch[] {
  const stations = createStations(view, ring, STATION_SEARCH, getLineColor(view, backgroundLines));
  const sharpCorners = cornerIndices
    .filter((index) => Math.abs(getRingTurnDeg(ring, index, MAX_WIDTH_MM)) >= MIN_SHARP_TURN_DEG)
    .map((index) => ring[index]);
  const notches: DetectedNotch[] = [];
  for (const { startIndex, endIndex } of findRingRuns(
    findCandidates(view, stations),
    Boolean,
    MAX_SPLIT_STEP,
  )) {
    const widthMm = (endIndex - startIndex + 2) * STATION_SEARCH.spacingMm;
    if (widthMm > MAX_WIDTH_MM) continue;
    const station = getRingItem(stations, Math.round((startIndex + endIndex) / 2));
    const notch = measureNotch(view, station, widthMm / 2);
    if (
      notch &&
      sharpCorners.every((corner) => getDistance(corner, notch) >= MIN_SEPARATION_MM) &&
      notches.every((other) => getDistance(other, notch) >= MIN_SEPARATION_MM)
    ) {
      notches.push(notch);
    }
  }
  return notches.length <= MAX_NOTCH_COUNT ? notches : [];
}
