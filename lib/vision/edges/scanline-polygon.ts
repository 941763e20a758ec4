import { getBounds } from '@/lib/geometry/bounds';
import type { Point } from '@/types/geometry';

/** A polygon as the ascending x at which it crosses each integer y. */
interface ScanlinePolygon {
  firstRowY: number;
  rows: number[][];
}

export function createScanlinePolygon(polygon: readonly Point[]): ScanlinePolygon {
  const { minY, maxY } = getBounds(polygon);
  const firstRowY = Math.floor(minY);
  const rows = Array.from({ length: Math.ceil(maxY) - firstRowY + 1 }, (): number[] => []);
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    const slope = (end.x - start.x) / (end.y - start.y);
    const bottomY = Math.max(start.y, end.y);
    for (let y = Math.ceil(Math.min(start.y, end.y)); y < bottomY; y++) {
      rows[y - firstRowY].push(start.x + (y - start.y) * slope);
    }
    start = end;
  }
  for (const row of rows) row.sort((first, second) => first - second);
  return { firstRowY, rows };
}

/** An even-odd test on the nearest row, whose cost does not grow with the vertex count. */
export function containsPoint({ firstRowY, rows }: ScanlinePolygon, { x, y }: Point): boolean {
  const rowIndex = Math.round(y) - firstRowY;
  if (rowIndex < 0 || rowIndex >= rows.length) return false;
  const row = rows[rowIndex];
  let crossingCount = 0;
  while (crossingCount < row.length && row[crossingCount] < x) crossingCount++;
  return crossingCount % 2 === 1;
}
