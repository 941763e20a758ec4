import { randomLcg } from 'd3-random';

import type { Point, Size } from '@/types/geometry';

/**
 * Creates a 2D canvas: the browser's, or its Node equivalent. Both are native code, which draws the
 * table many times faster than CanvasKit does.
 */
export type CreateContext = (sizePx: Size) => CanvasRenderingContext2D;

const NOISE_TILE_SIDE_PX = 256;

/** Adds `points` to the current path. */
export function addPolyline(
  context: CanvasRenderingContext2D,
  points: readonly Point[],
  closed: boolean,
): void {
  context.moveTo(points[0].x, points[0].y);
  for (const { x, y } of points.slice(1)) context.lineTo(x, y);
  if (closed) context.closePath();
}

/** Adds a circle to the current path. */
export function addCircle(
  context: CanvasRenderingContext2D,
  { x, y }: Point,
  radius: number,
): void {
  context.moveTo(x + radius, y);
  context.arc(x, y, radius, 0, 2 * Math.PI);
}

export function strokePolyline(
  context: CanvasRenderingContext2D,
  points: readonly Point[],
  closed = false,
): void {
  context.beginPath();
  addPolyline(context, points, closed);
  context.stroke();
}

/** Fills the current path, with the shadow of an object `heightMm` thick. */
export function fillWithShadow(context: CanvasRenderingContext2D, heightMm: number): void {
  // Canvas shadows are in pixels, whatever the transform.
  const heightPx = heightMm * context.getTransform().a;
  context.save();
  context.shadowColor = 'rgba(0, 0, 0, 0.4)';
  context.shadowBlur = 2 * heightPx;
  context.shadowOffsetX = 0.4 * heightPx;
  context.shadowOffsetY = 0.7 * heightPx;
  context.fill('evenodd');
  context.restore();
}

/** Returns a tile of black and white pixels with random opacity. */
export function createNoiseTile(createContext: CreateContext): HTMLCanvasElement {
  const context = createContext({ width: NOISE_TILE_SIDE_PX, height: NOISE_TILE_SIDE_PX });
  const image = context.createImageData(NOISE_TILE_SIDE_PX, NOISE_TILE_SIDE_PX);
  const random = randomLcg(1);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const value = random() - random();
    image.data.fill(value > 0 ? 255 : 0, offset, offset + 3);
    image.data[offset + 3] = 255 * Math.abs(value);
  }
  context.putImageData(image, 0, 0);
  return context.canvas;
}

export interface NoiseLayer {
  /** The size of one noise pixel, in the units of the current transform. */
  grain: Size;
  opacity: number;
}

/** Covers the current path with noise. */
export function fillWithNoise(
  context: CanvasRenderingContext2D,
  noiseTile: HTMLCanvasElement,
  { grain, opacity }: NoiseLayer,
): void {
  const pattern = context.createPattern(noiseTile, 'repeat');
  if (!pattern) throw new Error('noiseTile has no pixels');
  pattern.setTransform({ a: grain.width, b: 0, c: 0, d: grain.height, e: 0, f: 0 });
  context.save();
  context.globalAlpha = opacity;
  context.fillStyle = pattern;
  context.fill();
  context.restore();
}
