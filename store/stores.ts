import { shallow } from 'zustand/vanilla/shallow';

import { createLibraryStore, type LibraryStore } from './library-store';
import { cleanLibrary, cleanProjects } from './maintenance/cleanup';
import { awaitBestEffort } from './persistence/best-effort';
import { getProjectDirectory } from './persistence/locations';
import { createPersistence, type StorageServices } from './persistence/persistence';
import { toProject } from './persistence/project-repository';
import { createProjectStore, type ProjectStore } from './project-store';
import { createSettingsStore, type SettingsStore } from './settings-store';

/** An action whose write fails throws, and leaves both state and storage as they were. */
export interface Stores {
  settings: SettingsStore;
  library: LibraryStore;
  /**
   * Returns the same store until `closeProject` is called, or null for an unknown or unreadable
   * project. It writes nothing and notifies no subscriber, so it is safe to call during render.
   */
  openProject: (projectId: string) => ProjectStore | null;
  /**
   * Drops the undo history of each open project, deletes the images that only the history named,
   * and updates the thumbnail. Never rejects.
   */
  closeProject: () => Promise<void>;
  /** Cleans up after a kill and recovers damaged projects. Safe at any time; never rejects. */
  repairLibrary: () => Promise<void>;
}

/** Throws `NewerDataError`, without writing, if a newer version of the app stored the data. */
export function createStores(services: StorageServices): Stores {
  const persistence = createPersistence(services);
  const settings = createSettingsStore(persistence.storage);
  const openStores = new Map<string, ProjectStore>();
  const isProjectOpen = (projectId: string): boolean => openStores.has(projectId);

  persistence.projects.onChange((projectId) => {
    const record = persistence.projects.findRecord(projectId);
    const store = openStores.get(projectId);
    if (!record) openStores.delete(projectId);
    else if (store && !shallow(store.getState().project, toProject(record))) {
      store.setState({ project: toProject(record) });
    }
  });

  function openProject(projectId: string): ProjectStore | null {
    if (!persistence.projects.findRecord(projectId)) return null;
    const store = openStores.get(projectId) ?? createProjectStore(persistence, settings, projectId);
    openStores.set(projectId, store);
    return store;
  }

  async function closeProject(): Promise<void> {
    const directories = [...openStores.keys()].map(getProjectDirectory);
    openStores.forEach((store) => store.getState().clearHistory());
    openStores.clear();
    for (const directory of directories) {
      await awaitBestEffort(cleanProjects(persistence, directory, isProjectOpen));
    }
  }

  function repairLibrary(): Promise<void> {
    const { defaultUnits } = settings.getState().settings;
    return awaitBestEffort(cleanLibrary(persistence, isProjectOpen, defaultUnits));
  }

  const library = createLibraryStore(persistence);
  return { settings, library, openProject, closeProject, repairLibrary };
}
