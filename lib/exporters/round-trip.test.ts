import fc from 'fast-check';

import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { transformShape } from '@/lib/piece/transform';
import { findPixels } from '@/testing/exports/find-pixels';
import { createPhotographedPiece, readPhotoBytes } from '@/testing/exports/fixtures';
import { getEntities, readDxf, toWorldPoint } from '@/testing/exports/read-dxf';
import { assemblePages, readPdf, renderPdfPage } from '@/testing/exports/read-pdf';
import { readSvg, renderSvg } from '@/testing/exports/read-svg';
import { runExport } from '@/testing/exports/run-export';
import {
  getDistancesToPath,
  outlineArbitrary,
  pointArbitrary,
  parsePath,
} from '@/testing/outlines';
import { createPiece } from '@/testing/pieces';

const TOLERANCE_MM = 0.05;

const layoutArbitrary = fc.array(
  fc
    .tuple(outlineArbitrary, pointArbitrary, fc.noBias(fc.integer({ min: 0, max: 35_999 })))
    .map(([outline, { x, y }, angle]) =>
      createPiece({ outline, posX: x, posY: y, rotationDeg: angle / 100 }),
    ),
  { minLength: 1, maxLength: 3 },
);

function placePoint(point, { posX, posY, rotationDeg }) {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  const { x, y } = point;
  return { ...point, x: posX + x * cosine - y * sine, y: posY + x * sine + y * cosine };
}

function placeOutline(piece) {
  return piece.outline.map((point) => placePoint(point, piece));
}

function subtractPoints(first, second) {
  return { x: first.x - second.x, y: first.y - second.y };
}

function translatePath({ nodes, samples }, offset) {
  const translate = ({ x, y }) => ({ x: x + offset.x, y: y + offset.y });
  return { nodes: nodes.map(translate), samples: samples.map(translate) };
}

/** SVG and PDF choose their own origin. Returns the one translation back to the world. */
function getOffsetToWorld(paths, pieces) {
  const actual = getBounds(paths.flatMap(({ nodes }) => nodes));
  const expected = getBounds(pieces.flatMap(placeOutline));
  return { x: expected.minX - actual.minX, y: expected.minY - actual.minY };
}

/** The greatest distance from a sample to the outline, or from an outline point to a node. */
function getErrorMm({ nodes, samples }, piece) {
  const outline = placeOutline(piece);
  return Math.max(
    ...getDistancesToPath(samples, outline),
    ...outline.map((point) => Math.min(...nodes.map((node) => getDistance(node, point)))),
  );
}

function toWorldPath({ vertices }) {
  const nodes = vertices.map(toWorldPoint);
  return { nodes, samples: nodes };
}

function getSvgOutlines(bytes) {
  return readSvg(bytes).paths.filter(({ kind }) => kind === 'outline');
}

function getPageOutlines({ strokes }) {
  return strokes.filter(({ layer }) => layer === 'Outline');
}

async function getSheetOutlines(bytes) {
  return getPageOutlines((await readPdf(bytes)).pages[0]);
}

function expectSameOutlines(paths, pieces) {
  expect(paths).toHaveLength(pieces.length);
  paths.forEach((path, index) =>
    expect(getErrorMm(path, pieces[index])).toBeLessThan(TOLERANCE_MM),
  );
}

function forRandomLayouts(check) {
  return fc.assert(fc.asyncProperty(layoutArbitrary, check), { numRuns: 12, endOnFailure: true });
}

describe('a random layout reads back within 0.05 mm, unmirrored', () => {
  test('from a standard DXF', () =>
    forRandomLayouts(async (pieces) => {
      const dxf = readDxf(await runExport(pieces, { format: 'dxf' }));
      expectSameOutlines(getEntities(dxf, 'POLYLINE', 'OUTLINE').map(toWorldPath), pieces);
    }));

  test('from an apparel DXF', () =>
    forRandomLayouts(async (pieces) => {
      const { blocks } = readDxf(await runExport(pieces, { format: 'dxf', dxfVariant: 'aama' }));
      const boundaries = Object.values(blocks).flatMap((block) =>
        getEntities(block, 'POLYLINE', '1'),
      );
      expectSameOutlines(boundaries.map(toWorldPath), pieces);
    }));

  test.each([
    ['an SVG', { format: 'svg' }, getSvgOutlines],
    ['a single-sheet PDF', { pageSize: 'single_sheet' }, getSheetOutlines],
  ])('from %s', (_title, options, getOutlines) =>
    forRandomLayouts(async (pieces) => {
      const paths = await getOutlines(await runExport(pieces, options));
      const offset = getOffsetToWorld(paths, pieces);
      expectSameOutlines(
        paths.map((path) => translatePath(path, offset)),
        pieces,
      );
    }),
  );

  test.each(['a4', 'letter', 'a0'])('from %s tiles joined by their labels', (pageSize) =>
    forRandomLayouts(async (pieces) => {
      const { pages } = await readPdf(await runExport(pieces, { pageSize }));
      const paths = assemblePages(pages).flatMap((page) =>
        getPageOutlines(page).map((path) => translatePath(path, page.offset)),
      );
      const offset = getOffsetToWorld(paths, pieces);
      const matchedIndices = paths.map((path) =>
        pieces.findIndex((piece) => getErrorMm(translatePath(path, offset), piece) < TOLERANCE_MM),
      );
      expect(new Set(matchedIndices)).toEqual(new Set(pieces.keys()));
    }),
  );
});

describe.each([
  ['an SVG', { format: 'svg' }, getSvgOutlines, (bytes) => renderSvg(bytes, 4)],
  ['a PDF', { pageSize: 'single_sheet' }, getSheetOutlines, (bytes) => renderPdfPage(bytes, 1, 4)],
])('an image in %s', (_title, options, getOutlines, render) => {
  const exportPhoto = (piece) =>
    runExport([piece], { ...options, includeImages: true }, { readImageBytes: readPhotoBytes });

  test.each([
    ['rotation', 1, 37],
    ['flipping', -1, 0],
    ['flipping and rotation', -1, 250],
  ])('registers with its outline within 0.5 mm after %s', async (_edit, scaleX, rotationDeg) => {
    const original = createPhotographedPiece({ posX: -300, posY: 170, rotationDeg });
    const piece = transformShape(original, [scaleX, 0, 0, 1, 0, 0]);
    const bytes = await exportPhoto(piece);

    const [{ nodes }] = await getOutlines(bytes);
    const dot = findPixels(
      await render(bytes),
      (red, green, blue) => red > green + 30 && blue > 200,
    );
    const actual = subtractPoints(getBoundsCenter(getBounds(dot)), nodes[0]);
    const expected = subtractPoints(
      placePoint({ x: 30 * scaleX, y: 15 }, piece),
      placeOutline(piece)[0],
    );
    expect(getDistance(actual, expected)).toBeLessThan(0.5);
  });

  async function measurePhotoAreaMm2(piece) {
    const rendering = await render(await exportPhoto(piece));
    const cyanPixels = findPixels(rendering, (red, green) => green > red + 50);
    return cyanPixels.length / rendering.pixelsPerMm ** 2;
  }

  test('is clipped to its outline', async () => {
    const areaMm2 = await measurePhotoAreaMm2(createPhotographedPiece({ rotationDeg: 37 }));
    expect(areaMm2 / ((120 * 80) / 2)).toBeCloseTo(0.95, 1);
  });

  test('is clipped to the intersection of its clip polygon and its outline', async () => {
    const piece = createPhotographedPiece({ posX: 200, rotationDeg: 37 });
    // The left half of the image, up to x = 60 mm.
    const image = { ...piece.image, clipPolygon: parsePath('0,0 320,0 320,400 0,400') };
    expect((await measurePhotoAreaMm2({ ...piece, image })) / (60 * 60)).toBeCloseTo(0.95, 1);
  });

  test('is faded to 30%', async () => {
    const rendering = await render(await exportPhoto(createPhotographedPiece()));
    const countCyanPixels = (minRed, maxRed) =>
      findPixels(rendering, (red, green) => green > 250 && red >= minRed && red < maxRed).length;
    expect(countCyanPixels(175, 182) / countCyanPixels(0, 240)).toBeGreaterThan(0.95);
  });
});
