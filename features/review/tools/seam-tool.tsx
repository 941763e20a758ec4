import { PointTypeChips } from '@/components/piece/point-type-chips';
import { Button } from '@/components/ui/button';
import { ChipGroup, type Option } from '@/components/ui/chip-group';
import { toPathPoint } from '@/lib/geometry/path';
import { findHandleAt, findLine, type Handle } from '@/lib/piece/edits/handles';
import { addLine, updateLine } from '@/lib/piece/edits/lines';
import { insertPointAt } from '@/lib/piece/edits/points';
import type { Point } from '@/types/geometry';
import type { Line } from '@/types/piece';

import { ControlRow } from './control-row';
import {
  type EditorTool,
  EMPTY_SHAPE,
  NO_SELECTION,
  type PieceEditor,
  type ToolState,
} from './editor-tool';
import { isClosingTap } from './is-closing-tap';

const LINE_KIND_OPTIONS: readonly Option<ToolState['lineKind']>[] = [
  { value: 'seam', label: 'Seam line' },
  { value: 'mark_line', label: 'Mark line' },
];

function getLineId(handle: Handle | null): string | null {
  return handle && 'lineId' in handle ? handle.lineId : null;
}

/** The seam tool between a line's first tap and Done. */
function createLineDrawingTool(editor: PieceEditor, openLine: Line | undefined): EditorTool {
  const { draft, state, touchRadiusMm, commitDraft, updateState } = editor;

  function startLine(secondPoint: Point): void {
    const points = [state.pickedPoints[0], secondPoint].map((point) =>
      toPathPoint(point, state.isCurve),
    );
    const updatedDraft = addLine(draft, state.lineKind, points, false);
    commitDraft(updatedDraft);
    updateState({ pickedPoints: [], openLineId: updatedDraft.lines.at(-1)?.id });
  }

  function extendLine({ id, points }: Line, point: Point): void {
    const closed = isClosingTap(points, point, touchRadiusMm);
    const updatedPoints = closed ? points : [...points, toPathPoint(point, state.isCurve)];
    commitDraft(updateLine(draft, id, (line) => ({ ...line, points: updatedPoints, closed })));
    if (closed) updateState(NO_SELECTION);
  }

  return {
    hint: 'Tap the next point. Tap the first one to close the line.',
    handleTap: (point) => (openLine ? extendLine(openLine, point) : startLine(point)),
    editableShape: { ...EMPTY_SHAPE, lines: openLine ? [openLine] : [] },
    controls: (
      <ControlRow>
        <PointTypeChips isCurve={state.isCurve} onChange={(isCurve) => updateState({ isCurve })} />
        <Button
          label={openLine ? 'Done' : 'Cancel'}
          variant="secondary"
          onPress={() => updateState(NO_SELECTION)}
          isSmall
        />
      </ControlRow>
    ),
  };
}

export function createSeamTool(editor: PieceEditor): EditorTool {
  const { draft, state, touchRadiusMm, commitDraft, updateState } = editor;
  const openLine = state.openLineId === null ? undefined : findLine(draft, state.openLineId);
  if (openLine || state.pickedPoints.length > 0) return createLineDrawingTool(editor, openLine);

  const lines = draft.lines.filter(({ kind }) => kind !== 'grainline');
  const selectedLine = lines.find(({ id }) => id === getLineId(state.selection));
  // Only the selected line shows its points, since lines lie close together.
  const editableShape = { ...EMPTY_SHAPE, lines: selectedLine ? [selectedLine] : [] };

  function insertLinePoint(point: Point): void {
    const insertion = insertPointAt(editableShape, point, touchRadiusMm);
    if (!insertion) return;
    const [line] = insertion.shape.lines;
    commitDraft(updateLine(draft, line.id, () => line));
    updateState({ selection: insertion.handle });
  }

  function handleTap(point: Point): void {
    const handle = findHandleAt(editableShape, point, touchRadiusMm);
    const lineId = getLineId(findHandleAt({ ...EMPTY_SHAPE, lines }, point, touchRadiusMm));
    if (handle?.kind === 'line' && state.selection?.kind === 'line') insertLinePoint(point);
    else if (handle) updateState({ selection: handle });
    else if (lineId !== null) updateState({ selection: { kind: 'line', lineId } });
    else if (state.selection) updateState(NO_SELECTION);
    else updateState({ pickedPoints: [point] });
  }

  return {
    hint:
      state.selection?.kind !== 'line'
        ? 'Tap to start a line, or tap a line to change it.'
        : 'Drag the ring to move the line, or tap the line to add a point.',
    handleTap,
    editableShape,
    controls: (
      <ChipGroup
        label="Line type"
        options={LINE_KIND_OPTIONS}
        value={state.lineKind}
        onChange={(lineKind) => updateState({ lineKind })}
        hasEqualWidths
      />
    ),
  };
}
