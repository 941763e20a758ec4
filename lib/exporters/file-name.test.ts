import fc from 'fast-check';

import { createFileName } from './file-name';

test.each([
  ['keeps other scripts and emoji', 'Rękaw ⅝ 袖 Спинка 🧵', 'Rękaw ⅝ 袖 Спинка 🧵.pdf'],
  ['replaces slashes and quotes', 'Coat 3/4 "A\\B" fit', 'Coat 3-4 -A-B- fit.pdf'],
  ['replaces URI delimiters', 'Vogue #12 100% size', 'Vogue -12 100- size.pdf'],
  ['does not repeat a typed extension', 'Blouse.PDF ', 'Blouse.pdf'],
  ['keeps another suffix', 'Blouse v1.2', 'Blouse v1.2.pdf'],
  ['makes no hidden file or relative path', '../../.blouse', 'blouse.pdf'],
  ['alters a Windows device name', 'NUL', 'NUL_.pdf'],
  ['keeps the rest of a name that starts with a device name', 'Con. jacket', 'Con_. jacket.pdf'],
  ['joins lines', 'Wrap\r\ndress', 'Wrap dress.pdf'],
  ['falls back for an empty name', '  ', 'Pattern.pdf'],
  ['falls back for a bare extension', '.pdf', 'Pattern.pdf'],
  ['falls back for punctuation alone', '/?..', 'Pattern.pdf'],
  ['shortens a long name between characters', '🧵'.repeat(500), `${'🧵'.repeat(60)}.pdf`],
])('%s', (_title, typedName, expected) => {
  expect(createFileName(typedName, 'pdf')).toBe(expected);
});

test('turns any text into one legal path segment of at most 255 bytes', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (typedName) => {
      const fileName = createFileName(typedName, 'svg');
      expect(fileName).toMatch(/^(?!\.)[^\p{Cc}/\\:*?"<>|%#]+\.svg$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
