import { createCanvas } from '@napi-rs/canvas';

import { loadNodeSkia } from '@/dev/load-node-skia';
import { CancelledError } from '@/lib/async';
import { UserFacingError } from '@/lib/user-facing-error';
import { addExifOrientation } from '@/testing/exif-orientation';

import { decodeImage } from './source-image';

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

/** Returns a black image in which every fourth column is white. */
function encodeStripes(mimeType, width = 320, height = 160) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'white';
  for (let x = 0; x < width; x += 4) context.fillRect(x, 0, 1, height);
  return canvas.toBuffer(mimeType);
}

describe.each(['image/jpeg', 'image/png'])('%s', (mimeType) => {
  test('decodes a file with other data appended, as in a motion photo', () => {
    const bytes = Buffer.concat([encodeStripes(mimeType), Buffer.alloc(500, 0xff)]);

    expect(decodeImage(skia, bytes)).toMatchObject({ width: 320, height: 160 });
  });

  test('refuses a truncated file', () => {
    expect(() => decodeImage(skia, encodeStripes(mimeType).subarray(0, -100))).toThrow(
      'Part of this photo is missing',
    );
  });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('This is a shopping list, not a photograph.')],
  ['a JPEG header alone', encodeStripes('image/jpeg').subarray(0, 40)],
  ['a PNG with corrupt chunks', encodeStripes('image/png').fill(7, 24, 100)],
])('refuses %s', (_, bytes) => {
  expect(() => decodeImage(skia, bytes)).toThrow(UserFacingError);
});

test('refuses a photo over 50 MP by its header', () => {
  const bytes = encodeStripes('image/png');
  bytes.writeUInt32BE(12_000, 16);
  bytes.writeUInt32BE(9000, 20);

  expect(() => decodeImage(skia, bytes)).toThrow('larger than 50 megapixels');
});

test.each([
  [false, { width: 160, height: 320 }],
  [true, { width: 320, height: 160 }],
])(
  'with ignoresOrientation %s, a JPEG with EXIF rotation has the size %j',
  (ignoresOrientation, size) => {
    const bytes = addExifOrientation(encodeStripes('image/jpeg'), 6);

    expect(decodeImage(skia, bytes, { ignoresOrientation })).toMatchObject(size);
  },
);

test('refuses an icon', () => {
  expect(() => decodeImage(skia, encodeStripes('image/png', 16, 16))).toThrow('too small');
});

test('readScaled keeps the aspect ratio', () => {
  expect(decodeImage(skia, encodeStripes('image/png')).readScaled(20)).toMatchObject({
    width: 20,
    height: 10,
  });
});

test('readScaled averages thin lines', () => {
  const { data } = decodeImage(skia, encodeStripes('image/png')).readScaled(50);
  const errors = [...data.filter((_, index) => index % 4 === 1)].map((level) =>
    Math.abs(level - 64),
  );

  expect(Math.max(...errors)).toBeLessThan(4);
});

test('reading a disposed image cancels the reader', () => {
  const image = decodeImage(skia, encodeStripes('image/png'));

  image.dispose();

  expect(image.readPixels).toThrow(CancelledError);
});
