import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragTarget } from '@/components/canvas/drag-target';
import type { CanvasHandlers } from '@/components/canvas/use-canvas-gesture';
import { useProject } from '@/context/project-context';
import { useSettings } from '@/context/stores-context';
import { useHaptics } from '@/hooks/use-haptics';
import { getHitGeometry } from '@/lib/piece/hit-geometry';
import type { Viewport } from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';
import type { Piece, Placement } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import {
  classifyDrag,
  findShapeAt,
  getDraggedPlacement,
  type HitShape,
  type PieceDrag,
} from '../piece-gesture';

/** Where a gesture has taken a piece, until the store has that placement. */
export interface LivePlacement extends Placement {
  pieceId: string;
}

interface PieceGestures extends CanvasHandlers {
  livePlacement: SharedValue<LivePlacement | null>;
}

export function createHitShape({ id, outline, posX, posY, rotationDeg }: Piece): HitShape {
  return { pieceId: id, placement: { posX, posY, rotationDeg }, ...getHitGeometry(outline) };
}

/** Select, move and rotate. A drag changes only `livePlacement`, and writes once when it ends. */
export function usePieceGestures(
  viewport: Viewport,
  selectedId: string | null,
  onSelect: (pieceId: string | null) => void,
): PieceGestures {
  const pieces = useProject((state) => state.pieces);
  const placePiece = useProject((state) => state.placePiece);
  const snapDeg = useSettings((state) => state.settings.snapDeg);
  const playHaptic = useHaptics();
  const hitShapes = useMemo(() => pieces.map(createHitShape), [pieces]);
  const activeDrag = useSharedValue<PieceDrag | null>(null);
  const livePlacement = useSharedValue<LivePlacement | null>(null);

  useEffect(() => livePlacement.set(null), [livePlacement, pieces]);

  function commitPlacement(placement: LivePlacement): void {
    if (!tryAction(() => placePiece(placement.pieceId, placement))) livePlacement.set(null);
  }

  function selectPieceAt(point: Point): void {
    const shape = findShapeAt(hitShapes, point, viewport);
    if (shape) playHaptic('selection');
    onSelect(shape?.pieceId ?? null);
  }

  const dragTarget: DragTarget = {
    beginDrag: (motion, dragViewport) => {
      'worklet';
      const drag = classifyDrag(hitShapes, selectedId, motion, dragViewport);
      activeDrag.set(drag);
      if (drag) scheduleOnRN(onSelect, drag.pieceId);
      return drag !== null;
    },
    updateDrag: (motion, dragViewport) => {
      'worklet';
      const drag = activeDrag.get();
      if (!drag) return;
      const previous = livePlacement.get() ?? drag.startPlacement;
      const placement = getDraggedPlacement(drag, motion, dragViewport, snapDeg);
      livePlacement.set({ ...placement, pieceId: drag.pieceId });
      if (snapDeg > 0 && placement.rotationDeg !== previous.rotationDeg) {
        scheduleOnRN(playHaptic, 'selection');
      }
    },
    endDrag: () => {
      'worklet';
      const placement = livePlacement.get();
      if (placement) scheduleOnRN(commitPlacement, placement);
    },
    cancelDrag: () => {
      'worklet';
      livePlacement.set(null);
    },
  };

  return { onTap: selectPieceAt, dragTarget, livePlacement };
}
