import { loadNodeSkia } from '@/dev/load-node-skia';

import { createSurface } from './render-image';
import { decodeImage } from './source-image';

test('readScaled keeps the aspect ratio', async () => {
  const skia = await loadNodeSkia();
  const bytes = createSurface(skia, { width: 80, height: 40 }).makeImageSnapshot().encodeToBytes();

  expect(decodeImage(skia, bytes).readScaled(20)).toMatchObject({ width: 20, height: 10 });
});
