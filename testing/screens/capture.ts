import { advanceTime, runAction } from './clock';
import { pressButton } from './controls';
import { openProjectRoute, writeSettings } from './project';

const SURFACE_SETUP_MS = 1000;

export function waitForSurfaceSetup() {
  return advanceTime(SURFACE_SETUP_MS);
}

/** Opens the camera in `mode`, for a user who has seen the guide, and waits for Surface Setup. */
export async function openCamera(fixture, mode) {
  writeSettings(fixture.services, { hasSeenCaptureGuide: true });
  await openProjectRoute(fixture, `capture?mode=${mode}`);
  await waitForSurfaceSetup();
}

export function aimAt({ services }, point) {
  return runAction(() => services.ar.aimAt(point));
}

export async function addTracePoints(fixture, points) {
  for (const point of points) {
    await aimAt(fixture, point);
    await pressButton('Add point');
  }
}
