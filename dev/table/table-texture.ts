import { composeAffine, createScaling, invertAffine } from '@/lib/geometry/affine';
import { getBoundsSize } from '@/lib/geometry/bounds';
import { memoizeByIdentity } from '@/lib/memoize';
import type { AffineMatrix, Bounds, Point } from '@/types/geometry';

import { addCircle, type CreateContext, createNoiseTile, fillWithShadow } from './canvas';
import { drawMat } from './draw-mat';
import { drawPiece } from './draw-piece';
import { drawWood, WOOD_COLORS } from './draw-wood';
import type { TableScene } from './table-scene';

// The table's half size over the camera's distance. It covers the still from a tilted camera.
const RELATIVE_HALF_WIDTH = 0.7;
const RELATIVE_HALF_HEIGHT = 0.95;

const WEIGHT_RADIUS_MM = 24;
const WEIGHT_HOLE_RADIUS_MM = 8;
const WEIGHT_HEIGHT_MM = 4;
const SHADOW_RADIUS_MM = 230;
const GLARE_RADIUS_MM = 170;

/** Bilinear sampling aliases when it skips more texture pixels than this per image pixel. */
const MAX_MINIFICATION = 1.6;

export interface TextureLevel {
  context: CanvasRenderingContext2D;
  textureToTable: AffineMatrix;
}

/** A scene as seen from straight above. */
export interface TableTexture {
  /** The colour of the table beyond the texture. */
  backgroundColor: string;
  /** Returns the mipmap level for an image with `pixelsPerMm`. */
  getLevel: (pixelsPerMm: number) => TextureLevel;
}

function drawWeight(context: CanvasRenderingContext2D, center: Point): void {
  const { x, y } = center;
  const steel = context.createLinearGradient(x, y - WEIGHT_RADIUS_MM, x, y + WEIGHT_RADIUS_MM);
  steel.addColorStop(0, '#4a4d54');
  steel.addColorStop(1, '#212226');
  context.beginPath();
  addCircle(context, center, WEIGHT_RADIUS_MM);
  addCircle(context, center, WEIGHT_HOLE_RADIUS_MM);
  context.fillStyle = steel;
  fillWithShadow(context, WEIGHT_HEIGHT_MM);
}

function drawSoftSpot(
  context: CanvasRenderingContext2D,
  center: Point,
  radiusMm: number,
  hexColor: string,
): void {
  const { x, y } = center;
  const gradient = context.createRadialGradient(x, y, 0.45 * radiusMm, x, y, radiusMm);
  gradient.addColorStop(0, `${hexColor}60`);
  gradient.addColorStop(1, `${hexColor}00`);
  context.beginPath();
  addCircle(context, center, radiusMm);
  context.fillStyle = gradient;
  context.fill();
}

export function getTableBounds({ camera }: TableScene): Bounds {
  const maxX = RELATIVE_HALF_WIDTH * camera.distanceMm;
  const maxY = RELATIVE_HALF_HEIGHT * camera.distanceMm;
  return { minX: -maxX, minY: -maxY, maxX, maxY };
}

function drawScene(
  scene: TableScene,
  heightPx: number,
  createContext: CreateContext,
): TextureLevel {
  const boundsMm = getTableBounds(scene);
  const sizeMm = getBoundsSize(boundsMm);
  const mmPerPixel = sizeMm.height / heightPx;
  const textureToTable: AffineMatrix = [mmPerPixel, 0, 0, mmPerPixel, boundsMm.minX, boundsMm.minY];
  const context = createContext({ width: Math.floor(sizeMm.width / mmPerPixel), height: heightPx });
  const noiseTile = createNoiseTile(createContext);

  context.setTransform(...invertAffine(textureToTable));
  drawWood(context, scene.wood, boundsMm, createContext);
  if (scene.mat) drawMat(context, scene.mat);
  for (const piece of scene.pieces) drawPiece(context, piece, noiseTile);
  for (const center of scene.weights ?? []) drawWeight(context, center);
  if (scene.shadowCenter) drawSoftSpot(context, scene.shadowCenter, SHADOW_RADIUS_MM, '#000000');
  if (scene.glareCenter) drawSoftSpot(context, scene.glareCenter, GLARE_RADIUS_MM, '#ffffff');
  return { context, textureToTable };
}

export function createTableTexture(
  scene: TableScene,
  heightPx: number,
  createContext: CreateContext,
): TableTexture {
  const baseLevel = drawScene(scene, heightPx, createContext);

  const halveLevel = memoizeByIdentity((level: TextureLevel): TextureLevel => {
    const { canvas } = level.context;
    const context = createContext({ width: canvas.width >> 1, height: canvas.height >> 1 });
    context.drawImage(canvas, 0, 0, canvas.width / 2, canvas.height / 2);
    return { context, textureToTable: composeAffine(createScaling(2), level.textureToTable) };
  });

  return {
    backgroundColor: `rgb(${WOOD_COLORS[scene.wood].join()})`,
    getLevel: (pixelsPerMm) => {
      let level = baseLevel;
      while (level.textureToTable[0] * pixelsPerMm * MAX_MINIFICATION < 1) {
        level = halveLevel(level);
      }
      return level;
    },
  };
}
