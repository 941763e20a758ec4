import { createGrayImage } from '@/testing/table-drawings';

import { suppressLines } from './suppress-lines';

const getGreenLevels = ({ data }) => data.filter((_, index) => index % 4 === 1);

test('removes crossing lines that are one pixel wide', () => {
  const image = createGrayImage(9, 9, (x, y) => (x === 4 || y === 4 ? 240 : 40));

  suppressLines(image);

  expect(new Set(getGreenLevels(image))).toEqual(new Set([40]));
});

test('leaves the edges and corners of a square where they are', () => {
  const image = createGrayImage(9, 9, (x, y) => (x > 2 && x < 7 && y > 2 && y < 7 ? 240 : 40));
  const expected = getGreenLevels(image);

  suppressLines(image);

  expect(getGreenLevels(image)).toEqual(expected);
});
