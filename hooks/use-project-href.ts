import { useProject } from '@/context/project-context';
import { getProjectHref } from '@/utils/navigation';

/** Returns the route of the open project's Workspace, below which its other screens are. */
export function useProjectHref(): string {
  return useProject((state) => getProjectHref(state.project.id));
}
