import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type Skia,
  type SkImage,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { CancelledError } from '@/lib/async';
import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Homography, Size } from '@/types/geometry';

import {
  disableJpegSegments,
  JPEG_COLOR_PROFILE_MARKER,
  JPEG_EXIF_MARKER,
  readImageHeader,
} from './image-header';
import { readRgbaPixels, renderPixels } from './render-image';
import { RGBA_CHANNEL_COUNT, type RgbaImage } from './rgba-image';

const UNREADABLE_MESSAGE = 'This photo could not be read. Try another one.';
const TRUNCATED_MESSAGE = 'Part of this photo is missing. Try another copy of it.';
const TOO_LARGE_MESSAGE = 'This photo is larger than 50 megapixels. Use a smaller one.';
const TOO_SMALL_MESSAGE = 'This photo is too small to measure from. Use a larger one.';

/** Sensors that are sold as 50 MP have up to this many pixels. */
const MAX_PIXEL_COUNT = 52_000_000;
const MIN_SIDE_PX = 32;

/** A decoded image. */
export interface SourceImage {
  width: number;
  height: number;
  /** Returns the pixels at full resolution. They are shared, and must not be modified. */
  readPixels: () => RgbaImage;
  /** Returns an area-filtered copy whose longer side is at most `maxSidePx`. */
  readScaled: (maxSidePx: number) => RgbaImage;
  /** Returns an area-filtered warp. Pixels that lie outside the image are transparent. */
  readWarped: (imageToOutput: Homography, outputSize: Size) => RgbaImage;
  draw: (canvas: SkCanvas, imageToCanvas: Homography) => void;
  dispose: () => void;
}

function validateEncodedImage(bytes: Uint8Array): void {
  const header = readImageHeader(bytes);
  if (!header) throw new UserFacingError(UNREADABLE_MESSAGE);
  const { width, height, isTruncated } = header;
  if (width * height > MAX_PIXEL_COUNT) throw new UserFacingError(TOO_LARGE_MESSAGE);
  if (Math.min(width, height) < MIN_SIDE_PX) throw new UserFacingError(TOO_SMALL_MESSAGE);
  if (isTruncated) throw new UserFacingError(TRUNCATED_MESSAGE);
}

function decodePixels(skia: Skia, bytes: Uint8Array, ignoresOrientation: boolean): RgbaImage {
  // Native Skia reads pixels without applying their colour profile, whereas CanvasKit spends seconds on it.
  const ignoredMarkers = [
    JPEG_COLOR_PROFILE_MARKER,
    ...(ignoresOrientation ? [JPEG_EXIF_MARKER] : []),
  ];
  // This must be a copy, because native Skia reads the whole buffer of a subarray.
  const data = skia.Data.fromBytes(disableJpegSegments(bytes, ignoredMarkers));
  const image = skia.Image.MakeImageFromEncoded(data);
  try {
    if (!image) throw new UserFacingError(UNREADABLE_MESSAGE);
    return readRgbaPixels(image, { width: image.width(), height: image.height() });
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** Native Skia decodes lazily, so drawing the encoded image itself could decode it every time. */
function createRasterImage(skia: Skia, { width, height, data }: RgbaImage): SkImage {
  const skiaData = skia.Data.fromBytes(data);
  const image = skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    skiaData,
    width * RGBA_CHANNEL_COUNT,
  );
  skiaData.dispose();
  if (!image) throw new Error(`Could not allocate an image of ${width}×${height} px`);
  return image;
}

/** Work that yields can outlive the screen that disposes its image, and ends as if cancelled. */
function throwDisposedError(): never {
  throw new CancelledError('The image was disposed');
}

/**
 * Decodes a JPEG or PNG, and applies its EXIF orientation unless `ignoresOrientation`. Throws
 * `UserFacingError` if `bytes` are unreadable, truncated or too large.
 */
export function decodeImage(
  skia: Skia,
  bytes: Uint8Array,
  { ignoresOrientation = false } = {},
): SourceImage {
  validateEncodedImage(bytes);
  let pixels: RgbaImage | null = decodePixels(skia, bytes, ignoresOrientation);
  const image = createRasterImage(skia, pixels);
  const { width, height } = pixels;

  const readPixels = (): RgbaImage => pixels ?? throwDisposedError();
  const draw = (canvas: SkCanvas, imageToCanvas: Homography): void => {
    if (!pixels) throwDisposedError();
    canvas.save();
    canvas.concat([...imageToCanvas]);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    canvas.restore();
  };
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
    if (pixels) image.dispose();
    pixels = null;
  };
  return { width, height, readPixels, readScaled, readWarped, draw, dispose };
}
