import { createId } from '@/lib/create-id';
import { runBestEffort } from '@/store/persistence/best-effort';
import { discardFiles } from '@/store/persistence/discard';
import { getExportPath } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import type { SettingsStore } from '@/store/settings-store';
import type { ExportRecord } from '@/types/export';

const MAX_EXPORT_RECORD_COUNT = 5;

export interface SaveExportRequest extends Pick<
  ExportRecord,
  'format' | 'includeImages' | 'fileName'
> {
  usesFreeExport: boolean;
}

export type WriteExportContent = (
  appendOutput: (content: Uint8Array | string) => Promise<void>,
) => Promise<void>;

/** Returns the records whose files the system has not removed from the cache, newest first. */
export function listAvailableExports(
  { cacheFiles, projects }: Persistence,
  projectId: string,
): ExportRecord[] {
  const records = projects.getRecord(projectId).exports;
  return records.filter(({ filePath }) => cacheFiles.getFileSize(filePath) !== null);
}

function countFreeExport(settingsStore: SettingsStore): void {
  const { settings, updateSettings } = settingsStore.getState();
  updateSettings({ freeExportsUsed: settings.freeExportsUsed + 1 });
}

/** Counts the export last, so that a kill never uses up a free export without leaving its file. */
export function saveExport(
  persistence: Persistence,
  settingsStore: SettingsStore,
  projectId: string,
  { format, includeImages, fileName, usesFreeExport }: SaveExportRequest,
  writeContent: WriteExportContent,
): Promise<ExportRecord> {
  const { cacheFiles, projects, lockProject } = persistence;
  return lockProject(projectId, async () => {
    const id = createId();
    const filePath = getExportPath(projectId, id, fileName);
    const createdAt = new Date().toISOString();
    const record = { id, projectId, format, includeImages, createdAt, fileName, filePath };
    const previousRecords = projects.getRecord(projectId).exports;
    const records = [record, ...listAvailableExports(persistence, projectId)];

    try {
      await writeContent((content) => cacheFiles.appendFile(filePath, content));
      projects.updateRecord(projectId, { exports: records.slice(0, MAX_EXPORT_RECORD_COUNT) });
      if (usesFreeExport) countFreeExport(settingsStore);
    } catch (error) {
      await discardFiles(cacheFiles, [filePath]);
      runBestEffort(() => projects.updateRecord(projectId, { exports: previousRecords }));
      throw error;
    }

    const evictedPaths = records.slice(MAX_EXPORT_RECORD_COUNT).map((evicted) => evicted.filePath);
    await discardFiles(cacheFiles, evictedPaths);
    return record;
  });
}
