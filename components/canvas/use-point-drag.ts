import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useLatestCallback } from '@/hooks/use-latest-callback';
import { getDistance } from '@/lib/geometry/point';
import { getContentOffset, toContentPoint } from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';

import type { DragTarget } from './drag-target';

/** The distance in view points within which a touch hits a point. */
export const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;

export interface PointDrag {
  index: number;
  /** The movement since touch-down, in content units. */
  offset: Point;
  /** The point's original position plus `offset`. */
  position: Point;
}

interface PointDragState {
  dragTarget: DragTarget;
  activeDrag: PointDrag | null;
}

function findNearestIndex(points: readonly Point[], target: Point, maxDistance: number): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = maxDistance;
  for (let index = 0; index < points.length; index++) {
    const distance = getDistance(points[index], target);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** Returns `points` with the dragged one at its current position. */
export function applyPointDrag(points: readonly Point[], drag: PointDrag | null): Point[] {
  return points.map((point, index) => (index === drag?.index ? drag.position : point));
}

/** Lets one finger drag any of `points`. The drag is React state, since it changes a drawing. */
export function usePointDrag(
  points: readonly Point[],
  onDragEnd: (drag: PointDrag) => void,
): PointDragState {
  const [activeDrag, setActiveDrag] = useState<PointDrag | null>(null);
  const draggedIndex = useSharedValue(-1);
  const latestDrag = useSharedValue<PointDrag | null>(null);

  const finishDrag = useLatestCallback((drag: PointDrag | null) => {
    setActiveDrag(null);
    if (drag) onDragEnd(drag);
  });

  const dragTarget: DragTarget = {
    beginDrag: (motion, viewport) => {
      'worklet';
      if (motion.isMultiTouch) return false;
      const touchPoint = toContentPoint(viewport, motion.start);
      draggedIndex.set(findNearestIndex(points, touchPoint, TOUCH_RADIUS / viewport.scale));
      return draggedIndex.get() >= 0;
    },
    updateDrag: (motion, viewport) => {
      'worklet';
      const index = draggedIndex.get();
      const offset = getContentOffset(viewport, motion);
      const position = { x: points[index].x + offset.x, y: points[index].y + offset.y };
      latestDrag.set({ index, offset, position });
      scheduleOnRN(setActiveDrag, latestDrag.get());
    },
    endDrag: () => {
      'worklet';
      scheduleOnRN(finishDrag, latestDrag.get());
    },
    cancelDrag: () => {
      'worklet';
      scheduleOnRN(finishDrag, null);
    },
  };

  return { dragTarget, activeDrag };
}
