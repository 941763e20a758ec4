import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon } from './icon';

export interface Status {
  message: string;
  detail?: string;
  tone?: 'success' | 'warning';
}

/** Guidance in a translucent pill, over the camera or a canvas. */
export function StatusPill({ message, detail, tone }: Status): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="status" style={styles.pill}>
      {tone === 'success' && <Icon name="check-circle" size={18} color="confirmed" />}
      {tone === 'warning' && <Icon name="alert-circle" size={18} color="highlight" />}
      <View style={styles.text}>
        <AppText variant="detailMedium" color="white" isCentered={!tone} isCompact>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="white" isCentered={!tone} isCompact>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    backgroundColor: FIXED_COLORS.cameraPanel,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
