import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo, restartApp } from '@/testing/screens/app';
import { openCamera, waitForSurfaceSetup } from '@/testing/screens/capture';
import { advanceTime, runAction, VIEW_SIZE } from '@/testing/screens/clock';
import {
  getButton,
  pressButton,
  queryHeading,
  returnToForeground,
} from '@/testing/screens/controls';
import {
  createProjectFixture,
  openProjectRoute,
  openWorkspace,
  writeSettings,
} from '@/testing/screens/project';

const SURFACE_GUIDANCE = 'Move phone slowly over the table';

let fixture;
let services;

beforeEach(() => {
  fixture = createProjectFixture();
  services = fixture.services;
});

async function openModeChooser() {
  writeSettings(services, { hasSeenCaptureGuide: true });
  await openWorkspace(fixture);
  await pressButton('Add Piece');
}

async function restartIntoCamera() {
  await restartApp(services);
  await navigateTo(`/projects/${fixture.projectId}/capture?mode=auto`);
  await waitForSurfaceSetup();
}

describe('without AR support', () => {
  beforeEach(() => services.ar.setSupported(false));

  test('both AR modes are disabled with an explanation, and a photo can be used', async () => {
    await openModeChooser();

    expect(screen.getByText(/^This phone doesn’t support AR/)).toBeOnTheScreen();
    expect(getButton('Auto-detect')).toBeDisabled();
    expect(getButton('Trace manually')).toBeDisabled();
    expect(getButton('Use a photo')).toBeEnabled();
  });

  test('a link to the camera starts no session', async () => {
    await openCamera(fixture, 'auto');

    expect(queryHeading('AR isn’t available')).toBeOnTheScreen();
    expect(services.ar.getState().phase).toBe('stopped');
  });
});

describe('the camera permission', () => {
  test.each([
    ['granted', 'Capture'],
    ['denied', 'Open Settings'],
  ])('a prompt that ends as %s leads to the button %s', async (promptResult, expectedLabel) => {
    services.cameraPermission.setStatus('undetermined');
    services.cameraPermission.setPromptResult(promptResult);
    await openModeChooser();

    await pressButton('Auto-detect');
    await waitForSurfaceSetup();

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('is checked again on return from the system settings', async () => {
    services.cameraPermission.setStatus('denied');
    await openModeChooser();
    await pressButton('Open Settings');
    expect(services.links.systemSettingsOpenCount).toBe(1);

    services.cameraPermission.setStatus('granted');
    await returnToForeground();

    expect(getButton('Auto-detect')).toBeEnabled();
  });

  test('is also required by a link to the camera', async () => {
    services.cameraPermission.setStatus('denied');

    await openCamera(fixture, 'manual');

    expect(getButton('Open Settings')).toBeOnTheScreen();
    expect(services.ar.getState().phase).toBe('stopped');
  });
});

describe('Surface Setup', () => {
  test('shows its guidance until a plane is locked, then leads on', async () => {
    services.ar.setPlaneLocks(false);
    await openCamera(fixture, 'manual');
    expect(screen.getByText(SURFACE_GUIDANCE)).toBeOnTheScreen();

    await runAction(() => services.ar.setPlaneLocks(true));
    expect(screen.getByText('Surface found')).toBeOnTheScreen();
    await waitForSurfaceSetup();

    expect(getButton('Add point')).toBeEnabled();
  });

  test('Cancel ends the session and returns to the Workspace', async () => {
    services.ar.setPlaneLocks(false);
    await openCamera(fixture, 'auto');

    await pressButton('Cancel');

    expect(getButton('Add Piece')).toBeOnTheScreen();
    expect(services.ar.getState().phase).toBe('stopped');
  });

  test.each([
    ['Try again', SURFACE_GUIDANCE],
    ['Use a photo', 'Photograph from above'],
  ])('a session that never starts offers %s', async (label, expectedText) => {
    services.ar.setSessionStarts(false);
    await openCamera(fixture, 'auto');
    await advanceTime(12_000);
    expect(queryHeading('AR didn’t start')).toBeOnTheScreen();

    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('one-time notices', () => {
  test('a phone without a depth sensor gets the accuracy notice once', async () => {
    services.ar.setDepthSensor(false);
    await openCamera(fixture, 'auto');
    expect(queryHeading('Accuracy may be lower')).toBeOnTheScreen();
    await pressButton('Got it');

    await restartIntoCamera();

    expect(getButton('Capture')).toBeOnTheScreen();
  });

  test('the capture guide precedes the first capture only', async () => {
    await openProjectRoute(fixture, 'capture?mode=auto');
    const nativeEvent = { contentOffset: { x: 3 * VIEW_SIZE.width } };
    fireEvent.scroll(screen.getByText('Lay pieces on your cutting mat'), { nativeEvent });
    expect(screen.getByLabelText('Page 4 of 4')).toBeOnTheScreen();
    await pressButton('Got it');

    await restartIntoCamera();

    expect(getButton('Capture')).toBeOnTheScreen();
  });
});
