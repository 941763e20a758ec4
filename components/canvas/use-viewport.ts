import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  fitViewport,
  getVisibleBounds,
  moveViewport,
  type ViewPadding,
  type Viewport,
} from '@/lib/viewport/viewport';
import type { Bounds, Size } from '@/types/geometry';

/** How far a layer is drawn beyond each edge of the view, so that a pan reveals no blank strip. */
export const OVERSCAN = 80;

/** Leaves room for the content to grow a little through edits. */
const ZOOMED_IN_RATIO = 1.15;

/** The factor by which a button or a screen-reader action zooms. */
export const ZOOM_STEP = 2;

const IDENTITY_VIEWPORT: Viewport = { x: 0, y: 0, scale: 1 };

export interface ViewportController {
  /** Zero until the view has been laid out. */
  viewSize: Size;
  /** The viewport that React has drawn. */
  viewport: Viewport;
  /** The content that `viewport` shows, with the overscan. */
  visibleBounds: Bounds;
  /** Whether `viewport` is closer than the one that fits the content. */
  isZoomedIn: boolean;
  /** The viewport on screen, which a gesture changes on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  redrawAt: (viewport: Viewport) => void;
  zoomToFit: () => void;
  zoomToBounds: (bounds: Bounds) => void;
  zoomBy: (factor: number) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Pan and zoom state for a canvas. Unless zoomed in, it fits `contentBounds` when resized. */
export function useViewport(contentBounds: Bounds, padding: ViewPadding): ViewportController {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const [viewport, redrawAt] = useState(IDENTITY_VIEWPORT);
  const liveViewport = useSharedValue(IDENTITY_VIEWPORT);

  const fittedScale = fitViewport(contentBounds, viewSize, padding).scale;
  const isZoomedIn = viewSize.width > 0 && viewport.scale > ZOOMED_IN_RATIO * fittedScale;

  function animateTo(target: Viewport): void {
    redrawAt(target);
    liveViewport.set(withTiming({ ...target }));
  }

  function zoomToBounds(bounds: Bounds): void {
    animateTo(fitViewport(bounds, viewSize, padding));
  }

  function zoomBy(scale: number): void {
    const center = { x: viewSize.width / 2, y: viewSize.height / 2 };
    animateTo(moveViewport(viewport, { start: center, current: center, scale }));
  }

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width === 0 || (width === viewSize.width && height === viewSize.height)) return;
    setViewSize({ width, height });
    if (isZoomedIn) return;
    const fitted = fitViewport(contentBounds, { width, height }, padding);
    redrawAt(fitted);
    liveViewport.set({ ...fitted });
  }

  return {
    viewSize,
    viewport,
    visibleBounds: getVisibleBounds(viewport, viewSize, OVERSCAN),
    isZoomedIn,
    liveViewport,
    redrawAt,
    zoomToFit: () => zoomToBounds(contentBounds),
    zoomToBounds,
    zoomBy,
    handleLayout,
  };
}
