import type { Size } from '@/types/geometry';
import type { Units } from '@/types/project';

import { fromMillimeters, toMillimeters } from './convert';

/** Square sizes as cutting mats name them, by pitch in millimetres. */
const GRID_PITCH_LABELS = new Map([
  [10, '1 cm'],
  [50, '5 cm'],
  [6.35, '¼ in'],
  [12.7, '½ in'],
  [25.4, '1 in'],
]);

export function formatLengthValue(lengthMm: number, units: Units): string {
  // toFixed alone rounds some halves down: 1.45 is stored as 1.4499….
  return (Math.round(fromMillimeters(lengthMm * 10, units)) / 10).toFixed(1);
}

export function formatLength(lengthMm: number, units: Units): string {
  return `${formatLengthValue(lengthMm, units)} ${units}`;
}

export function formatSize(sizeMm: Size, units: Units): string {
  return `${formatLengthValue(sizeMm.width, units)} × ${formatLength(sizeMm.height, units)}`;
}

export function formatArea(areaMm2: number, units: Units): string {
  return `${formatLength(areaMm2 / toMillimeters(1, units), units)}²`;
}

export function formatGridPitch(pitchMm: number): string {
  const roundedMm = Number(pitchMm.toFixed(2));
  return GRID_PITCH_LABELS.get(roundedMm) ?? `${roundedMm} mm`;
}
