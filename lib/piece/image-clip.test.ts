import { createPhotographedPiece } from '@/testing/exports/fixtures';
import { createCircle, getPathDistance, HALF_BODICE } from '@/testing/outlines';

import { clipImageToOutline, getImageClip } from './image-clip';
import { transformShape } from './transform';

const piece = createPhotographedPiece({ outline: HALF_BODICE });
const clipped = { ...piece, image: clipImageToOutline(piece) };

test('a new image has no clip', () => {
  expect(getImageClip(piece.image)).toBeNull();
});

test('the clip follows a curved outline within 0.2 mm', () => {
  expect(getPathDistance(getImageClip(clipped.image), HALF_BODICE)).toBeLessThan(0.2);
});

test('the clip follows a reflection of the piece', () => {
  const { image, outline } = transformShape(clipped, [0, 1, 1, 0, 40, -70]);
  expect(getPathDistance(getImageClip(image), outline)).toBeLessThan(0.2);
});

test('an existing clip is kept', () => {
  expect(clipImageToOutline({ ...clipped, outline: createCircle(500, 8) })).toBe(clipped.image);
});

test('the clip of a dense outline has few vertices', () => {
  const { clipPolygon } = clipImageToOutline({ ...piece, outline: createCircle(100, 3000) });
  expect(clipPolygon.length).toBeLessThan(100);
});
