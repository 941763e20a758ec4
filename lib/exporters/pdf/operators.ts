import { getBoundsCorners } from '@/lib/geometry/bounds';
import { getPathSegments, type PathSegment } from '@/lib/geometry/path';
import { offsetPoint } from '@/lib/geometry/point';
import type { AffineMatrix, Bounds, PathPoint, Point } from '@/types/geometry';

import { formatMatrix, formatNumber } from '../format-number';
import type { StrokeStyle } from '../styles';

// Content stream operators as text, in millimetres with y down. pdf-lib's operator objects
// allocate an object per number, which is too slow without a JIT.

/** The control point distance with which a cubic Bézier curve approximates a quarter circle. */
const CIRCLE_CONTROL_RATIO = 0.5523;

function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

function constructSegment({ end, controls }: Omit<PathSegment, 'start'>): string {
  if (!controls) return `${formatPoint(end)} l\n`;
  return `${formatPoint(controls[0])} ${formatPoint(controls[1])} ${formatPoint(end)} c\n`;
}

export function constructPath(points: readonly PathPoint[], closed = false): string {
  const segments = getPathSegments(points, closed).map(constructSegment).join('');
  return `${formatPoint(points[0])} m\n${segments}${closed ? 'h\n' : ''}`;
}

export function constructPolygon(vertices: readonly Point[]): string {
  const edges = vertices.map(
    (vertex, index) => `${formatPoint(vertex)} ${index === 0 ? 'm' : 'l'}\n`,
  );
  return `${edges.join('')}h\n`;
}

export function constructRectangle(bounds: Bounds): string {
  return constructPolygon(getBoundsCorners(bounds));
}

export function constructCircle(center: Point, radius: number): string {
  const controlDistance = radius * CIRCLE_CONTROL_RATIO;
  const arcs = [0, 90, 180, 270].map((angleDeg) => {
    const start = offsetPoint(center, angleDeg, radius);
    const end = offsetPoint(center, angleDeg + 90, radius);
    const startControl = offsetPoint(start, angleDeg + 90, controlDistance);
    const endControl = offsetPoint(end, angleDeg, controlDistance);
    return constructSegment({ end, controls: [startControl, endControl] });
  });
  return `${formatPoint(offsetPoint(center, 0, radius))} m\n${arcs.join('')}h\n`;
}

/** Converts `#rrggbb` to three operands from 0 to 1. */
export function formatColor(color: string): string {
  return [1, 3, 5]
    .map((offset) => formatNumber(parseInt(color.slice(offset, offset + 2), 16) / 255))
    .join(' ');
}

export function strokePath(path: string, { color, widthMm, dashesMm = [] }: StrokeStyle): string {
  return `${formatColor(color)} RG ${formatNumber(widthMm)} w [${dashesMm.join(' ')}] 0 d\n${path}S\n`;
}

export function fillPath(path: string, color: string): string {
  return `${formatColor(color)} rg\n${path}f\n`;
}

export function clipContent(path: string, content: string): string {
  return `q\n${path}W n\n${content}Q\n`;
}

export function transformContent(matrix: AffineMatrix, content: string): string {
  return `q ${formatMatrix(matrix)} cm\n${content}Q\n`;
}

export function drawXObjects(xObjects: readonly { name: string }[]): string {
  return xObjects.map(({ name }) => `/${name} Do\n`).join('');
}
