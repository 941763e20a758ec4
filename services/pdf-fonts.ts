/** What the PDF writer needs in order to draw text. */
export interface PdfFonts {
  /** Returns the TrueType font that is embedded in PDF files. */
  loadFontBytes: () => Promise<Uint8Array>;
}
