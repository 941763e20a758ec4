import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLatestCallback } from '@/hooks/use-latest-callback';
import { getTouchMotion, getTravel, type TouchMotion } from '@/lib/viewport/touch-motion';
import { toContentPoint } from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';

import type { DragTarget } from './drag-target';
import type { ViewportController } from './use-viewport';
import { useViewportDrag } from './use-viewport-drag';

/** Travel in points that turns a tap into a drag, and that tells a twist from a pinch. */
const SINGLE_TOUCH_SLOP = 6;
const MULTI_TOUCH_SLOP = 14;

export interface CanvasHandlers {
  /** Receives the tapped point in content units. */
  onTap?: (point: Point) => void;
  /** A gesture that this does not take moves the viewport. */
  dragTarget?: DragTarget;
}

type GesturePhase = 'idle' | 'undecided' | 'moving_viewport' | 'dragging_target';

/**
 * Tap, drag, pan, pinch and twist, on the UI thread. It reads raw touches, because the built-in
 * recognizers drop the movement that precedes their activation.
 */
export function useCanvasGesture(
  controller: ViewportController,
  { onTap, dragTarget }: CanvasHandlers,
): ManualGesture {
  const { viewport, liveViewport } = controller;
  const viewportTarget = useViewportDrag(controller);
  const handleTap = useLatestCallback(onTap);
  const phase = useSharedValue<GesturePhase>('idle');
  const startTouches = useSharedValue<Point[]>([]);
  const startViewport = useSharedValue(viewport);

  function decidePhase(motion: TouchMotion): GesturePhase {
    'worklet';
    const slop = motion.isMultiTouch ? MULTI_TOUCH_SLOP : SINGLE_TOUCH_SLOP;
    if (getTravel(motion) < slop) return 'undecided';
    if (dragTarget?.beginDrag(motion, startViewport.get())) return 'dragging_target';
    viewportTarget.beginDrag(motion, startViewport.get());
    return 'moving_viewport';
  }

  function getActiveTarget(): DragTarget | undefined {
    'worklet';
    if (phase.get() === 'dragging_target') return dragTarget;
    return phase.get() === 'moving_viewport' ? viewportTarget : undefined;
  }

  function cancelGesture(): void {
    'worklet';
    getActiveTarget()?.cancelDrag();
    phase.set('idle');
  }

  return Gesture.Manual()
    .onTouchesDown((event, stateManager) => {
      stateManager.activate();
      // The first finger of a pinch often slides before the second lands, which must edit nothing.
      cancelGesture();
      phase.set('undecided');
      startTouches.set(event.allTouches);
      startViewport.set({ ...liveViewport.get() });
    })
    .onTouchesMove((event) => {
      if (event.allTouches.length !== startTouches.get().length) return;
      const motion = getTouchMotion(startTouches.get(), event.allTouches);
      if (phase.get() === 'undecided') phase.set(decidePhase(motion));
      getActiveTarget()?.updateDrag(motion, startViewport.get());
    })
    .onTouchesUp((event, stateManager) => {
      const isTap = phase.get() === 'undecided' && startTouches.get().length === 1;
      if (isTap) {
        scheduleOnRN(handleTap, toContentPoint(startViewport.get(), startTouches.get()[0]));
      }
      getActiveTarget()?.endDrag();
      phase.set('idle');
      if (event.numberOfTouches === 0) stateManager.end();
    })
    .onTouchesCancelled((_event, stateManager) => {
      cancelGesture();
      stateManager.end();
    });
}
