import { UserFacingError } from '@/lib/user-facing-error';
import type { ExportOptions } from '@/types/export';

import { writeAamaDxf } from './dxf/write-aama-dxf';
import { writeStandardDxf } from './dxf/write-standard-dxf';
import type { ExportIo, ExportJob } from './export-job';
import { normalizeText } from './normalize-text';
import { writePdf } from './pdf/write-pdf';
import { createStageRunner } from './progress';
import { createScene, createScenePiece, type ExportPiece } from './scene';
import { writeSvg } from './write-svg';

const SCENE_END_FRACTION = 0.2;

interface ExportRequest {
  projectName: string;
  /** In drawing order, back to front. */
  pieces: readonly ExportPiece[];
  options: ExportOptions;
  createdAt: Date;
}

function selectWriter({ format, dxfVariant }: ExportOptions): (job: ExportJob) => Promise<void> {
  switch (format) {
    case 'pdf':
      return writePdf;
    case 'svg':
      return writeSvg;
    case 'dxf':
      return dxfVariant === 'aama' ? writeAamaDxf : writeStandardDxf;
  }
}

/**
 * Streams one file to `io.appendOutput`. Rejects with `CancelledError` once `io.signal` is aborted,
 * and with `UserFacingError` for input that cannot be exported. The caller deletes partial output.
 */
export async function writeExport(request: ExportRequest, io: ExportIo): Promise<void> {
  const { pieces, options, createdAt } = request;
  if (pieces.length === 0) throw new UserFacingError('Add a piece before exporting.');

  const runStage = createStageRunner(io.signal, io.onProgress);
  // Fills the cache that createScene reads, yielding between pieces.
  await runStage(pieces, SCENE_END_FRACTION, createScenePiece);
  const scene = createScene(pieces);
  const projectName = normalizeText(request.projectName);
  await selectWriter(options)({ projectName, scene, options, createdAt, io, runStage });
}
