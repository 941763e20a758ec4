import { applyGain, getColorMagnitude, toLevel } from './log-color';
import type { Region } from './region-graph';

/** Indoors, a shadow keeps at least 40% of a surface's level and nearly all of its hue. */
const MIN_SHADOW_GAIN = 0.4;
const MAX_SHADOW_CHROMA_SHIFT = 0.15;

/** Between pieces that are cut from one sheet. */
const MAX_SAME_COLOR_DISTANCE = 0.3;

/** The mean colour of a patch strays from its pattern's by a few times that pattern's texture contrast. */
const PATTERN_TEXTURE_TOLERANCE = 3.75;

/** Returns the mean difference between adjacent superpixels of the region. */
export function getTextureContrast({ innerDifference, innerLengthPx }: Region): number {
  return innerDifference / (innerLengthPx + 1);
}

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

export function hasSameColor(first: Region, second: Region): boolean {
  return getColorDistance(first, second) < MAX_SAME_COLOR_DISTANCE;
}

/** Whether both could be patches of one print, weave or grid. */
export function hasSamePattern(first: Region, second: Region): boolean {
  const texture = Math.min(getTextureContrast(first), getTextureContrast(second));
  return getColorDistance(first, second) < PATTERN_TEXTURE_TOLERANCE * texture;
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
