import { expect } from '@playwright/test';

import { PATTERN_PIECES } from '@/dev/patterns/pattern-pieces';
import { measureOutline } from '@/lib/piece/measure';
import { createRectangle } from '@/testing/pieces';

import { test } from './support/fixtures';

async function expectRectangleSize(app, toleranceMm) {
  expect(Math.abs((await app.readMeasurementMm('Width')) - 200)).toBeLessThanOrEqual(toleranceMm);
  expect(Math.abs((await app.readMeasurementMm('Height')) - 300)).toBeLessThanOrEqual(toleranceMm);
}

test('3. Manual trace: a traced 200×300 mm rectangle is saved within ±3 mm', async ({ app }) => {
  await app.setOptions({ scene: 'rectangle' });
  await app.createProject('Bodice');
  await app.openCamera('Trace manually');
  await app.tracePoints(createRectangle(200, 300));
  await app.tapButton('Close Shape');
  await app.tapButton('Finish');

  await expectRectangleSize(app, 3);
  await app.tapButton('Save');
  await expect(app.getCanvas('Workspace')).toContainText('Piece 1');
});

test('5. Auto-detect: Review shows a contour and an image, and the image is kept', async ({
  app,
}) => {
  await app.setOptions({ scene: 'rectangle' });
  await app.createProject('Bodice');
  await app.openCamera('Auto-detect');
  await app.captureDetectedPieces();
  await app.tapButton('Accept');

  await expectRectangleSize(app, 3);
  await expect(app.getCanvas('Piece').locator('img')).toBeVisible();
  await app.tapButton('Save');
  await app.restart();
  await app.tapButton('Bodice');
  await expect(app.getCanvas('Workspace').locator('image')).toBeVisible();
});

test('6. Nothing to detect: the not-found message appears within 5 s', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ scene: 'empty', arMode: 'no_plane' });
  await app.createProject('Bodice');
  await app.openCamera('Auto-detect');
  // The page's clock is paused, so the limit holds however slow the machine is.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await app.setOptions({ arMode: 'supported' });
  while (!(await app.getButton('Capture').isVisible())) await page.clock.runFor(100);

  await page.clock.runFor(4800);

  await expect(
    app.getText('Piece not found — use contrasting background or trace manually.'),
  ).toBeVisible();
});

test('a photo of pieces on a mat is sized from the grid without AR', async ({ app }) => {
  await app.setOptions({ scene: 'inch_mat', arMode: 'unsupported' });
  await app.createProject('Bodice');
  await app.tapButton('Add Piece');
  await app.tapButton('Use a photo');
  await app.tapButton('Take a photo');
  await app.tapChip('½ in');
  await app.tapButton('Find pieces');
  await app.tapButton('Accept');

  const { heightMm } = measureOutline(PATTERN_PIECES.skirtPanel.outline);
  expect(Math.abs((await app.readMeasurementMm('Height')) - heightMm)).toBeLessThanOrEqual(1.5);
});
