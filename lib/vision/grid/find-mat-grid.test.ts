import { CancelledError } from '@/lib/async';
import { createScaling } from '@/lib/geometry/affine';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import {
  mapImageToPlane,
  mapPlaneToImage,
  transformPlane,
} from '@/lib/vision/mapping/plane-mapping';
import { createView, getGridCoverage, getLineCoverage, renderView } from '@/testing/plane-views';

import { findMatGrid } from './find-mat-grid';

const PAPER_GRAY = 230;
const getMatGray = (x, y) => 70 + 120 * getGridCoverage(x, y, 10);

/** Returns the length that the fitted grid gives to a 200 mm diagonal, in squares. */
async function measureDiagonal(pose, getGray) {
  const view = createView(pose);
  const grid = await findMatGrid(await renderView(view, getGray));
  const [start, end] = [-1, 1].map((sign) =>
    mapImageToPlane(grid.mapping, mapPlaneToImage(view.mapping, { x: sign * 80, y: sign * 60 })),
  );
  return getDistance(start, end);
}

it.each([
  ['light lines', {}, getMatGray],
  ['dark lines', { rollDeg: 45 }, (x, y) => 255 - getMatGray(x, y)],
  ['an oblique view', { rollDeg: 200, tiltDeg: 50 }, getMatGray],
  ['lens distortion', { k1: 0.03 }, getMatGray],
  ['12 px squares', { pixelsPerMm: 1.2, rollDeg: 7 }, getMatGray],
  [
    'a piece that divides the mat',
    { rollDeg: 3 },
    (x, y) => (Math.abs(x) < 65 ? PAPER_GRAY : getMatGray(x, y)),
  ],
  [
    'faint minor lines between bold ones',
    { pixelsPerMm: 1.5, rollDeg: 5 },
    (x, y) => 60 + 140 * getGridCoverage(x, y, 50, 1.2) + 35 * getGridCoverage(x, y, 10),
  ],
  [
    'a dot in each square',
    { rollDeg: 5 },
    (x, y) =>
      getMatGray(x, y) + 120 * getLineCoverage(x + 5, 10, 1.2) * getLineCoverage(y + 5, 10, 1.2),
  ],
])('measures in the smallest squares to within 0.2 mm with %s', async (_name, pose, getGray) => {
  expect(Math.abs(10 * (await measureDiagonal(pose, getGray)) - 200)).toBeLessThan(0.2);
});

it.each([
  ['a plain table', () => 120],
  ['gingham', (x, y) => 60 + 60 * getLineCoverage(x, 12, 6) + 60 * getLineCoverage(y, 12, 6)],
  ['floor tiles', (x, y) => 200 - 100 * getGridCoverage(x, y, 45, 1.5)],
  ['ribbed paper', (x) => 150 - 40 * getLineCoverage(x, 8, 1)],
  ['oblong cells', (x, y) => getMatGray(x, y / 1.5)],
  [
    'slightly puckered checked cloth',
    (x, y) => getMatGray(x + 0.22 * Math.sin(y / 7), y + 0.22 * Math.sin(x / 8)),
  ],
  ['wavy checked cloth', (x, y) => getMatGray(x + Math.sin(y / 17), y + Math.sin(x / 23))],
])('finds no mat on %s', async (_name, getGray) => {
  expect(await findMatGrid(await renderView(createView({ rollDeg: 4 }), getGray))).toBeNull();
});

describe('the square to confirm', () => {
  const view = createView({ rollDeg: 100 });
  let corners;

  beforeAll(async () => {
    const getTissueGray = (x, y) => 150 + 0.3 * getMatGray(x, y);
    const image = await renderView(view, (x, y) =>
      (Math.abs(x) < 45 ? getTissueGray : getMatGray)(x, y),
    );
    const { square } = await findMatGrid(image);
    corners = square.map((corner) => mapImageToPlane(view.mapping, corner));
  });

  it('is one clockwise square of the mat', () => {
    expect(getSignedArea(corners)).toBeCloseTo(100, 0);
  });

  it('is not under tissue paper', () => {
    expect(Math.min(...corners.map(({ x }) => Math.abs(x)))).toBeGreaterThan(45);
  });
});

it('refuses a grid to which AR gives no standard pitch', async () => {
  const view = createView();
  const arMapping = transformPlane(view.mapping, createScaling(10));

  expect(await findMatGrid(await renderView(view, getMatGray), { arMapping })).toBeNull();
});

it('can be cancelled', async () => {
  const controller = new AbortController();
  const search = findMatGrid(await renderView(createView(), getMatGray), {
    signal: controller.signal,
  });

  controller.abort();

  await expect(search).rejects.toThrow(CancelledError);
});
