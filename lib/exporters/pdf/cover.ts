import { createScaling } from '@/lib/geometry/affine';
import { createBounds, expandBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { formatCount } from '@/lib/text/format-count';
import type { Bounds } from '@/types/geometry';

import type { ExportJob } from '../export-job';
import { drawAssemblyMap } from './assembly-map';
import {
  drawHeading,
  drawInstructions,
  drawPieceList,
  getPieceListHeightMm,
  HEADING_HEIGHT_MM,
} from './cover-sections';
import type { EmbeddedFont } from './embedded-font';
import { transformContent } from './operators';
import { PAPERS, type PagePlan } from './plan-pages';
import { drawTestSquares, TEST_SQUARES_SIZE_MM } from './scale-checks';
import { drawTitleBlock, TITLE_BLOCK_HEIGHT_MM } from './title-block';

const COVER_MARGIN_MM = 16;
const GUTTER_MM = 9;
const SECTION_SPACING_MM = GUTTER_MM + HEADING_HEIGHT_MM;

type CoverLayout = Record<'squares' | 'instructions' | 'map' | 'pieceList', Bounds>;

/** The squares and the instructions form a row on a portrait page, and a column on a landscape one. */
function layOutCover(content: Bounds, pieceCount: number): CoverLayout {
  const { width, height } = getBoundsSize(content);
  const body = { ...content, minY: content.minY + TITLE_BLOCK_HEIGHT_MM + SECTION_SPACING_MM };
  const squares = createBounds(body.minX, body.minY, TEST_SQUARES_SIZE_MM);
  const beside = { ...body, minX: squares.maxX + GUTTER_MM };
  const below = { ...body, minY: squares.maxY + SECTION_SPACING_MM };
  const [instructions, overview] =
    width < height ? [beside, below] : [{ ...below, maxX: squares.maxX }, beside];

  const listTop = overview.maxY - getPieceListHeightMm(pieceCount, getBoundsSize(overview).width);
  const map = { ...overview, maxY: listTop - HEADING_HEIGHT_MM };
  return { squares, instructions, map, pieceList: { ...overview, minY: listTop } };
}

/** Draws page 1 of a tiled PDF. */
export function drawCover(
  font: EmbeddedFont,
  job: ExportJob,
  plan: PagePlan,
  paperName: string,
): string {
  const { width, height } = plan.pageSizeMm;
  // On large paper everything but the test squares is enlarged.
  const scale = Math.max(1, Math.min(width, height) / PAPERS.letter.width);
  const page = { minX: 0, minY: 0, maxX: width / scale, maxY: height / scale };
  const content = expandBounds(page, -COVER_MARGIN_MM);
  const names = job.scene.pieces.map(({ name }) => name.text);
  const { squares, instructions, map, pieceList } = layOutCover(content, names.length);

  const orientation = width < height ? 'portrait' : 'landscape';
  const pageSummary = `${formatCount(plan.pageCount, 'page')}, ${paperName} ${orientation}`;
  const topLeft = { x: content.minX, y: content.minY };
  const sections = [
    drawTitleBlock(font, job, pageSummary, topLeft, getBoundsSize(content).width),
    drawHeading(font, 'CHECK THE SCALE', squares),
    drawHeading(font, 'HOW TO PRINT', instructions),
    drawInstructions(font, instructions),
    drawHeading(font, 'ASSEMBLY MAP', map),
    drawAssemblyMap(font, job.scene, plan, map),
    drawHeading(font, 'PIECES', pieceList),
    drawPieceList(font, names, pieceList),
  ];
  return (
    transformContent(createScaling(scale), sections.join('')) +
    drawTestSquares(font, { x: squares.minX * scale, y: squares.minY * scale })
  );
}
