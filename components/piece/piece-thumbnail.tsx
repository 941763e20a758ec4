import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedSvg } from '@/components/canvas/fitted-svg';
import { Stroke } from '@/components/canvas/stroke';
import { Icon } from '@/components/ui/icon';
import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { useTheme } from '@/context/theme-context';
import { getOutlineBounds } from '@/lib/piece/measure';
import type { PathPoint } from '@/types/geometry';

import { getOutlineData } from './piece-strokes';

export function PieceThumbnail({ outline }: { outline: readonly PathPoint[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.canvas }]}>
      {outline.length < MIN_OUTLINE_POINT_COUNT ? (
        <Icon name="vector-polyline" color="textSecondary" />
      ) : (
        <FittedSvg bounds={getOutlineBounds(outline)} padding={7} style={StyleSheet.absoluteFill}>
          {(scale) => (
            <Stroke
              pathData={getOutlineData(outline, scale)}
              scale={scale}
              color={colors.ink}
              fill={colors.piece}
              width={1}
            />
          )}
        </FittedSvg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
