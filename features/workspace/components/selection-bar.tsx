import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { FloatingBar } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { useProject, useProjectStore } from '@/context/project-context';
import { useProjectHref } from '@/hooks/use-project-href';
import { flipShape } from '@/lib/piece/edits/flip';
import type { Piece } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import { assertNoUnsavedEdit } from '../assert-no-unsaved-edit';
import { useDeletePiece } from '../hooks/use-delete-piece';

interface SelectionBarProps {
  piece: Piece;
  onSelect: (pieceId: string) => void;
}

export function SelectionBar({ piece, onSelect }: SelectionBarProps): ReactNode {
  const { placePiece, updatePieceShape, duplicatePiece } = useProjectStore().getState();
  const projectHref = useProjectHref();
  const deletePiece = useDeletePiece();
  const drafts = useProject((state) => state.drafts);

  function flipPiece(): void {
    assertNoUnsavedEdit(piece, drafts);
    updatePieceShape(piece.id, flipShape(piece));
  }

  return (
    <Animated.View entering={FadeInDown.duration(160)} style={styles.container}>
      <FloatingBar style={styles.bar}>
        <Button
          label="Edit"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => router.navigate(`${projectHref}/review?pieceId=${piece.id}`)}
          isSmall
        />
        <IconButton
          icon="rotate-right"
          label="Rotate 90°"
          onPress={() =>
            tryAction(() => placePiece(piece.id, { ...piece, rotationDeg: piece.rotationDeg + 90 }))
          }
        />
        <IconButton icon="flip-horizontal" label="Flip" onPress={() => tryAction(flipPiece)} />
        <IconButton
          icon="content-duplicate"
          label="Duplicate"
          onPress={() => tryAction(() => onSelect(duplicatePiece(piece.id).id))}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete"
          color="error"
          onPress={() => deletePiece(piece)}
        />
      </FloatingBar>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  bar: { gap: 4, paddingLeft: 6, paddingRight: 4, paddingVertical: 2 },
});
