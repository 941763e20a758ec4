import { renderPhoto } from '@/dev/camera/render-photo';
import { loadNodeSkia } from '@/dev/load-node-skia';
import { SCENES } from '@/dev/table/scenes';
import { createTableTexture } from '@/dev/table/table-texture';
import { createScaling } from '@/lib/geometry/affine';
import { transformPath } from '@/lib/piece/transform';
import { createSkiaContourService } from '@/services/skia-contour-service';
import { addExifOrientation } from '@/testing/exif-orientation';

import { createNodeContext } from './node-canvas';
import { createRandomSetup } from './random-setup';
import { scorePieces } from './score-pieces';
import { getExpectedPieces, simulateCapture } from './simulate-capture';

// A 3 MP still, so the error bounds here are wider than the benchmark's results at 12 MP.
const RESOLUTION_SCALE = 0.5;
const EXIF_ROTATE_CLOCKWISE = 6;

let contours;

beforeAll(async () => {
  contours = createSkiaContourService(await loadNodeSkia());
});

async function scanSetup(setup, capture = simulateCapture(setup, RESOLUTION_SCALE)) {
  const scan = await contours.scanCapture(capture);
  scan.dispose();
  return { scan, score: scorePieces(scan.pieces, getExpectedPieces(setup)) };
}

function expectAllPiecesWithin(score, { edgeErrorMm, lengthErrorMm }) {
  expect(score).toMatchObject({ foundCount: score.expectedCount, falseCount: 0 });
  for (const piece of score.pieces) {
    expect(piece.edgeErrorMm).toBeLessThan(edgeErrorMm);
    expect(piece.lengthErrorMm).toBeLessThan(lengthErrorMm);
  }
}

describe('an asymmetric piece on a dark table', () => {
  const setup = { scene: SCENES.dark_table, scaleError: 0, stillQuarterTurnCount: 3 };
  let capture;
  let result;

  beforeAll(async () => {
    capture = simulateCapture(setup, RESOLUTION_SCALE);
    result = await scanSetup(setup, capture);
  });

  it('is measured from a sideways still', () => {
    expectAllPiecesWithin(result.score, { edgeErrorMm: 0.5, lengthErrorMm: 1 });
  });

  it('is not mirrored', () => {
    const [piece] = result.scan.pieces;
    const mirrored = { ...piece, outline: transformPath(piece.outline, createScaling(-1, 1)) };
    expect(result.score.foundCount).toBe(1);
    expect(scorePieces([mirrored], getExpectedPieces(setup)).foundCount).toBe(0);
  });

  it('gets its notches as marks', () => {
    expect(result.score.pieces[0].notches).toMatchObject({ foundCount: 5, falseCount: 0 });
  });

  it('gets the drill holes inside its printed darts as marks', () => {
    expect(result.score.pieces[0].drillHoles).toMatchObject({ foundCount: 2, falseCount: 0 });
  });

  it('is measured from a non-square still with EXIF rotation', async () => {
    const stillBytes = addExifOrientation(capture.stillBytes, EXIF_ROTATE_CLOCKWISE);
    const { score } = await scanSetup(setup, { ...capture, stillBytes });
    expectAllPiecesWithin(score, { edgeErrorMm: 0.5, lengthErrorMm: 1 });
  });

  it.each([
    ['is missing', () => null],
    ['is not an image', () => new Uint8Array(100)],
    [
      'shows another piece',
      () => simulateCapture({ ...setup, scene: SCENES.rectangle }, 0.3).stillBytes,
    ],
  ])('is measured from the frame if the still %s', async (_, createStill) => {
    const { score } = await scanSetup(setup, { ...capture, stillBytes: createStill() });
    expectAllPiecesWithin(score, { edgeErrorMm: 0.7, lengthErrorMm: 2 });
  });
});

describe('a cutting mat', () => {
  it.each([
    ['cm_mat', 0.02, 10],
    ['inch_mat', -0.02, 12.7],
  ])('in scene %s removes an AR scale error of %d', async (name, scaleError, pitchMm) => {
    const { scan, score } = await scanSetup({ scene: SCENES[name], scaleError });
    expect(scan.grid).toMatchObject({ pitchMm, needsConfirmation: false });
    expectAllPiecesWithin(score, { edgeErrorMm: 0.6, lengthErrorMm: 1.5 });
  });
});

it.each([0, 1])(
  'finds the pieces of random scene %d despite tilt, blur and noise',
  async (seed) => {
    const { score } = await scanSetup(createRandomSetup(seed));
    expectAllPiecesWithin(score, { edgeErrorMm: 0.7, lengthErrorMm: 2 });
  },
);

it.each([
  ['empty', false],
  ['cut_off', true],
])('returns no piece from scene %s', async (name, hasCutOffPiece) => {
  const setup = { scene: SCENES[name], scaleError: 0 };
  const { scan } = await scanSetup(setup, simulateCapture(setup, 0.3));
  expect(scan).toMatchObject({ pieces: [], hasCutOffPiece });
});

it('measures pieces beside an A4 sheet in a non-square photo with EXIF rotation', async () => {
  const scene = SCENES.a4_sheet;
  const sizePx = { width: 1512, height: 2016 };
  const sidewaysBytes = renderPhoto(
    createTableTexture(scene, 3000, createNodeContext),
    { placement: scene.camera, sizePx, quarterTurnCount: 3 },
    createNodeContext,
  );

  const analysis = await contours.analyzePhoto(
    addExifOrientation(sidewaysBytes, EXIF_ROTATE_CLOCKWISE),
  );
  const { pieces } = await analysis.scanPhoto({
    scaleSource: 'reference_rectangle',
    corners: analysis.sheetCorners,
    sizeMm: { width: 297, height: 210 },
  });
  analysis.dispose();

  expect(analysis.sizePx).toEqual(sizePx);
  const score = scorePieces(pieces, getExpectedPieces({ scene, scaleError: 0 }));
  expectAllPiecesWithin(score, { edgeErrorMm: 1, lengthErrorMm: 2 });
});
