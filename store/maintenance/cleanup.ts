import { createTimeSlicer } from '@/lib/time-slicer';
import { awaitBestEffort } from '@/store/persistence/best-effort';
import { discardFiles } from '@/store/persistence/discard';
import { BACKUPS_DIRECTORY, PROJECTS_DIRECTORY } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import type { Units } from '@/types/project';

import { groupByProject, listInventory } from './inventory';
import { removeProjectOrphans } from './orphans';
import { recoverProject } from './recover-project';
import { removeEarlierTemporaryImages } from './temporary-images';
import { refreshThumbnail } from './thumbnail';

type IsProjectOpen = (projectId: string) => boolean;

/** Removes the orphans and refreshes the thumbnails of the closed projects under `directory`. */
export async function cleanProjects(
  persistence: Persistence,
  directory: string,
  isProjectOpen: IsProjectOpen,
): Promise<void> {
  // Keys and paths are never reused, so an inventory stays safe to act on while the user works.
  const inventories = groupByProject(await listInventory(persistence, directory));
  persistence.projects.repairIndex([...inventories.keys()]);

  const yieldIfDue = createTimeSlicer();
  for (const [projectId, inventory] of inventories) {
    await yieldIfDue();
    await persistence.lockProject(projectId, async () => {
      if (isProjectOpen(projectId)) return;
      await removeProjectOrphans(persistence, projectId, inventory);
      await awaitBestEffort(refreshThumbnail(persistence, projectId));
    });
  }
}

async function removeEarlierBackups({ cacheFiles, backupDirectory }: Persistence): Promise<void> {
  const paths = await cacheFiles.listFiles(BACKUPS_DIRECTORY);
  const earlierPaths = paths.filter((path) => !path.startsWith(backupDirectory));
  await discardFiles(cacheFiles, earlierPaths);
}

/** Repairs whatever a kill, a failed write or a corrupt record has left behind. */
export async function cleanLibrary(
  persistence: Persistence,
  isProjectOpen: IsProjectOpen,
  defaultUnits: Units,
): Promise<void> {
  await removeEarlierBackups(persistence);
  await removeEarlierTemporaryImages(persistence.cacheFiles);
  await cleanProjects(persistence, PROJECTS_DIRECTORY, isProjectOpen);
  for (const projectId of persistence.projects.listUnreadableIds()) {
    await awaitBestEffort(
      persistence.lockProject(projectId, () =>
        recoverProject(persistence, projectId, defaultUnits),
      ),
    );
  }
}
