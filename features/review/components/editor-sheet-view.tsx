import type { ReactNode } from 'react';

import { GridPitchSheet } from '@/components/scale/grid-pitch-sheet';
import { LengthSheet } from '@/components/sheet/length-sheet';
import { NameSheet } from '@/components/sheet/name-sheet';
import { getDistance } from '@/lib/geometry/point';
import { addMark, setLabelText } from '@/lib/piece/edits/marks';
import { changeGridPitch, correctSize } from '@/lib/piece/edits/rescale';
import { addInnerSeamLine, addSeamAllowance } from '@/lib/piece/edits/seam-allowance';
import { formatLength } from '@/lib/units/format';
import type { DraftPiece } from '@/types/piece';
import type { Units } from '@/types/project';

import { MoreSheet } from './more-sheet';
import type { EditorSheet, PieceEditor } from '../tools/editor-tool';

const USUAL_ALLOWANCE: Record<Units, string> = { mm: '15', cm: '1.5', in: '5/8' };

export function EditorSheetView({
  editor,
  sheet,
}: {
  editor: PieceEditor;
  sheet: EditorSheet;
}): ReactNode {
  const { draft, units, commitDraft, commitTransform, showSheet } = editor;
  const onClose = (): void => showSheet(null);
  const allowanceProps = { label: 'Seam allowance', initialText: USUAL_ALLOWANCE[units], onClose };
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
          onChange={(pitchMm) => commitTransform(changeGridPitch(draft, pitchMm))}
          onClose={onClose}
        />
      );
    case 'seam_allowance':
      return (
        <LengthSheet
          {...allowanceProps}
          title="Add seam allowance"
          description="The outline becomes the seam line, and a new cutting line is drawn around it."
          submitLabel="Add allowance"
          onSubmit={(widthMm) => commitTransform(addSeamAllowance(draft, widthMm))}
        />
      );
    case 'inner_seam':
      return (
        <LengthSheet
          {...allowanceProps}
          title="Draw seam line inside"
          description="The outline stays the cutting line, and a seam line is drawn inside it."
          submitLabel="Draw seam line"
          onSubmit={(widthMm) => commitTransform(addInnerSeamLine(draft, widthMm))}
        />
      );
    case 'correct_size':
      return (
        <LengthSheet
          title="Correct the size"
          description={`The two points are ${formatLength(getDistance(sheet.first, sheet.second), units)} apart here. What does your tape say?`}
          label="Measured length"
          submitLabel="Resize piece"
          onSubmit={(lengthMm) =>
            commitTransform(correctSize(draft, sheet.first, sheet.second, lengthMm))
          }
          onClose={onClose}
        />
      );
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
