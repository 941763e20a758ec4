import { BACKUP_EXTENSION } from '@/lib/backup/format';
import { readBackup } from '@/lib/backup/read-backup';
import { writeBackup } from '@/lib/backup/write-backup';
import { createId } from '@/lib/create-id';
import { createFileName } from '@/lib/exporters/file-name';
import { getCopyName } from '@/lib/text/name';
import type { PickedFile } from '@/services/file-picker';
import { discardFiles } from '@/store/persistence/discard';
import { createImagePath } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import type { Project } from '@/types/project';

import { importProject } from './import-project';
import { type Omissions, readIntactPieces } from './read-intact-pieces';

export interface BackupFile extends Omissions {
  /** Relative to the cache directory. Its last segment is `fileName`. */
  filePath: string;
  fileName: string;
}

export function writeProjectBackup(
  persistence: Persistence,
  projectId: string,
): Promise<BackupFile> {
  const { documentFiles, cacheFiles, projects, backupDirectory } = persistence;
  return persistence.lockProject(projectId, async () => {
    const record = projects.getRecord(projectId);
    const { pieces, omissions } = readIntactPieces(persistence, record);
    const fileName = createFileName(record.name, BACKUP_EXTENSION);
    const filePath = `${backupDirectory}/${createId()}/${fileName}`;
    try {
      const { corruptImageCount } = await writeBackup(
        { name: record.name, units: record.units, pieces },
        documentFiles.readBytes,
        (bytes) => cacheFiles.appendFile(filePath, bytes),
      );
      const omittedImageCount = omissions.omittedImageCount + corruptImageCount;
      return { filePath, fileName, ...omissions, omittedImageCount };
    } catch (error) {
      await discardFiles(cacheFiles, [filePath]);
      throw error;
    }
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
