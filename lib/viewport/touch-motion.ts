import { toRadians } from '@/lib/geometry/angle';
import { getDirectionDeg, getDistance, interpolatePoints } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

/** How one or two fingers have moved since they touched down, in view points. */
export interface TouchMotion {
  isMultiTouch: boolean;
  /** The midpoint of the fingers at touch-down. */
  start: Point;
  /** The midpoint of the fingers now. */
  current: Point;
  /** The distance between the fingers at touch-down. */
  startSpan: number;
  scale: number;
  /** From -180 to 180. */
  rotationDeg: number;
}

/** Both lists hold the same fingers in the same order. Fingers after the second are ignored. */
export function getTouchMotion(
  startTouches: readonly Point[],
  touches: readonly Point[],
): TouchMotion {
  'worklet';
  const isMultiTouch = touches.length > 1;
  const secondIndex = isMultiTouch ? 1 : 0;
  const startSpan = getDistance(startTouches[0], startTouches[secondIndex]);
  const turnDeg =
    getDirectionDeg(touches[0], touches[secondIndex]) -
    getDirectionDeg(startTouches[0], startTouches[secondIndex]);
  return {
    isMultiTouch,
    start: interpolatePoints(startTouches[0], startTouches[secondIndex], 0.5),
    current: interpolatePoints(touches[0], touches[secondIndex], 0.5),
    startSpan,
    scale: startSpan > 0 ? getDistance(touches[0], touches[secondIndex]) / startSpan : 1,
    rotationDeg: ((turnDeg + 540) % 360) - 180,
  };
}

function getTwistTravel(motion: TouchMotion): number {
  'worklet';
  return Math.abs(toRadians(motion.rotationDeg)) * motion.startSpan;
}

/** Returns the largest of the pan, pinch and twist components of `motion`, in points. */
export function getTravel(motion: TouchMotion): number {
  'worklet';
  const pinchTravel = Math.abs(motion.scale - 1) * motion.startSpan;
  return Math.max(getDistance(motion.start, motion.current), pinchTravel, getTwistTravel(motion));
}

/** Returns whether the fingers have turned more than they have panned or pinched. */
export function isTwist(motion: TouchMotion): boolean {
  'worklet';
  return motion.isMultiTouch && getTwistTravel(motion) >= getTravel(motion);
}
