import { range } from 'd3-array';

import { loadNodeSkia } from '@/dev/load-node-skia';
import { CancelledError } from '@/lib/async';
import { getBounds, getBoundsCorners, getBoundsSize } from '@/lib/geometry/bounds';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { UserFacingError } from '@/lib/user-facing-error';
import {
  drawMat,
  fillDisc,
  fillRectangle,
  fillTable,
  getRoundedBox,
  PAPER,
  renderFrame,
  WALNUT,
} from '@/testing/table-drawings';

import { createSkiaContourService } from './skia-contour-service';

const KNOTS = range(900).map((index) =>
  fillDisc(
    '#00000030',
    ((index ** 2 * 7.31) % 900) - 50,
    (index ** 2 * 3.77 + index * 17) % 450,
    3,
  ),
);
const TABLE = [fillTable(WALNUT), ...KNOTS];
const PIECE_BOX = [60, 120, 200, 180];
const PIECE = fillRectangle(PAPER, ...PIECE_BOX);
const TABLE_FRAME = renderFrame([...TABLE, PIECE]);
const MAT_FRAME = renderFrame([...TABLE, drawMat(25, 35, 560, 390), PIECE]);
const STILL_BYTES = renderFrame([...TABLE, PIECE], { pixelsPerMm: 3, leftMm: 10 }).imageBytes;

let skia;
let service;
beforeAll(async () => {
  skia = await loadNodeSkia();
  service = createSkiaContourService(skia);
});
afterEach(() => jest.restoreAllMocks());

const getBoxes = ({ pieces }) => pieces.map(({ outline }) => getRoundedBox(outline, 1));

function getSizes({ pieces }) {
  return pieces.map(({ outline }) =>
    Object.values(getBoundsSize(getBounds(outline))).map(Math.round),
  );
}

/** Returns a function that counts the images decoded from now on that are still in memory. */
function trackDecodedImages() {
  const decode = jest.spyOn(skia.Image, 'MakeImage');
  return () => decode.mock.results.filter(({ value }) => !value.ref.isDeleted()).length;
}

describe('detectLive', () => {
  test('outlines a piece on a mat, and not the mat', async () => {
    const { outlines } = await service.detectLive(MAT_FRAME);

    expect(outlines.map((outline) => getRoundedBox(outline, 5))).toEqual([PIECE_BOX]);
  });

  test('keeps the corners of a rectangle sharp', async () => {
    const [outline] = (await service.detectLive(TABLE_FRAME)).outlines;

    for (const corner of getBoundsCorners({ minX: 60, minY: 120, maxX: 260, maxY: 300 })) {
      expect(projectOntoPolyline(corner, outline, true).distance).toBeLessThan(1.5);
    }
  });

  test('keeps no image', async () => {
    const countImages = trackDecodedImages();

    await service.detectLive(TABLE_FRAME);

    expect(countImages()).toBe(0);
  });
});

describe('scanCapture', () => {
  const capture = { frame: TABLE_FRAME, stillBytes: STILL_BYTES };

  test.each([
    ['a still', STILL_BYTES],
    ['no still', null],
    ['a truncated still', STILL_BYTES.subarray(0, 5000)],
    ['a still of something else', renderFrame([fillTable('#888')]).imageBytes],
    ['a still that cuts the piece off', renderFrame([...TABLE, PIECE], { leftMm: 65 }).imageBytes],
  ])('locates the piece on the AR plane with %s', async (_, stillBytes) => {
    expect(getBoxes(await service.scanCapture({ frame: TABLE_FRAME, stillBytes }))).toEqual([
      PIECE_BOX,
    ]);
  });

  test('rectifies at the resolution of the still', async () => {
    const scan = await service.scanCapture(capture);

    const { imageToPlane } = await scan.rectifyPiece(scan.pieces[0].outline);

    expect(imageToPlane[0]).toBeCloseTo(1 / 3);
  });

  test('corrects an AR scale error of 2% from the mat', async () => {
    const frame = { ...MAT_FRAME, frameToPlane: [0.51, 0, 0, 0, 0.51, 0, 0, 0, 1] };

    expect(getSizes(await service.scanCapture({ frame, stillBytes: null }))).toEqual([[200, 180]]);
  });

  test('reports each stage once, in order', async () => {
    const stages = [];

    await service.scanCapture(capture, { onStage: (stage) => stages.push(stage) });

    expect(stages).toEqual(['decoding', 'registering', 'calibrating', 'segmenting', 'refining']);
  });

  test.each(['registering', 'calibrating', 'segmenting', 'refining'])(
    'keeps no image when cancelled while %s',
    async (lastStage) => {
      const countImages = trackDecodedImages();
      const controller = new AbortController();
      const onStage = (stage) => stage === lastStage && controller.abort();

      await expect(
        service.scanCapture(capture, { signal: controller.signal, onStage }),
      ).rejects.toThrow(CancelledError);

      expect(countImages()).toBe(0);
    },
  );

  test('keeps one image until the scan is disposed', async () => {
    const countImages = trackDecodedImages();
    const scan = await service.scanCapture(capture);
    expect(countImages()).toBe(1);

    scan.dispose();

    expect(countImages()).toBe(0);
  });
});

describe('detectPieceAt', () => {
  const capture = {
    frame: renderFrame([...TABLE, PIECE, fillRectangle(PAPER, 400, 100, 30, 40)]),
    stillBytes: null,
  };

  test('measures a piece that was too small to be listed', async () => {
    const scan = await service.scanCapture(capture);

    const { outline } = await scan.detectPieceAt({ x: 410, y: 120 });

    expect(getRoundedBox(outline, 1)).toEqual([400, 100, 30, 40]);
  });

  test('returns null for a piece that is already listed', async () => {
    const scan = await service.scanCapture(capture);

    expect(await scan.detectPieceAt({ x: 150, y: 200 })).toBeNull();
  });
});

describe('analyzePhoto', () => {
  const sheetPhoto = renderFrame([
    ...TABLE,
    fillRectangle('#fff', 40, 60, 297, 210),
    fillRectangle('#c89858', 400, 100, 120, 260),
  ]).imageBytes;
  const corners = getBoundsCorners({ minX: 80, minY: 120, maxX: 674, maxY: 540 });
  const a4 = { scaleSource: 'reference_rectangle', sizeMm: { width: 297, height: 210 } };

  test('scans again with another grid pitch after a scan is disposed', async () => {
    const analysis = await service.analyzePhoto(MAT_FRAME.imageBytes);
    (await analysis.scanPhoto({ scaleSource: 'mat_grid', gridPitchMm: 10 })).dispose();

    expect(getSizes(await analysis.scanPhoto({ scaleSource: 'mat_grid', gridPitchMm: 5 }))).toEqual(
      [[100, 90]],
    );
  });

  test('sizes a piece from the sheet that it found', async () => {
    const analysis = await service.analyzePhoto(sheetPhoto);

    expect(
      getSizes(await analysis.scanPhoto({ ...a4, corners: analysis.sheetCorners })),
    ).toContainEqual([120, 260]);
  });

  test('does not mirror the plane for anticlockwise corners', async () => {
    const analysis = await service.analyzePhoto(sheetPhoto);

    const scan = await analysis.scanPhoto({ ...a4, corners: [...corners].reverse() });

    const [[sheetLeft], [pieceLeft]] = getBoxes(scan);
    expect(pieceLeft).toBeGreaterThan(sheetLeft);
  });

  test.each([
    ['crossed corners', { ...a4, corners: [corners[0], corners[2], corners[1], corners[3]] }],
    ['a grid pitch without a mat', { scaleSource: 'mat_grid', gridPitchMm: 10 }],
  ])('refuses %s', async (_, calibration) => {
    const analysis = await service.analyzePhoto(sheetPhoto);

    await expect(analysis.scanPhoto(calibration)).rejects.toThrow(UserFacingError);
  });
});
