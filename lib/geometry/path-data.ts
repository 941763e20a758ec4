import type { PathPoint, Point } from '@/types/geometry';

import { getPathSegments, type PathSegment } from './path';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatSegment({ end, controls }: PathSegment): string {
  if (!controls) return `L${formatPoint(end)}`;
  return `C${formatPoint(controls[0])} ${formatPoint(controls[1])} ${formatPoint(end)}`;
}

/** Returns SVG path data with two decimals, for the screen and for SVG files. */
export function formatPathData(points: readonly PathPoint[], closed: boolean): string {
  if (points.length === 0) return '';
  const commands = getPathSegments(points, closed).map(formatSegment).join('');
  return `M${formatPoint(points[0])}${commands}${closed ? 'Z' : ''}`;
}
