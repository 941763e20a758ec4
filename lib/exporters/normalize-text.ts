import { normalizeName } from '@/lib/text/name';

/** Like control characters and lone surrogates, these make an XML file unreadable. */
const NONCHARACTERS = /[\ufffe\uffff]/g;

/** Returns `text` as one printable line, with accents composed so that they need no shaping. */
export function normalizeText(text: string): string {
  return normalizeName(text.replace(NONCHARACTERS, ' ')).normalize('NFC');
}
