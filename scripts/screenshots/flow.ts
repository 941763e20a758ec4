import type { PreviewApp } from '@/e2e/support/preview-app';

/** Drives a freshly installed app through some states, and saves a screenshot of each. */
export type Flow = (
  app: PreviewApp,
  saveScreenshot: (name: string) => Promise<void>,
) => Promise<void>;
