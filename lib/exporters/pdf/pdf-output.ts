import {
  PDFCrossRefSection,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';

import { concatBytes, countBytes, toBytes } from '@/lib/bytes';

import type { ExportIo } from '../export-job';

/** The bytes above 127 in the comment tell file transfer programs that the content is binary. */
const HEADER = '%PDF-1.7\n%¥±\n';

function serializeObject(ref: PDFRef, object: PDFObject): Uint8Array[] {
  const start = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
  if (!(object instanceof PDFRawStream)) return [toBytes(`${start}${object.toString()}\nendobj\n`)];
  object.updateDict();
  return [
    toBytes(`${start}${object.dict.toString()}\nstream\n`),
    object.getContents(),
    toBytes('\nendstream\nendobj\n'),
  ];
}

/**
 * Writes a document incrementally, so that only one image is in memory. `PDFDocument.save` holds
 * every image twice, and copies them in a per-byte loop that takes seconds without a JIT.
 */
export class PdfOutput {
  private readonly context: PDFContext;
  private readonly appendOutput: ExportIo['appendOutput'];
  private readonly objectOffsets: { ref: PDFRef; byteOffset: number }[] = [];
  private byteCount = 0;

  constructor(context: PDFContext, appendOutput: ExportIo['appendOutput']) {
    this.context = context;
    this.appendOutput = appendOutput;
  }

  /** Writes the objects that are now in the context as one chunk, and removes them from it. */
  async flushObjects(): Promise<void> {
    const parts = this.byteCount === 0 ? [toBytes(HEADER)] : [];
    this.byteCount += countBytes(parts);
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      const objectParts = serializeObject(ref, object);
      parts.push(...objectParts);
      this.objectOffsets.push({ ref, byteOffset: this.byteCount });
      this.byteCount += countBytes(objectParts);
      this.context.delete(ref);
    }
    await this.appendOutput(concatBytes(parts));
  }

  /** Ends the file with the cross-reference table of every object that has been flushed. */
  async writeTrailer(): Promise<void> {
    const { context, objectOffsets } = this;
    const table = PDFCrossRefSection.create();
    objectOffsets.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
    for (const { ref, byteOffset } of objectOffsets) table.addEntry(ref, byteOffset);

    const dictionary = context.obj({
      ...context.trailerInfo,
      Size: context.largestObjectNumber + 1,
    });
    const sections = [
      table,
      PDFTrailerDict.of(dictionary),
      PDFTrailer.forLastCrossRefSectionOffset(this.byteCount),
    ];
    await this.appendOutput(toBytes(sections.map((section) => `${section.toString()}\n`).join('')));
  }
}
