import type { Locator, Page } from '@playwright/test';

import { interpolatePoints, offsetPoint } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

const STEP_COUNT = 16;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The locator matches an element that is not visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Sends real touch events. `getTouches` returns the fingers' positions at a fraction of the
 * gesture, and `beforeRelease` runs while they are still down.
 */
async function performGesture(
  page: Page,
  getTouches: (fraction: number) => Point[],
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouches(step / STEP_COUNT).map((point, id) => ({ ...point, id })),
    });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragFinger(
  page: Page,
  start: Point,
  offset: Point,
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const end = { x: start.x + offset.x, y: start.y + offset.y };
  return performGesture(
    page,
    (fraction) => [interpolatePoints(start, end, fraction)],
    beforeRelease,
  );
}

export function twistFingers(page: Page, center: Point, angleDeg: number): Promise<void> {
  return performGesture(page, (fraction) =>
    [-60, 60].map((radius) => offsetPoint(center, angleDeg * fraction, radius)),
  );
}

export function pinchFingers(page: Page, center: Point, scale: number): Promise<void> {
  return performGesture(page, (fraction) =>
    [-40, 40].map((radius) => offsetPoint(center, 90, radius * (1 + (scale - 1) * fraction))),
  );
}
