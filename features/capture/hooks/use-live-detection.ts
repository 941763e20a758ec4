import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { waitMs } from '@/lib/async';
import type { Services } from '@/services/services';
import type { LiveDetection } from '@/types/vision';

/** The pause between frames. Encoding each one occupies the phone's main thread. */
const FRAME_INTERVAL_MS = 700;

/** Loose, because hands tremble and the live contour is only a guide. */
const MAX_LIVE_MOTION_MM = 30;

export interface LiveResult extends LiveDetection {
  isUnsteady: boolean;
}

const EMPTY_RESULT: LiveResult = { outlines: [], hasCutOffPiece: false, isUnsteady: false };

async function detectInNextFrame({ ar, contours }: Services): Promise<Partial<LiveResult>> {
  const frame = await ar.captureFrame();
  if (frame.motionMm > MAX_LIVE_MOTION_MM) return { isUnsteady: true };
  return { ...(await contours.detectLive(frame)), isUnsteady: false };
}

async function pollFrames(
  services: Services,
  signal: AbortSignal,
  onResult: (result: Partial<LiveResult>) => void,
): Promise<void> {
  while (!signal.aborted) {
    // A frame fails when tracking drops while it is taken. The next frame is the retry.
    onResult(await detectInNextFrame(services).catch(() => EMPTY_RESULT));
    await waitMs(FRAME_INTERVAL_MS);
  }
}

/** Looks for pieces in one frame after another while `isActive`. */
export function useLiveDetection(isActive: boolean): LiveResult {
  const services = useServices();
  const [result, setResult] = useState(EMPTY_RESULT);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    void pollFrames(services, controller.signal, (update) =>
      setResult((previous) => ({ ...previous, ...update })),
    );
    return () => controller.abort();
  }, [services, isActive]);

  return result;
}
