import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { type Status, StatusPill } from '@/components/ui/status-pill';
import { FIXED_COLORS, RADII, SCREEN_PADDING } from '@/constants/theme';
import { navigateBack } from '@/utils/navigation';

interface CameraChromeProps {
  status: Status;
  onCancel?: () => void;
  /** The control in the top trailing corner. */
  topAction?: ReactNode;
  /** Drawn over the camera, behind the controls. */
  background?: ReactNode;
  overlay?: ReactNode;
  /** The content of the translucent panel at the bottom. */
  children?: ReactNode;
}

/** The controls that every camera screen lays over the camera. */
export function CameraChrome({
  status,
  onCancel = navigateBack,
  topAction,
  background,
  overlay,
  children,
}: CameraChromeProps): ReactNode {
  return (
    <Screen background={background} overlay={overlay} isTransparent>
      <View style={styles.content}>
        <View style={styles.topBar}>
          <Button label="Cancel" variant="cameraFloating" onPress={onCancel} isSmall />
          {topAction}
        </View>
        <StatusPill {...status} />
        {children !== undefined && <View style={styles.panel}>{children}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 6,
    pointerEvents: 'box-none',
  },
  topBar: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  panel: {
    gap: 4,
    marginTop: 'auto',
    padding: 10,
    borderRadius: RADII.sheet,
    backgroundColor: FIXED_COLORS.cameraPanel,
  },
});
