import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme-context';
import { navigateBack } from '@/utils/navigation';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" numberOfLines={1} isCompact>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 6,
  },
  titles: { flex: 1, paddingHorizontal: 2 },
});
