import type { PinholePose } from '@/lib/camera/pinhole';
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/lib/camera/vector3';

const MM_PER_M = 1000;
const WORLD_DOWN: Vector3 = [0, -1, 0];
/** A tracked camera is never this close to the world origin, except in its first frame. */
const ORIGIN_TOLERANCE_M = 1e-4;

/** A camera in Viro's world space, which is right-handed and in metres, with y up. */
export interface WorldPose {
  position: Vector3;
  forward: Vector3;
  up: Vector3;
}

/** Where plane space lies in world space. Its z axis points down. */
export interface PlaneBasis {
  origin: Vector3;
  xAxis: Vector3;
}

/** While it is not tracking, the renderer on Android puts its camera at the world origin. */
export function isPlaceholderPose({ position }: WorldPose): boolean {
  return Math.hypot(...position) < ORIGIN_TOLERANCE_M;
}

/** Returns the basis at `origin` whose x axis points to the right of the screen at `pose`. */
export function createPlaneBasis(origin: Vector3, pose: WorldPose): PlaneBasis {
  const right = getCrossProduct(pose.forward, pose.up);
  return { origin, xAxis: normalizeVector([right[0], 0, right[2]]) };
}

export function toPlanePose(pose: WorldPose, { origin, xAxis }: PlaneBasis): PinholePose {
  const yAxis = getCrossProduct(WORLD_DOWN, xAxis);
  const rotateVector = (vector: Vector3): Vector3 => [
    getDotProduct(vector, xAxis),
    getDotProduct(vector, yAxis),
    getDotProduct(vector, WORLD_DOWN),
  ];
  return {
    positionMm: scaleVector(rotateVector(subtractVectors(pose.position, origin)), MM_PER_M),
    forward: rotateVector(pose.forward),
    up: rotateVector(pose.up),
  };
}
