import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { resampleRing } from '@/lib/geometry/ring';
import { removeLoops } from '@/lib/vision/vectorize/remove-loops';
import { blurRing, type SmoothContour, smoothContour } from '@/lib/vision/vectorize/smooth-contour';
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
import { createStations, type EdgeSearch } from './stations';

/** The error of a coarse outline: a few pixels of its mask, and at least a few millimetres. */
const COARSE_ERROR_PER_IMAGE_SIDE = 0.005;
const MIN_COARSE_ERROR_MM = 6;
const COARSE_SPACING_MM = 2;

/** Removes the staircase of the mask, which would scatter the normals. */
const COARSE_BLUR_RADIUS = 2;

const FINE_SEARCH: EdgeSearch = { spacingMm: 1.3, rangeMm: 2.5 };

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
): TracedEdge {
  const lineColor = getLineColor(view, knownLines ?? []);
  const stations = createStations(view, guide, search, lineColor);
  const depthsMm = findEdgePath(view, stations, search.rangeMm);
  const context: EdgeContext = {
    view,
    stations,
    blurMm: estimateBlur(view, stations, depthsMm),
    backgroundLines: knownLines ?? findBackgroundLines(view, stations, depthsMm),
  };
  const points = fillGaps(locateEdge(context, depthsMm), search.spacingMm);
  const measuredRing = removeSpurs(resampleEdge(removeLoops(points)));
  const hasCollapsed = getSignedArea(measuredRing) < MIN_AREA_SHARE * getSignedArea(guide);
  const ring = resampleEdge(hasCollapsed ? guide : measuredRing);
  const uncutRing = resampleEdge(removeExcursions(context, ring));
  return { ...context, ...smoothContour(sharpenCorners(context, uncutRing)) };
}

function hasConverged({ ring, cornerIndices }: TracedEdge, guide: readonly Point[]): boolean {
  return cornerIndices.every((index) =>
    guide.some((point) => getDistance(point, ring[index]) <= MAX_CORNER_MOVE_MM),
  );
}

/** Measures the uncut edge near `coarseOutline`, coarse to fine. The result is clockwise. */
export function traceEdge(view: PlaneImage, coarseOutline: readonly Point[]): TracedEdge {
  const coarseRing = resampleRing(coarseOutline, COARSE_SPACING_MM);
  if (getSignedArea(coarseRing) < 0) coarseRing.reverse();
  const imageSideMm = Math.max(view.image.width, view.image.height) * view.mmPerPixel;
  let edge = measureEdge(view, blurRing(coarseRing, COARSE_BLUR_RADIUS), {
    spacingMm: COARSE_SPACING_MM,
    rangeMm: Math.max(MIN_COARSE_ERROR_MM, COARSE_ERROR_PER_IMAGE_SIDE * imageSideMm),
  });
  const lines = [...edge.backgroundLines, ...findLinesBeyondCorners(view, edge.stations, edge)];
  for (let pass = 0; pass < MAX_FINE_PASS_COUNT; pass++) {
    const guide = edge.ring;
    edge = measureEdge(view, guide, FINE_SEARCH, lines);
    if (hasConverged(edge, guide)) break;
  }
  return edge;
}
