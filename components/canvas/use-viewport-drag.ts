import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getUncoveredMargin, moveViewport } from '@/lib/viewport/viewport';

import type { DragTarget } from './drag-target';
import { OVERSCAN, type ViewportController } from './use-viewport';

/** Android repaints an SVG in software on the UI thread, so a fast pan must not ask too often. */
const MIN_REDRAW_INTERVAL_MS = 300;

function getTimeMs(): number {
  'worklet';
  return Date.now();
}

/** Pans and zooms. The layers are redrawn at the end, and before that only to fill a blank edge. */
export function useViewportDrag({
  viewSize,
  viewport,
  liveViewport,
  redrawAt,
}: ViewportController): DragTarget {
  const lastRedraw = useSharedValue({ viewport, timeMs: 0 });

  function requestRedraw(): void {
    'worklet';
    lastRedraw.set({ viewport: liveViewport.get(), timeMs: getTimeMs() });
    scheduleOnRN(redrawAt, { ...liveViewport.get() });
  }

  return {
    beginDrag: (_motion, startViewport) => {
      'worklet';
      lastRedraw.set({ viewport: startViewport, timeMs: 0 });
      return true;
    },
    updateDrag: (motion, startViewport) => {
      'worklet';
      liveViewport.set(moveViewport(startViewport, motion));
      const hasBlankEdge =
        getUncoveredMargin(lastRedraw.get().viewport, liveViewport.get(), viewSize) > OVERSCAN;
      if (hasBlankEdge && getTimeMs() - lastRedraw.get().timeMs > MIN_REDRAW_INTERVAL_MS) {
        requestRedraw();
      }
    },
    endDrag: requestRedraw,
    cancelDrag: requestRedraw,
  };
}
