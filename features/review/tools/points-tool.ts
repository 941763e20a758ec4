import { findHandleAt } from '@/lib/piece/edits/handles';
import { insertPointAt } from '@/lib/piece/edits/points';
import type { Point } from '@/types/geometry';

import { type EditorTool, EMPTY_SHAPE, type PieceEditor } from './editor-tool';

export function createPointsTool({
  draft,
  touchRadiusMm,
  commitDraft,
  updateState,
}: PieceEditor): EditorTool {
  const editableShape = { ...EMPTY_SHAPE, outline: draft.outline };

  function handleTap(point: Point): void {
    const handle = findHandleAt(editableShape, point, touchRadiusMm);
    const insertion = handle ? null : insertPointAt({ ...draft, lines: [] }, point, touchRadiusMm);
    if (insertion) commitDraft({ ...insertion.shape, lines: draft.lines });
    updateState({ selection: insertion?.handle ?? handle });
  }

  return { hint: 'Drag points, or tap the edge to add', handleTap, editableShape };
}
