import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import { IMAGE_OPACITY } from '../styles';
import { WATERMARK_OPACITY } from './page-styles';

const GRAPHICS_STATES = { image: { ca: IMAGE_OPACITY }, watermark: { ca: WATERMARK_OPACITY } };

/** Only valid in a document with images. */
export function applyOpacity(state: keyof typeof GRAPHICS_STATES, content: string): string {
  return `q /${state} gs\n${content}Q\n`;
}

/**
 * Returns the `ExtGState` resources. They are empty without images, because some print drivers
 * rasterize a page that has any transparency.
 */
export function registerOpacities(context: PDFContext, hasImages: boolean): PDFRef {
  return context.register(context.obj(hasImages ? GRAPHICS_STATES : {}));
}
