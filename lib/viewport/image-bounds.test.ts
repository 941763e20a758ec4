import { getImageBounds } from './image-bounds';

test.each([
  ['scaled', [0.5, 0, 0, 0.5, 10, 20], { minX: 10, minY: 20, maxX: 210, maxY: 120 }],
  ['mirrored', [-1, 0, 0, 1, 10, 20], { minX: -390, minY: 20, maxX: 10, maxY: 220 }],
  ['rotated', [0, 1, -1, 0, 10, 20], { minX: -190, minY: 20, maxX: 10, maxY: 420 }],
])('the bounds of a %s image enclose its corners', (_description, imageToContent, expected) => {
  expect(getImageBounds({ widthPx: 400, heightPx: 200 }, imageToContent)).toEqual(expected);
});
