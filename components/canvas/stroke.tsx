import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

// In view points.
const HALO_MARGIN = 1;
const DASH_LENGTH = 4;
const DASH_GAP = 3.5;

interface StrokeProps {
  pathData: string;
  /** View points per content unit. */
  scale: number;
  color: string;
  /** In view points, at every zoom. */
  width: number;
  fill?: string;
  fillOpacity?: number;
  isDashed?: boolean;
  /** The colour of a wider stroke underneath, which keeps the line visible on a photo. */
  haloColor?: string;
}

export function Stroke({
  pathData,
  scale,
  color,
  width,
  fill = 'none',
  fillOpacity,
  isDashed,
  haloColor,
}: StrokeProps): ReactNode {
  if (pathData === '') return null;
  const lineProps = { d: pathData, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <>
      {haloColor !== undefined && (
        <Path
          {...lineProps}
          fill="none"
          stroke={haloColor}
          strokeOpacity={0.6}
          strokeWidth={(width + 2 * HALO_MARGIN) / scale}
        />
      )}
      <Path
        {...lineProps}
        fill={fill}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeWidth={width / scale}
        strokeDasharray={isDashed ? [DASH_LENGTH / scale, DASH_GAP / scale] : undefined}
      />
    </>
  );
}
