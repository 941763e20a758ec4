import { getSignedArea } from '@/lib/geometry/polygon';
import { createBodice } from '@/testing/exports/fixtures';
import { getEntities, getTexts, readDxf, toWorldPoint } from '@/testing/exports/read-dxf';
import { runExport } from '@/testing/exports/run-export';
import { HALF_BODICE, matchPoint, parsePath } from '@/testing/outlines';
import { createLine, createMark, createPiece } from '@/testing/pieces';

const OPTIONS = { format: 'dxf', dxfVariant: 'aama' };

async function exportBlocks(...pieces) {
  return Object.values(readDxf(await runExport(pieces, OPTIONS)).blocks);
}

function getBoundary(block) {
  return getEntities(block, 'POLYLINE', '1')[0].vertices.map(toWorldPoint);
}

function getPoints(block, layer) {
  return getEntities(block, 'POINT', layer).map(({ position }) => toWorldPoint(position));
}

test('has an empty header and no tables', async () => {
  expect(String(await runExport([createPiece()], OPTIONS))).toMatch(
    /^0\nSECTION\n2\nHEADER\n0\nENDSEC\n0\nSECTION\n2\nBLOCKS\n/,
  );
});

test('inserts each block once, at the origin', async () => {
  const dxf = readDxf(await runExport([createPiece({ posX: 500 })], OPTIONS));
  expect(getEntities(dxf, 'INSERT', '1')).toMatchObject([
    { name: 'FRONT_BASE', position: { x: 0, y: 0 } },
  ]);
});

test('writes the style text', async () => {
  const texts = getTexts(readDxf(await runExport([createPiece()], OPTIONS)), '1');
  expect(texts).toEqual([
    'Style Name: Blouse',
    'Creation Date: 09-01-2027',
    'Creation Time: 14:05',
    'Author: Oaktag;Oaktag;1',
    'Sample Size: BASE',
    'Grade Rule Table:',
    'Units: METRIC',
  ]);
});

test.each(['1⅝', '1⁵⁄₈'])('writes the piece text in ASCII, with %s as 1 5/8', async (length) => {
  const [block] = await exportBlocks(createPiece({ name: `Rękaw ${length}` }));
  expect(getTexts(block, '1')).toEqual(['Piece Name: Rekaw 1 5/8', 'Size: BASE', 'Quantity: 1']);
});

test('puts grain, internal and sew lines, drill holes and labels on their numbered layers', async () => {
  const [{ entities }] = await exportBlocks(createBodice());
  const elements = entities
    .filter(({ layer }) => layer > 4)
    .map(({ layer, type }) => `${layer} ${type}`);
  expect(elements).toEqual(['7 LINE', '14 POLYLINE', '8 POLYLINE', '13 POINT', '15 TEXT']);
});

test('writes a second grainline as an internal line', async () => {
  const grainline = createLine({ kind: 'grainline' });
  const [{ entities }] = await exportBlocks(createPiece({ lines: [grainline, grainline] }));
  expect(entities.map(({ layer }) => layer).filter((layer) => layer > 4)).toEqual(['7', '8']);
});

test.each([
  ['clockwise', HALF_BODICE],
  ['anticlockwise', [...HALF_BODICE].reverse()],
])(
  'an outline traced %s becomes a clockwise boundary that repeats its first vertex',
  async (_title, outline) => {
    const boundary = getBoundary((await exportBlocks(createPiece({ outline })))[0]);
    expect(getSignedArea(boundary)).toBeGreaterThan(0);
    expect(boundary.at(-1)).toEqual(boundary[0]);
  },
);

test('marks corners as turn points and every other vertex as a curve point', async () => {
  const [block] = await exportBlocks(createPiece({ outline: HALF_BODICE }));
  const corners = HALF_BODICE.filter(({ isCurve }) => !isCurve);
  expect(getPoints(block, '2')).toEqual(corners.map(({ x, y }) => matchPoint(x, y)));
  expect(getPoints(block, '3')).toHaveLength(getBoundary(block).length - 1 - corners.length);
});

test('marks a curve point at the end of a long straight edge as a turn point', async () => {
  const [block] = await exportBlocks(
    createPiece({ outline: parsePath('0,0 150,0~ 300,0 150,200') }),
  );
  expect(getPoints(block, '2')).toContainEqual(matchPoint(150, 0));
});

test('moves a notch onto a boundary vertex', async () => {
  const [block] = await exportBlocks(
    createPiece({ marks: [createMark({ kind: 'notch', x: 103, y: 40 })] }),
  );
  expect(getPoints(block, '4')).toEqual([matchPoint(100, 40)]);
  expect(getBoundary(block)).toContainEqual(matchPoint(100, 40));
});

test('keeps a notch far from the boundary in position, as an internal line', async () => {
  const [block] = await exportBlocks(
    createPiece({ marks: [createMark({ kind: 'notch', x: 0, y: 20 })] }),
  );
  const lines = getEntities(block, 'POLYLINE', '8').map(({ vertices }) =>
    vertices.map(toWorldPoint),
  );
  expect(getPoints(block, '4')).toEqual([]);
  expect(lines).toEqual([[matchPoint(0, 20), matchPoint(6, 20)]]);
});

test('adds no vertex for a notch that is on one', async () => {
  const [block] = await exportBlocks(
    createPiece({ marks: [createMark({ kind: 'notch', x: 100, y: 150 })] }),
  );
  expect(getBoundary(block)).toHaveLength(5);
});

// dxf-parser drops the angle of a POINT, so this test reads the groups themselves.
test('gives a notch its depth and its anticlockwise angle into the piece', async () => {
  const piece = createPiece({ marks: [createMark({ kind: 'notch', y: -150, angleDeg: 90 })] });
  expect(String(await runExport([piece], OPTIONS))).toContain(
    'POINT\n8\n4\n10\n0.00\n20\n150.00\n30\n6.00\n39\n0.00\n50\n270.00\n',
  );
});
