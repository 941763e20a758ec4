import { transliterateUnsupported } from './transliterate';

const toAscii = (text) => transliterateUnsupported(text, () => false);

test.each([
  ['between words', 'Summer 👚 top', 'Summer top'],
  ['with a variation selector', 'Cut 2 ✂️', 'Cut 2'],
  ['of several joined parts', '👩🏽‍🔧 Overalls', 'Overalls'],
  ['with tag characters', 'Kilt 🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}', 'Kilt'],
])('omits an emoji %s', (_title, text, expected) => {
  expect(toAscii(text)).toBe(expected);
});

test('names the emoji of a text that has nothing else', () => {
  expect(toAscii('🌸 🧵')).toBe('cherry blossom thread');
});

test('keeps a typed shortcode', () => {
  expect(toAscii('Été :thread:')).toBe('Ete :thread:');
});

test('keeps supported characters', () => {
  expect(transliterateUnsupported('é袖', (character) => character === 'é')).toBe('éXiu');
});
