import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CanvasFrame } from '@/components/canvas/canvas-frame';
import { ThumbnailStrip } from '@/components/piece/thumbnail-strip';
import { GridPitchSheet } from '@/components/scale/grid-pitch-sheet';
import { ScaleNotice } from '@/components/scale/scale-notice';
import { Button } from '@/components/ui/button';
import { ControlPanel } from '@/components/ui/control-panel';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { type Status, StatusPill } from '@/components/ui/status-pill';
import { useTheme } from '@/context/theme-context';
import { useBackHandler } from '@/hooks/use-back-handler';
import { getBoundsCorners } from '@/lib/geometry/bounds';
import { formatCount } from '@/lib/text/format-count';
import { getImageBounds } from '@/lib/viewport/image-bounds';
import type { CaptureMethod } from '@/types/piece';
import type { DetectedPiece, RectifiedImage, Scan } from '@/types/vision';

import { ProgressCard } from './progress-card';
import { ScanCanvas } from './scan-canvas';
import { useDraftCreation } from '../hooks/use-draft-creation';
import { useOverview } from '../hooks/use-overview';
import { type Candidate, usePieceSelection } from '../hooks/use-piece-selection';
import { PIECE_NOT_FOUND_STATUS } from '../piece-not-found';

interface ScanResultProps {
  scan: Scan;
  captureMethod: CaptureMethod;
  /** Decides which pieces start ticked. By default all do. */
  isPreselected?: (piece: DetectedPiece) => boolean;
  onBack: () => void;
  onRetake: () => void;
}

function getStatus(scan: Scan, candidates: readonly Candidate[], isDetecting: boolean): Status {
  if (isDetecting) return { message: 'Looking there…' };
  if (scan.hasCutOffPiece) {
    return { tone: 'warning', message: 'A piece that ran out of view was left out' };
  }
  if (candidates.length === 0) return PIECE_NOT_FOUND_STATUS;
  if (candidates.every(({ isSelected }) => !isSelected)) {
    return { message: 'Nothing is ticked. Tap a piece, or trace it.' };
  }
  return { message: 'Tap to untick, or to add a missed piece' };
}

/** Shows what a scan found, and turns the pieces that the user accepts into drafts for Review. */
export function ScanResult({
  scan,
  captureMethod,
  isPreselected = () => true,
  onBack,
  onRetake,
}: ScanResultProps): ReactNode {
  const { colors } = useTheme();
  const overview = useOverview(scan);
  const { candidates, isDetecting, toggleCandidate, handleTap } = usePieceSelection(
    scan,
    isPreselected,
  );
  const [gridPitchMm, setGridPitchMm] = useState(
    scan.grid && !scan.grid.needsConfirmation ? scan.grid.pitchMm : null,
  );
  const [isPitchSheetOpen, setIsPitchSheetOpen] = useState(false);
  const { progress, startCreation, cancelCreation } = useDraftCreation();
  useBackHandler(onBack);

  const selectedPieces = candidates.filter(({ isSelected }) => isSelected);
  const isScaleKnown = scan.grid === null || gridPitchMm !== null;
  const canAccept = isScaleKnown && selectedPieces.length > 0;
  const request = { scan, captureMethod, gridPitchMm, pieces: selectedPieces };

  /** The ticked pieces are kept too, and follow the traced one in Review. */
  function traceOnPhoto(image: RectifiedImage): void {
    const tracingArea = getBoundsCorners(getImageBounds(image, image.imageToPlane));
    startCreation({ ...request, tracingArea }, 'points');
  }

  function confirmPitch(pitchMm: number): void {
    setGridPitchMm(pitchMm);
    setIsPitchSheetOpen(false);
  }

  function renderOverlay(): ReactNode {
    if (progress !== null) {
      return (
        <ProgressCard
          message="Flattening the photo"
          fraction={progress}
          onCancel={cancelCreation}
        />
      );
    }
    return (
      isPitchSheetOpen && (
        <GridPitchSheet
          pitchMm={gridPitchMm}
          onChange={confirmPitch}
          onClose={() => setIsPitchSheetOpen(false)}
        />
      )
    );
  }

  const openPitchSheet = (): void => setIsPitchSheetOpen(true);
  return (
    <Screen overlay={renderOverlay()}>
      <ScreenHeader
        title={
          candidates.length > 0
            ? `${formatCount(candidates.length, 'piece')} found`
            : 'No pieces found'
        }
        onBack={onBack}
      >
        <Button
          label="Retake"
          icon="camera-retake-outline"
          variant="secondary"
          onPress={onRetake}
          style={styles.retakeButton}
          isSmall
        />
      </ScreenHeader>
      <CanvasFrame>
        {overview ? (
          <ScanCanvas
            scan={scan}
            overview={overview}
            candidates={candidates}
            isSquareMagnified={!isScaleKnown || isPitchSheetOpen}
            onTap={handleTap}
          />
        ) : (
          <ActivityIndicator color={colors.text} style={styles.fill} />
        )}
        <View style={styles.status}>
          <StatusPill {...getStatus(scan, candidates, isDetecting)} />
        </View>
      </CanvasFrame>
      {candidates.length > 0 && (
        <View style={styles.strip}>
          <ThumbnailStrip
            role="checkbox"
            items={candidates.map((candidate, index) => ({
              ...candidate,
              label: `Piece ${index + 1}`,
            }))}
            onPress={toggleCandidate}
          />
        </View>
      )}
      <ControlPanel>
        {isScaleKnown ? (
          <ScaleNotice
            scaleSource={scan.scaleSource}
            gridPitchMm={gridPitchMm}
            action={scan.grid ? { label: 'Change', onPress: openPitchSheet } : undefined}
          />
        ) : (
          <Notice
            tone="warning"
            message="How wide is the highlighted square?"
            action={{ label: 'Set size', onPress: openPitchSheet }}
          />
        )}
        <View style={styles.secondaryActions}>
          <Button
            label="Add lines and marks"
            variant="secondary"
            disabled={!canAccept}
            onPress={() => startCreation(request, 'seam')}
            style={styles.fill}
            isSmall
          />
          <Button
            label="Trace by hand"
            variant="secondary"
            disabled={!isScaleKnown || !overview}
            onPress={() => overview && traceOnPhoto(overview)}
            style={styles.fill}
            isSmall
          />
        </View>
        <Button
          label={selectedPieces.length > 1 ? `Accept ${selectedPieces.length} pieces` : 'Accept'}
          disabled={!canAccept}
          onPress={() => startCreation(request, 'points')}
        />
      </ControlPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  retakeButton: { marginRight: 10 },
  fill: { flexGrow: 1 },
  status: { position: 'absolute', left: 8, right: 8, bottom: 8, pointerEvents: 'none' },
  strip: { paddingTop: 8 },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
