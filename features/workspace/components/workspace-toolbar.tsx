import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FloatingBar } from '@/components/ui/card';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon } from '@/components/ui/icon';
import { ToolButton } from '@/components/ui/tool-button';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SHADOWS } from '@/constants/theme';

export type WorkspaceSheet = 'pieces' | 'add_piece' | 'export';

const ADD_BUTTON_WIDTH = 84;

interface WorkspaceToolbarProps {
  hasPieces: boolean;
  onOpenSheet: (sheet: WorkspaceSheet) => void;
}

export function WorkspaceToolbar({ hasPieces, onOpenSheet }: WorkspaceToolbarProps): ReactNode {
  return (
    <View style={styles.container}>
      <FloatingBar style={styles.bar}>
        <ToolButton
          icon="layers-outline"
          label="Pieces"
          disabled={!hasPieces}
          onPress={() => onOpenSheet('pieces')}
        />
        <ToolButton
          icon="export-variant"
          label="Export"
          disabled={!hasPieces}
          onPress={() => onOpenSheet('export')}
        />
      </FloatingBar>
      <Touchable
        aria-label="Add Piece"
        onPress={() => onOpenSheet('add_piece')}
        style={styles.addButton}
      >
        <View style={styles.addCircle}>
          <GradientFill />
          <Icon name="plus" size={30} color="onPrimary" />
        </View>
        <AppText variant="captionStrong" numberOfLines={1} isCompact>
          Add Piece
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the raised button inside its parent, where every platform delivers touches.
  container: { paddingTop: 24, pointerEvents: 'box-none' },
  bar: { height: 60, gap: ADD_BUTTON_WIDTH },
  addButton: {
    position: 'absolute',
    bottom: 9,
    alignSelf: 'center',
    width: ADD_BUTTON_WIDTH,
    alignItems: 'center',
    gap: 3,
  },
  addCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
