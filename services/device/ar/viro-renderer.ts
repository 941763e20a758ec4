import { CancelledError, withTimeout } from '@/lib/async';
import type { Vector3 } from '@/lib/camera/vector3';
import { consumeTemporaryFile, encodePath } from '@/services/device/files';
import type { Point } from '@/types/geometry';

import { blockThread } from './block-thread';

/** Every call shares the main thread with the encoding of a screenshot. */
const CALL_TIMEOUT_MS = 4000;
/** The main thread starts a queued call in its next frame. This allows for three at 60 Hz. */
const CALL_DISPATCH_MS = 50;
/** With two names, a screenshot that arrives after its timeout cannot overwrite the next one. */
const SCREENSHOT_NAME_COUNT = 2;

/** The part of `arSceneNavigator` in use, with the result types that Viro leaves as `any`. */
interface NavigatorApi {
  project: (point: [number, number, number]) => Promise<{ screenPosition: [number, number] }>;
  takeScreenshot: (
    fileName: string,
    saveToCameraRoll: boolean,
  ) => Promise<{ success: boolean; url?: string | null; errorCode: number }>;
}

/** Calls into Viro. Each has a timeout, and rejects while no navigator is mounted. */
export interface ViroRenderer {
  /** The `ref` callback of the navigator. */
  setNavigator: (navigator: { arSceneNavigator: NavigatorApi } | null) => void;
  /** Returns the position of a world point in the renderer's pixels. */
  projectPoint: (point: Vector3) => Promise<Point>;
  /** Returns the view in the renderer's pixels: a PNG on iOS and a JPEG on Android. */
  takeScreenshot: () => Promise<Uint8Array>;
}

export function createViroRenderer(): ViroRenderer {
  let mountedApi: NavigatorApi | null = null;
  let lastCallTimeMs = -Infinity;
  let screenshotCount = 0;

  async function callNavigator<Result>(
    call: (api: NavigatorApi) => Promise<Result>,
  ): Promise<Result> {
    if (!mountedApi) throw new CancelledError('The Viro navigator is not mounted');
    lastCallTimeMs = performance.now();
    return withTimeout(call(mountedApi), CALL_TIMEOUT_MS);
  }

  return {
    setNavigator: (navigator) => {
      mountedApi = navigator?.arSceneNavigator ?? null;
      // Within one frame Android removes views before it runs queued calls, and Viro crashes on a
      // call to a removed view. React commits the removal only after this callback returns.
      const remainingMs = lastCallTimeMs + CALL_DISPATCH_MS - performance.now();
      if (!navigator && remainingMs > 0) blockThread(remainingMs);
    },
    projectPoint: async (point) => {
      const { screenPosition } = await callNavigator((api) => api.project([...point]));
      return { x: screenPosition[0], y: screenPosition[1] };
    },
    takeScreenshot: async () => {
      const fileName = `ar-frame-${screenshotCount++ % SCREENSHOT_NAME_COUNT}`;
      const { success, url, errorCode } = await callNavigator((api) =>
        api.takeScreenshot(fileName, false),
      );
      if (!success || !url) throw new Error(`takeScreenshot failed with errorCode ${errorCode}`);
      // Despite its name, `url` is a bare path.
      return withTimeout(consumeTemporaryFile(`file://${encodePath(url)}`), CALL_TIMEOUT_MS);
    },
  };
}
