import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTouchMotion, getTravel, type TouchMotion } from '@/lib/viewport/touch-motion';
import {
  getEdgeDisplacement,
  moveViewport,
  toContentPoint,
  type Viewport,
} from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';

import { OVERSCAN, type ViewportController } from './use-viewport';

/** Travel in points that turns a tap into a drag, and that tells a twist from a pinch. */
const SINGLE_TOUCH_SLOP = 6;
const MULTI_TOUCH_SLOP = 14;

/** Something on the canvas that can be dragged. All three functions are worklets. */
export interface DragTarget {
  /** Returns whether the target takes the gesture. Otherwise the gesture moves the viewport. */
  beginDrag: (motion: TouchMotion, viewport: Viewport) => boolean;
  updateDrag: (motion: TouchMotion, viewport: Viewport) => void;
  endDrag: () => void;
}

export interface CanvasHandlers {
  /** Receives the tapped point in content units. */
  onTap?: (point: Point) => void;
  dragTarget?: DragTarget;
}

type GesturePhase = 'idle' | 'undecided' | 'moving_viewport' | 'dragging_target';

/**
 * Tap, drag, pan, pinch and twist, on the UI thread. It reads raw touches, because the built-in
 * recognizers drop the movement that precedes their activation.
 */
export function useCanvasGesture(
  { viewSize, viewport, liveViewport, redrawAt }: ViewportController,
  { onTap, dragTarget }: CanvasHandlers,
): ManualGesture {
  const phase = useSharedValue<GesturePhase>('idle');
  const startTouches = useSharedValue<Point[]>([]);
  const startViewport = useSharedValue(viewport);
  const drawnViewport = useSharedValue(viewport);

  function requestRedraw(): void {
    'worklet';
    drawnViewport.set(liveViewport.get());
    scheduleOnRN(redrawAt, { ...liveViewport.get() });
  }

  function decidePhase(motion: TouchMotion): GesturePhase {
    'worklet';
    const slop = motion.isMultiTouch ? MULTI_TOUCH_SLOP : SINGLE_TOUCH_SLOP;
    if (getTravel(motion) < slop) return 'undecided';
    return dragTarget?.beginDrag(motion, startViewport.get())
      ? 'dragging_target'
      : 'moving_viewport';
  }

  function updateViewport(motion: TouchMotion): void {
    'worklet';
    liveViewport.set(moveViewport(startViewport.get(), motion));
    const displacement = getEdgeDisplacement(drawnViewport.get(), liveViewport.get(), viewSize);
    if (displacement > OVERSCAN) requestRedraw();
  }

  function endPhase(): void {
    'worklet';
    if (phase.get() === 'moving_viewport') requestRedraw();
    if (phase.get() === 'dragging_target') dragTarget?.endDrag();
    phase.set('idle');
  }

  return Gesture.Manual()
    .onTouchesDown((event, stateManager) => {
      stateManager.activate();
      endPhase();
      phase.set('undecided');
      startTouches.set(event.allTouches);
      startViewport.set({ ...liveViewport.get() });
      drawnViewport.set(startViewport.get());
    })
    .onTouchesMove((event) => {
      if (event.allTouches.length !== startTouches.get().length) return;
      const motion = getTouchMotion(startTouches.get(), event.allTouches);
      if (phase.get() === 'undecided') phase.set(decidePhase(motion));
      if (phase.get() === 'moving_viewport') updateViewport(motion);
      if (phase.get() === 'dragging_target') dragTarget?.updateDrag(motion, startViewport.get());
    })
    .onTouchesUp((event, stateManager) => {
      const isTap = phase.get() === 'undecided' && startTouches.get().length === 1;
      if (isTap && onTap) {
        scheduleOnRN(onTap, toContentPoint(startViewport.get(), startTouches.get()[0]));
      }
      endPhase();
      if (event.numberOfTouches === 0) stateManager.end();
    })
    .onFinalize(endPhase);
}
