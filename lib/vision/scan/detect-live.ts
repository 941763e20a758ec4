import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { decodeImage } from '@/lib/vision/image/source-image';
import { createPlaneMapping } from '@/lib/vision/mapping/plane-mapping';
import { LIVE_PIXEL_COUNT, segmentImage } from '@/lib/vision/segmentation/segment-image';
import type { LiveDetection, PlaneFrame } from '@/types/vision';

import { cleanLiveOutline } from './live-outline';

export async function detectLive(
  skia: Skia,
  { imageBytes, frameToPlane }: PlaneFrame,
): Promise<LiveDetection> {
  const image = decodeImage(skia, imageBytes);
  try {
    const view = { image, mapping: createPlaneMapping(frameToPlane) };
    const { outlines, hasCutOffPiece } = await segmentImage(view, LIVE_PIXEL_COUNT);
    return {
      outlines: outlines.map((outline) => cleanLiveOutline(view, outline)),
      hasCutOffPiece,
    };
  } finally {
    image.dispose();
  }
}
