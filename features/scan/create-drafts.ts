import { yieldToEventLoop } from '@/lib/async';
import { createId } from '@/lib/create-id';
import { createDraftIdentity } from '@/lib/piece/draft';
import { scaleAboutCentroid } from '@/lib/piece/edits/rescale';
import { createShapeFromDetection } from '@/lib/piece/from-detection';
import { orientUpright } from '@/lib/piece/upright';
import type { ProjectStore } from '@/store/project-store';
import type { Point } from '@/types/geometry';
import type { CaptureMethod, DraftPiece, PieceShape } from '@/types/piece';
import type { DetectedPiece, Scan } from '@/types/vision';
import { showError } from '@/utils/toasts';

export interface DraftRequest {
  scan: Scan;
  captureMethod: CaptureMethod;
  /** The side of a mat square as the user confirmed it, which may differ from the scan's. */
  gridPitchMm: number | null;
  pieces: readonly DetectedPiece[];
  /** If given, the first draft has the image of this area and no outline yet. */
  tracingArea?: readonly Point[];
}

interface DraftContext {
  projectStore: ProjectStore;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Returns the shapes in the scan's plane frame, with their images written. */
async function createShapes(
  { scan, pieces, tracingArea }: DraftRequest,
  { projectStore, signal, onProgress }: DraftContext,
): Promise<PieceShape[]> {
  const { writePieceImage } = projectStore.getState();
  const shapeCount = pieces.length + (tracingArea ? 1 : 0);
  const shapes: PieceShape[] = [];
  const reportProgress = (): void => onProgress((shapes.length + 0.5) / shapeCount);

  if (tracingArea) {
    reportProgress();
    const image = await writePieceImage(await scan.rectifyPiece(tracingArea, signal));
    shapes.push({ outline: [], lines: [], marks: [], image });
  }
  for (const piece of pieces) {
    await yieldToEventLoop(signal);
    reportProgress();
    const rectified = await scan.rectifyPiece(piece.outline, signal);
    // The geometry is kept even if there is no room for its image.
    const image = await writePieceImage(rectified).catch(showError);
    shapes.push(createShapeFromDetection(piece, image ?? null));
  }
  return shapes;
}

/** Throws `UserFacingError` if the confirmed square size gives `shape` an implausible size. */
function applyConfirmedPitch(shape: PieceShape, { scan, gridPitchMm }: DraftRequest): PieceShape {
  if (!scan.grid || gridPitchMm === null || gridPitchMm === scan.grid.pitchMm) return shape;
  return scaleAboutCentroid(shape, gridPitchMm / scan.grid.pitchMm);
}

/** Stores the requested drafts and returns the first one's id. A cancellation or refusal stores none. */
export async function createDrafts(request: DraftRequest, context: DraftContext): Promise<string> {
  const { scan, captureMethod, gridPitchMm } = request;
  const planeShapes = await createShapes(request, context);
  await yieldToEventLoop(context.signal);

  const shapes = planeShapes.map((shape) => applyConfirmedPitch(orientUpright(shape), request));
  const capture = { id: createId(), pieceCount: shapes.length, scaleFactor: 1 };
  const draftIds: string[] = [];
  for (const shape of shapes) {
    const project = context.projectStore.getState();
    const draft: DraftPiece = {
      ...createDraftIdentity(project),
      ...shape,
      captureMethod,
      scaleSource: scan.scaleSource,
      gridPitchMm,
      keepImage: true,
      isOutlineOpen: shape.outline.length === 0,
      capture,
    };
    project.putDraft(draft);
    draftIds.push(draft.id);
  }
  return draftIds[0];
}
