import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { FIXED_COLORS, GAP, MIN_TOUCH_SIZE, SHADOWS } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { anchorViewport, getContentToView, toViewPoint } from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';

import { type CanvasPhoto, PhotoLayer } from './photo-layer';
import { formatSvgTransform } from './svg-transform';
import type { ViewportController } from './use-viewport';

const RADIUS = 56;
const MAGNIFICATION = 3;
const CROSSHAIR_PATH = `M${RADIUS} ${RADIUS}m-16 0h11m10 0h11m-16 -16v11m0 10v11`;

interface MagnifierProps {
  controller: ViewportController;
  /** The point to magnify, in content units. */
  center: Point;
  /** Returns SVG elements in content units, for the magnified `scale`. */
  renderContent?: (scale: number) => ReactNode;
  photo: CanvasPhoto | null;
}

/** Shows what a finger covers, in the top corner that is further from the finger. */
export function Magnifier({ controller, center, renderContent, photo }: MagnifierProps): ReactNode {
  const { colors } = useTheme();
  const { viewport, viewSize } = controller;
  const magnified = anchorViewport(
    center,
    { x: RADIUS, y: RADIUS },
    viewport.scale * MAGNIFICATION,
  );
  const photoViewport = useDerivedValue(() => magnified);
  const isFingerOnLeft = toViewPoint(viewport, center).x < viewSize.width / 2;
  return (
    <View
      testID="magnifier"
      style={[
        styles.lens,
        { backgroundColor: colors.canvas },
        isFingerOnLeft ? { right: GAP + MIN_TOUCH_SIZE } : { left: GAP },
      ]}
    >
      {photo && <PhotoLayer photo={photo} liveViewport={photoViewport} />}
      <Svg style={styles.svg} width={2 * RADIUS} height={2 * RADIUS}>
        <G transform={formatSvgTransform(getContentToView(magnified))}>
          {renderContent?.(magnified.scale)}
        </G>
        <Path d={CROSSHAIR_PATH} stroke={colors.highlight} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'relative' },
  lens: {
    position: 'absolute',
    top: GAP,
    borderRadius: 2 * RADIUS,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
