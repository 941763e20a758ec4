import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { loadNodeSkia } from '@/dev/load-node-skia';
import { createRotation, createTranslation } from '@/lib/geometry/affine';
import { toRadians } from '@/lib/geometry/angle';
import { composeHomographies, invertHomography, toHomography } from '@/lib/geometry/homography';
import { decodeImage } from '@/lib/vision/image/source-image';
import { createPlaneMapping, mapImageToPlane } from '@/lib/vision/mapping/plane-mapping';

/** Returns the image size and mapping of a pinhole camera that looks at `target` on the plane. */
export function createView({
  width = 480,
  height = 360,
  pixelsPerMm = 2,
  rollDeg = 0,
  tiltDeg = 0,
  target = { x: 0, y: 0 },
  k1 = 0,
} = {}) {
  const diagonalPx = Math.hypot(width, height);
  const tiltRad = toRadians(tiltDeg);
  const depthPerMm = (-Math.sin(tiltRad) * pixelsPerMm) / (0.6 * diagonalPx);
  const planeToImage = composeHomographies(
    toHomography(createTranslation(-target.x, -target.y)),
    toHomography(createRotation(rollDeg)),
    [pixelsPerMm, 0, 0, 0, pixelsPerMm * Math.cos(tiltRad), 0, 0, depthPerMm, 1],
    toHomography(createTranslation(width / 2, height / 2)),
  );
  const center = { x: width / 2, y: height / 2 };
  const distortion = { center, radiusPx: diagonalPx / 2, k1, k2: 0 };
  return { width, height, mapping: createPlaneMapping(invertHomography(planeToImage), distortion) };
}

/** Renders `getGray(xMm, yMm)` with one sample a pixel, so its edges must be soft. */
export async function renderView({ width, height, mapping }, getGray) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const { x, y } = mapImageToPlane(mapping, { x: column + 0.5, y: row + 0.5 });
      const index = (row * width + column) * 4;
      data[index] = data[index + 1] = data[index + 2] = getGray(x, y);
    }
  }
  const skia = await loadNodeSkia();
  const image = skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    skia.Data.fromBytes(new Uint8Array(data.buffer)),
    width * 4,
  );
  return decodeImage(skia, image.encodeToBytes());
}

/** Returns 0 outside a shape and 1 inside it, given the distance inside its edge. */
export function getCoverage(distanceMm, blurMm = 1) {
  return Math.min(1, Math.max(0, distanceMm / blurMm + 0.5));
}

/** Returns how much of `positionMm` is covered by lines at every multiple of `pitchMm`. */
export function getLineCoverage(positionMm, pitchMm, widthMm) {
  const distanceMm = positionMm - Math.round(positionMm / pitchMm) * pitchMm;
  return getCoverage(distanceMm + widthMm / 2) - getCoverage(distanceMm - widthMm / 2);
}

export function getGridCoverage(x, y, pitchMm, widthMm = 0.6) {
  return Math.max(getLineCoverage(x, pitchMm, widthMm), getLineCoverage(y, pitchMm, widthMm));
}
