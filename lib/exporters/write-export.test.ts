import fc from 'fast-check';

import { CancelledError } from '@/lib/async';
import { UserFacingError } from '@/lib/user-facing-error';
import { createBodice, createPhotographedPiece, readPhotoBytes } from '@/testing/exports/fixtures';
import { readDxf } from '@/testing/exports/read-dxf';
import { readPdf } from '@/testing/exports/read-pdf';
import { renderSvg } from '@/testing/exports/read-svg';
import { runExport } from '@/testing/exports/run-export';
import { createMark, createPiece } from '@/testing/pieces';

import { MAX_EXPORT_IMAGE_BYTES } from './limits';

test('refuses a project without pieces', async () => {
  await expect(runExport([])).rejects.toThrow(UserFacingError);
});

describe.each([
  ['PDF', { format: 'pdf' }],
  ['SVG', { format: 'svg' }],
  ['standard DXF', { format: 'dxf' }],
  ['apparel DXF', { format: 'dxf', dxfVariant: 'aama' }],
])('%s', (_title, options) => {
  const pieces = [createBodice(), createBodice({ posX: 300 })];

  test('reports progress that rises to 1', async () => {
    const fractions = [];
    await runExport(pieces, options, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...new Set(fractions)].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  test('stops at the step in which it is cancelled', async () => {
    const controller = new AbortController();
    const abort = jest.fn(() => controller.abort());
    const io = { signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && abort() };
    await expect(runExport(pieces, options, io)).rejects.toThrow(CancelledError);
    expect(abort).toHaveBeenCalledTimes(1);
  });

  test('rejects with the error of a failed write', async () => {
    const error = new Error('No space left on device');
    await expect(
      runExport(pieces, options, { appendOutput: () => Promise.reject(error) }),
    ).rejects.toBe(error);
  });
});

describe.each(['pdf', 'svg'])('images in %s', (format) => {
  const IMAGE_MARKUP = /<image|\/DCTDecode/;
  const piece = createPhotographedPiece({ name: 'Yoke', showImage: false });
  const io = { readImageBytes: readPhotoBytes };

  test('are included even where the Workspace hides them', async () => {
    expect(String(await runExport([piece], { format, includeImages: true }, io))).toMatch(
      IMAGE_MARKUP,
    );
  });

  test('are absent when excluded', async () => {
    expect(String(await runExport([piece], { format }, io))).not.toMatch(IMAGE_MARKUP);
  });

  test('name their piece when they cannot be read', async () => {
    const readImageBytes = () => Promise.reject(new Error('No such file'));
    await expect(
      runExport([piece], { format, includeImages: true }, { readImageBytes }),
    ).rejects.toThrow('The image of “Yoke” can’t be read. Export without images instead.');
  });

  test('are refused past the total size limit', async () => {
    const bytes = Buffer.concat([await readPhotoBytes()], MAX_EXPORT_IMAGE_BYTES / 20);
    const base64 = bytes.toString('base64');
    const largeImageIo = {
      readImageBytes: async () => bytes,
      readImageBase64: async () => base64,
      appendOutput: async () => {},
    };
    await expect(
      runExport(Array(21).fill(piece), { format, includeImages: true }, largeImageIo),
    ).rejects.toThrow('more than 200 MB');
  });
});

describe('any text as project name, piece name and label', () => {
  const troublesomeText = fc.constantFrom(
    '\n',
    '\0',
    '\ud83e',
    '\uffff',
    '🧵',
    '袖',
    'कि',
    'ع',
    '"',
    '<',
    '&',
    ')',
    '\\',
    '^',
    '%%',
  );
  const textArbitrary = fc.string({
    unit: fc.oneof(troublesomeText, fc.string({ unit: 'binary', maxLength: 2 })),
    maxLength: 30,
    size: 'max',
  });

  function forAnyText(options, check, numRuns = 50) {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      const piece = createPiece({ name: text, marks: [createMark({ kind: 'label', text })] });
      await check(await runExport([piece, piece], { ...options, projectName: text }));
    });
    return fc.assert(property, { numRuns });
  }

  test('gives well-formed SVG', () =>
    forAnyText({ format: 'svg' }, (bytes) => expect(() => renderSvg(bytes, 0.5)).not.toThrow()));

  test.each(['standard', 'aama'])('gives a %s DXF of short, printable ASCII lines', (dxfVariant) =>
    forAnyText({ format: 'dxf', dxfVariant }, (bytes) => {
      expect(String(bytes)).toMatch(/^(\d+\n[ -~]{1,255}\n)+$/);
      expect(readDxf(bytes).entities).not.toHaveLength(0);
    }),
  );

  test('gives a readable PDF', () =>
    forAnyText({}, async (bytes) => expect((await readPdf(bytes)).pages).toHaveLength(3), 8));
});
