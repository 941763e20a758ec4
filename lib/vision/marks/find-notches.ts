import { getLineThrough } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { findRingRuns, getRingItem } from '@/lib/geometry/ring';
import { getRingTurnDeg } from '@/lib/vision/edges/edge-point';
import { type PlaneImage, sampleNearestProfile } from '@/lib/vision/edges/plane-image';
import {
  createTangent,
  getProfileLine,
  resampleStations,
  type Station,
} from '@/lib/vision/edges/stations';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { DetectedNotch } from '@/types/vision';

import { measureNotch } from './measure-notch';

/** Two samples, centred on this depth: below fraying and blur, and within the shallowest notch. */
const PROBE_DEPTH_MM = 2.25;
const PROBE_STEP_MM = 1.5;
const MAX_CANDIDATE_COVERAGE = 0.65;

/** Candidates are compared with the same depth this many stations away, to ignore a printed line. */
const REFERENCE_OFFSETS = [-9, -5, 5, 9];

/** A grid line that is seen through a notch splits it into parts at most this many stations apart. */
const MAX_SPLIT_STEP = 2;

/** A notch is square to the chord between points this far beside it, which the cut has not disturbed. */
const FLANK_LENGTH_MM = 3;

const MAX_WIDTH_MM = 12;
const MIN_SEPARATION_MM = 2.5;

/** A gap at a corner this sharp is an error of the outline, such as the unreached end of a dart. */
const MIN_SHARP_TURN_DEG = 45;

/** No pattern piece has more. Such a count comes from a print or a ruling that runs into the edge. */
const MAX_NOTCH_COUNT = 20;

/** Marks the stations below which the piece is missing. */
function findCandidates(view: PlaneImage, stations: readonly Station[]): boolean[] {
  const probes = stations.map((station) =>
    sampleNearestProfile(
      view,
      getProfileLine(station, PROBE_DEPTH_MM, PROBE_STEP_MM, 2),
      station.colors,
    ),
  );
  const isOpen = (index: number, depthIndex: number): boolean => {
    const coverage = probes[index][depthIndex];
    return (
      coverage <= MAX_CANDIDATE_COVERAGE &&
      REFERENCE_OFFSETS.some(
        (offset) =>
          getRingItem(probes, index + offset)[depthIndex] - coverage >= 1 - MAX_CANDIDATE_COVERAGE,
      )
    );
  };
  return probes.map((_, index) => isOpen(index, 0) || isOpen(index, 1));
}

/** Finds the V and slit notches: short cuts where the background shows inside the uncut edge. */
export function findNotches({
  view,
  ring,
  cornerIndices,
  stations: edgeStations,
}: TracedEdge): DetectedNotch[] {
  const stations = resampleStations(view, edgeStations, ring);
  const sharpCorners = cornerIndices
    .filter((index) => Math.abs(getRingTurnDeg(ring, index, MAX_WIDTH_MM)) >= MIN_SHARP_TURN_DEG)
    .map((index) => ring[index]);
  const notches: DetectedNotch[] = [];
  for (const { startIndex, endIndex } of findRingRuns(
    findCandidates(view, stations),
    Boolean,
    MAX_SPLIT_STEP,
  )) {
    const widthMm = endIndex - startIndex + 2;
    if (widthMm > MAX_WIDTH_MM) continue;
    const station = getRingItem(stations, Math.round((startIndex + endIndex) / 2));
    const { direction } = getLineThrough(
      getRingItem(ring, startIndex - FLANK_LENGTH_MM),
      getRingItem(ring, endIndex + FLANK_LENGTH_MM),
    );
    const notch = measureNotch(
      view,
      { ...station, ...createTangent(view, station.origin, direction) },
      widthMm / 2,
    );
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
