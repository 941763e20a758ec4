import { maxIndex } from 'd3-array';

import { type PlaneImage, sampleNearestProfile } from './plane-image';
import { type EdgeSearch, getProfileLine, type Station } from './stations';

/** Wider than a grid line or a printed line, so that neither looks like a side of the edge. */
const REGION_WIDTH_MM = 2.5;

/** A perfect edge scores 2 at each station, so the path skips a slit rather than follow it. */
const LATERAL_COST_PER_MM = 0.8;

/** A colour beyond the piece's own is a line, which says nothing about the side that it is on. */
const MAX_PIECE_COVERAGE = 1.25;

/** Keeps the path on the stations where the image shows no edge. */
const OFFSET_COST_PER_MM = 0.02;

/**
 * Adds to `totals` the score of each position of `profile`, except `regionSize` at each end, as the
 * edge: the step between its neighbours plus the difference between the regions on its two sides.
 */
function addEdgeScores(
  totals: number[],
  profile: readonly number[],
  regionSize: number,
  offsetCosts: readonly number[],
): void {
  const count = profile.length;
  const sums = new Array<number>(count + 1);
  sums[0] = 0;
  for (let index = 0, sum = 0; index < count; index++) {
    const coverage = profile[index];
    if (coverage > 1) sum += coverage > MAX_PIECE_COVERAGE ? 0.5 : 1;
    else if (coverage > 0) sum += coverage;
    sums[index + 1] = sum;
  }
  for (let state = 0, index = regionSize; index < count - regionSize; state++, index++) {
    const centerSum = sums[index] + sums[index + 1];
    const step = sums[index + 2] + sums[index - 1] - centerSum;
    const regionDifference = sums[index + 1 + regionSize] + sums[state] - centerSum;
    totals[state] += step + regionDifference / regionSize - offsetCosts[state];
  }
}

/**
 * Replaces each of `totals` with the best one reachable at `moveCost` a step, and records its index
 * in `origins` from `offset` on: a two-pass distance transform.
 */
function propagateTotals(
  totals: number[],
  moveCost: number,
  origins: Uint16Array,
  offset: number,
): void {
  const stateCount = totals.length;
  for (let state = 1; state < stateCount; state++) {
    const total = totals[state - 1] - moveCost;
    const isBetter = total > totals[state];
    if (isBetter) totals[state] = total;
    origins[offset + state] = isBetter ? origins[offset + state - 1] : state;
  }
  for (let state = stateCount - 2; state >= 0; state--) {
    const total = totals[state + 1] - moveCost;
    if (total <= totals[state]) continue;
    totals[state] = total;
    origins[offset + state] = origins[offset + state + 1];
  }
}

/** Returns the depth of the edge at each station: the best continuous path, by Viterbi's algorithm. */
export function findEdgePath(
  view: PlaneImage,
  stations: readonly Station[],
  { rangeMm, minStepMm }: EdgeSearch,
): number[] {
  const stepMm = Math.max(minStepMm, view.mmPerPixel);
  const radius = Math.ceil(rangeMm / stepMm);
  const regionSize = Math.max(2, Math.round(REGION_WIDTH_MM / stepMm));
  const stateCount = 2 * radius + 1;
  const totals = new Array<number>(stateCount).fill(0);
  const offsetCosts = totals.map(
    (_, state) => Math.abs(state - radius) * stepMm * OFFSET_COST_PER_MM,
  );
  const origins = new Uint16Array(stations.length * stateCount);

  stations.forEach((station, index) => {
    const profile = sampleNearestProfile(
      view,
      getProfileLine(station, 0, stepMm, stateCount + 2 * regionSize),
      station.colors,
    );

    propagateTotals(totals, LATERAL_COST_PER_MM * stepMm, origins, index * stateCount);
    addEdgeScores(totals, profile, regionSize, offsetCosts);
  });

  const depthsMm: number[] = [];
  let state = maxIndex(totals);
  for (let index = stations.length - 1; index >= 0; index--) {
    depthsMm.push((state - radius) * stepMm);
    state = origins[index * stateCount + state];
  }
  return depthsMm.reverse();
}
