import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { CanvasFrame } from '@/components/canvas/canvas-frame';
import { ZOOM_STEP } from '@/components/canvas/use-viewport';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, useBottomInset } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useProject } from '@/context/project-context';
import { useBackHandler } from '@/hooks/use-back-handler';
import { findShapeViolation } from '@/lib/piece/validate';
import { findNameError } from '@/lib/text/name';
import { navigateBack } from '@/utils/navigation';

import { DetailsCard } from './details-card';
import { EditorCanvas } from './editor-canvas';
import { EditorSheetView } from './editor-sheet-view';
import { HandleBar } from './handle-bar';
import { LeaveDialog } from './leave-dialog';
import { ToolTiles } from './tool-tiles';
import type { DraftHistory } from '../hooks/use-draft-history';
import { usePieceEditor } from '../hooks/use-piece-editor';
import { createActiveTool } from '../tools/create-tool';
import type { ToolName } from '../tools/editor-tool';

interface PieceReviewProps {
  history: DraftHistory;
  initialTool: ToolName;
  subtitle?: string;
  /** The strip of unsaved pieces, when there are several. */
  queueStrip: ReactNode;
  onSave: () => void;
  onDiscard: () => void;
}

export function PieceReview({
  history,
  initialTool,
  subtitle,
  queueStrip,
  onSave,
  onDiscard,
}: PieceReviewProps): ReactNode {
  const editor = usePieceEditor(history, initialTool);
  const { draft, state, sheet } = editor;
  const isSavedPiece = useProject(({ pieces }) => pieces.some(({ id }) => id === draft.id));
  const hasStoredDraft = useProject(({ drafts }) => drafts.some(({ id }) => id === draft.id));
  const bottomInset = useBottomInset();
  const [isLeaving, setIsLeaving] = useState(false);

  function handleBack(): void {
    if (hasStoredDraft || editor.previousDraft) setIsLeaving(true);
    else navigateBack();
  }
  useBackHandler(handleBack);

  function renderOverlay(): ReactNode {
    if (isLeaving) {
      return (
        <LeaveDialog
          isSavedPiece={isSavedPiece}
          onDiscard={onDiscard}
          onDismiss={() => setIsLeaving(false)}
        />
      );
    }
    return sheet && <EditorSheetView key={sheet.name} editor={editor} sheet={sheet} />;
  }

  const tool = createActiveTool(editor);
  const isTracing = draft.isOutlineOpen;
  const violation = isTracing ? null : findShapeViolation(draft);
  const canSave = !isTracing && violation === null && findNameError(draft.name) === null;
  return (
    <Screen overlay={renderOverlay()}>
      <ScreenHeader title={isTracing ? 'Trace' : 'Review'} subtitle={subtitle} onBack={handleBack}>
        <IconButton
          icon="undo-variant"
          label="Undo"
          disabled={!editor.previousDraft}
          onPress={editor.undo}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label="Zoom to fit"
          onPress={editor.controller.zoomToFit}
        />
        <Button
          label="Save"
          disabled={!canSave}
          onPress={onSave}
          style={styles.saveButton}
          pillStyle={styles.savePill}
          isSmall
        />
      </ScreenHeader>
      <CanvasFrame sidebar={queueStrip}>
        <EditorCanvas editor={editor} tool={tool} violationPoint={violation?.point ?? null} />
        <View style={styles.zoomButton}>
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in"
            background="card"
            onPress={() => editor.controller.zoomBy(ZOOM_STEP)}
          />
        </View>
        <View style={styles.canvasFooter}>
          {state.selection && <HandleBar editor={editor} handle={state.selection} />}
          {!state.selection && tool.controls === undefined && (
            <Card style={styles.hint}>
              <AppText variant="caption" color="textSecondary" isCompact>
                {tool.hint}
              </AppText>
            </Card>
          )}
        </View>
      </CanvasFrame>
      {!isTracing && <ToolTiles editor={editor} />}
      <KeyboardStickyView
        enabled={sheet === null}
        offset={{ opened: bottomInset }}
        style={styles.details}
      >
        <DetailsCard editor={editor} tool={tool} violation={violation} />
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginLeft: 6, marginRight: 10 },
  savePill: { paddingHorizontal: 20 },
  details: { flexShrink: 1 },
  zoomButton: { position: 'absolute', top: 4, right: 4 },
  canvasFooter: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  hint: { paddingHorizontal: 10, paddingVertical: 3, pointerEvents: 'none' },
});
