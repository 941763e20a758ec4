import { max, sort } from 'd3-array';

import { getBoundsCorners } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import type { Point, Quadrilateral } from '@/types/geometry';

import { sampleEvenly } from './fit-lattice';
import { locateCrossing } from './locate-crossing';
import type { Lattice } from './mat-grid';

const TESTED_SQUARE_COUNT = 24;

/** Of the clearest square's contrast. Tissue paper and glare leave less than half. */
const MIN_CONTRAST_RATIO = 0.6;

export function getSquareCorners({ x, y }: Point): Quadrilateral {
  return getBoundsCorners({ minX: x, minY: y, maxX: x + 1, maxY: y + 1 });
}

/** Returns the top-left sites of some uncovered squares, the nearest to the image's centre first. */
export function findClearSquares(lattice: Lattice): Point[] {
  const { center } = lattice.mapping.distortion;
  const byDistance = sort(lattice.crossings, ({ imagePoint }) => getDistance(center, imagePoint));
  const squares = sampleEvenly(byDistance, TESTED_SQUARE_COUNT).map(({ site }) => {
    const corners = getSquareCorners(site).map((corner) => locateCrossing(lattice, corner));
    return { site, contrast: Math.min(...corners.map((corner) => corner?.contrast ?? 0)) };
  });
  const minContrast = MIN_CONTRAST_RATIO * (max(squares, ({ contrast }) => contrast) ?? 0);
  return squares.filter(({ contrast }) => contrast > minContrast).map(({ site }) => site);
}
