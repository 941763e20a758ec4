import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { composeHomographies } from '@/lib/geometry/homography';
import { UserFacingError } from '@/lib/user-facing-error';
import { decodeImage, type SourceImage } from '@/lib/vision/image/source-image';
import { createPlaneMapping } from '@/lib/vision/mapping/plane-mapping';
import { registerStill } from '@/lib/vision/registration/register-still';
import {
  CAPTURE_PIXEL_COUNT,
  LIVE_PIXEL_COUNT,
  type Segmentation,
  segmentImage,
} from '@/lib/vision/segmentation/segment-image';
import type { Homography } from '@/types/geometry';
import type { Capture, Scan, ScanOptions } from '@/types/vision';

import { type CalibratedView, calibrateFromAr } from './calibrate-view';
import { createScan, startStage } from './create-scan';

interface SegmentedView extends Segmentation {
  view: CalibratedView;
}

/** An unreadable still is no error, because the frame alone is a complete capture. */
function decodeStill(skia: Skia, stillBytes: Uint8Array | null): SourceImage | null {
  try {
    // Registration finds the still's rotation, which spares a rotated copy of its pixels.
    return stillBytes && decodeImage(skia, stillBytes, { ignoresOrientation: true });
  } catch (error) {
    if (error instanceof UserFacingError) return null;
    throw error;
  }
}

async function calibrateAndSegment(
  image: SourceImage,
  imageToPlane: Homography,
  options: ScanOptions,
): Promise<SegmentedView> {
  await startStage('calibrating', options);
  const view = await calibrateFromAr(image, createPlaneMapping(imageToPlane), options.signal);
  await startStage('segmenting', options);
  return { view, ...(await segmentImage(view, CAPTURE_PIXEL_COUNT, options.signal)) };
}

/** Prefers the still, unless it does not match the frame or shows fewer whole pieces. */
async function segmentBestImage(
  frame: SourceImage,
  frameToPlane: Homography,
  still: SourceImage | null,
  options: ScanOptions,
): Promise<SegmentedView> {
  const { signal } = options;
  if (still) await startStage('registering', options);
  const stillToFrame = still && (await registerStill(still, frame, signal));
  if (!stillToFrame) return calibrateAndSegment(frame, frameToPlane, options);

  const fromStill = await calibrateAndSegment(
    still,
    composeHomographies(stillToFrame, frameToPlane),
    options,
  );
  if (fromStill.outlines.length > 0 && !fromStill.hasCutOffPiece) return fromStill;
  // A coarse pass is enough to tell whether the frame is worth a full one.
  const frameView = { image: frame, mapping: createPlaneMapping(frameToPlane) };
  const coarse = await segmentImage(frameView, LIVE_PIXEL_COUNT, signal);
  if (coarse.outlines.length <= fromStill.outlines.length) return fromStill;
  const fromFrame = await calibrateAndSegment(frame, frameToPlane, { signal });
  return fromFrame.outlines.length > fromStill.outlines.length ? fromFrame : fromStill;
}

export async function scanCapture(
  skia: Skia,
  capture: Capture,
  options: ScanOptions,
): Promise<Scan> {
  await startStage('decoding', options);
  const frame = decodeImage(skia, capture.frame.imageBytes);
  let still: SourceImage | null = null;
  let scannedImage: SourceImage | null = null;
  try {
    still = decodeStill(skia, capture.stillBytes);
    const { view, ...segmentation } = await segmentBestImage(
      frame,
      capture.frame.frameToPlane,
      still,
      options,
    );
    const scan = await createScan(skia, view, segmentation, options);
    scannedImage = view.image;
    return scan;
  } finally {
    for (const image of [frame, still]) if (image !== scannedImage) image?.dispose();
  }
}
