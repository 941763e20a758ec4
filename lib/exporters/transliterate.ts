import anyAscii from 'any-ascii';

import { normalizeName } from '@/lib/text/name';

/** With the tags, the variation selector and the joiner that can follow it in an emoji sequence. */
const NON_ASCII_CHARACTER = /([^ -~])[\u{e0020}-\u{e007f}]*\ufe0f?\u200d?/gu;

/** `anyAscii` gives a pictograph as its shortcode, such as `:womans_clothes:`. */
const SHORTCODE = /^:[\w+-]+:$/;

/**
 * Converts the characters that fail `isSupported` to ASCII, and omits the pictographs among them.
 * Text that has nothing else becomes the names of its pictographs.
 */
export function transliterateUnsupported(
  text: string,
  isSupported: (character: string) => boolean,
): string {
  const shortcodes: string[] = [];
  const convertedText = text.replace(NON_ASCII_CHARACTER, (_sequence, character: string) => {
    if (isSupported(character)) return character;
    const ascii = anyAscii(character);
    if (!SHORTCODE.test(ascii)) return ascii;
    shortcodes.push(ascii);
    return ' ';
  });
  if (shortcodes.length === 0) return convertedText;
  return normalizeName(convertedText) || normalizeName(shortcodes.join('').replace(/[:_]/g, ' '));
}
