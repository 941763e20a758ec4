import { getBoundsCenter } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import type { Point, Size } from '@/types/geometry';

import type { Scene } from '../scene';
import { rasterizeScene, type CellRun } from './rasterize-scene';

/** The number of grid origins that are tried along each axis of a tile. */
const ORIGIN_STEP_COUNT = 6;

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

/** Covers `scene` with a centred lattice of subcells, and returns every grid aligned with it. */
function createCandidateGrids(scene: Scene, cellSize: Size, subdivision: number): TileGrid[] {
  const subcell = { width: cellSize.width / subdivision, height: cellSize.height / subdivision };
  const raster = rasterizeScene(scene, subcell);
  return Array.from({ length: subdivision ** 2 }, (_, index) => {
    const shift = { x: index % subdivision, y: Math.floor(index / subdivision) };
    const origin = {
      x: raster.origin.x - shift.x * subcell.width,
      y: raster.origin.y - shift.y * subcell.height,
    };
    const rowCount = Math.ceil((raster.rowCount + shift.y) / subdivision);
    const columnCount = Math.ceil((raster.columnCount + shift.x) / subdivision);
    const occupiedIndices = groupSubcells(raster.runs, subdivision, shift, columnCount);
    return { origin, cellSize, rowCount, columnCount, occupiedIndices };
  });
}

export function createCenteredTileGrid(scene: Scene, cellSize: Size): TileGrid {
  return createCandidateGrids(scene, cellSize, 1)[0];
}

/** Returns the grid with the fewest occupied cells; of several, the smallest and best centred. */
export function findBestTileGrid(scene: Scene, cellSize: Size): TileGrid {
  const getCenterOffset = ({ origin, rowCount, columnCount }: TileGrid): number =>
    getDistance(getBoundsCenter(scene.bounds), {
      x: origin.x + (columnCount * cellSize.width) / 2,
      y: origin.y + (rowCount * cellSize.height) / 2,
    });
  return createCandidateGrids(scene, cellSize, ORIGIN_STEP_COUNT).sort(
    (first, second) =>
      first.occupiedIndices.size - second.occupiedIndices.size ||
      first.rowCount * first.columnCount - second.rowCount * second.columnCount ||
      getCenterOffset(first) - getCenterOffset(second),
  )[0];
}
