import { CancelledError } from '@/lib/async';
import { applyHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import { mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import { createView, getCoverage, getGridCoverage, renderView } from '@/testing/plane-views';

import { registerStill } from './register-still';

const frameView = createView({ width: 240, height: 480, pixelsPerMm: 1.5, tiltDeg: 10 });
const getRectangleDistance = (x, y) => Math.min(50 - Math.abs(x), 100 - Math.abs(y));
const getBodiceDistance = (x, y) =>
  Math.min(getRectangleDistance(x, y), Math.hypot(x - 50, y + 90) - 45);
const getMatGray = (x, y) => 60 + 100 * getGridCoverage(x, y, 20, 1.5);

function createScene({
  getPieceDistance = getBodiceDistance,
  getTableGray = getMatGray,
  blurMm = 1.5,
} = {}) {
  return (x, y) => {
    const coverage = getCoverage(getPieceDistance(x, y), blurMm);
    return 220 * coverage + getTableGray(x, y) * (1 - coverage);
  };
}

function createStillView(turnDeg = 0) {
  const [width, height] = turnDeg % 180 === 0 ? [420, 560] : [560, 420];
  return createView({
    width,
    height,
    pixelsPerMm: 1.6,
    rollDeg: turnDeg + 3,
    tiltDeg: 4,
    target: { x: 12, y: -9 },
  });
}

async function registerScenes(frameScene, stillScene, stillView = createStillView(), signal) {
  return registerStill(
    await renderView(stillView, stillScene),
    await renderView(frameView, frameScene),
    signal,
  );
}

it.each([0, 90, 180, 270])('registers a darker still that is turned by %d°', async (turnDeg) => {
  const scene = createScene();
  const stillView = createStillView(turnDeg);
  const corner = { x: -50, y: 100 };

  const stillToFrame = await registerScenes(scene, (x, y) => 0.7 * scene(x, y), stillView);

  const framePoint = applyHomography(stillToFrame, mapPlaneToImage(stillView.mapping, corner));
  expect(getDistance(framePoint, mapPlaneToImage(frameView.mapping, corner))).toBeLessThan(0.15);
});

it.each([
  ['is featureless', () => 128],
  ['shows another piece', createScene({ getPieceDistance: (x, y) => 70 - Math.hypot(x, y) })],
  [
    'shows that the piece moved',
    createScene({ getPieceDistance: (x, y) => getBodiceDistance(x - 6, y - 6) }),
  ],
])('refuses a still that %s', async (_name, stillScene) => {
  expect(await registerScenes(createScene(), stillScene)).toBeNull();
});

describe('on a plain table', () => {
  const getTableGray = () => 60;
  const scene = createScene({ getTableGray });

  it('registers by the outline alone', async () => {
    expect(await registerScenes(scene, scene)).not.toBeNull();
  });

  it('refuses a still that is more blurred than the frame', async () => {
    expect(await registerScenes(scene, createScene({ getTableGray, blurMm: 5 }))).toBeNull();
  });

  it('refuses a rectangle, which also fits after a half turn', async () => {
    const rectangleScene = createScene({ getTableGray, getPieceDistance: getRectangleDistance });

    expect(await registerScenes(rectangleScene, rectangleScene)).toBeNull();
  });

  it('refuses an empty view', async () => {
    expect(await registerScenes(getTableGray, getTableGray)).toBeNull();
  });

  it('can be cancelled', async () => {
    await expect(
      registerScenes(scene, scene, createStillView(), AbortSignal.abort()),
    ).rejects.toThrow(CancelledError);
  });
});
