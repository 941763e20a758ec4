import {
  ClipOp,
  type SkCanvas,
  type Skia,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { cross, range } from 'd3-array';

import { MAX_IMAGE_SIDE_PX } from '@/constants/limits';
import { yieldToEventLoop } from '@/lib/async';
import { applyAffine, getDeterminant } from '@/lib/geometry/affine';
import {
  createBounds,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  getBoundsSize,
} from '@/lib/geometry/bounds';
import { fitHomography } from '@/lib/geometry/homography';
import { flattenPath } from '@/lib/geometry/path';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import { createSurface, encodeJpeg } from '@/lib/vision/image/render-image';
import {
  getMmPerPixel,
  linearizeImageToPlane,
  mapImageToPlane,
  mapPlaneToImage,
} from '@/lib/vision/mapping/plane-mapping';
import type { AffineMatrix, Bounds, PathPoint, Point } from '@/types/geometry';
import type { RectifiedImage, RectifiedPieceImage } from '@/types/vision';

/** Room around a piece for the user to move its points outwards. */
const PIECE_MARGIN_MM = 25;

const PREVIEW_SIDE_PX = 512;
const OVERVIEW_SIDE_PX = 1600;

/** Over a tile of this size, a homography follows a phone's lens distortion to about 0.1 mm. */
const TILE_SIDE_PX = 192;

const OUT_OF_VIEW_COLOR = '#e6e6e6';

/** An oblique view is cropped where a pixel covers this many times the area that it does at the centre. */
const MAX_PIXEL_AREA_RATIO = 6;
const VIEW_SAMPLE_COUNT = 16;

function drawTile(
  canvas: SkCanvas,
  { image, mapping }: PlaneView,
  tile: Bounds,
  canvasToPlane: AffineMatrix,
): void {
  const corners = getBoundsCorners(tile);
  const imageCorners = corners.map((corner) =>
    mapPlaneToImage(mapping, applyAffine(canvasToPlane, corner)),
  );
  const isBehindCamera = !(getSignedArea(imageCorners) > 0);
  const imageBounds = createBounds(0, 0, image);
  if (isBehindCamera || !doBoundsOverlap(getBounds(imageCorners), imageBounds)) return;
  canvas.save();
  canvas.clipRect({ x: tile.minX, y: tile.minY, ...getBoundsSize(tile) }, ClipOp.Intersect, false);
  image.draw(canvas, fitHomography(imageCorners, corners));
  canvas.restore();
}

/** Warps `boundsMm` of the plane to a JPEG, at no more than the resolution of the source image. */
async function rectifyBounds(
  skia: Skia,
  view: PlaneView,
  boundsMm: Bounds,
  maxSidePx: number,
  signal?: AbortSignal,
): Promise<RectifiedImage> {
  const sizeMm = getBoundsSize(boundsMm);
  const mmPerPx = Math.max(
    getMmPerPixel(view.mapping, mapPlaneToImage(view.mapping, getBoundsCenter(boundsMm))),
    Math.max(sizeMm.width, sizeMm.height) / maxSidePx,
  );
  const widthPx = Math.max(1, Math.round(sizeMm.width / mmPerPx));
  const heightPx = Math.max(1, Math.round(sizeMm.height / mmPerPx));
  const imageToPlane: AffineMatrix = [mmPerPx, 0, 0, mmPerPx, boundsMm.minX, boundsMm.minY];

  const surface = createSurface(skia, { width: widthPx, height: heightPx });
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color(OUT_OF_VIEW_COLOR));
    for (let minY = 0; minY < heightPx; minY += TILE_SIDE_PX) {
      await yieldToEventLoop(signal);
      for (let minX = 0; minX < widthPx; minX += TILE_SIDE_PX) {
        const tile = { minX, minY, maxX: minX + TILE_SIDE_PX, maxY: minY + TILE_SIDE_PX };
        drawTile(canvas, view, tile, imageToPlane);
      }
    }
    await yieldToEventLoop(signal);
    return { jpegBytes: encodeJpeg(surface), widthPx, heightPx, imageToPlane };
  } finally {
    surface.dispose();
  }
}

/** Returns the part of the plane that is in view, short of the horizon. */
function getViewBounds({ image, mapping }: PlaneView): Bounds {
  const getPixelAreaMm2 = (point: Point): number =>
    getDeterminant(linearizeImageToPlane(mapping, point));
  const centerAreaMm2 = getPixelAreaMm2({ x: image.width / 2, y: image.height / 2 });
  const fractions = range(VIEW_SAMPLE_COUNT + 1).map((index) => index / VIEW_SAMPLE_COUNT);
  const samples = cross(fractions, fractions, (x, y) => ({
    x: x * image.width,
    y: y * image.height,
  })).filter((point) => {
    const areaRatio = getPixelAreaMm2(point) / centerAreaMm2;
    return areaRatio > 0 && areaRatio < MAX_PIXEL_AREA_RATIO;
  });
  return getBounds(samples.map((point) => mapImageToPlane(mapping, point)));
}

export function rectifyOverview(
  skia: Skia,
  view: PlaneView,
  signal?: AbortSignal,
): Promise<RectifiedImage> {
  return rectifyBounds(skia, view, getViewBounds(view), OVERVIEW_SIDE_PX, signal);
}

export async function rectifyPiece(
  skia: Skia,
  view: PlaneView,
  outline: readonly PathPoint[],
  signal?: AbortSignal,
): Promise<RectifiedPieceImage> {
  const boundsMm = expandBounds(getBounds(flattenPath(outline, true)), PIECE_MARGIN_MM);
  const image = await rectifyBounds(skia, view, boundsMm, MAX_IMAGE_SIDE_PX, signal);
  const preview = await rectifyBounds(skia, view, boundsMm, PREVIEW_SIDE_PX, signal);
  return { ...image, previewJpegBytes: preview.jpegBytes };
}
