import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { UserFacingError } from '@/lib/user-facing-error';
import { findMatGrid } from '@/lib/vision/grid/find-mat-grid';
import type { MatGrid } from '@/lib/vision/grid/mat-grid';
import { decodeImage, type SourceImage } from '@/lib/vision/image/source-image';
import { createPlaneMapping, mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import { CAPTURE_PIXEL_COUNT, segmentImage } from '@/lib/vision/segmentation/segment-image';
import { findSheetCorners } from '@/lib/vision/sheet/find-sheet-corners';
import type { Quadrilateral } from '@/types/geometry';
import type { PhotoAnalysis, PhotoCalibration, Scan, ScanOptions } from '@/types/vision';

import { type CalibratedView, calibrateFromGrid, calibrateFromRectangle } from './calibrate-view';
import { createScan, startStage } from './create-scan';

/** Segmentation needs a rough scale. This is what a phone sees from 60 cm above a table. */
export const TYPICAL_VIEW_LENGTH_MM = 800;

/** A sheet is large and plain, and its corners are refined at full resolution. */
const SHEET_PIXEL_COUNT = 50_000;

async function findSheet(
  image: SourceImage,
  grid: MatGrid | null,
  signal?: AbortSignal,
): Promise<Quadrilateral | null> {
  const mmPerPx = TYPICAL_VIEW_LENGTH_MM / Math.max(image.width, image.height);
  const mapping = createPlaneMapping(toHomography(createScaling(mmPerPx)));
  const { outlines } = await segmentImage(
    { image, mapping, crossings: grid?.crossings },
    SHEET_PIXEL_COUNT,
    signal,
  );
  const outlinesPx = outlines.map((outline) =>
    outline.map((point) => mapPlaneToImage(mapping, point)),
  );
  return findSheetCorners(image.readPixels(), outlinesPx);
}

function calibratePhoto(
  image: SourceImage,
  grid: MatGrid | null,
  calibration: PhotoCalibration,
): CalibratedView {
  if (calibration.scaleSource === 'reference_rectangle') {
    return calibrateFromRectangle(image, calibration.corners, calibration.sizeMm);
  }
  if (!grid) throw new UserFacingError('No cutting mat was found in this photo.');
  return calibrateFromGrid(image, grid, {
    pitchMm: calibration.gridPitchMm,
    needsConfirmation: false,
  });
}

export async function analyzePhoto(
  skia: Skia,
  imageBytes: Uint8Array,
  options: ScanOptions,
): Promise<PhotoAnalysis> {
  await startStage('decoding', options);
  const image = decodeImage(skia, imageBytes);
  try {
    await startStage('calibrating', options);
    const grid = await findMatGrid(image, { signal: options.signal });
    await startStage('segmenting', options);
    const sheetCorners = await findSheet(image, grid, options.signal);

    const scanPhoto = async (
      calibration: PhotoCalibration,
      scanOptions: ScanOptions = {},
    ): Promise<Scan> => {
      const view = calibratePhoto(image, grid, calibration);
      await startStage('segmenting', scanOptions);
      const segmentation = await segmentImage(view, CAPTURE_PIXEL_COUNT, scanOptions.signal);
      // The image belongs to the analysis, which may be scanned again.
      return {
        ...(await createScan(skia, view, segmentation, scanOptions)),
        dispose: () => undefined,
      };
    };
    return {
      sizePx: { width: image.width, height: image.height },
      gridSquare: grid?.square ?? null,
      sheetCorners,
      scanPhoto,
      dispose: image.dispose,
    };
  } catch (error) {
    image.dispose();
    throw error;
  }
}
