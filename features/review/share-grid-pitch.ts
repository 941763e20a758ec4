import { showToast } from '@/hooks/toasts';
import { changeGridPitch } from '@/lib/piece/edits/rescale';
import { formatCount } from '@/lib/text/format-count';
import type { ProjectState } from '@/store/project-store';
import type { DraftPiece } from '@/types/piece';

/** When a new piece's grid pitch changes, rescales the other new pieces that had the same pitch. */
export function shareGridPitch(
  { drafts, pieces, putDraft }: ProjectState,
  before: DraftPiece,
  { id, gridPitchMm }: DraftPiece,
): void {
  if (before.gridPitchMm === null || gridPitchMm === null || gridPitchMm === before.gridPitchMm)
    return;
  const savedIds = new Set(pieces.map((piece) => piece.id));
  if (savedIds.has(id)) return;

  const siblings = drafts.filter(
    (draft) =>
      draft.id !== id && !savedIds.has(draft.id) && draft.gridPitchMm === before.gridPitchMm,
  );
  for (const sibling of siblings) putDraft(changeGridPitch(sibling, gridPitchMm));
  if (siblings.length > 0)
    showToast('info', `Also resized ${formatCount(siblings.length, 'other unsaved piece')}`);
}
