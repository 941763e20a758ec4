import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewport } from '@/components/canvas/use-viewport';
import { IllustratedMessage } from '@/components/illustrations/illustrated-message';
import { Screen, useBottomInset } from '@/components/ui/screen';
import { useProject } from '@/context/project-context';
import { CaptureModeSheet } from '@/features/capture';
import { ExportSheet } from '@/features/export';
import { getLayoutBounds } from '@/lib/piece/placement';
import type { Bounds } from '@/types/geometry';

import { PieceListSheet } from './piece-list-sheet';
import { ScaleBar } from './scale-bar';
import { SelectionBar } from './selection-bar';
import { WorkspaceCanvas } from './workspace-canvas';
import { WorkspaceHeader } from './workspace-header';
import { WorkspaceNotices } from './workspace-notices';
import { type WorkspaceSheet, WorkspaceToolbar } from './workspace-toolbar';
import { usePieceAddedEffect } from '../hooks/use-piece-added-effect';

const EMPTY_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 600, maxY: 800 };

// Room for the header and a rotate handle above the pieces, and for both toolbars below them.
const TOP_CLEARANCE = 110;
const BOTTOM_CLEARANCE = 150;

export function WorkspaceScreen(): ReactNode {
  const pieces = useProject((state) => state.pieces);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<WorkspaceSheet | null>(null);
  const hasPieces = pieces.length > 0;
  const controller = useViewport(hasPieces ? getLayoutBounds(pieces) : EMPTY_BOUNDS, {
    top: useSafeAreaInsets().top + TOP_CLEARANCE,
    bottom: useBottomInset() + BOTTOM_CLEARANCE,
    horizontal: 22,
  });

  // A new piece is put at a free position, which is usually out of view.
  usePieceAddedEffect(controller.zoomToFit);

  const closeSheet = (): void => setOpenSheet(null);
  const sheets: Record<WorkspaceSheet, ReactNode> = {
    pieces: <PieceListSheet onSelect={setSelectedId} onClose={closeSheet} />,
    add_piece: <CaptureModeSheet onClose={closeSheet} />,
    export: <ExportSheet onClose={closeSheet} />,
  };
  const selectedPiece = pieces.find(({ id }) => id === selectedId);

  return (
    <Screen
      background={
        <WorkspaceCanvas
          controller={controller}
          selectedPiece={selectedPiece}
          onSelect={setSelectedId}
        />
      }
      overlay={openSheet && sheets[openSheet]}
    >
      <WorkspaceHeader onZoomToFit={controller.zoomToFit} />
      <View style={styles.controls}>
        <WorkspaceNotices />
      </View>
      <View style={styles.center}>
        {!hasPieces && (
          <IllustratedMessage
            illustration="pieces"
            title="Add your first piece."
            message="Lay it flat on your cutting mat or a table, then tap Add Piece."
          />
        )}
      </View>
      <View style={styles.controls}>
        {hasPieces && <ScaleBar controller={controller} />}
        {selectedPiece && <SelectionBar piece={selectedPiece} onSelect={setSelectedId} />}
        <WorkspaceToolbar hasPieces={hasPieces} onOpenSheet={setOpenSheet} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, pointerEvents: 'box-none' },
  controls: { gap: 8, paddingHorizontal: 20, pointerEvents: 'box-none' },
});
