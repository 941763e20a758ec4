import type { ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { ViewportLayer } from '@/components/canvas/canvas-layer';
import { CanvasSurface } from '@/components/canvas/canvas-surface';
import { Magnifier } from '@/components/canvas/magnifier';
import { PhotoLayer } from '@/components/canvas/photo-layer';
import { PointMarkers, RingMarkers } from '@/components/canvas/point-markers';
import { PieceDrawing, PieceLines } from '@/components/piece/piece-drawing';
import { createMoveActions } from '@/components/ui/accessibility-actions';
import type { Action } from '@/components/ui/notice';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import { selectMarkerPoints } from '@/lib/piece/display-detail';
import type { Handle } from '@/lib/piece/edits/handles';
import { moveHandle } from '@/lib/piece/edits/move-handle';
import type { Point } from '@/types/geometry';
import { tryAction } from '@/utils/toasts';

import { PhotoMask } from './photo-mask';
import { useEditorDrag } from '../hooks/use-editor-drag';
import type { EditorSession } from '../hooks/use-piece-editor';
import type { EditorTool, PieceEditor } from '../tools/editor-tool';

const MOVE_ACTION_STEP_MM = 1;

interface EditorCanvasProps {
  editor: EditorSession;
  tool: EditorTool;
  violationPoint: Point | null;
}

function createHandleActions(
  { draft, state: { selection }, commitDraft, updateState }: PieceEditor,
  handles: readonly Handle[],
): Action[] {
  function selectNextHandle(): void {
    const nextIndex =
      (handles.findIndex((handle) => shallow(handle, selection)) + 1) % handles.length;
    updateState({ selection: handles.at(nextIndex) ?? null });
  }
  const moveActions = selection
    ? createMoveActions(MOVE_ACTION_STEP_MM, (offset) =>
        tryAction(() => commitDraft(moveHandle(draft, selection, offset))),
      )
    : [];
  return [{ label: 'Select next point', onPress: selectNextHandle }, ...moveActions];
}

export function EditorCanvas({ editor, tool, violationPoint }: EditorCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { documentFiles } = useServices();
  const { controller, draft } = editor;
  const { dragTarget, shape, handles, editablePaths, highlightedPoints, magnifiedPoint } =
    useEditorDrag(editor, tool);

  const isTracing = draft.isOutlineOpen;
  const image = draft.keepImage || isTracing ? draft.image : null;
  const photo = image && {
    ...image,
    uri: documentFiles.getUri(image.path),
    imageToContent: image.imageToPiece,
  };

  function renderPiece(scale: number): ReactNode {
    if (isTracing) return null;
    return image ? (
      <PieceLines shape={shape} scale={scale} isOverPhoto />
    ) : (
      <PieceDrawing shape={shape} scale={scale} />
    );
  }

  const { scale } = controller.viewport;
  return (
    <CanvasSurface
      label="Piece"
      controller={controller}
      dragTarget={dragTarget}
      onTap={(point) => tryAction(() => tool.handleTap(point))}
      accessibilityActions={createHandleActions(editor, handles)}
    >
      {photo && <PhotoLayer photo={photo} liveViewport={controller.liveViewport} />}
      <ViewportLayer controller={controller}>
        {image && !isTracing && (
          <PhotoMask
            controller={controller}
            outline={shape.outline}
            image={image}
            isDragging={magnifiedPoint !== null}
          />
        )}
        {renderPiece(scale)}
        {tool.renderOverlay?.(scale)}
        <PointMarkers
          points={editablePaths.flatMap((points) =>
            selectMarkerPoints(points, controller.visibleBounds, scale),
          )}
          scale={scale}
        />
        <RingMarkers points={highlightedPoints} scale={scale} />
        {violationPoint && (
          <RingMarkers points={[violationPoint]} scale={scale} color={colors.alert} />
        )}
      </ViewportLayer>
      {magnifiedPoint && (
        <Magnifier
          controller={controller}
          center={magnifiedPoint}
          photo={photo}
          renderContent={renderPiece}
        />
      )}
    </CanvasSurface>
  );
}
