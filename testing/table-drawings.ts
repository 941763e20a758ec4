import { createCanvas } from '@napi-rs/canvas';

import { loadNodeSkia } from '@/dev/load-node-skia';
import { getBounds } from '@/lib/geometry/bounds';
import { decodeImage } from '@/lib/vision/image/source-image';
import { createPlaneMapping } from '@/lib/vision/mapping/plane-mapping';

// A drawing is a list of layers that paint a 600 × 450 mm table, seen from above, in millimetres.

const PIXELS_PER_MM = 2;

export const PAPER = '#ece8dc';
export const WALNUT = '#4a3222';

export const fillTable = (color) => fillRectangle(color, -1000, -1000, 3000, 3000);

export const fillRectangle = (color, x, y, width, height) => (context) => {
  context.fillStyle = color;
  context.fillRect(x, y, width, height);
};

/** `points` is written as in SVG: "0,0 10,0 5,8". */
export const fillPolygon = (color, points) => (context) => {
  context.fillStyle = color;
  for (const point of points.split(' ')) context.lineTo(...point.split(',').map(Number));
  context.fill();
};

export const fillDisc =
  (color, x, y, radius, holeRadius = 0) =>
  (context) => {
    context.fillStyle = color;
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.arc(x, y, holeRadius, 0, 2 * Math.PI);
    context.fill('evenodd');
  };

export const blurLayer = (sigmaMm, layer) => (context) => {
  context.filter = `blur(${sigmaMm * PIXELS_PER_MM}px)`;
  layer(context);
};

export const drawMat = (x, y, width, height) => (context) => {
  fillRectangle('#1d7a55', x, y, width, height)(context);
  context.fillStyle = '#e8e8b0';
  for (let offset = 10; offset < width; offset += 10) {
    context.fillRect(x + offset - 0.3, y + 10, 0.6, height - 20);
  }
  for (let offset = 10; offset < height; offset += 10) {
    context.fillRect(x + 10, y + offset - 0.3, width - 20, 0.6);
  }
};

/** Returns a `PlaneFrame` of `layers` whose left edge is at `leftMm`. */
export function renderFrame(layers, { pixelsPerMm = PIXELS_PER_MM, leftMm = 0 } = {}) {
  const canvas = createCanvas(600 * pixelsPerMm, 450 * pixelsPerMm);
  const context = canvas.getContext('2d');
  context.scale(pixelsPerMm, pixelsPerMm);
  context.translate(-leftMm, 0);
  for (const layer of layers) {
    context.save();
    context.beginPath();
    layer(context);
    context.restore();
  }
  return {
    imageBytes: new Uint8Array(canvas.toBuffer('image/jpeg', 92)),
    frameToPlane: [1 / pixelsPerMm, 0, leftMm, 0, 1 / pixelsPerMm, 0, 0, 0, 1],
  };
}

export async function renderPlaneView(layers) {
  const { imageBytes, frameToPlane } = renderFrame(layers);
  return {
    image: decodeImage(await loadNodeSkia(), imageBytes),
    mapping: createPlaneMapping(frameToPlane),
  };
}

/** Returns the `[x, y, width, height]` of the bounds of `points`, rounded to `stepMm`. */
export function getRoundedBox(points, stepMm = 10) {
  const { minX, minY, maxX, maxY } = getBounds(points);
  const [left, top, right, bottom] = [minX, minY, maxX, maxY].map(
    (value) => Math.round(value / stepMm) * stepMm,
  );
  return [left, top, right - left, bottom - top];
}

/** Returns an `RgbaImage` whose pixel at (x, y) has the level `getGray(x, y)`. */
export function createGrayImage(width, height, getGray) {
  const data = new Uint8Array(width * height * 4).map((_, index) =>
    index % 4 === 3 ? 255 : getGray((index >> 2) % width, Math.floor(index / 4 / width)),
  );
  return { width, height, data };
}
