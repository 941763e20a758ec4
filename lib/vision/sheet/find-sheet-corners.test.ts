import { getBoundsCorners } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import { createView, getCoverage, renderView } from '@/testing/plane-views';

import { findSheetCorners } from './find-sheet-corners';

const view = createView({ pixelsPerMm: 0.9, rollDeg: 20, tiltDeg: 25 });

/** Returns a photo of a rectangle, its exact corners, and a region that is some pixels off. */
async function photographRectangle(widthMm, heightMm, gray) {
  const [maxX, maxY] = [widthMm / 2, heightMm / 2];
  const image = await renderView(
    view,
    (x, y) => 130 + (gray - 130) * getCoverage(Math.min(maxX - Math.abs(x), maxY - Math.abs(y)), 2),
  );
  const corners = getBoundsCorners({ minX: -maxX, minY: -maxY, maxX, maxY }).map((corner) =>
    mapPlaneToImage(view.mapping, corner),
  );
  const region = corners.map(({ x, y }, index) => ({ x: x + index - 1, y: y + 2 }));
  return { pixels: image.readPixels(), corners, region };
}

it('locates the corners of an A4 sheet to within a quarter of a pixel', async () => {
  const { pixels, corners, region } = await photographRectangle(297, 210, 235);

  const found = findSheetCorners(pixels, [region]);

  const errorsPx = corners.map((corner) =>
    Math.min(...found.map((point) => getDistance(point, corner))),
  );
  expect(Math.max(...errorsPx)).toBeLessThan(0.25);
});

it('does not take dark fabric of the same shape for a sheet', async () => {
  const { pixels, region } = await photographRectangle(297, 210, 40);

  expect(findSheetCorners(pixels, [region])).toBeNull();
});

it('does not take a paper waistband for a sheet', async () => {
  const { pixels, region } = await photographRectangle(340, 90, 235);

  expect(findSheetCorners(pixels, [region])).toBeNull();
});
