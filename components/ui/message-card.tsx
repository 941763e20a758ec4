import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme-context';

import { Card } from './card';
import { MessageBlock, type MessageBlockProps } from './message-block';

/** A message on a card in the middle of the available space. It scrolls if it does not fit. */
export function MessageCard(props: MessageBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <Card style={[styles.card, { borderColor: colors.border }]}>
        <MessageBlock {...props} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 22,
    paddingVertical: 60,
  },
  card: {
    width: '100%',
    maxWidth: 390,
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: 20,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: 24,
  },
});
