import { DRILL_RADIUS_MM } from '@/lib/piece/symbols';
import type { Bounds, Point } from '@/types/geometry';

import type { ExportJob } from '../export-job';
import { formatNumber } from '../format-number';
import type { ScenePiece, Stroke } from '../scene';
import { encodeUnicodeText } from './encode-text';
import {
  FILE_END,
  formatCoordinates,
  formatEntity,
  formatLine,
  formatPolyline,
  formatSectionStart,
  formatTextLines,
  SECTION_END,
} from './entities';

/** AutoCAD colour indices: 7 is black or white, 5 blue, 1 red and 3 green. */
const LAYER_COLORS = { '0': 7, OUTLINE: 7, SEAM: 5, MARK: 1, GRAIN: 3 };

const STROKE_LAYERS: Record<Stroke['kind'], keyof typeof LAYER_COLORS> = {
  outline: 'OUTLINE',
  seam: 'SEAM',
  grainline: 'GRAIN',
  mark_line: 'MARK',
  notch: 'MARK',
};

function formatHeader({ minX, minY, maxX, maxY }: Bounds): string {
  return [
    formatSectionStart('HEADER'),
    '9\n$ACADVER\n1\nAC1009\n',
    '9\n$DWGCODEPAGE\n3\nANSI_1252\n',
    `9\n$EXTMIN\n${formatCoordinates({ x: minX, y: maxY })}30\n0.00\n`,
    `9\n$EXTMAX\n${formatCoordinates({ x: maxX, y: minY })}30\n0.00\n`,
    // Both mean millimetres. Without $MEASUREMENT, Inkscape reads the drawing in inches.
    '9\n$INSUNITS\n70\n4\n',
    '9\n$MEASUREMENT\n70\n1\n',
    SECTION_END,
  ].join('');
}

function formatTable(type: string, entries: readonly string[]): string {
  const records = entries.map((entry) => `0\n${type}\n${entry}`).join('');
  return `0\nTABLE\n2\n${type}\n70\n${entries.length}\n${records}0\nENDTAB\n`;
}

function formatTables(): string {
  const layers = Object.entries(LAYER_COLORS).map(
    ([name, color]) => `2\n${name}\n70\n0\n62\n${color}\n6\nCONTINUOUS\n`,
  );
  return (
    formatSectionStart('TABLES') +
    formatTable('LTYPE', ['2\nCONTINUOUS\n70\n0\n3\nSolid line\n72\n65\n73\n0\n40\n0.00\n']) +
    formatTable('LAYER', layers) +
    SECTION_END
  );
}

function formatStroke({ kind, vertices, closed }: Stroke): string {
  const layer = STROKE_LAYERS[kind];
  return kind === 'notch' ? formatLine(layer, vertices) : formatPolyline(layer, vertices, closed);
}

function formatDrillHole(center: Point): string {
  return `${formatEntity('CIRCLE', 'MARK', center)}40\n${formatNumber(DRILL_RADIUS_MM)}\n`;
}

function formatPiece({ strokes, drillHoles, name, labels }: ScenePiece): string {
  return [
    ...strokes.map(formatStroke),
    ...drillHoles.map(formatDrillHole),
    ...[name, ...labels].map((text) => formatTextLines('MARK', encodeUnicodeText(text.text), text)),
  ].join('');
}

export async function writeStandardDxf({ scene, io, runStage }: ExportJob): Promise<void> {
  await io.appendOutput(
    formatHeader(scene.bounds) + formatTables() + formatSectionStart('ENTITIES'),
  );
  await runStage(scene.pieces, 1, (piece) => io.appendOutput(formatPiece(piece)));
  await io.appendOutput(SECTION_END + FILE_END);
}
