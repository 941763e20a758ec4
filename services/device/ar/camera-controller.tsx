import type { ReactElement } from 'react';

import { createMutex } from '@/lib/mutex';
import type { ArSession } from '@/services/ar-session';

import { captureStill } from './capture-still';
import { StillCamera } from './still-camera';
import { createTracker, type TrackerListeners } from './tracker';
import { ViroCamera } from './viro-camera';
import { createViroRenderer } from './viro-renderer';

/** Runs one mount of `CameraView`: tracking first, and then the still if it is requested. */
export interface CameraController extends Pick<
  ArSession,
  'hitTest' | 'captureFrame' | 'captureStill'
> {
  stopCamera: () => void;
}

/** `showCamera` replaces the native camera view, or removes it if given null. */
export function startCameraController(
  listeners: TrackerListeners,
  showCamera: (camera: ReactElement | null) => void,
): CameraController {
  const renderer = createViroRenderer();
  const tracker = createTracker(renderer, listeners);
  // Frames and the still share a queue, so that no screenshot is pending when Viro unmounts.
  const runCapture = createMutex();
  const cancellation = new AbortController();

  async function switchToStill(): Promise<Uint8Array> {
    tracker.stopTracking();
    try {
      return await captureStill(
        (props) => showCamera(<StillCamera {...props} />),
        cancellation.signal,
      );
    } finally {
      stopCamera();
    }
  }

  function stopCamera(): void {
    if (cancellation.signal.aborted) return;
    cancellation.abort();
    tracker.stopTracking();
    showCamera(null);
  }

  showCamera(<ViroCamera tracker={tracker} onNavigator={renderer.setNavigator} />);
  return {
    hitTest: tracker.hitTest,
    captureFrame: () => runCapture(tracker.captureFrame),
    captureStill: () => runCapture(switchToStill),
    stopCamera,
  };
}
