import fc from 'fast-check';

import { toMillimeters } from './convert';
import { formatLength } from './format';
import { parseLength } from './parse-length';

const unitsArbitrary = fc.constantFrom('mm', 'cm', 'in');

test.each(['1.5', '1,5', '1.50', ' 1.5 ', '\u00a01,5\u202f', '１．５', '١٫٥', '۱٫۵', '\u200f1.5'])(
  'the decimal %j is read in the default units',
  (text) => {
    expect(parseLength(text, 'cm')).toBe(15);
  },
);

test.each([
  ['.5', 5],
  [',5', 5],
  ['5.', 50],
])('%j needs no digit on one side of its separator', (text, expectedMm) => {
  expect(parseLength(text, 'cm')).toBe(expectedMm);
});

test.each(['5/8', '5 / 8', '⅝', '5⁄8', '５／８', '⁵⁄₈', '0.625'])('%j is five eighths', (text) => {
  expect(parseLength(text, 'in')).toBeCloseTo(15.875, 9);
});

test.each(['1 1/2', '1-1/2', '1 – 1/2', '1½', '1 ½', '1-½', '1\u00a01⁄2', '1¹⁄₂', '3/2', '1,500'])(
  '%j is one and a half',
  (text) => {
    expect(parseLength(text, 'in')).toBeCloseTo(38.1, 9);
  },
);

test.each(['15mm', '15 MM', '1.5 cm', '1,5cm.', '15 millimetres', '1.5 centimeters', '15㎜'])(
  'the metric unit in %j overrides inches',
  (text) => {
    expect(parseLength(text, 'in')).toBe(15);
  },
);

test.each(['5/8"', '5/8”', '⅝″', "5/8''", '5/8in', '5/8 in.', '5/8 Inch', '.625 inches'])(
  'the inch unit in %j overrides centimetres',
  (text) => {
    expect(parseLength(text, 'cm')).toBeCloseTo(15.875, 9);
  },
);

test.each(['1,000', '1.250', '1 000', '1,000.5', '15/8', '11/2', '1 3/2', '1-2', '1.5/2'])(
  'the ambiguous %j is refused',
  (text) => {
    expect(parseLength(text, 'mm')).toBeNull();
  },
);

test.each(['0', '0,0', '0/8', '-5', '−5', '-1/2', '-½'])(
  '%j is refused as not positive',
  (text) => {
    expect(parseLength(text, 'cm')).toBeNull();
  },
);

test.each(['', '.', 'cm', 'abc', '1/0', '1e3', '0x10', 'Infinity', "5'", '10²', '1.2.3', '2 cm 5'])(
  'the nonsense %j is refused',
  (text) => {
    expect(parseLength(text, 'cm')).toBeNull();
  },
);

test('a number that would overflow is refused', () => {
  expect(parseLength('9'.repeat(100_000), 'mm')).toBeNull();
});

test('a formatted length reads back within its rounding, whatever the default units', () => {
  const lengths = fc.double({ min: 3, max: 5000, noNaN: true });
  fc.assert(
    fc.property(lengths, unitsArbitrary, unitsArbitrary, (lengthMm, units, defaultUnits) => {
      const errorMm = parseLength(formatLength(lengthMm, units), defaultUnits) - lengthMm;
      expect(Math.abs(errorMm)).toBeLessThan(toMillimeters(0.0501, units));
    }),
  );
});

test('any text gives null or a positive, finite length', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-½"mcine'), maxLength: 6 });
  fc.assert(
    fc.property(texts, unitsArbitrary, (text, units) => {
      const lengthMm = parseLength(text, units);
      expect(lengthMm === null || (lengthMm > 0 && Number.isFinite(lengthMm))).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
