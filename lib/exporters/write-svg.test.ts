import {
  createBodice,
  createPhotographedPiece,
  MIXED_SCRIPT_NAME,
  readPhotoBytes,
} from '@/testing/exports/fixtures';
import { readSvg } from '@/testing/exports/read-svg';
import { runExport } from '@/testing/exports/run-export';
import { createCircle } from '@/testing/outlines';
import { createPiece } from '@/testing/pieces';

async function exportSvg(...pieces) {
  return readSvg(await runExport(pieces, { format: 'svg' }));
}

test('makes each piece a named layer with a unique ASCII id', async () => {
  const name = `"${MIXED_SCRIPT_NAME}" 🧵`;
  const svg = await exportSvg(createPiece({ name }), createPiece({ name }));
  const attributes = svg
    .getElements('g')
    .map((group) =>
      ['id', 'inkscape:groupmode', 'inkscape:label'].map((key) => group.getAttribute(key)),
    );
  expect(attributes).toEqual([
    ['piece-1', 'layer', name],
    ['piece-2', 'layer', name],
  ]);
});

test('writes curves as Bézier segments', async () => {
  const [path] = (await exportSvg(createPiece({ outline: createCircle(100, 6) }))).getElements(
    'path',
  );
  expect(path.getAttribute('d').replace(/[^A-Z]/g, '')).toBe('MCCCCCCZ');
});

test('clips an image with unequal scales by the same curve as the outline', async () => {
  const piece = createPhotographedPiece({ outline: createCircle(40, 5) });
  const image = { ...piece.image, imageToPiece: [0.5, 0, 0, 0.25, -50, -50] };
  const bytes = await runExport(
    [{ ...piece, image }],
    { format: 'svg', includeImages: true },
    { readImageBytes: readPhotoBytes },
  );
  const [clip, outline] = readSvg(bytes).paths;
  expect(clip.samples).toEqual(outline.samples);
});

test('is cropped to the geometry and its stroke', async () => {
  expect(await exportSvg(createPiece({ posX: -900 }))).toMatchObject({
    widthMm: 200.6,
    heightMm: 300.6,
  });
});

test('gives each kind of line its own colour', async () => {
  const { paths } = await exportSvg(createBodice());
  const colors = ['outline', 'seam', 'grainline', 'mark_line'].map(
    (kind) => paths.find((path) => path.kind === kind).color,
  );
  expect(new Set(colors).size).toBe(4);
});

test('keeps the name and labels as text, turned with the piece', async () => {
  const texts = (await exportSvg(createBodice({ rotationDeg: 30 }))).getElements('text');
  expect(texts.map((text) => [text.textContent, text.getAttribute('transform')])).toEqual([
    ['Front', expect.stringContaining('rotate(30.00 ')],
    ['Cut on fold', expect.stringContaining('rotate(120.00 ')],
  ]);
});
