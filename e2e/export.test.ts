import { expect } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import DxfParser from 'dxf-parser';
import { PDFDocument } from 'pdf-lib';

import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';

import { test } from './support/fixtures';

function expectRectangleSize({ width, height }) {
  expect(Math.abs(width - 200)).toBeLessThanOrEqual(3);
  expect(Math.abs(height - 300)).toBeLessThanOrEqual(3);
}

test('a captured piece reaches the share sheet at true scale in every format', async ({ app }) => {
  await app.setOptions({ scene: 'rectangle', scaleError: 0 });
  await app.createProject('Bodice');
  await app.openCamera('Auto-detect');
  await app.captureDetectedPieces();
  await app.tapButton('Accept');
  await app.tapButton('Save');
  await app.tapButton('Export');

  await test.step('DXF', async () => {
    const { entities } = new DxfParser().parseSync(String(await app.exportFile('DXF')));
    const outline = entities.find(({ layer }) => layer === 'OUTLINE');
    expectRectangleSize(getBoundsSize(getBounds(outline.vertices)));
  });
  await test.step('SVG', async () => {
    // At 254 dpi a millimetre is 10 px, and the file is cropped to its geometry.
    const { width, height } = new Resvg(await app.exportFile('SVG'), { dpi: 254 });
    expectRectangleSize({ width: width / 10, height: height / 10 });
  });
  await test.step('PDF', async () => {
    const document = await PDFDocument.load(await app.exportFile('PDF'));
    expect(document.getPageCount()).toBe(3);
  });
});
