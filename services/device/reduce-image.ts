import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_IMAGE_SIDE_PX } from '@/constants/limits';
import { withTimeout } from '@/lib/async';
import type { Size } from '@/types/geometry';

import { consumeTemporaryFile } from './files';

/** High, because edges are measured to a fraction of a pixel in the result. */
export const JPEG_QUALITY = 0.95;

/** Allows for decoding 50 megapixels on a slow phone. */
const CODEC_TIMEOUT_MS = 20_000;

/** The size is in pixels, after EXIF orientation. */
export interface ImageFile extends Size {
  uri: string;
}

export function isOversized({ width, height }: Size): boolean {
  return Math.max(width, height) > MAX_IMAGE_SIDE_PX;
}

/** Returns an image of any format as an upright JPEG of at most `MAX_IMAGE_SIDE_PX`. */
export async function reduceImage(source: ImageFile): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source.uri);
  let image;
  try {
    if (isOversized(source)) {
      const longSide = source.width > source.height ? 'width' : 'height';
      context.resize({ [longSide]: MAX_IMAGE_SIDE_PX });
    }
    image = await withTimeout(context.renderAsync(), CODEC_TIMEOUT_MS);
    const { uri } = await withTimeout(
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      CODEC_TIMEOUT_MS,
    );
    return await consumeTemporaryFile(uri);
  } finally {
    // The decoded pixels would otherwise stay in memory until the next garbage collection.
    image?.release();
    context.release();
  }
}
