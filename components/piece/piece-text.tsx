import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import { getNamePosition } from '@/lib/piece/name-position';
import type { Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

const FONT_SIZE = 11;
const AVERAGE_CHARACTER_WIDTH = 0.58 * FONT_SIZE;

/** A name with room for fewer characters is left out rather than truncated. */
const MIN_CHARACTER_COUNT = 4;

interface PieceTextProps {
  text: string;
  position: Point & { angleDeg: number };
  /** View points per millimetre. The text has the same size at every scale. */
  scale: number;
  haloColor?: string;
}

export function PieceText({ text, position, scale, haloColor }: PieceTextProps): ReactNode {
  const textProps = {
    y: FONT_SIZE * 0.36,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: FONT_SIZE,
    textAnchor: 'middle',
  } as const;
  return (
    <G
      transform={`translate(${position.x} ${position.y}) rotate(${position.angleDeg}) scale(${1 / scale})`}
    >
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

interface PieceNameProps extends Omit<PieceTextProps, 'position'> {
  shape: PieceShape;
}

/** Draws as much of a piece's name as fits inside its outline. */
export function PieceName({ text, shape, scale, haloColor }: PieceNameProps): ReactNode {
  const position = getNamePosition(shape);
  const maxCharacterCount = Math.floor((position.widthMm * scale) / AVERAGE_CHARACTER_WIDTH);
  if (maxCharacterCount < MIN_CHARACTER_COUNT || 2 * position.radiusMm * scale < FONT_SIZE)
    return null;
  const characters = Array.from(text);
  const fittedText =
    characters.length > maxCharacterCount
      ? `${characters.slice(0, maxCharacterCount - 1).join('')}…`
      : text;
  return <PieceText text={fittedText} position={position} scale={scale} haloColor={haloColor} />;
}
