import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, GAP } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  /** The value or control at the trailing edge. */
  children?: ReactNode;
}

export function Row({ label, description, icon, color, children }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.labels}>
        <AppText variant="bodyMedium" color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ActionRowProps extends RowProps {
  onPress: () => void;
  disabled?: boolean;
}

export function ActionRow({ onPress, disabled, ...rowProps }: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      onPress={() => onPress()}
      disabled={disabled}
    >
      <Row {...rowProps} />
    </Touchable>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** Stacks rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: GAP },
  labels: { flex: 1, paddingVertical: 8 },
  divider: { height: StyleSheet.hairlineWidth },
});
