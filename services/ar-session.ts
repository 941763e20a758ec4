import type { ComponentType } from 'react';

import type { Subscribe } from '@/lib/emitter';
import type { Homography, Point } from '@/types/geometry';
import type { PlaneFrame } from '@/types/vision';

/** Every state other than `normal` pauses capture. */
export type TrackingState =
  'normal' | 'unavailable' | 'excessive_motion' | 'few_features' | 'low_light';

export interface LockedPlane {
  /** False where the platform cannot tell. */
  hasDepthSensor: boolean;
}

/** The camera relative to the locked plane, whose frame is in millimetres as seen from above. */
export interface CameraPose {
  /**
   * Plane millimetres to `CameraView` layout points. The homogeneous weight is positive for points
   * in front of the camera.
   */
  planeToView: Homography;
  /** The plane point at the centre of the view, or null if the centre is above the horizon. */
  reticlePoint: Point | null;
  /** The angle between the optical axis and straight down. */
  tiltDeg: number;
}

export interface ArFrame extends PlaneFrame {
  /** How far the view moved on the plane while the frame was taken. */
  motionMm: number;
}

export interface ArSession {
  isSupported: () => Promise<boolean>;
  /** Fills its parent. Mounting starts a session with a new plane frame; unmounting ends it. */
  CameraView: ComponentType;
  /** Reports the plane when it is locked. It stays locked until the session ends. */
  onPlane: Subscribe<LockedPlane>;
  /** Reports each change. A session that fails to start never reports `normal`. */
  onTrackingState: Subscribe<TrackingState>;
  /** Reports every camera frame while a plane is locked and tracking is normal. */
  onCameraPose: Subscribe<CameraPose>;
  /**
   * Returns the reticle's plane point from just before the call, because a tap shakes the phone.
   * Returns null without a locked plane and normal tracking.
   */
  hitTest: () => Point | null;
  /** Returns the current view as an image. Concurrent calls run one after the other. */
  captureFrame: () => Promise<ArFrame>;
  /**
   * Ends tracking and returns a JPEG of at most `MAX_IMAGE_SIDE_PX`, at any quarter turn.
   * `CameraView` must stay mounted meanwhile, and be remounted to track again.
   */
  captureStill: () => Promise<Uint8Array>;
}
