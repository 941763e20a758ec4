import { discardFiles, discardKeys } from '@/store/persistence/discard';
import { readDrafts } from '@/store/persistence/draft-repository';
import { getImagePaths } from '@/store/persistence/image-files';
import {
  getDraftKey,
  getPieceKey,
  getProjectDirectory,
  getProjectKey,
} from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import { hasKey } from '@/store/persistence/record-io';

import { type Inventory, listInventory } from './inventory';

const NO_ORPHANS: Inventory = { keys: [], documentPaths: [], cachePaths: [] };

function excludeLocations(locations: string[], excluded: (string | null)[]): string[] {
  const excludedSet = new Set(excluded);
  return locations.filter((location) => !excludedSet.has(location));
}

/** Where damage makes it uncertain what is in use, nothing is an orphan. */
function findOrphans(
  { storage, projects }: Persistence,
  projectId: string,
  inventory: Inventory,
): Inventory {
  const record = projects.findRecord(projectId);
  if (!record) return hasKey(storage, getProjectKey(projectId)) ? NO_ORPHANS : inventory;

  const drafts = readDrafts(storage, record);
  const usedKeys = [
    getProjectKey(projectId),
    ...record.layout.map(({ recordId }) => getPieceKey(projectId, recordId)),
    ...record.draftRecordIds.map((recordId) => getDraftKey(projectId, recordId)),
  ];
  const hasDanglingKey = excludeLocations(usedKeys, inventory.keys).length > 0;
  if (hasDanglingKey || drafts.length < record.draftRecordIds.length) return NO_ORPHANS;

  const usedDocumentPaths = [
    record.thumbnailPath,
    ...record.layout.flatMap(({ imagePaths }) => imagePaths),
    ...drafts.flatMap(({ draft }) => getImagePaths(draft.image)),
  ];
  const usedCachePaths = record.exports.map(({ filePath }) => filePath);
  return {
    keys: excludeLocations(inventory.keys, usedKeys),
    documentPaths: excludeLocations(inventory.documentPaths, usedDocumentPaths),
    cachePaths: excludeLocations(inventory.cachePaths, usedCachePaths),
  };
}

/**
 * Removes what no record names from a project's `inventory`. The caller must hold the project's
 * lock, and the project must be closed: an undo history or a capture can name other images.
 */
export async function removeProjectOrphans(
  persistence: Persistence,
  projectId: string,
  inventory: Inventory,
): Promise<void> {
  const orphans = findOrphans(persistence, projectId, inventory);
  discardKeys(persistence.storage, orphans.keys);
  await discardFiles(persistence.documentFiles, orphans.documentPaths);
  await discardFiles(persistence.cacheFiles, orphans.cachePaths);
}

/** Removes the keys and files of a project that was deleted or never committed. */
export async function purgeProject(persistence: Persistence, projectId: string): Promise<void> {
  const inventory = await listInventory(persistence, getProjectDirectory(projectId));
  await removeProjectOrphans(persistence, projectId, inventory);
}
