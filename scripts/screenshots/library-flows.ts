import type { Flow } from './flow';

const LONG_NAME = 'Grandmother’s 1952 wedding dress with the detachable train';

export const LIBRARY_FLOWS: Record<string, Flow> = {
  home: async (app, saveScreenshot) => {
    await saveScreenshot('home-empty');
    await app.tapButton('New Project');
    await saveScreenshot('home-new-project');
    await app.tapButton('Create');
    await saveScreenshot('home-new-project-error');
    await app.addSampleProjects();
    await saveScreenshot('home');
    await app.tapButton('Options for Linen shirt');
    await saveScreenshot('home-project-menu');
    await app.tapButton('Delete');
    await saveScreenshot('home-delete');
    await app.addSampleProjects();
    await app.createProject(LONG_NAME);
    await saveScreenshot('workspace-empty');
    await app.tapButton('Back');
    await saveScreenshot('home-long-list');
    await app.fillField('Search projects', 'kimono');
    await saveScreenshot('home-no-results');
    await app.tapButton('Clear search');
    await app.setOptions({ isOnline: false, hasSupportUrl: true });
    await app.tapButton('Help');
    await saveScreenshot('home-help-offline');
  },

  settings: async (app, saveScreenshot) => {
    await app.tapButton('Settings');
    await saveScreenshot('settings');
    await app.tapButton('Privacy');
    await saveScreenshot('settings-privacy');
    await app.tapButton('Back');
    await app.tapButton('Open-source licences');
    await saveScreenshot('settings-licenses');
    await app.tapButton('Back');
    await app.tapButton('Capture guide');
    for (const pageNumber of [1, 2, 3, 4]) {
      await saveScreenshot(`guide-${pageNumber}`);
      await app.tapButton(/Next|Got it/);
    }
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.tapButton('Restore a backup');
    await (await fileChooser).setFiles('package.json');
    await saveScreenshot('settings-restore-refused');
  },

  paywall: async (app, saveScreenshot) => {
    await app.setOptions({ billingMode: 'unavailable' });
    await app.tapButton('Upgrade');
    await saveScreenshot('paywall-unavailable');
    await app.tapButton('Close');
    await app.setOptions({ billingMode: 'ok' });
    await app.tapButton('Upgrade');
    await saveScreenshot('paywall');
    for (const billingMode of ['offline', 'slow'] as const) {
      await app.setOptions({ billingMode });
      await app.tapButton('Restore purchases');
      await saveScreenshot(`paywall-${billingMode}`);
    }
    await app.getButton('Try again').waitFor();
    await saveScreenshot('paywall-timeout');
    await app.setOptions({ billingMode: 'ok' });
    await app.tapButton('Subscribe');
    await saveScreenshot('home-premium');
    await app.tapButton('Premium');
    await saveScreenshot('paywall-premium');
  },

  errors: async (app, saveScreenshot) => {
    await app.page.goto('/no-such-page');
    await app.getText('Page not found').waitFor();
    await saveScreenshot('error-unknown-route');
    await app.page.goto('/projects/no-such-project');
    await app.getText('Project not found').waitFor();
    await saveScreenshot('error-unknown-project');
    await app.addSampleProjects(8);
    await app.page.evaluate(() => window.oaktagDev.overwriteRecord('/project', 'damaged'));
    await app.restart();
    await saveScreenshot('error-damaged-project');
    // Search calls this during render, so the error boundary catches it.
    await app.page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
    await app.fillField('Search projects', 'shirt');
    await saveScreenshot('error-boundary');
    await app.page.evaluate(() => window.oaktagDev.overwriteRecord('schema-version', '999'));
    await app.page.evaluate(() => window.oaktagDev.waitUntilPersisted());
    await app.page.reload();
    await app.getText('Update Oaktag').waitFor();
    await saveScreenshot('error-newer-data');
  },
};
