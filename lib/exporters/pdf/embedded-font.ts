import fontkit, { type Font, type Glyph } from '@pdf-lib/fontkit';
import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import { transliterateUnsupported } from '../transliterate';
import { registerStream } from './register-stream';

const PDF_UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;

/** The font has Devanagari glyphs, but without shaping they would spell words wrongly. */
const COMPLEX_SCRIPT = /[\u0900-\u097f]/;

function formatHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function createToUnicodeMap(characters: ReadonlyMap<Glyph, string>): string {
  const mappings = Array.from(characters, ([glyph, character]) => {
    const codeUnits = character.split('').map((unit) => formatHex(unit.charCodeAt(0)));
    return `1 beginbfchar <${formatHex(glyph.id)}> <${codeUnits.join('')}> endbfchar`;
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...mappings,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * A whole TrueType font as a composite PDF font, with metrics for the glyphs in use. pdf-lib's
 * embedder drops letters when it subsets, and otherwise decodes every glyph and shapes every string.
 */
export class EmbeddedFont {
  readonly ref: PDFRef;
  private readonly context: PDFContext;
  private readonly fontBytes: Uint8Array;
  private readonly font: Font;
  private readonly usedCharacters = new Map<Glyph, string>();

  constructor(context: PDFContext, fontBytes: Uint8Array) {
    this.ref = context.nextRef();
    this.context = context;
    this.fontBytes = fontBytes;
    this.font = fontkit.create(fontBytes);
  }

  /** Transliterates the characters that the font cannot draw. */
  toDrawableText(text: string): string {
    return transliterateUnsupported(text, (character) => {
      const hasGlyph = this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
      return hasGlyph && !COMPLEX_SCRIPT.test(character);
    });
  }

  /** Returns the glyph IDs of `drawableText` in hexadecimal, and its advance width. */
  encodeText(drawableText: string): { glyphIds: string; widthEm: number } {
    let glyphIds = '';
    let advanceWidth = 0;
    for (const character of drawableText) {
      const glyph = this.font.glyphForCodePoint(character.codePointAt(0) ?? 0);
      this.usedCharacters.set(glyph, character);
      glyphIds += formatHex(glyph.id);
      advanceWidth += glyph.advanceWidth;
    }
    return { glyphIds, widthEm: advanceWidth / this.font.unitsPerEm };
  }

  /** Adds the font's objects to the document. Call it after the last `encodeText`. */
  registerObjects(): void {
    const { context, font, usedCharacters } = this;
    const descendantFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: font.postscriptName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: 'Identity',
      FontDescriptor: this.registerDescriptor(),
      W: [...usedCharacters.keys()].flatMap(({ id, advanceWidth }) => [
        id,
        [this.toPdfUnits(advanceWidth)],
      ]),
    });
    const compositeFont = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: font.postscriptName,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendantFont)],
      ToUnicode: registerStream(context, createToUnicodeMap(usedCharacters)),
    });
    context.assign(this.ref, compositeFont);
  }

  private registerDescriptor(): PDFRef {
    const { context, font, fontBytes } = this;
    const { minX, minY, maxX, maxY } = font.bbox;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: font.postscriptName,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [minX, minY, maxX, maxY].map((value) => this.toPdfUnits(value)),
      ItalicAngle: font.italicAngle,
      Ascent: this.toPdfUnits(font.ascent),
      Descent: this.toPdfUnits(font.descent),
      CapHeight: this.toPdfUnits(font.capHeight),
      StemV: 0,
      FontFile2: registerStream(context, fontBytes, { Length1: fontBytes.length }),
    });
    return context.register(descriptor);
  }

  private toPdfUnits(fontUnits: number): number {
    return (fontUnits * PDF_UNITS_PER_EM) / this.font.unitsPerEm;
  }
}
