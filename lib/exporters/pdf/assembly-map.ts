import simplify from 'simplify-js';

import {
  applyAffine,
  composeAffine,
  createScaling,
  createTranslation,
} from '@/lib/geometry/affine';
import {
  expandBounds,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  getBoundsSize,
  mergeBounds,
} from '@/lib/geometry/bounds';
import { transformPath } from '@/lib/piece/transform';
import type { AffineMatrix, Bounds } from '@/types/geometry';

import type { Scene, ScenePiece } from '../scene';
import { drawCenteredText, drawText } from './draw-text';
import type { EmbeddedFont } from './embedded-font';
import {
  constructCircle,
  constructPolygon,
  constructRectangle,
  fillPath,
  strokePath,
} from './operators';
import {
  ACCENT_COLOR,
  FINE_STROKE,
  GUIDE_STROKE,
  MANILA_COLOR,
  MUTED_COLOR,
  PALE_COLOR,
} from './page-styles';
import {
  formatColumnLabel,
  formatRowLabel,
  HALF_OVERLAP_MM,
  type PagePlan,
  type Tile,
} from './plan-pages';

/** The strip around the map for the row and column labels. */
const AXIS_MARGIN_MM = 5;
const SIMPLIFICATION_TOLERANCE_MM = 0.05;

const MAX_AXIS_FONT_SIZE_MM = 3;
const CELL_FONT_SIZE_MM = 2;
const MIN_LABELED_CELL_WIDTH_MM = 8;
const MAX_BADGE_RADIUS_MM = 2.2;

/** A piece's number covers at most this radius of the layout, so that it hides no neighbour. */
const MAX_BADGE_WORLD_RADIUS_MM = 90;

/** Returns the transform that fits the tile grid into `area`, centred. */
function createWorldToMap({ tiles }: PagePlan, area: Bounds): AffineMatrix {
  const grid = mergeBounds([tiles[0].bounds, tiles[tiles.length - 1].bounds]);
  const gridSize = getBoundsSize(grid);
  const gridCenter = getBoundsCenter(grid);
  const areaSize = getBoundsSize(area);
  const areaCenter = getBoundsCenter(area);
  return composeAffine(
    createTranslation(-gridCenter.x, -gridCenter.y),
    createScaling(Math.min(areaSize.width / gridSize.width, areaSize.height / gridSize.height)),
    createTranslation(areaCenter.x, areaCenter.y),
  );
}

/** Returns `tile` without its overlap, in map coordinates. */
function toMapCell(tile: Tile, worldToMap: AffineMatrix): Tile {
  const corners = getBoundsCorners(expandBounds(tile.bounds, -HALF_OVERLAP_MM));
  return { ...tile, bounds: getBounds(transformPath(corners, worldToMap)) };
}

function drawSilhouette({ outline }: ScenePiece, worldToMap: AffineMatrix): string {
  const vertices = transformPath(outline.vertices, worldToMap);
  const path = constructPolygon(simplify(vertices, SIMPLIFICATION_TOLERANCE_MM));
  return fillPath(path, MANILA_COLOR) + strokePath(path, { ...FINE_STROKE, color: ACCENT_COLOR });
}

function drawCell(font: EmbeddedFont, { label, bounds }: Tile): string {
  const border = strokePath(constructRectangle(bounds), GUIDE_STROKE);
  if (getBoundsSize(bounds).width < MIN_LABELED_CELL_WIDTH_MM) return border;
  const anchor = { x: bounds.minX + 0.7, y: bounds.minY + 2.2 };
  return (
    border + drawText(font, label, anchor, { fontSizeMm: CELL_FONT_SIZE_MM, color: MUTED_COLOR })
  );
}

function drawAxisLabels(font: EmbeddedFont, { row, column, bounds }: Tile): string {
  const { x, y } = getBoundsCenter(bounds);
  const style = { fontSizeMm: Math.min(MAX_AXIS_FONT_SIZE_MM, getBoundsSize(bounds).width * 0.6) };
  const above = { x, y: bounds.minY - AXIS_MARGIN_MM / 2 };
  const beside = { x: bounds.minX - AXIS_MARGIN_MM / 2, y };
  return (
    (row === 0 ? drawCenteredText(font, formatColumnLabel(column), above, style) : '') +
    (column === 0 ? drawCenteredText(font, formatRowLabel(row), beside, style) : '')
  );
}

function drawPieceNumbers(font: EmbeddedFont, scene: Scene, worldToMap: AffineMatrix): string {
  const [scale] = worldToMap;
  const radiusMm = Math.min(MAX_BADGE_RADIUS_MM, MAX_BADGE_WORLD_RADIUS_MM * scale);
  const style = { fontSizeMm: radiusMm * 1.15, maxWidthMm: radiusMm * 1.6, color: '#ffffff' };
  const badges = scene.pieces.map(({ name }, index) => {
    const center = applyAffine(worldToMap, name.anchor);
    const disc = fillPath(constructCircle(center, radiusMm), ACCENT_COLOR);
    return disc + drawCenteredText(font, String(index + 1), center, style);
  });
  return badges.join('');
}

/** Draws the numbered pieces on the grid of pages. Tiles that are not printed are shaded. */
export function drawAssemblyMap(
  font: EmbeddedFont,
  scene: Scene,
  plan: PagePlan,
  area: Bounds,
): string {
  const worldToMap = createWorldToMap(plan, expandBounds(area, -AXIS_MARGIN_MM));
  const selectCells = (isSelected: (tile: Tile) => boolean): Tile[] =>
    plan.tiles.filter(isSelected).map((tile) => toMapCell(tile, worldToMap));
  const printedCells = selectCells(({ isPrinted }) => isPrinted);
  const axisCells = selectCells(({ row, column }) => row === 0 || column === 0);
  return [
    fillPath(constructRectangle(mergeBounds(axisCells.map(({ bounds }) => bounds))), PALE_COLOR),
    fillPath(printedCells.map(({ bounds }) => constructRectangle(bounds)).join(''), '#ffffff'),
    ...scene.pieces.map((piece) => drawSilhouette(piece, worldToMap)),
    ...printedCells.map((cell) => drawCell(font, cell)),
    ...axisCells.map((cell) => drawAxisLabels(font, cell)),
    drawPieceNumbers(font, scene, worldToMap),
  ].join('');
}
