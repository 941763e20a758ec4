import { type Dispatch, type SetStateAction, useRef, useState } from 'react';

import { useServices } from '@/context/services-context';
import { useHaptics } from '@/hooks/use-haptics';
import { useSubscription } from '@/hooks/use-subscription';
import { addTappedPoint } from '@/lib/trace/actions';
import { getOpenPath } from '@/lib/trace/selectors';
import { beginStroke, endStroke, extendStroke } from '@/lib/trace/stroke';
import { EMPTY_TRACE, type Trace } from '@/lib/trace/trace';
import type { Point } from '@/types/geometry';
import { tryAction } from '@/utils/toasts';

import { type HoldPressHandlers, useHoldPress } from './use-hold-press';

export interface TraceSession {
  trace: Trace;
  setTrace: Dispatch<SetStateAction<Trace>>;
  isCurve: boolean;
  setIsCurve: (isCurve: boolean) => void;
  /** For the button that drops a point when tapped, and samples continuously while held. */
  pressHandlers: HoldPressHandlers & { onPress: () => void };
}

/** Turns presses and camera poses into a trace. */
export function useTrace(): TraceSession {
  const { ar } = useServices();
  const playHaptic = useHaptics();
  const [trace, setTrace] = useState(EMPTY_TRACE);
  const [isCurve, setIsCurve] = useState(false);
  const pressInPoint = useRef<Point | null>(null);
  const latestReticlePoint = useRef<Point | null>(null);
  const isStrokePress = useRef(false);

  useSubscription(ar.onCameraPose, ({ reticlePoint }) => {
    latestReticlePoint.current = reticlePoint;
    if (reticlePoint && trace.strokeStartIndex !== null) {
      setTrace((current) => extendStroke(current, reticlePoint));
    }
  });
  // Otherwise the stroke would jump straight to wherever tracking resumes.
  useSubscription(ar.onTrackingState, () => setTrace((current) => endStroke(current)));

  /** The point from before the finger landed. A screen reader presses without a press-in. */
  function takePressPoint(): Point | null {
    const point = pressInPoint.current ?? ar.hitTest();
    pressInPoint.current = null;
    return point;
  }

  function applyPress(update: (point: Point) => Trace): void {
    const point = takePressPoint();
    const nextTrace = point ? update(point) : trace;
    if (nextTrace === trace) return;
    playHaptic(nextTrace.outline.closed && !trace.outline.closed ? 'success' : 'impact');
    setTrace(nextTrace);
  }

  const holdHandlers = useHoldPress({
    onPressIn: () => {
      pressInPoint.current = ar.hitTest();
      isStrokePress.current = false;
    },
    onHold: () => {
      if (!getOpenPath(trace)) return;
      isStrokePress.current = true;
      applyPress((point) => extendStroke(beginStroke(trace), point));
    },
    onRelease: () => {
      // Not hitTest(): its older point can lie behind the stroke's last sample.
      const releasePoint = latestReticlePoint.current;
      setTrace((current) => endStroke(current, releasePoint));
    },
  });

  function onPress(): void {
    if (isStrokePress.current) isStrokePress.current = false;
    else tryAction(() => applyPress((point) => addTappedPoint(trace, point, isCurve)));
  }

  return { trace, setTrace, isCurve, setIsCurve, pressHandlers: { ...holdHandlers, onPress } };
}
