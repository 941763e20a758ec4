import { PDFHexString, PDFName, type PDFDocument, type PDFRef } from 'pdf-lib/cjs';

const LAYER_TITLES = {
  outline: 'Outline',
  seams: 'Seams',
  marks: 'Marks',
  text: 'Text',
  images: 'Images',
  guides: 'Page guides',
};

export type Layer = keyof typeof LAYER_TITLES;

export function assignLayer(layer: Layer, content: string): string {
  return `/OC /${layer} BDC\n${content}EMC\n`;
}

/** Adds the optional content groups, and returns the `Properties` resources that name them. */
export function registerLayers(pdf: PDFDocument, hasImages: boolean): PDFRef {
  const { context, catalog } = pdf;
  const properties: Record<string, PDFRef> = {};
  for (const [layer, title] of Object.entries(LAYER_TITLES)) {
    if (layer === 'images' && !hasImages) continue;
    const group = context.obj({ Type: 'OCG', Name: PDFHexString.fromText(title) });
    properties[layer] = context.register(group);
  }
  const groups = Object.values(properties);
  const configuration = context.obj({ OCGs: groups, D: { Order: groups, ON: groups } });
  catalog.set(PDFName.of('OCProperties'), configuration);
  return context.register(context.obj(properties));
}
