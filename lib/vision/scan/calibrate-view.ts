import { getBoundsCorners } from '@/lib/geometry/bounds';
import { fitHomography } from '@/lib/geometry/homography';
import { getCentroid, getSignedArea } from '@/lib/geometry/polygon';
import { UserFacingError } from '@/lib/user-facing-error';
import { findMatGrid } from '@/lib/vision/grid/find-mat-grid';
import {
  createGridMapping,
  getPlaneToUpright,
  selectGridPitch,
} from '@/lib/vision/grid/grid-scale';
import type { MatGrid } from '@/lib/vision/grid/mat-grid';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import type { SourceImage } from '@/lib/vision/image/source-image';
import {
  createPlaneMapping,
  mapImageToPlane,
  type PlaneMapping,
  transformPlane,
} from '@/lib/vision/mapping/plane-mapping';
import type { Quadrilateral, Size } from '@/types/geometry';
import type { Scan } from '@/types/vision';

/** An image whose mapping is in millimetres, with the source of that scale. */
export type CalibratedView = PlaneView & Pick<Scan, 'scaleSource' | 'grid'>;

export function calibrateFromGrid(
  image: SourceImage,
  grid: MatGrid,
  pitch: { pitchMm: number; needsConfirmation: boolean },
  arMapping?: PlaneMapping,
): CalibratedView {
  const mapping = createGridMapping(grid, pitch.pitchMm, arMapping);
  const [first, second, third, fourth] = grid.square.map((corner) =>
    mapImageToPlane(mapping, corner),
  );
  return {
    image,
    mapping,
    crossings: grid.crossings,
    scaleSource: 'mat_grid',
    grid: { ...pitch, square: [first, second, third, fourth] },
  };
}

/** Takes the scale from the mat if there is one, and otherwise from `arMapping`. */
export async function calibrateFromAr(
  image: SourceImage,
  arMapping: PlaneMapping,
  signal?: AbortSignal,
): Promise<CalibratedView> {
  const grid = await findMatGrid(image, { arMapping, signal });
  if (!grid) return { image, mapping: arMapping, scaleSource: 'ar', grid: null };
  return calibrateFromGrid(image, grid, selectGridPitch(grid, arMapping), arMapping);
}

/** `sizeMm.width` is the side from the first corner to the second. */
export function calibrateFromRectangle(
  image: SourceImage,
  corners: Quadrilateral,
  sizeMm: Size,
): CalibratedView {
  const turns = corners.map((corner, index) =>
    getSignedArea([corner, corners[(index + 1) % 4], corners[(index + 2) % 4]]),
  );
  const isConvex = turns.every((turn) => turn * turns[0] > 0);
  if (!isConvex) throw new UserFacingError('Move the four points onto the corners of the sheet.');
  // Anticlockwise corners would otherwise mirror every piece.
  const maxY = Math.sign(turns[0]) * sizeMm.height;
  const mapping = createPlaneMapping(
    fitHomography(corners, getBoundsCorners({ minX: 0, minY: 0, maxX: sizeMm.width, maxY })),
  );
  return {
    image,
    mapping: transformPlane(mapping, getPlaneToUpright(mapping, getCentroid(corners))),
    scaleSource: 'reference_rectangle',
    grid: null,
  };
}
