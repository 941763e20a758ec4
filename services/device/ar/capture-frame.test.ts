import { File } from 'expo-file-system';

import { applyHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import {
  advanceTime,
  advanceUntilSettled,
  getSceneProps,
  mountLockedSession,
  mountSession,
  moveCamera,
  OVERHEAD_CAMERA,
  TABLE_POSITION,
} from '@/testing/device-ar-session';
import { createAnchor, mockViro, projectToPixel, TRACKING_CODES } from '@/testing/mock-viro';

jest.mock('@reactvision/react-viro', () => jest.requireActual('@/testing/mock-viro'));
jest.mock('./block-thread');
jest.useFakeTimers();

/** Clockwise as seen from above, with legs of 200 and 300 mm. Each is a world x and z offset. */
const TRIANGLE_MM = [
  { x: 0, y: 0 },
  { x: 200, y: 0 },
  { x: 0, y: 300 },
];
const EXPECTED_TRIANGLE = TRIANGLE_MM.map(({ x, y }) => ({
  x: expect.closeTo(x, 1),
  y: expect.closeTo(y, 1),
}));

/** Maps the pixels at which the camera sees the triangle back through the frame's homography. */
function measureTriangle(frame, camera, tableHeightM = TABLE_POSITION[1]) {
  return TRIANGLE_MM.map(({ x, y }) => {
    const worldPoint = [TABLE_POSITION[0] + x / 1000, tableHeightM, TABLE_POSITION[2] + y / 1000];
    return applyHomography(frame.frameToPlane, projectToPixel(camera, worldPoint));
  });
}

describe('frameToPlane', () => {
  test.each([0, 40, 135, 180, -100])(
    'gives a 200 × 300 mm triangle its true size, unmirrored, after a lock at a yaw of %i°',
    async (yawDeg) => {
      const { session } = await mountLockedSession({ ...OVERHEAD_CAMERA, yawDeg, tiltDeg: 20 });
      const camera = { position: [0.55, 0.35, -0.3], yawDeg: 25, tiltDeg: 28, rollDeg: 12 };
      moveCamera(camera);

      const triangle = measureTriangle(await advanceUntilSettled(session.captureFrame()), camera);

      expect(getDistance(triangle[0], triangle[1])).toBeCloseTo(200);
      expect(getDistance(triangle[0], triangle[2])).toBeCloseTo(300);
      expect(getSignedArea(triangle)).toBeCloseTo(30_000, 0);
    },
  );

  test('uses the corrected height of the plane', async () => {
    const { session } = await mountLockedSession();
    getSceneProps().onAnchorUpdated(createAnchor({ position: [0.5, -0.42, -0.7] }));

    const frame = await advanceUntilSettled(session.captureFrame());

    expect(measureTriangle(frame, OVERHEAD_CAMERA, -0.42)).toEqual(EXPECTED_TRIANGLE);
  });

  test('belongs to the moment of the screenshot, not to the end of its encoding', async () => {
    const { session } = await mountLockedSession();

    const pendingFrame = session.captureFrame();
    await advanceTime(100);
    moveCamera({ position: [0.35, 0.12, -0.8] });

    const frame = await advanceUntilSettled(pendingFrame);
    expect(measureTriangle(frame, OVERHEAD_CAMERA)).toEqual(EXPECTED_TRIANGLE);
  });
});

describe('motionMm', () => {
  async function captureWhileMovingTo(camera) {
    const { session } = await mountLockedSession();
    const pendingFrame = session.captureFrame();
    await advanceTime(100);
    moveCamera(camera);
    return advanceUntilSettled(pendingFrame);
  }

  test('is the distance of a sideways movement', async () => {
    const frame = await captureWhileMovingTo({ position: [0.307, 0.1, -0.8] });

    expect(frame.motionMm).toBeCloseTo(7);
  });

  test('includes a twist about the optical axis', async () => {
    const frame = await captureWhileMovingTo({ ...OVERHEAD_CAMERA, rollDeg: 3 });

    expect(frame.motionMm).toBeGreaterThan(5);
  });
});

describe('captureFrame', () => {
  test('deletes the screenshot after reading it', async () => {
    const { session } = await mountLockedSession();

    const { imageBytes } = await advanceUntilSettled(session.captureFrame());

    const { url } = await mockViro.takeScreenshot.mock.results.at(-1).value;
    expect(imageBytes.length).toBeGreaterThan(0);
    expect(new File(`file://${url}`).exists).toBe(false);
  });

  test('takes one screenshot at a time', async () => {
    const { session } = await mountLockedSession();
    mockViro.takeScreenshot.mockClear();

    const frames = Promise.all([session.captureFrame(), session.captureFrame()]);
    await advanceTime(100);

    expect(mockViro.takeScreenshot).toHaveBeenCalledTimes(1);
    expect(await advanceUntilSettled(frames)).toHaveLength(2);
  });

  test.each([
    [
      'reports failure',
      Promise.resolve({ success: false, url: null, errorCode: 4 }),
      'errorCode 4',
    ],
    ['wrote no file', Promise.resolve({ success: true, url: '/tmp/missing.png' }), 'not exist'],
    ['never settles', new Promise(() => {}), 'No result'],
  ])('rejects only the frame whose screenshot %s', async (_fault, result, message) => {
    const { session } = await mountLockedSession();
    mockViro.takeScreenshot.mockReturnValueOnce(result);

    await expect(advanceUntilSettled(session.captureFrame())).rejects.toThrow(message);
    await expect(advanceUntilSettled(session.captureFrame())).resolves.toHaveProperty('imageBytes');
  });

  test('rejects before a plane is locked', async () => {
    const { session } = await mountSession();

    await expect(session.captureFrame()).rejects.toThrow('locked plane');
  });

  test('rejects if tracking was lost meanwhile, even if it has recovered', async () => {
    const { session } = await mountLockedSession();

    const pendingFrame = session.captureFrame();
    await advanceTime(100);
    getSceneProps().onTrackingUpdated(...TRACKING_CODES.lostByMotion);
    getSceneProps().onTrackingUpdated(...TRACKING_CODES.normal);

    await expect(advanceUntilSettled(pendingFrame)).rejects.toThrow('interrupted');
  });
});
