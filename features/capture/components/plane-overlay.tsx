import { Canvas, Group, Path, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/context/services-context';
import { useSubscription } from '@/hooks/use-subscription';
import { applyHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

/** Maps the whole plane out of view until the first pose arrives. */
const HIDDEN_MATRIX = [1, 0, -1e6, 0, 1, -1e6, 0, 0, 1];

/** SVG path data or a set of dots, in plane millimetres, with its width in view points. */
export interface PlaneFigure {
  geometry: string | Point[];
  color: string;
  width: number;
}

function Figure({
  geometry,
  color,
  width,
  pointsPerMm,
}: PlaneFigure & { pointsPerMm: SharedValue<number> }): ReactNode {
  const strokeWidth = useDerivedValue(() => width / pointsPerMm.get());
  const paint = {
    color,
    strokeWidth,
    style: 'stroke',
    strokeCap: 'round',
    strokeJoin: 'round',
  } as const;
  if (geometry.length === 0) return null;
  return typeof geometry === 'string' ? (
    <Path path={geometry} {...paint} />
  ) : (
    <Points points={geometry} mode="points" {...paint} />
  );
}

/** Draws `figures` on the table. They follow the camera without a React render. */
export function PlaneOverlay({ figures }: { figures: readonly PlaneFigure[] }): ReactNode {
  const { ar } = useServices();
  const matrix = useSharedValue(HIDDEN_MATRIX);
  const pointsPerMm = useSharedValue(1);

  useSubscription(ar.onCameraPose, ({ planeToView, reticlePoint }) => {
    matrix.set([...planeToView]);
    if (!reticlePoint) return;
    const neighbor = { x: reticlePoint.x + 1, y: reticlePoint.y };
    pointsPerMm.set(
      getDistance(
        applyHomography(planeToView, reticlePoint),
        applyHomography(planeToView, neighbor),
      ),
    );
  });

  return (
    <View style={styles.overlay}>
      <Canvas style={styles.canvas}>
        <Group matrix={matrix}>
          {figures.map((figure, index) => (
            <Figure key={index} {...figure} pointsPerMm={pointsPerMm} />
          ))}
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
