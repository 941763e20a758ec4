import fc from 'fast-check';

import { createAamaNames } from './aama-names';

test('numbers names that repeat once case and accents are ignored', () => {
  expect(createAamaNames(['Rękaw', 'rekaw', 'Rekaw 2'])).toEqual([
    { pieceName: 'Rekaw', blockName: 'REKAW_BASE' },
    { pieceName: 'rekaw 2', blockName: 'REKAW_2_BASE' },
    { pieceName: 'Rekaw 2 2', blockName: 'REKAW_2_2_BASE' },
  ]);
});

test('omits emoji', () => {
  expect(createAamaNames(['Top 👚'])).toEqual([{ pieceName: 'Top', blockName: 'TOP_BASE' }]);
});

test('gives any names, duplicates included, distinct and legal block names', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme', size: 'medium' })), (names) => {
      const blockNames = createAamaNames([...names, ...names]).map(({ blockName }) => blockName);
      const legalNames = blockNames.filter((name) => /^[A-Z0-9_-]{1,31}$/.test(name));
      expect(new Set(legalNames).size).toBe(2 * names.length);
    }),
  );
});
