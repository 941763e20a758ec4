import { getColorMagnitude } from './log-color';
import type { Region } from './region-graph';

/** Indoors, a shadow keeps at least 40% of a surface's level and nearly all of its hue. */
const MAX_SHADOW_DEPTH = 0.9;
const MAX_SHADOW_CHROMA_SHIFT = 0.15;

export function getLuminance({ red, green, blue, areaPx }: Region): number {
  return (red + green + blue) / (3 * areaPx);
}

function getShiftedDistance(first: Region, second: Region, luminanceShift: number): number {
  return getColorMagnitude(
    first.red / first.areaPx - second.red / second.areaPx - luminanceShift,
    first.green / first.areaPx - second.green / second.areaPx - luminanceShift,
    first.blue / first.areaPx - second.blue / second.areaPx - luminanceShift,
  );
}

export function getColorDistance(first: Region, second: Region): number {
  return getShiftedDistance(first, second, 0);
}

/** Whether the two regions could be one material under different amounts of light. */
export function isSameMaterial(first: Region, second: Region): boolean {
  const luminanceShift = getLuminance(first) - getLuminance(second);
  return (
    Math.abs(luminanceShift) < MAX_SHADOW_DEPTH &&
    getShiftedDistance(first, second, luminanceShift) < MAX_SHADOW_CHROMA_SHIFT
  );
}
