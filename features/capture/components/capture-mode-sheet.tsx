import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/sheet/sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { MessageBlock } from '@/components/ui/message-block';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { GAP, RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useProjectHref } from '@/hooks/use-project-href';
import { useTask } from '@/hooks/use-task';

import { CameraDeniedMessage } from './camera-denied-message';
import { AR_UNSUPPORTED_MESSAGE } from '../ar-unsupported';
import { useCaptureAccess } from '../hooks/use-capture-access';

interface ModeOptionProps {
  icon: IconName;
  title: string;
  description: string;
  disabled?: boolean;
  onPress: () => void;
}

function ModeOption({ icon, title, description, disabled, onPress }: ModeOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, { borderColor: colors.border }]}
    >
      <View style={[styles.iconTile, { backgroundColor: colors.piece }]}>
        <Icon name={icon} size={28} color="ink" />
      </View>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

export function CaptureModeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const projectHref = useProjectHref();
  const { isArSupported, permission, requestPermission } = useCaptureAccess();
  const permissionRequest = useTask();

  function openScreen(path: string): void {
    onClose();
    router.navigate(`${projectHref}/${path}`);
  }

  function openCamera(mode: 'auto' | 'manual'): void {
    permissionRequest.run(async () => {
      if (await requestPermission()) openScreen(`capture?mode=${mode}`);
    });
  }

  if (permission === 'denied' && isArSupported !== false) {
    return (
      <Sheet title="Add Piece" onClose={onClose}>
        <CameraDeniedMessage Container={MessageBlock}>
          <Button label="Use a photo" variant="secondary" onPress={() => openScreen('photo')} />
        </CameraDeniedMessage>
      </Sheet>
    );
  }

  return (
    <Sheet title="Add Piece" onClose={onClose}>
      {isArSupported === false && <Notice tone="warning" message={AR_UNSUPPORTED_MESSAGE} />}
      <ModeOption
        icon="line-scan"
        title="Auto-detect"
        description="Point at your pieces and the outlines are found for you"
        disabled={isArSupported === false}
        onPress={() => openCamera('auto')}
      />
      <ModeOption
        icon="vector-polyline"
        title="Trace manually"
        description="Follow the edge point by point, at any size"
        disabled={isArSupported === false}
        onPress={() => openCamera('manual')}
      />
      <ModeOption
        icon="image-outline"
        title="Use a photo"
        description="Pieces on a cutting mat or beside a sheet of paper"
        onPress={() => openScreen('photo')}
      />
      <View style={styles.tip}>
        <Icon name="grid" size={18} color="textSecondary" />
        <AppText variant="detail" color="textSecondary">
          Lay pieces on your cutting mat for the most exact size.
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  iconTile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
  labels: { flex: 1 },
  tip: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 8 },
});
