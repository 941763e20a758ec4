import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedSvg } from '@/components/canvas/fitted-svg';
import { DARTED_BODICE, SHIRT_FRONT, SLEEVE } from '@/components/illustrations/garment-shapes';
import { PlacedPieceDrawing } from '@/components/piece/piece-drawing';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon } from '@/components/ui/icon';
import { FIXED_COLORS, GRAPHITE_GRADIENT, RADII, SHADOWS } from '@/constants/theme';
import { getLayoutBounds } from '@/lib/piece/placement';

const PIECES = [
  { ...SHIRT_FRONT, posX: -375, posY: 10, rotationDeg: -12 },
  { ...SLEEVE, posX: 345, posY: 30, rotationDeg: 12 },
  { ...DARTED_BODICE, posX: -10, posY: -30, rotationDeg: 0 },
];

export function PaywallHero(): ReactNode {
  return (
    <View style={styles.hero}>
      <GradientFill borderRadius={RADII.sheet} gradient={GRAPHITE_GRADIENT} />
      <FittedSvg bounds={getLayoutBounds(PIECES)} padding={22} style={StyleSheet.absoluteFill}>
        {(scale) =>
          PIECES.map((piece) => <PlacedPieceDrawing key={piece.posX} shape={piece} scale={scale} />)
        }
      </FittedSvg>
      <View style={styles.badge}>
        <Icon name="diamond-stone" size={30} color="highlight" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 130, maxHeight: 290, marginBottom: 10 },
  badge: {
    position: 'absolute',
    right: 16,
    bottom: -22,
    padding: 12,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.floating,
  },
});
