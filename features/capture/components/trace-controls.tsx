import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PointTypeChips } from '@/components/piece/point-type-chips';
import { Button } from '@/components/ui/button';
import { ChipGroup, type Option } from '@/components/ui/chip-group';
import { ToolButton } from '@/components/ui/tool-button';
import { closeShape, endLine, selectTool, undoPoint } from '@/lib/trace/actions';
import { canClose, canEndLine, canUndo } from '@/lib/trace/selectors';
import type { TraceTool } from '@/lib/trace/trace';

import { ShutterButton } from './shutter-button';
import type { TraceSession } from '../hooks/use-trace';

// Choosing Mark selects the first kind of mark.
const LINE_TYPE_OPTIONS: readonly Option<TraceTool>[] = [
  { value: 'outline', label: 'Outline' },
  { value: 'seam', label: 'Seam line' },
  { value: 'notch', label: 'Mark' },
];
const MARK_OPTIONS: readonly Option<TraceTool>[] = [
  { value: 'notch', label: 'Notch' },
  { value: 'drill', label: 'Drill hole' },
  { value: 'grainline', label: 'Grainline' },
];

export function TraceControls({
  session,
  isPaused,
}: {
  session: TraceSession;
  isPaused: boolean;
}): ReactNode {
  const { trace, setTrace, isCurve, setIsCurve, pressHandlers } = session;
  const isMarkTool = MARK_OPTIONS.some(({ value }) => value === trace.tool);
  const isOutlineFinished = trace.tool === 'outline' && trace.outline.closed;
  const changeTool = (tool: TraceTool): void => setTrace(selectTool(trace, tool));
  return (
    <View>
      <ChipGroup
        label="Line type"
        options={LINE_TYPE_OPTIONS}
        value={isMarkTool ? 'notch' : trace.tool}
        onChange={changeTool}
        isOverCamera
        hasEqualWidths
      />
      <View style={styles.row}>
        {isMarkTool ? (
          <ChipGroup
            label="Mark type"
            options={MARK_OPTIONS}
            value={trace.tool}
            onChange={changeTool}
            isOverCamera
          />
        ) : (
          <PointTypeChips isCurve={isCurve} onChange={setIsCurve} isOverCamera />
        )}
        {trace.tool === 'seam' && (
          <Button
            label="End line"
            icon="check"
            variant="cameraSecondary"
            disabled={!canEndLine(trace)}
            onPress={() => setTrace(endLine)}
            isSmall
          />
        )}
      </View>
      <View style={[styles.row, styles.shutterRow]}>
        <ToolButton
          icon="undo-variant"
          label="Undo point"
          color="white"
          disabled={!canUndo(trace)}
          onPress={() => setTrace(undoPoint)}
        />
        <ShutterButton
          label="Add point"
          accessibilityHint="Hold to draw continuously"
          icon="plus"
          disabled={isPaused || isOutlineFinished}
          {...pressHandlers}
        />
        <ToolButton
          icon="vector-polygon"
          label="Close Shape"
          color="white"
          disabled={!canClose(trace)}
          onPress={() => setTrace(closeShape)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  shutterRow: { marginTop: 4 },
});
