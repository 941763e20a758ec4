import { findPlanePoint, getPlaneToImage } from '@/lib/camera/pinhole';
import { invertHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import type { ArFrame } from '@/services/ar-session';
import type { Homography } from '@/types/geometry';

import { measureCamera, type MeasuredCamera } from './measure-camera';
import type { ViroRenderer } from './viro-renderer';
import { type PlaneBasis, toPlanePose, type WorldPose } from './world-space';

/** Multiples of the principal point: two pixels on a diagonal, so that twist and zoom count too. */
const MOTION_SAMPLE_FACTORS = [0.5, 1.5];

function getPlaneToFrame({ pose, intrinsics }: MeasuredCamera, basis: PlaneBasis): Homography {
  return getPlaneToImage(toPlanePose(pose, basis), intrinsics);
}

/** Returns infinity if a sampled pixel is above the horizon. */
function getMotionMm(before: MeasuredCamera, after: MeasuredCamera, basis: PlaneBasis): number {
  const { x, y } = before.intrinsics.principalPoint;
  const distancesMm = MOTION_SAMPLE_FACTORS.map((factor) => {
    const pixel = { x: x * factor, y: y * factor };
    const start = findPlanePoint(getPlaneToFrame(before, basis), pixel);
    const end = findPlanePoint(getPlaneToFrame(after, basis), pixel);
    return start && end ? getDistance(start, end) : Infinity;
  });
  return Math.max(...distancesMm);
}

export async function captureFrame(
  renderer: ViroRenderer,
  recentPose: WorldPose,
  basis: PlaneBasis,
): Promise<ArFrame> {
  const before = await measureCamera(renderer.projectPoint, recentPose);
  // A batch queued directly behind the screenshot meets the camera that rendered it. The promise
  // of the screenshot resolves only after encoding, when the phone has moved on.
  const [imageBytes, camera] = await Promise.all([
    renderer.takeScreenshot(),
    measureCamera(renderer.projectPoint, before.pose),
  ]);
  const after = await measureCamera(renderer.projectPoint, camera.pose);
  return {
    imageBytes,
    frameToPlane: invertHomography(getPlaneToFrame(camera, basis)),
    motionMm: getMotionMm(before, after, basis),
  };
}
