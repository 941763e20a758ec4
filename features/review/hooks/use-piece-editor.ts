import { useState } from 'react';

import { TOUCH_RADIUS } from '@/components/canvas/use-point-drag';
import { useViewport, type ViewportController } from '@/components/canvas/use-viewport';
import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { useProject } from '@/context/project-context';
import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { getOutlineBounds } from '@/lib/piece/measure';
import { getImageBounds } from '@/lib/viewport/image-bounds';
import type { Bounds } from '@/types/geometry';
import type { DraftPiece } from '@/types/piece';

import { type DraftHistory, useDraftHistory } from './use-draft-history';
import {
  createToolState,
  type EditorSheet,
  NO_SELECTION,
  type PieceEditor,
  type ToolName,
  type ToolState,
} from '../tools/editor-tool';

const VIEW_PADDING = { top: 22, bottom: 44, horizontal: 28 };

/** The room around a trace that was interrupted after its first points. */
const UNFINISHED_TRACE_MARGIN_MM = 200;

export interface EditorSession extends PieceEditor, DraftHistory {
  controller: ViewportController;
  sheet: EditorSheet | null;
}

function hasOutline(draft: DraftPiece): boolean {
  return draft.outline.length >= MIN_OUTLINE_POINT_COUNT;
}

function getContentBounds(draft: DraftPiece, isTracing: boolean): Bounds {
  const { outline, image } = draft;
  if (isTracing && image) return getImageBounds(image, image.imageToPiece);
  if (hasOutline(draft)) return getOutlineBounds(outline);
  return expandBounds(getBounds([{ x: 0, y: 0 }, ...outline]), UNFINISHED_TRACE_MARGIN_MM);
}

export function usePieceEditor(initialDraft: DraftPiece, initialTool: ToolName): EditorSession {
  const units = useProject((projectState) => projectState.project.units);
  const history = useDraftHistory(initialDraft);
  const [state, setState] = useState(() => createToolState(initialTool));
  const [sheet, showSheet] = useState<EditorSheet | null>(null);

  // Every other tool needs an outline.
  const mustTrace = !hasOutline(history.draft) && state.toolName !== 'trace';
  const currentState = mustTrace ? createToolState('trace') : state;
  if (mustTrace) setState(currentState);

  const controller = useViewport(
    getContentBounds(history.draft, currentState.toolName === 'trace'),
    VIEW_PADDING,
  );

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

  function undo(): void {
    history.undo();
    updateState({ ...NO_SELECTION, openLineId: state.openLineId });
  }

  return {
    ...history,
    state: currentState,
    units,
    touchRadiusMm: TOUCH_RADIUS / controller.viewport.scale,
    controller,
    sheet,
    commitTransform,
    updateState,
    selectTool,
    showSheet,
    undo,
  };
}
