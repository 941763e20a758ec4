import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FIXED_COLORS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useProjectHref } from '@/hooks/use-project-href';
import { navigateBack } from '@/utils/navigation';

import { SurfaceSetup } from './surface-setup';
import { type ArStatus, useArStatus } from '../hooks/use-ar-status';
import { useDelayedCondition } from '../hooks/use-delayed-condition';
import { useOneTimeNotice } from '../hooks/use-one-time-notice';

/** How long Surface Setup shows the locked plane's grid before it leads on. */
const GRID_DISPLAY_MS = 900;

interface ArCaptureProps {
  onRestart: () => void;
  /** Returns the capture mode's controls, which follow Surface Setup. */
  children: (arStatus: ArStatus) => ReactNode;
}

/** One AR session: the camera, Surface Setup, and then a capture mode. */
export function ArCapture({ onRestart, children }: ArCaptureProps): ReactNode {
  const { ar, wakeLock } = useServices();
  const projectHref = useProjectHref();
  const arStatus = useArStatus();
  const { plane, hasFailedToStart, trackingWarning } = arStatus;
  const depthNotice = useOneTimeNotice('hasSeenDepthNotice');
  const isDepthNoticeShown = depthNotice.isPending && plane?.hasDepthSensor === false;
  const isSetupDone = useDelayedCondition(plane !== null && !isDepthNoticeShown, GRID_DISPLAY_MS);

  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  function renderSetupDialog(): ReactNode {
    if (hasFailedToStart) {
      return (
        <Dialog
          icon="camera-off-outline"
          title="AR didn’t start"
          message="Close other apps that use the camera. On Android, check that Google Play Services for AR is installed."
          onDismiss={navigateBack}
        >
          <Button label="Try again" onPress={onRestart} />
          <Button
            label="Use a photo"
            variant="secondary"
            onPress={() => router.replace(`${projectHref}/photo`)}
          />
          <Button label="Cancel" variant="secondary" onPress={navigateBack} />
        </Dialog>
      );
    }
    return (
      isDepthNoticeShown && (
        <Dialog
          icon="ruler"
          title="Accuracy may be lower"
          message="This phone has no depth sensor that Oaktag can use. Lay pieces on a cutting mat, or check one length with a tape."
          onDismiss={depthNotice.dismiss}
        >
          <Button label="Got it" onPress={depthNotice.dismiss} />
        </Dialog>
      )
    );
  }

  return (
    <View style={styles.camera}>
      <StatusBar style="light" />
      <ar.CameraView />
      {isSetupDone ? (
        children(arStatus)
      ) : (
        <SurfaceSetup
          isPlaneLocked={plane !== null}
          trackingHint={trackingWarning?.detail}
          overlay={renderSetupDialog()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: FIXED_COLORS.camera },
});
