import { expect } from '@playwright/test';

import { getDistance } from '@/lib/geometry/point';

import { test } from './support/fixtures';
import { dragFinger, getCenter, pinchFingers, twistFingers } from './support/touch';

async function locatePiece(app, name) {
  await app.waitUntilSettled();
  return getCenter(app.getText(name));
}

test.beforeEach(async ({ app }) => {
  await app.addSampleProjects(1);
  await app.tapButton('Linen shirt');
});

test('7. Arrange pieces: the position and rotation persist', async ({ app, page }) => {
  await app.tapPoint(await locatePiece(app, 'Sleeve'));
  await twistFingers(page, await locatePiece(app, 'Sleeve'), 90);
  await dragFinger(page, await locatePiece(app, 'Sleeve'), { x: 40, y: -90 });
  await app.tapButton('Zoom to fit');
  const expectedPosition = await locatePiece(app, 'Sleeve');

  await app.restart();
  await app.tapButton('Linen shirt');

  expect(getDistance(await locatePiece(app, 'Sleeve'), expectedPosition)).toBeLessThan(1);
  await app.tapPoint(expectedPosition);
  await expect(page.getByTestId('angle-readout')).toHaveValue('90°');
});

test('a dragged piece stays under the finger', async ({ app, page }) => {
  const start = await locatePiece(app, 'Front');

  await dragFinger(page, start, { x: 60, y: 25 });

  const expectedPosition = { x: start.x + 60, y: start.y + 25 };
  expect(getDistance(await locatePiece(app, 'Front'), expectedPosition)).toBeLessThan(1);
});

test('a pinch zooms by as much as the fingers spread', async ({ app, page }) => {
  const getSeparation = async () =>
    getDistance(await locatePiece(app, 'Front'), await locatePiece(app, 'Back'));
  const startSeparation = await getSeparation();

  await pinchFingers(page, { x: 195, y: 300 }, 1.5);

  expect((await getSeparation()) / startSeparation).toBeCloseTo(1.5, 1);
});
