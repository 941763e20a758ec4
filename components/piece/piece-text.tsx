import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import type { PieceText } from '@/lib/piece/text-layout';

import { MIN_FONT_SIZE } from './name-layout';

interface PieceTextDrawingProps {
  layout: PieceText;
  /** View points per millimetre. */
  scale: number;
  haloColor?: string;
}

export function PieceTextDrawing({ layout, scale, haloColor }: PieceTextDrawingProps): ReactNode {
  const { text, anchor, angleDeg, fontSizeMm } = layout;
  // The text is laid out in points, because Android rounds glyph advances to whole units.
  const fontSize = Math.max(MIN_FONT_SIZE, fontSizeMm * scale);
  const textProps = { fontFamily: FONT_FAMILIES.semibold, fontSize, textAnchor: 'middle' } as const;
  return (
    <G transform={`translate(${anchor.x} ${anchor.y}) rotate(${angleDeg}) scale(${1 / scale})`}>
      {haloColor !== undefined && (
        <Text {...textProps} stroke={haloColor} strokeWidth={3} strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...textProps} fill={FIXED_COLORS.ink}>
        {text}
      </Text>
    </G>
  );
}
