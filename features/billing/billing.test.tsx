import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createFakeServices } from '@/dev/fake-services';
import { launchApp, restartApp } from '@/testing/screens/app';
import { advanceTime, runAction } from '@/testing/screens/clock';
import { getButton, pressButton, queryHeading, selectRadio } from '@/testing/screens/controls';
import {
  createProjectFixture,
  openWorkspace,
  readSettings,
  writeSettings,
} from '@/testing/screens/project';

function getExpiry(hourOffset) {
  return addHours(new Date(), hourOffset).toISOString();
}

describe('the Paywall', () => {
  async function openPaywall(mode, services = createFakeServices()) {
    services.billing.setMode(mode);
    await launchApp(services);
    await pressButton('Upgrade');
    return services;
  }

  test('a purchase returns to Home, which shows the Premium badge', async () => {
    await openPaywall('ok');

    await pressButton('Subscribe');

    expect(getButton('Premium')).toBeOnTheScreen();
  });

  test('a purchase is cached for an offline launch', async () => {
    const services = await openPaywall('ok');
    await pressButton('Subscribe');
    services.billing.setMode('offline');

    await restartApp(services);

    expect(getButton('Premium')).toBeOnTheScreen();
  });

  test('a purchase takes effect when storage is full', async () => {
    const { keyValueStorage } = await openPaywall('ok');
    keyValueStorage.setFull(true);

    await pressButton('Subscribe');

    expect(getButton('Premium')).toBeOnTheScreen();
  });

  test('a response from before a purchase does not revoke it', async () => {
    const services = createFakeServices();
    const staleEntitlement = await services.billing.getEntitlement();
    let resolveLaunchRequest;
    const launchRequest = new Promise((resolve) => (resolveLaunchRequest = resolve));
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(launchRequest);
    await openPaywall('ok', services);
    await pressButton('Subscribe');

    await runAction(() => resolveLaunchRequest(staleEntitlement));

    expect(getButton('Premium')).toBeOnTheScreen();
  });

  test('a cancelled purchase stays on the Paywall without Premium', async () => {
    await openPaywall('cancel');

    await pressButton('Subscribe');

    expect(getButton('Subscribe')).not.toBeBusy();
    expect(screen.getByText('You have 3 free exports left.')).toBeOnTheScreen();
  });

  test('Restore purchases finds a subscription', async () => {
    const { billing } = await openPaywall('ok');
    billing.setExpiresAt(getExpiry(24));

    await pressButton('Restore purchases');

    expect(getButton('Premium')).toBeOnTheScreen();
  });

  test('Restore purchases reports an expired subscription', async () => {
    await openPaywall('expired');

    await pressButton('Restore purchases');

    expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
  });

  test.each(['Subscribe', 'Restore purchases'])(
    '%s reports an unreachable store',
    async (label) => {
      await openPaywall('offline');

      await pressButton(label);

      expect(screen.getByText("You're offline")).toBeOnTheScreen();
    },
  );

  test('a build without billing explains why both buttons are disabled', async () => {
    await openPaywall('unavailable');

    expect(screen.getByText(/^Purchases aren’t available/)).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  test('a slow store shows a spinner for 15 s, then Try again', async () => {
    await openPaywall('slow');
    await pressButton('Subscribe');

    await advanceTime(14_500);
    expect(getButton('Subscribe')).toBeBusy();
    await advanceTime(500);

    expect(getButton('Subscribe')).not.toBeBusy();
    expect(getButton('Try again')).toBeOnTheScreen();
  });

  test('a purchase that succeeds after the timeout still grants Premium', async () => {
    await openPaywall('slow');
    await pressButton('Subscribe');

    await advanceTime(20_000);

    expect(getButton('Premium')).toBeOnTheScreen();
  });
});

describe('the export limit', () => {
  async function openExportSheet({ mode, freeExportsUsed = 3, cachedExpiresAt = null }) {
    const fixture = createProjectFixture({ name: 'Front' });
    fixture.services.billing.setMode(mode);
    writeSettings(fixture.services, { freeExportsUsed });
    fixture.stores.settings.getState().cacheEntitlement({
      isPremium: cachedExpiresAt !== null,
      productId: null,
      expiresAt: cachedExpiresAt,
      lastCheckedAt: getExpiry(-100),
    });
    await openWorkspace(fixture);
    await pressButton('Export');
    await selectRadio('SVG');
    return fixture.services;
  }

  test('a purchase resumes the export with the chosen options', async () => {
    const { sharing } = await openExportSheet({ mode: 'ok' });

    await pressButton('Export');
    await pressButton('Subscribe');

    expect(sharing.sharedFiles).toMatchObject([{ fileName: 'Bodice.svg' }]);
  });

  test('closing the Paywall returns to Export without exporting', async () => {
    const { sharing } = await openExportSheet({ mode: 'cancel' });

    await pressButton('Export');
    await pressButton('Subscribe');
    await pressButton('Close');

    expect(screen.getByText('0 free exports left')).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('a Premium export uses no free export', async () => {
    const services = await openExportSheet({
      mode: 'offline',
      freeExportsUsed: 1,
      cachedExpiresAt: getExpiry(24),
    });

    await pressButton('Export');

    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(readSettings(services).freeExportsUsed).toBe(1);
  });

  test.each([
    [71, 'Unlimited exports'],
    [73, '0 free exports left'],
  ])('offline, %i hours after the cached expiry, it shows "%s"', async (hourCount, expected) => {
    await openExportSheet({ mode: 'offline', cachedExpiresAt: getExpiry(-hourCount) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a subscription that the store reports as expired gets no grace period', async () => {
    await openExportSheet({ mode: 'expired', cachedExpiresAt: getExpiry(-24) });

    await pressButton('Export');

    expect(queryHeading('Oaktag Premium')).toBeOnTheScreen();
  });

  test('opening Export refreshes the entitlement', async () => {
    const fixture = createProjectFixture({ name: 'Front' });
    await openWorkspace(fixture);
    fixture.services.billing.setExpiresAt(getExpiry(24));

    await pressButton('Export');

    expect(screen.getByText('Unlimited exports')).toBeOnTheScreen();
  });

  test.each(['slow', 'offline', 'unavailable'])(
    'mode %s does not block a free export',
    async (mode) => {
      const { sharing } = await openExportSheet({ mode, freeExportsUsed: 2 });

      await pressButton('Export');

      expect(sharing.sharedFiles).toHaveLength(1);
    },
  );

  test('a slow store blocks the export, and Try again checks once more', async () => {
    const { billing } = await openExportSheet({ mode: 'slow' });
    expect(getButton('Export')).toBeBusy();
    await advanceTime(15_000);
    billing.setMode('ok');
    billing.setExpiresAt(getExpiry(24));

    await pressButton('Try again');

    expect(screen.getByText('Unlimited exports')).toBeOnTheScreen();
  });
});
