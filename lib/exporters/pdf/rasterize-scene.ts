import { getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { clamp } from '@/lib/geometry/scalar';
import type { Point, Size } from '@/types/geometry';

import type { Scene } from '../scene';

/** A drawing that exceeds a whole number of cells by less than this gets no further page. */
const FIT_TOLERANCE_MM = 0.1;

/** Consecutive occupied cells of one grid row. Both ends are included. */
export interface CellRun {
  row: number;
  firstColumn: number;
  lastColumn: number;
}

interface Raster {
  /** The world position of the top left corner of cell (0, 0). */
  origin: Point;
  rowCount: number;
  columnCount: number;
  runs: CellRun[];
}

function createRun(row: number, startX: number, endX: number): CellRun {
  return {
    row,
    firstColumn: Math.floor(Math.min(startX, endX)),
    lastColumn: Math.floor(Math.max(startX, endX)),
  };
}

/**
 * Conservative scanline rasterization, in cell units: returns the cells that the edges pass
 * through and, if `closed`, the cells that they enclose.
 */
function rasterizePolyline(vertices: readonly Point[], closed: boolean): CellRun[] {
  const runs: CellRun[] = [];
  const crossings: Point[] = [];
  let start = vertices[closed ? vertices.length - 1 : 0];
  let row = Math.floor(start.y);
  let minX = start.x;
  let maxX = start.x;
  for (const end of vertices) {
    while (end.y < row || end.y >= row + 1) {
      const y = end.y < row ? row : row + 1;
      const x = start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
      crossings.push({ x, y });
      runs.push(createRun(row, Math.min(minX, x), Math.max(maxX, x)));
      row += end.y < row ? -1 : 1;
      minX = maxX = x;
    }
    if (end.x < minX) minX = end.x;
    if (end.x > maxX) maxX = end.x;
    start = end;
  }
  runs.push(createRun(row, minX, maxX));
  if (!closed) return runs;

  crossings.sort((first, second) => first.y - second.y || first.x - second.x);
  for (let index = 0; index < crossings.length; index += 2) {
    runs.push(createRun(crossings[index].y, crossings[index].x, crossings[index + 1].x));
  }
  return runs;
}

function mergeRuns(runs: CellRun[]): CellRun[] {
  runs.sort((first, second) => first.row - second.row || first.firstColumn - second.firstColumn);
  const mergedRuns: CellRun[] = [];
  for (const run of runs) {
    const previous = mergedRuns.at(-1);
    if (previous?.row === run.row && run.firstColumn <= previous.lastColumn + 1) {
      previous.lastColumn = Math.max(previous.lastColumn, run.lastColumn);
    } else {
      mergedRuns.push(run);
    }
  }
  return mergedRuns;
}

/** Returns the cells that the pieces cover, in the smallest grid that is centred on `scene`. */
export function rasterizeScene(scene: Scene, cellSize: Size): Raster {
  const size = getBoundsSize(scene.bounds);
  const center = getBoundsCenter(scene.bounds);
  const rowCount = Math.ceil((size.height - FIT_TOLERANCE_MM) / cellSize.height);
  const columnCount = Math.ceil((size.width - FIT_TOLERANCE_MM) / cellSize.width);
  const origin = {
    x: center.x - (columnCount * cellSize.width) / 2,
    y: center.y - (rowCount * cellSize.height) / 2,
  };
  const toCellUnits = ({ x, y }: Point): Point => ({
    x: (x - origin.x) / cellSize.width,
    y: (y - origin.y) / cellSize.height,
  });
  const runs = scene.pieces
    .flatMap(({ footprint }) =>
      mergeRuns(
        footprint.flatMap(({ vertices, closed }) =>
          rasterizePolyline(vertices.map(toCellUnits), closed),
        ),
      ),
    )
    .map(({ row, firstColumn, lastColumn }) => ({
      row: clamp(row, 0, rowCount - 1),
      firstColumn: clamp(firstColumn, 0, columnCount - 1),
      lastColumn: clamp(lastColumn, 0, columnCount - 1),
    }));
  return { origin, rowCount, columnCount, runs: mergeRuns(runs) };
}
