import { loadNodeSkia } from '@/dev/load-node-skia';
import { applyAffine } from '@/lib/geometry/affine';
import { decodeImage } from '@/lib/vision/image/source-image';
import { createRectangle } from '@/testing/pieces';
import { createView, renderView } from '@/testing/plane-views';

import { rectifyOverview, rectifyPiece } from './rectify';

/** Changes by up to 25 levels a millimetre. */
const getWaveGray = (x, y) => 128 + 50 * Math.sin(x / 2) + 50 * Math.sin(y / 3);

async function createWaveView(options) {
  const view = createView(options);
  return { image: await renderView(view, getWaveGray), mapping: view.mapping };
}

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

test('removes perspective and lens distortion', async () => {
  const view = await createWaveView({
    width: 1200,
    height: 900,
    pixelsPerMm: 4,
    tiltDeg: 15,
    rollDeg: 5,
    k1: 0.06,
  });

  const { jpegBytes, imageToPlane } = await rectifyPiece(skia, view, createRectangle(160, 100));

  const { width, height, data } = decodeImage(skia, jpegBytes).readPixels();
  let maxError = 0;
  for (let pixel = 0; pixel < width * height; pixel += 37) {
    const { x, y } = applyAffine(imageToPlane, {
      x: (pixel % width) + 0.5,
      y: Math.floor(pixel / width) + 0.5,
    });
    maxError = Math.max(maxError, Math.abs(data[pixel * 4] - getWaveGray(x, y)));
  }
  expect(maxError).toBeLessThan(10);
});

test('leaves 25 mm around the outline', async () => {
  const { imageToPlane } = await rectifyPiece(
    skia,
    await createWaveView(),
    createRectangle(100, 60),
  );

  expect(applyAffine(imageToPlane, { x: 0, y: 0 })).toEqual({ x: -75, y: -55 });
});

test('keeps the resolution of the source', async () => {
  const image = await rectifyPiece(
    skia,
    await createWaveView({ pixelsPerMm: 2 }),
    createRectangle(100, 60),
  );

  expect(image).toMatchObject({ widthPx: 300, heightPx: 220 });
});

test('limits a long piece to 4032 px and its preview to 512 px', async () => {
  const image = await rectifyPiece(skia, await createWaveView(), createRectangle(2200, 100));

  expect([image.widthPx, decodeImage(skia, image.previewJpegBytes).width]).toEqual([4032, 512]);
});

test('crops an overview that includes the horizon', async () => {
  const { heightPx, imageToPlane } = await rectifyOverview(
    skia,
    await createWaveView({ tiltDeg: 70 }),
  );

  expect(heightPx * imageToPlane[3]).toBeLessThan(1000);
});
