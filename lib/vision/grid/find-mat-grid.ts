import { greatest } from 'd3-array';

import { yieldToEventLoop } from '@/lib/async';
import { doBoundsOverlap, expandBounds, getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { toHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import type { SourceImage } from '@/lib/vision/image/source-image';
import {
  mapImageToPlane,
  mapPlaneToImage,
  type PlaneMapping,
} from '@/lib/vision/mapping/plane-mapping';
import { createInitialMapping } from '@/lib/vision/mapping/refine-mapping';
import type { Point } from '@/types/geometry';

import { findClearSquares, getSquareCorners } from './clear-squares';
import { estimateSeeds } from './estimate-seeds';
import { findGridCandidates, type GridCandidate } from './find-candidates';
import { calibrateLattice, getSquareSidePx } from './fit-lattice';
import { canHaveStandardPitch, hasStandardPitch } from './grid-scale';
import { growLattice } from './grow-lattice';
import { isMat } from './is-mat';
import { locateCrossing } from './locate-crossing';
import type { Lattice, MatGrid } from './mat-grid';
import { subdivideLattice } from './subdivide-lattice';

interface SearchLimits {
  scanlineCount: number;
  maxAttemptCount: number;
  maxFitCount: number;
}

/** Finds a mat that fills the view, which is the usual case. */
const QUICK_SEARCH: SearchLimits = { scanlineCount: 5, maxAttemptCount: 2, maxFitCount: 1 };

/** Finds a narrow strip of mat beside a piece. It bounds the time for a view without a mat. */
const FULL_SEARCH: SearchLimits = { scanlineCount: 32, maxAttemptCount: 14, maxFitCount: 4 };

const ATTEMPTS_PER_YIELD = 7;

/** In gaps between lines. A candidate this near to one that failed would fail too. */
const MIN_SEED_DISTANCE = 2;

/** A mat whose bounds cover this much of the image is the largest grid in view. */
const DOMINANT_AREA_RATIO = 0.3;

/** A lattice with this many crossings would come out the same from any other seed in it. */
const CONCLUSIVE_CROSSING_COUNT = 40;

/** How far a mat's border and rulers extend beyond its located crossings. */
const BORDER_WIDTH_SQUARES = 6;

interface GridOptions {
  /** The image's mapping as AR reports it. */
  arMapping?: PlaneMapping;
  signal?: AbortSignal;
}

interface FittedLattice extends Lattice {
  /** The top-left site of an uncovered square. */
  clearSite: Point;
}

/** Returns a lattice without crossings that has a whole square beside its origin. */
function seedLattice(image: SourceImage, candidate: GridCandidate): Lattice | undefined {
  const seeds = estimateSeeds(image, candidate).map((squaresToImage) => ({
    pixels: image.readPixels(),
    polarity: candidate.polarity,
    mapping: createInitialMapping(toHomography(squaresToImage), image),
    crossings: [],
  }));
  return seeds.find((seed) =>
    getSquareCorners({ x: -1, y: -1 }).some((site) =>
      getSquareCorners(site).every((corner) => locateCrossing(seed, corner)),
    ),
  );
}

async function fitFinestLattice(
  seed: Lattice,
  { arMapping, signal }: GridOptions,
): Promise<FittedLattice | null> {
  const lattice = await growLattice(seed, signal);
  const clearSquares = lattice ? findClearSquares(lattice) : [];
  if (!lattice || clearSquares.length === 0) return null;
  const subdivided = subdivideLattice(lattice, clearSquares);
  const finest = subdivided ? await growLattice(subdivided, signal) : lattice;
  if (!finest) return null;
  const { x, y } = mapImageToPlane(
    finest.mapping,
    mapPlaneToImage(lattice.mapping, clearSquares[0]),
  );
  return {
    ...finest,
    mapping: calibrateLattice(finest, arMapping),
    clearSite: { x: Math.round(x), y: Math.round(y) },
  };
}

function toMatGrid({ mapping, crossings, clearSite }: FittedLattice): MatGrid {
  const corners = getSquareCorners(clearSite).map((corner) => mapPlaneToImage(mapping, corner));
  return {
    mapping,
    square: [corners[0], corners[1], corners[2], corners[3]],
    crossings: crossings.map(({ imagePoint }) => imagePoint),
  };
}

function getBoundsArea({ crossings }: MatGrid): number {
  const { width, height } = getBoundsSize(getBounds(crossings));
  return width * height;
}

/** Keeps the candidates that are outside `lattice` or much finer, as a mat on floor tiles is. */
function excludeExplainedCandidates(
  candidates: GridCandidate[],
  lattice: Lattice,
): GridCandidate[] {
  const bounds = expandBounds(
    getBounds(lattice.crossings.map(({ site }) => site)),
    BORDER_WIDTH_SQUARES,
  );
  const minGapPx = getSquareSidePx(lattice) / 2;
  return candidates.filter(
    ({ center, gapPx }) =>
      gapPx < minGapPx ||
      !doBoundsOverlap(bounds, getBounds([mapImageToPlane(lattice.mapping, center)])),
  );
}

function excludeCandidatesNear(candidates: GridCandidate[], tried: GridCandidate): GridCandidate[] {
  return candidates.filter(
    ({ center, gapPx }) =>
      getDistance(center, tried.center) > MIN_SEED_DISTANCE * Math.min(gapPx, tried.gapPx),
  );
}

function isDominant(grid: MatGrid, image: SourceImage): boolean {
  return getBoundsArea(grid) >= DOMINANT_AREA_RATIO * image.width * image.height;
}

async function searchGrids(
  image: SourceImage,
  { arMapping, signal }: GridOptions,
  { scanlineCount, maxAttemptCount, maxFitCount }: SearchLimits,
): Promise<MatGrid | null> {
  let candidates = findGridCandidates(image.readPixels(), scanlineCount).filter(
    (candidate) => !arMapping || canHaveStandardPitch(candidate, arMapping),
  );
  const grids: MatGrid[] = [];
  let fitCount = 0;
  for (let attempt = 0; attempt < maxAttemptCount && fitCount < maxFitCount; attempt++) {
    if (attempt % ATTEMPTS_PER_YIELD === 0) await yieldToEventLoop(signal);
    if (candidates.length === 0) break;
    const seed = seedLattice(image, candidates[0]);
    candidates = excludeCandidatesNear(candidates, candidates[0]);
    if (!seed) continue;

    fitCount++;
    const lattice = await fitFinestLattice(seed, { arMapping, signal });
    if (!lattice) continue;
    if (lattice.crossings.length >= CONCLUSIVE_CROSSING_COUNT) {
      candidates = excludeExplainedCandidates(candidates, lattice);
    }
    if (!isMat(lattice)) continue;
    const grid = toMatGrid(lattice);
    if (arMapping && !hasStandardPitch(grid, arMapping)) continue;
    if (isDominant(grid, image)) return grid;
    grids.push(grid);
  }
  return greatest(grids, getBoundsArea) ?? null;
}

/**
 * Finds a cutting mat and fits perspective and lens distortion to its grid. Of several grids, such
 * as a mat and a quilting ruler, it returns the largest. With `arMapping`, the squares must also be
 * near a standard size.
 */
export async function findMatGrid(
  image: SourceImage,
  options: GridOptions = {},
): Promise<MatGrid | null> {
  const grid = await searchGrids(image, options, QUICK_SEARCH);
  return grid && isDominant(grid, image)
    ? grid
    : ((await searchGrids(image, options, FULL_SEARCH)) ?? grid);
}
