import type {
  Capture,
  LiveDetection,
  PhotoAnalysis,
  PlaneFrame,
  Scan,
  ScanOptions,
} from '@/types/vision';

/** Contour extraction and plane rectification. */
export interface ContourService {
  detectLive: (frame: PlaneFrame) => Promise<LiveDetection>;
  scanCapture: (capture: Capture, options?: ScanOptions) => Promise<Scan>;
  analyzePhoto: (imageBytes: Uint8Array, options?: ScanOptions) => Promise<PhotoAnalysis>;
}
