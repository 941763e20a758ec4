import type { ReactNode } from 'react';

import { LengthSheet } from '@/components/sheet/length-sheet';
import { findSeamAllowance } from '@/lib/piece/edits/find-seam-allowance';
import {
  addInnerSeamLine,
  addSeamAllowance,
  changeSeamAllowance,
} from '@/lib/piece/edits/seam-allowance';
import { formatLength } from '@/lib/units/format';
import type { DraftPiece } from '@/types/piece';
import type { Units } from '@/types/project';

import type { PieceEditor } from '../tools/editor-tool';

const USUAL_ALLOWANCE: Record<Units, string> = { mm: '15', cm: '1.5', in: '5/8' };

interface WidthSheetProps {
  editor: PieceEditor;
  title: string;
  description: string;
  submitLabel: string;
  applyWidth: (draft: DraftPiece, widthMm: number) => DraftPiece;
}

function WidthSheet({ editor, applyWidth, ...texts }: WidthSheetProps): ReactNode {
  return (
    <LengthSheet
      {...texts}
      label="Seam allowance"
      initialText={USUAL_ALLOWANCE[editor.units]}
      onSubmit={(widthMm) => editor.commitTransform(applyWidth(editor.draft, widthMm))}
      onClose={() => editor.showSheet(null)}
    />
  );
}

/** Adds an allowance or, if the piece has one, replaces it, so that two never stack. */
export function SeamAllowanceSheet({ editor }: { editor: PieceEditor }): ReactNode {
  const allowance = findSeamAllowance(editor.draft);
  if (!allowance) {
    return (
      <WidthSheet
        editor={editor}
        title="Add seam allowance"
        description="The outline becomes the seam line, and a new cutting line is drawn around it."
        submitLabel="Add allowance"
        applyWidth={addSeamAllowance}
      />
    );
  }
  return (
    <WidthSheet
      editor={editor}
      title="Change seam allowance"
      description={`It is ${formatLength(allowance.widthMm, editor.units)} now. The seam line stays, and the cutting line is drawn again.`}
      submitLabel="Change allowance"
      applyWidth={changeSeamAllowance}
    />
  );
}

export function InnerSeamSheet({ editor }: { editor: PieceEditor }): ReactNode {
  return (
    <WidthSheet
      editor={editor}
      title="Draw seam line inside"
      description="The outline stays the cutting line, and a seam line is drawn inside it."
      submitLabel="Draw seam line"
      applyWidth={addInnerSeamLine}
    />
  );
}
