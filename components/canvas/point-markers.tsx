import type { ReactNode } from 'react';

import { FIXED_COLORS } from '@/constants/theme';
import type { PathPoint } from '@/types/geometry';

import { formatCircleData, formatSquareData } from './figure-data';
import { Stroke } from './stroke';

// In view points.
const CURVE_POINT_RADIUS = 3.75;
const CORNER_SIDE = 8.5;
const RING_RADIUS = 11;
const RING_DOT_RADIUS = 1.5;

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
    .map((point) => formatCircleData(point, CURVE_POINT_RADIUS / scale));
  const squares = points
    .filter((point) => !point.isCurve)
    .map((point) => formatSquareData(point, CORNER_SIDE / scale));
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
  const rings = points.map((point) => formatCircleData(point, RING_RADIUS / scale));
  const dots = points.map((point) => formatCircleData(point, RING_DOT_RADIUS / scale));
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
