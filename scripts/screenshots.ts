// Writes every screen and state of the preview, in both themes and at two phone sizes.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@/e2e/support/browser-options';
import { PreviewApp } from '@/e2e/support/preview-app';
import { startPreviewServer } from '@/e2e/support/preview-server';

import { CAPTURE_FLOWS } from './screenshots/capture-flows';
import type { Flow } from './screenshots/flow';
import { LIBRARY_FLOWS } from './screenshots/library-flows';
import { PROJECT_FLOWS } from './screenshots/project-flows';

const FLOWS = { ...LIBRARY_FLOWS, ...PROJECT_FLOWS, ...CAPTURE_FLOWS };
const USAGE = `Usage: npm run screenshots -- --output-directory DIRECTORY [FLOW...]\nFlows: ${Object.keys(FLOWS).join(', ')}`;
const STEP_TIMEOUT_MS = 90_000;

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
];

async function runFlow(
  browser: Browser,
  baseURL: string,
  flow: Flow,
  outputDirectory: string,
): Promise<void> {
  for (const { viewport, safeAreaInsets } of PHONES) {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      viewport,
      baseURL,
      deviceScaleFactor: 2,
    });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    page.on('pageerror', (error) => console.error(error));
    const app = new PreviewApp(page);
    await app.launch({ safeAreaInsets });
    await flow(app, async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await app.waitUntilSettled();
        await page.screenshot({
          path: join(
            outputDirectory,
            `${viewport.width}x${viewport.height}-${colorScheme}`,
            `${name}.png`,
          ),
        });
      }
    });
    await page.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'output-directory': { type: 'string' } },
    allowPositionals: true,
  });
  const outputDirectory = values['output-directory'];
  const flowNames = positionals.length > 0 ? positionals : Object.keys(FLOWS);
  if (outputDirectory === undefined || flowNames.some((name) => !(name in FLOWS))) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }

  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const name of flowNames) {
      console.log(`Running flow "${name}"`);
      await runFlow(browser, server.url, FLOWS[name], outputDirectory);
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

void main();
