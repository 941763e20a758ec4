import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type Skia,
  type SkImage,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Homography, Size } from '@/types/geometry';

import { readRgbaPixels, renderPixels } from './render-image';
import type { RgbaImage } from './rgba-image';

const UNREADABLE_MESSAGE = 'This photo could not be read. Try another one.';

/** A decoded image, after EXIF orientation. */
export interface SourceImage {
  width: number;
  height: number;
  /** Returns the pixels at full resolution. They are cached, and must not be modified. */
  readPixels: () => RgbaImage;
  /** Returns an area-filtered copy whose longer side is at most `maxSidePx`. */
  readScaled: (maxSidePx: number) => RgbaImage;
  /** Returns an area-filtered warp. Pixels that lie outside the image are transparent. */
  readWarped: (imageToOutput: Homography, outputSize: Size) => RgbaImage;
  draw: (canvas: SkCanvas, imageToCanvas: Homography) => void;
  dispose: () => void;
}

function decodeRasterImage(skia: Skia, bytes: Uint8Array): SkImage {
  // Native Skia reads the whole buffer of a subarray.
  const isSubarray = bytes.byteLength !== bytes.buffer.byteLength;
  const data = skia.Data.fromBytes(isSubarray ? new Uint8Array(bytes) : bytes);
  const lazyImage = skia.Image.MakeImageFromEncoded(data);
  try {
    const image = lazyImage?.makeNonTextureImage();
    if (!image) throw new UserFacingError(UNREADABLE_MESSAGE);
    return image;
  } finally {
    lazyImage?.dispose();
    data.dispose();
  }
}

/** Decodes a JPEG or PNG. Throws `UserFacingError` if `bytes` are unreadable. */
export function decodeImage(skia: Skia, bytes: Uint8Array): SourceImage {
  const image = decodeRasterImage(skia, bytes);
  const width = image.width();
  const height = image.height();
  let pixels: RgbaImage | null = null;

  const draw = (canvas: SkCanvas, imageToCanvas: Homography): void => {
    canvas.save();
    canvas.concat([...imageToCanvas]);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    canvas.restore();
  };
  const readPixels = (): RgbaImage => (pixels ??= readRgbaPixels(image, { width, height }));
  const readWarped = (imageToOutput: Homography, outputSize: Size): RgbaImage =>
    renderPixels(skia, outputSize, (canvas) => draw(canvas, imageToOutput));
  const readScaled = (maxSidePx: number): RgbaImage => {
    const scale = maxSidePx / Math.max(width, height);
    if (scale >= 1) return readPixels();
    const size = {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    };
    return readWarped(toHomography(createScaling(size.width / width, size.height / height)), size);
  };
  const dispose = (): void => {
    pixels = null;
    image.dispose();
  };
  return { width, height, readPixels, readScaled, readWarped, draw, dispose };
}
