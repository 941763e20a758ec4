import sanitizeFileName from 'sanitize-filename';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { ExportFormat } from '@/types/export';

import { normalizeText } from './normalize-text';

export const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  svg: 'image/svg+xml',
  dxf: 'image/vnd.dxf',
};

const DEFAULT_STEM = 'Pattern';
const REPLACEMENT = '-';

/** Legal in a file name, but the share sheet takes a URI, in which they are syntax. */
const URI_DELIMITERS = /[%#]/g;

/** A leading dot hides a file, and a replacement at either end separates nothing. */
const OUTER_SEPARATORS = /^[ .-]+|[ .-]+$/g;

/** Windows reserves these device names, also when an extension follows. */
const DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])(?=\.|$)/i;

/** Returns a name that is valid on Android, iOS, macOS and Windows. `extension` has no leading dot. */
export function createFileName(typedName: string, extension: string): string {
  const suffix = `.${extension}`;
  const name = normalizeText(typedName);
  const typedStem = name.toLowerCase().endsWith(suffix) ? name.slice(0, -suffix.length) : name;
  // At four bytes per code point, this leaves room for the extension within 255 bytes.
  const shortStem = Array.from(typedStem)
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(URI_DELIMITERS, REPLACEMENT);
  // The prefix stops sanitizeFileName from discarding a whole name such as "Con. jacket".
  const stem = sanitizeFileName(REPLACEMENT + shortStem, { replacement: REPLACEMENT })
    .replace(OUTER_SEPARATORS, '')
    .replace(DEVICE_NAME, '$1_');
  return (stem || DEFAULT_STEM) + suffix;
}
