import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PieceThumbnail } from '@/components/piece/piece-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ToolButton } from '@/components/ui/tool-button';
import { Touchable } from '@/components/ui/touchable';
import { GAP, RADII } from '@/constants/theme';
import { useProject, useProjectStore } from '@/context/project-context';
import { useTheme } from '@/context/theme-context';
import { measureOutline } from '@/lib/piece/measure';
import { formatArea, formatLength } from '@/lib/units/format';
import type { Piece } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import { useDeletePiece } from '../hooks/use-delete-piece';

interface PieceActionsProps {
  piece: Piece;
  onRename: () => void;
}

function PieceActions({ piece, onRename }: PieceActionsProps): ReactNode {
  const { colors } = useTheme();
  const { reorderPiece } = useProjectStore().getState();
  const isLast = useProject((state) => state.pieces.at(-1) === piece);
  const deletePiece = useDeletePiece();

  function moveBy(indexOffset: number): void {
    tryAction(() => reorderPiece(piece.id, piece.zOrder + indexOffset));
  }

  return (
    <View style={[styles.actions, { backgroundColor: colors.canvas }]}>
      <ToolButton icon="pencil-outline" label="Rename" onPress={onRename} />
      <ToolButton
        icon="arrow-up"
        label="Move up"
        disabled={piece.zOrder === 0}
        onPress={() => moveBy(-1)}
      />
      <ToolButton icon="arrow-down" label="Move down" disabled={isLast} onPress={() => moveBy(1)} />
      <ToolButton
        icon="trash-can-outline"
        label="Delete"
        color="error"
        onPress={() => deletePiece(piece)}
      />
    </View>
  );
}

interface PieceRowProps extends PieceActionsProps {
  isExpanded: boolean;
  onToggle: () => void;
  onSelect: () => void;
}

export function PieceRow({
  piece,
  isExpanded,
  onToggle,
  onSelect,
  onRename,
}: PieceRowProps): ReactNode {
  const { setImageVisibility } = useProjectStore().getState();
  const units = useProject((state) => state.project.units);
  const { areaMm2, perimeterMm } = measureOutline(piece.outline);
  const summary = `${formatArea(areaMm2, units)} · ${formatLength(perimeterMm, units)} around`;
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={piece.name}
          accessibilityHint={summary}
          onPress={onSelect}
          style={styles.summary}
        >
          <PieceThumbnail outline={piece.outline} />
          <View style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {piece.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </View>
        </Touchable>
        {piece.image && (
          <IconButton
            icon={piece.showImage ? 'image-outline' : 'image-off-outline'}
            label={`${piece.showImage ? 'Hide' : 'Show'} image of ${piece.name}`}
            color={piece.showImage ? 'text' : 'textSecondary'}
            onPress={() => tryAction(() => setImageVisibility(piece.id, !piece.showImage))}
          />
        )}
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'dots-horizontal'}
          label={`Options for ${piece.name}`}
          onPress={onToggle}
        />
      </View>
      {isExpanded && <PieceActions piece={piece} onRename={onRename} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10 },
  labels: { flex: 1 },
  actions: {
    flexDirection: 'row',
    marginBottom: 10,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
});
