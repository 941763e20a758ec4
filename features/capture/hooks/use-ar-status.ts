import { useState } from 'react';

import type { Status } from '@/components/ui/status-pill';
import { useServices } from '@/context/services-context';
import { useHaptics } from '@/hooks/use-haptics';
import { useSubscription } from '@/hooks/use-subscription';
import type { LockedPlane, TrackingState } from '@/services/ar-session';

import { useDelayedCondition } from './use-delayed-condition';

/** Long enough to accept Android's prompt to install ARCore; a refusal sends no event. */
const START_TIMEOUT_MS = 12_000;

/** At this tilt, an error in the plane's height moves a point sideways by 0.7 times as much. */
export const MAX_TILT_DEG = 35;

const TRACKING_HINTS: Record<Exclude<TrackingState, 'normal'>, string> = {
  unavailable: 'Point the phone at the table.',
  excessive_motion: 'The phone is moving too fast.',
  few_features: 'Too dark or too plain. Add light, or step back a little.',
  low_light: 'It’s too dark. Turn on a light.',
};

export interface ArStatus {
  plane: LockedPlane | null;
  hasFailedToStart: boolean;
  /** Set while tracking is limited, which pauses capture. */
  trackingWarning: Status | null;
  tiltWarning: Status | null;
}

export function useArStatus(): ArStatus {
  const { ar } = useServices();
  const playHaptic = useHaptics();
  const [plane, setPlane] = useState<LockedPlane | null>(null);
  const [tracking, setTracking] = useState<TrackingState>('unavailable');
  const [isTilted, setIsTilted] = useState(false);

  useSubscription(ar.onPlane, (lockedPlane) => {
    playHaptic('success');
    setPlane(lockedPlane);
  });
  useSubscription(ar.onTrackingState, (state) => {
    if (plane && state !== 'normal') playHaptic('warning');
    setTracking(state);
  });
  useSubscription(ar.onCameraPose, (pose) => setIsTilted(pose.tiltDeg > MAX_TILT_DEG));

  return {
    plane,
    hasFailedToStart: useDelayedCondition(!plane && tracking === 'unavailable', START_TIMEOUT_MS),
    trackingWarning:
      tracking === 'normal'
        ? null
        : {
            tone: 'warning',
            message: 'Tracking lost — move slowly.',
            detail: TRACKING_HINTS[tracking],
          },
    tiltWarning: isTilted
      ? { tone: 'warning', message: 'Too tilted — hold the phone flat, above the piece.' }
      : null,
  };
}
