import { type ReactNode, useState } from 'react';

import { LengthSheet } from '@/components/sheet/length-sheet';
import { getDistance } from '@/lib/geometry/point';
import { correctSize } from '@/lib/piece/edits/rescale';
import { formatLength } from '@/lib/units/format';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Point } from '@/types/geometry';

import type { PieceEditor } from '../tools/editor-tool';

/** AR is rarely off by more. A larger change usually comes from the other side of the tape. */
const MAX_UNCONFIRMED_CHANGE_PERCENT = 10;

interface CorrectSizeSheetProps {
  editor: PieceEditor;
  first: Point;
  second: Point;
}

export function CorrectSizeSheet({ editor, first, second }: CorrectSizeSheetProps): ReactNode {
  const { draft, units, commitRescale, showSheet } = editor;
  const [warnedLengthMm, setWarnedLengthMm] = useState<number | null>(null);
  const currentLengthMm = getDistance(first, second);

  function resizePiece(lengthMm: number): void {
    const corrected = correctSize(draft, first, second, lengthMm);
    const changePercent = Math.round(100 * (lengthMm / currentLengthMm - 1));
    if (Math.abs(changePercent) > MAX_UNCONFIRMED_CHANGE_PERCENT && lengthMm !== warnedLengthMm) {
      setWarnedLengthMm(lengthMm);
      const change = `${Math.abs(changePercent)}% ${changePercent > 0 ? 'larger' : 'smaller'}`;
      throw new UserFacingError(
        `That makes the piece ${change}. Check the units, and tap again if it’s right.`,
      );
    }
    commitRescale(corrected);
  }

  return (
    <LengthSheet
      title="Correct the size"
      description={`The two points are ${formatLength(currentLengthMm, units)} apart here. What does your tape say?`}
      label="Measured length"
      submitLabel="Resize piece"
      onSubmit={resizePiece}
      onClose={() => showSheet(null)}
    />
  );
}
