import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { applyHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import {
  advanceTime,
  getSceneProps,
  lockTable,
  mountLockedSession,
  mountSession,
  moveCamera,
  OVERHEAD_CAMERA,
} from '@/testing/device-ar-session';
import {
  mockViro,
  PIXELS_PER_POINT,
  projectToPixel,
  TRACKING_CODES,
  VIEW_SIZE,
} from '@/testing/mock-viro';

jest.mock('@reactvision/react-viro', () => jest.requireActual('@/testing/mock-viro'));
jest.mock('./block-thread');
jest.useFakeTimers();

const OBLIQUE_CAMERA = { position: [0.45, 0.2, -0.5], yawDeg: 25, tiltDeg: 30, rollDeg: -8 };

describe('navigator', () => {
  test('uses autofocus and no hosted anchor service', async () => {
    await mountSession();

    expect(screen.getByTestId('viro-navigator').props).toMatchObject({
      autofocus: true,
      provider: 'none',
    });
  });

  test('enables depth only where it implies a sensor', async () => {
    await mountSession();

    expect(screen.getByTestId('viro-navigator').props.depthEnabled).toBe(Platform.OS === 'ios');
  });
});

describe('onTrackingState', () => {
  const limitedCode = Platform.select({ ios: 2, android: 1 });

  test.each([
    [3, 1, 'normal'],
    [limitedCode, 1, 'unavailable'],
    [limitedCode, 2, 'excessive_motion'],
    [limitedCode, 3, 'few_features'],
    [1, 4, 'low_light'],
  ])('reports state %i with reason %i as %s', async (stateCode, reasonCode, expected) => {
    const { trackingStates } = await mountSession();

    getSceneProps().onTrackingUpdated(stateCode, reasonCode);

    expect(trackingStates).toEqual([expected]);
  });

  test('reports only changes', async () => {
    const { trackingStates } = await mountSession();

    getSceneProps().onTrackingUpdated(1, 1);
    getSceneProps().onTrackingUpdated(2, 1);

    expect(trackingStates).toEqual(['unavailable']);
  });
});

describe('onPlane', () => {
  test('reports the lock once', async () => {
    const { planes } = await mountLockedSession();

    moveCamera(OVERHEAD_CAMERA);

    expect(planes).toEqual([{ hasDepthSensor: false }]);
  });

  test('reports a depth sensor once depth data has arrived', async () => {
    const { planes } = await mountSession();

    getSceneProps().onDepthReady();
    await lockTable();

    expect(planes).toEqual([{ hasDepthSensor: true }]);
  });

  test('locks although no screenshot can be written', async () => {
    const { planes } = await mountSession();
    mockViro.takeScreenshot.mockResolvedValue({ success: false, url: null, errorCode: 4 });

    await lockTable();

    expect(planes).toHaveLength(1);
  });

  test('locks after a projection that never settles has timed out', async () => {
    const { planes } = await mountSession();
    mockViro.project.mockReturnValueOnce(new Promise(() => {}));
    await lockTable();
    expect(planes).toHaveLength(0);

    await advanceTime(6000);
    moveCamera(OVERHEAD_CAMERA);
    await advanceTime(0);
    moveCamera(OVERHEAD_CAMERA);

    expect(planes).toHaveLength(1);
  });
});

describe('onCameraPose', () => {
  test('maps a plane point to where the renderer shows it, in layout points', async () => {
    const { poses } = await mountLockedSession();

    moveCamera(OBLIQUE_CAMERA);

    const pixel = projectToPixel(OBLIQUE_CAMERA, [0.38, -0.4, -0.65]);
    expect(applyHomography(poses.at(-1).planeToView, { x: 80, y: 150 })).toEqual({
      x: expect.closeTo(pixel.x / PIXELS_PER_POINT),
      y: expect.closeTo(pixel.y / PIXELS_PER_POINT),
    });
  });

  test('puts the reticle at the centre of the view, not at the principal point', async () => {
    const { poses } = await mountLockedSession();

    moveCamera(OBLIQUE_CAMERA);

    const { planeToView, reticlePoint } = poses.at(-1);
    expect(applyHomography(planeToView, reticlePoint)).toEqual({
      x: expect.closeTo(VIEW_SIZE.width / 2),
      y: expect.closeTo(VIEW_SIZE.height / 2),
    });
  });

  test('has no reticle point above the horizon', async () => {
    const { poses } = await mountLockedSession();

    moveCamera({ ...OVERHEAD_CAMERA, tiltDeg: 110 });

    expect(poses.at(-1)).toMatchObject({ reticlePoint: null, tiltDeg: expect.closeTo(110) });
  });

  test('pauses while tracking is limited', async () => {
    const { poses } = await mountLockedSession();

    getSceneProps().onTrackingUpdated(...TRACKING_CODES.limitedByMotion);
    moveCamera(OBLIQUE_CAMERA);

    expect(poses).toHaveLength(1);
  });

  test('ignores the identity pose that Android sends without tracking', async () => {
    const { poses } = await mountLockedSession();

    moveCamera({ position: [0, 0, 0], tiltDeg: 90 });

    expect(poses).toHaveLength(1);
  });
});

test('stops measuring when Viro replaces its scene, and with it the world', async () => {
  const { poses, trackingStates } = await mountLockedSession();

  act(screen.getByTestId('viro-navigator').props.onTabSwitch);
  getSceneProps().onTrackingUpdated(...TRACKING_CODES.normal);
  moveCamera(OBLIQUE_CAMERA);

  expect(trackingStates).toEqual(['normal', 'unavailable']);
  expect(poses).toHaveLength(1);
});

describe('hitTest', () => {
  test('measures the distance that the reticle travels on the plane', async () => {
    const { session } = await mountLockedSession();
    const start = session.hitTest();

    moveCamera({ position: [0.6, 0.1, -0.4] });
    await advanceTime(200);

    expect(getDistance(start, session.hitTest())).toBeCloseTo(500);
  });

  test('ignores the shake of the tap', async () => {
    const { session, poses } = await mountLockedSession();
    await advanceTime(500);

    moveCamera({ ...OVERHEAD_CAMERA, tiltDeg: 1 });
    await advanceTime(60);

    expect(session.hitTest()).toEqual(poses[0].reticlePoint);
  });

  test('returns null while tracking is lost', async () => {
    const { session } = await mountLockedSession();

    getSceneProps().onTrackingUpdated(...TRACKING_CODES.lostByFewFeatures);

    expect(session.hitTest()).toBeNull();
  });

  test('keeps its coordinates when tracking recovers', async () => {
    const { session } = await mountLockedSession();
    const expected = session.hitTest();

    getSceneProps().onTrackingUpdated(...TRACKING_CODES.lostByMotion);
    getSceneProps().onTrackingUpdated(...TRACKING_CODES.normal);
    moveCamera(OBLIQUE_CAMERA);
    moveCamera(OVERHEAD_CAMERA);
    await advanceTime(200);

    expect(session.hitTest()).toEqual(expected);
  });
});
