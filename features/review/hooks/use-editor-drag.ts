import { useMemo } from 'react';

import type { DragTarget } from '@/components/canvas/drag-target';
import { applyPointDrag, type PointDrag, usePointDrag } from '@/components/canvas/use-point-drag';
import { findLine, getHandlePosition, type Handle, listHandles } from '@/lib/piece/edits/handles';
import { moveHandle } from '@/lib/piece/edits/move-handle';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PathPoint, Point } from '@/types/geometry';
import type { DraftPiece, PieceShape } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import type { EditorTool, PieceEditor } from '../tools/editor-tool';

/** What the canvas shows, with any drag in progress applied. */
interface EditorDrag {
  dragTarget: DragTarget;
  shape: DraftPiece;
  handles: Handle[];
  editablePaths: (readonly PathPoint[])[];
  /** The picked points, and the selected or dragged handle. */
  highlightedPoints: Point[];
  magnifiedPoint: Point | null;
}

/** Returns the paths of `shape` that are also in `editableShape`, which lacks the drag. */
function listEditablePaths(shape: PieceShape, editableShape: PieceShape): (readonly PathPoint[])[] {
  return [
    ...shape.lines.filter(({ id }) => findLine(editableShape, id)).map(({ points }) => points),
    editableShape.outline.length > 0 ? shape.outline : [],
  ];
}

/** A move that would be refused on release, such as a mark's far outside the piece, shows no change. */
function previewMove(draft: DraftPiece, handle: Handle, offset: Point): DraftPiece {
  try {
    return moveHandle(draft, handle, offset);
  } catch (error) {
    if (error instanceof UserFacingError) return draft;
    throw error;
  }
}

/** Makes the picked points and the handles of `editableShape` draggable. */
export function useEditorDrag(
  { draft, state, commitDraft, updateState }: PieceEditor,
  { editableShape, constrainPoint }: EditorTool,
): EditorDrag {
  const { pickedPoints, selection } = state;
  const { handles, positions } = useMemo(
    () => listHandles(editableShape, selection),
    [editableShape, selection],
  );
  const draggablePoints = useMemo(() => pickedPoints.concat(positions), [pickedPoints, positions]);

  function findDraggedHandle({ index }: PointDrag): Handle | null {
    return index < pickedPoints.length ? null : handles[index - pickedPoints.length];
  }

  function movePickedPoints(drag: PointDrag | null): Point[] {
    const points = applyPointDrag(pickedPoints, drag);
    return constrainPoint ? points.map(constrainPoint) : points;
  }

  const { dragTarget, activeDrag } = usePointDrag(draggablePoints, (drag) => {
    const handle = findDraggedHandle(drag);
    if (handle) tryAction(() => commitDraft(moveHandle(draft, handle, drag.offset)));
    else updateState({ pickedPoints: movePickedPoints(drag) });
  });

  const draggedHandle = activeDrag && findDraggedHandle(activeDrag);
  const shape = draggedHandle ? previewMove(draft, draggedHandle, activeDrag.offset) : draft;
  const movedPoints = movePickedPoints(activeDrag);
  const activeHandle = draggedHandle ?? selection;
  const handlePosition = activeHandle && getHandlePosition(shape, activeHandle);
  return {
    dragTarget,
    shape,
    handles,
    editablePaths: listEditablePaths(shape, editableShape),
    highlightedPoints: [...movedPoints, ...(handlePosition ? [handlePosition] : [])],
    magnifiedPoint: draggedHandle ? handlePosition : activeDrag && movedPoints[activeDrag.index],
  };
}
