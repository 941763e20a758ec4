import { applyGain, getColorMagnitude, toLevel } from './log-color';
import type { Region } from './region-graph';

/** Indoors, a shadow keeps at least 40% of a surface's level and nearly all of its hue. */
const MIN_SHADOW_GAIN = 0.4;
const MAX_SHADOW_CHROMA_SHIFT = 0.15;

/** Returns the mean 8-bit level. */
export function getLuminance({ red, green, blue, areaPx }: Region): number {
  return (toLevel(red / areaPx) + toLevel(green / areaPx) + toLevel(blue / areaPx)) / 3;
}

export function getColorDistance(first: Region, second: Region): number {
  return getColorMagnitude(
    first.red / first.areaPx - second.red / second.areaPx,
    first.green / first.areaPx - second.green / second.areaPx,
    first.blue / first.areaPx - second.blue / second.areaPx,
  );
}

/** Whether `region` has the colour that `surface` would have in a shadow. */
export function isShadowOn(region: Region, surface: Region): boolean {
  const gain = getLuminance(region) / getLuminance(surface);
  const chromaShift = getColorMagnitude(
    region.red / region.areaPx - applyGain(surface.red / surface.areaPx, gain),
    region.green / region.areaPx - applyGain(surface.green / surface.areaPx, gain),
    region.blue / region.areaPx - applyGain(surface.blue / surface.areaPx, gain),
  );
  return gain >= MIN_SHADOW_GAIN && gain <= 1 && chromaShift < MAX_SHADOW_CHROMA_SHIFT;
}

export function isSameMaterial(first: Region, second: Region): boolean {
  return first === second || isShadowOn(first, second) || isShadowOn(second, first);
}
