import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type {} from '@/dev/preview/dev-controls';
import type { PreviewOptions } from '@/dev/preview/preview-options';
import type { Point } from '@/types/geometry';

/** Longer than a double tap, the pose delay of `hitTest`, and a sheet's or a zoom's animation. */
const SETTLE_DELAY_MS = 500;

/** Drives the browser preview as a user would, and its simulated phone through the dev controls. */
export class PreviewApp {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async launch(options: Partial<PreviewOptions> = {}): Promise<void> {
    // A development server would reload the page in the middle of a run when a file changes.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.goto('/');
    await this.getButton('New Project').waitFor();
    await this.setOptions({ isPanelHidden: true, ...options });
    await this.waitUntilSettled();
  }

  /** Reloads at Home, as after the app was killed. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => window.oaktagDev.waitUntilPersisted());
    await this.launch();
  }

  async setOptions(options: Partial<PreviewOptions>): Promise<void> {
    await this.page.evaluate((patch) => window.oaktagDev.setOptions(patch), options);
  }

  async addSampleProjects(projectCount?: number): Promise<void> {
    await this.page.evaluate((count) => window.oaktagDev.addSampleProjects(count), projectCount);
    await this.restart();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getCanvas(name: string): Locator {
    return this.page.getByRole('img', { name, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).tap();
    await this.waitUntilSettled();
  }

  async tapChip(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).tap();
    await this.waitUntilSettled();
  }

  async tapPoint({ x, y }: Point): Promise<void> {
    await this.page.touchscreen.tap(x, y);
    await this.waitUntilSettled();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async waitUntilSettled(): Promise<void> {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
  }

  async createProject(name: string): Promise<void> {
    await this.tapButton('New Project');
    await this.fillField('Project name', name);
    await this.tapButton('Create');
  }

  /** Opens a capture mode for the first time, which shows the guide. */
  async openCamera(mode: 'Auto-detect' | 'Trace manually'): Promise<void> {
    await this.tapButton('Add Piece');
    await this.tapButton(mode);
    await this.tapButton('Close guide');
  }

  async captureDetectedPieces(): Promise<void> {
    await this.getText(/found · hold still/).waitFor();
    await this.tapButton('Capture');
    await this.getCanvas('Detected pieces').waitFor();
  }

  /** Returns a measurement that Review shows in centimetres. */
  async readMeasurementMm(name: 'Width' | 'Height'): Promise<number> {
    const label = await this.page.getByLabel(`${name} `).getAttribute('aria-label');
    return 10 * Number(label?.split(' ')[1]);
  }

  /** Exports from the open Export sheet, and returns the file that is shared. */
  async exportFile(format: 'PDF' | 'SVG' | 'DXF'): Promise<Buffer> {
    await this.tapChip(format);
    const download = this.page.waitForEvent('download');
    await this.tapButton('Export');
    return readFile(await (await download).path());
  }

  async aimAt(tablePoint: Point): Promise<void> {
    await this.page.evaluate((point) => window.oaktagDev.aimAt(point), tablePoint);
    await this.waitUntilSettled();
  }

  async tracePoints(tablePoints: readonly Point[]): Promise<void> {
    await this.getButton('Add point').waitFor();
    for (const point of tablePoints) {
      await this.aimAt(point);
      await this.tapButton('Add point');
    }
  }
}
