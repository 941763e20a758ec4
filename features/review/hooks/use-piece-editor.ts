import { useState } from 'react';

import { TOUCH_RADIUS } from '@/components/canvas/use-point-drag';
import { useViewport, type ViewportController } from '@/components/canvas/use-viewport';
import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { useProject, useProjectStore } from '@/context/project-context';
import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { createDraftIdentity } from '@/lib/piece/draft';
import { findSeamAllowance } from '@/lib/piece/edits/find-seam-allowance';
import { getOutlineBounds } from '@/lib/piece/measure';
import { getImageBounds } from '@/lib/viewport/image-bounds';
import type { Bounds } from '@/types/geometry';
import type { DraftPiece } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import type { DraftHistory } from './use-draft-history';
import { recordRescale } from '../capture-scale';
import {
  createToolState,
  type EditorSheet,
  EMPTY_SHAPE,
  NO_SELECTION,
  type PieceEditor,
  type ToolName,
  type ToolState,
} from '../tools/editor-tool';

const VIEW_PADDING = { top: 22, bottom: 44, horizontal: 28 };

/** The room around a trace that was interrupted after its first points. */
const UNFINISHED_TRACE_MARGIN_MM = 200;

/** Less than the width of a pencil line. */
const MAX_ALLOWANCE_CHANGE_MM = 0.4;

export interface EditorSession extends PieceEditor, DraftHistory {
  controller: ViewportController;
  sheet: EditorSheet | null;
}

function getContentBounds({ outline, image, isOutlineOpen }: DraftPiece): Bounds {
  if (!isOutlineOpen) return getOutlineBounds(outline);
  if (image) return getImageBounds(image, image.imageToPiece);
  return expandBounds(getBounds([{ x: 0, y: 0 }, ...outline]), UNFINISHED_TRACE_MARGIN_MM);
}

/** An edit of the whole piece replaces every point, and any other edit keeps most of them. */
function isWholePieceEdit(before: DraftPiece, after: DraftPiece): boolean {
  const keptPoints = new Set(before.outline);
  return (
    before.outline.length >= MIN_OUTLINE_POINT_COUNT &&
    !after.outline.some((point) => keptPoints.has(point))
  );
}

function isAllowanceDistorted(before: DraftPiece, after: DraftPiece): boolean {
  const original = findSeamAllowance(before);
  const rescaled = findSeamAllowance(after);
  if (!original || !rescaled) return false;
  return Math.abs(rescaled.widthMm - original.widthMm) > MAX_ALLOWANCE_CHANGE_MM;
}

export function usePieceEditor(history: DraftHistory, initialTool: ToolName): EditorSession {
  const projectStore = useProjectStore();
  const units = useProject((projectState) => projectState.project.units);
  const [state, setState] = useState(() => createToolState(initialTool));
  const [sheet, showSheet] = useState<EditorSheet | null>(null);
  const controller = useViewport(getContentBounds(history.draft), VIEW_PADDING);

  function updateState(patch: Partial<ToolState>): void {
    setState((previousState) => ({ ...previousState, ...patch }));
  }

  function selectTool(toolName: ToolName): void {
    setState(createToolState(toolName));
    showSheet(null);
  }

  function commitTransform(draft: DraftPiece): void {
    history.commitDraft(draft);
    selectTool('points');
    controller.zoomToBounds(getOutlineBounds(draft.outline));
  }

  function commitRescale(draft: DraftPiece): void {
    commitTransform(recordRescale(history.draft, draft));
    if (isAllowanceDistorted(history.draft, draft)) showSheet({ name: 'seam_allowance' });
  }

  function undo(): void {
    const { draft, previousDraft } = history;
    if (previousDraft && isWholePieceEdit(previousDraft, draft)) {
      controller.zoomToBounds(getOutlineBounds(previousDraft.outline));
    }
    history.undo();
    updateState({ ...NO_SELECTION, openLineId: state.openLineId });
  }

  function traceAnotherPiece(): void {
    if (!history.flushEdits()) return;
    const project = projectStore.getState();
    const { draft } = history;
    const newDraft = {
      ...draft,
      ...createDraftIdentity(project),
      ...EMPTY_SHAPE,
      image: draft.image && { ...draft.image, clipPolygon: null },
      keepImage: true,
      isOutlineOpen: true,
    };
    if (tryAction(() => project.putDraft(newDraft))) history.openDraft(newDraft.id);
  }

  return {
    ...history,
    traceAnotherPiece,
    state,
    units,
    touchRadiusMm: TOUCH_RADIUS / controller.viewport.scale,
    controller,
    sheet,
    commitTransform,
    commitRescale,
    updateState,
    selectTool,
    showSheet,
    undo,
  };
}
