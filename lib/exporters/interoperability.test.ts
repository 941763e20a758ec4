import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { findInk } from '@/testing/exports/find-pixels';
import {
  createBodice,
  createPhotographedPiece,
  MIXED_SCRIPT_NAME,
  readPhotoBytes,
} from '@/testing/exports/fixtures';
import { getEntities, getTexts, readDxf } from '@/testing/exports/read-dxf';
import { assemblePages, readPdf, renderPdfPage } from '@/testing/exports/read-pdf';
import { readSvg, renderSvg } from '@/testing/exports/read-svg';
import { runExport } from '@/testing/exports/run-export';
import { createMark, createPiece, createRectangle } from '@/testing/pieces';

// Each test guards against a fault that users of other pattern and plotting tools have reported.

const SVG = { format: 'svg' };
const DXF = { format: 'dxf' };
const AAMA = { format: 'dxf', dxfVariant: 'aama' };
const SHEET = { pageSize: 'single_sheet' };

function getSegmentsOfLength(strokes, lengthMm) {
  return strokes.filter(
    ({ nodes }) => nodes.length === 2 && Math.abs(getDistance(...nodes) - lengthMm) < 0.02,
  );
}

/** Returns the least distance from `points` to an edge of the page; negative if one is outside. */
function getMarginMm(points, { widthMm, heightMm }) {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return Math.min(minX, minY, widthMm - maxX, heightMm - maxY);
}

test('an apparel DXF has exactly one block per piece, as Gerber requires', async () => {
  const { blocks } = readDxf(
    await runExport([createBodice(), createBodice(), createPiece()], AAMA),
  );
  expect(Object.keys(blocks)).toHaveLength(3);
});

test('every format has the same notch count', async () => {
  const pieces = [createBodice()];
  const [block] = Object.values(readDxf(await runExport(pieces, AAMA)).blocks);
  const notches = [
    getEntities(block, 'POINT', '4'),
    getEntities(readDxf(await runExport(pieces, DXF)), 'LINE', 'MARK'),
    getSegmentsOfLength(readSvg(await runExport(pieces, SVG)).paths, 6),
    getSegmentsOfLength((await readPdf(await runExport(pieces, SHEET))).pages[0].strokes, 6),
  ];
  expect(notches.map(({ length }) => length)).toEqual([2, 2, 2, 2]);
});

test('a name with accents, a fraction, markup and Cyrillic reads back from a DXF', async () => {
  const dxf = readDxf(await runExport([createPiece({ name: MIXED_SCRIPT_NAME })], DXF));
  expect(getTexts(dxf, 'MARK')).toEqual([MIXED_SCRIPT_NAME]);
});

describe('pieces in all four quadrants are whole', () => {
  const pieces = [-400, 400].flatMap((posX) =>
    [-600, 500].map((posY) => createPiece({ posX, posY })),
  );

  test('in an SVG', async () => {
    const svg = readSvg(await runExport(pieces, SVG));
    const corners = svg.paths.flatMap(({ nodes }) => nodes);
    expect(svg.paths).toHaveLength(4);
    expect(getMarginMm(corners, svg)).toBeGreaterThan(0);
  });

  test('on a PDF sheet', async () => {
    const [page] = (await readPdf(await runExport(pieces, SHEET))).pages;
    const outlines = page.strokes.filter(({ layer }) => layer === 'Outline');
    const corners = outlines.flatMap(({ nodes }) => nodes);
    expect(outlines).toHaveLength(4);
    expect(getMarginMm(corners, page)).toBeGreaterThan(10);
  });

  test('within the extents of a DXF', async () => {
    const { header } = readDxf(await runExport(pieces, DXF));
    expect(header).toMatchObject({ $EXTMIN: { x: -500, y: -650 }, $EXTMAX: { x: 500, y: 750 } });
  });
});

describe('a 10 inch square is 254 units wide, declared as millimetres', () => {
  const pieces = [createPiece({ outline: createRectangle(254, 254) })];

  test('in a standard DXF', async () => {
    const { header, entities } = readDxf(await runExport(pieces, DXF));
    expect(header).toMatchObject({ $INSUNITS: 4, $MEASUREMENT: 1 });
    expect(getBoundsSize(getBounds(entities[0].vertices)).width).toBe(254);
  });

  test('in an SVG', async () => {
    const { root, widthMm, paths } = readSvg(await runExport(pieces, SVG));
    expect(root.getAttribute('width')).toBe(`${widthMm.toFixed(2)}mm`);
    expect(getBoundsSize(getBounds(paths[0].nodes)).width).toBeCloseTo(254);
  });
});

test('everything lies inside the viewBox, also marks and text outside the outline', async () => {
  const marks = [
    createMark({ kind: 'drill', x: -115 }),
    createMark({ kind: 'notch', y: -165, angleDeg: 270 }),
    createMark({ kind: 'label', x: 110, y: 160, text: 'Waistband, gathered WWW' }),
  ];
  const bytes = await runExport([createPiece({ marks })], SVG);
  const svg = readSvg(bytes);
  // Halving the scale about the centre brings anything outside the viewBox into view.
  const { root, widthMm, heightMm } = svg;
  root.setAttribute('viewBox', [-widthMm / 2, -heightMm / 2, 2 * widthMm, 2 * heightMm].join(' '));
  const ink = findInk(renderSvg(root.toString(), 8)).map(({ x, y }) => ({
    x: 2 * x - widthMm / 2,
    y: 2 * y - heightMm / 2,
  }));
  expect(getMarginMm(ink, svg)).toBeGreaterThan(0);
});

test('an SVG image uses xlink:href alone, as Illustrator requires', async () => {
  const io = { readImageBytes: readPhotoBytes };
  const bytes = await runExport([createPhotographedPiece()], { ...SVG, includeImages: true }, io);
  const [image] = readSvg(bytes).getElements('image');
  expect(image.getAttributeNS('http://www.w3.org/1999/xlink', 'href')).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
  expect(image.hasAttribute('href')).toBe(false);
});

test('every tile has a 10 cm and a 2 in ruler, which reveal a scaled print', async () => {
  const [, ...tiles] = (await readPdf(await runExport([createBodice()]))).pages;
  const rulerCounts = tiles.map(({ strokes }) =>
    [100, 50.8].map((lengthMm) => getSegmentsOfLength(strokes, lengthMm).length),
  );
  expect(rulerCounts).toEqual(Array(3).fill([1, 1]));
});

test.each(['a4', 'letter'])(
  '%s marks and rulers survive a 6.35 mm unprintable border',
  async (pageSize) => {
    const bytes = await runExport([createBodice()], { pageSize });
    const ink = findInk(await renderPdfPage(bytes, 3, 8));
    expect(getMarginMm(ink, (await readPdf(bytes)).pages[2])).toBeGreaterThan(6.35);
  },
);

test.each([
  ['wide', 6000, 300],
  ['long', 300, 6000],
])(
  'a layout 6 m %s is split at true size into pages of at most 200 in',
  async (_title, width, height) => {
    const bytes = await runExport(
      [createPiece({ outline: createRectangle(width, height) })],
      SHEET,
    );
    const sheets = assemblePages((await readPdf(bytes)).pages);
    const visibleCorners = sheets.flatMap((sheet) =>
      sheet.strokes
        .find(({ layer }) => layer === 'Outline')
        .nodes.filter((node) => getMarginMm([node], sheet) > 10)
        .map(({ x, y }) => ({ x: x + sheet.offset.x, y: y + sheet.offset.y })),
    );
    expect(sheets.map(({ userUnit }) => userUnit)).toEqual([1, 1]);
    expect(Math.max(sheets[0].widthMm, sheets[0].heightMm)).toBeLessThanOrEqual(5080);
    expect(getBoundsSize(getBounds(visibleCorners))).toEqual({
      width: expect.closeTo(width, 1),
      height: expect.closeTo(height, 1),
    });
  },
);

test('the single sheet draws lines of at least 1 mm on real layers, for a projector', async () => {
  const [{ strokes }] = (await readPdf(await runExport([createBodice()], SHEET))).pages;
  const patternStrokes = strokes.filter(({ layer }) => layer !== 'Page guides');
  expect(new Set(patternStrokes.map(({ layer }) => layer))).toEqual(
    new Set(['Outline', 'Seams', 'Marks']),
  );
  expect(Math.min(...patternStrokes.map(({ widthMm }) => widthMm))).toBeGreaterThanOrEqual(1);
});

test('⅝ and the other fractions are each visible, and distinct, in the rendered page', async () => {
  const characters = [...'⅛¼⅜½⅝¾⅞⅓⅔'];
  const marks = characters.map((text, index) =>
    createMark({ kind: 'label', x: -85 + 10 * index, y: -20, text }),
  );
  const bytes = await runExport([createPiece({ outline: createRectangle(200, 60), marks })], SHEET);
  const [corner] = (await readPdf(bytes)).pages[0].strokes.find(
    ({ layer }) => layer === 'Outline',
  ).nodes;

  const glyphBitmaps = characters.map(() => []);
  for (const point of findInk(await renderPdfPage(bytes, 1, 8))) {
    const x = point.x - corner.x - 10;
    const y = point.y - corner.y;
    if (y > 2 && y < 12) {
      glyphBitmaps[Math.floor(x / 10)]?.push(`${(x % 10).toFixed(1)},${y.toFixed(1)}`);
    }
  }
  expect(Math.min(...glyphBitmaps.map(({ length }) => length))).toBeGreaterThan(100);
  // A glyph that the font lacks would draw the same box for each character.
  expect(new Set(glyphBitmaps.map(String)).size).toBe(characters.length);
});
