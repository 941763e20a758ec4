import { zlibSync } from 'fflate';
import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import { toBytes } from '@/lib/bytes';

/** Takes half the time of pdf-lib's own compression, and its output is 6% larger. */
const COMPRESSION_LEVEL = 1;

/** Below this size, setting up the compressor costs more than the saved bytes are worth. */
const MIN_COMPRESSED_BYTE_COUNT = 2048;

export function registerStream(
  context: PDFContext,
  content: Uint8Array | string,
  dictionary: Parameters<PDFContext['stream']>[1] = {},
): PDFRef {
  const bytes = toBytes(content);
  if (bytes.length < MIN_COMPRESSED_BYTE_COUNT) {
    return context.register(context.stream(bytes, dictionary));
  }
  const compressed = zlibSync(bytes, { level: COMPRESSION_LEVEL });
  return context.register(context.stream(compressed, { ...dictionary, Filter: 'FlateDecode' }));
}
