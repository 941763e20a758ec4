import { createId } from '@/lib/create-id';
import { createTimeSlicer } from '@/lib/time-slicer';
import { purgeProject } from '@/store/maintenance/orphans';
import { refreshThumbnail } from '@/store/maintenance/thumbnail';
import { awaitBestEffort } from '@/store/persistence/best-effort';
import { stageDraft } from '@/store/persistence/draft-repository';
import { createImageCopier } from '@/store/persistence/image-files';
import type { Persistence } from '@/store/persistence/persistence';
import { stagePiece } from '@/store/persistence/piece-repository';
import { toProject } from '@/store/persistence/project-repository';
import type { LayoutEntry } from '@/store/persistence/record-schemas';
import type { DraftPiece, Piece } from '@/types/piece';
import type { Project } from '@/types/project';

export interface ProjectContent extends Pick<Project, 'name' | 'units'> {
  pieces: Omit<Piece, 'id' | 'projectId' | 'zOrder'>[];
  drafts: DraftPiece[];
}

async function commitContent(
  { storage, projects }: Persistence,
  projectId: string,
  { name, units, pieces, drafts }: ProjectContent,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const layout: LayoutEntry[] = [];
  for (const [zOrder, piece] of pieces.entries()) {
    layout.push(stagePiece(storage, { ...piece, id: createId(), projectId, zOrder }));
    await yieldIfDue();
  }
  projects.insertRecord({
    id: projectId,
    name,
    units,
    layout,
    draftRecordIds: drafts.map((draft) => stageDraft(storage, projectId, draft)),
    isThumbnailStale: layout.length > 0,
  });
}

/** Atomically creates a project. `stageContent` writes its images and returns its content. */
export function importProject(
  persistence: Persistence,
  stageContent: (projectId: string) => Promise<ProjectContent>,
): Promise<Project> {
  const projectId = createId();
  return persistence.lockProject(projectId, async () => {
    try {
      await commitContent(persistence, projectId, await stageContent(projectId));
    } catch (error) {
      await awaitBestEffort(purgeProject(persistence, projectId));
      throw error;
    }
    await awaitBestEffort(refreshThumbnail(persistence, projectId));
    return toProject(persistence.projects.getRecord(projectId));
  });
}

/** Creates a project from `source`, with its own copies of the image files. */
export function copyProject(persistence: Persistence, source: ProjectContent): Promise<Project> {
  return importProject(persistence, async (projectId) => {
    const copyImage = createImageCopier(persistence.documentFiles, projectId);
    const copy: ProjectContent = { ...source, pieces: [], drafts: [] };
    for (const piece of source.pieces) copy.pieces.push(await copyImage(piece));
    for (const draft of source.drafts) copy.drafts.push(await copyImage(draft));
    return copy;
  });
}
