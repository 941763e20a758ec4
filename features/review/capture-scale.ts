import { scaleAboutCentroid } from '@/lib/piece/edits/rescale';
import { measureOutline } from '@/lib/piece/measure';
import { formatCount } from '@/lib/text/format-count';
import type { DraftPiece } from '@/types/piece';

// Siblings are drafts from one capture. They share its scale, so a correction to one applies to all.

/** Returns the product of the corrections that were made to `draft` since its capture. */
export function getScaleFactor(draft: DraftPiece): number {
  return draft.capture?.scaleFactor ?? 1;
}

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

function listSiblings({ id, capture }: DraftPiece, drafts: readonly DraftPiece[]): DraftPiece[] {
  if (!capture) return [];
  return drafts.filter((draft) => draft.capture?.id === capture.id && draft.id !== id);
}

/** Returns those siblings of `source` that are at another scale, resized to its scale. */
export function rescaleSiblings(source: DraftPiece, drafts: readonly DraftPiece[]): DraftPiece[] {
  const { capture, scaleSource, gridPitchMm } = source;
  return listSiblings(source, drafts)
    .filter((sibling) => getScaleFactor(sibling) !== getScaleFactor(source))
    .map((sibling) => ({
      ...scaleAboutCentroid(sibling, getScaleFactor(source) / getScaleFactor(sibling)),
      capture,
      scaleSource,
      gridPitchMm,
    }));
}

/** Returns what to tell the user about the rest of the capture, or an empty string. */
export function describeSiblingRescale(source: DraftPiece, drafts: readonly DraftPiece[]): string {
  const siblingCount = listSiblings(source, drafts).length;
  const sentences: string[] = [];
  if (siblingCount > 0) {
    sentences.push(`Also resized ${formatCount(siblingCount, 'other piece')} from this capture.`);
  }
  if (source.capture && source.capture.pieceCount > siblingCount + 1) {
    sentences.push('Any pieces you already saved from it keep their size.');
  }
  return sentences.join(' ');
}
