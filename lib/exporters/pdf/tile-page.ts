import { createTranslation } from '@/lib/geometry/affine';
import { createBounds, doBoundsOverlap } from '@/lib/geometry/bounds';

import type { ExportJob } from '../export-job';
import type { EmbeddedFont } from './embedded-font';
import { assignLayer } from './layers';
import { clipContent, constructRectangle, drawXObjects, transformContent } from './operators';
import { getStrokeWidthFactor } from './page-styles';
import { addForm, addPage, type PdfBuilder, type XObject } from './pdf-builder';
import type { PieceForms } from './piece-forms';
import { HALF_OVERLAP_MM, PAGE_MARGIN_MM, type PagePlan, type Tile } from './plan-pages';
import { drawTestSquares, TEST_SQUARES_SIZE_MM } from './scale-checks';
import {
  drawCaption,
  drawNeighborLabels,
  drawTileFrame,
  drawWatermark,
  getJoinFrame,
} from './tile-guides';
import { drawTitleBlock } from './title-block';

const SHEET_TITLE_GAP_MM = 10;

/** What all of a document's tile pages have in common. */
interface TileTemplate {
  job: ExportJob;
  plan: PagePlan;
  pieceForms: PieceForms;
  /** The join lines, marks and rulers; none on a single sheet that is not split. */
  frameForms: readonly XObject[];
}

export function createTileTemplate(
  builder: PdfBuilder,
  job: ExportJob,
  plan: PagePlan,
  pieceForms: PieceForms,
): TileTemplate {
  const page = createBounds(0, 0, plan.pageSizeMm);
  const frameForms =
    plan.pageCount > 1 ? [addForm(builder, page, drawTileFrame(builder.font, plan))] : [];
  return { job, plan, pieceForms, frameForms };
}

function drawPageCaption(
  font: EmbeddedFont,
  { job, plan }: TileTemplate,
  tile: Tile,
  pageNumber: number,
): string {
  const pageLabel = `${tile.label}  ·  Page ${pageNumber} of ${plan.pageCount}`;
  return drawCaption(font, plan, job.projectName, pageLabel);
}

/** A sheet without a cover carries the title and the test squares itself. */
function drawSheetHeader(font: EmbeddedFont, { job, plan }: TileTemplate, tile: Tile): string {
  const { minX, maxX } = getJoinFrame(plan);
  const y = PAGE_MARGIN_MM + HALF_OVERLAP_MM;
  const titleX = minX + TEST_SQUARES_SIZE_MM.width + SHEET_TITLE_GAP_MM;
  const { pageSize } = job.options;
  const instruction = pageSize === 'a0' ? 'Print on A0 at 100%' : 'Print or project at 100%';
  const summary = plan.pageCount > 1 ? `Sheet ${tile.label}  ·  ${instruction}` : instruction;
  return (
    drawTestSquares(font, { x: minX, y }, getStrokeWidthFactor(pageSize)) +
    drawTitleBlock(font, job, summary, { x: titleX, y }, maxX - titleX)
  );
}

/** Draws the part of the world-space `forms` that lies in `tile`. */
function drawInViewport(
  { viewport }: PagePlan,
  { bounds }: Tile,
  forms: readonly XObject[],
): string {
  if (forms.length === 0) return '';
  const worldToPage = createTranslation(viewport.minX - bounds.minX, viewport.minY - bounds.minY);
  return clipContent(
    constructRectangle(viewport),
    transformContent(worldToPage, drawXObjects(forms)),
  );
}

export function addTilePage(builder: PdfBuilder, template: TileTemplate, tile: Tile): void {
  const { pdf, font } = builder;
  const { plan, pieceForms, frameForms } = template;
  const [images, linework] = [pieceForms.images, pieceForms.linework].map((forms) =>
    forms.filter(({ bounds }) => doBoundsOverlap(bounds, tile.bounds)),
  );
  const heading = plan.hasCover
    ? drawWatermark(font, plan, tile, images.length > 0) +
      drawPageCaption(font, template, tile, pdf.getPageCount() + 1)
    : drawSheetHeader(font, template, tile);
  // Linework comes last, so that neither a join line nor another piece's image covers it.
  const content =
    drawInViewport(plan, tile, images) +
    assignLayer(
      'guides',
      heading + drawXObjects(frameForms) + drawNeighborLabels(font, plan, tile),
    ) +
    drawInViewport(plan, tile, linework);
  addPage(builder, plan.pageSizeMm, content, [...images, ...linework, ...frameForms]);
}
