import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { CanvasLayer, type LayerTransform } from '@/components/canvas/canvas-layer';
import { formatRoundedRectangleData } from '@/components/canvas/figure-data';
import { Stroke } from '@/components/canvas/stroke';
import type { ViewportController } from '@/components/canvas/use-viewport';
import { PieceDrawing } from '@/components/piece/piece-drawing';
import { useTheme } from '@/context/theme-context';
import { expandBounds } from '@/lib/geometry/bounds';
import { getOutlineBounds } from '@/lib/piece/measure';
import { toViewPoint, type Viewport } from '@/lib/viewport/viewport';
import type { Piece, Placement } from '@/types/piece';

import { RotateHandle } from './rotate-handle';
import { createHitShape, type LivePlacement } from '../hooks/use-piece-gestures';
import { ROTATE_HANDLE_OFFSET, SELECTION_RING_MARGIN } from '../piece-gesture';

const RING_WIDTH = 1.5;

interface SelectedPieceProps {
  piece: Piece;
  controller: ViewportController;
  livePlacement: SharedValue<LivePlacement | null>;
}

function getPieceToView(
  { posX, posY, rotationDeg }: Placement,
  viewport: Viewport,
): LayerTransform {
  'worklet';
  return { ...toViewPoint(viewport, { x: posX, y: posY }), scale: viewport.scale, rotationDeg };
}

/** The selected piece on a layer of its own, which a gesture moves without redrawing it. */
export function SelectedPiece({ piece, controller, livePlacement }: SelectedPieceProps): ReactNode {
  const { colors } = useTheme();
  const { viewSize, viewport, liveViewport } = controller;
  const { pieceId, placement: storedPlacement, topCenter } = createHitShape(piece);

  const placement = useDerivedValue(() => {
    const live = livePlacement.get();
    return live?.pieceId === pieceId ? live : storedPlacement;
  });
  const liveTransform = useDerivedValue(() => getPieceToView(placement.get(), liveViewport.get()));

  const { scale } = viewport;
  const ring = expandBounds(getOutlineBounds(piece.outline), SELECTION_RING_MARGIN / scale);
  const ringData = formatRoundedRectangleData(ring, SELECTION_RING_MARGIN / scale);
  const stemData = `M${topCenter.x} ${ring.minY}V${topCenter.y - ROTATE_HANDLE_OFFSET / scale}`;
  return (
    <>
      <CanvasLayer
        viewSize={viewSize}
        drawnTransform={getPieceToView(storedPlacement, viewport)}
        liveTransform={liveTransform}
      >
        <PieceDrawing
          shape={piece}
          name={piece.name}
          rotationDeg={piece.rotationDeg}
          showImage={piece.showImage}
          scale={scale}
          isSelected
        />
        <Stroke
          pathData={ringData + stemData}
          scale={scale}
          color={colors.text}
          width={RING_WIDTH}
        />
      </CanvasLayer>
      <RotateHandle
        topCenter={topCenter}
        placement={placement}
        liveViewport={liveViewport}
        viewWidth={viewSize.width}
      />
    </>
  );
}
