import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyle } from '@/components/form/use-input-style';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const inputStyle = useInputStyle(styles.input);
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <TextInput
        aria-label="Search projects"
        placeholder="Search projects"
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        {...inputStyle}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
