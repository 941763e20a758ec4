import { scaleAboutCentroid } from '@/lib/piece/edits/rescale';
import { measureOutline } from '@/lib/piece/measure';
import { formatCount } from '@/lib/text/format-count';
import type { DraftPiece } from '@/types/piece';

// The drafts from one capture share its scale, so a correction to one applies to all.

/** Returns `rescaled`, which is `draft` at another size, with that correction recorded. */
export function recordRescale(draft: DraftPiece, rescaled: DraftPiece): DraftPiece {
  if (!draft.capture || rescaled === draft) return rescaled;
  const factor =
    measureOutline(rescaled.outline).perimeterMm / measureOutline(draft.outline).perimeterMm;
  return {
    ...rescaled,
    capture: { ...draft.capture, scaleFactor: draft.capture.scaleFactor * factor },
  };
}

/** Returns the other `drafts` from the capture of `source`, at the scale of `source`. */
export function rescaleSiblings(
  { id, capture, scaleSource, gridPitchMm }: DraftPiece,
  drafts: readonly DraftPiece[],
): DraftPiece[] {
  return drafts.flatMap((draft) => {
    if (!capture || draft.capture?.id !== capture.id || draft.id === id) return [];
    const rescaled = scaleAboutCentroid(draft, capture.scaleFactor / draft.capture.scaleFactor);
    return { ...rescaled, capture, scaleSource, gridPitchMm };
  });
}

/** Returns what to tell the user about the rest of the capture, or an empty string. */
export function describeSiblingRescale({ capture }: DraftPiece, siblingCount: number): string {
  const sentences: string[] = [];
  if (siblingCount > 0)
    sentences.push(`Also resized ${formatCount(siblingCount, 'other piece')} from this capture.`);
  if (capture && capture.pieceCount > siblingCount + 1)
    sentences.push('Pieces you already saved keep their size, so correct them too.');
  return sentences.join(' ');
}
