/** Control characters, lone surrogates and noncharacters make XML and DXF files unreadable. */
const SEPARATORS = /[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu;

/** Returns `text` as one printable line, with accents composed so that they need no shaping. */
export function normalizeText(text: string): string {
  return text.replace(SEPARATORS, ' ').trim().normalize('NFC');
}
