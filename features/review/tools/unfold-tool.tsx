import { minIndex } from 'd3-array';

import { Stroke } from '@/components/canvas/stroke';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { FIXED_COLORS } from '@/constants/theme';
import { formatPathData } from '@/lib/geometry/path-data';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { type FoldEdge, listFoldEdges, unfoldShape } from '@/lib/piece/edits/unfold';
import type { Point } from '@/types/geometry';
import { tryAction } from '@/utils/toasts';

import { ControlRow } from './control-row';
import { type EditorTool, EMPTY_SHAPE, type PieceEditor } from './editor-tool';

/** `listFoldEdges` puts a seam edge directly before the cut edge that it runs along. */
function findSeamEdge(edges: readonly FoldEdge[], cutEdge: FoldEdge): FoldEdge | null {
  const index = edges.indexOf(cutEdge) - 1;
  return index >= 0 && edges[index].source === 'seam' ? edges[index] : null;
}

export function createUnfoldTool({
  draft,
  state,
  commitTransform,
  updateState,
}: PieceEditor): EditorTool {
  const edges = listFoldEdges(draft);
  const cutEdges = edges.filter(({ source }) => source === 'outline');
  const cutEdge = cutEdges.at(state.foldEdgeIndex);

  function handleTap(point: Point): void {
    updateState({
      foldEdgeIndex: minIndex(
        cutEdges,
        ({ start, end }) => projectOntoPolyline(point, [start, end], false).distance,
      ),
    });
  }

  function unfoldAcross(edge: FoldEdge): void {
    tryAction(() => commitTransform(unfoldShape(draft, edge)));
  }

  if (!cutEdge) {
    return {
      hint: 'This piece has no straight edge to unfold across.',
      handleTap,
      editableShape: EMPTY_SHAPE,
      controls: null,
    };
  }

  // Either line can be the fold, and the results differ by two allowances, so the user chooses.
  const seamEdge = findSeamEdge(edges, cutEdge);
  return {
    hint: seamEdge
      ? 'Tap the side on the fold. Is the fold its seam line, or the cut edge itself?'
      : 'Tap the edge that lies on the fold.',
    handleTap,
    editableShape: EMPTY_SHAPE,
    renderOverlay: (scale) => (
      <Stroke
        pathData={formatPathData([cutEdge.start, cutEdge.end], false)}
        scale={scale}
        color={FIXED_COLORS.highlight}
        width={5}
      />
    ),
    controls: (
      <ControlRow>
        <IconButton
          icon="rotate-right"
          label="Next edge"
          background="fill"
          disabled={cutEdges.length === 1}
          onPress={() =>
            updateState({ foldEdgeIndex: (state.foldEdgeIndex + 1) % cutEdges.length })
          }
        />
        {seamEdge && <Button label="On seam line" onPress={() => unfoldAcross(seamEdge)} isSmall />}
        <Button
          label={seamEdge ? 'On cut edge' : 'Unfold'}
          onPress={() => unfoldAcross(cutEdge)}
          isSmall
        />
      </ControlRow>
    ),
  };
}
