import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckboxRow } from '@/components/form/checkbox-row';
import { InputRow } from '@/components/form/input-row';
import { RowGroup } from '@/components/form/row';
import { ScaleNotice } from '@/components/scale/scale-notice';
import { AppText } from '@/components/ui/app-text';
import { ControlPanel } from '@/components/ui/control-panel';
import { type Action, Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { measureOutline } from '@/lib/piece/measure';
import type { ShapeViolation } from '@/lib/piece/validate';
import { findNameError } from '@/lib/text/name';
import { formatLength, formatLengthValue } from '@/lib/units/format';

import type { EditorSession } from '../hooks/use-piece-editor';
import type { EditorTool, PieceEditor } from '../tools/editor-tool';

function MeasurementRow({ editor: { draft, units } }: { editor: PieceEditor }): ReactNode {
  const { widthMm, heightMm, perimeterMm } = measureOutline(draft.outline);
  return (
    <View style={styles.measurements}>
      {Object.entries({ Width: widthMm, Height: heightMm, Perimeter: perimeterMm }).map(
        ([label, lengthMm]) => (
          <View
            key={label}
            accessible
            aria-label={`${label} ${formatLength(lengthMm, units)}`}
            style={styles.measurement}
          >
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="heading">
              {formatLengthValue(lengthMm, units)}{' '}
              <AppText variant="detail" color="textSecondary">
                {units}
              </AppText>
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

function getScaleAction({ draft, showSheet, selectTool }: PieceEditor): Action {
  if (draft.scaleSource === 'mat_grid') {
    return { label: 'Change', onPress: () => showSheet({ name: 'grid_pitch' }) };
  }
  return { label: 'Correct', onPress: () => selectTool('correct_size') };
}

interface DetailsCardProps {
  editor: EditorSession;
  tool: EditorTool;
  violation: ShapeViolation | null;
}

/** The piece's measurements, above either its name and image rows or the active tool's controls. */
export function DetailsCard({ editor, tool, violation }: DetailsCardProps): ReactNode {
  const { draft, updateDetails } = editor;
  useAnnouncement(tool.hint);
  const nameError = findNameError(draft.name);
  const isNameShown = tool.controls === undefined;
  const blockingMessage = violation?.message ?? (isNameShown ? null : nameError);
  return (
    <ControlPanel style={styles.card}>
      {!draft.isOutlineOpen && (
        <>
          <MeasurementRow editor={editor} />
          {blockingMessage ? (
            <Notice tone="error" message={blockingMessage} />
          ) : (
            <ScaleNotice
              scaleSource={draft.scaleSource}
              gridPitchMm={draft.gridPitchMm}
              action={getScaleAction(editor)}
            />
          )}
        </>
      )}
      <View style={styles.lowerSection}>
        {isNameShown ? (
          <RowGroup>
            <InputRow
              label="Name"
              placeholder="Front bodice"
              value={draft.name}
              onChangeText={(name) => updateDetails({ name })}
              error={nameError}
            />
            <CheckboxRow
              label="Keep image"
              isChecked={draft.keepImage && draft.image !== null}
              disabled={draft.image === null}
              onChange={(keepImage) => updateDetails({ keepImage })}
            />
          </RowGroup>
        ) : (
          <>
            <AppText variant="detail" color="textSecondary">
              {tool.hint}
            </AppText>
            {tool.controls}
          </>
        )}
      </View>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingBottom: 8 },
  measurement: { flexGrow: 1 },
  // As tall as the two rows, so that the canvas keeps its size and zoom when the tool changes.
  lowerSection: { minHeight: 102, justifyContent: 'center', gap: 4 },
});
