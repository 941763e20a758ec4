import type { Bounds, Point, Quadrilateral, Size } from '@/types/geometry';

export function createBounds(minX: number, minY: number, { width, height }: Size): Bounds {
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

/** Returns the axis-aligned bounds of `points`, which must not be empty. */
export function getBounds(points: readonly Point[]): Bounds {
  let { x: minX, y: minY } = points[0];
  let { x: maxX, y: maxY } = points[0];
  for (let index = 1; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function getBoundsSize(bounds: Bounds): Size {
  'worklet';
  return { width: bounds.maxX - bounds.minX, height: bounds.maxY - bounds.minY };
}

export function getBoundsCenter(bounds: Bounds): Point {
  'worklet';
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

/** Returns the corners clockwise from the top left. */
export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Quadrilateral {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** Returns the union of `boundsList`, which must not be empty. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return getBounds(boundsList.flatMap(getBoundsCorners));
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

/** Bounds that only touch count as overlapping. */
export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}
