import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IllustratedMessage } from '@/components/illustrations/illustrated-message';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, useBottomInset } from '@/components/ui/screen';
import { SCREEN_PADDING, SHADOWS } from '@/constants/theme';
import { useLibrary, useStores } from '@/context/stores-context';
import { formatCount } from '@/lib/text/format-count';
import type { Project } from '@/types/project';

import { HomeHeader } from './home-header';
import { ProjectActions } from './project-actions';
import { ProjectGrid } from './project-grid';
import { ProjectSheet } from './project-sheet';

/** The height that the floating New Project button takes, with its margins. */
const BUTTON_CLEARANCE = 82;

export function HomeScreen(): ReactNode {
  const stores = useStores();
  const projects = useLibrary((state) => state.projects);
  const unreadableCount = useLibrary((state) => state.unreadableProjectCount);
  const bottomInset = useBottomInset();
  const [isCreating, setIsCreating] = useState(false);
  const [menuProject, setMenuProject] = useState<Project | null>(null);

  useFocusEffect(
    useCallback(() => {
      void stores.closeProject();
    }, [stores]),
  );

  function renderOverlay(): ReactNode {
    if (isCreating) return <ProjectSheet project={null} onClose={() => setIsCreating(false)} />;
    return (
      menuProject && <ProjectActions project={menuProject} onClose={() => setMenuProject(null)} />
    );
  }

  const paddingBottom = bottomInset + BUTTON_CLEARANCE;
  return (
    <Screen overlay={renderOverlay()} extendsToBottom>
      <HomeHeader />
      {unreadableCount > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message={`${formatCount(unreadableCount, 'project')} couldn’t be read. Any pieces that could be saved are in “Recovered pieces”.`}
          />
        </View>
      )}
      {projects.length === 0 ? (
        <View style={[styles.emptyState, { paddingBottom }]}>
          <IllustratedMessage
            illustration="viewfinder"
            title="No projects yet — create one to start tracing."
          />
        </View>
      ) : (
        <ProjectGrid
          projects={projects}
          paddingBottom={paddingBottom}
          onOpenMenu={setMenuProject}
        />
      )}
      <Button
        label="New Project"
        icon="plus"
        onPress={() => setIsCreating(true)}
        style={[styles.newButton, { bottom: bottomInset + 8 }]}
        pillStyle={styles.newButtonPill}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  emptyState: { flex: 1 },
  newButton: { position: 'absolute', alignSelf: 'center' },
  newButtonPill: { minHeight: 54, paddingHorizontal: 38, boxShadow: SHADOWS.floating },
});
