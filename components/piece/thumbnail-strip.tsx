import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { PathPoint } from '@/types/geometry';

import { PieceThumbnail } from './piece-thumbnail';

interface ThumbnailStripProps {
  /** `checkbox` where several items can be selected, `radio` where one is. */
  role: 'checkbox' | 'radio';
  items: readonly { label: string; outline: readonly PathPoint[]; isSelected: boolean }[];
  isVertical?: boolean;
  onPress: (index: number) => void;
}

export function ThumbnailStrip({
  role,
  items,
  isVertical,
  onPress,
}: ThumbnailStripProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal={!isVertical}
      showsVerticalScrollIndicator={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={isVertical ? styles.column : styles.row}
    >
      {items.map(({ label, outline, isSelected }, index) => (
        <Touchable
          key={index}
          role={role}
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => onPress(index)}
          style={[styles.item, { borderColor: isSelected ? colors.text : colors.border }]}
        >
          <PieceThumbnail outline={outline} />
          {role === 'checkbox' && (
            <View style={[styles.badge, { backgroundColor: colors.background }]}>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={20}
                color={isSelected ? 'text' : 'textSecondary'}
              />
            </View>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  column: { gap: 8, padding: 8 },
  row: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  item: { borderRadius: 14, borderWidth: 2 },
  badge: { position: 'absolute', top: -8, right: -8, borderRadius: 10 },
});
