import { measureOutline } from '@/lib/piece/measure';
import type { DetectedPiece, PhotoCalibration } from '@/types/vision';

/** Allows for corners that were placed a few pixels off. */
const RELATIVE_TOLERANCE = 0.03;

/** Returns whether `piece` has the area and perimeter of the sheet that gave the photo its scale. */
export function isReferenceSheet(piece: DetectedPiece, calibration: PhotoCalibration): boolean {
  if (calibration.scaleSource !== 'reference_rectangle') return false;
  const { width, height } = calibration.sizeMm;
  const { areaMm2, perimeterMm } = measureOutline(piece.outline);
  return [areaMm2 / (width * height), perimeterMm / (2 * (width + height))].every(
    (ratio) => Math.abs(ratio - 1) <= RELATIVE_TOLERANCE,
  );
}
