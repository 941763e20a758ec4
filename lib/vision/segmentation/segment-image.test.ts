import { cross, range } from 'd3-array';

import { getArea, isPointInPolygon } from '@/lib/geometry/polygon';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import {
  blurLayer,
  drawMat,
  fillDisc,
  fillPolygon,
  fillRectangle,
  fillTable,
  getRoundedBox,
  PAPER,
  renderPlaneView,
  WALNUT,
} from '@/testing/table-drawings';

import { CAPTURE_PIXEL_COUNT, segmentAtPoint, segmentImage } from './segment-image';

const TABLE = fillTable(WALNUT);
const MAT = drawMat(60, 50, 480, 350);
const PIECE_BOX = [200, 120, 200, 180];
const PIECE = fillRectangle(PAPER, ...PIECE_BOX);
const SHADOW = fillPolygon('#00000066', '260,220 340,200 420,500 240,500');

async function segmentLayers(layers) {
  return segmentImage(await renderPlaneView(layers), CAPTURE_PIXEL_COUNT);
}

async function findBoxes(layers) {
  const { outlines } = await segmentLayers(layers);
  return outlines.map((outline) => getRoundedBox(outline));
}

function drawBands(color, period, width) {
  return range(0, 600, period).flatMap((offset) => [
    fillRectangle(color, offset, 0, width, 450),
    fillRectangle(color, 0, offset, 600, width),
  ]);
}

describe('segmentImage', () => {
  test.each([
    ['on a dark table', [TABLE, PIECE]],
    ['on a pale table', [fillTable('#d4d2cc'), PIECE]],
    ['of dark fabric', [fillTable('#c8a878'), fillRectangle('#1c2440', ...PIECE_BOX)]],
    ['on a mat', [TABLE, MAT, PIECE]],
    ['of the same colour as the table around the mat', [fillTable(PAPER), MAT, PIECE]],
    [
      'of tissue that the grid shows through',
      [TABLE, MAT, fillRectangle('#e8d8b890', ...PIECE_BOX)],
    ],
    ['on a dark board', [fillTable('#c8a878'), fillRectangle('#222', 100, 60, 400, 320), PIECE]],
    ['on checked cloth', [fillTable('#5a7aa0'), ...drawBands('#10204880', 110, 55), PIECE]],
    ['on floor tiles', [fillTable('#9a8f84'), ...drawBands('#555', 140, 5), PIECE]],
    ['across two backgrounds', [TABLE, fillRectangle('#3a8ab0', 300, 0, 300, 450), PIECE]],
    ['under a soft shadow', [fillTable('#a87848'), PIECE, blurLayer(10, SHADOW)]],
    ['under a hard shadow', [fillTable('#a87848'), PIECE, SHADOW]],
    ['under glare', [TABLE, PIECE, blurLayer(25, fillDisc('#ffffff99', 410, 200, 50))]],
    ['with a label on it', [TABLE, PIECE, fillRectangle('#d04040', 250, 170, 80, 60)]],
    ['beside a loose washer', [TABLE, MAT, PIECE, fillDisc(PAPER, 470, 200, 32, 10)]],
    ['beside a loose round weight', [TABLE, MAT, PIECE, fillDisc('#b08a30', 470, 200, 32)]],
    ['beside a square weight', [TABLE, MAT, PIECE, fillRectangle('#c33', 440, 170, 70, 70)]],
    ['beside a round steel weight', [TABLE, MAT, PIECE, fillDisc('#c4c2bc', 470, 200, 32)]],
    [
      'under two weights that together span it',
      [
        TABLE,
        PIECE,
        fillRectangle('#22a', 290, 100, 30, 110),
        fillRectangle('#c33', 280, 210, 30, 110),
      ],
    ],
    ['beside a cord', [TABLE, PIECE, fillRectangle(PAPER, 50, 360, 500, 8)]],
    ['beside a scrap under 50 × 50 mm', [TABLE, PIECE, fillRectangle(PAPER, 60, 60, 35, 35)]],
    [
      'with clutter beside the mat',
      [TABLE, drawMat(150, 50, 400, 350), PIECE, fillRectangle('#c33', 30, 100, 70, 140)],
    ],
    ['under a pen that crosses it', [TABLE, PIECE, fillRectangle('#22a', 160, 190, 280, 10)]],
    [
      'of striped fabric',
      [TABLE, PIECE, ...range(220, 400, 40).map((x) => fillRectangle('#4080e0', x, 120, 20, 180))],
    ],
    [
      'of spotted fabric',
      [
        TABLE,
        PIECE,
        ...cross(range(220, 400, 40), range(140, 300, 40), (x, y) => fillDisc('#c33', x, y, 8)),
      ],
    ],
  ])('finds only the piece %s', async (_, layers) => {
    expect(await findBoxes(layers)).toEqual([PIECE_BOX]);
  });

  test.each([
    ['an empty table', [TABLE]],
    ['an empty mat', [TABLE, MAT]],
    ['glare', [TABLE, blurLayer(20, fillDisc('#ffffffbb', 300, 200, 60))]],
    ['a hard shadow', [fillTable('#a87848'), SHADOW]],
  ])('finds nothing in %s', async (_, layers) => {
    expect(await segmentLayers(layers)).toEqual({ outlines: [], hasCutOffPiece: false });
  });

  test('finds a piece that overhangs two sides of the mat', async () => {
    const layers = [TABLE, drawMat(50, 110, 500, 230), fillRectangle(PAPER, 240, 60, 120, 330)];

    expect(await findBoxes(layers)).toEqual([[240, 60, 120, 330]]);
  });

  test('finds tissue on a mat that fills the view', async () => {
    const layers = [drawMat(-20, -20, 640, 490), fillRectangle('#e8d8b890', ...PIECE_BOX)];

    expect(await findBoxes(layers)).toEqual([PIECE_BOX]);
  });

  test('finds a strip as narrow as a collar stand', async () => {
    expect(await findBoxes([TABLE, fillRectangle(PAPER, 100, 200, 400, 20)])).toEqual([
      [100, 200, 400, 20],
    ]);
  });

  test('lists pieces that are 10 mm apart, the largest first', async () => {
    const layers = [TABLE, MAT, fillRectangle(PAPER, 90, 120, 100, 180), PIECE];

    expect(await findBoxes(layers)).toEqual([PIECE_BOX, [90, 120, 100, 180]]);
  });

  test('separates pieces that touch at a corner', async () => {
    expect(await findBoxes([TABLE, PIECE, fillRectangle(PAPER, 399, 299, 101, 101)])).toHaveLength(
      2,
    );
  });

  test('keeps a piece with a narrow waist whole', async () => {
    const hourglass = fillPolygon(
      PAPER,
      '200,120 400,120 400,150 306,210 400,270 400,300 200,300 200,270 294,210 200,150',
    );

    expect(await findBoxes([TABLE, hourglass])).toEqual([PIECE_BOX]);
  });

  test('leaves a narrow dart open', async () => {
    const { outlines } = await segmentLayers([
      TABLE,
      PIECE,
      fillPolygon(WALNUT, '290,301 300,170 310,301'),
    ]);

    expect(isPointInPolygon({ x: 300, y: 220 }, outlines[0])).toBe(false);
  });

  test('continues the edge under a weight that straddles it', async () => {
    const { outlines } = await segmentLayers([
      TABLE,
      MAT,
      PIECE,
      fillDisc('#1c1c1e', 400, 210, 32, 10),
    ]);

    expect(Math.abs(getArea(outlines[0]) - 200 * 180)).toBeLessThan(700);
  });

  test('restores a corner that a weight covers', async () => {
    const { outlines } = await segmentLayers([
      TABLE,
      MAT,
      PIECE,
      fillDisc('#b03030', 392, 128, 32),
    ]);

    expect(projectOntoPolyline({ x: 400, y: 120 }, outlines[0], true).distance).toBeLessThan(4);
  });

  test('keeps aligned pieces apart under a weight that lies on both', async () => {
    const neighbor = fillRectangle(PAPER, 90, 120, 100, 180);

    expect(
      await findBoxes([TABLE, MAT, neighbor, PIECE, fillDisc('#b03030', 195, 130, 30)]),
    ).toHaveLength(2);
  });

  test('finds a small piece beside a large one of the same paper', async () => {
    const layers = [TABLE, MAT, PIECE, fillRectangle(PAPER, 440, 170, 60, 60)];

    expect(await findBoxes(layers)).toEqual([PIECE_BOX, [440, 170, 60, 60]]);
  });

  test('finds a small piece in a shadow that misses the large one', async () => {
    const shadow = blurLayer(10, fillRectangle('#00000060', 420, -100, 300, 700));

    expect(
      await findBoxes([TABLE, MAT, PIECE, fillRectangle(PAPER, 450, 170, 60, 60), shadow]),
    ).toHaveLength(2);
  });

  test('finds a small coloured piece beside a reference sheet', async () => {
    expect(
      await findBoxes([TABLE, PIECE, fillRectangle('#3a8ab0', 440, 170, 60, 60)]),
    ).toHaveLength(2);
  });

  test('reports a piece that crosses the edge of the view, and does not return it', async () => {
    const layers = [
      TABLE,
      fillRectangle(PAPER, 400, 120, 300, 180),
      fillDisc('#222', 500, 200, 32),
    ];

    expect(await segmentLayers(layers)).toEqual({ outlines: [], hasCutOffPiece: true });
  });

  test('treats a piece as cut off when only a slanting strap leaves the view', async () => {
    expect(
      await findBoxes([TABLE, PIECE, fillPolygon(PAPER, '300,130 440,-10 480,-10 340,130')]),
    ).toEqual([]);
  });

  test('finds a piece that touches an object at the edge of the view', async () => {
    const layers = [TABLE, fillRectangle(PAPER, 20, 100, 300, 250), fillDisc(PAPER, -19, 220, 40)];

    expect(await findBoxes(layers)).toEqual([[20, 100, 300, 250]]);
  });
});

describe('segmentAtPoint', () => {
  test('finds a piece that is too small to be found unaided', async () => {
    const view = await renderPlaneView([TABLE, fillRectangle(PAPER, 60, 60, 30, 40)]);

    expect(getRoundedBox(await segmentAtPoint(view, { x: 70, y: 70 }))).toEqual([60, 60, 30, 40]);
  });

  test('finds the piece, not the weight, under a tap on its weight', async () => {
    const view = await renderPlaneView([TABLE, PIECE, fillDisc('#222', 300, 200, 30)]);

    expect(getRoundedBox(await segmentAtPoint(view, { x: 300, y: 200 }))).toEqual(PIECE_BOX);
  });

  test('returns null for a tap on the mat', async () => {
    expect(
      await segmentAtPoint(await renderPlaneView([TABLE, MAT]), { x: 300, y: 200 }),
    ).toBeNull();
  });
});
