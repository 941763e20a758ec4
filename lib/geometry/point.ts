import type { Point } from '@/types/geometry';

import { toDegrees, toRadians } from './angle';

export function getDistance(start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the direction from `start` to `end`, clockwise from +x. */
export function getDirectionDeg(start: Point, end: Point): number {
  'worklet';
  return toDegrees(Math.atan2(end.y - start.y, end.x - start.x));
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function offsetPoint(origin: Point, directionDeg: number, distance: number): Point {
  'worklet';
  const directionRad = toRadians(directionDeg);
  return {
    x: origin.x + Math.cos(directionRad) * distance,
    y: origin.y + Math.sin(directionRad) * distance,
  };
}

export function translatePoint<Position extends Point>(point: Position, offset: Point): Position {
  return { ...point, x: point.x + offset.x, y: point.y + offset.y };
}
