import fc from 'fast-check';

import { UserFacingError } from '@/lib/user-facing-error';

import { findNameError, getCopyName, getDefaultPieceName, normalizeName, parseName } from './name';

test.each([
  ['  Front  ', 'Front'],
  ['Left\r\n\tfront', 'Left front'],
  ['Yoke\u0000\u2028lining', 'Yoke lining'],
  ['Cuff \ud83e', 'Cuff'],
])('%j is normalized to %j', (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test.each(['前身頃', 'آستین‌ها', '👩‍👩‍👧 coat', '5/8" <hem> & "facing"'])(
  '%s is kept as typed',
  (name) => {
    expect(parseName(name)).toBe(name);
  },
);

test.each(['', ' \n ', '\u200b'])('%j is refused as empty', (text) => {
  expect(findNameError(text)).toBe('Enter a name');
});

test('the limit of 60 counts code points', () => {
  expect(findNameError('🧵'.repeat(60))).toBeNull();
  expect(findNameError('🧵'.repeat(61))).toBe('Use 60 characters or fewer');
});

test('parsing an invalid name throws a message for the user', () => {
  expect(() => parseName('')).toThrow(UserFacingError);
});

test.each([
  ['Front', ['Front'], 'Front copy'],
  ['Front', ['Front', 'Front copy'], 'Front copy 2'],
  ['Front copy 2', ['Front copy', 'Front copy 2'], 'Front copy 3'],
])('a copy of %j among %j is %j', (name, existingNames, expectedName) => {
  expect(getCopyName(name, existingNames)).toBe(expectedName);
});

test('a copy of any valid name has a different valid name', () => {
  const names = fc
    .string({ unit: 'binary', maxLength: 60, size: 'max' })
    .filter((text) => findNameError(text) === null)
    .map(normalizeName);
  fc.assert(
    fc.property(names, (name) => {
      expect(parseName(getCopyName(name, [name]))).not.toBe(name);
    }),
  );
});

test.each([
  [[], 'Piece 1'],
  [['Front', 'Back'], 'Piece 3'],
  [['Piece 2'], 'Piece 3'],
])('the default piece name after %j is %j', (existingNames, expectedName) => {
  expect(getDefaultPieceName(existingNames)).toBe(expectedName);
});
