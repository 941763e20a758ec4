import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getDeterminant } from '@/lib/geometry/affine';
import { toViewPoint, type Viewport } from '@/lib/viewport/viewport';
import type { AffineMatrix } from '@/types/geometry';

/** The image is laid out in a square of this side, a whole number of pixels at any density. */
const LAYOUT_SIDE = 640;

export interface CanvasPhoto {
  uri: string | null;
  widthPx: number;
  heightPx: number;
  /** A similarity transform, which may include a reflection. */
  imageToContent: AffineMatrix;
}

interface PhotoLayerProps {
  photo: CanvasPhoto;
  liveViewport: DerivedValue<Viewport>;
}

/** A full-resolution photo that follows the viewport. An SVG image would be downsampled on Android. */
export function PhotoLayer({ photo, liveViewport }: PhotoLayerProps): ReactNode {
  const [a, b, , , x, y] = photo.imageToContent;
  const unitsPerPixel = Math.hypot(a, b);
  const rotate = `${Math.atan2(b, a)}rad`;
  const reflectionSign = Math.sign(getDeterminant(photo.imageToContent));
  const scaleX = (unitsPerPixel * photo.widthPx) / LAYOUT_SIDE;
  const scaleY = (reflectionSign * unitsPerPixel * photo.heightPx) / LAYOUT_SIDE;

  const liveStyle = useAnimatedStyle(() => {
    const viewport = liveViewport.get();
    const origin = toViewPoint(viewport, { x, y });
    return {
      transform: [
        { translateX: origin.x },
        { translateY: origin.y },
        { rotate },
        { scaleX: scaleX * viewport.scale },
        { scaleY: scaleY * viewport.scale },
      ],
    };
  });

  return (
    <Animated.View testID="photo" style={[styles.layer, liveStyle]}>
      <Image
        source={photo.uri}
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="memory"
        style={styles.image}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: LAYOUT_SIDE,
    height: LAYOUT_SIDE,
    transformOrigin: 'top left',
  },
  image: { flex: 1 },
});
