import { transliterateUnsupported } from '../transliterate';

/** The longest string value in DXF R12. */
const MAX_VALUE_LENGTH = 255;

/** A `\U+XXXX` escape has four digits, so it expresses one UTF-16 code unit. */
function isEscapable(character: string): boolean {
  return character.length === 1;
}

/** A caret starts a control character unless a space follows it, and `%%` starts a symbol code. */
function neutralizeControlCodes(text: string): string {
  return text.replace(/\^/g, '^ ').replace(/%(?=%)/g, '% ');
}

function escapeCharacter(character: string): string {
  return `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Splits `encodedText` into values of a legal length, never inside an escape. */
function splitIntoValues(encodedText: string): string[] {
  const values = [''];
  for (const token of encodedText.match(/\\U\+.{4}|\^ |./g) ?? []) {
    if (values[values.length - 1].length + token.length > MAX_VALUE_LENGTH) values.push('');
    values[values.length - 1] += token;
  }
  return values.filter((value) => value !== '');
}

/** Returns `text` as one or more TEXT values, with `\U+XXXX` escapes for non-ASCII characters. */
export function encodeUnicodeText(text: string): string[] {
  const basicText = transliterateUnsupported(text, isEscapable);
  return splitIntoValues(neutralizeControlCodes(basicText).replace(/[^ -~]|\\/g, escapeCharacter));
}

/** Returns `text` in printable ASCII, without the backslash that starts an escape. */
export function transliterateText(text: string): string {
  // Without the space, "1⅝" would become "15/8".
  const spacedText = text.replace(/(\d)([¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+⁄)/g, '$1 $2');
  return transliterateUnsupported(spacedText, () => false)
    .replace(/\\/g, '/')
    .trim();
}

/** Returns `text` as one or more TEXT values, for readers that decode no escapes. */
export function encodeAsciiText(text: string): string[] {
  return splitIntoValues(neutralizeControlCodes(transliterateText(text)));
}
