import { BACKUP_EXTENSION } from '@/lib/backup/format';
import { readBackup } from '@/lib/backup/read-backup';
import { writeBackup } from '@/lib/backup/write-backup';
import { createId } from '@/lib/create-id';
import { createFileName } from '@/lib/exporters/file-name';
import { getCopyName } from '@/lib/name';
import type { PickedFile } from '@/services/file-picker';
import { discardFiles, dropMissingImage } from '@/store/persistence/image-files';
import { createImagePath } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import { readPieces } from '@/store/persistence/piece-repository';
import type { Project } from '@/types/project';

import { importProject } from './import-project';

export interface BackupFile {
  /** Relative to the cache directory. Its last segment is `fileName`. */
  filePath: string;
  fileName: string;
}

export function writeProjectBackup(
  persistence: Persistence,
  projectId: string,
): Promise<BackupFile> {
  const { storage, documentFiles, cacheFiles, projects, backupDirectory } = persistence;
  return persistence.lockProject(projectId, async () => {
    const record = projects.getRecord(projectId);
    const pieces = readPieces(storage, record).map((piece) =>
      dropMissingImage(documentFiles, piece),
    );
    const fileName = createFileName(record.name, BACKUP_EXTENSION);
    const filePath = `${backupDirectory}/${createId()}/${fileName}`;
    try {
      await writeBackup(
        { name: record.name, units: record.units, pieces },
        documentFiles.readBytes,
        (bytes) => cacheFiles.appendFile(filePath, bytes),
      );
    } catch (error) {
      await discardFiles(cacheFiles, [filePath]);
      throw error;
    }
    return { filePath, fileName };
  });
}

export function restoreProjectBackup(persistence: Persistence, file: PickedFile): Promise<Project> {
  return importProject(persistence, async (projectId) => {
    const { name, units, pieces } = await readBackup(file, async (jpegBytes) => {
      const path = createImagePath(projectId);
      await persistence.documentFiles.writeFile(path, jpegBytes);
      return path;
    });
    const existingNames = persistence.projects.listRecords().map((record) => record.name);
    const uniqueName = existingNames.includes(name) ? getCopyName(name, existingNames) : name;
    return { name: uniqueName, units, pieces, drafts: [] };
  });
}
