import { ChipGroup, type Option } from '@/components/ui/chip-group';
import { findHandleAt } from '@/lib/piece/edits/handles';
import { addLine } from '@/lib/piece/edits/lines';
import { addMark } from '@/lib/piece/edits/marks';
import { assertMarkPosition } from '@/lib/piece/validate';
import type { Point } from '@/types/geometry';

import {
  type EditorTool,
  EMPTY_SHAPE,
  NO_SELECTION,
  type PieceEditor,
  type ToolState,
} from './editor-tool';

type MarkToolKind = ToolState['markKind'];

const MARK_OPTIONS: readonly Option<MarkToolKind>[] = [
  { value: 'notch', label: 'Notch' },
  { value: 'drill', label: 'Drill hole' },
  { value: 'label', label: 'Label' },
  { value: 'grainline', label: 'Grainline' },
];

const HINTS: Record<MarkToolKind, string> = {
  notch: 'Tap the edge to add a notch. Drag any mark to move it.',
  drill: 'Tap to add a drill hole. Drag any mark to move it.',
  label: 'Tap where the label goes. Drag any mark to move it.',
  grainline: 'Tap each end of the grainline.',
};

export function createMarksTool(editor: PieceEditor): EditorTool {
  const { draft, state, touchRadiusMm, commitDraft, updateState, showSheet } = editor;
  const grainlineStart = state.pickedPoints.at(0);
  const editableShape = {
    ...EMPTY_SHAPE,
    marks: draft.marks,
    lines: draft.lines.filter(({ kind }) => kind === 'grainline'),
  };

  function addMarkAt(point: Point): void {
    switch (state.markKind) {
      case 'grainline':
        updateState({ pickedPoints: [point] });
        break;
      case 'label':
        assertMarkPosition(point, draft.outline);
        showSheet({ name: 'add_label', position: point });
        break;
      case 'notch':
      case 'drill':
        commitDraft(addMark(draft, state.markKind, point));
    }
  }

  function handleTap(point: Point): void {
    if (grainlineStart) {
      commitDraft(addLine(draft, 'grainline', [grainlineStart, point], false));
      updateState(NO_SELECTION);
      return;
    }
    const handle = findHandleAt(editableShape, point, touchRadiusMm);
    if (handle || state.selection) updateState({ selection: handle });
    else addMarkAt(point);
  }

  return {
    hint: HINTS[state.markKind],
    handleTap,
    editableShape,
    controls: (
      <ChipGroup
        label="Mark type"
        options={MARK_OPTIONS}
        value={state.markKind}
        onChange={(markKind) => updateState({ ...NO_SELECTION, markKind })}
      />
    ),
  };
}
