import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { GAP, RADII } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import { useHaptics } from '@/hooks/use-haptics';
import { formatCount } from '@/lib/text/format-count';
import { formatRelativeDate } from '@/lib/text/format-date';
import type { Project } from '@/types/project';
import { getProjectHref } from '@/utils/navigation';

interface ProjectCardProps {
  project: Project;
  onOpenMenu: (project: Project) => void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  onOpenMenu,
}: ProjectCardProps): ReactNode {
  const { colors } = useTheme();
  const { documentFiles } = useServices();
  const playHaptic = useHaptics();
  const summary = `${formatCount(project.pieceCount, 'piece')} · ${formatRelativeDate(project.updatedAt)}`;

  function handleLongPress(): void {
    playHaptic('impact');
    onOpenMenu(project);
  }

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={project.name}
        accessibilityHint={summary}
        onPress={() => router.navigate(getProjectHref(project.id))}
        onLongPress={handleLongPress}
        style={styles.touchable}
      >
        <Card style={styles.card}>
          <View style={[styles.thumbnail, { backgroundColor: colors.canvas }]}>
            {project.thumbnailPath === null ? (
              <Icon name="content-cut" size={30} color="textSecondary" />
            ) : (
              <Image
                source={{ uri: documentFiles.getUri(project.thumbnailPath) }}
                contentFit="contain"
                cachePolicy="memory"
                style={styles.image}
              />
            )}
          </View>
          <View style={styles.labels}>
            <AppText variant="detailStrong" numberOfLines={2} style={styles.name}>
              {project.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </View>
        </Card>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={`Options for ${project.name}`}
          color="textSecondary"
          onPress={() => onOpenMenu(project)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { width: '50%', padding: GAP / 2 },
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 8 },
  thumbnail: {
    aspectRatio: 1.05,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  image: { position: 'absolute', inset: 12 },
  labels: { gap: 1, paddingTop: 8, paddingBottom: 3, paddingLeft: 6, paddingRight: 18 },
  name: { fontSize: 15 },
  menuButton: { position: 'absolute', right: 2, bottom: 12 },
});
