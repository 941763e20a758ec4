import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './preview-app';

/** Each test gets a freshly installed app, and fails if the app throws. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new PreviewApp(page);
    await app.launch();
    await runTest(app);
    expect(errors).toEqual([]);
  },
});
