import { Resvg } from '@resvg/resvg-js';

import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { flattenPath } from '@/lib/geometry/path';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { resampleRing } from '@/lib/geometry/ring';
import { refinePiece } from '@/lib/vision/edges/refine-piece';
import { createPlaneMapping } from '@/lib/vision/mapping/plane-mapping';

const WIDTH_MM = 180;
const HEIGHT_MM = 150;

export const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

/** A 140 × 110 mm piece, in the middle of the rendered view. */
export const PANEL = toPoints([20, 20], [160, 20], [160, 130], [20, 130]);

const toPolygon = (points) => `<polygon points="${points.map(({ x, y }) => [x, y]).join(' ')}"/>`;

/** Returns the SVG of a 10 mm grid that is turned by `angleDeg`. */
export function drawGrid(color, angleDeg) {
  const lines = Array.from({ length: 30 }, (_, index) => 10 * index - 50).map(
    (position) => `M${position} -50v300M-50 ${position}h300`,
  );
  return `<path d="${lines.join('')}" stroke="${color}" stroke-width="0.8" transform="rotate(${angleDeg} 90 75)"/>`;
}

/**
 * Renders a blurred view of one piece, and refines it from a coarse outline that is 2 mm off. The
 * layers are SVG in millimetres, from the bottom: `under`, the piece less `cuts`, `print` and `over`.
 */
export function refineRenderedPiece({
  outline = PANEL,
  coarseOutline = outline,
  background = '#2a6a48',
  material = '#eee6d0',
  opacity = 1,
  under = '',
  cuts = '',
  print = '',
  over = '',
  mmPerPixel = 0.4,
} = {}) {
  const { width, height, pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH_MM} ${HEIGHT_MM}"
      width="${WIDTH_MM / mmPerPixel}" height="${HEIGHT_MM / mmPerPixel}">
      <filter id="blur" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="0.3"/></filter>
      <mask id="piece"><g fill="white">${toPolygon(outline)}</g>${cuts}</mask>
      <g filter="url(#blur)">
        <rect width="100%" height="100%" fill="${background}"/>${under}
        <g mask="url(#piece)">
          <rect width="100%" height="100%" fill="${material}" opacity="${opacity}"/>${print}
        </g>${over}
      </g>
    </svg>`,
    { font: { loadSystemFonts: false } },
  ).render();
  return refinePiece(
    { width, height, data: new Uint8Array(pixels) },
    createPlaneMapping(toHomography(createScaling(mmPerPixel))),
    coarseOutline.map(({ x, y }) => ({ x: x + 1.6, y: y - 1.2 })),
  );
}

/** Returns the Hausdorff distance between a path and the `expected` polygon. */
export function getOutlineError(outline, expected = PANEL) {
  const actual = flattenPath(outline, true);
  const getErrors = (source, target) =>
    [...source, ...resampleRing(source, 2)].map(
      (point) => projectOntoPolyline(point, target, true).distance,
    );
  return Math.max(...getErrors(actual, expected), ...getErrors(expected, actual));
}
