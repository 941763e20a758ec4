import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A tool's options at the leading edge, and its main action at the trailing edge. */
export function ControlRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
