import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createArSession } from '@/services/device/ar/ar-session';

import {
  createAnchor,
  getCameraTransform,
  mockViro,
  resetMockViro,
  SCREENSHOT_ENCODING_MS,
  TRACKING_CODES,
  VIEW_SIZE,
} from './mock-viro';

// Drives the device's AR session. The test file mocks Viro and turns on fake timers.

export const TABLE_POSITION = [0.3, -0.4, -0.8];
/** Looks straight down at `TABLE_POSITION` from 500 mm. */
export const OVERHEAD_CAMERA = { position: [0.3, 0.1, -0.8] };

const TIME_STEP_MS = 50;

/** Advances in steps, because React commits an update only when its `act` scope ends. */
export async function advanceTime(durationMs) {
  let remainingMs = durationMs;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
    remainingMs -= TIME_STEP_MS;
  } while (remainingMs > 0);
}

export async function advanceUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await advanceTime(TIME_STEP_MS);
  return promise;
}

export function getSceneProps() {
  return screen.getByTestId('viro-scene').props;
}

export function moveCamera(camera) {
  mockViro.camera = camera;
  getSceneProps().onCameraTransformUpdate(getCameraTransform(camera));
}

export async function mountSession() {
  resetMockViro();
  const session = createArSession();
  const events = { planes: [], trackingStates: [], poses: [] };
  session.onPlane((plane) => events.planes.push(plane));
  session.onTrackingState((state) => events.trackingStates.push(state));
  session.onCameraPose((pose) => events.poses.push(pose));
  render(<session.CameraView />, { wrapper: View });
  await advanceTime(0);
  return { session, ...events };
}

export async function lockTable(camera = OVERHEAD_CAMERA) {
  fireEvent(screen.getByTestId('viro-navigator'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  getSceneProps().onTrackingUpdated(...TRACKING_CODES.normal);
  moveCamera(camera);
  await advanceTime(SCREENSHOT_ENCODING_MS);
  getSceneProps().onAnchorFound(createAnchor({ position: TABLE_POSITION }));
  moveCamera(camera);
}

export async function mountLockedSession(camera) {
  const mounted = await mountSession();
  await lockTable(camera);
  return mounted;
}
