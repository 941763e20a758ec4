import { createBounds, expandBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PageSize } from '@/types/export';
import type { Bounds, Size } from '@/types/geometry';

import { MAX_PDF_LAYOUT_SIDE_MM, MAX_PDF_PAGE_COUNT } from '../limits';
import type { Scene } from '../scene';
import { createCenteredTileGrid, findBestTileGrid, type TileGrid } from './tile-grid';

export const PAGE_MARGIN_MM = 10;

/** Neighbouring pages overlap by 10 mm, and join along the middle of that strip. */
export const HALF_OVERLAP_MM = 5;

/** The page's width or height that lies outside its join lines. */
const TOTAL_BORDER_MM = 2 * (PAGE_MARGIN_MM + HALF_OVERLAP_MM);

/** 14,400 points, the largest page that PDF readers show whole. */
const MAX_PAGE_SIDE_MM = 5080;

/** Without a cover, the title and the test squares are in this strip above the drawing. */
const SHEET_HEADER_SIZE_MM: Size = { width: 250, height: 60 };
const SHEET_PADDING_MM = 5;

export const PAPERS = {
  a4: { name: 'A4', width: 210, height: 297 },
  letter: { name: 'US Letter', width: 215.9, height: 279.4 },
  a0: { name: 'A0', width: 841, height: 1189 },
};

export interface Tile {
  row: number;
  column: number;
  /** The row letters and column number, such as `B3`. */
  label: string;
  /** The world rectangle that the page shows, overlap included. */
  bounds: Bounds;
  /** False for a tile without any part of a piece, which gets no page. */
  isPrinted: boolean;
}

export interface PagePlan {
  /** The size of every page, in the chosen orientation. */
  pageSizeMm: Size;
  /** The rectangle of a page in which its tile is drawn. */
  viewport: Bounds;
  rowCount: number;
  columnCount: number;
  /** Row by row, which is also the page order. */
  tiles: Tile[];
  hasCover: boolean;
  /** The printed tiles and the cover. */
  pageCount: number;
}

export function formatRowLabel(row: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (row % 26));
  return row < 26 ? letter : formatRowLabel(Math.floor(row / 26) - 1) + letter;
}

export function formatColumnLabel(column: number): string {
  return String(column + 1);
}

function createPaperGrid(scene: Scene, paper: Size): TileGrid {
  const shortSide = paper.width - TOTAL_BORDER_MM;
  const longSide = paper.height - TOTAL_BORDER_MM;
  const portrait = findBestTileGrid(scene, { width: shortSide, height: longSide });
  const landscape = findBestTileGrid(scene, { width: longSide, height: shortSide });
  return landscape.occupiedIndices.size < portrait.occupiedIndices.size ? landscape : portrait;
}

/** Returns one cell around the drawing, or the fewest equal cells that each fit on a page. */
function createSheetGrid(scene: Scene): TileGrid {
  const { width, height } = getBoundsSize(expandBounds(scene.bounds, SHEET_PADDING_MM));
  const maxWidth = MAX_PAGE_SIDE_MM - TOTAL_BORDER_MM;
  const maxHeight = maxWidth - SHEET_HEADER_SIZE_MM.height;
  const cellSize = {
    width: Math.max(SHEET_HEADER_SIZE_MM.width, width / Math.ceil(width / maxWidth)),
    height: height / Math.ceil(height / maxHeight),
  };
  return createCenteredTileGrid(scene, cellSize);
}

/** Returns one cell that fills `paper` below a header, or null if the drawing does not fit in it. */
function findSinglePageGrid(scene: Scene, paper: Size): TileGrid | null {
  const layoutSize = getBoundsSize(scene.bounds);
  const cellSize = [paper, { width: paper.height, height: paper.width }]
    .map(({ width, height }) => ({
      width: width - TOTAL_BORDER_MM,
      height: height - TOTAL_BORDER_MM - SHEET_HEADER_SIZE_MM.height,
    }))
    .find(({ width, height }) => layoutSize.width <= width && layoutSize.height <= height);
  return cellSize ? createCenteredTileGrid(scene, cellSize) : null;
}

function selectGrid(scene: Scene, pageSize: PageSize): { grid: TileGrid; hasCover: boolean } {
  if (pageSize === 'single_sheet') return { grid: createSheetGrid(scene), hasCover: false };
  // A cover would double what a copy shop charges for a pattern on one A0 sheet.
  const singlePageGrid = pageSize === 'a0' ? findSinglePageGrid(scene, PAPERS.a0) : null;
  if (singlePageGrid) return { grid: singlePageGrid, hasCover: false };
  return { grid: createPaperGrid(scene, PAPERS[pageSize]), hasCover: true };
}

function createTiles(grid: TileGrid): Tile[] {
  const { origin, cellSize, rowCount, columnCount, occupiedIndices } = grid;
  return Array.from({ length: rowCount * columnCount }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    const minX = origin.x + column * cellSize.width;
    const minY = origin.y + row * cellSize.height;
    const cell = createBounds(minX, minY, cellSize);
    return {
      row,
      column,
      label: formatRowLabel(row) + formatColumnLabel(column),
      bounds: expandBounds(cell, HALF_OVERLAP_MM),
      isPrinted: occupiedIndices.has(index),
    };
  });
}

/** Throws `UserFacingError` for a layout that exceeds the size limit or the page limit. */
export function planPages(scene: Scene, pageSize: PageSize): PagePlan {
  const layoutSize = getBoundsSize(scene.bounds);
  if (Math.max(layoutSize.width, layoutSize.height) > MAX_PDF_LAYOUT_SIDE_MM) {
    throw new UserFacingError(
      `A PDF can span up to ${MAX_PDF_LAYOUT_SIDE_MM / 1000} m. Move the pieces closer together.`,
    );
  }

  const { grid, hasCover } = selectGrid(scene, pageSize);
  const pageCount = grid.occupiedIndices.size + (hasCover ? 1 : 0);
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new UserFacingError(
      `This layout needs ${pageCount} pages, and a PDF can have up to ${MAX_PDF_PAGE_COUNT}. Choose a larger page size.`,
    );
  }

  const headerHeight = hasCover ? 0 : SHEET_HEADER_SIZE_MM.height;
  const width = grid.cellSize.width + TOTAL_BORDER_MM;
  const height = grid.cellSize.height + TOTAL_BORDER_MM + headerHeight;
  const body = { minX: 0, minY: headerHeight, maxX: width, maxY: height };
  return {
    pageSizeMm: { width, height },
    viewport: expandBounds(body, -PAGE_MARGIN_MM),
    rowCount: grid.rowCount,
    columnCount: grid.columnCount,
    tiles: createTiles(grid),
    hasCover,
    pageCount,
  };
}
