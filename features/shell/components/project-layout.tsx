import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { ProjectContext } from '@/context/project-context';
import { useStores } from '@/context/stores-context';
import { useTheme } from '@/context/theme-context';

import { NotFoundScreen } from './not-found-screen';

// Swipe-back works across the whole screen on iOS, where it would take drags from the canvases.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

/** Opens the project in the route for the Workspace, capture and Review screens. */
export function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { colors } = useTheme();
  const stores = useStores();
  const projectStore = useMemo(() => stores.openProject(projectId), [stores, projectId]);

  if (!projectStore) {
    return (
      <NotFoundScreen
        title="Project not found"
        message="It may have been deleted. Your other projects are not affected."
      />
    );
  }
  return (
    <ProjectContext value={projectStore}>
      <Stack
        screenOptions={{ ...SCREEN_OPTIONS, contentStyle: { backgroundColor: colors.background } }}
      />
    </ProjectContext>
  );
}
