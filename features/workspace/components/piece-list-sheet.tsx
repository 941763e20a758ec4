import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';

import { Divider } from '@/components/form/row';
import { NameSheet } from '@/components/sheet/name-sheet';
import { SheetFrame, useSheetContentPadding } from '@/components/sheet/sheet-frame';
import { MessageBlock } from '@/components/ui/message-block';
import { useProject } from '@/context/project-context';
import type { Piece } from '@/types/piece';

import { assertNoUnsavedEdit } from '../assert-no-unsaved-edit';
import { PieceRow } from './piece-row';

interface PieceListSheetProps {
  onSelect: (pieceId: string) => void;
  onClose: () => void;
}

export function PieceListSheet({ onSelect, onClose }: PieceListSheetProps): ReactNode {
  const { pieces, drafts, renamePiece } = useProject((state) => state);
  const padding = useSheetContentPadding();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [pieceToRename, setPieceToRename] = useState<Piece | null>(null);

  if (pieceToRename) {
    return (
      <NameSheet
        title="Rename Piece"
        label="Piece name"
        placeholder="Front bodice"
        initialName={pieceToRename.name}
        submitLabel="Save"
        onSubmit={(name) => {
          assertNoUnsavedEdit(pieceToRename, drafts);
          renamePiece(pieceToRename.id, name);
          setPieceToRename(null);
        }}
        onClose={() => setPieceToRename(null)}
      />
    );
  }

  return (
    <SheetFrame title="Pieces" onClose={onClose}>
      <BottomSheetFlatList
        data={pieces}
        keyExtractor={(piece) => piece.id}
        contentContainerStyle={padding}
        windowSize={5}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <MessageBlock
            icon="layers-outline"
            title="No pieces left"
            message="Undo brings a deleted piece back."
          />
        }
        renderItem={({ item: piece }) => (
          <PieceRow
            piece={piece}
            isExpanded={piece.id === expandedId}
            onToggle={() => setExpandedId(piece.id === expandedId ? null : piece.id)}
            onRename={() => setPieceToRename(piece)}
            onSelect={() => {
              onSelect(piece.id);
              onClose();
            }}
          />
        )}
      />
    </SheetFrame>
  );
}
