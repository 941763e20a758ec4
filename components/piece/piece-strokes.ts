import { formatCircleData } from '@/components/canvas/figure-data';
import { formatPathData } from '@/lib/geometry/path-data';
import { memoizeByIdentity } from '@/lib/memoize';
import { getDisplayPathData } from '@/lib/piece/display-detail';
import { DRILL_RADIUS_MM, getGrainlineArrowheads, getNotchSegment } from '@/lib/piece/symbols';
import type { PathPoint } from '@/types/geometry';
import type { Line, LineKind, Mark } from '@/types/piece';

// Each kind of stroke is one path, because every SVG element is a native view.

export function getOutlineData(outline: readonly PathPoint[], scale: number): string {
  return getDisplayPathData(outline, true, scale);
}

function formatLineData({ kind, points, closed }: Line, scale: number): string {
  const arrowheads = kind === 'grainline' ? getGrainlineArrowheads(points) : [];
  return (
    getDisplayPathData(points, closed, scale) +
    arrowheads.map((arrowhead) => formatPathData(arrowhead, false)).join('')
  );
}

export function getLineData(lines: readonly Line[], scale: number): Record<LineKind, string> {
  const dataByKind: Record<LineKind, string> = { seam: '', grainline: '', mark_line: '' };
  for (const line of lines) dataByKind[line.kind] += formatLineData(line, scale);
  return dataByKind;
}

function formatMarkData(mark: Mark): string {
  switch (mark.kind) {
    case 'notch':
      return formatPathData(getNotchSegment(mark), false);
    case 'drill':
      return formatCircleData(mark, DRILL_RADIUS_MM);
    case 'label':
      return '';
  }
}

export const getMarkData = memoizeByIdentity((marks: readonly Mark[]) =>
  marks.map(formatMarkData).join(''),
);
