import { blurRing } from '@/lib/geometry/moving-average';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { resampleRing } from '@/lib/geometry/ring';
import { removeLoops } from '@/lib/vision/vectorize/remove-loops';
import {
  blurContour,
  type Contour,
  type SmoothContour,
  smoothContour,
} from '@/lib/vision/vectorize/smooth-contour';
import type { Point } from '@/types/geometry';

import {
  type BackgroundLine,
  findBackgroundLines,
  findLinesBeyondCorners,
  getLineColor,
} from './background-lines';
import { resampleEdge } from './edge-point';
import { fillGaps } from './fill-gaps';
import { findEdgePath } from './find-edge-path';
import { type EdgeContext, estimateBlur, locateEdge } from './locate-edge';
import type { PlaneImage } from './plane-image';
import { removeExcursions } from './remove-excursions';
import { removeSpurs } from './remove-spurs';
import { sharpenCorners } from './sharpen-corners';
import { createStations, type EdgeSearch, findNearestStation } from './stations';

/** The error of a coarse outline: a few pixels of its mask, and at least a few millimetres. */
const COARSE_ERROR_PER_IMAGE_SIDE = 0.005;
const MIN_COARSE_ERROR_MM = 6;
const COARSE_SPACING_MM = 2.5;
const COARSE_STEP_MM = 0.6;

/** Removes the staircase of the mask, which would scatter the normals. */
const COARSE_BLUR_RADIUS = 1;

/** Removes the noise of one pass from the normals of the next. */
const GUIDE_BLUR_RADIUS_MM = 3;

const FINE_SEARCH: EdgeSearch = { spacingMm: 1.3, rangeMm: 2.5, minStepMm: 0.6 };

/** A corner that moved further than this has new sides, which are measured in another pass. */
const MAX_CORNER_MOVE_MM = 3;
const MAX_FINE_PASS_COUNT = 3;

/** A pass that leaves less of its guide's area than this has found no edge, and is discarded. */
const MIN_AREA_SHARE = 0.6;

export type TracedEdge = SmoothContour & EdgeContext;

function measureEdge(
  view: PlaneImage,
  guide: readonly Point[],
  search: EdgeSearch,
  knownLines?: readonly BackgroundLine[],
): Contour & EdgeContext {
  const lineColor = getLineColor(view, knownLines ?? []);
  const stations = createStations(view, guide, search, lineColor);
  const depthsMm = findEdgePath(view, stations, search);
  const context: EdgeContext = {
    view,
    stations,
    blurMm: estimateBlur(view, stations, depthsMm),
    backgroundLines: knownLines ?? findBackgroundLines(view, stations, depthsMm),
  };
  const points = fillGaps(locateEdge(context, depthsMm), search.spacingMm);
  const measuredRing = removeLoops(points);
  const hasCollapsed = getSignedArea(measuredRing) < MIN_AREA_SHARE * getSignedArea(guide);
  const ring = removeSpurs(resampleEdge(hasCollapsed ? guide : measuredRing));
  const uncutRing = removeExcursions(context, ring);
  return { ...context, ...sharpenCorners(context, uncutRing) };
}

function hasConverged({ ring, cornerIndices, stations }: Contour & EdgeContext): boolean {
  return cornerIndices.every(
    (index) =>
      getDistance(findNearestStation(stations, ring[index]).origin, ring[index]) <=
      MAX_CORNER_MOVE_MM,
  );
}

/** Measures the uncut edge near `coarseOutline`, coarse to fine. The result is clockwise. */
export function traceEdge(view: PlaneImage, coarseOutline: readonly Point[]): TracedEdge {
  const coarseRing = resampleRing(coarseOutline, COARSE_SPACING_MM);
  if (getSignedArea(coarseRing) < 0) coarseRing.reverse();
  const imageSideMm = Math.max(view.image.width, view.image.height) * view.mmPerPixel;
  let edge = measureEdge(view, blurRing(coarseRing, COARSE_BLUR_RADIUS), {
    spacingMm: COARSE_SPACING_MM,
    minStepMm: COARSE_STEP_MM,
    rangeMm: Math.max(MIN_COARSE_ERROR_MM, COARSE_ERROR_PER_IMAGE_SIDE * imageSideMm),
  });
  const lines = [...edge.backgroundLines, ...findLinesBeyondCorners(view, edge.stations, edge)];
  for (let pass = 0; pass < MAX_FINE_PASS_COUNT; pass++) {
    const guide = blurContour(edge, GUIDE_BLUR_RADIUS_MM);
    edge = measureEdge(view, guide, FINE_SEARCH, lines);
    if (hasConverged(edge)) break;
  }
  return { ...edge, ...smoothContour(edge) };
}
