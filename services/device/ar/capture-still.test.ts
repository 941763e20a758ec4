import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { CancelledError, TimeoutError } from '@/lib/async';
import { advanceTime, advanceUntilSettled, mountLockedSession } from '@/testing/device-ar-session';
import { mockTakePicture } from '@/testing/mock-expo-camera';
import { decodeMockImage, writeMockImage } from '@/testing/mock-image-manipulator';

jest.mock('expo-camera', () => jest.requireActual('@/testing/mock-expo-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/mock-image-manipulator'));
jest.mock('@reactvision/react-viro', () => jest.requireActual('@/testing/mock-viro'));
jest.mock('./block-thread');
jest.useFakeTimers();

const STANDARD_PICTURE = { width: 3024, height: 4032, format: 'jpeg' };
const LARGE_PICTURE = { width: 6048, height: 8064, format: 'jpeg' };

/** Resolves to an object, so that awaiting it does not await the still. */
async function startStill() {
  const { session } = await mountLockedSession();
  const still = session.captureStill();
  await advanceTime(700);
  return { session, still };
}

function reportCameraReady() {
  fireEvent(screen.getByTestId('still-camera'), 'cameraReady');
}

beforeEach(() => {
  mockTakePicture.mockReset().mockImplementation(async () => writeMockImage(STANDARD_PICTURE));
});

test('opens the still camera only after Viro has had time to release it', async () => {
  const { session } = await mountLockedSession();

  session.captureStill().catch(() => {});
  await advanceTime(300);

  expect(screen.queryByTestId('viro-navigator')).toBeNull();
  expect(screen.queryByTestId('still-camera')).toBeNull();
});

test('lets a pending frame finish before it unmounts Viro', async () => {
  const { session } = await mountLockedSession();

  const frame = session.captureFrame();
  session.captureStill().catch(() => {});

  await expect(advanceUntilSettled(frame)).resolves.toHaveProperty('imageBytes');
});

describe.each([STANDARD_PICTURE, LARGE_PICTURE])('with a $width × $height sensor', (picture) => {
  async function takeStill() {
    const file = writeMockImage(picture);
    mockTakePicture.mockResolvedValue(file);
    const { still } = await startStill();
    reportCameraReady();
    return { bytes: await advanceUntilSettled(still), uri: file.uri };
  }

  test('returns a JPEG of at most 4032 px', async () => {
    expect(decodeMockImage((await takeStill()).bytes)).toEqual(STANDARD_PICTURE);
  });

  test('deletes the temporary file', async () => {
    expect(new File((await takeStill()).uri).exists).toBe(false);
  });
});

test('takes one picture although Android reports readiness repeatedly', async () => {
  const { still } = await startStill();

  reportCameraReady();
  reportCameraReady();
  await advanceUntilSettled(still);

  expect(mockTakePicture).toHaveBeenCalledTimes(1);
});

test('closes the still camera afterwards', async () => {
  const { still } = await startStill();

  reportCameraReady();
  await advanceUntilSettled(still);

  expect(screen.queryByTestId('still-camera')).toBeNull();
});

test.each([
  ['rejects, as on iOS after a failed start', () => Promise.reject(new Error('Not ready')), 1500],
  ['never settles, as on Android before binding', () => new Promise(() => {}), 7500],
])('retries in a new view if the picture %s', async (_fault, takePicture, retryDelayMs) => {
  mockTakePicture.mockImplementationOnce(takePicture);
  const { still } = await startStill();

  reportCameraReady();
  await advanceTime(retryDelayMs);
  reportCameraReady();

  expect(decodeMockImage(await advanceUntilSettled(still))).toEqual(STANDARD_PICTURE);
  expect(new Set(mockTakePicture.mock.contexts).size).toBe(2);
});

test('retries after a mount error', async () => {
  const { still } = await startStill();

  fireEvent(screen.getByTestId('still-camera'), 'mountError', { message: 'Camera in use' });
  await advanceTime(700);
  reportCameraReady();

  expect(decodeMockImage(await advanceUntilSettled(still))).toEqual(STANDARD_PICTURE);
});

test('times out if the camera never becomes ready', async () => {
  const { still } = await startStill();

  await expect(advanceUntilSettled(still)).rejects.toThrow(TimeoutError);
});

test('takes no picture after CameraView has unmounted', async () => {
  const { still } = await startStill();

  reportCameraReady();
  screen.unmount();

  await expect(advanceUntilSettled(still)).rejects.toThrow(CancelledError);
  expect(mockTakePicture).not.toHaveBeenCalled();
});
