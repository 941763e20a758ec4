import fc from 'fast-check';

import { toRadians } from '@/lib/geometry/angle';
import { applyHomography } from '@/lib/geometry/homography';

import { findPlanePoint, getPlaneToImage, getTiltDeg } from './pinhole';

const INTRINSICS = { focalLengthX: 1000, focalLengthY: 1000, principalPoint: { x: 300, y: 400 } };

/** Returns a camera 500 mm above the origin, tilted towards the top of the plane. */
function createPose(tiltDeg) {
  const sine = Math.sin(toRadians(tiltDeg));
  const cosine = Math.cos(toRadians(tiltDeg));
  return { positionMm: [0, 0, -500], forward: [0, -sine, cosine], up: [0, -cosine, -sine] };
}

describe('getPlaneToImage', () => {
  test('shows the plane unmirrored, scaled by focal length over height', () => {
    const planeToImage = getPlaneToImage(createPose(0), INTRINSICS);

    expect(applyHomography(planeToImage, { x: 10, y: 30 })).toEqual({ x: 320, y: 460 });
  });
});

describe('findPlanePoint', () => {
  test('follows the optical axis to height × tan(tilt)', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 85 }), (tiltDeg) => {
        const planeToImage = getPlaneToImage(createPose(tiltDeg), INTRINSICS);

        expect(findPlanePoint(planeToImage, INTRINSICS.principalPoint)).toEqual({
          x: expect.closeTo(0),
          y: expect.closeTo(-500 * Math.tan(toRadians(tiltDeg))),
        });
      }),
    );
  });

  test('returns null above the horizon', () => {
    const planeToImage = getPlaneToImage(createPose(100), INTRINSICS);

    expect(findPlanePoint(planeToImage, INTRINSICS.principalPoint)).toBeNull();
  });
});

describe('getTiltDeg', () => {
  test('measures from straight down', () => {
    expect(getTiltDeg(createPose(35))).toBeCloseTo(35);
  });
});
