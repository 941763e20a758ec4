import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // The AR overlay needs WebGL, which a machine without a GPU has only in software.
    args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
  };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
} satisfies BrowserContextOptions;
