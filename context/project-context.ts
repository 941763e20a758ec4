import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ProjectState, ProjectStore } from '@/store/project-store';

import { useRequiredContext } from './use-required-context';

export const ProjectContext = createContext<ProjectStore | null>(null);

export function useProjectStore(): ProjectStore {
  return useRequiredContext(ProjectContext, 'ProjectContext');
}

export function useProject<Value>(selector: (state: ProjectState) => Value): Value {
  return useStore(useProjectStore(), selector);
}
