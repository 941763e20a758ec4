import { toByteArray } from 'base64-js';

import { type CreateContext, createNoiseTile, fillWithNoise } from '@/dev/table/canvas';
import type { TableTexture, TextureLevel } from '@/dev/table/table-texture';
import { createRotation, createTranslation } from '@/lib/geometry/affine';
import { composeHomographies, invertHomography, toHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import { memoizeByIdentity } from '@/lib/memoize';
import type { Size } from '@/types/geometry';

import { type CameraPlacement, getFocalLength, getTableToImage } from './pinhole';
import { warpImage } from './warp-image';

export const STILL_SIZE_PX: Size = { width: 3024, height: 4032 };

const JPEG_QUALITY = 0.9;

export interface Optics {
  /** The radial coefficient from image to ideal radius, with radii in focal lengths. */
  distortion: number;
  /** The standard deviation of a Gaussian blur. */
  blurPx: number;
  noiseOpacity: number;
  /** How much darker the far corner is than the brightest spot, from 0 to 1. */
  lightFalloff: number;
}

const DEFAULT_OPTICS: Optics = {
  distortion: 0,
  blurPx: 0,
  noiseOpacity: 0,
  lightFalloff: 0.2,
};

export interface PhotoOptions {
  placement: CameraPlacement;
  /** The size of the upright image. */
  sizePx: Size;
  /** How many clockwise quarter turns the stored pixels are from upright. */
  quarterTurnCount?: number;
  optics?: Optics;
}

const readLevelPixels = memoizeByIdentity(({ context }: TextureLevel) =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height),
);

function projectTexture(
  context: CanvasRenderingContext2D,
  texture: TableTexture,
  { placement, sizePx, quarterTurnCount, optics }: Required<PhotoOptions>,
): void {
  const { width, height } = context.canvas;
  const focalLengthPx = getFocalLength(sizePx);
  const level = texture.getLevel(focalLengthPx / placement.distanceMm);
  const textureToCentered = composeHomographies(
    toHomography(level.textureToTable),
    getTableToImage(placement, sizePx),
    toHomography(createTranslation(-sizePx.width / 2, -sizePx.height / 2)),
    toHomography(createRotation(90 * quarterTurnCount)),
  );

  context.fillStyle = texture.backgroundColor;
  context.fillRect(0, 0, width, height);
  const photo = context.getImageData(0, 0, width, height);
  warpImage(
    readLevelPixels(level),
    photo,
    invertHomography(textureToCentered),
    optics.distortion / focalLengthPx ** 2,
  );
  context.putImageData(photo, 0, 0);
}

function applyOptics(
  context: CanvasRenderingContext2D,
  optics: Optics,
  createContext: CreateContext,
): void {
  const { width, height } = context.canvas;
  if (optics.blurPx > 0) {
    context.filter = `blur(${optics.blurPx}px)`;
    context.drawImage(context.canvas, 0, 0);
    context.filter = 'none';
  }

  const lamp = { x: 0.4 * width, y: 0.35 * height };
  const radius = getDistance(lamp, { x: width, y: height });
  const falloff = context.createRadialGradient(lamp.x, lamp.y, 0, lamp.x, lamp.y, radius);
  falloff.addColorStop(0.2, 'rgba(0, 0, 0, 0)');
  falloff.addColorStop(1, `rgba(0, 0, 0, ${optics.lightFalloff})`);
  context.beginPath();
  context.rect(0, 0, width, height);
  context.fillStyle = falloff;
  context.fill();

  if (optics.noiseOpacity > 0) {
    const layer = { grain: { width: 1, height: 1 }, opacity: optics.noiseOpacity };
    fillWithNoise(context, createNoiseTile(createContext), layer);
  }
}

export function encodeJpeg(canvas: HTMLCanvasElement): Uint8Array {
  return toByteArray(canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]);
}

/** Returns a JPEG of the table as a phone's camera would see it. */
export function renderPhoto(
  texture: TableTexture,
  { placement, sizePx, quarterTurnCount = 0, optics = DEFAULT_OPTICS }: PhotoOptions,
  createContext: CreateContext,
): Uint8Array {
  const isSideways = quarterTurnCount % 2 === 1;
  const context = createContext(
    isSideways ? { width: sizePx.height, height: sizePx.width } : sizePx,
  );
  projectTexture(context, texture, { placement, sizePx, quarterTurnCount, optics });
  applyOptics(context, optics, createContext);
  return encodeJpeg(context.canvas);
}
