import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useProject } from '@/context/project-context';
import { useServices } from '@/context/services-context';
import { useHaptics } from '@/hooks/use-haptics';
import { useSubscription } from '@/hooks/use-subscription';
import { applyHomography } from '@/lib/geometry/homography';
import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import { findSnapTarget, getLastPoint } from '@/lib/trace/selectors';
import type { Trace } from '@/lib/trace/trace';
import { formatLength } from '@/lib/units/format';

interface ReticleState {
  /** Whether a tap would close the path on its first point. */
  isSnapped: boolean;
  /** From the reticle to the last point, in view points. */
  segment: SharedValue<{ length: number; directionDeg: number }>;
  /** The segment's length on the table, or null if a tap would add no segment. */
  lengthLabel: string | null;
}

export function useReticle(trace: Trace): ReticleState {
  const { ar } = useServices();
  const units = useProject((state) => state.project.units);
  const playHaptic = useHaptics();
  const [lengthLabel, setLengthLabel] = useState<string | null>(null);
  const [isSnapped, setIsSnapped] = useState(false);
  const segment = useSharedValue({ length: 0, directionDeg: 0 });
  const lastPoint = trace.strokeStartIndex === null ? getLastPoint(trace) : null;

  useSubscription(ar.onCameraPose, ({ planeToView, reticlePoint }) => {
    const isOnFirstPoint = reticlePoint !== null && findSnapTarget(trace, reticlePoint) !== null;
    if (isOnFirstPoint && !isSnapped) playHaptic('selection');
    setIsSnapped(isOnFirstPoint);
    setLengthLabel(
      lastPoint && reticlePoint && formatLength(getDistance(lastPoint, reticlePoint), units),
    );
    if (!lastPoint || !reticlePoint) return;
    const center = applyHomography(planeToView, reticlePoint);
    const start = applyHomography(planeToView, lastPoint);
    segment.set({
      length: getDistance(center, start),
      directionDeg: getDirectionDeg(center, start),
    });
  });

  return { isSnapped, segment, lengthLabel: lastPoint ? lengthLabel : null };
}
