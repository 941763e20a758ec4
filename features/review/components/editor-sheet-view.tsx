import type { ReactNode } from 'react';

import { GridPitchSheet } from '@/components/scale/grid-pitch-sheet';
import { NameSheet } from '@/components/sheet/name-sheet';
import { addMark, setLabelText } from '@/lib/piece/edits/marks';
import { changeGridPitch } from '@/lib/piece/edits/rescale';
import type { DraftPiece } from '@/types/piece';

import { InnerSeamSheet, SeamAllowanceSheet } from './allowance-sheets';
import { CorrectSizeSheet } from './correct-size-sheet';
import { MoreSheet } from './more-sheet';
import type { EditorSheet, PieceEditor } from '../tools/editor-tool';

export function EditorSheetView({
  editor,
  sheet,
}: {
  editor: PieceEditor;
  sheet: EditorSheet;
}): ReactNode {
  const { draft, commitDraft, commitRescale, showSheet } = editor;
  const onClose = (): void => showSheet(null);
  const labelProps = { title: 'Label', label: 'Label text', placeholder: 'Cut 2', onClose };

  function commitLabel(updatedDraft: DraftPiece): void {
    commitDraft(updatedDraft);
    onClose();
  }

  switch (sheet.name) {
    case 'more':
      return <MoreSheet editor={editor} />;
    case 'grid_pitch':
      return (
        <GridPitchSheet
          pitchMm={draft.gridPitchMm}
          onChange={(pitchMm) => commitRescale(changeGridPitch(draft, pitchMm))}
          onClose={onClose}
        />
      );
    case 'seam_allowance':
      return <SeamAllowanceSheet editor={editor} />;
    case 'inner_seam':
      return <InnerSeamSheet editor={editor} />;
    case 'correct_size':
      return <CorrectSizeSheet editor={editor} first={sheet.first} second={sheet.second} />;
    case 'add_label':
      return (
        <NameSheet
          {...labelProps}
          initialName=""
          submitLabel="Add label"
          onSubmit={(text) => commitLabel(addMark(draft, 'label', sheet.position, text))}
        />
      );
    case 'edit_label':
      return (
        <NameSheet
          {...labelProps}
          initialName={sheet.text}
          submitLabel="Save label"
          onSubmit={(text) => commitLabel(setLabelText(draft, sheet.markId, text))}
        />
      );
  }
}
