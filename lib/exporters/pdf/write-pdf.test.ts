import { getBounds, getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { findInk, findPixels } from '@/testing/exports/find-pixels';
import {
  createBodice,
  createPhotographedPiece,
  MIXED_SCRIPT_NAME,
  readPhotoBytes,
} from '@/testing/exports/fixtures';
import { assemblePages, readPdf, renderPdfPage } from '@/testing/exports/read-pdf';
import { createOptions, runExport } from '@/testing/exports/run-export';
import { createPiece, createRectangle } from '@/testing/pieces';

import { planExport } from '../plan-export';

const FOUR_TILE_PIECE = createPiece({ outline: createRectangle(350, 500) });

async function exportPdf(pieces, options, io) {
  return readPdf(await runExport(pieces, options, io));
}

/** Returns the centres of a page's circles and diamonds, in the assembled sheet. */
function getAlignmentMarks({ strokes, offset }) {
  return strokes
    .filter(({ layer, nodes }) => layer === 'Page guides' && nodes.length > 2)
    .map(({ nodes }) => getBounds(nodes))
    .filter((bounds) => getBoundsSize(bounds).width < 10)
    .map(getBoundsCenter)
    .map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

test.each(['a4', 'letter', 'a0', 'single_sheet'])(
  'page 1 on %s has a 50 mm and a 2 in test square',
  async (pageSize) => {
    const { pages } = await exportPdf([createBodice()], { pageSize });
    const sizes = pages[0].strokes.map(({ nodes }) => getBoundsSize(getBounds(nodes)));
    expect(sizes).toContainEqual({ width: expect.closeTo(50), height: expect.closeTo(50) });
    expect(sizes).toContainEqual({ width: expect.closeTo(50.8), height: expect.closeTo(50.8) });
  },
);

test('the cover has the project name, the print instruction, the map and the piece list', async () => {
  const { pages } = await exportPdf([FOUR_TILE_PIECE]);
  expect(pages[0].text).toMatch(/Blouse.*Print at 100%.*A1 A2 B1 B2.*1 Front/);
});

test('the piece list counts the pieces for which it has no room', async () => {
  const { pages } = await exportPdf(Array(40).fill(FOUR_TILE_PIECE));
  expect(pages[0].text).toMatch(/31 Front and 9 more/);
});

test('the piece list shortens a name that would be too small to read', async () => {
  const { pages } = await exportPdf([
    createPiece({ name: 'Neck facing interfacing, cut two on the bias, view B' }),
  ]);
  expect(pages[0].text).toMatch(/Neck facing interfacing[^B]*…/);
});

test('has the pages that the plan announces, all of one size', async () => {
  const pieces = [createBodice(), createBodice({ posX: 900, posY: 700 })];
  const plan = planExport(pieces, createOptions()).pdf;
  const { pages } = await exportPdf(pieces);
  const expectedLabels = plan.tiles.filter(({ isPrinted }) => isPrinted).map(({ label }) => label);
  expect(assemblePages(pages).map(({ label }) => label)).toEqual(expectedLabels);
  expect(
    pages.map((page) => ({ width: Math.round(page.widthMm), height: Math.round(page.heightMm) })),
  ).toEqual(Array(plan.pageCount).fill(plan.pageSizeMm));
});

test('neighbouring pages have three alignment marks at the same positions', async () => {
  const { pages } = await exportPdf([FOUR_TILE_PIECE]);
  const [first, right, below] = assemblePages(pages).map(getAlignmentMarks);
  const isOnFirstPage = (mark) => first.some((other) => getDistance(mark, other) < 0.02);
  expect(right.filter(isOnFirstPage)).toHaveLength(3);
  expect(below.filter(isOnFirstPage)).toHaveLength(3);
});

test.each([
  ['two rows', FOUR_TILE_PIECE, ['A2,B1', 'B2,A1', 'A1,B2', 'A2,B1']],
  ['one row', createPiece({ outline: createRectangle(750, 100) }), ['A2', 'A3,A1', 'A2']],
])('in %s, a tile names the pages that join it, and no others', async (_title, piece, expected) => {
  const tiles = assemblePages((await exportPdf([piece])).pages);
  const neighbors = tiles.map(({ text, label }) =>
    text
      .match(/[A-Z]\d/g)
      .filter((other) => other !== label)
      .join(),
  );
  expect(neighbors).toEqual(expected);
});

test('asks the print dialog not to scale', async () => {
  expect((await exportPdf([createPiece()])).viewerPreferences.PrintScaling).toBe('None');
});

test.each([
  [true, ['Outline', 'Seams', 'Marks', 'Text', 'Images', 'Page guides']],
  [false, ['Outline', 'Seams', 'Marks', 'Text', 'Page guides']],
])('with includeImages %s the layers are %j', async (includeImages, expected) => {
  const pdf = await exportPdf(
    [createPhotographedPiece()],
    { includeImages },
    { readImageBytes: readPhotoBytes },
  );
  expect(pdf.layerNames).toEqual(expected);
});

test('keeps names as text', async () => {
  const pdf = await exportPdf([createPiece({ name: MIXED_SCRIPT_NAME })], {
    pageSize: 'single_sheet',
    projectName: '浴衣 (summer',
  });
  expect(pdf.pages[0].text).toContain(MIXED_SCRIPT_NAME);
  expect(pdf.title).toBe('浴衣 (summer');
});

test('transliterates characters that the font lacks, and records the original', async () => {
  const bytes = await runExport([createPiece({ name: '袖' })], { pageSize: 'single_sheet' });
  expect((await readPdf(bytes)).pages[0].text).toContain('Xiu');
  expect(bytes.includes('/ActualText <FEFF8896>')).toBe(true);
});

test('draws names without their emoji', async () => {
  const { pages } = await exportPdf([createPiece({ name: 'Left 🧵 front' })], {
    projectName: 'Summer 👚 top',
  });
  expect(pages[0].text).toMatch(/Summer top.*Left front/);
});

test('spells out a name of only emoji across its piece', async () => {
  const piece = createPiece({ name: '👚', outline: createRectangle(100, 100) });
  const ink = findInk(await renderPdfPage(await runExport([piece]), 2, 2));
  const nameInk = ink.filter((pixel) => getDistance(pixel, { x: 105, y: 148.5 }) < 48);
  expect(getBoundsSize(getBounds(nameInk)).width).toBeCloseTo(86, -1);
});

test('the tile label shows above an image that fills the tile', async () => {
  const piece = createPhotographedPiece({ outline: createRectangle(350, 500) });
  const image = { ...piece.image, imageToPiece: [2, 0, 0, 2, -1000, -500] };
  const io = { readImageBytes: readPhotoBytes };
  const bytes = await runExport([{ ...piece, image }], { includeImages: true }, io);
  const shadedPixels = findPixels(
    await renderPdfPage(bytes, 2, 1),
    (red, green) => green > red + 50 && green < 240,
  );
  const centralPixels = shadedPixels.filter((pixel) => getDistance(pixel, { x: 105, y: 148 }) < 40);
  expect(centralPixels.length).toBeGreaterThan(300);
});

test('has no transparency without images', async () => {
  expect((await runExport([createPhotographedPiece()])).includes('/ca ')).toBe(false);
});

test('stores an image once, however many pages show it', async () => {
  const jpeg = Buffer.concat([await readPhotoBytes()], 2_000_000);
  const piece = createPhotographedPiece({ outline: createRectangle(900, 900) });
  const bytes = await runExport(
    [piece],
    { includeImages: true },
    { readImageBytes: async () => jpeg },
  );
  expect(bytes.length - jpeg.length).toBeLessThan(500_000);
});

test('embeds a JPEG that is a view into a larger buffer', async () => {
  const jpeg = await readPhotoBytes();
  const readImageBytes = async () => Buffer.concat([Buffer.alloc(7), jpeg]).subarray(7);
  const bytes = await runExport(
    [createPhotographedPiece()],
    { includeImages: true },
    { readImageBytes },
  );
  expect(bytes.includes(jpeg)).toBe(true);
});

// Readers repair a wrong table silently, so none of the other tests would notice one.
test('the cross-reference table has the byte offset of every object', async () => {
  const bytes = await runExport(
    [createPhotographedPiece()],
    { includeImages: true },
    { readImageBytes: readPhotoBytes },
  );
  const file = bytes.toString('latin1');
  const table = file.slice(Number(/startxref\n(\d+)/.exec(file)[1]));
  const objectNumbers = table
    .match(/\d{10}(?= 00000 n)/g)
    .map((offset) => /^(\d+) 0 obj/.exec(file.slice(Number(offset)))[1]);
  expect(table).toMatch(new RegExp(`^xref\n0 ${objectNumbers.length + 1}\n`));
  expect(objectNumbers).toEqual(objectNumbers.map((_, index) => String(index + 1)));
});
