import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PickerRow } from '@/components/form/picker-row';
import { UNIT_OPTIONS } from '@/components/form/unit-options';
import { NameSheet } from '@/components/sheet/name-sheet';
import { useLibrary, useSettings } from '@/context/stores-context';
import type { Project } from '@/types/project';
import { getProjectHref } from '@/utils/navigation';

interface ProjectSheetProps {
  /** The project to rename, or null to create one. */
  project: Project | null;
  onClose: () => void;
}

export function ProjectSheet({ project, onClose }: ProjectSheetProps): ReactNode {
  const createProject = useLibrary((state) => state.createProject);
  const updateProject = useLibrary((state) => state.updateProject);
  const defaultUnits = useSettings((state) => state.settings.defaultUnits);
  const [units, setUnits] = useState(project?.units ?? defaultUnits);

  function saveProject(name: string): void {
    if (project) updateProject(project.id, { name, units });
    const { id } = project ?? createProject({ name, units });
    onClose();
    router.navigate(getProjectHref(id));
  }

  return (
    <NameSheet
      title={project ? 'Rename Project' : 'New Project'}
      label="Project name"
      placeholder="Linen shirt, size 12"
      initialName={project?.name ?? ''}
      submitLabel={project ? 'Save' : 'Create'}
      onSubmit={saveProject}
      onClose={onClose}
    >
      <PickerRow label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
    </NameSheet>
  );
}
