import { UserFacingError } from '@/lib/user-facing-error';
import type { ArFrame, ArSession } from '@/services/ar-session';

const MAX_ATTEMPT_COUNT = 3;

/** A frame this steady is used at once. */
const STEADY_MOTION_MM = 2;

/** Over twice a hand's tremor at 1 m. Beyond it, the image is likely to be blurred. */
const MAX_MOTION_MM = 12;

/** Returns the steadiest of up to three frames. */
export async function captureSteadyFrame(ar: Pick<ArSession, 'captureFrame'>): Promise<ArFrame> {
  let steadiest = await ar.captureFrame();
  for (
    let attemptCount = 1;
    attemptCount < MAX_ATTEMPT_COUNT && steadiest.motionMm > STEADY_MOTION_MM;
    attemptCount++
  ) {
    const frame = await ar.captureFrame();
    if (frame.motionMm < steadiest.motionMm) steadiest = frame;
  }
  if (steadiest.motionMm > MAX_MOTION_MM) {
    throw new UserFacingError('The phone was moving. Hold it still and try again.');
  }
  return steadiest;
}
