import { version } from 'uuid';

import { createId } from './create-id';

test('an identifier is a version 4 UUID', () => {
  expect(version(createId())).toBe(4);
});

test('identifiers are distinct', () => {
  expect(new Set(Array.from({ length: 1000 }, createId)).size).toBe(1000);
});
