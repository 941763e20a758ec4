import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components/form/row';
import { Sheet } from '@/components/sheet/sheet';
import { createRotation } from '@/lib/geometry/affine';
import { findSeamAllowance } from '@/lib/piece/edits/find-seam-allowance';
import { flipShape } from '@/lib/piece/edits/flip';
import { transformShape } from '@/lib/piece/transform';
import { orientUpright } from '@/lib/piece/upright';

import type { PieceEditor } from '../tools/editor-tool';

export function MoreSheet({ editor }: { editor: PieceEditor }): ReactNode {
  const { draft, commitTransform, selectTool, showSheet } = editor;
  const hasAllowance = findSeamAllowance(draft) !== null;
  return (
    <Sheet title="Edit piece" onClose={() => showSheet(null)}>
      <RowGroup>
        <ActionRow
          icon="tape-measure"
          label="Correct the size"
          description="From one tape measurement"
          onPress={() => selectTool('correct_size')}
        />
        <ActionRow
          icon="arrow-expand-all"
          label={hasAllowance ? 'Change seam allowance' : 'Add seam allowance'}
          description={
            hasAllowance ? 'The seam line stays where it is' : 'The outline becomes the seam line'
          }
          onPress={() => showSheet({ name: 'seam_allowance' })}
        />
        <ActionRow
          icon="arrow-collapse-all"
          label="Draw seam line inside"
          description="For a piece that already has its allowance"
          onPress={() => showSheet({ name: 'inner_seam' })}
        />
        <ActionRow
          icon="book-open-blank-variant-outline"
          label="Unfold"
          description="Make a whole piece from one cut on the fold"
          onPress={() => selectTool('unfold')}
        />
        <ActionRow
          icon="flip-horizontal"
          label="Flip"
          description="Mirror left to right"
          onPress={() => commitTransform(flipShape(draft))}
        />
        <ActionRow
          icon="arrow-up-down"
          label="Straighten"
          description="Line it up with its grainline or long side"
          onPress={() => commitTransform(orientUpright(draft))}
        />
        <ActionRow
          icon="rotate-right"
          label="Rotate 90°"
          description="Change which way is up"
          onPress={() => commitTransform(transformShape(draft, createRotation(90)))}
        />
        {draft.image && (
          <ActionRow
            icon="vector-polyline-plus"
            label="Trace another piece"
            description="On this piece’s photo"
            onPress={editor.traceAnotherPiece}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
