import { mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import type { Crossing, Lattice } from './mat-grid';
import { type LineMeasurement, measureLine } from './measure-line';

/** A square of 6 × 6 px. The lines of a smaller one merge. */
const MIN_SQUARE_AREA_PX = 36;

/** In squares: opposite arms that differ by more are not one straight line. */
const MAX_ARM_DIFFERENCE = 0.08;

/** Measures a line on both sides of `origin`. */
function measureArms(
  lattice: Lattice,
  origin: Point,
  along: Point,
  across: Point,
): LineMeasurement | null {
  const forward = measureLine(lattice, origin, along, across);
  const backward = forward && measureLine(lattice, origin, { x: -along.x, y: -along.y }, across);
  if (!backward || Math.abs(forward.offset - backward.offset) > MAX_ARM_DIFFERENCE) return null;
  return {
    offset: (forward.offset + backward.offset) / 2,
    width: (forward.width + backward.width) / 2,
    contrast: Math.min(forward.contrast, backward.contrast),
    shadeStep: (forward.shadeStep + backward.shadeStep) / 2,
  };
}

/** Locates the crossing that the lattice predicts at `site`. Null unless its four arms are clear. */
export function locateCrossing(lattice: Lattice, site: Point): Crossing | null {
  const { mapping, pixels } = lattice;
  const origin = mapPlaneToImage(mapping, site);
  if (origin.x < 0 || origin.y < 0 || origin.x > pixels.width || origin.y > pixels.height) {
    return null;
  }
  const right = mapPlaneToImage(mapping, { x: site.x + 1, y: site.y });
  const below = mapPlaneToImage(mapping, { x: site.x, y: site.y + 1 });
  const xAxis = { x: right.x - origin.x, y: right.y - origin.y };
  const yAxis = { x: below.x - origin.x, y: below.y - origin.y };
  // The area is negative for a site behind the camera.
  if (!(xAxis.x * yAxis.y - xAxis.y * yAxis.x >= MIN_SQUARE_AREA_PX)) return null;

  const column = measureArms(lattice, origin, yAxis, xAxis);
  const row = column && measureArms(lattice, origin, xAxis, yAxis);
  if (!row) return null;
  return {
    site,
    imagePoint: {
      x: origin.x + xAxis.x * column.offset + yAxis.x * row.offset,
      y: origin.y + xAxis.y * column.offset + yAxis.y * row.offset,
    },
    contrast: Math.min(column.contrast, row.contrast),
    lineWidth: (column.width + row.width) / 2,
    shadeStep: (column.shadeStep + row.shadeStep) / 2,
  };
}
