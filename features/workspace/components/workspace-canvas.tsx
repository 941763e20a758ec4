import type { ReactNode } from 'react';

import { ViewportLayer } from '@/components/canvas/canvas-layer';
import { CanvasSurface } from '@/components/canvas/canvas-surface';
import type { ViewportController } from '@/components/canvas/use-viewport';
import { PlacedPieceDrawing } from '@/components/piece/piece-drawing';
import { createMoveActions } from '@/components/ui/accessibility-actions';
import { useProject } from '@/context/project-context';
import { doBoundsOverlap } from '@/lib/geometry/bounds';
import { getWorldBounds } from '@/lib/piece/placement';
import type { Point } from '@/types/geometry';
import type { Piece } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import { SelectedPiece } from './selected-piece';
import { WorkspaceGrid } from './workspace-grid';
import { usePieceGestures } from '../hooks/use-piece-gestures';

const MOVE_ACTION_STEP_MM = 10;

interface WorkspaceCanvasProps {
  controller: ViewportController;
  selectedPiece: Piece | undefined;
  onSelect: (pieceId: string | null) => void;
}

export function WorkspaceCanvas({
  controller,
  selectedPiece,
  onSelect,
}: WorkspaceCanvasProps): ReactNode {
  const pieces = useProject((state) => state.pieces);
  const placePiece = useProject((state) => state.placePiece);
  const { viewport, visibleBounds } = controller;
  const { livePlacement, ...handlers } = usePieceGestures(
    viewport,
    selectedPiece?.id ?? null,
    onSelect,
  );

  function movePiece({ id, posX, posY, rotationDeg }: Piece, offset: Point): void {
    tryAction(() => placePiece(id, { posX: posX + offset.x, posY: posY + offset.y, rotationDeg }));
  }

  const staticPieces = pieces.filter(
    (piece) => piece !== selectedPiece && doBoundsOverlap(getWorldBounds(piece), visibleBounds),
  );
  return (
    <CanvasSurface
      label="Workspace"
      controller={controller}
      accessibilityActions={
        selectedPiece &&
        createMoveActions(MOVE_ACTION_STEP_MM, (offset) => movePiece(selectedPiece, offset))
      }
      {...handlers}
    >
      <ViewportLayer controller={controller}>
        <WorkspaceGrid controller={controller} />
        {staticPieces.map((piece) => (
          <PlacedPieceDrawing
            key={piece.id}
            shape={piece}
            name={piece.name}
            showImage={piece.showImage}
            scale={viewport.scale}
          />
        ))}
      </ViewportLayer>
      {selectedPiece && (
        <SelectedPiece
          key={selectedPiece.id}
          piece={selectedPiece}
          controller={controller}
          livePlacement={livePlacement}
        />
      )}
    </CanvasSurface>
  );
}
