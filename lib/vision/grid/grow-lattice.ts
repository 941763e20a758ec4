import { yieldToEventLoop } from '@/lib/async';
import {
  createBounds,
  expandBounds,
  getBounds,
  getBoundsCorners,
  getBoundsSize,
} from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { mapImageToPlane, mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Bounds, Point } from '@/types/geometry';

import { fitLattice, getSquareSidePx } from './fit-lattice';
import { locateCrossing } from './locate-crossing';
import type { Crossing, Lattice } from './mat-grid';

/** Sites along the image's longer side. More would cost time and add no accuracy. */
const MAX_SITES_PER_SIDE = 26;

/** A lattice with fewer crossings is mostly covered, and a round of it is quick. */
const SMALL_CROSSING_COUNT = 100;

/** Fewer do not determine a homography. */
const MIN_CROSSING_COUNT = 4;
const MAX_ROUND_COUNT = 18;

/** How far a round extrapolates, as a fraction of the lattice's extent. */
const MIN_MARGIN_RATIO = 0.5;
const MAX_MARGIN_RATIO = 4;

/** A round that adds less than this fraction of crossings has met the mat's edge or a piece. */
const STALLED_GROWTH_RATIO = 0.1;

/** In squares. A site is searched again once a refit has moved its prediction this far. */
const MIN_RETRY_SHIFT = 0.08;

function getSiteKey(x: number, y: number): number {
  return x * 8192 + y;
}

/** Returns the sites in the image, or unlimited bounds if the plane's horizon is in view. */
function getVisibleBounds({ mapping, pixels }: Lattice): Bounds {
  const corners = getBoundsCorners(createBounds(0, 0, pixels)).map((corner) =>
    mapImageToPlane(mapping, corner),
  );
  const isConvex = corners.every(
    (corner) => getSignedArea(corners.filter((other) => other !== corner)) > 0,
  );
  return expandBounds(getBounds(corners), isConvex ? 0 : Infinity);
}

function listSites(bounds: Bounds, limits: Bounds, stride: number): Point[] {
  // Keeps a lattice that a bad fit has collapsed from listing sites without end.
  const maxCoordinate = 2 * MAX_SITES_PER_SIDE * stride;
  const minX = Math.ceil(Math.max(bounds.minX, limits.minX, -maxCoordinate) / stride) * stride;
  const minY = Math.ceil(Math.max(bounds.minY, limits.minY, -maxCoordinate) / stride) * stride;
  const maxX = Math.min(bounds.maxX, limits.maxX, maxCoordinate);
  const maxY = Math.min(bounds.maxY, limits.maxY, maxCoordinate);
  const sites: Point[] = [];
  for (let y = minY; y <= maxY; y += stride) {
    for (let x = minX; x <= maxX; x += stride) sites.push({ x, y });
  }
  return sites;
}

/**
 * Returns the new crossings in `bounds` that have a neighbour; a lone one may be wood grain.
 * `searchedPoints` records where each site was last searched for, so that no search is repeated.
 */
function findNewCrossings(
  lattice: Lattice,
  bounds: Bounds,
  stride: number,
  searchedPoints: Map<number, Point>,
): Crossing[] {
  const siteKeys = new Set(lattice.crossings.map(({ site }) => getSiteKey(site.x, site.y)));
  const minShiftPx = MIN_RETRY_SHIFT * getSquareSidePx(lattice);
  const crossings: Crossing[] = [];
  for (const site of listSites(bounds, getVisibleBounds(lattice), stride)) {
    const key = getSiteKey(site.x, site.y);
    if (siteKeys.has(key)) continue;
    const predicted = mapPlaneToImage(lattice.mapping, site);
    const searched = searchedPoints.get(key);
    if (searched && getDistance(searched, predicted) < minShiftPx) continue;
    searchedPoints.set(key, predicted);
    const crossing = locateCrossing(lattice, site);
    if (!crossing) continue;
    crossings.push(crossing);
    siteKeys.add(key);
  }
  return crossings.filter(({ site: { x, y } }) =>
    [-stride, stride].some(
      (step) => siteKeys.has(getSiteKey(x + step, y)) || siteKeys.has(getSiteKey(x, y + step)),
    ),
  );
}

/**
 * Grows a lattice outwards from its origin: each round locates the crossings that the mapping
 * predicts around those it has, and refits. Where growth stalls it reaches further, to cross a
 * piece that divides the mat. Returns null if there is no grid at the origin.
 */
export async function growLattice(seed: Lattice, signal?: AbortSignal): Promise<Lattice | null> {
  const longSidePx = Math.max(seed.pixels.width, seed.pixels.height);
  const maxStride = Math.max(
    1,
    Math.round(longSidePx / MAX_SITES_PER_SIDE / getSquareSidePx(seed)),
  );
  const searchedPoints = new Map<number, Point>();
  let lattice = seed;
  let marginRatio = MIN_MARGIN_RATIO;
  for (let round = 0; round < MAX_ROUND_COUNT && marginRatio <= MAX_MARGIN_RATIO; round++) {
    const bounds = getBounds([{ x: 0, y: 0 }, ...lattice.crossings.map(({ site }) => site)]);
    const { width, height } = getBoundsSize(bounds);
    const margin = Math.floor(marginRatio * Math.max(width, height)) + 1;
    // Narrow strips of mat around a large piece can lie between the sites of the usual stride.
    const isMostlyCovered =
      marginRatio > MIN_MARGIN_RATIO && lattice.crossings.length < SMALL_CROSSING_COUNT;
    const stride = margin > maxStride ? Math.ceil(maxStride / (isMostlyCovered ? 2 : 1)) : 1;
    const added = findNewCrossings(lattice, expandBounds(bounds, margin), stride, searchedPoints);
    const crossings = [...lattice.crossings, ...added];
    if (crossings.length < MIN_CROSSING_COUNT) return null;
    const previousCount = lattice.crossings.length;
    if (added.length > 0) lattice = fitLattice({ ...lattice, crossings });
    const isStalled = lattice.crossings.length <= (1 + STALLED_GROWTH_RATIO) * previousCount;
    marginRatio = isStalled ? 2 * marginRatio : MIN_MARGIN_RATIO;
    if (crossings.length > SMALL_CROSSING_COUNT) await yieldToEventLoop(signal);
  }
  return lattice;
}
