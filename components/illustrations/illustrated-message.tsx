import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';

import { Illustration, type IllustrationName } from './illustration';

/** The illustration's share of the window's height. */
const ILLUSTRATION_HEIGHT_FRACTION = 0.31;

export interface IllustratedMessageProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** Fills the available space, for an empty state or a page of the guide. */
export function IllustratedMessage({
  illustration,
  title,
  message,
}: IllustratedMessageProps): ReactNode {
  const height = useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION;
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <Illustration name={illustration} style={[styles.illustration, { height }]} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  illustration: { marginBottom: 18 },
});
