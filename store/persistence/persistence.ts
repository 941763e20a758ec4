import { createId } from '@/lib/create-id';
import { createKeyedMutex, type RunExclusiveByKey } from '@/lib/mutex';
import type { FileStore } from '@/services/file-store';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Services } from '@/services/services';

import { BACKUPS_DIRECTORY } from './locations';
import { createProjectRepository, type ProjectRepository } from './project-repository';
import { checkSchemaVersion } from './schema-version';

export type StorageServices = Pick<Services, 'keyValueStorage' | 'documentFiles' | 'cacheFiles'>;

/** What the stores of one launch share. */
export interface Persistence {
  storage: KeyValueStorage;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  projects: ProjectRepository;
  /** Serializes a project's file operations, so that cleanup never sees one half done. */
  lockProject: RunExclusiveByKey;
  /** The cache directory for this launch's backups, which another app may still be reading. */
  backupDirectory: string;
}

export function createPersistence(services: StorageServices): Persistence {
  const { keyValueStorage: storage, documentFiles, cacheFiles } = services;
  checkSchemaVersion(storage);
  return {
    storage,
    documentFiles,
    cacheFiles,
    projects: createProjectRepository(storage),
    lockProject: createKeyedMutex(),
    backupDirectory: `${BACKUPS_DIRECTORY}/${createId()}`,
  };
}
