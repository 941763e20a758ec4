import {
  AlphaType,
  ColorType,
  ImageFormat,
  type SkCanvas,
  type Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

import type { Size } from '@/types/geometry';

import type { RgbaImage } from './rgba-image';

const JPEG_QUALITY = 85;

/** Creates a transparent CPU surface, which has no texture size limit. The caller disposes it. */
export function createSurface(skia: Skia, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a surface of ${width}×${height} px`);
  surface.getCanvas().clear(skia.Color('transparent'));
  return surface;
}

export function readRgbaPixels(source: SkImage | SkCanvas, { width, height }: Size): RgbaImage {
  const data = source.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!(data instanceof Uint8Array)) throw new Error(`Could not read ${width}×${height} pixels`);
  return { width, height, data };
}

export function renderPixels(skia: Skia, size: Size, draw: (canvas: SkCanvas) => void): RgbaImage {
  const surface = createSurface(skia, size);
  try {
    draw(surface.getCanvas());
    return readRgbaPixels(surface.getCanvas(), size);
  } finally {
    surface.dispose();
  }
}

export function encodeJpeg(surface: SkSurface): Uint8Array {
  const image = surface.makeImageSnapshot();
  try {
    // Native Skia returns null on failure, although its type says otherwise.
    const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY) as Uint8Array | null;
    if (!bytes) throw new Error(`Could not encode a JPEG of ${image.width()}×${image.height()} px`);
    return bytes;
  } finally {
    image.dispose();
  }
}
