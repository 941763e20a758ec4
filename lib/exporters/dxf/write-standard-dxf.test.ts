import { createBodice } from '@/testing/exports/fixtures';
import { getEntities, getTexts, readDxf } from '@/testing/exports/read-dxf';
import { runExport } from '@/testing/exports/run-export';
import { createPiece } from '@/testing/pieces';

async function exportDxf(piece) {
  return readDxf(await runExport([piece], { format: 'dxf' }));
}

test('is an R12 file', async () => {
  expect((await exportDxf(createPiece())).header.$ACADVER).toBe('AC1009');
});

test('declares its layers', async () => {
  const { tables } = await exportDxf(createPiece());
  expect(Object.keys(tables.layer.layers)).toEqual(['0', 'OUTLINE', 'SEAM', 'MARK', 'GRAIN']);
});

test('puts each element on its layer as a flat entity', async () => {
  const { entities } = await exportDxf(createBodice());
  expect(new Set(entities.map(({ layer, type }) => `${layer} ${type}`))).toEqual(
    new Set([
      'OUTLINE POLYLINE',
      'SEAM POLYLINE',
      'GRAIN POLYLINE',
      'MARK POLYLINE',
      'MARK LINE',
      'MARK CIRCLE',
      'MARK TEXT',
    ]),
  );
});

test('closes the outline and leaves an open seam line open', async () => {
  const dxf = await exportDxf(createBodice());
  expect(['OUTLINE', 'SEAM'].map((layer) => getEntities(dxf, 'POLYLINE', layer)[0].shape)).toEqual([
    true,
    false,
  ]);
});

test('converts a clockwise rotation to an anticlockwise text angle', async () => {
  const [name] = getEntities(await exportDxf(createPiece({ rotationDeg: 30 })), 'TEXT', 'MARK');
  expect(name.rotation).toBe(330);
});

test('continues a name whose escapes exceed one value on a second line', async () => {
  const name = 'Спинка'.repeat(10);
  expect(getTexts(await exportDxf(createPiece({ name })), 'MARK')).toEqual([
    name.slice(0, 36),
    name.slice(36),
  ]);
});

test.each([
  ['a caret', 'A^J', 'A^ J'],
  ['a symbol code', '5%%d', '5% %d'],
  ['a typed escape', '\\U+0041', '\\U+0041'],
  ['a newline', 'Front\n0\nEOF', 'Front 0 EOF'],
  ['an emoji', 'Front 🧵', 'Front'],
])('neutralizes %s in text', async (_title, name, expected) => {
  expect(getTexts(await exportDxf(createPiece({ name })), 'MARK')).toEqual([expected]);
});
