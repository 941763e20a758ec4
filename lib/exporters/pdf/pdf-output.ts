import { strToU8 } from 'fflate';
import {
  PDFCrossRefSection,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';

import type { ExportIo } from '../export-job';

/** The bytes above 127 in the comment tell file transfer programs that the content is binary. */
const HEADER = '%PDF-1.7\n%¥±\n';

function serializeObject(ref: PDFRef, object: PDFObject): Uint8Array[] {
  const start = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
  if (!(object instanceof PDFRawStream)) return [strToU8(`${start}${object.toString()}\nendobj\n`)];
  object.updateDict();
  return [
    strToU8(`${start}${object.dict.toString()}\nstream\n`),
    object.getContents(),
    strToU8('\nendstream\nendobj\n'),
  ];
}

/**
 * Writes a document in instalments, so that only one image is in memory. `PDFDocument.save` holds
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
    const parts: { bytes: Uint8Array; chunkOffset: number }[] = [];
    let chunkLength = 0;
    const addPart = (bytes: Uint8Array): void => {
      parts.push({ bytes, chunkOffset: chunkLength });
      chunkLength += bytes.length;
    };

    if (this.byteCount === 0) addPart(strToU8(HEADER));
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      this.objectOffsets.push({ ref, byteOffset: this.byteCount + chunkLength });
      serializeObject(ref, object).forEach(addPart);
      this.context.delete(ref);
    }

    const chunk = new Uint8Array(chunkLength);
    for (const { bytes, chunkOffset } of parts) chunk.set(bytes, chunkOffset);
    this.byteCount += chunkLength;
    await this.appendOutput(chunk);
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
    await this.appendOutput(strToU8(sections.map((section) => `${section.toString()}\n`).join('')));
  }
}
