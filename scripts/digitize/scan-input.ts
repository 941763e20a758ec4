import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { getBoundsCorners } from '@/lib/geometry/bounds';
import { invertHomography } from '@/lib/geometry/homography';
import { TYPICAL_VIEW_LENGTH_MM } from '@/lib/vision/scan/analyze-photo';
import type { ContourService } from '@/services/contour-service';
import type { Homography, Size } from '@/types/geometry';
import type { Capture, PhotoCalibration, Scan } from '@/types/vision';

const entry = z.number();
const captureSchema = z.object({
  frameToPlane: z
    .tuple([entry, entry, entry, entry, entry, entry, entry, entry, entry])
    .refine((matrix) => invertHomography(matrix).every(Number.isFinite)),
});

export interface ScanResult {
  scan: Scan;
  /** False for a photo without a grid, whose pieces have an arbitrary size. */
  hasScale: boolean;
  elapsedMs: number;
  dispose: () => void;
}

function parseFrameToPlane(json: string): Homography {
  try {
    return captureSchema.parse(JSON.parse(json)).frameToPlane;
  } catch (cause) {
    throw new Error(
      'capture.json must be JSON whose frameToPlane is 9 numbers: an invertible 3×3 matrix',
      { cause },
    );
  }
}

export function readCapture(directory: string): Capture {
  const missingName = ['frame.jpg', 'capture.json'].find(
    (name) => !existsSync(join(directory, name)),
  );
  if (missingName) throw new Error(`The capture directory has no ${missingName}`);
  const stillPath = join(directory, 'still.jpg');
  return {
    frame: {
      imageBytes: readFileSync(join(directory, 'frame.jpg')),
      frameToPlane: parseFrameToPlane(readFileSync(join(directory, 'capture.json'), 'utf8')),
    },
    stillBytes: existsSync(stillPath) ? readFileSync(stillPath) : null,
  };
}

async function scanDirectory(
  contourService: ContourService,
  directory: string,
): Promise<ScanResult> {
  const capture = readCapture(directory);
  const startMs = performance.now();
  const scan = await contourService.scanCapture(capture);
  return { scan, hasScale: true, elapsedMs: performance.now() - startMs, dispose: scan.dispose };
}

/** Treats the whole photo as a rectangle of a typical size, so that its pieces can be drawn. */
function createArbitraryCalibration({ width, height }: Size): PhotoCalibration {
  const mmPerPx = TYPICAL_VIEW_LENGTH_MM / Math.max(width, height);
  return {
    scaleSource: 'reference_rectangle',
    corners: getBoundsCorners({ minX: 0, minY: 0, maxX: width, maxY: height }),
    sizeMm: { width: width * mmPerPx, height: height * mmPerPx },
  };
}

async function scanPhoto(
  contourService: ContourService,
  path: string,
  gridPitchMm: number,
): Promise<ScanResult> {
  const imageBytes = readFileSync(path);
  const startMs = performance.now();
  const analysis = await contourService.analyzePhoto(imageBytes);
  try {
    const hasScale = analysis.gridSquare !== null;
    const scan = await analysis.scanPhoto(
      hasScale
        ? { scaleSource: 'mat_grid', gridPitchMm }
        : createArbitraryCalibration(analysis.sizePx),
    );
    return { scan, hasScale, elapsedMs: performance.now() - startMs, dispose: analysis.dispose };
  } catch (error) {
    analysis.dispose();
    throw error;
  }
}

/** Scans a capture directory or a photo. */
export async function scanInput(
  contourService: ContourService,
  inputPath: string,
  gridPitchMm: number | null,
): Promise<ScanResult> {
  if (!existsSync(inputPath)) throw new Error('No such file or directory');
  if (statSync(inputPath).isDirectory()) return scanDirectory(contourService, inputPath);
  if (gridPitchMm === null) throw new Error('A photo input requires --grid-pitch');
  return scanPhoto(contourService, inputPath, gridPitchMm);
}
