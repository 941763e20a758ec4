import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

import { waitMs, withTimeout, yieldToEventLoop } from '@/lib/async';
import { consumeTemporaryFile, deleteIfExists } from '@/services/device/files';
import {
  type ImageFile,
  isOversized,
  JPEG_QUALITY,
  reduceImage,
} from '@/services/device/reduce-image';

import type { StillCameraProps } from './still-camera';

/** Includes the wait for the previous view to release the camera. */
const READY_TIMEOUT_MS = 3500;
/** No event reports that focus and exposure have settled. */
const FOCUS_DELAY_MS = 700;
/** On Android, a picture that is requested before the camera is bound never settles. */
const PICTURE_TIMEOUT_MS = 6000;

/** Replaces the current camera view with a new `StillCamera`. */
type MountCamera = (props: StillCameraProps) => void;

async function takePicture(mountCamera: MountCamera, signal: AbortSignal): Promise<ImageFile> {
  await yieldToEventLoop(signal);
  const camera = await withTimeout(
    new Promise<CameraView>((onReady, onError) => mountCamera({ onReady, onError })),
    READY_TIMEOUT_MS,
  );
  await waitMs(FOCUS_DELAY_MS);
  await yieldToEventLoop(signal);
  return withTimeout(camera.takePictureAsync({ quality: JPEG_QUALITY }), PICTURE_TIMEOUT_MS);
}

/** Tries twice, because the camera can still be held by the AR session on the first attempt. */
export async function captureStill(
  mountCamera: MountCamera,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const picture = await takePicture(mountCamera, signal).catch(() =>
    takePicture(mountCamera, signal),
  );
  if (!isOversized(picture)) {
    return withTimeout(consumeTemporaryFile(picture.uri), PICTURE_TIMEOUT_MS);
  }
  return reduceImage(picture).finally(() => deleteIfExists(new File(picture.uri)));
}
