import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PointTypeChips } from '@/components/piece/point-type-chips';
import { Button } from '@/components/ui/button';
import { FloatingBar } from '@/components/ui/card';
import { deleteHandle } from '@/lib/piece/edits/delete-handle';
import { findLine, type Handle } from '@/lib/piece/edits/handles';
import { isCurveHandle, setPointCurve } from '@/lib/piece/edits/points';
import type { PieceShape } from '@/types/piece';
import { tryAction } from '@/utils/toasts';

import { NO_SELECTION, type PieceEditor } from '../tools/editor-tool';

const DELETE_LABELS: Record<Handle['kind'], string> = {
  outline_point: 'Delete point',
  line_point: 'Delete point',
  line: 'Delete line',
  mark: 'Delete mark',
};

function canBeCurve(shape: PieceShape, handle: Handle): boolean {
  if (handle.kind === 'line_point') return findLine(shape, handle.lineId)?.kind !== 'grainline';
  return handle.kind === 'outline_point';
}

/** The actions for the selected point, line or mark. */
export function HandleBar({ editor, handle }: { editor: PieceEditor; handle: Handle }): ReactNode {
  const { draft, commitDraft, updateState, showSheet } = editor;
  const mark = handle.kind === 'mark' ? draft.marks.find(({ id }) => id === handle.markId) : null;

  function deleteSelection(): void {
    commitDraft(deleteHandle(draft, handle));
    updateState(NO_SELECTION);
  }

  return (
    <FloatingBar style={styles.bar}>
      {canBeCurve(draft, handle) && (
        <PointTypeChips
          isCurve={isCurveHandle(draft, handle)}
          onChange={(isCurve) => commitDraft(setPointCurve(draft, handle, isCurve))}
        />
      )}
      {mark?.kind === 'label' && (
        <Button
          label="Edit text"
          variant="secondary"
          onPress={() => showSheet({ name: 'edit_label', markId: mark.id, text: mark.text ?? '' })}
          isSmall
        />
      )}
      <Button
        label={DELETE_LABELS[handle.kind]}
        variant="destructive"
        onPress={() => tryAction(deleteSelection)}
        isSmall
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: 5, paddingVertical: 1 },
});
