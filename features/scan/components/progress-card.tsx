import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Overlay } from '@/components/ui/overlay';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useBottomInset } from '@/components/ui/screen';
import { FIXED_COLORS, SCREEN_PADDING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ProgressCardProps {
  message: string;
  fraction: number;
  onCancel: () => void;
}

/** An overlay that blocks the screen during long work, and can cancel it. */
export function ProgressCard({ message, fraction, onCancel }: ProgressCardProps): ReactNode {
  const paddingBottom = useBottomInset();
  useAnnouncement(message);
  return (
    <Overlay onDismiss={onCancel} style={[styles.backdrop, { paddingBottom }]}>
      <Card style={styles.card}>
        <AppText variant="subheading" isCentered>
          {message}
        </AppText>
        <ProgressBar label="Progress" fraction={fraction} />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: FIXED_COLORS.backdrop,
  },
  card: { gap: 16, padding: 20 },
});
