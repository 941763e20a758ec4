import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/gradient-fill';
import type { IconName } from '@/components/ui/icon';
import { ToolButton } from '@/components/ui/tool-button';
import { RADII, SCREEN_PADDING, SHADOWS } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import type { PieceEditor, ToolName } from '../tools/editor-tool';

const TILES: readonly { toolName: ToolName; icon: IconName; label: string }[] = [
  { toolName: 'points', icon: 'vector-square-edit', label: 'Points' },
  { toolName: 'seam', icon: 'vector-line', label: 'Seam' },
  { toolName: 'marks', icon: 'triangle-down-outline', label: 'Marks' },
  { toolName: 'measure', icon: 'ruler', label: 'Measure' },
];

interface ToolTileProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

function ToolTile({ isActive, ...buttonProps }: ToolTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ToolButton
      aria-selected={isActive}
      color={isActive ? 'onPrimary' : 'text'}
      background={isActive && <GradientFill borderRadius={RADII.card} />}
      style={[styles.tile, { backgroundColor: colors.card }]}
      {...buttonProps}
    />
  );
}

export function ToolTiles({ editor }: { editor: PieceEditor }): ReactNode {
  const activeTool = editor.state.toolName;
  return (
    <View style={styles.row}>
      {TILES.map(({ toolName, ...tile }) => (
        <ToolTile
          key={toolName}
          {...tile}
          isActive={toolName === activeTool}
          onPress={() => editor.selectTool(toolName)}
        />
      ))}
      <ToolTile
        icon="dots-horizontal"
        label="More"
        isActive={TILES.every(({ toolName }) => toolName !== activeTool)}
        onPress={() => editor.showSheet({ name: 'more' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
  tile: { height: 58, borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
