import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import type { Viewport } from '@/lib/viewport/viewport';
import type { Size } from '@/types/geometry';

import { OVERSCAN, type ViewportController } from './use-viewport';

/** Maps a layer's content to view points: rotate and scale, then translate. */
export type LayerTransform = Viewport & { rotationDeg?: number };

interface CanvasLayerProps {
  viewSize: Size;
  drawnTransform: LayerTransform;
  liveTransform: DerivedValue<LayerTransform>;
  /** SVG elements, in content units. */
  children: ReactNode;
}

/**
 * A view-sized SVG that is drawn under `drawnTransform` and shown under `liveTransform`.
 *
 * The inner view undoes the drawn transform in the same commit that redraws the SVG, and the outer
 * view applies the live one on the UI thread. So a gesture needs no render, and a redraw at any
 * moment sharpens the lines without moving them.
 */
export function CanvasLayer({
  viewSize,
  drawnTransform,
  liveTransform,
  children,
}: CanvasLayerProps): ReactNode {
  const liveStyle = useAnimatedStyle(() => {
    const live = liveTransform.get();
    return {
      transform: [
        { translateX: live.x },
        { translateY: live.y },
        { scale: live.scale },
        { rotate: `${live.rotationDeg ?? 0}deg` },
      ],
    };
  });

  const { x, y, scale, rotationDeg = 0 } = drawnTransform;
  const inverseStyle = {
    transform: [
      { rotate: `${-rotationDeg}deg` },
      { scale: 1 / scale },
      { translateX: -x },
      { translateY: -y },
    ],
  };

  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, inverseStyle]}>
        <Svg
          width={viewSize.width + 2 * OVERSCAN}
          height={viewSize.height + 2 * OVERSCAN}
          style={styles.svg}
        >
          <G
            transform={`translate(${x + OVERSCAN} ${y + OVERSCAN}) scale(${scale}) rotate(${rotationDeg})`}
          >
            {children}
          </G>
        </Svg>
      </View>
    </Animated.View>
  );
}

interface ViewportLayerProps {
  controller: ViewportController;
  children: ReactNode;
}

/** A layer that follows the canvas's pan and zoom. */
export function ViewportLayer({ controller, children }: ViewportLayerProps): ReactNode {
  return (
    <CanvasLayer
      viewSize={controller.viewSize}
      drawnTransform={controller.viewport}
      liveTransform={controller.liveViewport}
    >
      {children}
    </CanvasLayer>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'top left' },
  svg: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
