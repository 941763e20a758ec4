import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FIXED_COLORS } from '@/constants/theme';

import type { MessageBlockProps } from './message-block';
import { MessageCard } from './message-card';
import { Overlay } from './overlay';

interface DialogProps extends MessageBlockProps {
  onDismiss: () => void;
}

export function Dialog({ onDismiss, ...messageProps }: DialogProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay onDismiss={onDismiss} style={styles.backdrop}>
      <MessageCard {...messageProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
});
