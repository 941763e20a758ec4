import type { ReactNode } from 'react';

import { Stroke } from '@/components/canvas/stroke';
import { FIXED_COLORS } from '@/constants/theme';
import { formatPathData } from '@/lib/geometry/path-data';
import type { Point } from '@/types/geometry';

/** Highlights the mat square or the sheet whose size gives the scale. */
export function ReferenceOutline({
  corners,
  scale,
}: {
  corners: readonly Point[];
  scale: number;
}): ReactNode {
  const { highlight, ink } = FIXED_COLORS;
  return (
    <Stroke
      pathData={formatPathData(corners, true)}
      scale={scale}
      color={highlight}
      fill={highlight}
      fillOpacity={0.3}
      haloColor={ink}
      width={2}
    />
  );
}
