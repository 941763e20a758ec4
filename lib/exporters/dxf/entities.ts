import { normalizeDegrees } from '@/lib/geometry/angle';
import { offsetPoint } from '@/lib/geometry/point';
import type { PieceText } from '@/lib/piece/text-layout';
import { CAP_HEIGHT_EM } from '@/lib/piece/text-metrics';
import type { Point } from '@/types/geometry';

import { formatNumber } from '../format-number';

// DXF R12 records: alternating lines of group code and value. Arguments are in the world frame
// (y down, clockwise angles), and this module alone converts them to DXF's (y up, anticlockwise).

const LINE_HEIGHT_EM = 1.2;

export const SECTION_END = '0\nENDSEC\n';
export const FILE_END = '0\nEOF\n';

export function formatSectionStart(name: string): string {
  return `0\nSECTION\n2\n${name}\n`;
}

/** `pointIndex` selects the entity's first point (groups 10 and 20) or its second (11 and 21). */
export function formatCoordinates({ x, y }: Point, pointIndex: 0 | 1 = 0): string {
  return `1${pointIndex}\n${formatNumber(x)}\n2${pointIndex}\n${formatNumber(-y)}\n`;
}

export function formatAngle(angleDeg: number): string {
  return `50\n${formatNumber(normalizeDegrees(-angleDeg))}\n`;
}

/** Formats the groups that every entity starts with. Further groups may be appended. */
export function formatEntity(type: string, layer: string, position: Point): string {
  return `0\n${type}\n8\n${layer}\n${formatCoordinates(position)}`;
}

/** Formats a LINE from the first element of `points` to the last. */
export function formatLine(layer: string, points: readonly Point[]): string {
  return formatEntity('LINE', layer, points[0]) + formatCoordinates(points[points.length - 1], 1);
}

export function formatPolyline(layer: string, vertices: readonly Point[], closed: boolean): string {
  return (
    `0\nPOLYLINE\n8\n${layer}\n66\n1\n10\n0.00\n20\n0.00\n30\n0.00\n70\n${closed ? 1 : 0}\n` +
    vertices.map((vertex) => formatEntity('VERTEX', layer, vertex)).join('') +
    `0\nSEQEND\n8\n${layer}\n`
  );
}

/** Formats one centred TEXT for each of `encodedLines`, the first on the baseline at `anchor`. */
export function formatTextLines(
  layer: string,
  encodedLines: readonly string[],
  { anchor, angleDeg, fontSizeMm }: Omit<PieceText, 'text'>,
): string {
  const entities = encodedLines.map((line, index) => {
    const position = offsetPoint(anchor, angleDeg + 90, index * fontSizeMm * LINE_HEIGHT_EM);
    return (
      formatEntity('TEXT', layer, position) +
      `40\n${formatNumber(fontSizeMm * CAP_HEIGHT_EM)}\n1\n${line}\n${formatAngle(angleDeg)}` +
      `72\n1\n${formatCoordinates(position, 1)}`
    );
  });
  return entities.join('');
}
