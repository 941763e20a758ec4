import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import type { FakeArState } from '@/dev/FakeAr';
import { getFocalLength, getTableToImage } from '@/dev/camera/pinhole';
import { SCENES } from '@/dev/table/scenes';
import { getTableBounds } from '@/dev/table/table-texture';
import {
  applyHomography,
  composeHomographies,
  invertHomography,
  toHomography,
} from '@/lib/geometry/homography';
import { clamp } from '@/lib/geometry/scalar';
import type { Homography } from '@/types/geometry';

import { usePreviewOptions } from './preview-options';
import { getSceneTexture } from './scene-texture';

const MIN_DISTANCE_MM = 220;
const MAX_DISTANCE_MM = 1600;
const ZOOM_PER_WHEEL_PIXEL = 0.999;

type ArStore = StoreApi<FakeArState>;

function panCamera(store: ArStore, changeX: number, changeY: number): void {
  const { placement, viewSize } = store.getState();
  const { minX, minY, maxX, maxY } = getTableBounds(SCENES[usePreviewOptions.getState().scene]);
  const { x, y } = applyHomography(invertHomography(getTableToImage(placement, viewSize)), {
    x: viewSize.width / 2 - changeX,
    y: viewSize.height / 2 - changeY,
  });
  const target = { x: clamp(x, minX, maxX), y: clamp(y, minY, maxY) };
  store.setState({ placement: { ...placement, target } });
}

function zoomCamera(store: ArStore, factor: number): void {
  const { placement } = store.getState();
  const distanceMm = clamp(placement.distanceMm / factor, MIN_DISTANCE_MM, MAX_DISTANCE_MM);
  store.setState({ placement: { ...placement, distanceMm } });
}

function createCameraGesture(store: ArStore): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => panCamera(store, changeX, changeY)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomCamera(store, scaleChange)),
  );
}

function formatCssTransform([a, b, c, d, e, f, g, h, i]: Homography): string {
  const columnMajor = [a, d, 0, g, b, e, 0, h, 0, 0, i, 0, c, f, 0, i];
  return `matrix3d(${columnMajor.map((entry) => entry / i).join()})`;
}

/** Shows the table's texture under a CSS transform, so that moving the camera redraws nothing. */
export function TableView({ store }: { store: ArStore }): ReactNode {
  const sceneName = usePreviewOptions((options) => options.scene);
  const { placement, viewSize } = useStore(store);
  const gesture = useMemo(() => createCameraGesture(store), [store]);

  useEffect(() => {
    store.setState({ placement: SCENES[sceneName].camera });
  }, [store, sceneName]);

  const texture = getSceneTexture(sceneName);
  const pixelsPerMm = (devicePixelRatio * getFocalLength(viewSize)) / placement.distanceMm;
  const { context, textureToTable } = texture.getLevel(pixelsPerMm);
  const { canvas } = context;
  const textureToView = composeHomographies(
    toHomography(textureToTable),
    getTableToImage(placement, viewSize),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: texture.backgroundColor }]}>
        <div
          className="table-view"
          onWheel={({ deltaY }) => zoomCamera(store, ZOOM_PER_WHEEL_PIXEL ** deltaY)}
        >
          <div
            className="table-texture"
            style={{ transform: formatCssTransform(textureToView) }}
            ref={(element) => {
              if (element && element.firstChild !== canvas) element.replaceChildren(canvas);
            }}
          />
        </div>
      </View>
    </GestureDetector>
  );
}
