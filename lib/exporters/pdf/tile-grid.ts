import { getBoundsCenter } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import type { Point, Size } from '@/types/geometry';

import type { Scene } from '../scene';
import { rasterizeScene, type CellRun } from './rasterize-scene';

/** The number of grid origins that are tried along each axis of a tile. */
const ORIGIN_STEP_COUNT = 6;

/** Keeps rounding error from putting the first vertex of the drawing into cell -1. */
const ORIGIN_TOLERANCE_MM = 1e-6;

/** A grid of abutting cells in the world. Each tile is one cell and the overlap around it. */
export interface TileGrid {
  origin: Point;
  cellSize: Size;
  rowCount: number;
  columnCount: number;
  /** The row-major indices of the cells that contain part of a piece. */
  occupiedIndices: Set<number>;
}

/** Groups subcells into cells of `subdivision` squared, after adding `shift` to their indices. */
function groupSubcells(
  runs: readonly CellRun[],
  subdivision: number,
  shift: Point,
  columnCount: number,
): Set<number> {
  const indices = new Set<number>();
  for (const { row, firstColumn, lastColumn } of runs) {
    const rowStart = Math.floor((row + shift.y) / subdivision) * columnCount;
    const firstIndex = rowStart + Math.floor((firstColumn + shift.x) / subdivision);
    const lastIndex = rowStart + (lastColumn + shift.x) / subdivision;
    for (let index = firstIndex; index <= lastIndex; index++) indices.add(index);
  }
  return indices;
}

/** Returns the grids that start at `start`, or up to `subdivision - 1` subcells before it. */
function createShiftedGrids(
  scene: Scene,
  start: Point,
  cellSize: Size,
  subdivision: number,
): TileGrid[] {
  const subcell = { width: cellSize.width / subdivision, height: cellSize.height / subdivision };
  const runs = rasterizeScene(scene, start, subcell);
  return Array.from({ length: subdivision ** 2 }, (_, index) => {
    const shift = { x: index % subdivision, y: Math.floor(index / subdivision) };
    const origin = { x: start.x - shift.x * subcell.width, y: start.y - shift.y * subcell.height };
    const rowCount = Math.floor((scene.bounds.maxY - origin.y) / cellSize.height) + 1;
    const columnCount = Math.floor((scene.bounds.maxX - origin.x) / cellSize.width) + 1;
    const occupiedIndices = groupSubcells(runs, subdivision, shift, columnCount);
    return { origin, cellSize, rowCount, columnCount, occupiedIndices };
  });
}

export function createTileGrid(scene: Scene, origin: Point, cellSize: Size): TileGrid {
  return createShiftedGrids(scene, origin, cellSize, 1)[0];
}

/** Returns the grid with the fewest occupied cells; of several, the smallest and best centred. */
export function findBestTileGrid(scene: Scene, cellSize: Size): TileGrid {
  const { minX, minY } = scene.bounds;
  const start = { x: minX - ORIGIN_TOLERANCE_MM, y: minY - ORIGIN_TOLERANCE_MM };
  const getCenterOffset = ({ origin, rowCount, columnCount }: TileGrid): number =>
    getDistance(getBoundsCenter(scene.bounds), {
      x: origin.x + (columnCount * cellSize.width) / 2,
      y: origin.y + (rowCount * cellSize.height) / 2,
    });
  return createShiftedGrids(scene, start, cellSize, ORIGIN_STEP_COUNT).sort(
    (first, second) =>
      first.occupiedIndices.size - second.occupiedIndices.size ||
      first.rowCount * first.columnCount - second.rowCount * second.columnCount ||
      getCenterOffset(first) - getCenterOffset(second),
  )[0];
}
