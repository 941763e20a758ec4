import { normalizeDegrees } from '@/lib/geometry/angle';
import { getDirectionDeg, getDistance, offsetPoint } from '@/lib/geometry/point';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import { isTwist, type TouchMotion } from '@/lib/viewport/touch-motion';
import {
  getContentOffset,
  toContentPoint,
  toViewPoint,
  type Viewport,
} from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';
import type { Placement } from '@/types/piece';

// The functions here run on the UI thread. Lengths without a unit are in view points.

export const SELECTION_RING_MARGIN = 10;

/** The distance from the top of a piece to the centre of its rotate handle. */
export const ROTATE_HANDLE_OFFSET = 38;

const ROTATE_HANDLE_TOUCH_RADIUS = 24;

// A touch that misses every piece probes around itself, so that a narrow piece can be picked.
const HIT_PROBE_RADII = [2.5, 5, 7.5, 10];
const HIT_PROBE_DIRECTIONS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** As much of a piece as a gesture needs. Its points are in the piece's local frame. */
export interface HitShape {
  pieceId: string;
  placement: Placement;
  polygon: readonly Point[];
  topCenter: Point;
}

export interface PieceDrag {
  kind: 'move' | 'rotate_handle' | 'twist';
  pieceId: string;
  startPlacement: Placement;
}

function containsWorldPoint({ placement, polygon }: HitShape, point: Point): boolean {
  'worklet';
  const origin = { x: placement.posX, y: placement.posY };
  const directionDeg = getDirectionDeg(origin, point) - placement.rotationDeg;
  return isPointInPolygon(
    offsetPoint({ x: 0, y: 0 }, directionDeg, getDistance(origin, point)),
    polygon,
  );
}

/** Returns the frontmost of `shapes`, which are in drawing order, at or beside `worldPoint`. */
export function findShapeAt(
  shapes: readonly HitShape[],
  worldPoint: Point,
  viewport: Viewport,
): HitShape | undefined {
  'worklet';
  const probes = HIT_PROBE_RADII.flatMap((radius) =>
    HIT_PROBE_DIRECTIONS_DEG.map((directionDeg) =>
      offsetPoint(worldPoint, directionDeg, radius / viewport.scale),
    ),
  );
  return (
    shapes.findLast((shape) => containsWorldPoint(shape, worldPoint)) ??
    shapes.findLast((shape) => probes.some((probe) => containsWorldPoint(shape, probe)))
  );
}

export function getRotateHandlePoint(
  topCenter: Point,
  { posX, posY, rotationDeg }: Placement,
  viewport: Viewport,
): Point {
  'worklet';
  const origin = toViewPoint(viewport, { x: posX, y: posY });
  const onAxis = offsetPoint(origin, rotationDeg, topCenter.x * viewport.scale);
  return offsetPoint(onAxis, rotationDeg + 90, topCenter.y * viewport.scale - ROTATE_HANDLE_OFFSET);
}

function createDrag(kind: PieceDrag['kind'], { pieceId, placement }: HitShape): PieceDrag {
  'worklet';
  return { kind, pieceId, startPlacement: placement };
}

/** Returns what `motion` does to a piece, or null if it pans or zooms instead. */
export function classifyDrag(
  shapes: readonly HitShape[],
  selectedId: string | null,
  motion: TouchMotion,
  viewport: Viewport,
): PieceDrag | null {
  'worklet';
  const selected = shapes.find(({ pieceId }) => pieceId === selectedId);
  if (motion.isMultiTouch) {
    return selected && isTwist(motion) ? createDrag('twist', selected) : null;
  }
  if (selected) {
    const handlePoint = getRotateHandlePoint(selected.topCenter, selected.placement, viewport);
    if (getDistance(handlePoint, motion.start) <= ROTATE_HANDLE_TOUCH_RADIUS) {
      return createDrag('rotate_handle', selected);
    }
  }
  const touched = findShapeAt(shapes, toContentPoint(viewport, motion.start), viewport);
  return touched ? createDrag('move', touched) : null;
}

export function getDraggedPlacement(
  { kind, startPlacement }: PieceDrag,
  motion: TouchMotion,
  viewport: Viewport,
  snapDeg: number,
): Placement {
  'worklet';
  const { posX, posY, rotationDeg } = startPlacement;
  if (kind === 'move') {
    const offset = getContentOffset(viewport, motion);
    return { posX: posX + offset.x, posY: posY + offset.y, rotationDeg };
  }
  const pivot = toViewPoint(viewport, { x: posX, y: posY });
  const turnDeg =
    kind === 'twist'
      ? motion.rotationDeg
      : getDirectionDeg(pivot, motion.current) - getDirectionDeg(pivot, motion.start);
  const angleDeg = rotationDeg + turnDeg;
  const snappedDeg = snapDeg > 0 ? Math.round(angleDeg / snapDeg) * snapDeg : angleDeg;
  return { posX, posY, rotationDeg: normalizeDegrees(snappedDeg) };
}
