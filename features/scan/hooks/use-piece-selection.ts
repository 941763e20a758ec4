import { useState } from 'react';

import { useHaptics } from '@/hooks/use-haptics';
import { useTask } from '@/hooks/use-task';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import { flattenOutline } from '@/lib/piece/measure';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Point } from '@/types/geometry';
import type { DetectedPiece, Scan } from '@/types/vision';

export interface Candidate extends DetectedPiece {
  isSelected: boolean;
}

interface PieceSelection {
  candidates: Candidate[];
  isDetecting: boolean;
  toggleCandidate: (index: number) => void;
  /** Toggles the piece at `point` or, if there is none, looks for a missed one there. */
  handleTap: (point: Point) => void;
}

export function usePieceSelection(
  scan: Scan,
  isPreselected: (piece: DetectedPiece) => boolean,
): PieceSelection {
  const playHaptic = useHaptics();
  const detection = useTask();
  const [candidates, setCandidates] = useState(() =>
    scan.pieces.map((piece) => ({ ...piece, isSelected: isPreselected(piece) })),
  );

  function toggleCandidate(index: number): void {
    playHaptic('selection');
    setCandidates(
      candidates.with(index, { ...candidates[index], isSelected: !candidates[index].isSelected }),
    );
  }

  async function detectMissedPiece(point: Point): Promise<void> {
    const piece = await scan.detectPieceAt(point);
    if (!piece) throw new UserFacingError('No piece found there. You can trace it instead.');
    playHaptic('success');
    setCandidates((current) => [...current, { ...piece, isSelected: true }]);
  }

  function handleTap(point: Point): void {
    const index = candidates.findLastIndex(({ outline }) =>
      isPointInPolygon(point, flattenOutline(outline)),
    );
    if (index >= 0) toggleCandidate(index);
    else detection.run(() => detectMissedPiece(point));
  }

  return { candidates, isDetecting: detection.isRunning, toggleCandidate, handleTap };
}
