import type { Units } from '@/types/project';

import { toMillimeters } from './convert';

const UNIT_SUFFIXES: readonly { units: Units; pattern: RegExp }[] = [
  { units: 'mm', pattern: /^(mm|millimet(er|re)s?)\.?$/ },
  { units: 'cm', pattern: /^(cm|centimet(er|re)s?)\.?$/ },
  { units: 'in', pattern: /^((in|ins|inch|inches)\.?|["“”]|['‘’′]{2})$/ },
];

/** No length needs more, and the limit bounds the time spent in the patterns. */
const MAX_TEXT_LENGTH = 64;

const NUMBER_PREFIX = /^[\d.,/\- ]*/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
const THOUSANDS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns lower-case text with ASCII digits, separators and single spaces. */
function normalizeLengthText(text: string): string {
  return (
    text
      // Without the space, NFKC turns 1½ and 1¹⁄₂ into 11⁄2.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .normalize('NFKC')
      // Both ranges of Arabic digits start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u066b\u3002]/g, '.')
      .replace(/[\u2044\u2215]/g, '/')
      .replace(/[\u2010-\u2013]/g, '-')
      .replace(/[\s\u061c\u200b-\u200f]+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

function parseFraction(text: string): number | null {
  const match = FRACTION.exec(text);
  if (!match) return null;
  const whole = Number(match.at(1) ?? 0);
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  // 15/8 is as likely to be 1 5/8 without its space.
  const isAmbiguous = numerator >= denominator && (whole > 0 || numerator >= 10);
  return isAmbiguous || denominator === 0 ? null : whole + numerator / denominator;
}

function parseNumber(text: string, units: Units): number | null {
  if (!DECIMAL.test(text)) return parseFraction(text);
  // Only in millimetres are both readings of 1,250 plausible on a pattern.
  if (units === 'mm' && THOUSANDS_GROUP.test(text)) return null;
  return Number(text.replace(',', '.'));
}

/**
 * Returns a typed length in millimetres, or null unless it is positive and unambiguous.
 * A unit in `text` overrides `defaultUnits`.
 */
export function parseLength(text: string, defaultUnits: Units): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalized = normalizeLengthText(text);
  const suffix = normalized.replace(NUMBER_PREFIX, '');
  const units = suffix
    ? UNIT_SUFFIXES.find(({ pattern }) => pattern.test(suffix))?.units
    : defaultUnits;
  if (!units) return null;
  const value = parseNumber(normalized.slice(0, normalized.length - suffix.length).trim(), units);
  return value !== null && value > 0 ? toMillimeters(value, units) : null;
}
