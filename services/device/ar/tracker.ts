import type { ViroAnchor } from '@reactvision/react-viro';

import { findPlanePoint, getPlaneToImage, getTiltDeg } from '@/lib/camera/pinhole';
import type { ArFrame, CameraPose, LockedPlane, TrackingState } from '@/services/ar-session';
import type { Point, Size } from '@/types/geometry';

import { captureFrame } from './capture-frame';
import { createPlaneLock } from './plane-lock';
import { createReticleHistory } from './reticle-history';
import { toTrackingState } from './tracking-state';
import { createViewCalibration, type ViewCalibration } from './view-calibration';
import type { ViroRenderer } from './viro-renderer';
import { isPlaceholderPose, toPlanePose, type WorldPose } from './world-space';

export interface TrackerListeners {
  onPlane: (plane: LockedPlane) => void;
  onTrackingState: (state: TrackingState) => void;
  onCameraPose: (pose: CameraPose) => void;
}

/** Turns the events of one Viro navigator into measurements on a locked plane. */
export interface Tracker {
  /** The callback props of `ViroARScene`. */
  sceneHandlers: {
    ref: (scene: object | null) => void;
    onAnchorFound: (anchor: ViroAnchor) => void;
    onAnchorUpdated: (anchor: ViroAnchor) => void;
    onAnchorRemoved: (anchor?: ViroAnchor) => void;
    onCameraTransformUpdate: (pose: WorldPose) => void;
    onDepthReady: () => void;
    onTrackingUpdated: (stateCode: number, reasonCode: number) => void;
  };
  setViewSize: (size: Size) => void;
  hitTest: () => Point | null;
  captureFrame: () => Promise<ArFrame>;
  /** Silences the listeners, since events that are already queued still arrive afterwards. */
  stopTracking: () => void;
}

export function createTracker(renderer: ViroRenderer, listeners: TrackerListeners): Tracker {
  const planeLock = createPlaneLock();
  const reticleHistory = createReticleHistory();
  let view: { center: Point; calibration: ViewCalibration } | null = null;
  let trackingState: TrackingState | null = null;
  let trackedPose: WorldPose | null = null;
  let interruptionCount = 0;
  let hasDepthSensor = false;
  let firstScene: object | null = null;
  let isStopped = false;

  function discardPoses(): void {
    trackedPose = null;
    reticleHistory.clearPoints();
    interruptionCount++;
  }

  function stopTracking(): void {
    isStopped = true;
    discardPoses();
  }

  function setTrackingState(state: TrackingState): void {
    if (isStopped || state === trackingState) return;
    trackingState = state;
    discardPoses();
    listeners.onTrackingState(state);
  }

  /** On Android, Viro replaces a scene that was off screen, and the new one has another world. */
  function handleScene(scene: object | null): void {
    firstScene ??= scene;
    if (!scene || scene === firstScene) return;
    setTrackingState('unavailable');
    stopTracking();
  }

  function handlePose(pose: WorldPose): void {
    if (isStopped || !view || trackingState !== 'normal' || isPlaceholderPose(pose)) return;
    trackedPose = pose;
    view.calibration.refreshIfDue(pose);
    const intrinsics = view.calibration.getIntrinsics();
    if (!intrinsics) return;

    if (planeLock.tryLock(pose)) listeners.onPlane({ hasDepthSensor });
    const basis = planeLock.getBasis();
    if (!basis) return;

    const planePose = toPlanePose(pose, basis);
    const planeToView = getPlaneToImage(planePose, intrinsics);
    const reticlePoint = findPlanePoint(planeToView, view.center);
    reticleHistory.addPoint(reticlePoint);
    listeners.onCameraPose({ planeToView, reticlePoint, tiltDeg: getTiltDeg(planePose) });
  }

  async function captureTrackedFrame(): Promise<ArFrame> {
    const basis = planeLock.getBasis();
    if (!basis || !trackedPose) {
      throw new Error('captureFrame requires a locked plane and normal tracking');
    }
    const initialInterruptionCount = interruptionCount;
    const frame = await captureFrame(renderer, trackedPose, basis);
    if (interruptionCount !== initialInterruptionCount) {
      throw new Error('Tracking was interrupted during captureFrame');
    }
    return frame;
  }

  return {
    sceneHandlers: {
      ref: handleScene,
      onAnchorFound: planeLock.updateAnchor,
      onAnchorUpdated: planeLock.updateAnchor,
      onAnchorRemoved: (anchor) => {
        if (anchor) planeLock.removeAnchor(anchor.anchorId);
      },
      onCameraTransformUpdate: handlePose,
      onDepthReady: () => {
        hasDepthSensor = true;
      },
      onTrackingUpdated: (stateCode, reasonCode) =>
        setTrackingState(toTrackingState(stateCode, reasonCode)),
    },
    setViewSize: ({ width, height }) => {
      const center = { x: width / 2, y: height / 2 };
      view = { center, calibration: createViewCalibration(renderer, width) };
      discardPoses();
    },
    hitTest: reticleHistory.getPointBeforeTap,
    captureFrame: captureTrackedFrame,
    stopTracking,
  };
}
