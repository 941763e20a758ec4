import { mean, range } from 'd3-array';

import { applyAffine, createScaling } from '@/lib/geometry/affine';
import { sampleColor } from '@/lib/vision/image/rgba-image';
import { mapPlaneToImage, transformPlane } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import { getSquareSidePx } from './fit-lattice';
import type { Lattice } from './mat-grid';

/** The ways that mats divide a major square, the finest first. */
const DIVISION_COUNTS = [10, 8, 6, 5, 4, 3, 2];

/**
 * Positions along a square. A minor line shows in both bands, even if dashed; a tick mark misses
 * the first, and a dot or cross in the middle misses the second.
 */
const BANDS = [range(0.35, 0.65, 0.01), [...range(0.22, 0.38, 0.01), ...range(0.62, 0.78, 0.01)]];

/** Of the major lines' contrast. A dashed hairline beside a bold line has about 0.2. */
const MIN_MINOR_CONTRAST_RATIO = 0.08;

/** In grey levels: the sensor noise that is left in a band's mean. */
const MIN_MINOR_CONTRAST = 1.5;

/** Finer lines are a ruler's graduations: too small to locate, or for the user to recognize. */
const MIN_SQUARE_SIDE_PX = 7;
const MAX_SQUARES_PER_IMAGE_SIDE = 400;

const color = new Float32Array(3);

/** Returns the grey level at `planePoint`, negated if the lines are dark. */
function sampleLineLevel({ pixels, mapping, polarity }: Lattice, planePoint: Point): number {
  const { x, y } = mapPlaneToImage(mapping, planePoint);
  sampleColor(pixels, x, y, color, 0);
  return (polarity * (color[0] + color[1])) / 2;
}

/** Returns how many minor squares a square of the lattice holds along `axis`. */
function countDivisions(lattice: Lattice, squares: readonly Point[], axis: keyof Point): number {
  // Averaging over many squares reveals lines that are too faint to locate in any one.
  const getMeanLevel = (phase: number, band: number[]): number =>
    mean(band, (along, index) => {
      const { x, y } = squares[index % squares.length];
      const point = axis === 'x' ? { x: x + phase, y: y + along } : { x: x + along, y: y + phase };
      return sampleLineLevel(lattice, point);
    }) ?? 0;
  const hasMinorLines = (count: number, band: number[]): boolean => {
    const getContrast = (line: number): number => {
      const [before, level, after] = [-0.5, 0, 0.5].map((offset) =>
        getMeanLevel((line + offset) / count, band),
      );
      return level - Math.max(before, after);
    };
    const minContrast = Math.max(MIN_MINOR_CONTRAST, MIN_MINOR_CONTRAST_RATIO * getContrast(0));
    return range(1, count).every((line) => getContrast(line) >= minContrast);
  };
  const longSidePx = Math.max(lattice.pixels.width, lattice.pixels.height);
  const minSidePx = Math.max(MIN_SQUARE_SIDE_PX, longSidePx / MAX_SQUARES_PER_IMAGE_SIDE);
  const maxCount = getSquareSidePx(lattice) / minSidePx;
  const divisionCount = DIVISION_COUNTS.find(
    (count) => count <= maxCount && BANDS.every((band) => hasMinorLines(count, band)),
  );
  return divisionCount ?? 1;
}

/**
 * A seed can lock onto a mat's bold lines alone. Returns the lattice in units of the minor squares
 * inside `clearSquares`, or null if they hold none.
 */
export function subdivideLattice(lattice: Lattice, clearSquares: readonly Point[]): Lattice | null {
  const columnCount = countDivisions(lattice, clearSquares, 'x');
  const rowCount = countDivisions(lattice, clearSquares, 'y');
  if (columnCount === 1 && rowCount === 1) return null;
  const majorToMinor = createScaling(columnCount, rowCount);
  return {
    ...lattice,
    mapping: transformPlane(lattice.mapping, majorToMinor),
    crossings: lattice.crossings.map((crossing) => ({
      ...crossing,
      site: applyAffine(majorToMinor, crossing.site),
    })),
  };
}
