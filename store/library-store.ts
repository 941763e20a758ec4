import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '@/lib/create-id';
import { getCopyName, parseName } from '@/lib/text/name';
import type { PickedFile } from '@/services/file-picker';
import type { Project } from '@/types/project';

import { copyProject } from './library-actions/import-project';
import {
  type BackupFile,
  restoreProjectBackup,
  writeProjectBackup,
} from './library-actions/project-backup';
import { type Omissions, readIntactPieces } from './library-actions/read-intact-pieces';
import { purgeProject } from './maintenance/orphans';
import { awaitBestEffort } from './persistence/best-effort';
import type { Persistence } from './persistence/persistence';
import { type ProjectRepository, toProject } from './persistence/project-repository';

type ProjectDetails = Pick<Project, 'name' | 'units'>;

interface ProjectList {
  /** Most recently updated first. */
  projects: Project[];
  /** The projects found damaged in this launch. `repairLibrary` copies their pieces to new ones. */
  unreadableProjectCount: number;
}

export interface LibraryState extends ProjectList {
  createProject: (details: ProjectDetails) => Project;
  updateProject: (projectId: string, details: ProjectDetails) => void;
  /** Copies the saved pieces and their image files, but no drafts or exports. */
  duplicateProject: (projectId: string) => Promise<Project & Omissions>;
  deleteProject: (projectId: string) => Promise<void>;
  /** Writes a file to the cache directory, where it stays until the next launch. */
  writeBackup: (projectId: string) => Promise<BackupFile>;
  /** Adds the backup as a new project. */
  restoreBackup: (file: PickedFile) => Promise<Project>;
}

export type LibraryStore = StoreApi<LibraryState>;

function getProjectList(repository: ProjectRepository): ProjectList {
  const projects = repository
    .listRecords()
    .map(toProject)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
  return { projects, unreadableProjectCount: repository.listUnreadableIds().length };
}

export function createLibraryStore(persistence: Persistence): LibraryStore {
  const { projects, lockProject } = persistence;
  const store = createStore<LibraryState>(() => ({
    ...getProjectList(projects),
    createProject: ({ name, units }) =>
      toProject(projects.insertRecord({ id: createId(), name: parseName(name), units })),
    updateProject: (projectId, { name, units }) =>
      projects.updateRecord(projectId, { name: parseName(name), units }),
    duplicateProject: (projectId) =>
      lockProject(projectId, async () => {
        const record = projects.getRecord(projectId);
        const { pieces, omissions } = readIntactPieces(persistence, record);
        const existingNames = projects.listRecords().map(({ name }) => name);
        const copy = await copyProject(persistence, {
          name: getCopyName(record.name, existingNames),
          units: record.units,
          pieces,
          drafts: [],
        });
        return { ...copy, ...omissions };
      }),
    deleteProject: (projectId) =>
      lockProject(projectId, () => {
        projects.removeRecord(projectId);
        return awaitBestEffort(purgeProject(persistence, projectId));
      }),
    writeBackup: (projectId) => writeProjectBackup(persistence, projectId),
    restoreBackup: (file) => restoreProjectBackup(persistence, file),
  }));
  projects.onChange(() => store.setState(getProjectList(projects)));
  return store;
}
