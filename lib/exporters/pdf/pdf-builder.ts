import { PDFDocument, PDFName, PrintScaling, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { toMillimeters } from '@/lib/units/convert';
import type { Bounds, Size } from '@/types/geometry';

import { EmbeddedFont } from './embedded-font';
import { registerLayers } from './layers';
import { registerOpacities } from './opacity';
import { transformContent } from './operators';
import { registerStream } from './register-stream';

const POINTS_PER_MM = 72 / toMillimeters(1, 'in');
const ROUND_CAPS_AND_JOINS = '1 J 1 j\n';

/** A form or an image, with the resource name by which content draws it. */
export interface XObject {
  name: string;
  ref: PDFRef;
}

/** A document under construction, with the resources that all of its content shares. */
export interface PdfBuilder {
  pdf: PDFDocument;
  font: EmbeddedFont;
  layers: PDFRef;
  opacities: PDFRef;
}

interface PdfSettings {
  title: string;
  createdAt: Date;
  fontBytes: Uint8Array;
  hasImages: boolean;
}

export async function createPdfBuilder(settings: PdfSettings): Promise<PdfBuilder> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(settings.title);
  pdf.setCreator('Oaktag');
  pdf.setCreationDate(settings.createdAt);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const font = new EmbeddedFont(pdf.context, settings.fontBytes);
  const layers = registerLayers(pdf, settings.hasImages);
  return { pdf, font, layers, opacities: registerOpacities(pdf.context, settings.hasImages) };
}

export function createXObject(ref: PDFRef): XObject {
  return { name: `x${ref.objectNumber}`, ref };
}

function roundToThousandths(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function createResources(
  { pdf, font, layers, opacities }: PdfBuilder,
  xObjects: readonly XObject[],
): PDFDict {
  return pdf.context.obj({
    ExtGState: opacities,
    Font: { font: font.ref },
    Properties: layers,
    XObject: Object.fromEntries(xObjects.map(({ name, ref }) => [name, ref])),
  });
}

/** Stores `content` once, for any number of pages to draw. Readers clip it to `bounds`. */
export function addForm(
  builder: PdfBuilder,
  { minX, minY, maxX, maxY }: Bounds,
  content: string,
  xObjects: readonly XObject[] = [],
): XObject {
  const ref = registerStream(builder.pdf.context, content, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [minX, minY, maxX, maxY].map(roundToThousandths),
    Resources: createResources(builder, xObjects),
  });
  return createXObject(ref);
}

/** `content` is in millimetres from the page's top left corner. */
export function addPage(
  builder: PdfBuilder,
  sizeMm: Size,
  content: string,
  xObjects: readonly XObject[] = [],
): void {
  const widthPt = roundToThousandths(sizeMm.width * POINTS_PER_MM);
  const heightPt = roundToThousandths(sizeMm.height * POINTS_PER_MM);
  const pageContent = transformContent(
    [POINTS_PER_MM, 0, 0, -POINTS_PER_MM, 0, heightPt],
    ROUND_CAPS_AND_JOINS + content,
  );
  const { node } = builder.pdf.addPage([widthPt, heightPt]);
  node.set(PDFName.Resources, createResources(builder, xObjects));
  node.set(PDFName.Contents, registerStream(builder.pdf.context, pageContent));
}
