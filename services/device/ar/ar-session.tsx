import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CancelledError } from '@/lib/async';
import { createId } from '@/lib/create-id';
import { createEmitter } from '@/lib/emitter';
import { createMutex } from '@/lib/mutex';
import type { ArSession, CameraPose, LockedPlane, TrackingState } from '@/services/ar-session';

import { isArSupported } from './ar-support';
import { type CameraController, startCameraController } from './camera-controller';
import { CameraLease } from './camera-lease';

export function createArSession(): ArSession {
  const planes = createEmitter<LockedPlane>();
  const trackingStates = createEmitter<TrackingState>();
  const cameraPoses = createEmitter<CameraPose>();
  const listeners = {
    onPlane: planes.emit,
    onTrackingState: trackingStates.emit,
    onCameraPose: cameraPoses.emit,
  };
  const runExclusive = createMutex();
  let latestController: CameraController | null = null;

  function getController(): CameraController {
    if (!latestController) throw new CancelledError('CameraView is not mounted');
    return latestController;
  }

  function wrapInLease(camera: ReactElement): ReactElement {
    return (
      <CameraLease key={createId()} runExclusive={runExclusive}>
        {camera}
      </CameraLease>
    );
  }

  function CameraView(): ReactElement {
    const [content, setContent] = useState<ReactElement | null>(null);

    useLayoutEffect(() => {
      // A screen that is still animating out can overlap with this one.
      latestController?.stopCamera();
      latestController = startCameraController(listeners, (camera) =>
        setContent(camera && wrapInLease(camera)),
      );
      return latestController.stopCamera;
    }, []);

    return <View style={StyleSheet.absoluteFill}>{content}</View>;
  }

  return {
    isSupported: isArSupported,
    CameraView,
    onPlane: planes.subscribe,
    onTrackingState: trackingStates.subscribe,
    onCameraPose: cameraPoses.subscribe,
    hitTest: () => latestController?.hitTest() ?? null,
    captureFrame: async () => getController().captureFrame(),
    captureStill: async () => getController().captureStill(),
  };
}
