import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { findOutlineViolation } from '@/lib/piece/validate';
import { MAX_BACKUP_BYTES, MAX_IMAGE_BYTES, MAX_PIECE_COUNT } from '@/lib/records/limits';
import { parsePath } from '@/testing/outlines';
import { createLine, createMark, createPiece, createRectangle } from '@/testing/pieces';
import { createJpegBytes, createPickedFile } from '@/testing/storage';

import { BackupError } from './backup-error';
import { createContainerWriter } from './container';
import { readBackup } from './read-backup';
import { writeBackup } from './write-backup';

const DAMAGED = 'incomplete or damaged';
const IMAGE_GEOMETRY = {
  widthPx: 80,
  heightPx: 120,
  imageToPiece: [2.5, 0, 0, 2.5, -100, -150],
  clipPolygon: createRectangle(40, 60),
};
const PROJECT_SECTION = { name: 'Bodice', units: 'cm', pieceCount: 1 };
const PIECE_SECTION = createPiece({
  lines: [createLine()],
  marks: [createMark()],
  image: { ...IMAGE_GEOMETRY, imageIndex: 0 },
});

async function collectOutput(write) {
  const chunks = [];
  await write(async (bytes) => void chunks.push(bytes));
  return Buffer.concat(chunks);
}

/** Returns a file with correct checksums around any content. */
function encodeSections(sections) {
  return collectOutput(async (appendOutput) => {
    const writer = await createContainerWriter(appendOutput);
    for (const section of sections) {
      await writer.appendSection(
        ArrayBuffer.isView(section) ? section : Buffer.from(JSON.stringify(section)),
      );
    }
    await writer.finish();
  });
}

function encodeBackup({ project = {}, piece = {}, jpegBytes = createJpegBytes(1) } = {}) {
  return encodeSections([
    { ...PROJECT_SECTION, ...project },
    jpegBytes,
    createJpegBytes(2),
    { ...PIECE_SECTION, ...piece },
  ]);
}

const storeJpeg = async (bytes) => `stored-${bytes[4]}`;
const readBytes = (bytes) => readBackup(createPickedFile(bytes), storeJpeg);

describe('writeBackup', () => {
  const image = { ...IMAGE_GEOMETRY, path: 'full.jpg', previewPath: 'preview.jpg' };
  const writePieces = (pieces, readFile) =>
    collectOutput((appendOutput) =>
      writeBackup({ name: 'Bodice', units: 'in', pieces }, readFile, appendOutput),
    );

  test('any coordinates and label text are restored exactly', async () => {
    const lengthsMm = fc.double({ min: 2, max: 5000, noNaN: true });
    const property = fc.asyncProperty(
      lengthsMm,
      lengthsMm,
      fc.string({ unit: 'binary' }),
      async (width, height, text) => {
        const { id, projectId, zOrder, ...piece } = createPiece({
          outline: createRectangle(width, height),
          lines: [
            createLine({
              points: createRectangle(height, width).map((point) => ({ ...point, isCurve: true })),
            }),
          ],
          marks: [createMark({ kind: 'label', text })],
          posX: -height,
        });
        expect(await readBytes(await writePieces([piece]))).toEqual({
          name: 'Bodice',
          units: 'in',
          pieces: [piece],
        });
      },
    );
    await fc.assert(property);
  });

  test('an image that two pieces share is stored once', async () => {
    const readFile = jest.fn(async () => createJpegBytes(1));
    const bytes = await writePieces([createPiece({ image }), createPiece({ image })], readFile);
    const { pieces } = await readBytes(bytes);
    expect(readFile.mock.calls).toEqual([['full.jpg'], ['preview.jpg']]);
    expect(pieces.map((piece) => piece.image.path)).toEqual(['stored-1', 'stored-1']);
  });

  test('a piece with a corrupt image is restored without it', async () => {
    const bytes = await writePieces([createPiece({ image })], async () => new Uint8Array(64));
    expect((await readBytes(bytes)).pieces).toMatchObject([{ name: 'Front', image: null }]);
  });

  test('a project at the piece limit, with an image for each piece, can be restored', async () => {
    const pieces = Array.from({ length: MAX_PIECE_COUNT }, (_, index) =>
      createPiece({ image: { ...image, path: `${index}.jpg` } }),
    );
    const bytes = await writePieces(pieces, async () => createJpegBytes(1));
    expect((await readBytes(bytes)).pieces).toHaveLength(MAX_PIECE_COUNT);
  });

  test('the checksum of a large section is the CRC-32 that zlib computes', async () => {
    const section = Uint8Array.from({ length: 200_001 }, (_, index) => index % 251);
    const bytes = await encodeSections([section]);
    // Both formats end with the checksum and one more 32-bit integer.
    expect(bytes.subarray(-8, -4)).toEqual(gzipSync(section).subarray(-8, -4));
  });
});

describe('readBackup', () => {
  test.each([
    ['an empty file', Buffer.of()],
    ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj')],
    ['JSON', Buffer.from(JSON.stringify(PROJECT_SECTION))],
  ])('%s is refused as foreign', async (_name, bytes) => {
    await expect(readBytes(bytes)).rejects.toThrow('isn’t an Oaktag backup');
  });

  test('a newer format asks for an update', async () => {
    const bytes = await encodeBackup();
    bytes.writeUInt32LE(2, 8);
    await expect(readBytes(bytes)).rejects.toThrow('newer version');
  });

  test('an oversized file is refused without being read', async () => {
    const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readRange: jest.fn() };
    await expect(readBackup(file, storeJpeg)).rejects.toThrow('2 GB, 500 pieces and 32 MB');
    expect(file.readRange).not.toHaveBeenCalled();
  });

  test('an oversized image is refused without being read', async () => {
    const bytes = await encodeBackup({ jpegBytes: new Uint8Array(MAX_IMAGE_BYTES + 1) });
    const file = createPickedFile(bytes);
    const readRange = jest.spyOn(file, 'readRange');
    await expect(readBackup(file, storeJpeg)).rejects.toThrow('too large');
    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBeLessThan(100);
  });

  test('too many pieces are refused', async () => {
    const bytes = await encodeBackup({ project: { pieceCount: MAX_PIECE_COUNT + 1 } });
    await expect(readBytes(bytes)).rejects.toThrow('too large');
  });

  test('a file truncated at any length is refused before an image is stored', async () => {
    const bytes = await encodeBackup();
    const storeJpegSpy = jest.fn();
    for (let length = 8; length < bytes.length; length++) {
      const file = createPickedFile(bytes.subarray(0, length));
      await expect(readBackup(file, storeJpegSpy)).rejects.toThrow(DAMAGED);
    }
    expect(storeJpegSpy).not.toHaveBeenCalled();
  });

  test('a flipped bit in any byte is detected', async () => {
    const bytes = await encodeBackup();
    for (let index = 0; index < bytes.length; index++) {
      const mutatedBytes = Buffer.from(bytes);
      mutatedBytes[index] ^= 1 << (index % 8);
      await expect(readBytes(mutatedBytes)).rejects.toThrow(BackupError);
    }
  });

  test('any insertion, deletion or replacement of bytes is detected', async () => {
    const bytes = await encodeBackup();
    const property = fc.asyncProperty(
      fc.nat(bytes.length),
      fc.nat(16),
      fc.uint8Array({ maxLength: 16 }),
      async (offset, deletedCount, insertedBytes) => {
        const mutatedBytes = Buffer.concat([
          bytes.subarray(0, offset),
          insertedBytes,
          bytes.subarray(offset + deletedCount),
        ]);
        fc.pre(!mutatedBytes.equals(bytes));
        await expect(readBytes(mutatedBytes)).rejects.toThrow(BackupError);
      },
    );
    await fc.assert(property, { numRuns: 300 });
  });

  const topEdge = parsePath('-100,-150 100,-150');

  test.each([
    ['an empty project name', { project: { name: ' ' } }],
    ['unknown units', { project: { units: 'ft' } }],
    ['more pieces than sections', { project: { pieceCount: 4 } }],
    ['a piece name of 61 characters', { piece: { name: 'a'.repeat(61) } }],
    ['an outline of two points', { piece: { outline: topEdge } }],
    [
      'a self-crossing outline',
      { piece: { outline: parsePath('-100,-150 100,150 100,-150 -100,150') } },
    ],
    ['a coordinate that is text', { piece: { outline: [...topEdge, { x: '1', y: 2 }] } }],
    ['a huge curve', { piece: { outline: [...topEdge, { x: 1e300, y: 0, isCurve: true }] } }],
    ['a line of one point', { piece: { lines: [createLine({ points: [topEdge[0]] })] } }],
    ['a position out of range', { piece: { posX: 1e300 } }],
    ['a rotation out of range', { piece: { rotationDeg: 360 } }],
    ['an empty image clip', { piece: { image: { ...PIECE_SECTION.image, clipPolygon: [] } } }],
    ['an image index out of range', { piece: { image: { ...IMAGE_GEOMETRY, imageIndex: 1 } } }],
    [
      'a singular image transform',
      { piece: { image: { ...PIECE_SECTION.image, imageToPiece: [0, 0, 0, 0, 0, 0] } } },
    ],
    ['an image that no piece uses', { piece: { image: null } }],
    ['an image that is not a JPEG', { jpegBytes: Buffer.from('<svg/>') }],
  ])('%s is refused despite correct checksums', async (_name, overrides) => {
    await expect(readBytes(await encodeBackup(overrides))).rejects.toThrow(DAMAGED);
  });

  test('any value in any field of a piece is refused or gives a valid piece', async () => {
    const fields = fc.constantFrom(...Object.keys(PIECE_SECTION));
    const property = fc.asyncProperty(fields, fc.jsonValue(), async (field, value) => {
      await readBytes(await encodeBackup({ piece: { [field]: value } })).then(
        ({ pieces }) => expect(findOutlineViolation(pieces[0].outline)).toBeNull(),
        (error) => expect(error).toBeInstanceOf(BackupError),
      );
    });
    await fc.assert(property, { numRuns: 300 });
  });

  test('paths and ids in the file are ignored', async () => {
    const path = '../../settings';
    const image = { ...PIECE_SECTION.image, path, previewPath: path };
    const content = await readBytes(
      await encodeBackup({ project: { id: path }, piece: { id: path, projectId: path, image } }),
    );
    expect(content.pieces[0].image).toMatchObject({ path: 'stored-1', previewPath: 'stored-2' });
    expect(JSON.stringify(content)).not.toContain(path);
  });
});
