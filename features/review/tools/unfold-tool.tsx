import { minIndex } from 'd3-array';

import { Stroke } from '@/components/canvas/stroke';
import { Button } from '@/components/ui/button';
import { FIXED_COLORS } from '@/constants/theme';
import { tryAction } from '@/hooks/toasts';
import { formatPathData } from '@/lib/geometry/path-data';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { listFoldEdges, unfoldShape } from '@/lib/piece/edits/unfold';
import type { Point } from '@/types/geometry';

import { ControlRow } from './control-row';
import { type EditorTool, EMPTY_SHAPE, type PieceEditor } from './editor-tool';

export function createUnfoldTool({
  draft,
  state,
  commitTransform,
  updateState,
}: PieceEditor): EditorTool {
  const edges = listFoldEdges(draft);
  const edge = edges.at(state.foldEdgeIndex);

  function handleTap(point: Point): void {
    updateState({
      foldEdgeIndex: minIndex(
        edges,
        ({ start, end }) => projectOntoPolyline(point, [start, end], false).distance,
      ),
    });
  }

  if (!edge) {
    return {
      hint: 'This piece has no straight edge to unfold across.',
      handleTap,
      editableShape: EMPTY_SHAPE,
      controls: null,
    };
  }
  return {
    hint: 'Tap the edge that lies on the fold.',
    handleTap,
    editableShape: EMPTY_SHAPE,
    renderOverlay: (scale) => (
      <Stroke
        pathData={formatPathData([edge.start, edge.end], false)}
        scale={scale}
        color={FIXED_COLORS.highlight}
        width={5}
      />
    ),
    controls: (
      <ControlRow>
        <Button
          label="Next edge"
          variant="secondary"
          disabled={edges.length === 1}
          onPress={() => updateState({ foldEdgeIndex: (state.foldEdgeIndex + 1) % edges.length })}
          isSmall
        />
        <Button
          label="Unfold"
          icon="book-open-blank-variant-outline"
          onPress={() => tryAction(() => commitTransform(unfoldShape(draft, edge)))}
          isSmall
        />
      </ControlRow>
    ),
  };
}
