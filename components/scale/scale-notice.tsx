import type { ReactNode } from 'react';

import { type Action, Notice } from '@/components/ui/notice';
import { formatGridPitch } from '@/lib/units/format';
import type { PieceContent } from '@/types/piece';

type PieceScale = Pick<PieceContent, 'scaleSource' | 'gridPitchMm'>;

function describeScale({ scaleSource, gridPitchMm }: PieceScale): string {
  if (gridPitchMm !== null) return `Sized from your mat’s ${formatGridPitch(gridPitchMm)} grid`;
  if (scaleSource === 'reference_rectangle') return 'Sized from the sheet you marked';
  if (scaleSource === 'measured_length') return 'Sized from your measurement';
  return 'Size is a camera estimate';
}

/** Says where a size came from, and whether it can be trusted. */
export function ScaleNotice({ action, ...scale }: PieceScale & { action?: Action }): ReactNode {
  return (
    <Notice
      tone={scale.scaleSource === 'ar' ? 'warning' : 'success'}
      message={describeScale(scale)}
      action={action}
    />
  );
}
