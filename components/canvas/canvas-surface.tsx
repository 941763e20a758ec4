import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import type { Action } from '@/components/ui/notice';

import { type CanvasHandlers, useCanvasGesture } from './use-canvas-gesture';
import { type ViewportController, ZOOM_STEP } from './use-viewport';

interface CanvasSurfaceProps extends CanvasHandlers {
  /** The accessibility label. */
  label: string;
  controller: ViewportController;
  /** Screen-reader alternatives to the gestures of `dragTarget`. */
  accessibilityActions?: readonly Action[];
  children: ReactNode;
}

/** Fills its parent and turns touches into pan, zoom, taps and drags. Its children are layers. */
export function CanvasSurface({
  label,
  controller,
  accessibilityActions = [],
  children,
  ...handlers
}: CanvasSurfaceProps): ReactNode {
  const gesture = useCanvasGesture(controller, handlers).withTestId(label);
  const actionProps = getAccessibilityActionProps([
    ...accessibilityActions,
    { label: 'Zoom in', onPress: () => controller.zoomBy(ZOOM_STEP) },
    { label: 'Zoom out', onPress: () => controller.zoomBy(1 / ZOOM_STEP) },
  ]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={controller.handleLayout}
        style={styles.surface}
        {...actionProps}
      >
        <View style={styles.layers}>{controller.viewSize.width > 0 && children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, overflow: 'hidden' },
  layers: { flex: 1, pointerEvents: 'none' },
});
