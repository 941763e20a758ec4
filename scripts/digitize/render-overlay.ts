import {
  PaintStyle,
  PointMode,
  type Skia,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { applyAffine, createScaling, invertAffine } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { flattenPath } from '@/lib/geometry/path';
import { createSurface, encodeJpeg } from '@/lib/vision/image/render-image';
import { decodeImage } from '@/lib/vision/image/source-image';
import type { Point } from '@/types/geometry';
import type { Scan } from '@/types/vision';

const STROKE_WIDTH_PX = 3;
const MARK_RADIUS_PX = 10;

/** Returns a JPEG of the view from above, with everything that `scan` found drawn on it. */
export async function renderOverlay(skia: Skia, scan: Scan): Promise<Uint8Array> {
  const { jpegBytes, imageToPlane } = await scan.rectifyOverview();
  const planeToImage = invertAffine(imageToPlane);
  const overview = decodeImage(skia, jpegBytes);
  const surface = createSurface(skia, overview);
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH_PX);

  const drawPolygon = (points: readonly Point[], color: string): void => {
    paint.setColor(skia.Color(color));
    const pointsPx = [...points, points[0]].map((point) => applyAffine(planeToImage, point));
    canvas.drawPoints(PointMode.Polygon, pointsPx, paint);
  };
  const drawMarks = (points: readonly Point[], color: string): void => {
    paint.setColor(skia.Color(color));
    for (const point of points) {
      const { x, y } = applyAffine(planeToImage, point);
      canvas.drawCircle(x, y, MARK_RADIUS_PX, paint);
    }
  };

  try {
    overview.draw(canvas, toHomography(createScaling(1)));
    if (scan.grid) drawPolygon(scan.grid.square, 'red');
    for (const { outline, notches, drillHoles, grainline } of scan.pieces) {
      drawPolygon(flattenPath(outline, true), 'magenta');
      drawMarks(notches, 'orangered');
      drawMarks(drillHoles, 'blue');
      if (grainline) drawPolygon(grainline, 'deepskyblue');
    }
    return encodeJpeg(surface);
  } finally {
    paint.dispose();
    surface.dispose();
    overview.dispose();
  }
}
