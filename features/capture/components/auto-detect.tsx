import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Screen } from '@/components/ui/screen';
import type { Status } from '@/components/ui/status-pill';
import { ToolButton } from '@/components/ui/tool-button';
import { CaptureGuide } from '@/features/help';
import { PIECE_NOT_FOUND_STATUS, ScanProgress } from '@/features/scan';
import { useImageUri } from '@/hooks/use-image-uri';
import { formatCount } from '@/lib/text/format-count';
import type { Scan } from '@/types/vision';

import { CameraChrome } from './camera-chrome';
import { LevelIndicator } from './level-indicator';
import { PlaneOverlay } from './plane-overlay';
import { ShutterButton } from './shutter-button';
import type { ArStatus } from '../hooks/use-ar-status';
import { useAutoCapture } from '../hooks/use-auto-capture';
import { useDelayedCondition } from '../hooks/use-delayed-condition';
import { type LiveResult, useLiveDetection } from '../hooks/use-live-detection';
import { getContourFigures } from '../plane-figures';

/** The message is due within 5 s, and a frame's detection can delay a timer by 0.2 s. */
const NOT_FOUND_TIMEOUT_MS = 4600;

interface AutoDetectProps {
  arStatus: ArStatus;
  onScan: (scan: Scan) => void;
  onRestart: () => void;
  onTraceManually: () => void;
}

function getDetectionStatus(
  { outlines, hasCutOffPiece, isUnsteady }: LiveResult,
  hasTimedOut: boolean,
): Status {
  if (isUnsteady) return { message: 'Hold the phone still' };
  if (outlines.length > 0) {
    const detail = hasCutOffPiece ? 'Another is cut off. Step back to include it.' : undefined;
    return {
      tone: 'success',
      message: `${formatCount(outlines.length, 'piece')} found · hold still`,
      detail,
    };
  }
  if (hasCutOffPiece) {
    return { tone: 'warning', message: 'Piece is cut off — step back or trace manually.' };
  }
  return hasTimedOut ? PIECE_NOT_FOUND_STATUS : { message: 'Looking for pieces…' };
}

function FrozenFrame({ imageBytes }: { imageBytes: Uint8Array }): ReactNode {
  return (
    <Image source={useImageUri(imageBytes)} cachePolicy="none" style={StyleSheet.absoluteFill} />
  );
}

export function AutoDetect({
  arStatus,
  onScan,
  onRestart,
  onTraceManually,
}: AutoDetectProps): ReactNode {
  const { trackingWarning, tiltWarning } = arStatus;
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { stage, frozenFrame, startCapture } = useAutoCapture(onScan, onRestart);
  const isSearching = !trackingWarning && stage === null && !isGuideOpen;
  const result = useLiveDetection(isSearching);
  const hasTimedOut = useDelayedCondition(
    isSearching && result.outlines.length === 0,
    NOT_FOUND_TIMEOUT_MS,
  );

  if (stage !== null) {
    return (
      <Screen
        background={frozenFrame && <FrozenFrame imageBytes={frozenFrame.imageBytes} />}
        overlay={<ScanProgress stage={stage} onCancel={onRestart} />}
        isTransparent
      />
    );
  }

  const closeGuide = (): void => setIsGuideOpen(false);
  // A tilt must not hide the not-found message.
  const warning = trackingWarning ?? (hasTimedOut ? null : tiltWarning);
  return (
    <CameraChrome
      status={warning ?? getDetectionStatus(result, hasTimedOut)}
      topAction={
        <IconButton
          icon="information-outline"
          label="Capture guide"
          color="white"
          background="cameraPanel"
          onPress={() => setIsGuideOpen(true)}
        />
      }
      background={
        <PlaneOverlay figures={trackingWarning ? [] : getContourFigures(result.outlines)} />
      }
      overlay={
        isGuideOpen && (
          <Overlay onDismiss={closeGuide}>
            <StatusBar style="auto" />
            <CaptureGuide onDone={closeGuide} />
          </Overlay>
        )
      }
    >
      <View style={styles.controls}>
        <ToolButton icon="vector-polyline" label="Trace" color="white" onPress={onTraceManually} />
        <ShutterButton label="Capture" disabled={trackingWarning !== null} onPress={startCapture} />
        <LevelIndicator />
      </View>
    </CameraChrome>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
});
