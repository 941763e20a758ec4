import { getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { clamp } from '@/lib/geometry/scalar';
import type { AffineMatrix, Bounds, Point, Size } from '@/types/geometry';

import type { TouchMotion } from './touch-motion';

/** In view points per content unit. For millimetres: 20 m to 15 mm across a phone. */
const MIN_SCALE = 0.02;
const MAX_SCALE = 24;

/** Keeps content visible in a view that is smaller than its padding, such as above a keyboard. */
const MIN_FIT_SIZE = 24;

/** Maps content to view points: scale, then translate by (`x`, `y`). */
export type Viewport = Record<'x' | 'y' | 'scale', number>;

export interface ViewPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

export function toViewPoint(viewport: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x: x * viewport.scale + viewport.x, y: y * viewport.scale + viewport.y };
}

export function toContentPoint(viewport: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x: (x - viewport.x) / viewport.scale, y: (y - viewport.y) / viewport.scale };
}

export function getContentToView({ x, y, scale }: Viewport): AffineMatrix {
  return [scale, 0, 0, scale, x, y];
}

/** Returns the viewport that shows `contentPoint` at `viewPoint`. */
export function anchorViewport(contentPoint: Point, viewPoint: Point, scale: number): Viewport {
  'worklet';
  return {
    x: viewPoint.x - contentPoint.x * scale,
    y: viewPoint.y - contentPoint.y * scale,
    scale,
  };
}

/** Returns the viewport that centres `bounds` in the padded view, as large as it fits. */
export function fitViewport(bounds: Bounds, viewSize: Size, padding: ViewPadding): Viewport {
  const contentSize = getBoundsSize(bounds);
  const width = Math.max(MIN_FIT_SIZE, viewSize.width - 2 * padding.horizontal);
  const height = Math.max(MIN_FIT_SIZE, viewSize.height - padding.top - padding.bottom);
  const scale = Math.min(width / contentSize.width, height / contentSize.height);
  const viewCenter = {
    x: viewSize.width / 2,
    y: (viewSize.height + padding.top - padding.bottom) / 2,
  };
  return anchorViewport(getBoundsCenter(bounds), viewCenter, clamp(scale, MIN_SCALE, MAX_SCALE));
}

/** Pans and zooms so that the content stays under the fingers. */
export function moveViewport(
  startViewport: Viewport,
  motion: Pick<TouchMotion, 'start' | 'current' | 'scale'>,
): Viewport {
  'worklet';
  const scale = clamp(startViewport.scale * motion.scale, MIN_SCALE, MAX_SCALE);
  return anchorViewport(toContentPoint(startViewport, motion.start), motion.current, scale);
}

/** Returns how far `motion` has travelled, in content units. */
export function getContentOffset(viewport: Viewport, { start, current }: TouchMotion): Point {
  'worklet';
  return { x: (current.x - start.x) / viewport.scale, y: (current.y - start.y) / viewport.scale };
}

/** Returns the widest strip of the view, in points, that `live` shows and `drawn` did not. */
export function getUncoveredMargin(drawn: Viewport, live: Viewport, viewSize: Size): number {
  'worklet';
  const { width, height } = viewSize;
  const topLeft = toViewPoint(live, toContentPoint(drawn, { x: 0, y: 0 }));
  const bottomRight = toViewPoint(live, toContentPoint(drawn, { x: width, y: height }));
  return Math.max(topLeft.x, topLeft.y, width - bottomRight.x, height - bottomRight.y);
}

/** Returns the content that is inside the view or within `margin` points of it. */
export function getVisibleBounds(viewport: Viewport, viewSize: Size, margin: number): Bounds {
  const min = toContentPoint(viewport, { x: -margin, y: -margin });
  const max = toContentPoint(viewport, { x: viewSize.width + margin, y: viewSize.height + margin });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}
