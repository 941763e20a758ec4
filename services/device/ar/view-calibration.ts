import { PixelRatio, Platform } from 'react-native';

import type { PinholeIntrinsics } from '@/lib/camera/pinhole';

import { measureCamera } from './measure-camera';
import type { ViroRenderer } from './viro-renderer';
import type { WorldPose } from './world-space';

/** Autofocus changes the focal length, so the intrinsics are measured again at this interval. */
const REFRESH_INTERVAL_MS = 1000;
/** The position of the width in a PNG file's IHDR chunk. */
const PNG_WIDTH_OFFSET_BYTES = 16;

export interface ViewCalibration {
  /** Starts a measurement if one is due. A failed one leaves the previous result in use. */
  refreshIfDue: (pose: WorldPose) => void;
  /** Returns the intrinsics in layout points, or null before the first measurement. */
  getIntrinsics: () => PinholeIntrinsics | null;
}

/**
 * On iOS a GL view can render at the panel's native scale, which differs from `PixelRatio` on an
 * iPhone mini and with Display Zoom. Only a screenshot reveals the size of the viewport.
 */
async function measurePixelsPerPoint(renderer: ViroRenderer, viewWidth: number): Promise<number> {
  // A screenshot fails on a full disk, where tracing must still work.
  const png = Platform.OS === 'ios' ? await renderer.takeScreenshot().catch(() => null) : null;
  if (!png) return PixelRatio.get();
  return new DataView(png.buffer, png.byteOffset).getUint32(PNG_WIDTH_OFFSET_BYTES) / viewWidth;
}

/** `viewWidth` is in layout points. */
export function createViewCalibration(renderer: ViroRenderer, viewWidth: number): ViewCalibration {
  let viewIntrinsics: PinholeIntrinsics | null = null;
  let pixelsPerPoint: number | undefined;
  let dueTimeMs = -Infinity;

  async function measureIntrinsics(pose: WorldPose): Promise<void> {
    pixelsPerPoint ??= await measurePixelsPerPoint(renderer, viewWidth);
    const { intrinsics } = await measureCamera(renderer.projectPoint, pose);
    const { x, y } = intrinsics.principalPoint;
    viewIntrinsics = {
      focalLengthX: intrinsics.focalLengthX / pixelsPerPoint,
      focalLengthY: intrinsics.focalLengthY / pixelsPerPoint,
      principalPoint: { x: x / pixelsPerPoint, y: y / pixelsPerPoint },
    };
  }

  function scheduleRefresh(): void {
    dueTimeMs = performance.now() + REFRESH_INTERVAL_MS;
  }

  return {
    refreshIfDue: (pose) => {
      if (performance.now() < dueTimeMs) return;
      dueTimeMs = Infinity;
      measureIntrinsics(pose).then(scheduleRefresh, scheduleRefresh);
    },
    getIntrinsics: () => viewIntrinsics,
  };
}
