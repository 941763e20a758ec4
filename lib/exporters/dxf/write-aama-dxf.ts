import { lightFormat } from 'date-fns/lightFormat';

import { getNotchSegment, NOTCH_DEPTH_MM } from '@/lib/piece/symbols';
import type { Point } from '@/types/geometry';
import type { Mark } from '@/types/piece';

import type { ExportJob } from '../export-job';
import { formatNumber } from '../format-number';
import type { ScenePiece, Stroke } from '../scene';
import { createAamaBoundary } from './aama-boundary';
import { createAamaNames, SAMPLE_SIZE, type AamaNames } from './aama-names';
import { encodeAsciiText } from './encode-text';
import {
  FILE_END,
  formatAngle,
  formatCoordinates,
  formatEntity,
  formatLine,
  formatPolyline,
  formatSectionStart,
  formatTextLines,
  SECTION_END,
} from './entities';

const LAYERS = {
  boundary: '1',
  turnPoint: '2',
  curvePoint: '3',
  notch: '4',
  grainline: '7',
  internalLine: '8',
  drillHole: '13',
  sewLine: '14',
  annotation: '15',
};

const ORIGIN: Point = { x: 0, y: 0 };
const SYSTEM_FONT_SIZE_MM = 4;

/** The distance from the bottom of the layout to the style text. */
const STYLE_TEXT_OFFSET_MM = 20;

/** Formats the `Key: value` texts that importers parse. */
function formatSystemText(fields: Record<string, string>, anchor: Point, angleDeg = 0): string {
  const lines = Object.entries(fields).flatMap(([key, text]) => encodeAsciiText(`${key}: ${text}`));
  const layout = { anchor, angleDeg, fontSizeMm: SYSTEM_FONT_SIZE_MM };
  return formatTextLines(LAYERS.boundary, lines, layout);
}

/** Group 30 is the depth and group 39 the width, which is zero for a slit notch. */
function formatNotch(notch: Mark): string {
  const size = `30\n${formatNumber(NOTCH_DEPTH_MM)}\n39\n0.00\n`;
  return formatEntity('POINT', LAYERS.notch, notch) + size + formatAngle(notch.angleDeg);
}

function formatInternalNotch(notch: Mark): string {
  return formatPolyline(LAYERS.internalLine, getNotchSegment(notch), false);
}

function formatBoundaryAndNotches(piece: ScenePiece): string {
  const { vertices, notches, internalNotches } = createAamaBoundary(piece);
  const points = vertices.map((vertex) =>
    formatEntity('POINT', vertex.isCurve ? LAYERS.curvePoint : LAYERS.turnPoint, vertex),
  );
  return (
    formatPolyline(LAYERS.boundary, [...vertices, vertices[0]], true) +
    points.join('') +
    notches.map(formatNotch).join('') +
    internalNotches.map(formatInternalNotch).join('')
  );
}

/** A piece has one grain direction, so any further grainline becomes an internal line. */
function formatLines(lines: readonly Stroke[]): string {
  const grainlineIndex = lines.findIndex(({ kind }) => kind === 'grainline');
  const entities = lines.map(({ kind, vertices, closed }, index) => {
    if (index === grainlineIndex) return formatLine(LAYERS.grainline, vertices);
    const layer = kind === 'seam' ? LAYERS.sewLine : LAYERS.internalLine;
    return formatPolyline(layer, closed ? [...vertices, vertices[0]] : vertices, closed);
  });
  return entities.join('');
}

function formatBlock(piece: ScenePiece, { pieceName, blockName }: AamaNames): string {
  const fields = { 'Piece Name': pieceName, Size: SAMPLE_SIZE, Quantity: '1' };
  return [
    `0\nBLOCK\n8\n${LAYERS.boundary}\n2\n${blockName}\n70\n64\n${formatCoordinates(ORIGIN)}`,
    formatBoundaryAndNotches(piece),
    formatLines(piece.lines),
    ...piece.drillHoles.map((center) => formatEntity('POINT', LAYERS.drillHole, center)),
    formatSystemText(fields, piece.name.anchor, piece.name.angleDeg),
    ...piece.labels.map((label) =>
      formatTextLines(LAYERS.annotation, encodeAsciiText(label.text), label),
    ),
    '0\nENDBLK\n',
  ].join('');
}

function formatInsert({ blockName }: AamaNames): string {
  return `0\nINSERT\n8\n${LAYERS.boundary}\n2\n${blockName}\n${formatCoordinates(ORIGIN)}`;
}

function formatStyleText({ projectName, createdAt, scene: { bounds } }: ExportJob): string {
  const fields = {
    'Style Name': projectName,
    'Creation Date': lightFormat(createdAt, 'dd-MM-yyyy'),
    'Creation Time': lightFormat(createdAt, 'HH:mm'),
    Author: 'Oaktag;Oaktag;1',
    'Sample Size': SAMPLE_SIZE,
    'Grade Rule Table': '',
    Units: 'METRIC',
  };
  const anchor = { x: (bounds.minX + bounds.maxX) / 2, y: bounds.maxY + STYLE_TEXT_OFFSET_MM };
  return formatSystemText(fields, anchor);
}

/** Writes no header variables, tables or layout blocks: Gerber takes every block for a piece. */
export async function writeAamaDxf(job: ExportJob): Promise<void> {
  const { scene, io, runStage } = job;
  const names = createAamaNames(scene.pieces.map(({ name }) => name.text));
  await io.appendOutput(formatSectionStart('HEADER') + SECTION_END + formatSectionStart('BLOCKS'));
  await runStage(scene.pieces, 1, (piece, index) =>
    io.appendOutput(formatBlock(piece, names[index])),
  );
  const entities = names.map(formatInsert).join('') + formatStyleText(job);
  await io.appendOutput(
    SECTION_END + formatSectionStart('ENTITIES') + entities + SECTION_END + FILE_END,
  );
}
