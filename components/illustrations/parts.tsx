import type { ReactNode } from 'react';

import { formatRoundedRectangleData } from '@/components/canvas/figure-data';
import { Stroke } from '@/components/canvas/stroke';
import { formatGridData } from '@/lib/viewport/grid-data';
import type { Bounds } from '@/types/geometry';

const MAT_BOUNDS: Bounds = { minX: -400, minY: -400, maxX: 400, maxY: 400 };
const MAT_PITCH = 50;

const VIEWFINDER_DATA = [
  'M-460 -310v-70q0 -80 80 -80h70',
  'M460 -310v-70q0 -80 -80 -80h-70',
  'M460 310v70q0 80 -80 80h-70',
  'M-460 310v70q0 80 80 80h70',
].join('');

export const ILLUSTRATION_BOUNDS: Bounds = { minX: -470, minY: -470, maxX: 470, maxY: 470 };

interface PartProps {
  scale: number;
  color: string;
}

export function MatDrawing({ scale, color, fill }: PartProps & { fill: string }): ReactNode {
  return (
    <>
      <Stroke
        pathData={formatRoundedRectangleData(MAT_BOUNDS, MAT_PITCH)}
        scale={scale}
        color={color}
        fill={fill}
        width={1}
      />
      <Stroke
        pathData={formatGridData(MAT_BOUNDS, MAT_PITCH)}
        scale={scale}
        color={color}
        width={0.7}
      />
    </>
  );
}

export function ViewfinderDrawing({ scale, color }: PartProps): ReactNode {
  return <Stroke pathData={VIEWFINDER_DATA} scale={scale} color={color} width={3} />;
}
