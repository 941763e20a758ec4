import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';
import { CaptureGuide } from '@/features/help';
import { ScanResult, useDisposable } from '@/features/scan';
import type { Scan } from '@/types/vision';
import { navigateBack } from '@/utils/navigation';
import { showError } from '@/utils/toasts';

import { ArCapture } from './ar-capture';
import { AutoDetect } from './auto-detect';
import { CameraDeniedMessage } from './camera-denied-message';
import { ManualTrace } from './manual-trace';
import { AR_UNSUPPORTED_MESSAGE } from '../ar-unsupported';
import { useCaptureAccess } from '../hooks/use-capture-access';
import { useOneTimeNotice } from '../hooks/use-one-time-notice';

/** Both AR modes share this route, because only one AR view may exist at a time. */
function CaptureFlow(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const guide = useOneTimeNotice('hasSeenCaptureGuide');
  const [isManual, setIsManual] = useState(mode === 'manual');
  const [sessionIndex, setSessionIndex] = useState(0);
  const [scan, setScan] = useDisposable<Scan>();

  function restartSession(): void {
    setScan(null);
    setSessionIndex((index) => index + 1);
  }

  if (guide.isPending) return <CaptureGuide onDone={guide.dismiss} />;
  if (scan) {
    return (
      <ScanResult
        scan={scan}
        captureMethod="auto"
        onBack={restartSession}
        onRetake={restartSession}
      />
    );
  }
  return (
    <ArCapture key={sessionIndex} onRestart={restartSession}>
      {(arStatus) =>
        isManual ? (
          <ManualTrace arStatus={arStatus} />
        ) : (
          <AutoDetect
            arStatus={arStatus}
            onScan={setScan}
            onRestart={restartSession}
            onTraceManually={() => setIsManual(true)}
          />
        )
      }
    </ArCapture>
  );
}

/** Checks access again, since a link can open this screen without the Add Piece sheet. */
export function CaptureScreen(): ReactNode {
  const { isArSupported, permission, requestPermission } = useCaptureAccess();

  useEffect(() => {
    if (isArSupported && permission === 'undetermined') requestPermission().catch(showError);
  }, [isArSupported, permission, requestPermission]);

  if (isArSupported && permission === 'granted') return <CaptureFlow />;

  const backButton = <Button label="Go back" variant="secondary" onPress={navigateBack} />;
  return (
    <Screen>
      {isArSupported === false && (
        <MessageCard
          icon="cube-off-outline"
          title="AR isn’t available"
          message={AR_UNSUPPORTED_MESSAGE}
        >
          {backButton}
        </MessageCard>
      )}
      {isArSupported && permission === 'denied' && (
        <CameraDeniedMessage Container={MessageCard}>{backButton}</CameraDeniedMessage>
      )}
    </Screen>
  );
}
