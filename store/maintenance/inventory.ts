import { parseProjectId } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';

/** The keys and files that exist, whether or not a record names them. */
export interface Inventory {
  keys: string[];
  documentPaths: string[];
  cachePaths: string[];
}

const INVENTORY_FIELDS = ['keys', 'documentPaths', 'cachePaths'] as const;

export async function listInventory(
  { storage, documentFiles, cacheFiles }: Persistence,
  directory: string,
): Promise<Inventory> {
  const [allKeys, documentPaths, cachePaths] = await Promise.all([
    storage.listKeys(),
    documentFiles.listFiles(directory),
    cacheFiles.listFiles(directory),
  ]);
  const keyPrefix = `${directory}/`;
  return { keys: allKeys.filter((key) => key.startsWith(keyPrefix)), documentPaths, cachePaths };
}

export function groupByProject(inventory: Inventory): Map<string, Inventory> {
  const groups = new Map<string, Inventory>();
  for (const field of INVENTORY_FIELDS) {
    for (const location of inventory[field]) {
      const projectId = parseProjectId(location);
      if (projectId === null) continue;
      const group = groups.get(projectId) ?? { keys: [], documentPaths: [], cachePaths: [] };
      group[field].push(location);
      groups.set(projectId, group);
    }
  }
  return groups;
}
