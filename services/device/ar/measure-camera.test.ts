import '@/testing/setup-property-tests';

import fc from 'fast-check';

import {
  getCameraTransform,
  PIXELS_PER_POINT,
  projectToPixel,
  VIEW_SIZE,
} from '@/testing/mock-viro';

import { measureCamera } from './measure-camera';

const CAMERA = { position: [0.3, 0.1, -0.8], tiltDeg: 40 };

const coordinateArbitrary = fc.double({ min: -5, max: 5, noNaN: true });
const angleArbitrary = fc.double({ min: -180, max: 180, noNaN: true });
const cameraArbitrary = fc.record({
  position: fc.tuple(
    coordinateArbitrary,
    fc.double({ min: 0.01, max: 1, noNaN: true }),
    coordinateArbitrary,
  ),
  yawDeg: angleArbitrary,
  tiltDeg: angleArbitrary,
  rollDeg: angleArbitrary,
});

function matchVector(vector) {
  return vector.map((component) => expect.closeTo(component, 4));
}

function measureStaticCamera(camera) {
  return measureCamera(async (point) => projectToPixel(camera, point), getCameraTransform(camera));
}

test('recovers any pose from single-precision pixels', async () => {
  await fc.assert(
    fc.asyncProperty(cameraArbitrary, async (camera) => {
      const { position, forward, up } = getCameraTransform(camera);

      expect((await measureStaticCamera(camera)).pose).toEqual({
        position: matchVector(position),
        forward: matchVector(forward),
        up: matchVector(up),
      });
    }),
  );
});

test('recovers the intrinsics of the projection matrix', async () => {
  const halfWidthPx = (VIEW_SIZE.width * PIXELS_PER_POINT) / 2;
  const halfHeightPx = (VIEW_SIZE.height * PIXELS_PER_POINT) / 2;

  expect((await measureStaticCamera(CAMERA)).intrinsics).toEqual({
    focalLengthX: expect.closeTo(3.3 * halfWidthPx),
    focalLengthY: expect.closeTo(3.3 * halfWidthPx),
    principalPoint: {
      x: expect.closeTo(0.98 * halfWidthPx),
      y: expect.closeTo(0.985 * halfHeightPx),
    },
  });
});

test('repeats a batch that spans two frames', async () => {
  const movedCamera = { ...CAMERA, position: [0.302, 0.1, -0.8] };
  let callCount = 0;
  const projectPoint = async (point) =>
    projectToPixel(callCount++ < 4 ? CAMERA : movedCamera, point);

  const { pose } = await measureCamera(projectPoint, getCameraTransform(CAMERA));

  expect(pose.position).toEqual(matchVector(movedCamera.position));
});

test('rejects the placeholder camera of a renderer that is not tracking', async () => {
  await expect(measureStaticCamera({ position: [0, 0, 0], tiltDeg: 90 })).rejects.toThrow(
    'tracked frame',
  );
});
