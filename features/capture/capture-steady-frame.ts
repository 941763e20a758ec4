import { UserFacingError } from '@/lib/user-facing-error';
import type { ArFrame, ArSession } from '@/services/ar-session';

const MAX_ATTEMPT_COUNT = 3;

/** A frame this steady is used at once. */
const STEADY_MOTION_MM = 0.5;

/** Beyond this, the frame's image and its pose may belong to different moments. */
const MAX_MOTION_MM = 5;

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
  if (steadiest.motionMm > MAX_MOTION_MM)
    throw new UserFacingError('The phone was moving. Hold it still and try again.');
  return steadiest;
}
