import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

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
          strokeWidth={(width + 2) / scale}
        />
      )}
      <Path
        {...lineProps}
        fill={fill}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeWidth={width / scale}
        strokeDasharray={isDashed ? [4 / scale, 3.5 / scale] : undefined}
      />
    </>
  );
}
