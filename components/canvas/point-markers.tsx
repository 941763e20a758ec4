import type { ReactNode } from 'react';

import { FIXED_COLORS } from '@/constants/theme';
import type { PathPoint } from '@/types/geometry';

import { formatCircleData, formatSquareData } from './figure-data';
import { Stroke } from './stroke';

interface MarkersProps {
  points: readonly PathPoint[];
  /** View points per content unit. */
  scale: number;
}

/** Draws corners as squares and curve points as circles. */
export function PointMarkers({ points, scale }: MarkersProps): ReactNode {
  const { ink, white } = FIXED_COLORS;
  const circles = points
    .filter((point) => point.isCurve)
    .map((point) => formatCircleData(point, 3.75 / scale));
  const squares = points
    .filter((point) => !point.isCurve)
    .map((point) => formatSquareData(point, 8.5 / scale));
  return (
    <>
      <Stroke pathData={circles.join('')} scale={scale} color={ink} fill={white} width={1.25} />
      <Stroke pathData={squares.join('')} scale={scale} color={white} fill={ink} width={1.25} />
    </>
  );
}

/** Draws a ring around each point, to show that it is selected, draggable or at fault. */
export function RingMarkers({
  points,
  scale,
  color = FIXED_COLORS.highlight,
}: MarkersProps & { color?: string }): ReactNode {
  const rings = points.map((point) => formatCircleData(point, 11 / scale));
  const dots = points.map((point) => formatCircleData(point, 1.5 / scale));
  return (
    <>
      <Stroke
        pathData={rings.join('')}
        scale={scale}
        color={color}
        fill={color}
        fillOpacity={0.25}
        haloColor={FIXED_COLORS.white}
        width={2.5}
      />
      <Stroke pathData={dots.join('')} scale={scale} color={color} fill={color} width={1} />
    </>
  );
}
