import { MAX_NAME_LENGTH } from '@/constants/limits';
import { UserFacingError } from '@/lib/user-facing-error';

const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
/** Zero-width and direction marks belong inside emoji and some scripts, but alone show nothing. */
const INVISIBLE_TEXT = /^[\s\p{Cf}]*$/u;
const COPY_SUFFIX = / copy( \d+)?$/;

/** Returns typed or pasted `text` as one trimmed line with single spaces. */
export function normalizeName(text: string): string {
  return text.replace(LONE_SURROGATES, '').replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}

/** Returns the message for `text` that cannot name a project or a piece, or null. */
export function findNameError(text: string): string | null {
  const name = normalizeName(text);
  if (INVISIBLE_TEXT.test(name)) return 'Enter a name';
  if (Array.from(name).length > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer`;
  }
  return null;
}

/** Returns `text` normalized, or throws its `findNameError` message as a `UserFacingError`. */
export function parseName(text: string): string {
  const message = findNameError(text);
  if (message) throw new UserFacingError(message);
  return normalizeName(text);
}

function findUnusedName(
  formatName: (ordinal: number) => string,
  firstOrdinal: number,
  existingNames: readonly string[],
): string {
  const usedNames = new Set(existingNames);
  let ordinal = firstOrdinal;
  while (usedNames.has(formatName(ordinal))) ordinal++;
  return formatName(ordinal);
}

function appendSuffix(name: string, suffix: string): string {
  const codePoints = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/** Returns "Front copy", "Front copy 2" and so on, shortening `name` to make room. */
export function getCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(COPY_SUFFIX, '');
  const formatName = (ordinal: number): string =>
    appendSuffix(baseName, ordinal === 1 ? ' copy' : ` copy ${ordinal}`);
  return findUnusedName(formatName, 1, existingNames);
}

export function getDefaultPieceName(existingNames: readonly string[]): string {
  return findUnusedName((ordinal) => `Piece ${ordinal}`, existingNames.length + 1, existingNames);
}
