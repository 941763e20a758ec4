import { readFileSync } from 'node:fs';

import type { PdfFonts } from '@/services/pdf-fonts';

/** Reads synchronously, so that it also completes under fake timers. */
export function createNodePdfFonts(): PdfFonts {
  const fontPath =
    require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
  return { loadFontBytes: () => Promise.resolve(new Uint8Array(readFileSync(fontPath))) };
}
