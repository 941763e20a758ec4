import { greatest, range, variance } from 'd3-array';

import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { RGBA_CHANNEL_COUNT, type RgbaImage } from '@/lib/vision/image/rgba-image';
import type { SourceImage } from '@/lib/vision/image/source-image';

/** A smaller reduction causes too little aliasing to be worth a filtered copy. */
const MAX_FILTERED_SCALE = 0.5;

/** One colour channel of an image at some resolution. */
export interface ChannelImage extends RgbaImage {
  channel: number;
  /** Its pixels per pixel of the full-size image. */
  scale: number;
}

export interface PyramidLevel {
  frame: ChannelImage;
  still: ChannelImage;
}

/** Returns the colour channel that varies most. Kraft paper and a green mat are equally green. */
export function selectChannel({ data }: RgbaImage): number {
  const getVariance = (channel: number): number =>
    variance(range(channel, data.length, RGBA_CHANNEL_COUNT), (index) => data[index]) ?? 0;
  return greatest([0, 1, 2], getVariance) ?? 0;
}

export function readChannel(image: SourceImage, longSidePx: number, channel: number): ChannelImage {
  const scale = longSidePx / Math.max(image.width, image.height);
  if (scale > MAX_FILTERED_SCALE) return { ...image.readPixels(), channel, scale: 1 };
  const size = {
    width: Math.max(1, Math.floor(image.width * scale)),
    height: Math.max(1, Math.floor(image.height * scale)),
  };
  return { ...image.readWarped(toHomography(createScaling(scale)), size), channel, scale };
}
