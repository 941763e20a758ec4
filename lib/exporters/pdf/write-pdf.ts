import { JpegEmbedder } from 'pdf-lib/cjs';

import type { PieceImage } from '@/types/piece';

import type { ExportJob } from '../export-job';
import { createImageReader } from '../image-reader';
import type { ScenePiece } from '../scene';
import { drawCover } from './cover';
import { getStrokeWidthFactor } from './page-styles';
import {
  addPage,
  createPdfBuilder,
  createXObject,
  type PdfBuilder,
  type XObject,
} from './pdf-builder';
import { PdfOutput } from './pdf-output';
import { addImageForm, addLineworkForm, type PieceForms } from './piece-forms';
import { PAPERS, planPages, type PagePlan } from './plan-pages';
import { addTilePage, createTileTemplate } from './tile-page';

/** The progress fraction at the end of each stage. */
const STAGE_ENDS = { imageForms: 0.25, lineworkForms: 0.4, pages: 0.55, font: 0.8, images: 0.98 };

/** An image whose object number is reserved, and whose bytes are written after the pages. */
interface PendingImage {
  piece: ScenePiece;
  image: PieceImage;
  jpeg: XObject;
}

async function addPieceForms(
  builder: PdfBuilder,
  { scene, options, runStage }: ExportJob,
  images: readonly PendingImage[],
): Promise<PieceForms> {
  const strokeWidthFactor = getStrokeWidthFactor(options.pageSize);
  const forms: PieceForms = { images: [], linework: [] };
  await runStage(images, STAGE_ENDS.imageForms, ({ piece, image, jpeg }) => {
    forms.images.push(addImageForm(builder, piece, image, jpeg));
  });
  await runStage(scene.pieces, STAGE_ENDS.lineworkForms, (piece) => {
    forms.linework.push(addLineworkForm(builder, piece, strokeWidthFactor));
  });
  return forms;
}

async function addPages(
  builder: PdfBuilder,
  job: ExportJob,
  plan: PagePlan,
  pieceForms: PieceForms,
): Promise<void> {
  const { pageSize } = job.options;
  if (plan.hasCover && pageSize !== 'single_sheet') {
    addPage(builder, plan.pageSizeMm, drawCover(builder.font, job, plan, PAPERS[pageSize].name));
  }
  const template = createTileTemplate(builder, job, plan, pieceForms);
  const tiles = plan.tiles.filter(({ isPrinted }) => isPrinted);
  await job.runStage(tiles, STAGE_ENDS.pages, (tile) => addTilePage(builder, template, tile));
}

async function writeImages(
  { pdf }: PdfBuilder,
  { io, runStage }: ExportJob,
  images: readonly PendingImage[],
  output: PdfOutput,
): Promise<void> {
  const readJpeg = createImageReader(async (path) => {
    const bytes = await io.readImageBytes(path);
    // JpegEmbedder parses from the start of the underlying buffer, ignoring a view's offset.
    const content = await JpegEmbedder.for(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));
    return { content, byteCount: bytes.length };
  });
  await runStage(images, STAGE_ENDS.images, async ({ piece, image, jpeg }) => {
    const embedder = await readJpeg(image.path, piece.name.text);
    await embedder.embedIntoContext(pdf.context, jpeg.ref);
    await output.flushObjects();
  });
}

export async function writePdf(job: ExportJob): Promise<void> {
  const { projectName, scene, options, createdAt, io, runStage } = job;
  const plan = planPages(scene, options.pageSize);
  const imageSources = scene.pieces.flatMap((piece) =>
    options.includeImages && piece.image ? [{ piece, image: piece.image }] : [],
  );
  const builder = await createPdfBuilder({
    title: projectName,
    createdAt,
    fontBytes: await io.loadFontBytes(),
    hasImages: imageSources.length > 0,
  });
  const { context } = builder.pdf;
  const images = imageSources.map((source) => ({
    ...source,
    jpeg: createXObject(context.nextRef()),
  }));

  await addPages(builder, job, plan, await addPieceForms(builder, job, images));
  await runStage([builder.font], STAGE_ENDS.font, (font) => font.registerObjects());

  const output = new PdfOutput(context, io.appendOutput);
  await output.flushObjects();
  await writeImages(builder, job, images, output);
  await output.writeTrailer();
  io.onProgress?.(1);
}
