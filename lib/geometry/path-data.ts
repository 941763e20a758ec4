import type { PathPoint, Point } from '@/types/geometry';

import { getPathSegments, type PathSegment } from './path';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function formatSegment({ end, controls }: PathSegment): string {
  if (!controls) return `L${formatPoint(end)}`;
  return `C${formatPoint(controls[0])} ${formatPoint(controls[1])} ${formatPoint(end)}`;
}

export function joinPathData(start: Point, commands: readonly string[], closed: boolean): string {
  return `M${formatPoint(start)}${commands.join('')}${closed ? 'Z' : ''}`;
}

/** Returns SVG path data with two decimals, for the screen and for SVG files. */
export function formatPathData(points: readonly PathPoint[], closed: boolean): string {
  if (points.length === 0) return '';
  return joinPathData(points[0], getPathSegments(points, closed).map(formatSegment), closed);
}

/** Joins `vertices`, which must not be empty, with straight lines. */
export function formatPolylineData(vertices: readonly Point[], closed: boolean): string {
  const commands = vertices.slice(1).map((vertex) => `L${formatPoint(vertex)}`);
  return joinPathData(vertices[0], commands, closed);
}
