import { showError } from '@/hooks/toasts';
import { yieldToEventLoop } from '@/lib/async';
import { createId } from '@/lib/create-id';
import { changeGridPitch } from '@/lib/piece/edits/rescale';
import { createShapeFromDetection } from '@/lib/piece/from-detection';
import { orientUpright } from '@/lib/piece/upright';
import { getDefaultPieceName } from '@/lib/text/name';
import type { ProjectState, ProjectStore } from '@/store/project-store';
import type { Point } from '@/types/geometry';
import type { CaptureMethod, DraftPiece, PieceImage, PieceShape } from '@/types/piece';
import type { DetectedPiece, RectifiedPieceImage, Scan } from '@/types/vision';

export interface DraftSource {
  projectStore: ProjectStore;
  scan: Scan;
  captureMethod: CaptureMethod;
  /** The side of a mat square as the user confirmed it, which may differ from the scan's. */
  gridPitchMm: number | null;
  signal: AbortSignal;
}

/** Returns a new id, and a default name that no piece or draft of the project has. */
export function createDraftIdentity({
  pieces,
  drafts,
}: ProjectState): Pick<DraftPiece, 'id' | 'name'> {
  return {
    id: createId(),
    name: getDefaultPieceName([...pieces, ...drafts].map(({ name }) => name)),
  };
}

/** Stores `shape`, which is in the scan's plane frame, as a draft and returns the draft's id. */
function storeDraft(
  { projectStore, scan, captureMethod, gridPitchMm }: DraftSource,
  shape: PieceShape,
): string {
  const draft: DraftPiece = {
    ...createDraftIdentity(projectStore.getState()),
    ...orientUpright(shape),
    captureMethod,
    scaleSource: scan.scaleSource,
    gridPitchMm: scan.grid?.pitchMm ?? null,
    keepImage: true,
  };
  const isPitchChanged = gridPitchMm !== null && gridPitchMm !== draft.gridPitchMm;
  projectStore.getState().putDraft(isPitchChanged ? changeGridPitch(draft, gridPitchMm) : draft);
  return draft.id;
}

/** If the image cannot be written, reports why and returns null, so that the geometry is still kept. */
async function writeOptionalImage(
  projectStore: ProjectStore,
  image: RectifiedPieceImage,
): Promise<PieceImage | null> {
  try {
    return await projectStore.getState().writePieceImage(image);
  } catch (error) {
    showError(error);
    return null;
  }
}

/** Stores a draft for each of `pieces`, or none if it is cancelled, and returns the first one's id. */
export async function createDetectedDrafts(
  source: DraftSource,
  pieces: readonly DetectedPiece[],
  onProgress: (fraction: number) => void,
): Promise<string> {
  const shapes: PieceShape[] = [];
  for (const piece of pieces) {
    onProgress((shapes.length + 0.5) / pieces.length);
    const rectified = await source.scan.rectifyPiece(piece.outline, source.signal);
    shapes.push(
      createShapeFromDetection(piece, await writeOptionalImage(source.projectStore, rectified)),
    );
  }
  await yieldToEventLoop(source.signal);
  const draftIds = shapes.map((shape) => storeDraft(source, shape));
  return draftIds[0];
}

/** Stores a draft that has the image of `area` and no outline yet, and returns its id. */
export async function createTracingDraft(
  source: DraftSource,
  area: readonly Point[],
): Promise<string> {
  const rectified = await source.scan.rectifyPiece(area, source.signal);
  const image = await source.projectStore.getState().writePieceImage(rectified);
  await yieldToEventLoop(source.signal);
  return storeDraft(source, { outline: [], lines: [], marks: [], image });
}
