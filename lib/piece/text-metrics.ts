export const LABEL_FONT_SIZE_MM = 6;

/** The height of a capital letter in Noto Sans, as a fraction of the font size. */
export const CAP_HEIGHT_EM = 0.714;

/** Generous advance widths of a sans-serif font. The first matching class applies. */
const CHARACTER_CLASSES = [
  { pattern: /[ !'(),./:;Ifijlrt-]/, widthEm: 0.42 },
  { pattern: /[%@MWmw…]/, widthEm: 1 },
  { pattern: /[0-9a-z]/, widthEm: 0.64 },
  // The rest of Latin, with Greek and Cyrillic.
  { pattern: /[!-\u052f]/, widthEm: 0.8 },
];

/** Covers ideographs and emoji. */
const WIDE_CHARACTER_WIDTH_EM = 1.25;

/** Estimates the width of `text` without a font, since SVG and DXF readers supply their own. */
export function estimateTextWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
    widthEm += characterClass?.widthEm ?? WIDE_CHARACTER_WIDTH_EM;
  }
  return widthEm;
}
