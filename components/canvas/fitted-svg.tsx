import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { fitViewport, getContentToView } from '@/lib/viewport/viewport';
import type { Bounds, Size } from '@/types/geometry';

import { formatSvgTransform } from './svg-transform';

interface FittedSvgProps {
  bounds: Bounds;
  padding: number;
  style: StyleProp<ViewStyle>;
  /** Returns SVG elements in the units of `bounds`, given the view points per unit. */
  children: (scale: number) => ReactNode;
}

/** A still drawing, scaled to fit a view whose size comes from `style`. */
export function FittedSvg({ bounds, padding, style, children }: FittedSvgProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const viewport = fitViewport(bounds, size, {
    top: padding,
    bottom: padding,
    horizontal: padding,
  });
  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.view, style]}
    >
      {size.width > 0 && (
        <Svg width={size.width} height={size.height} style={styles.svg}>
          <G transform={formatSvgTransform(getContentToView(viewport))}>
            {children(viewport.scale)}
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none' },
  svg: { position: 'absolute' },
});
