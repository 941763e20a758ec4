import { median, range } from 'd3-array';

import { getLinePoint } from '@/lib/geometry/line';

import { type BackgroundLine, isOnBackgroundLine } from './background-lines';
import type { EdgePoint } from './edge-point';
import { type PlaneImage, sampleNearestProfile, sampleProfile } from './plane-image';
import { getProfileLine, type Station } from './stations';

/** The two sides' levels are read this many profile steps from the edge, where its blur has ended. */
const LEVEL_RADIUS = 3;
const STEP_PER_BLUR = 0.75;

/** How far the edge may be from the path of `findEdgePath`. */
const SEARCH_RANGE_MM = 0.45;
const MIN_SEARCH_RADIUS = 2;

/** The blur of a sharp photo, where the estimate starts, and the least that sampling allows. */
const INITIAL_BLUR_PX = 2;
const MIN_BLUR_PX = 0.6;
const BLUR_STATION_COUNT = 60;

/** A step under this share of the contrast is texture, or a gap too narrow to resolve. */
const MIN_STEP_HEIGHT = 0.5;

/** A level that is this far from its side's belongs to a line that touches the edge. */
const MAX_LEVEL_ERROR = 0.35;

/** Two samples, centred on this depth, that are further inside than a grid line is wide. */
const MATERIAL_PROBE_DEPTH_MM = 2.6;
const MATERIAL_PROBE_STEP_MM = 1.2;

/** What one pass along the edge knows about the image. */
export interface EdgeContext {
  view: PlaneImage;
  stations: readonly Station[];
  /** The standard deviation of the image's blur at the edge. */
  blurMm: number;
  backgroundLines: readonly BackgroundLine[];
}

interface Transition {
  depthMm: number;
  outerLevel: number;
  innerLevel: number;
  /** The standard deviation of the Gaussian that would blur a step to this slope. */
  blurMm: number;
}

/** Finds where the profile around `depthMm` rises through the mean of the levels on its two sides. */
function measureTransition(
  view: PlaneImage,
  station: Station,
  depthMm: number,
  blurMm: number,
): Transition | null {
  const stepMm = STEP_PER_BLUR * blurMm;
  const radius = LEVEL_RADIUS + Math.max(MIN_SEARCH_RADIUS, Math.round(SEARCH_RANGE_MM / stepMm));
  const profile = sampleProfile(
    view,
    getProfileLine(station, depthMm, stepMm, 2 * radius + 1),
    station.colors,
  );

  let peak = radius;
  let maxSlope = profile[peak + 1] - profile[peak - 1];
  for (let index = 2 * radius - LEVEL_RADIUS; index >= LEVEL_RADIUS; index--) {
    const slope = profile[index + 1] - profile[index - 1];
    if (slope <= maxSlope) continue;
    peak = index;
    maxSlope = slope;
  }
  const outerLevel = profile[peak - LEVEL_RADIUS];
  const innerLevel = profile[peak + LEVEL_RADIUS];
  if (innerLevel <= outerLevel) return null;

  const halfLevel = (outerLevel + innerLevel) / 2;
  let index = peak;
  while (profile[index] >= halfLevel) index--;
  while (profile[index + 1] < halfLevel) index++;
  const rise = profile[index + 1] - profile[index];
  return {
    depthMm: depthMm + (index + (halfLevel - profile[index]) / rise - radius) * stepMm,
    outerLevel,
    innerLevel,
    blurMm: ((innerLevel - outerLevel) * stepMm) / (rise * Math.sqrt(2 * Math.PI)),
  };
}

/** Returns the typical blur of the edge that lies at `depthsMm`, as a standard deviation. */
export function estimateBlur(
  view: PlaneImage,
  stations: readonly Station[],
  depthsMm: readonly number[],
): number {
  const indices = range(0, stations.length, Math.ceil(stations.length / BLUR_STATION_COUNT));
  const improveEstimate = (blurMm: number): number => {
    const medianBlurMm = median(
      indices,
      (index) => measureTransition(view, stations[index], depthsMm[index], blurMm)?.blurMm,
    );
    return Math.max(MIN_BLUR_PX * view.mmPerPixel, medianBlurMm ?? blurMm);
  };
  return improveEstimate(improveEstimate(INITIAL_BLUR_PX * view.mmPerPixel));
}

/** Tells whether the material continues behind the edge, as it does not behind a line or a thread. */
function hasMaterialBehind(view: PlaneImage, station: Station, depthMm: number): boolean {
  const line = getProfileLine(
    station,
    depthMm + MATERIAL_PROBE_DEPTH_MM,
    MATERIAL_PROBE_STEP_MM,
    2,
  );
  const coverages = sampleNearestProfile(view, line, station.colors);
  return coverages[0] > 0.5 || coverages[1] > 0.5;
}

function hasExpectedLevels({ outerLevel, innerLevel }: Transition): boolean {
  return Math.abs(outerLevel) <= MAX_LEVEL_ERROR && Math.abs(innerLevel - 1) <= MAX_LEVEL_ERROR;
}

/** Returns the sub-pixel edge point of each station, near its entry in `depthsMm`. */
export function locateEdge(
  { view, stations, blurMm, backgroundLines }: EdgeContext,
  depthsMm: readonly number[],
): EdgePoint[] {
  return stations.map((station, index) => {
    const transition = measureTransition(view, station, depthsMm[index], blurMm);
    const point = getLinePoint(station, 0, transition?.depthMm ?? depthsMm[index]);
    const hasStep =
      transition !== null &&
      transition.innerLevel - transition.outerLevel >= MIN_STEP_HEIGHT &&
      hasMaterialBehind(view, station, transition.depthMm);
    const isReliable =
      hasStep &&
      hasExpectedLevels(transition) &&
      (station.colors.ignoresLines || !isOnBackgroundLine(backgroundLines, point, blurMm));
    return { x: point.x, y: point.y, hasStep, isReliable };
  });
}
