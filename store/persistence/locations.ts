import { createId } from '@/lib/create-id';

// Every storage key and file path. Those of one project share a prefix in all three stores.

export const SCHEMA_VERSION_KEY = 'schema-version';
export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
export const PROJECT_INDEX_KEY = 'project-index';

export const PROJECTS_DIRECTORY = 'projects';
export const BACKUPS_DIRECTORY = 'backups';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

/** Returns the id of the project that owns a key or path, or null if no project does. */
export function parseProjectId(location: string): string | null {
  const segments = location.split('/', 3);
  return segments[0] === PROJECTS_DIRECTORY && segments.length === 3 ? segments[1] : null;
}

export function getProjectKey(projectId: string): string {
  return `${getProjectDirectory(projectId)}/project`;
}

export function getRecoveryMarkerKey(projectId: string): string {
  return `${getProjectDirectory(projectId)}/recovered`;
}

export function getPieceKeyPrefix(projectId: string): string {
  return `${getProjectDirectory(projectId)}/pieces/`;
}

export function getPieceKey(projectId: string, recordId: string): string {
  return getPieceKeyPrefix(projectId) + recordId;
}

export function getDraftKeyPrefix(projectId: string): string {
  return `${getProjectDirectory(projectId)}/drafts/`;
}

export function getDraftKey(projectId: string, recordId: string): string {
  return getDraftKeyPrefix(projectId) + recordId;
}

export function createQuarantineKey(key: string): string {
  return `quarantine/${key}/${createId()}`;
}

export function createImagePath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/${createId()}.jpg`;
}

export function createThumbnailPath(projectId: string): string {
  return `${getProjectDirectory(projectId)}/${createId()}.svg`;
}

export function getExportPath(projectId: string, exportId: string, fileName: string): string {
  return `${getProjectDirectory(projectId)}/${exportId}/${fileName}`;
}
