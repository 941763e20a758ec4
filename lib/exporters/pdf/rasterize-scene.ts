import type { Point, Size } from '@/types/geometry';

import type { Scene } from '../scene';

/** Consecutive occupied cells of one grid row. Both ends are included. */
export interface CellRun {
  row: number;
  firstColumn: number;
  lastColumn: number;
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

/** Returns the cells that the pieces cover, in a grid whose cell (0, 0) starts at `origin`. */
export function rasterizeScene(scene: Scene, origin: Point, cellSize: Size): CellRun[] {
  const toCellUnits = ({ x, y }: Point): Point => ({
    x: (x - origin.x) / cellSize.width,
    y: (y - origin.y) / cellSize.height,
  });
  const pieceRuns = scene.pieces.flatMap(({ footprint }) =>
    mergeRuns(
      footprint.flatMap(({ vertices, closed }) =>
        rasterizePolyline(vertices.map(toCellUnits), closed),
      ),
    ),
  );
  return mergeRuns(pieceRuns);
}
