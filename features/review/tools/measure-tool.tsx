import { Stroke } from '@/components/canvas/stroke';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FIXED_COLORS } from '@/constants/theme';
import { formatPathData } from '@/lib/geometry/path-data';
import { getDistance } from '@/lib/geometry/point';
import { measureAlongOutline } from '@/lib/piece/edits/measure-along';
import { projectOntoOutline } from '@/lib/piece/measure';
import { snapMeasurePoint } from '@/lib/piece/snap-measure-point';
import { formatLength } from '@/lib/units/format';
import type { Point } from '@/types/geometry';

import { ControlRow } from './control-row';
import { type EditorTool, EMPTY_SHAPE, type PieceEditor } from './editor-tool';

/** What Measure and Correct the size share: two picked points, and a highlighted path between them. */
function createTwoPointTool(
  { draft, state, touchRadiusMm, updateState }: PieceEditor,
  path: readonly Point[],
  constrainPoint: (point: Point) => Point = (point) => point,
): Omit<EditorTool, 'hint'> {
  function handleTap(point: Point): void {
    const keptPoints = state.pickedPoints.length === 1 ? state.pickedPoints : [];
    updateState({
      pickedPoints: [...keptPoints, constrainPoint(snapMeasurePoint(draft, point, touchRadiusMm))],
    });
  }
  return {
    handleTap,
    constrainPoint,
    editableShape: EMPTY_SHAPE,
    controls: null,
    renderOverlay: (scale) => (
      <Stroke
        pathData={formatPathData(path, false)}
        scale={scale}
        color={FIXED_COLORS.highlight}
        width={3.5}
      />
    ),
  };
}

export function createMeasureTool(editor: PieceEditor): EditorTool {
  const { draft, state, units } = editor;
  const constrainPoint = (point: Point): Point => projectOntoOutline(point, draft.outline).point;
  if (state.pickedPoints.length < 2) {
    return {
      ...createTwoPointTool(editor, [], constrainPoint),
      hint: 'Tap two points on the outline to measure the seam between them. Corners and notches snap.',
    };
  }
  const [first, second] = state.pickedPoints;
  const { path, lengthMm, otherLengthMm, straightMm } = measureAlongOutline(
    draft.outline,
    first,
    second,
  );
  return {
    ...createTwoPointTool(editor, path, constrainPoint),
    hint: `${formatLength(straightMm, units)} straight · ${formatLength(otherLengthMm, units)} the other way round`,
    controls: <AppText variant="heading">{formatLength(lengthMm, units)} along the edge</AppText>,
  };
}

export function createCorrectSizeTool(editor: PieceEditor): EditorTool {
  const { state, units, showSheet } = editor;
  const tool = createTwoPointTool(editor, state.pickedPoints);
  if (state.pickedPoints.length < 2) {
    return {
      ...tool,
      hint: 'To correct the size, tap two points that are far apart and easy to find on the real piece, such as two corners.',
    };
  }
  const [first, second] = state.pickedPoints;
  return {
    ...tool,
    hint: 'Measure straight between these points on the real piece.',
    controls: (
      <ControlRow>
        <AppText variant="subheading">{formatLength(getDistance(first, second), units)}</AppText>
        <Button
          label="Enter measurement"
          onPress={() => showSheet({ name: 'correct_size', first, second })}
          isSmall
        />
      </ControlRow>
    ),
  };
}
