import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { analyzePhoto } from '@/lib/vision/scan/analyze-photo';
import { detectLive } from '@/lib/vision/scan/detect-live';
import { scanCapture } from '@/lib/vision/scan/scan-capture';

import type { ContourService } from './contour-service';

export function createSkiaContourService(skia: Skia): ContourService {
  return {
    detectLive: (frame) => detectLive(skia, frame),
    scanCapture: (capture, options = {}) => scanCapture(skia, capture, options),
    analyzePhoto: (imageBytes, options = {}) => analyzePhoto(skia, imageBytes, options),
  };
}
