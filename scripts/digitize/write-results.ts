import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { createNodePdfFonts } from '@/dev/fakes/node-pdf-fonts';
import type { ExportPiece } from '@/lib/exporters/scene';
import { writeExport } from '@/lib/exporters/write-export';
import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { flattenPath } from '@/lib/geometry/path';
import { findFreePosition } from '@/lib/piece/free-position';
import { createShapeFromDetection } from '@/lib/piece/from-detection';
import { orientUpright } from '@/lib/piece/upright';
import type { ExportOptions } from '@/types/export';
import type { Point } from '@/types/geometry';
import type { MarkKind } from '@/types/piece';
import type { Scan } from '@/types/vision';

import { renderOverlay } from './render-overlay';
import type { ScanResult } from './scan-input';

const EXPORT_OPTIONS_BY_EXTENSION: Record<string, Pick<ExportOptions, 'format' | 'dxfVariant'>> = {
  svg: { format: 'svg', dxfVariant: 'standard' },
  dxf: { format: 'dxf', dxfVariant: 'standard' },
  'aama.dxf': { format: 'dxf', dxfVariant: 'aama' },
  pdf: { format: 'pdf', dxfVariant: 'standard' },
};

/** Orients and positions the pieces as the app does when it saves them. */
function layOutPieces(scan: Scan): ExportPiece[] {
  const pieces: ExportPiece[] = [];
  for (const detected of scan.pieces) {
    const shape = orientUpright(createShapeFromDetection(detected, null));
    const { x: posX, y: posY } = findFreePosition(shape, pieces);
    pieces.push({ ...shape, name: `Piece ${pieces.length + 1}`, posX, posY, rotationDeg: 0 });
  }
  return pieces;
}

function serializePiece({ outline, marks, lines }: ExportPiece): object {
  const roundPoint = ({ x, y }: Point): Point => ({
    x: Number(x.toFixed(3)),
    y: Number(y.toFixed(3)),
  });
  const listMarks = (kind: MarkKind): Point[] =>
    marks.filter((mark) => mark.kind === kind).map(roundPoint);
  return {
    outline: flattenPath(outline, true).map(roundPoint),
    notches: listMarks('notch'),
    drillHoles: listMarks('drill'),
    grainline: lines.find(({ kind }) => kind === 'grainline')?.points.map(roundPoint) ?? null,
  };
}

async function writeExports(pieces: readonly ExportPiece[], outputPrefix: string): Promise<void> {
  for (const [extension, options] of Object.entries(EXPORT_OPTIONS_BY_EXTENSION)) {
    const path = `${outputPrefix}.${extension}`;
    await rm(path, { force: true });
    if (pieces.length === 0) continue;
    await writeExport(
      {
        projectName: basename(outputPrefix),
        pieces,
        options: { ...options, includeImages: false, pageSize: 'a4' },
        createdAt: new Date(),
      },
      {
        appendOutput: (chunk) => writeFile(path, chunk, { flag: 'a' }),
        readImageBytes: (imagePath) => readFile(imagePath),
        readImageBase64: (imagePath) => readFile(imagePath, 'base64'),
        loadFontBytes: createNodePdfFonts().loadFontBytes,
      },
    );
  }
}

function summarizeResult({ scan, hasScale }: ScanResult, pieces: readonly ExportPiece[]): string {
  if (!hasScale) {
    return `no mat grid was found, so the photo has no scale and nothing was exported (outlines in the overlay: ${scan.pieces.length})`;
  }
  const sizes = pieces.map(({ outline }) => {
    const { width, height } = getBoundsSize(getBounds(flattenPath(outline, true)));
    return `${width.toFixed(1)} × ${height.toFixed(1)} mm`;
  });
  return [
    sizes.join(', ') || 'no piece',
    scan.grid ? `scale from a ${scan.grid.pitchMm} mm grid` : 'scale estimated by AR',
    scan.grid?.needsConfirmation && 'AR disagrees with that pitch, so check it',
    scan.hasCutOffPiece && 'an object that crosses the edge of the view was left out',
  ]
    .filter(Boolean)
    .join('; ');
}

/** Writes the files whose paths start with `outputPrefix`, and returns a one-line summary. */
export async function writeResults(
  skia: Skia,
  result: ScanResult,
  outputPrefix: string,
): Promise<string> {
  const { scan, hasScale, elapsedMs } = result;
  const pieces = hasScale ? layOutPieces(scan) : [];
  const report = {
    scaleSource: hasScale ? scan.scaleSource : null,
    elapsedMs: Math.round(elapsedMs),
    pieces: pieces.map(serializePiece),
  };
  await writeFile(`${outputPrefix}.json`, `${JSON.stringify(report)}\n`);
  await writeFile(`${outputPrefix}.overlay.jpg`, await renderOverlay(skia, scan));
  await writeExports(pieces, outputPrefix);
  return summarizeResult(result, pieces);
}
