import { Stroke } from '@/components/canvas/stroke';
import { PointTypeChips } from '@/components/piece/point-type-chips';
import { Button } from '@/components/ui/button';
import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { FIXED_COLORS } from '@/constants/theme';
import { toPathPoint } from '@/lib/geometry/path';
import { formatPathData } from '@/lib/geometry/path-data';
import { appendOutlinePoint } from '@/lib/piece/edits/points';
import { orientUpright } from '@/lib/piece/upright';
import type { Point } from '@/types/geometry';

import { ControlRow } from './control-row';
import { type EditorTool, EMPTY_SHAPE, type PieceEditor } from './editor-tool';
import { isClosingTap } from './is-closing-tap';

/** Draws the outline of a draft that has none yet, point by point. */
export function createTraceTool(editor: PieceEditor): EditorTool {
  const { draft, state, touchRadiusMm, commitDraft, commitTransform, updateState } = editor;

  function closeShape(): void {
    commitTransform({ ...orientUpright(draft), isOutlineOpen: false });
  }

  function handleTap(point: Point): void {
    if (isClosingTap(draft.outline, point, touchRadiusMm)) closeShape();
    else commitDraft(appendOutlinePoint(draft, toPathPoint(point, state.isCurve)));
  }

  return {
    hint: 'Zoom in, then tap along the line to trace it.',
    handleTap,
    editableShape: { ...EMPTY_SHAPE, outline: draft.outline },
    renderOverlay: (scale) => (
      <Stroke
        pathData={formatPathData(draft.outline, false)}
        scale={scale}
        color={FIXED_COLORS.highlight}
        haloColor={FIXED_COLORS.ink}
        width={2}
      />
    ),
    controls: (
      <ControlRow>
        <PointTypeChips isCurve={state.isCurve} onChange={(isCurve) => updateState({ isCurve })} />
        <Button
          label="Close Shape"
          variant="secondary"
          disabled={draft.outline.length < MIN_OUTLINE_POINT_COUNT}
          onPress={closeShape}
          isSmall
        />
      </ControlRow>
    ),
  };
}
